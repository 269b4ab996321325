import { tidyApostrophes } from "@school-diary/core"
import { fold } from "../sheets/words"
import { inLatin, soundOf } from "./spelling"

const CYRILLIC = /\p{Script=Cyrillic}/u

function soundOfTyped(word: string): string {
	return soundOf(inLatin(tidyApostrophes(word)))
}

/** Whether each typed word is part of some word of a text, once both are reduced. */
function matcher(typed: string, reduce: (word: string) => string): (text: string) => boolean {
	const wordsOf = (text: string): string[] => text.normalize().split(/\s+/).map(reduce).filter(Boolean)
	const parts = wordsOf(typed)
	return (text) => {
		const words = wordsOf(text).join(" ")
		return parts.length > 0 && parts.every((part) => words.includes(part))
	}
}

/**
 * Those whose name or username has every typed word in it, whatever the case, apostrophes or ё. Names in the other
 * alphabet are matched by sound, and so are all names when no spelling fits.
 */
export function searchByName<Person extends { displayName: string; username: string }>(
	people: readonly Person[],
	typed: string,
): Person[] {
	const [isSpeltSo, soundsSo] = [matcher(typed, fold), matcher(typed, soundOfTyped)]
	const spelt = new Set(people.filter(({ displayName, username }) => isSpeltSo(`${displayName} ${username}`)))
	const goesBySound = (name: string): boolean =>
		spelt.size === 0 || CYRILLIC.test(name) !== CYRILLIC.test(typed)
	return people.filter((one) => spelt.has(one) || (goesBySound(one.displayName) && soundsSo(one.displayName)))
}
