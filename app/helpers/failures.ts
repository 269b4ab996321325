import type { TFunction } from "i18next"
import { en } from "../locales/strings"
import type { FailureCode } from "../services/sync/failure"

/** A failure in the user's language. A code from a newer server gets general words. */
export function wordFailure(code: string, t: TFunction): string {
	return t(`error.${`error.${code}` in en ? (code as FailureCode) : "unknown"}`)
}
