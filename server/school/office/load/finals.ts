import { groupBy } from "@school-diary/core"
import { and, eq } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch } from "../../../plumbing/sync/changes"
import { staysOf } from "../../classes/enrolments"
import { finalGradesOf } from "../../grades/finals"
import { finals } from "../../grades/tables"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { say as ofCalendar } from "../texts/calendar"
import { say } from "../texts/finals"
import { changeBetween } from "./changedColumns"
import type { ImportContext } from "./context"
import { stableId } from "./ids"
import { yearOfFinals } from "./years"

const upsertFinal = prepared((db) =>
	db
		.insert(finals)
		.values(placeholders("id", "studentId", "year", "term", "subjectId", "grade"))
		.onConflictDoUpdate({
			target: [finals.studentId, finals.year, finals.term, finals.subjectId],
			set: placeholders("grade"),
		})
		.prepare(),
)

/** A row with no grade is skipped, so an exported sheet can be loaded half filled. */
export function loadFinals(context: ImportContext, rows: Row<"finals">[]): void {
	const { db, directory, problems } = context
	for (const own of groupBy(rows, (row) => `${row.year} ${row.username}`).values()) {
		const [first] = own
		problems.attempt(first.place, () => {
			const year = first.year ?? yearOfFinals(context)
			const { id: studentId, displayName } = directory.student(first.username)
			const stays = staysOf(db, studentId).filter((stay) => stay.year === year)
			if (stays.length === 0 && own.some((row) => !row.removed))
				throw new BadValue(say.inNoClassThatYear({ username: first.username, year }), "year")
			const held = finalGradesOf(db, studentId, year)

			let hasChanged = false
			problems.each(own, ({ term, removed, ...row }) => {
				const { id: subjectId, name: subject } = directory.subject(row.subject)
				const final = held.find((one) => one.term === term && one.subjectId === subjectId)
				const old = final?.grade ?? null
				const grade = removed ? null : (row.grade ?? old)
				if (grade === old) return
				const id = final?.id ?? stableId("final", studentId, year, term, subjectId)
				if (grade) upsertFinal(db).run({ id, studentId, year, term, subjectId, grade })
				else
					db.delete(finals)
						.where(and(eq(finals.studentId, studentId), eq(finals.year, year), eq(finals.id, id)))
						.run()
				context.record({
					what: "final grades",
					change: changeBetween(old, grade),
					name: [displayName, subject, ofCalendar.quarter({ term, year })],
					columns: { grade: [old, grade] },
				})
				hasChanged = true
			})
			if (!hasChanged) return
			touch(db, `user:${studentId}`, "finals", year < yearOfFinals(context) ? String(year) : "")
			for (const { classGroupId } of stays) touch(db, `staff:${classGroupId}`, "classFinals", classGroupId)
		})
	}
}
