import { createContext, use } from "react"
import { StyleSheet, useWindowDimensions, type TextStyle } from "react-native"
import { memoize } from "../../helpers/memoize"
import {
	FONT,
	LINE_HEIGHT,
	mapValues,
	NARROW_WIDTH,
	PALETTES,
	TEXT_SIZES,
	TEXT_ZOOM,
	TWO_PANE_WIDTH,
	type Palette,
} from "../../helpers/theme"

export const Scheme = createContext<keyof typeof PALETTES>("light")
export const TextScale = createContext(1)

export function usePalette(): Palette {
	return PALETTES[use(Scheme)]
}

/** Makes a hook that gives a component its style sheet in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	build: (palette: Palette) => Styles,
): () => Styles {
	const sheets = {
		light: StyleSheet.create(build(PALETTES.light)),
		dark: StyleSheet.create(build(PALETTES.dark)),
	}
	return function useStyles(): Styles {
		return sheets[use(Scheme)]
	}
}

/** Text of each colour. On the web a sheet's style is a ready class, and costs far less than one made while drawing. */
export const useInks = themedStyles((palette) => mapValues(palette, (color) => ({ color })))

/** A background of each colour. */
export const useGrounds = themedStyles((palette) =>
	mapValues(palette, (backgroundColor) => ({ backgroundColor })),
)

type Font = Required<Pick<TextStyle, "fontFamily" | "fontSize" | "lineHeight">>
type Fonts = Record<keyof typeof TEXT_SIZES, Record<keyof typeof FONT, Font>>

const fontsAt = memoize((zoom: number): Fonts =>
	mapValues(TEXT_SIZES, (size) => {
		const fontSize = size * zoom
		const lineHeight = Math.round(fontSize * LINE_HEIGHT)
		return StyleSheet.create(mapValues(FONT, (fontFamily) => ({ fontFamily, fontSize, lineHeight })))
	}),
)

/** A font at the user's text size. The phone's own is part of it, so draw it with `allowFontScaling` off. */
export function useFont(size: keyof typeof TEXT_SIZES, isBold: boolean = false): Font {
	return fontsAt(use(TextScale))[size][isBold ? "bold" : "regular"]
}

/** How much larger text is drawn than its nominal size, by the app's setting and the phone's together. */
export function useTextZoom(): number {
	return use(TextScale)
}

export function useLargestTextZoom(): number {
	return useWindowDimensions().width < NARROW_WIDTH ? TEXT_ZOOM.mostIfNarrow : TEXT_ZOOM.most
}

export function useIsWide(): boolean {
	return useWindowDimensions().width >= TWO_PANE_WIDTH
}
