import { useRef, type ReactElement } from "react"
import type { OtpInputRef } from "react-native-otp-entry"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { PASSCODE_TRIES, useLock } from "../../stores/lock"
import { checkPasscode } from "../../stores/signIn"
import { Column } from "../ui/Flex"
import { FailureNotice, Notice } from "../ui/Notice"
import { PasscodeInput } from "./PasscodeInput"

export function PasscodeCheck({ onPassed }: { onPassed: () => void }): ReactElement {
	const { t } = useWords()
	const passcode = useLock((state) => state.passcode)
	const input = useRef<OtpInputRef>(null)
	const check = useAction(async (code: string) => {
		if (await checkPasscode(code).finally(() => input.current?.clear())) onPassed()
	})
	return (
		<Column gap="snug">
			<PasscodeInput
				ref={input}
				label={t("passcode.enter")}
				numberOfDigits={passcode?.digits}
				onFilled={check.run}
			/>
			{!!passcode?.wrongTries && (
				<Notice tone="alert" text={t("passcode.wrong", { count: PASSCODE_TRIES - passcode.wrongTries })} />
			)}
			<FailureNotice failure={check.failure} />
		</Column>
	)
}
