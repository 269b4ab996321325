import { useRef, useState, type ReactElement } from "react"
import type { OtpInputRef } from "react-native-otp-entry"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { choosePasscode, PASSCODE_DIGITS, useLock } from "../../stores/lock"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Column } from "../ui/Flex"
import { FailureNotice, Notice } from "../ui/Notice"
import { BiometricsSwitch } from "./BiometricsSwitch"
import { PasscodeInput } from "./PasscodeInput"

/** A new passcode, typed twice. */
export function PasscodeChoice({ onDone }: { onDone?: () => void }): ReactElement {
	const { t } = useWords()
	const input = useRef<OtpInputRef>(null)
	const [typed, setTyped] = useState("")
	const [first, setFirst] = useState<string | null>(null)
	const [wasMistyped, setMistyped] = useState(false)
	const [usesBiometrics, setUsesBiometrics] = useState(
		useLock((state) => state.passcode?.biometricEnabled ?? false),
	)

	const proceed = useAction(async (code: string) => {
		input.current?.setValue("")
		input.current?.focus()
		if (code === first) {
			await choosePasscode(code, usesBiometrics)
			return onDone?.()
		}
		setMistyped(first !== null)
		setFirst(first === null ? code : null)
	})

	return (
		<Column gap="gutter">
			<PasscodeInput
				ref={input}
				label={t(first === null ? "passcode.choose" : "passcode.repeat")}
				numberOfDigits={first?.length ?? PASSCODE_DIGITS.most}
				onTextChange={setTyped}
				onFilled={proceed.run}
			/>
			<Hint centered>{t("passcode.help")}</Hint>
			{wasMistyped && <Notice tone="alert" text={t("passcode.mismatch")} />}
			<FailureNotice failure={proceed.failure} />
			<BiometricsSwitch isOn={usesBiometrics} onChange={setUsesBiometrics} />
			{first === null && (
				<Button
					label={t("common.continue")}
					disabled={typed.length < PASSCODE_DIGITS.least}
					onPress={() => proceed.run(typed)}
				/>
			)}
		</Column>
	)
}
