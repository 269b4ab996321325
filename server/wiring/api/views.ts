import type { SyncWiring } from "../../plumbing/sync/source"
import { authenticate } from "../../school/accounts/sessions"
import { accountSources } from "../../school/accounts/views"
import { announcementSources } from "../../school/announcements/views"
import { readContextOf } from "../../school/classes/readContext"
import { classSources } from "../../school/classes/views"
import { gradeSources } from "../../school/grades/views"
import { lessonSources } from "../../school/lessons/views"
import { messageSources } from "../../school/messages/views"
import { notificationSources } from "../../school/notifications/views"
import { tuitionSources } from "../../school/tuition/views"
import { scopesOf } from "./scopes"

export const SYNC_WIRING: SyncWiring = {
	// A teacher's many logs come last, so that no screen waits for them.
	sources: {
		...accountSources,
		...classSources,
		...gradeSources,
		...messageSources,
		...announcementSources,
		...notificationSources,
		...tuitionSources,
		...lessonSources,
	},
	contextOf: readContextOf,
	scopesOf,
	authenticate,
}
