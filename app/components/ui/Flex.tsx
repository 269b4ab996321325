import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { SPACE } from "../../helpers/theme"

interface FlexProps extends ViewProps {
	gap?: keyof typeof SPACE
	/** Takes the room that its neighbours leave. */
	fill?: boolean
}

export function Column({ gap, fill, style, ...rest }: FlexProps): ReactElement {
	return <View {...rest} style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} />
}

export function Row({ gap = "tight", wrap, style, ...rest }: FlexProps & { wrap?: boolean }): ReactElement {
	return <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />
}

const styles = StyleSheet.create({
	fill: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
})
