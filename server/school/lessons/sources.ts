import { datesBetween, type lessonViews, type logViews } from "@school-diary/core"
import { and, between, eq, gt, sql } from "drizzle-orm"
import { prepared } from "../../plumbing/database/prepared"
import { metClassIds } from "../classes/teaching"
import type { ViewSources } from "../../plumbing/sync/source"
import { readDay } from "./diary"
import { findLesson, readLog } from "./log"
import { readDisplacedPlans } from "./plans"
import { lessons } from "./tables"

const loggedByTeacher = prepared((db) =>
	db
		.select({ id: lessons.id })
		.from(lessons)
		.where(
			and(
				eq(lessons.teacherId, sql.placeholder("teacherId")),
				between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
				gt(lessons.version, 0),
			),
		)
		.prepare(),
)

export const lessonSources: ViewSources<typeof lessonViews & typeof logViews> = {
	day: {
		ids: ({ range }) => datesBetween(range.from, range.until),
		read: ({ db, viewer }, date) => ({ lessons: readDay(db, viewer, date) }),
	},
	displacedPlans: { ids: metClassIds, read: readDisplacedPlans, daily: true },
	// A lesson that was never saved has no view: the phone starts it from an empty log.
	log: {
		ids: ({ db, viewer, range }) =>
			loggedByTeacher(db)
				.all({ teacherId: viewer.id, ...range })
				.map((row) => row.id),
		read: ({ db }, id) => readLog(db, findLesson(db, id)),
	},
}
