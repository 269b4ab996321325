import {
	clockTimeSchema,
	fromSom,
	tidyApostrophes,
	type Locale,
	type Quarter,
	type Term,
} from "@school-diary/core"
import { normalizeUsername } from "../../users/users"
import type { Phrase } from "../phrases"
import { BadValue } from "../problems"
import { cellTexts } from "../texts/cells"
import type { SlashOrder } from "./dates"
import { fold, vocabulary } from "./words"

/** Reads a cell that is not empty. */
export type CellReader<Value> = (text: string, dateOrder: SlashOrder) => Value

/** How a spreadsheet shows a long number in a narrow column, and saves it in CSV. */
const SCIENTIFIC = /^\d(?:[.,](\d+))?E\+(\d\d)$/i

function refuse(cause: Phrase): never {
	throw new BadValue(cause)
}

function oneOf<Value>(
	refusal: (values: { text: string }) => Phrase,
	entries: readonly (readonly [Value, string])[],
	filler: RegExp = /^$/,
): (text: string) => Value {
	const known = vocabulary(entries)
	return (text) => known.get(fold(text).replace(filler, "")) ?? refuse(refusal({ text }))
}

export function plainText(limit: number): (text: string) => string {
	return (text) => {
		if (text.length > limit) throw new BadValue(cellTexts.tooLong({ length: text.length, limit }))
		return text
	}
}

/** Text in which every digit counts. */
export function identifier(limit: number): (text: string) => string {
	return (text) =>
		SCIENTIFIC.test(text) ? refuse(cellTexts.notAsTyped({ cell: text })) : plainText(limit)(text)
}

/** Text with its spaces and apostrophes put right. */
export function name(limit: number): (text: string) => string {
	return (text) => plainText(limit)(tidyApostrophes(text.replace(/\s+/g, " ")))
}

export function username(text: string): string {
	return /\s/.test(text) ? refuse(cellTexts.notAUsername({ text })) : normalizeUsername(identifier(100)(text))
}

/** A username, which has no spaces, or else a name as it was written. */
export function person(text: string): string {
	return /\s/.test(text) ? name(120)(text) : username(text)
}

const SHORTEST_PASSWORD = 8

export function password(text: string): string {
	if (text.length < SHORTEST_PASSWORD)
		throw new BadValue(cellTexts.shortPassword({ least: SHORTEST_PASSWORD }))
	return identifier(200)(text)
}

const BARE_DOMAIN = /^([a-z\d-]+\.)+[a-z]{2,}(\/|$)/i

/** An origin. A bare domain means HTTPS; anything else must say which, since a port or an IP address may be either. */
export function webAddress(text: string): string {
	const typed = plainText(120)(text)
	const url = URL.parse(BARE_DOMAIN.test(typed) ? `https://${typed}` : typed)
	if (!url || /\s/.test(typed) || !/^https?:\/\/(([\w-]+\.)*[\w-]+|\[.+\])(:\d+)?\//.test(url.href))
		return refuse(cellTexts.notAWebAddress({ text }))
	const { origin, href } = url
	return href.replace(/[/#]+$/, "") === origin ? origin : refuse(cellTexts.notAtTheRoot({ text, origin }))
}

/** A number, bare or with a word: `3`, `3.`, `3-й урок`, `3-dars`. */
function numberIn(text: string, least: number, most: number): number | undefined {
	const value = Number(/^(\d+)(\.|[.,]0+|[\s-]*\p{L}[\p{L}\s.]*)?$/u.exec(text)?.[1])
	return value >= least && value <= most ? value : undefined
}

export function wholeNumber(least: number, most: number): CellReader<number> {
	return (text) => numberIn(text, least, most) ?? refuse(cellTexts.notANumber({ text, least, most }))
}

const PERIODS = [0, 20] as const
export const period = wholeNumber(...PERIODS)

export function periodIn(text: string): number | undefined {
	return numberIn(text, ...PERIODS)
}

export function year(text: string): number {
	return Number(
		/^(20\d\d)([.,]0+|\s*[/–-]\s*(20)?\d\d)?$/.exec(text)?.[1] ?? refuse(cellTexts.notAYear({ text })),
	)
}

export function clockTime(text: string): string {
	const [, hours, minutes, half] = /^(\d{1,2})[:.-](\d\d)(?::00)?\s*(?:([ap])m)?$/i.exec(text) ?? []
	const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours)
	return (
		clockTimeSchema.safeParse(`${String(hour).padStart(2, "0")}:${minutes}`).data ??
		refuse(cellTexts.notATime({ text }))
	)
}

/** `7-A`, `7A`, `7 a` and `7 «А» класс` all become a number, a hyphen and capitals. */
export function className(text: string): string {
	const bare = name(40)(text)
		.replace(/["«»“”]|[\s-]+(класс|кл\.?|sinf|синф|class)$/giu, "")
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
	return only !== undefined && others.length === 0 ? only : refuse(cellTexts.notAGroup({ text }))
}

/** `4.500000E+06` in plain digits. `4.5E+06` is left to be refused, since it may have been rounded. */
function withoutExponent(text: string): string {
	const [, decimals = "", exponent] = SCIENTIFIC.exec(text) ?? []
	return decimals.length >= Number(exponent) ? String(Number(text.replace(",", "."))) : text
}

/** So‘m to tiyin. A mark before three digits groups thousands, since tiyin have only two. */
export function amount(text: string): number {
	const digits = withoutExponent(text).replace(/so\S?m|с[уў]м\.?|sum|uzs|[\s'’]/giu, "")
	const [, grouped, , fraction] =
		/^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/.exec(digits) ?? []
	const tiyin = fromSom(
		grouped ? `${grouped.replace(/\D/g, "")}.${fraction ?? "0"}` : digits.replace(",", "."),
	)
	return tiyin || refuse(cellTexts.notAnAmount({ text }))
}

const QUARTER_WORDS: [Quarter, string][] = [
	["q1", "1|I"],
	["q2", "2|II"],
	["q3", "3|III"],
	["q4", "4|IV"],
]
const QUARTER_FILLER = /quarter|^q|я?четверть|chorak/

export const quarter = oneOf(cellTexts.notAQuarter, QUARTER_WORDS, QUARTER_FILLER)
export const term = oneOf<Term>(
	cellTexts.notATerm,
	[...QUARTER_WORDS, ["year", "year|год|годовая|yil|yillik"]],
	QUARTER_FILLER,
)

const WEEKDAYS = vocabulary([
	[1, "1|mon|monday|пн|пон|понедельник|du|dush|dushanba|душанба"],
	[2, "2|tue|tues|tuesday|вт|вторник|se|sesh|seshanba|сешанба"],
	[3, "3|wed|wednesday|ср|среда|ch|cho|chor|chorshanba|чоршанба"],
	[4, "4|thu|thur|thurs|thursday|чт|четверг|pa|pay|payshanba|пайшанба"],
	[5, "5|fri|friday|пт|пятница|ju|jum|juma|жума"],
	[6, "6|sat|saturday|сб|суббота|sh|sha|shan|shanba|шанба"],
])

export function weekdayIn(text: string): number | undefined {
	return WEEKDAYS.get(fold(text))
}

export function weekday(text: string): number {
	return weekdayIn(text) ?? refuse(cellTexts.notAWeekday({ text }))
}

export const locale = oneOf<Locale>(cellTexts.notALanguage, [
	["ru", "ru|rus|russian|ру|рус|русский|ruscha|rus tili"],
	["uz", "uz|uzb|uzbek|уз|узб|узбекский|o‘zbek|o‘zbekcha|o‘zbek tili"],
	["en", "en|eng|english|англ|английский|ingliz|inglizcha|ingliz tili"],
])

export const renamedKind = oneOf<"subject" | "class" | "username">(cellTexts.notAKind, [
	["subject", "subject|предмет|fan"],
	["class", "class|класс|sinf"],
	["username", "username|login|логин|foydalanuvchi nomi"],
])

export const yesOrNo = oneOf(cellTexts.notYesOrNo, [
	[true, "yes|y|true|1|+|да|истина|ha|ҳа"],
	[false, "no|n|false|0|нет|ложь|yo‘q|йўқ"],
])
