import {
	FEED_COUNT_LIMIT,
	feedSchema,
	groupBy,
	momentOf,
	NOTIFICATION_TYPES,
	notificationSchema,
	toInstant,
	type Feed,
	type FeedItem,
	type FeedQuery,
} from "@school-diary/core"
import { and, desc, eq, gte, lt, max, ne, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { fixedLimit, NEWEST, PAGE_PROBE, PAGE_SIZE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import { jsonList, jsonWriter, withFields, type Json } from "../../plumbing/http/json"
import type { Scope } from "../../plumbing/sync/changes"
import { remembered } from "../../plumbing/sync/memo"
import { endOfStay, staysOf } from "../classes/enrolments"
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

/** The school and a student's classes, which classmates share, or else one account alone. */
interface Source {
	key: string
	memberships: Membership[]
}

interface Reader {
	userId: Json<string>
	shared: Source
	own: Source
	readUpTo: number
}

type Item = Pick<FeedItem, "seq" | "type"> & { json: Json<Omit<FeedItem, "userId" | "read">> }
type FeedRows = (values: Record<string, unknown>) => Item[]

const ALWAYS = { groups: "[]", since: 0, till: NEWEST }

const writeItem = jsonWriter(notificationSchema.omit({ userId: true, read: true }))
const writeUserId = jsonWriter(notificationSchema.shape.userId)
const writeRead = jsonWriter(notificationSchema.shape.read)
const writePage = jsonWriter(feedSchema.omit({ notifications: true }))
const [READ, UNREAD] = [writeRead(true), writeRead(false)]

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
			seq: no,
			type,
			json: writeItem({ id, seq: no, type, targetId, news, createdAt: toInstant(createdAt) }),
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

function readUpToOf(db: Db, userId: string): number {
	return readPositionOf(db).get({ userId })?.readUpTo ?? 0
}

function newestFirst(items: Item[]): Item[] {
	return items.sort((one, other) => other.seq - one.seq)
}

function highest(numbers: number[], limit: number): number[] {
	return numbers.sort((one, other) => other - one).slice(0, limit)
}

function sourceOf(memberships: Membership[]): Source {
	return { key: memberships.map(Object.values).join(), memberships }
}

const readerOf = remembered<[string], Reader>({
	max: 5000,
	key: (userId) => userId,
	until: (userId) => [[`user:${userId}`, "feed"]],
	read(db, userId) {
		const ofClasses = staysOf(db, userId).map((stay): Membership => ({
			scope: `class:${stay.classGroupId}`,
			groups: JSON.stringify(stay.groups),
			since: momentOf(stay.from),
			till: endOfStay(stay),
		}))
		return {
			userId: writeUserId(userId),
			shared: sourceOf([{ scope: "school", ...ALWAYS }, ...ofClasses]),
			own: sourceOf([{ scope: `user:${userId}`, ...ALWAYS }]),
			readUpTo: readUpToOf(db, userId),
		}
	},
})

function touchesOf({ memberships }: Source): [Scope, "feed"][] {
	return memberships.map(({ scope }) => [scope, "feed"])
}

const itemsOf = remembered<[Source, FeedQuery], Item[]>({
	max: 25_000,
	sizeOf: (items) => items.length + 1,
	key: ({ key }, { type, before }) => `${type} ${before} ${key}`,
	until: touchesOf,
	read(db, { memberships }, { type, before = NEWEST }) {
		const query = type ? ofOneType(db) : ofAnyType(db)
		const items = memberships.flatMap((membership) => query({ type, before, ...membership }))
		return newestFirst(items).slice(0, PAGE_SIZE + 1)
	},
})

/** The `seq` of the latest items that a badge counts. */
const countedOf = remembered<[Source], number[]>({
	max: 5000,
	key: ({ key }) => key,
	until: touchesOf,
	read(db, { memberships }) {
		const rows = memberships.flatMap((membership) => numbersOnly(db).all({ before: NEWEST, ...membership }))
		return highest(
			rows.map(({ no }) => no),
			FEED_COUNT_LIMIT,
		)
	},
})

export function readFeed(db: Db, id: string, query: FeedQuery): Json<Feed> {
	const { userId, shared, own, readUpTo } = readerOf(db, id)
	const items = newestFirst(itemsOf(db, shared, query).concat(itemsOf(db, own, query)))
	const { rows, next } = pageOf(items, (row) => row.seq)
	let earlier: number[] | undefined
	if (!query.type && query.before === undefined && next !== null) {
		const seqs = countedOf(db, shared)
			.concat(countedOf(db, own))
			.filter((seq) => seq < next)
		earlier = highest(seqs, FEED_COUNT_LIMIT - rows.filter((row) => row.type !== "message").length)
	}
	const shown = rows.map(({ json, seq }) =>
		withFields(json, { userId, read: seq <= readUpTo ? READ : UNREAD }),
	)
	return withFields(writePage({ next, readUpTo, earlier }), { notifications: jsonList(shown) })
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
