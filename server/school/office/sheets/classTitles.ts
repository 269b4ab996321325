import { className } from "./cells"

export const CLASS_WORD = /(?<!\p{L})(класс[ае]?|кл|sinfi?|синфи?|class|grade)(?!\p{L})/iu
const CLASS =
	/(?<![\p{L}\d№#]|[№#] |\d[./-])(1[01]|[1-9])[ \p{Pd}_]{0,3}["«“']?(\p{L})(?![‘’ʻ'`]?\p{L}|\d)["»”']?/gu
/** Such as 7-A or 7А, which needs no word to be taken for a class. 1-Я and 2-Й are ordinals. */
const PLAINLY_A_CLASS = /^\d+\p{Pd}?(?![ЯЙ])\p{Lu}$/u
const WORD_BEFORE = new RegExp(`${CLASS_WORD.source}[\\s:.]*$`, "iu")
const WORD_AFTER = new RegExp(`^[\\s-]*${CLASS_WORD.source}`, "iu")
const TITLE_LENGTH = 300

/** The classes that a title or a name speaks of. `needsWord` is for text that may also be a row of the list. */
export function classesIn(title: string, needsWord: boolean = false): string[] {
	const text = title.slice(0, TITLE_LENGTH).trim()
	const named = [...text.matchAll(CLASS)].filter(
		({ 0: match, index }) =>
			match === text ||
			WORD_BEFORE.test(text.slice(0, index)) ||
			WORD_AFTER.test(text.slice(index + match.length)) ||
			(!needsWord && PLAINLY_A_CLASS.test(match)),
	)
	return [...new Set(named.map(([, year, letter]) => className(`${year}-${letter}`)))]
}

/** Whether a cell holds a class's name and nothing else. */
export function isClassName(text: string): boolean {
	return text.length <= 40 && /^(1[01]|[1-9])-\p{L}\d?$/u.test(className(text))
}
