import type { ReactElement } from "react"
import { LanguageChoices } from "../../components/account/LanguageChoices"
import { SchoolName } from "../../components/account/SchoolName"
import { SignInForm } from "../../components/account/SignInForm"
import { WelcomePage } from "../../components/account/WelcomePage"
import { DetailHeader } from "../../components/shell/Headers"
import { WithInstallOffer } from "../../components/shell/InstallHint"
import { Screen } from "../../components/shell/Screen"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { useUser } from "../../hooks/school/account"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { BehindPasscode } from "./PasscodeScreens"

interface SignInScreenProps {
	/** Given when this device was signed out from elsewhere, and still holds the account's data. */
	onReadSaved?: () => void
}

export function SignInScreen({ onReadSaved }: SignInScreenProps): ReactElement {
	const { t } = useWords()
	return (
		<WelcomePage>
			<SchoolName />
			<LanguageChoices />
			{onReadSaved && <Notice tone="caution" text={t("error.revoked")} />}
			<WithInstallOffer>
				<SignInForm />
			</WithInstallOffer>
			{onReadSaved && <Button look="soft" label={t("signIn.readSaved")} onPress={onReadSaved} />}
		</WelcomePage>
	)
}

export function SignInAgainScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<Screen header={<DetailHeader title={t("signIn.again")} />}>
			<SignInForm knownUsername={useUser().username} onDone={() => navigation.goBack()} />
		</Screen>
	)
}

export function AddAccountScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<BehindPasscode title={t("children.add")}>
			<SignInForm hasShownPasscode onDone={() => navigation.goBack()} />
		</BehindPasscode>
	)
}
