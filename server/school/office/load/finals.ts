import { groupBy } from "@school-diary/core"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch } from "../../../plumbing/sync/changes"
import { staysOf } from "../../classes/enrolments"
import { finalGradesOf } from "../../grades/finals"
import { finals } from "../../grades/tables"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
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
			const { id: studentId } = directory.person(first.username, "student", "username")
			const stays = staysOf(db, studentId).filter((stay) => stay.year === year)
			if (stays.length === 0)
				throw new BadValue(`${first.username} was in no class in the year ${year}.`, "year")
			const held = finalGradesOf(db, studentId, year)

			let hasChanged = false
			problems.each(own, ({ term, subject, grade }) => {
				const subjectId = directory.subject(subject).id
				if (
					!grade ||
					!context.differs(
						"final grades",
						held.find((final) => final.term === term && final.subjectId === subjectId),
						{ grade },
					)
				)
					return
				upsertFinal(db).run({
					id: stableId("final", studentId, year, term, subjectId),
					studentId,
					year,
					term,
					subjectId,
					grade,
				})
				hasChanged = true
			})
			if (!hasChanged) return
			touch(db, `user:${studentId}`, "finals")
			for (const { classGroupId } of stays) touch(db, `staff:${classGroupId}`, "classFinals", classGroupId)
		})
	}
}
