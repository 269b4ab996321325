import {
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
	type Theme,
} from "@react-navigation/native"
import { use, useEffect, useState, type ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { containCrash } from "../components/shell/Boundaries"
import { destinationOf } from "../helpers/news"
import { ShownAccount } from "../hooks/school/account"
import { useBrowserBack } from "../hooks/ui/useBrowserBack"
import { Scheme, usePalette } from "../hooks/ui/useTheme"
import { useWords } from "../hooks/ui/useWords"
import {
	AddAccountScreen,
	ChangePasscodeScreen,
	SignInAgainScreen,
} from "../screens/account/CredentialScreens"
import { DevicesScreen } from "../screens/account/DevicesScreen"
import { ErrorLogScreen } from "../screens/account/ErrorLogScreen"
import { SettingsScreen } from "../screens/account/SettingsScreen"
import { BoardPostScreen, BoardScreen } from "../screens/shared/BoardScreens"
import { FeedScreen } from "../screens/shared/FeedScreen"
import { ThreadScreen } from "../screens/shared/ThreadScreen"
import { UnsentScreen } from "../screens/shared/UnsentScreen"
import { HomeworkScreen } from "../screens/student/HomeworkScreen"
import { LessonScreen } from "../screens/student/LessonScreen"
import { NewsScreen } from "../screens/student/NewsScreen"
import { TuitionScreen } from "../screens/student/TuitionScreen"
import { WriteToHomeroomScreen } from "../screens/student/WriteToHomeroomScreen"
import { AddLessonScreen } from "../screens/teacher/AddLessonScreen"
import { AnnouncementEditorScreen } from "../screens/teacher/AnnouncementEditorScreen"
import { ClassFinalsScreen } from "../screens/teacher/ClassFinalsScreen"
import { GradebookScreen } from "../screens/teacher/GradebookScreen"
import { JournalsScreen } from "../screens/teacher/JournalsScreen"
import { LogScreen } from "../screens/teacher/LogScreen"
import { MyClassScreen } from "../screens/teacher/MyClassScreen"
import { NewThreadScreen } from "../screens/teacher/NewThreadScreen"
import { StudentScreen } from "../screens/teacher/StudentScreen"
import { TopicsScreen } from "../screens/teacher/TopicsScreen"
import { useLock } from "../stores/lock"
import { changeSession, useSession, type Account } from "../stores/session"
import { useTappedNews } from "../stores/tappedNews"
import type { AppRoutes } from "../types/navigation"
import { backDepth } from "./backDepth"
import { createStack } from "./navigators"
import { RoleTabs } from "./RoleTabs"

const Stack = createStack<AppRoutes>()

function useNavigationTheme(): Theme {
	const { brand, canvas, panel, ink, hairline } = usePalette()
	const dark = use(Scheme) === "dark"
	return {
		...DefaultTheme,
		dark,
		colors: {
			primary: brand,
			background: canvas,
			card: panel,
			text: ink,
			border: hairline,
			notification: brand,
		},
	}
}

function AccountStack(): ReactElement {
	return (
		<Stack.Navigator screenLayout={containCrash} screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" component={RoleTabs} />
			<Stack.Screen name="Lesson">{({ route }) => <LessonScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Homework" component={HomeworkScreen} />
			<Stack.Screen name="Tuition">{({ route }) => <TuitionScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Log">{({ route }) => <LogScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Journals" component={JournalsScreen} />
			<Stack.Screen name="AddLesson">{({ route }) => <AddLessonScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Topics">{({ route }) => <TopicsScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="ClassFinals">{({ route }) => <ClassFinalsScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="MyClass">{({ route }) => <MyClassScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="AnnouncementEditor">
				{({ route }) => <AnnouncementEditorScreen {...route.params} />}
			</Stack.Screen>
			<Stack.Screen name="Gradebook">{({ route }) => <GradebookScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Student">{({ route }) => <StudentScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="NewThread">{({ route }) => <NewThreadScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="WriteToHomeroom" component={WriteToHomeroomScreen} />
			<Stack.Screen name="Thread">{({ route }) => <ThreadScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Feed" component={FeedScreen} />
			<Stack.Screen name="News" component={NewsScreen} />
			<Stack.Screen name="Board" component={BoardScreen} />
			<Stack.Screen name="Announcement">{({ route }) => <BoardPostScreen {...route.params} />}</Stack.Screen>
			<Stack.Screen name="Unsent" component={UnsentScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="Devices" component={DevicesScreen} />
			<Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
			<Stack.Screen name="ChangePasscode" component={ChangePasscodeScreen} />
			<Stack.Screen name="AddAccount" component={AddAccountScreen} />
			<Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
		</Stack.Navigator>
	)
}

/** All the screens of one account. */
export function AccountNavigator({ account }: { account: Account }): ReactElement {
	const { t } = useWords()
	const navigation = useNavigationContainerRef<AppRoutes>()
	const [isReady, setReady] = useState(false)
	const tapped = useTappedNews((state) => state.item)
	const canOpenTapped = useLock((state) => tapped !== null && !state.isLocked) && isReady
	const onStateChange = useBrowserBack(
		() => navigation.goBack(),
		() => (navigation.isReady() ? backDepth(navigation.getRootState()) : 0),
	)

	// A tapped notification opens its target once the app is unlocked, under the child that it is about.
	useEffect(() => {
		if (!tapped || !canOpenTapped) return
		const owner = useSession.getState().accounts.find(({ user }) => user.id === tapped.userId)
		if (owner && owner !== account) return void changeSession({ currentId: tapped.userId })
		useTappedNews.setState({ item: null })
		if (owner) navigation.navigate(...destinationOf(tapped, owner.user.role))
	}, [account, canOpenTapped, navigation, tapped])

	return (
		<ShownAccount value={account}>
			<NavigationContainer
				ref={navigation}
				theme={useNavigationTheme()}
				onReady={() => setReady(true)}
				onStateChange={onStateChange}
				documentTitle={{ formatter: () => t("app.name") }}
			>
				<GestureHandlerRootView>
					<AccountStack />
				</GestureHandlerRootView>
			</NavigationContainer>
		</ShownAccount>
	)
}
