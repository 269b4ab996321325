import { eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { classGroups, mergedSubjects, subjects } from "./tables"

export type ClassRow = typeof classGroups.$inferSelect
export type SubjectRow = typeof subjects.$inferSelect

const classById = prepared((db) =>
	db
		.select()
		.from(classGroups)
		.where(eq(classGroups.id, sql.placeholder("id")))
		.prepare(),
)
const subjectById = prepared((db) =>
	db
		.select()
		.from(subjects)
		.where(eq(subjects.id, sql.placeholder("id")))
		.prepare(),
)
const allSubjects = prepared((db) => db.select().from(subjects).orderBy(subjects.name).prepare())
const allMerges = prepared((db) => db.select().from(mergedSubjects).prepare())

export function findClass(db: Db, id: string): ClassRow {
	return found(classById(db).get({ id }), "class")
}

export function classesOfYear(db: Db, year: number): ClassRow[] {
	return db.select().from(classGroups).where(eq(classGroups.year, year)).all()
}

export function findSubject(db: Db, id: string): SubjectRow {
	return found(subjectById(db).get({ id }), "subject")
}

export function listSubjects(db: Db): SubjectRow[] {
	return allSubjects(db).all()
}

/** A subject's id, and then those of the subjects that were merged into it. */
export function idsOfSubject(db: Db, id: string): string[] {
	return [
		id,
		...allMerges(db)
			.all()
			.flatMap((merged) => (merged.intoId === id ? merged.id : [])),
	]
}

/** The subject that an id from a phone means now. */
export function currentSubjectId(db: Db, id: string): string {
	return (
		allMerges(db)
			.all()
			.find((merged) => merged.id === id)?.intoId ?? id
	)
}
