import {
	FEED_COUNT_LIMIT,
	groupBy,
	momentOf,
	NOTIFICATION_TYPES,
	toInstant,
	type Feed,
	type FeedItem,
	type FeedQuery,
} from "@school-diary/core"
import { and, desc, eq, gte, lt, max, ne, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { fixedLimit, NEWEST, PAGE_PROBE, PAGE_SIZE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import type { Scope } from "../../plumbing/sync/changes"
import { remembered } from "../../plumbing/sync/memo"
import { endOfStay, staysOf, type Stay } from "../classes/enrolments"
import { touchFeed } from "./notify"
import { feedReadPositions, notifications } from "./tables"

/** An audience, for as long as the user belonged to it. */
interface Membership {
	scope: Scope
	/** As JSON. */
	groups: string
	since: number
	till: number
}

type Item = Omit<FeedItem, "userId" | "read">
type FeedRows = (values: Record<string, unknown>) => Item[]

const ALWAYS = { groups: "[]", since: 0, till: NEWEST }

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
	return (values) =>
		query.all(values).map(({ id, no, type, targetId, news, createdAt }) => ({
			id,
			seq: no,
			type,
			targetId,
			news,
			createdAt: toInstant(createdAt),
		}))
}

const ofAnyType = prepared((db) => feedRows(db, undefined))
const ofOneType = prepared((db) => feedRows(db, eq(notifications.type, sql.placeholder("type"))))
const numbersOnly = prepared((db) =>
	db
		.select({ no: notifications.no })
		.from(notifications)
		.where(and(OF_MEMBERSHIP, ne(notifications.type, "message")))
		.orderBy(desc(notifications.no))
		.limit(fixedLimit(FEED_COUNT_LIMIT))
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

function sharedMemberships(stays: Stay[]): Membership[] {
	return [
		{ scope: "school", ...ALWAYS },
		...stays.map((stay): Membership => ({
			scope: `class:${stay.classGroupId}`,
			groups: JSON.stringify(stay.groups),
			since: momentOf(stay.from),
			till: endOfStay(stay),
		})),
	]
}

function readUpToOf(db: Db, userId: string): number {
	return readPositionOf(db).get({ userId })?.readUpTo ?? 0
}

function newestFirst(items: Item[]): Item[] {
	return items.sort((one, other) => other.seq - one.seq)
}

function itemsOf(db: Db, memberships: Membership[], { type, before = NEWEST }: FeedQuery): Item[] {
	const query = type ? ofOneType(db) : ofAnyType(db)
	return newestFirst(memberships.flatMap((membership) => query({ type, before, ...membership }))).slice(
		0,
		PAGE_SIZE + 1,
	)
}

function highest(numbers: number[], limit: number): number[] {
	return numbers.sort((one, other) => other - one).slice(0, limit)
}

/** The `seq` of the latest items that a badge counts. */
function countedOf(db: Db, memberships: Membership[]): number[] {
	const rows = memberships.flatMap((membership) => numbersOnly(db).all({ before: NEWEST, ...membership }))
	return highest(
		rows.map(({ no }) => no),
		FEED_COUNT_LIMIT,
	)
}

/** Classmates with the same stays hear the same from the school and their classes. */
const BY_STAYS = {
	max: 1000,
	key: (stays: Stay[], { type, before }: FeedQuery = {}): string =>
		`${type} ${before} ${stays.map((stay) => `${stay.classGroupId}${stay.from}${stay.until}${JSON.stringify(stay.groups)}`).join()}`,
	until: (stays: Stay[]): [Scope, "feed"][] => sharedMemberships(stays).map(({ scope }) => [scope, "feed"]),
}
const sharedItems = remembered<[Stay[], FeedQuery], Item[]>({
	...BY_STAYS,
	read: (db, stays, query) => itemsOf(db, sharedMemberships(stays), query),
})
const sharedCounted = remembered<[Stay[]], number[]>({
	...BY_STAYS,
	read: (db, stays) => countedOf(db, sharedMemberships(stays)),
})

export function readFeed(db: Db, userId: string, query: FeedQuery): Feed {
	const stays = staysOf(db, userId)
	const own: Membership[] = [{ scope: `user:${userId}`, ...ALWAYS }]
	const { rows, next } = pageOf(
		newestFirst([...sharedItems(db, stays, query), ...itemsOf(db, own, query)]),
		(row) => row.seq,
	)
	const readUpTo = readUpToOf(db, userId)
	const feed: Feed = {
		notifications: rows.map(({ id, seq, type, targetId, news, createdAt }) => ({
			id,
			seq,
			userId,
			type,
			targetId,
			news,
			createdAt,
			read: seq <= readUpTo,
		})),
		next,
		readUpTo,
	}
	if (query.type || query.before !== undefined || next === null) return feed
	const earlier = [...sharedCounted(db, stays), ...countedOf(db, own)].filter((seq) => seq < next)
	const counted = rows.filter((row) => row.type !== "message").length
	return { ...feed, earlier: highest(earlier, FEED_COUNT_LIMIT - counted) }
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
