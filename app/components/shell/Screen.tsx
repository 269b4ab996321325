import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use, useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { KeyboardAvoidingView, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { ReportFocus, ScrollToPart, useFieldInView } from "../../hooks/ui/useFieldInView"
import { themedStyles } from "../../hooks/ui/useTheme"
import { ScreenViewport, useViewport } from "../../hooks/ui/useViewport"
import { PullToSync } from "./PullToSync"
import { StatusStrip } from "./StatusStrip"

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
	const { reportFocus, scrollToPart, scrollProps, contentRef } = useFieldInView()
	const scroller = scrollProps.ref
	const viewport = useViewport(scroller, contentRef)
	const shownPage = useRef(page)
	useEffect(() => {
		if (page !== shownPage.current) scroller.current?.scrollTo({ y: 0, animated: false })
		shownPage.current = page
	}, [page, scroller])
	const insets = useSafeAreaInsets()
	const bottomInset = use(BottomTabBarHeightContext) ? 0 : insets.bottom
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
			<StatusStrip />
			{isList ? (
				children
			) : (
				<ScrollView
					{...scrollProps}
					onScroll={(event) => {
						scrollProps.onScroll?.(event)
						viewport.reportOffset(event.nativeEvent.contentOffset.y)
					}}
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					refreshControl={<PullToSync />}
				>
					<View
						ref={contentRef}
						collapsable={false}
						style={[styles.column, !footer && { marginBottom: bottomInset }]}
					>
						<ReportFocus value={reportFocus}>
							<ScrollToPart value={scrollToPart}>
								<ScreenViewport value={viewport}>{children}</ScreenViewport>
							</ScrollToPart>
						</ReportFocus>
					</View>
				</ScrollView>
			)}
			{footer && (
				<View style={[styles.footer, { paddingBottom: bottomInset }]}>
					<View style={[styles.column, styles.footerColumn]}>{footer}</View>
				</View>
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
		alignSelf: "center",
		gap: SPACE.snug,
		padding: SPACE.snug,
	},
	footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.panel },
	footerColumn: { gap: SPACE.tight, paddingVertical: SPACE.tight },
}))
