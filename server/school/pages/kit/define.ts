import type { Tone } from "@school-diary/core"
import type { ComponentChildren } from "preact"
import type { z } from "zod"
import type { Phrase, Wordable } from "../../office/phrases"
import { readInput } from "./input"
import type { Fields, Visit } from "./visit"

type Soon<Value> = Value | Promise<Value>

/** A page inside the office's frame. */
export interface View {
	title: Wordable
	body: ComponentChildren
	/** Links and buttons beside the title. */
	actions?: ComponentChildren
	back?: { title: Wordable; url: string }
	/** Prints the body alone, for a page that has its own headings. */
	printsBare?: boolean
}

export type Answer =
	| View
	| { redirect: string }
	| { fileName: string; bytes: Buffer | string }
	/** A whole document, under its own Content-Security-Policy. */
	| { html: string; policy: string }

export interface Outcome {
	/** What the form writes. It is stored in one transaction with its line of the record. */
	change?: () => void
	/** What happened. It is null only when nothing changed, as on the way to a preview. */
	notice: Phrase | null
	/** The line for the record of changes: the notice by default, and null for none. Further lines are its details. */
	record?: Phrase | null
	/** Where to go: back to the form's page by default. */
	to?: string
}

export interface SentFile {
	name: string
	bytes: Buffer
}

export interface FileLimits {
	count: number
	/** Of all the files together. */
	bytes: number
}

export interface PageRoute {
	method: "GET"
	path: string
	answer: (visit: Visit, fields: Fields) => Soon<Answer>
}

export interface FormRoute {
	method: "POST"
	path: string
	files?: FileLimits
	act: (visit: Visit, fields: Fields, files: SentFile[]) => Soon<Outcome>
}

/** A line of the first page. */
export interface Attention {
	text: Wordable
	url?: string
	tone?: Tone
}

export interface Section {
	title: Phrase
	/** Its first page. Its other addresses begin with this one. */
	path: string
	tabs?: { title: Phrase; path: string }[]
	routes: (PageRoute | FormRoute)[]
	attention?: (visit: Visit) => Soon<Attention[]>
	/** CSS for its own parts. The pages' policy allows no `style` attribute. */
	style?: string
}

/** A page, download or document. `input` reads its query and its path's `:names`. */
export function definePage<Input = unknown>(page: {
	path: string
	input?: z.ZodType<Input>
	answer: (visit: Visit, input: Input) => Soon<Answer>
}): PageRoute {
	return {
		method: "GET",
		path: page.path,
		answer: (visit, fields) => page.answer(visit, readInput(page.input, fields)),
	}
}

/** What a `<Form>` posts to. To refuse it, `act` throws `BadForm`, or a `BadValue` whose column is the field. */
export function defineForm<Input = unknown>(form: {
	path: string
	input?: z.ZodType<Input>
	files?: FileLimits
	act: (visit: Visit, input: Input, files: SentFile[]) => Soon<Outcome>
}): FormRoute {
	return {
		method: "POST",
		path: form.path,
		files: form.files,
		act: (visit, fields, files) => form.act(visit, readInput(form.input, fields), files),
	}
}
