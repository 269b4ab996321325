import { keptQuarters, quarterId, type gradeViews } from "@school-diary/core"
import { found } from "../../plumbing/http/refusal"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { readFinals } from "./finals"
import { readGrades } from "./quarterGrades"

export const gradeSources: ViewSources<typeof gradeViews> = {
	grades: {
		ids: ({ viewer, quarters, today }) =>
			viewer.role === "student" ? keptQuarters(quarters, today).map(quarterId) : [],
		read: ({ db, viewer, quarters }, id) =>
			readGrades(
				db,
				viewer,
				found(
					quarters.find((quarter) => quarterId(quarter) === id),
					"quarter",
				),
			),
	},
	finals: { ids: ({ viewer }) => oneIf(viewer.role === "student"), read: readFinals, daily: true },
}
