import { useState, type ReactElement } from "react"
import { briefName } from "../../helpers/format"
import { useAccount, useUser } from "../../hooks/school/account"
import { useUnsentCountOf } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { useSession, type Account } from "../../stores/session"
import { signOut, signOutAllDevices } from "../../stores/signIn"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Dialog } from "../ui/Dialog"
import { FailureNotice, Notice } from "../ui/Notice"

/** On a phone with several children it asks whom to sign out: the one shown, or all. */
export function SignOutButton({ reach }: { reach: "here" | "everywhere" }): ReactElement {
	const { t } = useWords()
	const account = useAccount()
	const name = briefName(useUser().displayName)
	const [isAsking, setAsking] = useState(false)
	const leave = useAction(reach === "here" ? signOut : signOutAllDevices)
	// Only an account that is signed in here can sign out its other devices.
	const siblings = useSession((session) => session.accounts).filter(
		({ user, status }) => user.id !== account.user.id && (reach === "here" || status === "active"),
	)
	// The one shown goes last, so that this screen is still there to tell of a failure.
	const everyone = [...siblings, account]
	const count = useUnsentCountOf(everyone)
	const label = t(`signOut.${reach}`)

	function choice(text: string, leaving: Account[]): ReactElement {
		function confirm(): void {
			setAsking(false)
			leave.run(leaving)
		}
		return <Button look="danger" label={text} onPress={confirm} />
	}

	return (
		<>
			<FailureNotice failure={leave.failure} />
			<Button
				look="danger"
				icon="log-out-outline"
				label={label}
				isBusy={leave.isBusy}
				onPress={() => setAsking(true)}
			/>
			{isAsking && (
				<Dialog title={`${label}?`} onClose={() => setAsking(false)}>
					{count > 0 && <Notice tone="caution" text={t("signOut.unsent", { count })} />}
					{siblings.length === 0 ? (
						<>
							<AppText centered>{t(`signOut.${reach}.effect`)}</AppText>
							{choice(label, [account])}
						</>
					) : (
						<>
							<AppText centered>{t(`signOut.${reach}.whom`)}</AppText>
							{choice(t("signOut.only", { name }), [account])}
							{choice(
								t("signOut.together", {
									name,
									others: siblings.map(({ user }) => briefName(user.displayName)).join(", "),
								}),
								everyone,
							)}
						</>
					)}
				</Dialog>
			)}
		</>
	)
}
