import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { ColorName, TEXT_SIZES } from "../../helpers/theme"
import { useFont, useInks } from "../../hooks/ui/useTheme"
import { Span, type SpanProps } from "./primitives"
import { unbroken } from "./unbroken"

interface AppTextProps extends SpanProps {
	size?: keyof typeof TEXT_SIZES
	color?: ColorName
	bold?: boolean
	centered?: boolean
}

export function AppText({
	size = "body",
	color = "ink",
	bold,
	centered,
	style,
	children,
	...rest
}: AppTextProps): ReactElement {
	const font = useFont(size, bold)
	const ink = useInks()[color]
	// What can be copied stays exactly as it was written.
	const mayWrapNames = typeof children === "string" && !rest.selectable && rest.numberOfLines === undefined
	return (
		<Span {...rest} style={[styles.text, font, ink, centered && styles.centered, style]}>
			{mayWrapNames ? unbroken(children) : children}
		</Span>
	)
}

/** A secondary line. */
export function Hint(props: AppTextProps): ReactElement {
	return <AppText size="small" color="inkSoft" {...props} />
}

const styles = StyleSheet.create({
	text: { flexShrink: 1 },
	centered: { textAlign: "center" },
})
