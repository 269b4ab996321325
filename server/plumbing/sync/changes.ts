import { viewKey, type ViewKind } from "@school-diary/core"
import { and, eq, gt, sql } from "drizzle-orm"
import { jsonRows, LISTED, listIn } from "../database/jsonRows"
import type { Db } from "../database/open"
import { placeholders, prepared, rowWriter } from "../database/prepared"
import { changes } from "./tables"

/** Who hears of a change: everyone, one account, a class's students, some of those, or a class's teachers. */
export type Scope = "school" | `${"user" | "class" | "some" | "staff"}:${string}`

export type Change = Omit<typeof changes.$inferSelect, "seqByUser">

/** The key that stands for every view of an audience. */
export const EVERYTHING = "*"

const LATEST = "select coalesce(max(seq), 0) from changes"

const upsert = prepared((db) =>
	rowWriter(
		db,
		db
			.insert(changes)
			.values({ ...placeholders("scope", "key", "seqByUser"), seq: sql`(${sql.raw(LATEST)}) + 1` })
			.onConflictDoUpdate({
				target: [changes.scope, changes.key],
				set: { seq: sql`excluded.seq`, seqByUser: sql`json_patch(seq_by_user, excluded.seq_by_user)` },
			}),
	),
)
const latest = prepared((db) => db.$client.prepare<[], number>(LATEST).pluck())
const inScopes = prepared((db) => {
	const since = sql.placeholder("seq")
	const isForUser = sql`(${changes.seqByUser} is null or ${changes.seqByUser} ->> ${sql.placeholder("userId")} > ${since})`
	return db
		.select({ rows: jsonRows(changes.key) })
		.from(listIn("scopes"))
		.crossJoin(changes)
		.where(and(eq(changes.scope, LISTED), gt(changes.seq, since), isForUser))
		.prepare()
})
const anywhere = prepared((db) => {
	const since = sql.placeholder("seq")
	const seq = sql<number>`coalesce(own.value, ${changes.seq})`
	return db
		.select({ rows: jsonRows(sql<string>`coalesce('user:' || own.key, ${changes.scope})`, changes.key, seq) })
		.from(changes)
		.leftJoin(sql`json_each(${changes.seqByUser}) own`, sql`true`)
		.where(and(gt(changes.seq, since), gt(seq, since)))
		.prepare()
})

/**
 * Says that a view changed for an audience: their open sockets hear of it, and their next sync brings it.
 * Call it in the same `school.write` as the change, from any process.
 */
export function touch(db: Db, scope: Scope, kind: ViewKind, id?: string): void {
	upsert(db)({ scope, key: viewKey(kind, id), seqByUser: null })
}

/** As a `touch` for each of these students of a class, but in one row where a save would write thirty. */
export function touchSome(db: Db, classGroupId: string, userIds: string[], kind: ViewKind, id: string): void {
	if (userIds.length === 0) return
	const seq = latestSeq(db) + 1
	const seqByUser = `{${userIds.map((userId) => `"${userId}":${seq}`).join()}}`
	upsert(db)({ scope: `some:${classGroupId}`, key: viewKey(kind, id), seqByUser })
}

/** Says that every view of a kind changed for an audience. */
export function touchKind(db: Db, scope: Scope, kind: ViewKind): void {
	touch(db, scope, kind, EVERYTHING)
}

/** Makes an audience download all of its views again. */
export function touchEverything(db: Db, scope: Scope): void {
	upsert(db)({ scope, key: EVERYTHING, seqByUser: null })
}

/** Repeats touches that were made elsewhere. */
export function touchAll(db: Db, touched: readonly { scope: string; key: string }[]): void {
	for (const { scope, key } of touched) upsert(db)({ scope, key, seqByUser: null })
}

export function latestSeq(db: Db): number {
	return latest(db).get() ?? 0
}

export function keysChangedSince(db: Db, userId: string, scopes: readonly Scope[], seq: number): Set<string> {
	const rows = inScopes(db).get({ userId, scopes: JSON.stringify(scopes), seq })?.rows ?? []
	return new Set(rows.map(([key]) => key))
}

/** What `touchSome` wrote comes as a change for each account. */
export function changesSince(db: Db, since: number): Change[] {
	const rows = anywhere(db).get({ seq: since })?.rows ?? []
	return rows.map(([scope, key, seq]) => ({ scope, key, seq }))
}
