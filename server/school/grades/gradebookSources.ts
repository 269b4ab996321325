import {
	gradebookId,
	keptQuarters,
	quarterId,
	splitGradebookId,
	type gradebookViews,
} from "@school-diary/core"
import { classesTaught } from "../classes/teaching"
import type { ViewSources } from "../../plumbing/sync/source"
import { readGradebook } from "./gradebook"

export const gradebookSources: ViewSources<typeof gradebookViews> = {
	gradebook: {
		ids: (reading) =>
			classesTaught(reading).flatMap(({ id, year }) =>
				keptQuarters(reading.quarters, reading.today)
					.filter((quarter) => quarter.year === year)
					.map((quarter) => gradebookId(id, quarterId(quarter))),
			),
		read: (reading, id) => readGradebook(reading, splitGradebookId(id)),
		daily: true,
	},
}
