import { distance } from "fastest-levenshtein"

const CYRILLIC = [..."абвгдеёжзийклмнопрстуфхцчшщыэюяўқғҳәңөүъь"]
const LATIN = "a b v g d e yo j z i y k l m n o p r s t u f x ts ch sh sh i e yu ya o‘ q g‘ h a n o‘ u ’ ’"
const LETTERS = new Map(LATIN.split(" ").map((latin, at) => [CYRILLIC[at], latin]))

/** Where the Uzbek, Russian and passport spellings of one name part, and what each becomes. */
const VARIANTS: [RegExp, string][] = [
	[/o‘/g, "u"],
	[/[^\p{L}\d]/gu, ""],
	[/kh|x/g, "h"],
	[/d?zh|dj/g, "j"],
	[/q/g, "k"],
	[/yo/g, "e"],
	[/y(?=[aeiu])/g, ""],
	[/y/g, "i"],
	[/o/g, "a"],
	[/(\p{L})\1/gu, "$1"],
]

/** In small Uzbek Latin letters, without accents. */
export function inLatin(text: string): string {
	return text
		.toLowerCase()
		.replace(/(?<=^|[\s.аеёиоуўэюяъь])е/g, "ye")
		.replace(/\p{Script=Cyrillic}/gu, (letter) => LETTERS.get(letter) ?? letter)
		.replaceAll("ı", "i")
		.normalize("NFD")
		.replace(/\p{M}/gu, "")
}

/** Equal for the spellings of one word, such as Qodirova and Кадырова. It takes what `inLatin` gives. */
export function soundOf(latin: string): string {
	return VARIANTS.reduce((word, [variant, common]) => word.replace(variant, common), latin)
}

/** Whether two words are equal but for one letter added, dropped, mistyped or misplaced, and not their first. */
export function isWithinASlip(one: string, other: string): boolean {
	if (one[0] !== other[0]) return false
	const edits = distance(one, other)
	return edits <= 1 || (edits === 2 && [...one].sort().join() === [...other].sort().join())
}
