import { use, useRef, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ScrollToPart } from "../../hooks/ui/useFieldInView"
import { themedStyles } from "../../hooks/ui/useTheme"

/** Tints its parent, which has a `position` and a `zIndex`, and scrolls the screen to it, once. */
export function Spotlight(): ReactElement {
	const scrollToPart = use(ScrollToPart)
	const frame = useRef<View>(null)
	const wasShown = useRef(false)
	function show(): void {
		if (frame.current && !wasShown.current) scrollToPart(frame.current)
		wasShown.current = true
	}
	return <View ref={frame} onLayout={show} style={[StyleSheet.absoluteFill, useStyles().light]} />
}

const useStyles = themedStyles((palette) => ({
	light: { zIndex: -1, borderLeftWidth: 4, borderColor: palette.brand, backgroundColor: palette.brandWash },
}))
