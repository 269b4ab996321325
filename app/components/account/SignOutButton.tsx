import type { ReactElement } from "react"
import { useAccount } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { useUnsentCount } from "../../hooks/useUnsent"
import { useWords } from "../../hooks/useWords"
import { signOut, signOutAllDevices } from "../../services/accounts"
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
