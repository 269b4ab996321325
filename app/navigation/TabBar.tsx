import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { getFocusedRouteNameFromRoute, StackActions } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Platform, StyleSheet } from "react-native"
import { Count } from "../components/ui/Count"
import { Icon } from "../components/ui/Icon"
import { Box } from "../components/ui/primitives"
import { Tappable } from "../components/ui/Tappable"
import { RADIUS, SPACE } from "../helpers/theme"
import { useUnreadMessageCount } from "../hooks/school/messages"
import { useNewGradeCount } from "../hooks/school/news"
import { themedStyles, useIsWide } from "../hooks/ui/useTheme"
import { useIsKeyboardOpen } from "../hooks/ui/useVisibility"
import { useWords } from "../hooks/ui/useWords"
import type { TabRoutes } from "../types/navigation"

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
	name: keyof TabRoutes
	/** Its stack's, while a detail is open. */
	stackKey: string | undefined
	isActive: boolean
	count: number
}

const DISC_SIZE = 48

const ICONS = {
	Timetable: "calendar",
	Grades: "star",
	Diary: "book",
	Week: "calendar",
	Classes: "people",
	Today: "book",
	Messages: "chatbubbles",
	More: "grid",
} as const

function Tab({ navigation, name, stackKey, isActive, count }: TabProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const title = t(`tab.${name}`)

	function open(): void {
		if (!isActive) navigation.navigate(name)
		else if (stackKey) navigation.dispatch({ ...StackActions.popToTop(), target: stackKey })
	}

	return (
		<Tappable
			// VoiceOver knows no "tab".
			role={Platform.OS === "ios" ? "button" : "tab"}
			aria-label={count > 0 ? `${title}, ${count}` : title}
			aria-selected={isActive}
			accessibilityLargeContentTitle={title}
			accessibilityShowsLargeContentViewer
			onPress={open}
			style={styles.tab}
		>
			<Box style={[styles.disc, isActive && styles.active]} aria-hidden>
				<Icon
					name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
					size={26}
					color={isActive ? "onBrand" : "inkSoft"}
				/>
				<Count value={count} style={styles.count} />
			</Box>
		</Tappable>
	)
}

/** The library's bar draws every tab again at each move. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const styles = useStyles()
	const isWide = useIsWide()
	const isTyping = useIsKeyboardOpen()
	const counts: Record<string, number> = { Grades: useNewGradeCount(), Messages: useUnreadMessageCount() }
	const active = state.routes[state.index]
	const isUnderDetail = !isWide && !!active && getFocusedRouteNameFromRoute(active) === "Detail"
	return (
		<Box
			role="tablist"
			style={[styles.bar, { paddingBottom: insets.bottom }, (isTyping || isUnderDetail) && styles.hidden]}
		>
			{state.routes.map(({ key, name, state: stack }) => (
				<Tab
					key={key}
					navigation={navigation}
					name={name as keyof TabRoutes}
					stackKey={stack?.index ? stack.key : undefined}
					isActive={key === active?.key}
					count={counts[name] ?? 0}
				/>
			))}
		</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: StyleSheet.hairlineWidth,
		borderColor: palette.hairline,
		backgroundColor: palette.panel,
	},
	hidden: { display: "none" },
	tab: { flex: 1, alignItems: "center", height: DISC_SIZE + SPACE.gutter - StyleSheet.hairlineWidth },
	disc: {
		position: "relative",
		width: DISC_SIZE,
		height: DISC_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
	active: { backgroundColor: palette.brand },
	count: { position: "absolute", top: -2, right: -4 },
}))
