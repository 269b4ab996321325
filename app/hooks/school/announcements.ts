import type { Announcement, AnnouncementText } from "@school-diary/core"
import { announcementWrite, type Change } from "../../services/school/announcements"
import type { ShownItem } from "../../services/sync/queuedWrite"
import type { AnnouncementEditorRoute } from "../../types/navigation"
import { useDraft } from "../engine/useDraft"
import { useEngine } from "../engine/useEngine"
import { usePagedView } from "../engine/usePagedView"
import { useQueued } from "../engine/useQueued"
import { useView } from "../engine/useView"
import type { PagedQuery, Query } from "../ui/query"
import type { TitledDraft } from "./messages"

export type ShownAnnouncement = ShownItem<"announcements">

export function useBoard(): PagedQuery<ShownAnnouncement> {
	return usePagedView("announcements")
}

export function useAnnouncement(id: string): Query<Announcement> & { isDeleted: boolean } {
	const query = useView("announcement", id)
	return { ...query, isDeleted: query.failure?.code === "not_found" }
}

/** A new announcement, or an edit of one. `published` is the newest text of that one that this phone has. */
export function useAnnouncementDraft({
	classGroupId,
	editing,
}: AnnouncementEditorRoute): TitledDraft & { published: AnnouncementText } {
	const { title = "", body = "" } = useBoard().data?.find(({ id }) => id === editing?.id) ?? editing ?? {}
	const published = { title, body }
	const draft = useDraft(editing?.id ?? classGroupId, published, {
		write: announcementWrite,
		payloadOf: (text, clientId): Change =>
			editing
				? { ...text, classGroupId, action: "edit", announcementId: editing.id, replaces: published }
				: { ...text, classGroupId, action: "create", announcementId: clientId },
	})
	return { ...draft, published }
}

export function useDeleteAnnouncement(classGroupId: string): (post: Announcement) => Promise<void> {
	const engine = useEngine()
	return ({ id, title, body }) =>
		engine.queue(announcementWrite, { action: "delete", announcementId: id, classGroupId, title, body })
}

/** The oldest change to an announcement that is still on this phone. */
export function useUnsentChange(announcementId: string): Change | undefined {
	return useQueued(announcementWrite, announcementId)[0]?.payload
}
