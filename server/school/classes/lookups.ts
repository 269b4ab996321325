import { eq, notInArray, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { rememberedList } from "../../plumbing/sync/memo"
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
const allSubjects = prepared((db) =>
	db
		.select()
		.from(subjects)
		.where(notInArray(subjects.id, db.select({ id: mergedSubjects.id }).from(mergedSubjects)))
		.orderBy(subjects.name)
		.prepare(),
)
const allMerges = prepared((db) => {
	const into = alias(subjects, "successors")
	return db
		.select({ id: subjects.id, no: subjects.no, intoId: into.id, intoNo: into.no })
		.from(mergedSubjects)
		.innerJoin(subjects, eq(subjects.id, mergedSubjects.id))
		.innerJoin(into, eq(into.id, mergedSubjects.intoId))
		.prepare()
})
const successorNos = rememberedList(
	(db) =>
		new Map(
			allMerges(db)
				.all()
				.map(({ no, intoNo }) => [no, intoNo]),
		),
)

export function findClass(db: Db, id: string): ClassRow {
	return found(classById(db).get({ id }), "class")
}

export function classesOfYear(db: Db, year: number): ClassRow[] {
	return db.select().from(classGroups).where(eq(classGroups.year, year)).all()
}

export function findSubject(db: Db, id: string): SubjectRow {
	return found(subjectById(db).get({ id }), "subject")
}

export const listSubjects: (db: Db) => SubjectRow[] = rememberedList((db) => allSubjects(db).all())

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

/** Gives the `no` of the subject that an entry's grade counts for. */
export function currentSubjectNos(db: Db): (entry: { subjectNo: number }) => number {
	const successors = successorNos(db)
	return ({ subjectNo }) => successors.get(subjectNo) ?? subjectNo
}
