import { viewKey, type ViewKind } from "@school-diary/core"
import { and, getTableColumns, gt, max, not, sql } from "drizzle-orm"
import { flatRows } from "../database/flatRows"
import type { Db } from "../database/open"
import { prepared } from "../database/prepared"
import { ABOUT_GRADES, changes } from "./tables"

/** Who hears of a change: everyone, one account, a class's students, or a class's teachers. */
export type Scope = "school" | `user:${string}` | `class:${string}` | `staff:${string}`

/** The key that stands for every view of an audience. */
export const EVERYTHING = "*"

const RENUMBER = { target: [changes.scope, changes.key], set: { seq: sql`excluded.seq` } }

const upsert = prepared((db) =>
	db
		.insert(changes)
		.values({
			scope: sql.placeholder("scope"),
			key: sql.placeholder("key"),
			seq: sql`(select coalesce(max(seq), 0) + 1 from ${changes})`,
		})
		.onConflictDoUpdate(RENUMBER)
		.prepare(),
)
const upsertAll = prepared((db) =>
	db
		.insert(changes)
		.select(
			sql`select value ->> 0, value ->> 1, ${sql.placeholder("seq")} + key from json_each(${sql.placeholder("pairs")}) where true`,
		)
		.onConflictDoUpdate(RENUMBER)
		.prepare(),
)
const latest = prepared((db) =>
	db
		.select({ seq: max(changes.seq) })
		.from(changes)
		.prepare(),
)
const inScopes = prepared((db) => {
	const isNew = and(
		sql`${changes.scope} in (select value from json_each(${sql.placeholder("scopes")}))`,
		gt(changes.seq, sql.placeholder("seq")),
	)
	const keys = db.select({ key: changes.key })
	return keys
		.from(changes)
		.where(and(isNew, not(ABOUT_GRADES)))
		.unionAll(keys.from(changes).where(and(isNew, ABOUT_GRADES)))
		.prepare()
})
const anywhere = prepared((db) =>
	flatRows(
		getTableColumns(changes),
		db
			.select()
			.from(changes)
			.where(gt(changes.seq, sql.placeholder("seq")))
			.orderBy(changes.seq)
			.prepare(),
	),
)

/**
 * Says that a view changed for an audience: their open sockets hear of it, and their next sync brings it.
 * Call it in the same `school.write` as the change, from any process.
 */
export function touch(db: Db, scope: Scope, kind: ViewKind, id?: string): void {
	upsert(db).run({ scope, key: viewKey(kind, id) })
}

/** Says that every view of a kind changed for an audience. */
export function touchKind(db: Db, scope: Scope, kind: ViewKind): void {
	touch(db, scope, kind, EVERYTHING)
}

/** Makes an audience download all of its views again. */
export function touchEverything(db: Db, scope: Scope): void {
	upsert(db).run({ scope, key: EVERYTHING })
}

/** Makes many touches in one statement. */
export function touchAll(db: Db, touched: readonly { scope: string; key: string }[]): void {
	const pairs = JSON.stringify(touched.map(({ scope, key }) => [scope, key]))
	upsertAll(db).run({ pairs, seq: latestSeq(db) + 1 })
}

export function latestSeq(db: Db): number {
	return latest(db).get()?.seq ?? 0
}

export function keysChangedSince(db: Db, scopes: readonly Scope[], seq: number): Set<string> {
	return new Set(
		inScopes(db)
			.all({ scopes: JSON.stringify(scopes), seq })
			.map((row) => row.key),
	)
}

export function changesSince(db: Db, seq: number): (typeof changes.$inferSelect)[] {
	return anywhere(db)({ seq })
}
