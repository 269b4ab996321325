import type { ViewSources } from "../../plumbing/sync/source"
import { readCalendar } from "./calendar"
import { classesTaught, homeroomClassIds } from "./teaching"
import { classTimetable } from "./timetable"

export const classSources: ViewSources<"calendar" | "classes" | "classTimetable"> = {
	calendar: {
		summary: "Quarters, days off and today's bell times",
		access: "account",
		read: ({ db, today }) => readCalendar(db, today),
		daily: true,
	},
	classes: {
		summary: "The teacher's classes and subjects",
		access: "teacher",
		read: (context) => ({ classes: classesTaught(context) }),
		daily: true,
	},
	classTimetable: {
		summary: "A class's weekly timetable, for its homeroom teacher",
		access: "teacher",
		classes: homeroomClassIds,
		// A phone shows the dated lessons of `classDay`.
		kept: () => [],
		read: (context, { id }) => ({ slots: classTimetable(context, id) }),
		daily: true,
	},
}
