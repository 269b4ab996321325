import type { ErrorCode } from "@school-diary/core"

/** Thrown anywhere under a route, it becomes the reply `{code, message, ...extra}`. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: ErrorCode,
		message: string,
		readonly extra: object = {},
	) {
		super(message)
	}
}

/** The row, or a 404 that names what was looked for. */
export function found<Row>(row: Row | undefined, what: string): Row {
	if (row === undefined) throw new Refusal(404, "not_found", `There is no such ${what}.`)
	return row
}
