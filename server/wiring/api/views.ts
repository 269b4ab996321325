import type { VIEWS } from "@school-diary/core"
import { accountSources } from "../../school/accounts/sources"
import { announcementSources } from "../../school/announcements/sources"
import { classSources } from "../../school/grades/classSources"
import { gradebookSources } from "../../school/grades/gradebookSources"
import { gradeSources } from "../../school/grades/sources"
import { lessonSources } from "../../school/lessons/sources"
import { messageSources } from "../../school/messages/sources"
import { notificationSources } from "../../school/notifications/sources"
import { schoolSources } from "../../school/classes/sources"
import { tuitionSources } from "../../school/tuition/sources"
import type { ViewSources } from "../../plumbing/sync/source"

/** In the order that sync sends them: a teacher's many logs come last, so that no screen waits for them. */
export const SOURCES: ViewSources<typeof VIEWS> = {
	...accountSources,
	...schoolSources,
	...gradeSources,
	...classSources,
	...gradebookSources,
	...messageSources,
	...announcementSources,
	...notificationSources,
	...tuitionSources,
	...lessonSources,
}
