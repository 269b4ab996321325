const BRIGHT = {
	blush: "#FF6B9D",
	presentFill: "#4ECDC4",
	lateFill: "#FFD93D",
	absentFill: "#FF8A80",
	onBright: "#1F2937",
	scrim: "#00000080",
}

const LIGHT = {
	...BRIGHT,
	canvas: "#ECF2FF",
	panel: "#FFFFFF",
	hairline: "#E2E8F0",
	ink: "#1F2937",
	inkSoft: "#586780",
	edge: "#78869E",
	brand: "#BC1F5A",
	brandWash: "#FFEAF2",
	onBrand: "#FFFFFF",
	goodInk: "#0B6E66",
	goodWash: "#D7F5F1",
	infoInk: "#1D5BBF",
	infoWash: "#DCEBFF",
	cautionInk: "#7A5900",
	cautionWash: "#FFF3BF",
	alertInk: "#B3301F",
	alertWash: "#FFE3DF",
	shadow: "#99999926",
}

const DARK: typeof LIGHT = {
	...BRIGHT,
	canvas: "#111726",
	panel: "#1C2438",
	hairline: "#333F5A",
	ink: "#F1F5FC",
	inkSoft: "#A6B3CA",
	edge: "#7886A3",
	brand: "#FF7FAB",
	brandWash: "#3D2238",
	onBrand: "#2B0A18",
	goodInk: "#6FE0D6",
	goodWash: "#123B3C",
	infoInk: "#93C2FF",
	infoWash: "#1A3358",
	cautionInk: "#FFD93D",
	cautionWash: "#3E3512",
	alertInk: "#FFA197",
	alertWash: "#4A2220",
	shadow: "#00000040",
}

export const PALETTES = { light: LIGHT, dark: DARK }
export type Palette = typeof LIGHT
export type ColorName = keyof Palette

/** Each state's text colour and the ground that it is readable on. */
export const TONES = {
	good: { ink: "goodInk", wash: "goodWash" },
	info: { ink: "infoInk", wash: "infoWash" },
	caution: { ink: "cautionInk", wash: "cautionWash" },
	alert: { ink: "alertInk", wash: "alertWash" },
	brand: { ink: "brand", wash: "brandWash" },
	quiet: { ink: "inkSoft", wash: "canvas" },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>
export type Tone = keyof typeof TONES
