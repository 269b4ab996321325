import type { Phrase, Wordable } from "../phrases"
import { say } from "../texts/report"

const TEXT_LIMIT = 300
const LIST_LIMIT = 60

export function boundedPhrase(phrase: Phrase): Phrase {
	const values = Object.entries(phrase.values).map(([name, value]) => [name, bounded(value)])
	return { ...phrase, values: Object.fromEntries(values) }
}

/** The same, with each long text and list cut short. */
export function bounded(said: Wordable): Wordable {
	if (typeof said === "string") return said.length > TEXT_LIMIT ? `${said.slice(0, TEXT_LIMIT)}…` : said
	if (said === null || typeof said !== "object") return said
	if ("code" in said) return boundedPhrase(said)
	const kept = said.slice(0, LIST_LIMIT).map(bounded)
	return said.length > LIST_LIMIT ? say.firstOf({ first: kept, count: said.length }) : kept
}
