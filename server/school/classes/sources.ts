import type { schoolViews } from "@school-diary/core"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { readCalendar } from "./calendar"
import { membersOf } from "./enrolments"
import { classesTaught, homeroomClassIds, metClassIds } from "./teaching"
import { classTimetable } from "./timetable"

export const schoolSources: ViewSources<typeof schoolViews> = {
	calendar: { ids: () => oneIf(true), read: ({ db }) => readCalendar(db) },
	classes: {
		ids: ({ viewer }) => oneIf(viewer.role === "teacher"),
		read: (reading) => ({ classes: classesTaught(reading) }),
		daily: true,
	},
	enrolments: { ids: metClassIds, read: ({ db }, id) => ({ enrolments: membersOf(db, id) }) },
	classTimetable: {
		ids: homeroomClassIds,
		read: (reading, id) => ({ slots: classTimetable(reading, id) }),
		daily: true,
	},
}
