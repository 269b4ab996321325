import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Logo } from "./Logo"

/** The frame of the screens that come before an account's own. */
export function WelcomePage({ children }: { children: ReactNode }): ReactElement {
	const { t } = useWords()
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.page}>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
				<SafeAreaView edges={["top", "bottom"]} style={styles.column}>
					<Logo />
					<AppText role="heading" size="hero" bold centered color="brand">
						{t("app.name")}
					</AppText>
					{children}
				</SafeAreaView>
			</ScrollView>
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({
	page: { flex: 1 },
	centered: { flexGrow: 1, justifyContent: "center" },
	column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: SPACE.gutter, padding: SPACE.roomy },
})
