import { useState, type ReactElement, type ReactNode } from "react"
import { PasscodeCheck } from "../../components/account/PasscodeCheck"
import { PasscodeChoice } from "../../components/account/PasscodeChoice"
import { WelcomePage } from "../../components/account/WelcomePage"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Card } from "../../components/ui/Card"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function FirstPasscodeScreen(): ReactElement {
	return (
		<WelcomePage>
			<PasscodeChoice />
		</WelcomePage>
	)
}

/** A screen that asks for the passcode before it shows its content. */
export function BehindPasscode({ title, children }: { title: string; children: ReactNode }): ReactElement {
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
