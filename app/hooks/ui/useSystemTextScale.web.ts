const USUAL_FONT_SIZE = 16
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE || 1

/** The font size chosen in the browser's own settings, as the page loaded. */
export function useSystemTextScale(): number {
	return SCALE
}
