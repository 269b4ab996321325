import { eq } from "drizzle-orm"
import { distance } from "fastest-levenshtein"
import type { Db } from "../../../plumbing/database/open"
import { touchEverything } from "../../../plumbing/sync/changes"
import { staysOf } from "../../classes/enrolments"
import { listSubjects } from "../../classes/lookups"
import { classGroups, subjects } from "../../classes/tables"
import { users } from "../../users/tables"
import { changeUsername, findUser, lookOfUsername } from "../../users/users"
import type { What } from "../report/report"
import { className, username } from "../sheets/cells"
import { appearance, fold } from "../sheets/words"
import { renames } from "../tables"
import { say } from "../texts/renames"
import type { ImportContext } from "./context"
import { touchMembers } from "./stays"

export type KindName = (typeof renames.$inferSelect)["kind"]

/** Only a class has a year. */
export interface Named {
	id: string
	name: string
	year?: number
}

export interface Kind {
	what: What
	list: (db: Db) => Named[]
	/** A name as its own sheet would store it. */
	read: (typed: string) => string
	/** Equal for two spellings of one name. */
	keyOf: (name: string) => string
	/** Equal for two names that cannot both be in use. */
	lookOf: (name: string) => string
	setName: (db: Db, id: string, name: string) => void
}

const asItIs = (name: string): string => name

/** What the renames sheet can rename. */
export const KINDS: Record<KindName, Kind> = {
	subject: {
		what: "subjects",
		list: listSubjects,
		read: asItIs,
		keyOf: fold,
		lookOf: fold,
		setName(db, id, name) {
			db.update(subjects).set({ name }).where(eq(subjects.id, id)).run()
			touchEverything(db, "school")
		},
	},
	class: {
		what: "classes",
		list: (db) => db.select().from(classGroups).all(),
		read: className,
		keyOf: asItIs,
		lookOf: appearance,
		setName(db, id, name) {
			db.update(classGroups).set({ name }).where(eq(classGroups.id, id)).run()
			touchEverything(db, "school")
		},
	},
	username: {
		what: "usernames",
		list: (db) => db.select({ id: users.id, name: users.username }).from(users).all(),
		read: username,
		keyOf: asItIs,
		lookOf: lookOfUsername,
		setName(db, id, name) {
			changeUsername(db, findUser(db, id), name)
			for (const stay of staysOf(db, id)) touchMembers(db, stay.classGroupId)
		},
	},
}

/** Whether two subjects' names are a slip of the hand apart. Short names and numbers differ on purpose. */
export function looksMisspelt(name: string, known: string): boolean {
	const [one, other] = [fold(name), fold(known)]
	const slips = Math.min(2, Math.floor(Math.max(one.length, other.length) / 5))
	return one.replace(/\D/g, "") === other.replace(/\D/g, "") && distance(one, other) <= slips
}

export function idsOfNamedThings(db: Db): Set<string> {
	return new Set(Object.values(KINDS).flatMap(({ list }) => list(db).map(({ id }) => id)))
}

/** Points out the new things that may be old ones under a former or misspelt name. No rename is ever inferred. */
export function noteDoubtfulNames({ db, problems }: ImportContext, heldIds: Set<string>): void {
	const history = db.select().from(renames).all()
	for (const kind of new Set(history.map((done) => done.kind))) {
		const { list, keyOf } = KINDS[kind]
		for (const { name, year = 0 } of list(db).filter(({ id }) => !heldIds.has(id))) {
			const done = history.findLast(
				(row) => row.kind === kind && row.year === year && keyOf(row.old) === keyOf(name),
			)
			if (done) problems.note(say.formerNameUsed({ thing: say[kind]({ name }), now: done.new }))
		}
	}
	const all = listSubjects(db)
	for (const { no, name } of all.filter(({ id }) => !heldIds.has(id))) {
		const known = all.find((other) => other.no < no && looksMisspelt(name, other.name))
		if (known) problems.note(say.misspeltSubject({ name, known: known.name }))
	}
}
