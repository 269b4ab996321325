import { z } from "zod"
import { word, type Wordable } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import type { CellReader } from "../../office/sheets/cells"
import { say } from "./texts"
import type { Fields, FormError } from "./visit"

/** Refuses a form, which comes back as it was typed, with each cause beside its field. */
export class BadForm extends Error {
	constructor(readonly errors: FormError[]) {
		super(errors.map(({ cause }) => word(cause, "en")).join(" "))
	}
}

/** The second argument of zod's `refine`, which words its refusal. */
export function because(cause: Wordable, field?: string): { params: object; path?: string[] } {
	return { params: { cause }, ...(field && { path: [field] }) }
}

/** Reads a field as a sheet's cell is read, with the same causes. */
export function asCell<Value>(read: CellReader<Value>): z.ZodType<Value, string> {
	return z.string().transform((text, context) => {
		try {
			return read(text.trim(), "unknown")
		} catch (error) {
			if (!(error instanceof BadValue)) throw error
			context.addIssue({ code: "custom", params: { cause: error.phrase } })
			return z.NEVER
		}
	})
}

/** A field that may come any number of times, as ticked boxes do. */
export function many<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
	return z.preprocess((given) => [given].flat(), z.array(item)).default([])
}

/** Whether a lone box was ticked. */
export const ticked: z.ZodType<boolean> = z.stringbool().default(false)

/** The `page` of a query, which `Pager` sets. */
export const pageNumber: z.ZodType<number> = z.coerce.number().int().min(1).max(1e6).catch(1).default(1)

function causeOf(issue: z.core.$ZodIssue): Wordable {
	if (issue.code === "custom" && issue.params?.cause) return issue.params.cause
	if (issue.input === undefined) return say.required()
	if (issue.code === "too_big" && issue.origin === "string")
		return say.tooLong({ most: Number(issue.maximum) })
	if (issue.code === "too_small" && issue.origin === "string")
		return say.tooShort({ least: Number(issue.minimum) })
	return say.unreadable()
}

/** A blank field counts as not sent, so `optional()` and `default()` apply to it. */
export function readInput<Input>(schema: z.ZodType<Input> | undefined, fields: Fields): Input {
	const filled = Object.entries(fields).flatMap(([name, value]) => {
		if (typeof value !== "string") return [[name, value]]
		return value.trim() === "" ? [] : [[name, value.replaceAll("\r\n", "\n")]]
	})
	const result = (schema ?? z.any()).safeParse(Object.fromEntries(filled), { reportInput: true })
	if (result.success) return result.data
	throw new BadForm(
		result.error.issues.map((issue) => ({ field: issue.path[0]?.toString(), cause: causeOf(issue) })),
	)
}
