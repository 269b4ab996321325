import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { use, type ComponentType, type ReactElement } from "react"
import { View } from "react-native"
import { containCrash } from "../components/shell/Boundaries"
import { IsBesideList } from "../components/shell/StatusStrip"
import { Blank } from "../components/ui/Blank"
import { themedStyles, useIsWide } from "../hooks/ui/useTheme"
import { useWords } from "../hooks/ui/useWords"
import type { ListPaneProps, PaneRoutes } from "../types/navigation"

const Stack = createNativeStackNavigator<PaneRoutes>()

/**
 * A tab with a list and its detail. On a wide screen the list moves out beside the stack, while the detail
 * stays mounted where it is, so folding and unfolding keep its place and its input.
 */
export function withPanes<Params extends object>(
	List: ComponentType<ListPaneProps<Params>>,
	Detail: ComponentType<Params>,
	prompt: "pane.lesson" | "pane.subject",
	Follower?: ComponentType<{ opened: Params }>,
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
							{isWide && Follower && <Follower opened={route.params as Params} />}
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
