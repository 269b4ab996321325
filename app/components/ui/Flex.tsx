import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { mapValues, SPACE } from "../../helpers/theme"
import { Box, type BoxProps } from "./primitives"

interface FlexProps extends BoxProps {
	gap?: keyof typeof SPACE
	/** Takes the room that its neighbours leave. */
	fill?: boolean
}

export function Column({ gap, fill, style, ...rest }: FlexProps): ReactElement {
	return <Box {...rest} style={[gap && gaps[gap], fill && styles.fill, style]} />
}

export function Row({
	gap = "tight",
	fill,
	wrap,
	style,
	...rest
}: FlexProps & { wrap?: boolean }): ReactElement {
	return <Box {...rest} style={[styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, style]} />
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })))

const styles = StyleSheet.create({
	fill: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
})
