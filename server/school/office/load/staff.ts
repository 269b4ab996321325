import type { Db } from "../../../plumbing/database/open"
import { fullTitle, lookOfUsername, usersWithRole, type UserRow } from "../../users/users"
import { parseName, refersTo, type Name } from "../names/likeness"
import { BadValue } from "../problems"
import { say } from "../texts/directory"

/** Finds a teacher by username, by name, or by surname and initials. */
export class Staff {
	private readonly teachers: { user: UserRow; name: Name }[]
	/** Whom each text can mean. A username means its owner, whoever has such a name. */
	private readonly meanings: Map<string, UserRow[]>

	constructor(db: Db) {
		this.teachers = usersWithRole(db, "teacher").map((user) => ({ user, name: parseName(user.displayName) }))
		this.meanings = new Map(this.teachers.map(({ user }) => [user.username, [user]]))
	}

	/** Someone who has left by `date` is meant only if nobody else can be. */
	named(typed: string, date: string, column: string): UserRow {
		const all = this.meanings.get(typed) ?? this.like(typed)
		this.meanings.set(typed, all)
		const working = all.filter(({ activeUntil }) => (activeUntil ?? date) >= date)
		const [only, ...others] = working.length > 0 ? working : all
		if (!only) throw new BadValue(say.noSuchTeacher({ typed }), column)
		if (others.length === 0) return only
		const candidates = [only, ...others].map((user) => fullTitle(user))
		throw new BadValue(say.whichTeacher({ typed, candidates }), column)
	}

	private like(typed: string): UserRow[] {
		const look = lookOfUsername(typed)
		const owners = this.teachers.filter(({ user }) => lookOfUsername(user.username) === look)
		return owners.length > 0 ? owners.map(({ user }) => user) : this.withName(parseName(typed))
	}

	private withName(typed: Name): UserRow[] {
		return this.teachers.filter(({ name }) => refersTo(typed, name)).map(({ user }) => user)
	}
}
