import type { announcementViews } from "@school-diary/core"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { findAnnouncement, listAnnouncements } from "./board"

export const announcementSources: ViewSources<typeof announcementViews> = {
	announcements: { ids: () => oneIf(true), read: (reading) => listAnnouncements(reading) },
	announcement: {
		ids: (reading) => listAnnouncements(reading).announcements.map(({ id }) => id),
		read: findAnnouncement,
	},
}
