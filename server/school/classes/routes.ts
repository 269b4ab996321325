import {
	calendarSchema,
	enrolmentsSchema,
	idParamsSchema,
	taughtClassesSchema,
	timetableSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { readingOf } from "../../plumbing/sync/source"
import { readCalendar } from "./calendar"
import { membersOf } from "./enrolments"
import { classesTaught, homeroomClassIds, metClassIds, readingOfClass } from "./teaching"
import { classTimetable, ownTimetable } from "./timetable"

export function schoolRoutes(api: Api, school: School): void {
	api.get(
		"/calendar",
		{
			config: { access: "account" },
			schema: { summary: "Quarters, days off and bell times", response: { 200: calendarSchema } },
		},
		() => readCalendar(school.db),
	)

	api.get(
		"/timetable",
		{
			config: { access: "account" },
			schema: {
				summary: "The account's own weekly timetable, without substitutions",
				response: { 200: timetableSchema },
			},
		},
		({ viewer }) => ({ slots: ownTimetable(readingOf(school, viewer)) }),
	)

	api.get(
		"/classes",
		{
			config: { access: "teacher" },
			schema: { summary: "The teacher's classes and subjects", response: { 200: taughtClassesSchema } },
		},
		({ viewer }) => ({ classes: classesTaught(readingOf(school, viewer)) }),
	)

	api.get(
		"/classes/:id/enrolments",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Who is or was in a class, with dates and groups",
				params: idParamsSchema,
				response: { 200: enrolmentsSchema },
			},
		},
		(request) => ({
			enrolments: membersOf(readingOfClass(school, request, metClassIds).db, request.params.id),
		}),
	)

	api.get(
		"/classes/:id/timetable",
		{
			config: { access: "teacher" },
			schema: {
				summary: "A class's weekly timetable, for its homeroom teacher",
				params: idParamsSchema,
				response: { 200: timetableSchema },
			},
		},
		(request) => ({
			slots: classTimetable(readingOfClass(school, request, homeroomClassIds), request.params.id),
		}),
	)
}
