import { and, eq, ne, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import { mergedSubjects, timetableSlots } from "../../classes/tables"
import { finals } from "../../grades/tables"
import { moveLessonsToSubject } from "../../lessons/moveToSubject"
import { users } from "../../users/tables"
import type { Place } from "../problems"
import { say } from "../texts/renames"
import type { ImportContext } from "./context"
import { KINDS, type Named } from "./namedThings"

const twins = alias(finals, "twins")

function mergeFinals({ db, problems }: ImportContext, place: Place, from: Named, into: Named): void {
	const { studentId, year, term, grade } = finals
	const contradictions = db
		.select({ name: users.displayName, username: users.username, year, term, one: grade, other: twins.grade })
		.from(finals)
		.innerJoin(twins, and(eq(twins.studentId, studentId), eq(twins.year, year), eq(twins.term, term)))
		.innerJoin(users, eq(users.id, studentId))
		.where(and(eq(finals.subjectId, from.id), eq(twins.subjectId, into.id), ne(twins.grade, grade)))
	for (const pair of contradictions.all())
		problems.add(place, say.finalsContradict({ ...pair, from: from.name, into: into.name }))
	db.run(sql`update or replace ${finals} set subject_id = ${into.id} where subject_id = ${from.id}`)
}

/** Makes two subjects one. */
export function mergeSubjects(context: ImportContext, place: Place, from: Named, into: Named): void {
	const { db } = context
	const names = { from: from.name, into: into.name }
	context.needsConfirming(place, say.mergesSubjects(names), "new")
	context.record({
		what: "subjects",
		change: "changed",
		name: from.name,
		columns: { subject: [from.name, say.mergedInto(names)] },
	})
	mergeFinals(context, place, from, into)
	db.update(timetableSlots).set({ subjectId: into.id }).where(eq(timetableSlots.subjectId, from.id)).run()
	moveLessonsToSubject(context.school, from.id, into.id)
	db.update(mergedSubjects).set({ intoId: into.id }).where(eq(mergedSubjects.intoId, from.id)).run()
	db.insert(mergedSubjects).values({ id: from.id, intoId: into.id }).run()
	KINDS.subject.setName(db, from.id, from.id)
}
