import type { Absence, Absences } from "../contract/absences"
import type { Diary } from "../contract/lessons"
import type { QuarterSpan } from "../contract/school"
import { datesBetween } from "./time"

export interface AbsenceTotals {
	absences: number
	/** The days on which at least one lesson was missed. */
	days: number
	lates: number
}

/** The dates of a quarter that can have marks by `today`. */
export function datesSoFar({ start, end }: Pick<QuarterSpan, "start" | "end">, today: string): string[] {
	return datesBetween(start, today < end ? today : end)
}

/** From a student's own days, so absences follow a move to another class as grades do. */
export function absencesIn(days: readonly Diary[]): Absences {
	const marked = days.flatMap((day) => day.lessons).filter(({ cancelled, entry }) => !cancelled && entry)
	return {
		marked: marked.length,
		lessons: marked.flatMap(({ id, date, period, subjectId, subjectName, entry }) =>
			entry && entry.attendance !== "present"
				? { id, date, period, subjectId, subjectName, attendance: entry.attendance, comment: entry.comment }
				: [],
		),
	}
}

export function absenceTotals(lessons: readonly Pick<Absence, "date" | "attendance">[]): AbsenceTotals {
	const missed = lessons.filter(({ attendance }) => attendance === "absent")
	return {
		absences: missed.length,
		days: new Set(missed.map(({ date }) => date)).size,
		lates: lessons.length - missed.length,
	}
}
