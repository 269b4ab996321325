import { tidyApostrophes } from "@school-diary/core"
import { inLatin, isWithinASlip, soundOf } from "./spelling"

interface Word {
	/** In Latin, without apostrophes. */
	letters: string
	sound: string
	/** The sound, less a fond ending. */
	root: string
	kind: (typeof KINDS)[number]
}

/** The surname and the given name, as a rule in that order, and then the father's name. */
export type Name = Word[]

const KINDS = ["name", "initial", "father"] as const
const FATHERS_ENDING = /(?<=..)(y?[oe]v(ich|na)|(o‘?|u)g‘?li|[qk]izi)$/
/** Jasur is also called Jasurbek. These are sounds. */
const FOND_ENDING = /(?<=...)(bek|jan|han|bai|ai|banu)$/
/** The usual names of twins, which are one letter apart. */
const TWINS = ["hasan", "husan"]

export function parseName(text: string): Name {
	const spelt = inLatin(tidyApostrophes(text)).replace(/[\s-]+(?=((o‘?|u)g‘?li|[qk]izi)(\s|$))/g, "")
	return (spelt.match(/[^\s.,]+\.?/g) ?? [])
		.map((word, at): Word => {
			const stem = at > 0 ? word.replace(FATHERS_ENDING, "") : word
			const letters = stem.replace(/[^\p{L}\d]/gu, "")
			const isInitial = word.endsWith(".") || /^(\p{L}|[sc]h|y[aeou])$/u.test(letters)
			const sound = soundOf(stem)
			return {
				letters,
				sound,
				root: sound.replace(FOND_ENDING, ""),
				kind: stem !== word ? "father" : isInitial ? "initial" : "name",
			}
		})
		.sort((one, other) => KINDS.indexOf(one.kind) - KINDS.indexOf(other.kind))
}

function bothOrders(name: Name): Name[] {
	return [name, [...name.slice(0, 2).reverse(), ...name.slice(2)]]
}

/** The word with its first letter as all spellings have it. Its sound would take O. for A. */
function opening({ letters }: Word): string {
	return letters.replace(/^(kh|x|q|d?zh|dj|ye)/, soundOf)
}

function isInitialOf(initial: Word, word: Word): boolean {
	if (initial.kind !== "initial") return false
	return word.letters.startsWith(initial.letters) || opening(word).startsWith(opening(initial))
}

function isSame(one: Word, other: Word): boolean {
	return (
		one.sound === other.sound ||
		one.letters === other.letters ||
		isInitialOf(one, other) ||
		isInitialOf(other, one)
	)
}

function isNear(one: Word | undefined, other: Word | undefined): boolean {
	if (!one || !other) return false
	if (one.root === other.root || isSame(one, other)) return true
	const isSlip = isWithinASlip(one.root, other.root) || isWithinASlip(one.letters, other.letters)
	return (
		isSlip && !/\d/.test(one.root + other.root) && !(TWINS.includes(one.root) && TWINS.includes(other.root))
	)
}

function mayShareFather([, , one]: Name, [, , other]: Name): boolean {
	return !one || !other || isNear(one, other)
}

function haveNearNames([surname, given]: Name, [otherSurname, otherGiven]: Name): boolean {
	// Aliyev Aziz and Aliyeva Aziza are brother and sister.
	const isOneSex = surname?.letters.endsWith("a") === otherSurname?.letters.endsWith("a")
	return (
		isNear(surname, otherSurname) &&
		(isOneSex ? isNear(given, otherGiven) : given?.sound === otherGiven?.sound)
	)
}

/** Whether two names may be one person's, in another alphabet or order, shortened or mistyped. */
export function areAlike(one: Name, other: Name): boolean {
	if (one.length === 1 && other.length === 1) return isNear(one[0], other[0])
	return mayShareFather(one, other) && bothOrders(one).some((order) => haveNearNames(order, other))
}

/** Names that are alike share one of these, unless both of their words are mistyped. */
export function likenessKeys(name: Name): string[] {
	const outline = (word?: Word): string => word?.sound.replace(/[aeiu]+/g, "a") ?? ""
	return bothOrders(name).map(([first, second]) => `${outline(first)} ${outline(second).charAt(0)}`)
}

/** Whether one person's name may become the other. A surname can change, but another given name is a sibling's. */
export function mayBecome(old: Name, now: Name): boolean {
	if (old.length === 1 || now.length === 1) return old.some((one) => now.some((other) => isNear(one, other)))
	const hasNewSurname = old[1]?.sound === now[1]?.sound && mayShareFather(old, now)
	return hasNewSurname || bothOrders(old).some((order) => haveNearNames(order, now))
}

/** Whether a sheet's "Rahimova", "Rahimova D." or "Дильноза Рахимова" can mean this person. */
export function refersTo(typed: Name, person: Name): boolean {
	return bothOrders(typed).some(
		(order) =>
			order[0]?.kind === "name" &&
			order.every((word, at) => (person[at] ? isSame(word, person[at]) : at > 0)),
	)
}
