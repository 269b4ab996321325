import { timetableSchema } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { readContextOf } from "./readContext"
import { ownTimetable } from "./timetable"

export function classRoutes(api: Api, school: School): void {
	api.get(
		"/timetable",
		{
			config: { access: "account" },
			schema: {
				summary: "The account's own weekly timetable, without substitutions",
				response: { 200: timetableSchema },
			},
		},
		({ viewer }) => ({ slots: ownTimetable(readContextOf(school, viewer)) }),
	)
}
