import { toInstant, type Announcement, type Announcements } from "@school-diary/core"
import { and, desc, eq, getTableColumns, lt, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { NEWEST, PAGE_PROBE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import type { ReadContext } from "../../plumbing/sync/source"
import { endOfStay } from "../classes/enrolments"
import { ownStays } from "../classes/ownStays"
import { homeroomClassIds } from "../classes/teaching"
import { users } from "../users/tables"
import { announcements } from "./tables"

type BoardQuery = (
	context: ReadContext,
	values: Record<string, unknown>,
) => (Announcement & { no: number; deleted: boolean })[]

const CLASSES_READ = sql`json_each(${sql.placeholder("classesRead")})`
const IS_VISIBLE = sql`(
	${announcements.classGroupId} is null
	or ${announcements.classGroupId} in (select key from ${CLASSES_READ})
	and ${announcements.publishedAt} < (select value from ${CLASSES_READ} where key = ${announcements.classGroupId})
)`

/** Until when the viewer reads each class's posts: a student until they left it, and its homeroom teacher always. */
function classesRead(context: ReadContext): Record<string, number> {
	return Object.fromEntries([
		...ownStays(context).map((stay) => [stay.classGroupId, endOfStay(stay)] as const),
		...homeroomClassIds(context).map((id) => [id, NEWEST] as const),
	])
}

function boardQuery(db: Db, ...conditions: SQL[]): BoardQuery {
	const query = db
		.select({ ...getTableColumns(announcements), authorName: users.displayName })
		.from(announcements)
		.leftJoin(users, eq(users.id, announcements.authorId))
		.where(and(IS_VISIBLE, ...conditions))
		.orderBy(desc(announcements.no))
		.limit(PAGE_PROBE)
		.prepare()
	return (context, values) =>
		query
			.all({ ...values, classesRead: JSON.stringify(classesRead(context)) })
			.map((row) => ({ ...row, publishedAt: toInstant(row.publishedAt) }))
}

const publishedBefore = prepared((db) =>
	boardQuery(db, eq(announcements.deleted, false), lt(announcements.no, sql.placeholder("before"))),
)
const withId = prepared((db) => boardQuery(db, eq(announcements.id, sql.placeholder("id"))))

export function listAnnouncements(context: ReadContext, before: number = NEWEST): Announcements {
	const { rows, next } = pageOf(publishedBefore(context.db)(context, { before }), (row) => row.no)
	return { announcements: rows, next }
}

export function findAnnouncement(
	context: ReadContext,
	id: string,
	{ evenDeleted = false } = {},
): Announcement {
	return found(
		withId(context.db)(context, { id }).find((row) => evenDeleted || !row.deleted),
		"announcement",
	)
}
