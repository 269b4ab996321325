import type { ReactElement } from "react"
import { containCrash } from "../components/shell/Boundaries"
import { IsAboveTabBar } from "../components/shell/Screen"
import { useUser } from "../hooks/school/account"
import { useGradesSeenOnLeaving } from "../hooks/school/news"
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
import { createTabs } from "./navigators"
import { withPanes } from "./panes"
import { TabBar } from "./TabBar"

const Tabs = createTabs<TabRoutes>()

const DiaryPanes = withPanes(DiaryScreen, LessonScreen, "pane.lesson", LessonFollower)
const GradesPanes = withPanes(GradesScreen, SubjectScreen, "pane.subject", SubjectFollower, useHasNoSubjects)
const TodayPanes = withPanes(TodayScreen, LogScreen, "pane.lesson")

function GradesTab(): ReactElement {
	useGradesSeenOnLeaving()
	return <GradesPanes />
}

export function RoleTabs(): ReactElement {
	const isStudent = useUser().role === "student"
	return (
		<IsAboveTabBar value>
			<Tabs.Navigator
				initialRouteName={isStudent ? "Diary" : "Today"}
				backBehavior="initialRoute"
				screenLayout={containCrash}
				screenOptions={{ headerShown: false }}
				tabBar={(bar) => <TabBar {...bar} />}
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
		</IsAboveTabBar>
	)
}
