import type { AnnouncementEdit, AnnouncementText } from "@school-diary/core"
import { eq } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { found, Refusal } from "../../plumbing/http/refusal"
import { touch, type Scope } from "../../plumbing/sync/changes"
import type { ReadContext } from "../../plumbing/sync/source"
import { homeroomClassIds } from "../classes/teaching"
import { notify, reviseNotifications, withholdNotifications } from "../notifications/notify"
import { announcements } from "./tables"

export type AnnouncementRow = typeof announcements.$inferSelect
type Published = Pick<AnnouncementRow, "id" | "authorId" | "classGroupId" | "title" | "body">

/** Tells the announcement's readers of a change, and returns the audience of its notification. */
function touchReaders(db: Db, { id, classGroupId }: Published): Scope {
	const scopes: [Scope, ...Scope[]] =
		classGroupId === null ? ["school"] : [`class:${classGroupId}`, `staff:${classGroupId}`]
	for (const scope of scopes) {
		touch(db, scope, "announcements")
		touch(db, scope, "announcement", id)
	}
	return scopes[0]
}

export function requireHomeroom(context: ReadContext, classGroupId: string | null): void {
	if (classGroupId === null || !homeroomClassIds(context).includes(classGroupId)) {
		throw new Refusal(403, "forbidden", "Only the class's homeroom teacher may do this.")
	}
}

function findEditable(context: ReadContext, id: string): AnnouncementRow {
	const row = found(
		context.db.select().from(announcements).where(eq(announcements.id, id)).get(),
		"announcement",
	)
	if (row.authorId === null) throw new Refusal(403, "forbidden", "This announcement is the school office's.")
	requireHomeroom(context, row.classGroupId)
	return row
}

/** Does nothing if the id is already taken. */
export function publishAnnouncement(school: School, published: Published): void {
	const { changes } = school.db
		.insert(announcements)
		.values({ ...published, publishedAt: school.clock(), appliedEdits: [] })
		.onConflictDoNothing()
		.run()
	if (changes === 0) return
	notify(school, { scope: touchReaders(school.db, published) }, published.id, {
		type: "announcement",
		title: published.title,
	})
}

export function rewriteAnnouncement(
	db: Db,
	row: AnnouncementRow,
	change: AnnouncementText & { appliedEdits?: string[] },
): void {
	db.update(announcements).set(change).where(eq(announcements.id, row.id)).run()
	reviseNotifications(db, touchReaders(db, row), "announcement", row.id, {
		type: "announcement",
		title: change.title,
	})
}

/** One that is brought back has its old place in the feeds, and so notifies nobody twice. */
export function setAnnouncementDeleted(db: Db, row: AnnouncementRow, deleted: boolean): void {
	db.update(announcements).set({ deleted }).where(eq(announcements.id, row.id)).run()
	withholdNotifications(db, touchReaders(db, row), "announcement", row.id, deleted)
}

export function editAnnouncement(
	context: ReadContext,
	id: string,
	{ clientId, title, body, replaces }: AnnouncementEdit,
): void {
	const row = findEditable(context, id)
	if (row.appliedEdits.includes(clientId)) return
	if (row.deleted) throw new Refusal(404, "not_found", "This announcement was deleted.")
	if (
		replaces &&
		![replaces, { title, body }].some((text) => text.title === row.title && text.body === row.body)
	)
		throw new Refusal(409, "stale_announcement", "This announcement was changed after the edit began.")
	rewriteAnnouncement(context.db, row, { title, body, appliedEdits: [...row.appliedEdits, clientId] })
}

export function deleteAnnouncement(context: ReadContext, id: string): void {
	setAnnouncementDeleted(context.db, findEditable(context, id), true)
}
