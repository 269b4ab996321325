import { quarterOn, schoolDate, type QuarterSpan, type Term } from "@school-diary/core"
import type { School } from "../../../plumbing/context"
import { listQuarters } from "../../classes/calendar"
import { earliest } from "../load/context"
import { BadValue } from "../problems"
import { exportTexts } from "../texts/exports"

export interface TermChoice {
	year?: number
	term?: Term
}

export interface TermSpan extends Omit<QuarterSpan, "term"> {
	term: Term
	quarters: QuarterSpan[]
	/** The day whose class lists count: its last, or today while it runs. */
	asOf: string
}

/** A quarter or a whole school year. What is not chosen is the current one. */
export function termSpan({ db, clock }: School, choice: TermChoice): TermSpan {
	const today = schoolDate(clock())
	const all = listQuarters(db)
	const current = quarterOn(all, today)
	const term = choice.term ?? current?.term ?? "q1"
	const quarters = all.filter(
		(quarter) =>
			quarter.year === (choice.year ?? current?.year) && (term === "year" || quarter.term === term),
	)
	const [first] = quarters
	if (!first) throw new BadValue(exportTexts.noSuchTerm())
	const { end } = quarters.at(-1) ?? first
	return { ...first, term, end, quarters, asOf: earliest(end, today) }
}
