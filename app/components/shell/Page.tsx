import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { Platform, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { ReportFocus, ScrollToPart, useFieldInView } from "../../hooks/ui/useFieldInView"
import { ScreenViewport, useViewport } from "../../hooks/ui/useViewport"
import { PullToSync } from "./PullToSync"

interface PageProps {
	/** When this changes, the page goes back to its top. */
	shows: unknown
	style: StyleProp<ViewStyle>
	children: ReactNode
}

/** The part of a screen that scrolls. */
export function Page({ shows, style, children }: PageProps): ReactElement {
	const { reportFocus, scrollToPart, scrollProps, contentRef } = useFieldInView()
	const scroller = scrollProps.ref
	const viewport = useViewport(scroller, contentRef)
	const shown = useRef(shows)
	useEffect(() => {
		if (shows !== shown.current) scroller.current?.scrollTo({ y: 0, animated: false })
		shown.current = shows
	}, [shows, scroller])
	return (
		<ScrollView
			{...scrollProps}
			onScroll={(event) => {
				scrollProps.onScroll?.(event)
				viewport.reportOffset(event.nativeEvent.contentOffset.y)
			}}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			// A browser has no such gesture.
			refreshControl={Platform.OS === "web" ? undefined : <PullToSync />}
			contentContainerStyle={styles.content}
		>
			<View ref={contentRef} collapsable={false} style={style}>
				<ReportFocus value={reportFocus}>
					<ScrollToPart value={scrollToPart}>
						<ScreenViewport value={viewport}>{children}</ScreenViewport>
					</ScrollToPart>
				</ReportFocus>
			</View>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	// With only flex boxes above it, a change in one row takes Chromium as long as laying out all of them.
	content: { ...Platform.select<object>({ web: { display: "block" } }) },
})
