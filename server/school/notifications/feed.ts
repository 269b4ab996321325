import {
	FEED_COUNT_LIMIT,
	groupBy,
	momentOf,
	NOTIFICATION_TYPES,
	toInstant,
	type Feed,
	type FeedQuery,
} from "@school-diary/core"
import { and, desc, eq, gte, lt, max, ne, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { NEWEST, PAGE_PROBE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import type { Scope } from "../../plumbing/sync/changes"
import { endOfStay, staysOf } from "../classes/enrolments"
import { touchFeed } from "./notify"
import { feedReadPositions, notifications } from "./tables"

/** An audience, for as long as the user belonged to it. */
interface Membership {
	scope: Scope
	groups: string[]
	since: number
	till: number
}

type FeedRows = (values: Record<string, unknown>) => (typeof notifications.$inferSelect)[]

const OF_MEMBERSHIP = and(
	eq(notifications.scope, sql.placeholder("scope")),
	lt(notifications.no, sql.placeholder("before")),
	gte(notifications.createdAt, sql.placeholder("since")),
	lt(notifications.createdAt, sql.placeholder("till")),
	sql`(${notifications.group} is null or ${notifications.group} in (select value from json_each(${sql.placeholder("groups")})))`,
)

function feedRows(db: Db, ofType: SQL | undefined): FeedRows {
	const query = db
		.select()
		.from(notifications)
		.where(and(OF_MEMBERSHIP, ofType))
		.orderBy(desc(notifications.no))
		.limit(PAGE_PROBE)
		.prepare()
	return (values) => query.all(values)
}

const ofAnyType = prepared((db) => feedRows(db, undefined))
const ofOneType = prepared((db) => feedRows(db, eq(notifications.type, sql.placeholder("type"))))
const numbersOnly = prepared((db) =>
	db
		.select({ no: notifications.no })
		.from(notifications)
		.where(and(OF_MEMBERSHIP, ne(notifications.type, "message")))
		.orderBy(desc(notifications.no))
		.limit(sql.placeholder("limit"))
		.prepare(),
)
const messageItems = prepared((db) =>
	db
		.select({ no: notifications.no, threadId: notifications.targetId })
		.from(notifications)
		.where(and(eq(notifications.scope, sql.placeholder("scope")), eq(notifications.type, "message")))
		.orderBy(desc(notifications.no))
		.prepare(),
)
const readPositionOf = prepared((db) =>
	db
		.select()
		.from(feedReadPositions)
		.where(eq(feedReadPositions.userId, sql.placeholder("userId")))
		.prepare(),
)

function membershipsOf(db: Db, userId: string): Membership[] {
	const always = { groups: [], since: 0, till: NEWEST }
	return [
		{ scope: "school", ...always },
		{ scope: `user:${userId}`, ...always },
		...staysOf(db, userId).map((stay): Membership => ({
			scope: `class:${stay.classGroupId}`,
			groups: stay.groups,
			since: momentOf(stay.from),
			till: endOfStay(stay),
		})),
	]
}

function readUpToOf(db: Db, userId: string): number {
	return readPositionOf(db).get({ userId })?.readUpTo ?? 0
}

function numbersBefore(db: Db, memberships: object[], before: number, limit: number): number[] {
	return memberships
		.flatMap((membership) => numbersOnly(db).all({ ...membership, before, limit }))
		.map(({ no }) => no)
		.sort((one, other) => other - one)
		.slice(0, limit)
}

export function readFeed(db: Db, userId: string, { type, before = NEWEST }: FeedQuery): Feed {
	const query = type ? ofOneType(db) : ofAnyType(db)
	const memberships = membershipsOf(db, userId).map((one) => ({ ...one, groups: JSON.stringify(one.groups) }))
	const probed = memberships
		.flatMap((membership) => query({ ...membership, type, before }))
		.sort((one, other) => other.no - one.no)
	const { rows, next } = pageOf(probed, (row) => row.no)
	const readUpTo = readUpToOf(db, userId)
	const counted = rows.filter((row) => row.type !== "message").length
	return {
		notifications: rows.map((row) => ({
			...row,
			seq: row.no,
			userId,
			createdAt: toInstant(row.createdAt),
			read: row.no <= readUpTo,
		})),
		next,
		readUpTo,
		...(!type &&
			before === NEWEST &&
			next !== null && { earlier: numbersBefore(db, memberships, next, FEED_COUNT_LIMIT - counted) }),
	}
}

/** The `seq` of the user's latest items about each thread, newest first. */
export function feedSeqsByThread(db: Db, userId: string): Map<string, number[]> {
	const byThread = groupBy(messageItems(db).all({ scope: `user:${userId}` }), ({ threadId }) => threadId)
	return new Map(
		[...byThread].map(([id, items]) => [id, items.slice(0, FEED_COUNT_LIMIT).map(({ no }) => no)]),
	)
}

export function markFeedRead(db: Db, userId: string, seq: number): void {
	const readUpTo = Math.min(
		seq,
		db
			.select({ no: max(notifications.no) })
			.from(notifications)
			.get()?.no ?? 0,
	)
	if (readUpTo <= readUpToOf(db, userId)) return
	db.insert(feedReadPositions)
		.values({ userId, readUpTo })
		.onConflictDoUpdate({ target: feedReadPositions.userId, set: { readUpTo } })
		.run()
	touchFeed(db, `user:${userId}`, NOTIFICATION_TYPES)
}
