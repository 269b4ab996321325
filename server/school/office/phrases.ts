import type { Locale } from "@school-diary/core"

/** Something to tell the office, as plain data that can be worded in any of the three languages. */
export interface Phrase {
	code: string
	templates: Record<Locale, string>
	values: Record<string, Wordable>
}

/** A list is worded with commas, and null as a dash. */
export type Wordable = string | number | null | Phrase | readonly Wordable[]

type Placeholders<Template> = Template extends `${string}{${infer Name}}${infer Rest}`
	? Name | Placeholders<Rest>
	: never
type Sayer<Template> = [Placeholders<Template>] extends [never]
	? () => Phrase
	: (values: Record<Placeholders<Template>, Wordable>) => Phrase

/** Makes a function of each template, which takes the values of its `{placeholders}`. */
export function phrases<const Templates extends Record<string, Record<Locale, string>>>(
	all: Templates,
): { [Code in keyof Templates]: Sayer<Templates[Code]["en"]> } {
	const sayers = Object.entries(all).map(([code, templates]) => [
		code,
		(values = {}): Phrase => ({ code, templates, values }),
	])
	return Object.fromEntries(sayers)
}

export function word(said: Wordable, language: Locale): string {
	if (said === null) return "—"
	if (typeof said !== "object") return String(said)
	if (!("code" in said)) return said.map((item) => word(item, language)).join(", ")
	return said.templates[language].replace(/\{(\w+)\}/g, (_match, name: string) =>
		word(said.values[name] ?? null, language),
	)
}

/** Several things to say as one, each on a line of its own. */
export function inLines(lines: readonly Wordable[]): Phrase {
	const template = lines.map((_line, index) => `{${index}}`).join("\n")
	const templates = { en: template, ru: template, uz: template }
	return { code: "lines", templates, values: Object.fromEntries(lines.entries()) }
}
