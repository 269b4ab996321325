import { useRoute } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"
import { ScrollView } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { SPACE } from "../../helpers/theme"
import { useRouter } from "../../hooks/ui/useRouter"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { logError } from "../../services/phone/errorLog"
import { Announced } from "../ui/Announced"
import { Blank } from "../ui/Blank"
import { Button } from "../ui/Button"

/** It reads none of the account's data, since that may be what broke the screen. */
function Crash({ resetErrorBoundary, children }: FallbackProps & { children?: ReactNode }): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	return (
		<ScrollView style={styles.page} contentContainerStyle={styles.centered}>
			<SafeAreaView edges={["top", "bottom"]}>
				<Announced role="alert" text={t("crash.title")}>
					<Blank icon="warning-outline" title={t("crash.title")} text={t("crash.help")}>
						<Button label={t("common.retry")} onPress={resetErrorBoundary} />
						{children}
					</Blank>
				</Announced>
			</SafeAreaView>
		</ScrollView>
	)
}

function ScreenCrash(props: FallbackProps): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { name } = useRoute()
	return (
		<Crash {...props}>
			{navigation.canGoBack() && (
				<Button look="soft" label={t("common.back")} onPress={() => navigation.goBack()} />
			)}
			{/* The usual way to these two may lead through the broken screen. */}
			{name !== "Unsent" && (
				<Button look="bare" label={t("unsent.title")} onPress={() => navigation.navigate("Unsent")} />
			)}
			{name !== "Settings" && (
				<Button look="bare" label={t("settings.title")} onPress={() => navigation.navigate("Settings")} />
			)}
		</Crash>
	)
}

/** A navigator's `screenLayout`: a crash stays inside its screen, which is tried again when given new params. */
export function containCrash({
	route,
	children,
}: {
	route?: { params?: object }
	children: ReactNode
}): ReactElement {
	return (
		<ErrorBoundary FallbackComponent={ScreenCrash} onError={logError} resetKeys={[route?.params]}>
			{children}
		</ErrorBoundary>
	)
}

/** Catches what breaks outside any screen. Sync runs apart from the screens, and goes on meanwhile. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
	return (
		<ErrorBoundary FallbackComponent={Crash} onError={logError}>
			{children}
		</ErrorBoundary>
	)
}

const useStyles = themedStyles((palette) => ({
	page: { backgroundColor: palette.canvas },
	centered: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACE.gutter },
}))
