import { FORMATS, schoolDate, schoolTime, type Format } from "@school-diary/core"
import { phrases, type Phrase } from "./phrases"

const say = phrases({ money: { en: "{amount}\u00a0UZS", ru: "{amount}\u00a0сум", uz: "{amount}\u00a0so‘m" } })

/** A date or a number in the app's form, as a phrase, so that it follows its reader's language. */
export function formatted(write: (format: Format) => string): Phrase {
	const templates = { en: write(FORMATS.en), ru: write(FORMATS.ru), uz: write(FORMATS.uz) }
	return { code: "formatted", templates, values: {} }
}

export function fullDate(date: string): Phrase {
	return formatted((format) => format.fullDate(date))
}

export function fullMoment(time: number): Phrase {
	return formatted((format) => `${format.fullDate(schoolDate(time))}, ${schoolTime(time)}`)
}

export function money(tiyin: number): Phrase {
	return say.money({ amount: formatted((format) => format.amount(tiyin)) })
}
