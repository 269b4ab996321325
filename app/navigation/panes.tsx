import type { ComponentType, ReactElement } from "react"
import { containCrash } from "../components/shell/Boundaries"
import { IsAboveTabBar } from "../components/shell/Screen"
import { IsBesideList } from "../components/shell/StatusStrip"
import { Blank } from "../components/ui/Blank"
import { Box } from "../components/ui/primitives"
import { themedStyles, useIsWide } from "../hooks/ui/useTheme"
import { useWords } from "../hooks/ui/useWords"
import type { ListPaneProps, PaneRoutes } from "../types/navigation"
import { createStack } from "./navigators"

const Stack = createStack<PaneRoutes>()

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
		return (
			<Stack.Navigator
				screenLayout={containCrash}
				screenOptions={{ headerShown: false, animation: isWide ? "none" : "default" }}
				layout={({ state, navigation, children }) => (
					<Box style={styles.panes}>
						{isWide && (
							<Box style={isAlone ? styles.detail : styles.list}>
								{containCrash({
									children: (
										<List
											opened={state.routes[1]?.params as Params | undefined}
											onOpen={(params) => navigation.navigate("Detail", params)}
										/>
									),
								})}
							</Box>
						)}
						<Box style={isAlone ? styles.hidden : styles.detail}>
							<IsBesideList value={isWide}>{children}</IsBesideList>
						</Box>
					</Box>
				)}
			>
				<Stack.Screen name="List">
					{({ navigation }) =>
						isWide ? (
							<Box style={styles.prompt}>
								<Blank icon="albums-outline" title={t(prompt)} />
							</Box>
						) : (
							<List onOpen={(params) => navigation.navigate("Detail", params)} />
						)
					}
				</Stack.Screen>
				<Stack.Screen name="Detail">
					{({ route }) => (
						// On a phone the detail hides the tab bar, and so must clear the home bar itself.
						<IsAboveTabBar value={isWide}>
							<Detail {...(route.params as Params)} />
							{isWide && Follower && <Follower opened={route.params as Params} />}
						</IsAboveTabBar>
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
