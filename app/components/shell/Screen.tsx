import { createContext, use, type ReactElement, type ReactNode } from "react"
import { KeyboardAvoidingView } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { Box } from "../ui/primitives"
import { Page } from "./Page"
import { StatusStrip } from "./StatusStrip"

/** The tab bar keeps such a screen clear of the home bar. */
export const IsAboveTabBar = createContext(false)

interface ScreenProps {
	header: ReactNode
	children: ReactNode
	/** Stays above the keyboard. */
	footer?: ReactNode
	/** The children are a list that scrolls by itself. */
	isList?: boolean
	/** When this changes, the screen goes back to its top. */
	page?: unknown
}

/** The frame of every screen of an account. */
export function Screen({ header, children, footer, isList, page }: ScreenProps): ReactElement {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const bottomInset = use(IsAboveTabBar) ? 0 : insets.bottom
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<Box style={[styles.header, { paddingTop: insets.top }]}>{header}</Box>
			<StatusStrip />
			{isList ? (
				children
			) : (
				<Page shows={page} style={[styles.column, !footer && { marginBottom: bottomInset }]}>
					{children}
				</Page>
			)}
			{footer && (
				<Box style={[styles.footer, { paddingBottom: bottomInset }]}>
					<Box style={[styles.column, styles.footerColumn]}>{footer}</Box>
				</Box>
			)}
		</KeyboardAvoidingView>
	)
}

const useStyles = themedStyles((palette) => ({
	screen: { flex: 1, backgroundColor: palette.canvas },
	header: { borderBottomWidth: 1, borderColor: palette.hairline, backgroundColor: palette.panel },
	column: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		marginHorizontal: "auto",
		gap: SPACE.snug,
		padding: SPACE.snug,
	},
	footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.panel },
	footerColumn: { gap: SPACE.tight, paddingVertical: SPACE.tight },
}))
