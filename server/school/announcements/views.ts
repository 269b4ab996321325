import type { ViewSources } from "../../plumbing/sync/source"
import { findAnnouncement, listAnnouncements } from "./board"

export const announcementSources: ViewSources<"announcements" | "announcement"> = {
	announcements: {
		summary: "The announcements of the school and of the account's class",
		access: "account",
		read: (context, { before }) => listAnnouncements(context, before),
	},
	announcement: {
		summary: "One announcement",
		access: "account",
		kept: (context) => listAnnouncements(context).announcements.map(({ id }) => id),
		read: (context, { id }) => findAnnouncement(context, id),
	},
}
