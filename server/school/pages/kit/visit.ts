import type { Format, Locale } from "@school-diary/core"
import { createContext } from "preact"
import { useContext } from "preact/hooks"
import type { School } from "../../../plumbing/context"
import type { Wordable } from "../../office/phrases"
import type { OfficeTools } from "./tools"

/** A form's fields as they were sent. */
export type Fields = Record<string, string | string[] | undefined>

/** Why a form was refused. A cause with no field, or one that the form does not show, stands above the form. */
export interface FormError {
	field?: string
	cause: Wordable
}

/** A form that did not act, kept so that its page shows it as it was typed. */
export interface KeptForm {
	formId: string
	fields: Fields
	errors: FormError[]
	/** Its long texts, which are shown apart if the page no longer has the form. */
	written: string[]
}

/** One request to the office's pages. */
export interface Visit {
	school: School
	tools: OfficeTools
	/** The office account's username. It is empty on the sign-in page. */
	clerk: string
	language: Locale
	/** Words a phrase in the visit's language. */
	t: (said: Wordable) => string
	format: Format
	today: string
	/** The page's path and query. For a form, those of the page that it was on. */
	url: string
	/** What a form carries to show that this browser got it from us. */
	csrfToken: string
	kept?: KeptForm
	/** The request's address, and the secrets in its cookies. */
	caller: { address: string; browser: string; session: string }
	logError: (error: unknown) => void
	/** While a form acts: keeps what was typed, and gives the address of its page filled in with that. */
	keepTyped?: () => string
}

export const VisitContext = createContext<Visit | null>(null)

export function useVisit(): Visit {
	const visit = useContext(VisitContext)
	if (!visit) throw new Error("A part of a page was drawn outside a visit.")
	return visit
}
