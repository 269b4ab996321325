import { waitSchema } from "@school-diary/core"
import type { TFunction } from "i18next"
import { en } from "../locales/strings"
import type { FailureCode } from "../services/sync/failure"

function wordWait(seconds: number, t: TFunction): string {
	return seconds < 60
		? t("tooManyTries.seconds", { count: seconds })
		: t("tooManyTries.minutes", { count: Math.ceil(seconds / 60) })
}

/** A failure in the user's language. A code from a newer server gets general words. */
export function wordFailure(code: string, t: TFunction, reply?: unknown): string {
	const wait = code === "too_many_attempts" && waitSchema.safeParse(reply).data
	if (wait) return wordWait(wait.retryAfter, t)
	return t(`error.${`error.${code}` in en ? (code as FailureCode) : "unknown"}`)
}
