import type { NavigationState, PartialState } from "@react-navigation/native"

/** How many presses of Back lead from here to the home tab's list, through stacks, tabs and panes. */
export function backDepth(state: NavigationState | PartialState<NavigationState> | undefined): number {
	if (!state) return 0
	const visitedTabs = (state.history ?? []) as { key: string }[]
	const passed = state.routes.filter(
		(route) => state.type !== "tab" || visitedTabs.some(({ key }) => key === route.key),
	)
	return passed.reduce((sum, route) => sum + backDepth(route.state), passed.length - 1)
}
