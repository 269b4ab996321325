import {
	clockTimeSchema,
	fromSom,
	tidyApostrophes,
	type Locale,
	type Quarter,
	type Term,
} from "@school-diary/core"
import { normalizeUsername } from "../../users/users"
import { BadValue } from "../problems"
import type { SlashOrder } from "./dates"
import { fold, vocabulary } from "./words"

/** Reads a cell that is not empty. */
export type CellReader<Value> = (text: string, dateOrder: SlashOrder) => Value

function refuse(text: string, wanted: string): never {
	throw new BadValue(`"${text}" is not ${wanted}.`)
}

function oneOf<Value>(
	wanted: string,
	entries: readonly (readonly [Value, string])[],
	filler: RegExp = /^$/,
): (text: string) => Value {
	const known = vocabulary(entries)
	return (text) => known.get(fold(text).replace(filler, "")) ?? refuse(text, wanted)
}

export function plainText(limit: number): (text: string) => string {
	return (text) => {
		if (text.length > limit)
			throw new BadValue(`This is ${text.length} characters long, and the limit is ${limit}.`)
		return text
	}
}

/** Text with its spaces and apostrophes put right. */
export function name(limit: number): (text: string) => string {
	return (text) => plainText(limit)(tidyApostrophes(text.replace(/\s+/g, " ")))
}

export function username(text: string): string {
	return /\s/.test(text)
		? refuse(text, "a username, which has no spaces")
		: plainText(100)(normalizeUsername(text))
}

/** A username, which has no spaces, or else a name as it was written. */
export function person(text: string): string {
	return /\s/.test(text) ? name(120)(text) : username(text)
}

const SHORTEST_PASSWORD = 8

export function password(text: string): string {
	if (text.length < SHORTEST_PASSWORD)
		throw new BadValue(`A password needs at least ${SHORTEST_PASSWORD} characters.`)
	return plainText(200)(text)
}

/** A number, bare or with a word: `3`, `3-й урок`, `3-dars`. */
export function wholeNumber(least: number, most: number): CellReader<number> {
	return (text) => {
		const value = Number(/^(\d+)([.,]0+|[\s-]*\p{L}[\p{L}\s.]*)?$/u.exec(text)?.[1])
		return value >= least && value <= most ? value : refuse(text, `a whole number from ${least} to ${most}`)
	}
}

export function year(text: string): number {
	return Number(
		/^(20\d\d)([.,]0+|\s*[/–-]\s*(20)?\d\d)?$/.exec(text)?.[1] ??
			refuse(text, "a school year, such as 2026 or 2026/2027"),
	)
}

export function clockTime(text: string): string {
	const [, hours, minutes, half] = /^(\d{1,2})[:.-](\d\d)(?::00)?\s*(?:([ap])m)?$/i.exec(text) ?? []
	const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours)
	return (
		clockTimeSchema.safeParse(`${String(hour).padStart(2, "0")}:${minutes}`).data ??
		refuse(text, "a time, such as 08:30")
	)
}

/** `7-A`, `7A`, `7 a` and `7 «А» класс` all become a number, a hyphen and capitals. */
export function className(text: string): string {
	const bare = name(40)(text)
		.replace(/["«»“”]|[\s-]+(класс|sinf|class)$/giu, "")
		.toUpperCase()
	return bare.replace(/^0?(\d+)[\s\p{Pd}_.]*(?=\p{L})/u, "$1-")
}

export function groups(text: string): string[] {
	return [
		...new Set(
			name(100)(text)
				.toLowerCase()
				.split(/[\s,;]+/)
				.filter(Boolean),
		),
	].sort()
}

export function group(text: string): string {
	const [only, ...others] = groups(text)
	return only !== undefined && others.length === 0
		? only
		: refuse(text, "one group's name, which has no spaces")
}

/** So‘m to tiyin. A mark before three digits groups thousands, since tiyin have only two. */
export function amount(text: string): number {
	const digits = text.replace(/so\S?m|с[уў]м\.?|sum|uzs|[\s'’]/giu, "")
	const [, grouped, , fraction] =
		/^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/.exec(digits) ?? []
	const tiyin = fromSom(
		grouped ? `${grouped.replace(/\D/g, "")}.${fraction ?? "0"}` : digits.replace(",", "."),
	)
	return tiyin || refuse(text, "an amount in so‘m above zero, such as 4 500 000,00")
}

const QUARTER_WORDS: [Quarter, string][] = [
	["q1", "1|I"],
	["q2", "2|II"],
	["q3", "3|III"],
	["q4", "4|IV"],
]
const QUARTER_FILLER = /quarter|^q|я?четверть|chorak/

export const quarter = oneOf("a quarter from 1 to 4", QUARTER_WORDS, QUARTER_FILLER)
export const term = oneOf<Term>(
	'a quarter from 1 to 4, or "year"',
	[...QUARTER_WORDS, ["year", "year|год|годовая|yil|yillik"]],
	QUARTER_FILLER,
)

export const weekday = oneOf("a weekday from Monday to Saturday", [
	[1, "1|mon|monday|пн|пон|понедельник|du|dush|dushanba"],
	[2, "2|tue|tues|tuesday|вт|вторник|se|sesh|seshanba"],
	[3, "3|wed|wednesday|ср|среда|ch|cho|chor|chorshanba"],
	[4, "4|thu|thur|thurs|thursday|чт|четверг|pa|pay|payshanba"],
	[5, "5|fri|friday|пт|пятница|ju|jum|juma"],
	[6, "6|sat|saturday|сб|суббота|sh|sha|shan|shanba"],
])

export const locale = oneOf<Locale>("ru, uz or en", [
	["ru", "ru|rus|russian|ру|рус|русский|ruscha|rus tili"],
	["uz", "uz|uzb|uzbek|уз|узб|узбекский|o‘zbek|o‘zbekcha|o‘zbek tili"],
	["en", "en|eng|english|англ|английский|ingliz|inglizcha|ingliz tili"],
])

export const renamedKind = oneOf<"subject" | "class" | "username">('"subject", "class" or "username"', [
	["subject", "subject|предмет|fan"],
	["class", "class|класс|sinf"],
	["username", "username|login|логин|foydalanuvchi nomi"],
])

export const yesOrNo = oneOf('"yes" or "no"', [
	[true, "yes|y|true|1|+|да|истина|ha"],
	[false, "no|n|false|0|нет|ложь|yo‘q"],
])
