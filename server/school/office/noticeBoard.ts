import { and, desc, eq, getTableColumns, isNull, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { found } from "../../plumbing/http/refusal"
import type { AnnouncementRow } from "../announcements/publish"
import { announcements } from "../announcements/tables"
import { classGroups } from "../classes/tables"

export type OfficeAnnouncement = AnnouncementRow & { className: string | null }

/** The office's own announcements, deleted ones too. Latest first. */
export function officeAnnouncements(db: Db, which?: SQL): OfficeAnnouncement[] {
	return db
		.select({ ...getTableColumns(announcements), className: classGroups.name })
		.from(announcements)
		.leftJoin(classGroups, eq(classGroups.id, announcements.classGroupId))
		.where(and(isNull(announcements.authorId), which))
		.orderBy(desc(announcements.no))
		.all()
}

export function findOfficeAnnouncement(db: Db, id: string): OfficeAnnouncement {
	return found(officeAnnouncements(db, eq(announcements.id, id))[0], "announcement")
}
