import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { getFocusedRouteNameFromRoute } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { Count } from "../components/ui/Count"
import { Icon } from "../components/ui/Icon"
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
	routeKey: string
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

function Tab({ navigation, name, routeKey, isActive, count }: TabProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const title = t(`tab.${name}`)

	function open(): void {
		// On this event the open tab's stack goes back to its list.
		navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true })
		if (!isActive) navigation.navigate(name)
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
			<View style={[styles.disc, isActive && styles.active]} aria-hidden>
				<Icon
					name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
					size={26}
					color={isActive ? "onBrand" : "inkSoft"}
				/>
				<Count value={count} style={styles.count} />
			</View>
		</Tappable>
	)
}

/**
 * The library's bar draws every tab again at each move. On the web it also reports a new height whenever a screen
 * covers or uncovers it, which draws the screens of all the tabs again.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const styles = useStyles()
	const isWide = useIsWide()
	const isTyping = useIsKeyboardOpen()
	const counts: Record<string, number> = { Grades: useNewGradeCount(), Messages: useUnreadMessageCount() }
	const active = state.routes[state.index]
	const isUnderDetail = !isWide && !!active && getFocusedRouteNameFromRoute(active) === "Detail"
	return (
		<View
			role="tablist"
			style={[styles.bar, { paddingBottom: insets.bottom }, (isTyping || isUnderDetail) && styles.hidden]}
		>
			{state.routes.map(({ key, name }) => (
				<Tab
					key={key}
					navigation={navigation}
					name={name as keyof TabRoutes}
					routeKey={key}
					isActive={key === active?.key}
					count={counts[name] ?? 0}
				/>
			))}
		</View>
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
		width: DISC_SIZE,
		height: DISC_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
	active: { backgroundColor: palette.brand },
	count: { position: "absolute", top: -2, right: -4 },
}))
