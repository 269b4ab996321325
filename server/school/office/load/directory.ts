import { schoolYearOn, type QuarterSpan, type Role } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { listQuarters } from "../../classes/calendar"
import { listSubjects, type ClassRow, type SubjectRow } from "../../classes/lookups"
import { classGroups, subjects } from "../../classes/tables"
import { userNamed, type UserRow } from "../../users/users"
import { BadValue } from "../problems"
import { appearance, fold, withAlphabet } from "../sheets/words"
import { unusedId } from "./ids"

const classByName = prepared((db) =>
	db
		.select()
		.from(classGroups)
		.where(
			sql`${classGroups.year} = ${sql.placeholder("year")} and ${classGroups.name} = ${sql.placeholder("name")}`,
		)
		.prepare(),
)

/** Finds what the office's words refer to, or says why they refer to nothing. */
export class Directory {
	private readonly quarters: QuarterSpan[]
	private readonly subjects: Map<string, SubjectRow>

	constructor(private readonly db: Db) {
		this.quarters = listQuarters(db)
		this.subjects = new Map(listSubjects(db).map((subject) => [fold(subject.name), subject]))
	}

	latestYear(): number {
		const last = this.quarters.at(-1)
		if (!last) throw new BadValue("No school year is loaded. Load the terms sheet first, or with this one.")
		return last.year
	}

	/** The school year of something that starts on `date`, so a summer date looks ahead. */
	yearFrom(date: string | null | undefined): number {
		return (
			(date ? this.quarters.find((quarter) => quarter.end >= date)?.year : undefined) ?? this.latestYear()
		)
	}

	/** The school year of something that ends on `date`, so a summer date looks back. */
	yearUntil(date: string): number {
		return schoolYearOn(this.quarters, date) ?? this.latestYear()
	}

	startOf(year: number): string {
		const first = this.quarters.find((quarter) => quarter.year === year)
		if (!first) throw new BadValue(`The terms sheet has no quarters for the year ${year}.`, "year")
		return first.start
	}

	/** Refuses a class name that reads like another of its year but is typed in another alphabet. */
	refuseLookalike(name: string, year: number): void {
		const ofYear = this.db.select().from(classGroups).where(eq(classGroups.year, year)).all()
		const twin = ofYear.find((other) => other.name !== name && appearance(other.name) === appearance(name))
		if (twin)
			throw new BadValue(
				`${withAlphabet(name)} looks like ${withAlphabet(twin.name)} but is in another alphabet. Type both in the same one.`,
				"class",
			)
	}

	knownClass(name: string, year: number): ClassRow | undefined {
		return classByName(this.db).get({ name, year })
	}

	classNamed(name: string, year: number): ClassRow {
		const known = this.knownClass(name, year)
		if (known) return known
		this.refuseLookalike(name, year)
		throw new BadValue(`There is no class ${name} in the year ${year}.`, "class")
	}

	person(username: string, role: Role, column: string): UserRow {
		const user = userNamed(this.db, username)
		if (user?.role !== role)
			throw new BadValue(`There is no ${role} with the username "${username}".`, column)
		return user
	}

	subject(name: string): SubjectRow {
		const known = this.subjects.get(fold(name))
		if (!known) throw new BadValue(`No timetable has the subject "${name}".`, "subject")
		return known
	}

	/** A subject keeps the spelling that it first came in. */
	subjectOrNew(name: string): SubjectRow {
		const key = fold(name)
		const subject =
			this.subjects.get(key) ??
			this.db
				.insert(subjects)
				.values({ id: unusedId(this.db, "subject", key), name })
				.returning()
				.get()
		this.subjects.set(key, subject)
		return subject
	}
}
