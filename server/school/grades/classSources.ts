import { classDayId, datesBetween, mondayOf, splitClassDayId, type classViews } from "@school-diary/core"
import { homeroomClassIds, taughtClassIds } from "../classes/teaching"
import type { ViewSources } from "../../plumbing/sync/source"
import { readAttendance } from "../lessons/attendance"
import { readClassFinals } from "./classResults"

export const classSources: ViewSources<typeof classViews> = {
	classFinals: { ids: taughtClassIds, read: readClassFinals, daily: true },
	attendance: {
		ids: (reading) =>
			homeroomClassIds(reading).flatMap((id) =>
				datesBetween(mondayOf(reading.today), reading.today).map((date) => classDayId(id, date)),
			),
		read: ({ db }, id) => readAttendance(db, splitClassDayId(id)),
	},
}
