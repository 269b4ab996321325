import type { Tone } from "@school-diary/core"

// The office's pages share the colours.
export { PALETTES, TONES, type ColorName, type Palette, type Tone } from "@school-diary/core"

export function toneOfGrade(gradeOrAverage: number | null): Tone {
	return (["alert", "caution", "info", "good"] as const)[Math.round(gradeOrAverage ?? 0) - 2] ?? "quiet"
}

export const SPACE = { hair: 4, tight: 8, snug: 12, gutter: 16, roomy: 24, wide: 32 }
export const RADIUS = { tile: 12, chip: 18, card: 24, dialog: 32, pill: 999 }
export const FONT = { regular: "Nunito_400Regular", bold: "Nunito_700Bold" }
export const TEXT_SIZES = { badge: 12, small: 14, body: 16, section: 18, title: 22, hero: 28 }
/** The bounds of the app's text size times the phone's. The layout tests run at each. */
export const TEXT_ZOOM = { least: 0.9, most: 1.5, mostIfNarrow: 1.3 }
/** Under this width a long surname at the largest text no longer fits its row. */
export const NARROW_WIDTH = 360
export const LINE_HEIGHT = 1.375
/** The least size of anything that can be tapped. */
export const TARGET = 44
/** From this width a list and its detail stand side by side. */
export const TWO_PANE_WIDTH = 700
/** A column of content is no wider than this. */
export const COLUMN_WIDTH = 720

/** Makes something of each value of a scale or palette, under the same names. */
export function mapValues<Name extends string, From, To>(
	scale: Record<Name, From>,
	make: (value: From) => To,
): Record<Name, To> {
	const made = Object.entries<From>(scale).map(([name, value]) => [name, make(value)])
	return Object.fromEntries(made) as Record<Name, To>
}
