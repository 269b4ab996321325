// The libraries' web views make the browser discard a covered screen's layout, and paint every tab under the open one.
// These have the same routers, and leave a covered screen as it is.
import type {
	BottomTabNavigationEventMap,
	BottomTabNavigationOptions,
	BottomTabNavigatorProps,
} from "@react-navigation/bottom-tabs"
import {
	createNavigatorFactory,
	StackRouter,
	TabRouter,
	useNavigationBuilder,
	type NavigationState,
	type ParamListBase,
	type TabActionHelpers,
	type TabNavigationState,
	type TabRouterOptions,
} from "@react-navigation/native"
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack"
import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Column } from "../components/ui/Flex"
import { Box } from "../components/ui/primitives"

interface ScenesProps {
	state: NavigationState
	descriptors: Record<string, { render: () => ReactElement }>
}

/** Drawn from the first time that it is in front. */
function Scene({ isInFront, children }: { isInFront: boolean; children: ReactNode }): ReactElement | null {
	const [wasInFront, setWasInFront] = useState(isInFront)
	if (isInFront && !wasInFront) setWasInFront(true)
	if (!wasInFront) return null
	return (
		<Box aria-hidden={!isInFront} style={[styles.scene, !isInFront && styles.covered]}>
			{children}
		</Box>
	)
}

function Scenes({ state, descriptors }: ScenesProps): ReactElement {
	return (
		<Box style={styles.scenes}>
			{state.routes.map(({ key }, index) => (
				<Scene key={key} isInFront={index === state.index}>
					{descriptors[key]?.render()}
				</Scene>
			))}
		</Box>
	)
}

function Stack(props: NativeStackNavigatorProps): ReactElement {
	const { state, descriptors, render } = useNavigationBuilder(StackRouter, props)
	return render(<Scenes state={state} descriptors={descriptors} />)
}

function Tabs({ tabBar, ...props }: BottomTabNavigatorProps): ReactElement {
	const { state, descriptors, navigation, render } = useNavigationBuilder<
		TabNavigationState<ParamListBase>,
		TabRouterOptions,
		TabActionHelpers<ParamListBase>,
		BottomTabNavigationOptions,
		BottomTabNavigationEventMap
	>(TabRouter, props)
	const insets = useSafeAreaInsets()
	return render(
		<Column fill>
			<Scenes state={state} descriptors={descriptors} />
			{tabBar?.({ state, descriptors, navigation, insets })}
		</Column>,
	)
}

export const createStack = createNavigatorFactory(Stack)
export const createTabs = createNavigatorFactory(Tabs)

const styles = StyleSheet.create({
	scenes: { flex: 1, position: "relative" },
	scene: { position: "absolute", inset: 0, contain: "strict" } as ViewStyle,
	// Safari before 18 knows only the first.
	covered: { visibility: "hidden", contentVisibility: "hidden" } as ViewStyle,
})
