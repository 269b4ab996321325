import type { ReactElement } from "react"
import { LanguageChoices } from "../../components/account/LanguageChoices"
import { SchoolName } from "../../components/account/SchoolName"
import { SignInForm } from "../../components/account/SignInForm"
import { WelcomePage } from "../../components/account/WelcomePage"
import { WithInstallOffer } from "../../components/shell/InstallHint"
import { AppText, Hint } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { briefName } from "../../helpers/format"
import { useUserOf } from "../../hooks/school/account"
import { useUnsentCountOf } from "../../hooks/school/unsent"
import { useWords } from "../../hooks/ui/useWords"
import { changeSession, useSession, type Account } from "../../stores/session"
import { isPhoneGivenUp } from "../../stores/signIn"

export function SignInScreen(): ReactElement {
	const { t } = useWords()
	const { isForWrongPasscodes, unsent = 0 } = useSession((session) => session.lastSignOut) ?? {}
	return (
		<WelcomePage>
			<SchoolName />
			<LanguageChoices />
			{isForWrongPasscodes && <Notice tone="caution" text={t("signIn.afterWrongPasscodes")} />}
			{unsent > 0 && <Notice tone="info" text={t("signIn.unsent", { count: unsent })} />}
			<WithInstallOffer>
				<SignInForm />
			</WithInstallOffer>
		</WelcomePage>
	)
}

/** Sign-in, on a device that was signed out from elsewhere and still holds the account's data. */
export function RevokedScreen({
	account,
	onReadSaved,
}: {
	account: Account
	onReadSaved: () => void
}): ReactElement {
	const { t } = useWords()
	const { displayName, username } = useUserOf(account)
	const accounts = useSession((session) => session.accounts)
	const count = useUnsentCountOf([account])
	return (
		<WelcomePage>
			<LanguageChoices />
			<Notice tone="caution" text={t("signIn.revoked", { name: briefName(displayName) })}>
				{count > 0 && <AppText size="small">{t("signIn.unsent", { count })}</AppText>}
			</Notice>
			{accounts
				.filter((sibling) => sibling !== account)
				.map(({ user }) => (
					<Button
						key={user.id}
						look="soft"
						icon="people-outline"
						label={t("children.switchTo", { name: briefName(user.displayName) })}
						onPress={() => void changeSession({ currentId: user.id })}
					/>
				))}
			<SignInForm knownUsername={username} />
			<Button look="soft" label={t("signIn.readSaved")} onPress={onReadSaved} />
			{isPhoneGivenUp(accounts) && <Hint centered>{t("signIn.someoneElse")}</Hint>}
		</WelcomePage>
	)
}
