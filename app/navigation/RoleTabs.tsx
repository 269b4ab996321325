import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { getFocusedRouteNameFromRoute } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { containCrash } from "../components/shell/Boundaries"
import { SPACE } from "../helpers/theme"
import { useUser } from "../hooks/school/account"
import { useGradesSeenOnLeaving, useNewGradeCount } from "../hooks/school/news"
import { useUnreadMessageCount } from "../hooks/school/messages"
import { useIsWide } from "../hooks/ui/useTheme"
import { useWords } from "../hooks/ui/useWords"
import { MoreScreen } from "../screens/shared/MoreScreen"
import { ThreadsScreen } from "../screens/shared/ThreadsScreen"
import { DiaryScreen } from "../screens/student/DiaryScreen"
import { GradesScreen } from "../screens/student/GradesScreen"
import { LessonScreen } from "../screens/student/LessonScreen"
import { SubjectScreen } from "../screens/student/SubjectScreen"
import { TimetableScreen } from "../screens/student/TimetableScreen"
import { ClassesScreen } from "../screens/teacher/ClassesScreen"
import { LogScreen } from "../screens/teacher/LogScreen"
import { TodayScreen } from "../screens/teacher/TodayScreen"
import { WeekScreen } from "../screens/teacher/WeekScreen"
import type { TabRoutes } from "../types/navigation"
import { LessonFollower, SubjectFollower, useHasNoSubjects } from "./following"
import { withPanes } from "./panes"
import { GLYPH_SIZE, TabGlyph } from "./TabGlyph"

const Tabs = createBottomTabNavigator<TabRoutes>()

const DiaryPanes = withPanes(DiaryScreen, LessonScreen, "pane.lesson", LessonFollower)
const GradesPanes = withPanes(GradesScreen, SubjectScreen, "pane.subject", SubjectFollower, useHasNoSubjects)
const TodayPanes = withPanes(TodayScreen, LogScreen, "pane.lesson")

function GradesTab(): ReactElement {
	useGradesSeenOnLeaving()
	return <GradesPanes />
}

export function RoleTabs(): ReactElement {
	const { t } = useWords()
	const isStudent = useUser().role === "student"
	const isWide = useIsWide()
	const height = GLYPH_SIZE + SPACE.gutter + useSafeAreaInsets().bottom
	const counts: Partial<Record<keyof TabRoutes, number>> = {
		Grades: useNewGradeCount(),
		Messages: useUnreadMessageCount(),
	}

	return (
		<Tabs.Navigator
			initialRouteName={isStudent ? "Diary" : "Today"}
			backBehavior="initialRoute"
			screenLayout={containCrash}
			screenOptions={({ route }) => ({
				headerShown: false,
				tabBarShowLabel: false,
				tabBarLabelPosition: "below-icon",
				tabBarHideOnKeyboard: true,
				tabBarAccessibilityLabel: [t(`tab.${route.name}`), counts[route.name]].filter(Boolean).join(", "),
				tabBarIcon: ({ focused }) => (
					<TabGlyph tab={route.name} isActive={focused} count={counts[route.name] ?? 0} />
				),
				tabBarIconStyle: { flex: 1, width: GLYPH_SIZE },
				tabBarStyle:
					!isWide && getFocusedRouteNameFromRoute(route) === "Detail" ? { display: "none" } : { height },
			})}
		>
			{isStudent ? (
				<>
					<Tabs.Screen name="Timetable" component={TimetableScreen} />
					<Tabs.Screen name="Grades" component={GradesTab} />
					<Tabs.Screen name="Diary" component={DiaryPanes} />
				</>
			) : (
				<>
					<Tabs.Screen name="Week" component={WeekScreen} />
					<Tabs.Screen name="Classes" component={ClassesScreen} />
					<Tabs.Screen name="Today" component={TodayPanes} />
				</>
			)}
			<Tabs.Screen name="Messages" component={ThreadsScreen} />
			<Tabs.Screen name="More" component={MoreScreen} />
		</Tabs.Navigator>
	)
}
