import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { mapValues, SPACE } from "../../helpers/theme"

interface FlexProps extends ViewProps {
	gap?: keyof typeof SPACE
	/** Takes the room that its neighbours leave. */
	fill?: boolean
}

export function Column({ gap, fill, style, ...rest }: FlexProps): ReactElement {
	return <View {...rest} style={[gap && gaps[gap], fill && styles.fill, style]} />
}

export function Row({
	gap = "tight",
	fill,
	wrap,
	style,
	...rest
}: FlexProps & { wrap?: boolean }): ReactElement {
	return <View {...rest} style={[styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, style]} />
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })))

const styles = StyleSheet.create({
	fill: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
})
