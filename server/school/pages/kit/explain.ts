import { isDiskFull } from "../../../plumbing/database/faults"
import { Refusal } from "../../../plumbing/http/refusal"
import type { Phrase } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { BadForm } from "./input"
import { say } from "./texts"
import type { FormError } from "./visit"

export class Forged extends Error {
	readonly statusCode = 403
}

const BY_STATUS: Record<number, () => Phrase> = { 404: say.notFound, 413: say.tooLarge, 429: say.busy }

function causeOf(error: unknown, status: number): Phrase {
	if (error instanceof Forged) return say.forged()
	if (error instanceof Refusal && error.code === "too_many_attempts" && "retryAfter" in error.extra)
		return say.tooManyTries({ minutes: Math.ceil(Number(error.extra.retryAfter) / 60) })
	if (isDiskFull(error)) return say.diskFull()
	return (BY_STATUS[status] ?? (status < 500 ? say.badRequest : say.serverFault))()
}

/** Any failure in the clerk's words. The server's own faults stay in its log. */
export function explain(error: unknown): { status: number; errors: FormError[] } {
	if (error instanceof BadForm) return { status: 400, errors: error.errors }
	if (error instanceof BadValue)
		return { status: 400, errors: [{ field: error.column, cause: error.phrase }] }
	const status =
		error instanceof Refusal ? error.status : ((error as { statusCode?: number }).statusCode ?? 500)
	return { status, errors: [{ cause: causeOf(error, status) }] }
}
