import type { z } from "zod"
import { absenceViews } from "./absences"
import { accountViews } from "./accounts"
import { announcementViews } from "./announcements"
import { classViews } from "./classes"
import { gradebookViews } from "./gradebook"
import { gradeViews } from "./grades"
import { lessonViews } from "./lessons"
import { logViews } from "./logs"
import { messageViews } from "./messages"
import { notificationViews } from "./notifications"
import { schoolViews } from "./school"
import { topicViews } from "./topics"
import { tuitionViews } from "./tuition"

/** Everything that a phone keeps offline. A view is one read's reply, stored and replaced whole. */
export const VIEWS = {
	...accountViews,
	...schoolViews,
	...lessonViews,
	...logViews,
	...topicViews,
	...gradebookViews,
	...gradeViews,
	...absenceViews,
	...classViews,
	...messageViews,
	...announcementViews,
	...notificationViews,
	...tuitionViews,
}

/** Raise it in a release that changes the shape of any view. */
export const VIEW_FORMAT = 2
/** A cursor holds only while this stays the same, on the server and on the phone. */
export const VIEWS_SHAPE = `${VIEW_FORMAT}.${Object.keys(VIEWS).length}`

export type ViewKind = keyof typeof VIEWS
export type ViewData<Kind extends ViewKind> = z.infer<(typeof VIEWS)[Kind]["schema"]>
export type ViewRequest<Kind extends ViewKind> = { id: string } & z.infer<(typeof VIEWS)[Kind]["query"]>

/** Names one view: `day:2027-01-11`, or `calendar:` for a kind that an account has one of. */
export function viewKey(kind: ViewKind, id: string = ""): string {
	return `${kind}:${id}`
}

/** Null for a kind that this release does not know. */
export function splitViewKey(key: string): { kind: ViewKind; id: string } | null {
	const colon = key.indexOf(":")
	const kind = key.slice(0, colon)
	return kind in VIEWS ? { kind: kind as ViewKind, id: key.slice(colon + 1) } : null
}
