import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useNavigation } from "@react-navigation/native"
import { createNativeStackNavigator, type NativeStackNavigationProp } from "@react-navigation/native-stack"
import { use, useEffect, type ComponentType, type ReactElement } from "react"
import { View } from "react-native"
import { containCrash } from "../components/shell/Boundaries"
import { IsBesideList } from "../components/shell/StatusStrip"
import { Blank } from "../components/ui/Blank"
import { themedStyles, useIsWide } from "../hooks/ui/useTheme"
import { useWords } from "../hooks/ui/useWords"
import type { ListPaneProps, PaneRoutes } from "../types/navigation"

const Stack = createNativeStackNavigator<PaneRoutes>()

/** A hook that gives the detail which belongs beside the list as it now stands: the one opened, another, or none. */
type Following<Params> = (opened: Params) => Params | null

function Follower<Params extends object>({
	opened,
	useFollowed,
}: {
	opened: Params
	useFollowed: Following<Params>
}): null {
	const navigation = useNavigation<NativeStackNavigationProp<PaneRoutes, "Detail">>()
	const followed = useFollowed(opened)
	useEffect(() => {
		if (followed === null) navigation.popToTop()
		else if (followed !== opened) navigation.setParams(followed)
	}, [followed, opened, navigation])
	return null
}

/**
 * A tab with a list and its detail. On a wide screen the list moves out beside the stack, while the detail
 * stays mounted where it is, so folding and unfolding keep its place and its input.
 */
export function withPanes<Params extends object>(
	List: ComponentType<ListPaneProps<Params>>,
	Detail: ComponentType<Params>,
	prompt: "pane.lesson" | "pane.subject",
	following?: Following<Params>,
	/** A hook that says when the list has nothing to open beside it, and so takes the whole width. */
	useIsAlone: () => boolean = () => false,
): () => ReactElement {
	return function Panes(): ReactElement {
		const { t } = useWords()
		const styles = useStyles()
		const isWide = useIsWide()
		const isAlone = useIsAlone() && isWide
		const tabBarHeight = use(BottomTabBarHeightContext)
		return (
			<Stack.Navigator
				screenLayout={containCrash}
				screenOptions={{ headerShown: false, animation: isWide ? "none" : "default" }}
				layout={({ state, navigation, children }) => (
					<View style={styles.panes}>
						{isWide && (
							<View style={isAlone ? styles.detail : styles.list}>
								{containCrash({
									children: (
										<List
											opened={state.routes[1]?.params as Params | undefined}
											onOpen={(params) => navigation.navigate("Detail", params)}
										/>
									),
								})}
							</View>
						)}
						<View style={isAlone ? styles.hidden : styles.detail}>
							<IsBesideList value={isWide}>{children}</IsBesideList>
						</View>
					</View>
				)}
			>
				<Stack.Screen name="List">
					{({ navigation }) =>
						isWide ? (
							<View style={styles.prompt}>
								<Blank icon="albums-outline" title={t(prompt)} />
							</View>
						) : (
							<List onOpen={(params) => navigation.navigate("Detail", params)} />
						)
					}
				</Stack.Screen>
				<Stack.Screen name="Detail">
					{({ route }) => (
						// On a phone the detail hides the tab bar, and so must clear the home bar itself.
						<BottomTabBarHeightContext value={isWide ? tabBarHeight : 0}>
							<Detail {...(route.params as Params)} />
							{isWide && following && <Follower opened={route.params as Params} useFollowed={following} />}
						</BottomTabBarHeightContext>
					)}
				</Stack.Screen>
			</Stack.Navigator>
		)
	}
}

const useStyles = themedStyles((palette) => ({
	panes: { flex: 1, flexDirection: "row" },
	list: { width: "40%", minWidth: 330, maxWidth: 440, borderRightWidth: 1, borderColor: palette.hairline },
	detail: { flex: 1 },
	hidden: { display: "none" },
	prompt: { flex: 1, justifyContent: "center" },
}))
