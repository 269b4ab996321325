import { useState, type ComponentProps, type ReactElement, type ReactNode } from "react"
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useBrowserBack } from "../../hooks/ui/useBrowserBack"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useIsUncovered } from "../../hooks/ui/useVisibility"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "./AppText"
import { Button } from "./Button"

interface DialogProps {
	title: string
	onClose: () => void
	children: ReactNode
}

export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	// A modal is drawn above everything, the lock included.
	const isVisible = useIsUncovered()
	useBrowserBack(onClose)
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			// An iPhone would otherwise turn to portrait for it.
			supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
			visible={isVisible}
			onRequestClose={onClose}
			aria-label={title}
		>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<View style={styles.room} onAccessibilityEscape={onClose}>
					<ScrollView
						keyboardShouldPersistTaps="handled"
						style={styles.dialog}
						contentContainerStyle={styles.content}
					>
						<AppText role="heading" size="section" bold centered>
							{title}
						</AppText>
						{children}
						<Button look="bare" label={t("common.cancel")} onPress={onClose} />
					</ScrollView>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	)
}

/** A button that first says what it will do, and asks. */
export function ConfirmButton({
	text,
	onPress,
	...button
}: ComponentProps<typeof Button> & { text: string }): ReactElement {
	const [isAsking, setAsking] = useState(false)
	function confirm(): void {
		setAsking(false)
		onPress()
	}
	return (
		<>
			<Button look="danger" {...button} onPress={() => setAsking(true)} />
			{isAsking && (
				<Dialog title={`${button.label}?`} onClose={() => setAsking(false)}>
					<AppText centered>{text}</AppText>
					<Button look="danger" label={button.label} onPress={confirm} />
				</Dialog>
			)}
		</>
	)
}

const useStyles = themedStyles((palette) => ({
	scrim: { flex: 1, backgroundColor: palette.scrim },
	room: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.gutter,
		paddingVertical: 56,
	},
	dialog: {
		flexGrow: 0,
		width: "100%",
		maxWidth: 420,
		borderRadius: RADIUS.dialog,
		backgroundColor: palette.panel,
	},
	content: { gap: SPACE.snug, padding: SPACE.gutter, paddingTop: SPACE.roomy },
}))
