import type { Announcement, AnnouncementText } from "@school-diary/core"
import { announcementWrite } from "../../services/school/announcements"
import type { ShownItem } from "../../services/sync/queuedWrite"
import { useEngine } from "../engine/useEngine"
import { usePagedView } from "../engine/usePagedView"
import { useView } from "../engine/useView"
import type { PagedQuery, Query } from "../ui/query"

export type ShownAnnouncement = ShownItem<"announcements">

export function useBoard(): PagedQuery<ShownAnnouncement> {
	return usePagedView("announcements")
}

export function useAnnouncement(id: string): Query<Announcement> {
	return useView("announcement", id)
}

export function useBoardActions(classGroupId: string): {
	/** Given an id, it edits that announcement. */
	publish: (text: AnnouncementText, id?: string) => Promise<void>
	remove: (post: Announcement) => Promise<void>
} {
	const engine = useEngine()
	return {
		publish: (text, id) =>
			engine.queue(announcementWrite, {
				...text,
				action: id ? "edit" : "create",
				announcementId: id ?? engine.newId(),
				classGroupId,
			}),
		remove: ({ id, title, body }) =>
			engine.queue(announcementWrite, { action: "delete", announcementId: id, classGroupId, title, body }),
	}
}
