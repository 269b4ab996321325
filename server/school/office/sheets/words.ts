/** A word as it is compared: without case, apostrophes, spaces or punctuation, and with ё as е. */
export function fold(text: string): string {
	return text
		.toLowerCase()
		.replaceAll("ё", "е")
		.replace(/[ʻʼ]|[^\p{L}\p{N}№#+]/gu, "")
}

/** Looks a value up by any of its spellings, which are separated by `|`. */
export function vocabulary<Value>(entries: readonly (readonly [Value, string])[]): Map<string, Value> {
	return new Map(
		entries.flatMap(([value, spellings]) =>
			spellings.split("|").map((spelling) => [fold(spelling), value] as const),
		),
	)
}

const CYRILLIC_TWINS = "АВЕКМНОРСТХ"
const LATIN_TWINS = "ABEKMHOPCTX"

/** Equal for two class names that look the same on paper, such as Cyrillic 7-В and Latin 7-B. */
export function appearance(name: string): string {
	return [...name].map((letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter).join("")
}
