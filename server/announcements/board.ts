import { toInstant, type Announcement, type Announcements } from "@school-diary/core"
import { and, desc, eq, getTableColumns, inArray, isNull, lt, or, type SQL } from "drizzle-orm"
import { users } from "../accounts/tables"
import { NEWEST, PAGE_PROBE, pageOf } from "../database/paging"
import { found } from "../http/refusal"
import { endOfStay, staysOf } from "../school/enrolments"
import { homeroomClassIds } from "../school/teaching"
import type { Reading } from "../sync/source"
import { announcements } from "./tables"

/** The whole school's, those of a class that the viewer leads, and a student's classes' until they left. */
function visibleTo(reading: Reading): SQL | undefined {
	return or(
		isNull(announcements.classGroupId),
		inArray(announcements.classGroupId, homeroomClassIds(reading)),
		...staysOf(reading.db, reading.viewer.id).map((stay) =>
			and(eq(announcements.classGroupId, stay.classGroupId), lt(announcements.publishedAt, endOfStay(stay))),
		),
	)
}

function select(reading: Reading, ...conditions: SQL[]): (Announcement & { no: number; deleted: boolean })[] {
	return reading.db
		.select({ ...getTableColumns(announcements), authorName: users.displayName })
		.from(announcements)
		.leftJoin(users, eq(users.id, announcements.authorId))
		.where(and(visibleTo(reading), ...conditions))
		.orderBy(desc(announcements.no))
		.limit(PAGE_PROBE)
		.all()
		.map((row) => ({ ...row, publishedAt: toInstant(row.publishedAt) }))
}

export function listAnnouncements(reading: Reading, before: number = NEWEST): Announcements {
	const { rows, next } = pageOf(
		select(reading, eq(announcements.deleted, false), lt(announcements.no, before)),
		(row) => row.no,
	)
	return { announcements: rows, next }
}

export function findAnnouncement(reading: Reading, id: string, { evenDeleted = false } = {}): Announcement {
	return found(
		select(reading, eq(announcements.id, id)).find((row) => evenDeleted || !row.deleted),
		"announcement",
	)
}
