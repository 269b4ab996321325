import { useState, type ReactElement, type ReactNode } from "react"
import { PasscodeCheck } from "../../components/account/PasscodeCheck"
import { PasscodeChoice } from "../../components/account/PasscodeChoice"
import { SignInForm } from "../../components/account/SignInForm"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Card } from "../../components/ui/Card"
import { useUser } from "../../hooks/school/account"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

/** A screen that asks for the passcode before it shows its content. */
function BehindPasscode({ title, children }: { title: string; children: ReactNode }): ReactElement {
	const [hasPassed, setPassed] = useState(false)
	return (
		<Screen header={<DetailHeader title={title} />}>
			<Card>{hasPassed ? children : <PasscodeCheck onPassed={() => setPassed(true)} />}</Card>
		</Screen>
	)
}

export function ChangePasscodeScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<BehindPasscode title={t("passcode.change")}>
			<PasscodeChoice onDone={() => navigation.goBack()} />
		</BehindPasscode>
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
