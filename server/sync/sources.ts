import type { VIEWS } from "@school-diary/core"
import { accountSources } from "../accounts/sources"
import { announcementSources } from "../announcements/sources"
import { classSources } from "../classes/sources"
import { gradebookSources } from "../gradebook/sources"
import { gradeSources } from "../grades/sources"
import { lessonSources } from "../lessons/sources"
import { messageSources } from "../messages/sources"
import { notificationSources } from "../notifications/sources"
import { schoolSources } from "../school/sources"
import { tuitionSources } from "../tuition/sources"
import type { ViewSources } from "./source"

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
