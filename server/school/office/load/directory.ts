import { schoolYearOn, type QuarterSpan } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { listQuarters } from "../../classes/calendar"
import type { Stay } from "../../classes/enrolments"
import { listSubjects, type ClassRow, type SubjectRow } from "../../classes/lookups"
import { schoolYearsOf, type SchoolYear } from "../../classes/schoolYears"
import { classGroups, subjects } from "../../classes/tables"
import { userNamed, type UserRow } from "../../users/users"
import type { Phrase } from "../phrases"
import { BadValue } from "../problems"
import { appearance, fold } from "../sheets/words"
import { say } from "../texts/directory"
import { unusedId } from "./ids"
import { Staff } from "./staff"

const classByName = prepared((db) =>
	db
		.select()
		.from(classGroups)
		.where(
			sql`${classGroups.year} = ${sql.placeholder("year")} and ${classGroups.name} = ${sql.placeholder("name")}`,
		)
		.prepare(),
)

function withAlphabet(name: string): Phrase {
	return /\p{Script=Cyrillic}/u.test(name) ? say.inCyrillic({ name }) : say.inLatin({ name })
}

/** Finds what the office's words refer to, or says why they refer to nothing. */
export class Directory {
	readonly years: SchoolYear[]
	private readonly quarters: QuarterSpan[]
	private readonly subjects: Map<string, SubjectRow>
	/** A wrong class tends to stand in every row of a sheet. */
	private readonly unknownClasses = new Map<string, BadValue>()
	private staff: Staff | undefined

	constructor(private readonly db: Db) {
		this.quarters = listQuarters(db)
		this.years = schoolYearsOf(this.quarters)
		this.subjects = new Map(listSubjects(db).map((subject) => [fold(subject.name), subject]))
	}

	latestYear(): number {
		const last = this.quarters.at(-1)
		if (!last) throw new BadValue(say.noYearLoaded())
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

	schoolYear(year: number): SchoolYear {
		const known = this.years.find((one) => one.year === year)
		if (!known) throw new BadValue(say.noSuchYear({ year }), "year")
		return known
	}

	startOf(year: number): string {
		return this.schoolYear(year).start
	}

	/** A child admitted before their year is loaded is filed under the last year's class of that name, from a date after its end. */
	awaitsNextYear(stay: Stay): boolean {
		return this.years.some(({ year, end }) => year === stay.year && end < stay.from)
	}

	private lookalikeOf(name: string, year: number): Phrase | undefined {
		const ofYear = this.db.select().from(classGroups).where(eq(classGroups.year, year)).all()
		const twin = ofYear.find((other) => other.name !== name && appearance(other.name) === appearance(name))
		return twin && say.lookalikeClass({ name: withAlphabet(name), twin: withAlphabet(twin.name) })
	}

	/** Refuses a class name that reads like another of its year but is typed in another alphabet. */
	refuseLookalike(name: string, year: number): void {
		const cause = this.lookalikeOf(name, year)
		if (cause) throw new BadValue(cause, "class")
	}

	knownClass(name: string, year: number): ClassRow | undefined {
		return classByName(this.db).get({ name, year })
	}

	classNamed(name: string, year: number): ClassRow {
		const known = this.knownClass(name, year)
		if (known) return known
		const key = `${year} ${name}`
		const refusal =
			this.unknownClasses.get(key) ??
			new BadValue(this.lookalikeOf(name, year) ?? say.noSuchClass({ name, year }), "class")
		this.unknownClasses.set(key, refusal)
		throw refusal
	}

	student(username: string): UserRow {
		const user = userNamed(this.db, username)
		if (user?.role !== "student") throw new BadValue(say.noSuchStudent({ username }), "username")
		return user
	}

	/** The teacher with this username or name, for work on `date`. Ask only once the teachers sheet is loaded. */
	teacher(typed: string, date: string, column: string = "teacher"): UserRow {
		this.staff ??= new Staff(this.db)
		return this.staff.named(typed, date, column)
	}

	subject(name: string): SubjectRow {
		const known = this.subjects.get(fold(name))
		if (!known) throw new BadValue(say.noSuchSubject({ name }), "subject")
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
