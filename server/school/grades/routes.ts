import { finalsSchema, gradesQuerySchema, gradesSchema, quarterOn } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { readingOf } from "../../plumbing/sync/source"
import { readFinals } from "./finals"
import { readGrades } from "./quarterGrades"
import { gradeSources } from "./sources"

export function gradeRoutes(api: Api, school: School): void {
	api.get(
		"/grades",
		{
			config: { access: "student" },
			schema: {
				summary: "A quarter's grades and averages by subject",
				querystring: gradesQuerySchema,
				response: { 200: gradesSchema },
			},
		},
		({ viewer, query }) => {
			const reading = readingOf(school, viewer)
			return query.quarter
				? gradeSources.grades.read(reading, query.quarter)
				: readGrades(school.db, viewer, quarterOn(reading.quarters, reading.today))
		},
	)

	api.get(
		"/finals",
		{
			config: { access: "student" },
			schema: {
				summary: "This year's final grades and the student's own ranks",
				response: { 200: finalsSchema },
			},
		},
		({ viewer }) => readFinals(readingOf(school, viewer)),
	)
}
