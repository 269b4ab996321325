import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import { useEffect, type ReactElement } from "react"
import { SafeAreaProvider } from "react-native-safe-area-context"
import useSWRImmutable from "swr/immutable"
import { WelcomePage } from "./components/account/WelcomePage"
import { AppBoundary } from "./components/shell/Boundaries"
import { Presentation } from "./components/shell/Presentation"
import { Button } from "./components/ui/Button"
import { Notice } from "./components/ui/Notice"
import { OwnReads } from "./hooks/engine/OwnReads"
import { useWords } from "./hooks/ui/useWords"
import { Gate } from "./navigation/Gate"
import { hideFromAppSwitcher } from "./services/phone/appSwitcher"
import { logUnlessExpected } from "./services/phone/errorLog"
import { useTab } from "./services/phone/liveTab"
import { serverAddress } from "./services/phone/serverAddress"
import { takeOverFromLiveTab } from "./services/phone/tabs"
import { startUp } from "./startup/startUp"

function Launch(): ReactElement | null {
	const { t } = useWords()
	const tab = useTab(({ state }) => state)
	const [hasFonts, fontError] = useFonts({ Nunito_400Regular, Nunito_700Bold, ...Ionicons.font })
	const {
		data: hasStarted,
		error,
		mutate,
	} = useSWRImmutable<boolean, unknown>("startUp", () => startUp().then(() => true))

	if (!hasFonts && !fontError) return null
	if (serverAddress() === null)
		return (
			<WelcomePage>
				<Notice tone="alert" text={t("app.noServer")} />
			</WelcomePage>
		)
	if (tab === "waiting" || tab === "replaced")
		return (
			<WelcomePage>
				<Notice tone="info" text={t("app.inAnotherTab")} />
				<Button label={t("app.useHere")} onPress={takeOverFromLiveTab} />
			</WelcomePage>
		)
	if (hasStarted) return <Gate />
	if (!error) return null
	return (
		<WelcomePage>
			<Notice tone="alert" text={t("app.cannotStart")} />
			<Button label={t("common.retry")} onPress={() => void mutate()} />
		</WelcomePage>
	)
}

export function App(): ReactElement {
	useEffect(() => void hideFromAppSwitcher(), [])
	// Unsent work goes out even if nothing below can be drawn.
	useEffect(() => void startUp().catch(logUnlessExpected), [])
	return (
		<SafeAreaProvider>
			{/* The inner boundary has the user's theme. The outer one holds if the theme itself breaks. */}
			<AppBoundary>
				<Presentation>
					<AppBoundary>
						<OwnReads>
							<Launch />
						</OwnReads>
					</AppBoundary>
				</Presentation>
			</AppBoundary>
		</SafeAreaProvider>
	)
}
