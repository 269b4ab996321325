import type { ReactElement } from "react"
import { useAccount } from "../../hooks/school/account"
import { useUnsentCount } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { signOut, signOutAllDevices } from "../../stores/signIn"
import { ConfirmButton } from "../ui/Dialog"
import { FailureNotice } from "../ui/Notice"

export function SignOutButton({ reach }: { reach: "here" | "everywhere" }): ReactElement {
	const { t } = useWords()
	const account = useAccount()
	const count = useUnsentCount()
	const leave = useAction(() => (reach === "here" ? signOut([account]) : signOutAllDevices(account)))
	const warning = count > 0 ? `${t("signOut.unsent", { count })} ` : ""
	return (
		<>
			<FailureNotice failure={leave.failure} />
			<ConfirmButton
				icon="log-out-outline"
				label={t(`signOut.${reach}`)}
				text={warning + t(`signOut.${reach}.effect`)}
				isBusy={leave.isBusy}
				onPress={leave.run}
			/>
		</>
	)
}
