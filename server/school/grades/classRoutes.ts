import {
	classAttendanceSchema,
	classFinalsSchema,
	classTotalsSchema,
	dateQuerySchema,
	gradebookSchema,
	gradesQuerySchema,
	idParamsSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { readGradebook } from "./gradebook"
import type { Api } from "../../plumbing/http/api"
import { homeroomClassIds, readingOfClass, taughtClassIds } from "../classes/teaching"
import { readAttendance } from "../lessons/attendance"
import { readClassFinals, readClassTotals } from "./classResults"

export function classRoutes(api: Api, school: School): void {
	api.get(
		"/classes/:id/finals",
		{
			config: { access: "teacher" },
			schema: {
				summary: "A class's finals and ranking, by term",
				params: idParamsSchema,
				response: { 200: classFinalsSchema },
			},
		},
		(request) => readClassFinals(readingOfClass(school, request, taughtClassIds), request.params.id),
	)

	api.get(
		"/classes/:id/totals",
		{
			config: { access: "teacher" },
			schema: {
				summary: "The sum and count of each student's grades in the teacher's subjects",
				params: idParamsSchema,
				response: { 200: classTotalsSchema },
			},
		},
		(request) => readClassTotals(readingOfClass(school, request, taughtClassIds), request.params.id),
	)

	api.get(
		"/classes/:id/gradebook",
		{
			config: { access: "teacher" },
			schema: {
				summary: "A quarter's marks in the teacher's subjects, less the logs that sync keeps",
				params: idParamsSchema,
				querystring: gradesQuerySchema,
				response: { 200: gradebookSchema },
			},
		},
		(request) =>
			readGradebook(readingOfClass(school, request, taughtClassIds), {
				classGroupId: request.params.id,
				...request.query,
			}),
	)

	api.get(
		"/classes/:id/attendance",
		{
			config: { access: "teacher" },
			schema: {
				summary: "A class's attendance on a date, for its homeroom teacher",
				params: idParamsSchema,
				querystring: dateQuerySchema,
				response: { 200: classAttendanceSchema },
			},
		},
		(request) => {
			const { db, today } = readingOfClass(school, request, homeroomClassIds)
			return readAttendance(db, { classGroupId: request.params.id, date: request.query.date ?? today })
		},
	)
}
