import { eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { classGroups, subjects } from "./tables"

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

export function findClass(db: Db, id: string): ClassRow {
	return found(classById(db).get({ id }), "class")
}

export function findSubject(db: Db, id: string): SubjectRow {
	return found(subjectById(db).get({ id }), "subject")
}

export function listSubjects(db: Db): SubjectRow[] {
	return allSubjects(db).all()
}
