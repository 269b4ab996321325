import dayjs from "dayjs"
import "dayjs/locale/ru.js"
import "dayjs/locale/uz-latn.js"
import type { Locale } from "../contract/common"
import { toSom } from "../rules/money"
import { schoolDate, schoolTime } from "../rules/time"

/** Dates, money and name order in one language. Dates are school dates, and times are school time. */
export interface Format {
	weekday: (date: string) => string
	shortWeekday: (date: string) => string
	shortMonth: (date: string) => string
	dayAndMonth: (date: string) => string
	weekdayAndDate: (date: string) => string
	fullDate: (date: string) => string
	range: (from: string, until: string) => string
	/** The time alone for a moment of `today`. */
	moment: (time: string | number, today?: string) => string
	amount: (tiyin: number) => string
	sorted: <Item>(items: readonly Item[], nameOf: (item: Item) => string) => Item[]
}

const CONVENTIONS = {
	en: { dayjs: "en", day: "D MMMM", full: "D MMMM YYYY", thousands: ",", point: "." },
	ru: { dayjs: "ru", day: "D MMMM", full: "D MMMM YYYY", thousands: "\u00a0", point: "," },
	uz: { dayjs: "uz-latn", day: "D-MMMM", full: "YYYY-[yil] D-MMMM", thousands: "\u00a0", point: "," },
}

/** The Uzbek alphabet ends z, o‘, g‘, sh, ch. Many phones and browsers do not know that order. */
const UZBEK_LAST_LETTERS = ["o‘", "g‘", "sh", "ch"]

function uzbekSortKey(name: string): string {
	return name.toLowerCase().replace(/[og]‘|[sc]h/g, (letter) => `zzz${UZBEK_LAST_LETTERS.indexOf(letter)}`)
}

function formatFor(language: Locale): Format {
	const conventions = CONVENTIONS[language]
	const collator = new Intl.Collator(language, { numeric: true })
	const sortKey = language === "uz" ? uzbekSortKey : String

	function write(date: string, pattern: string): string {
		const text = dayjs(date).locale(conventions.dayjs).format(pattern)
		return language === "en" ? text : text.toLowerCase()
	}
	const capital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1)
	const dayAndMonth = (date: string): string => write(date, conventions.day)

	return {
		dayAndMonth,
		weekday: (date) => capital(write(date, "dddd")),
		shortWeekday: (date) => capital(write(date, "dd")),
		shortMonth: (date) => write(date, "MMM").slice(0, 3),
		weekdayAndDate: (date) => capital(write(date, `dddd, ${conventions.day}`)),
		fullDate: (date) => write(date, conventions.full),
		range: (from, until) =>
			`${from.slice(0, 7) === until.slice(0, 7) ? write(from, "D") : dayAndMonth(from)}–${dayAndMonth(until)}`,
		moment(given, today) {
			const time = new Date(given).getTime()
			return schoolDate(time) === today
				? schoolTime(time)
				: `${dayAndMonth(schoolDate(time))}, ${schoolTime(time)}`
		},
		amount(tiyin) {
			const [whole = "", fraction] = toSom(tiyin).split(".")
			return (
				whole.replace(/\B(?=(\d{3})+$)/g, conventions.thousands) +
				(fraction === "00" ? "" : conventions.point + fraction)
			)
		},
		sorted: (items, nameOf) =>
			[...items].sort((one, other) => collator.compare(sortKey(nameOf(one)), sortKey(nameOf(other)))),
	}
}

export const FORMATS: Record<Locale, Format> = {
	en: formatFor("en"),
	ru: formatFor("ru"),
	uz: formatFor("uz"),
}

export function schoolYearName(year: number): string {
	return `${year}/${year + 1}`
}
