import {
	dateQuerySchema,
	idParamsSchema,
	lessonSchema,
	logSaveSchema,
	newLessonSchema,
	savedLogSchema,
	SECOND,
	slotsSchema,
	staleLogSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { requireClass } from "../../plumbing/sync/routes"
import { readContextOf } from "../classes/readContext"
import { taughtClassIds } from "../classes/teaching"
import { addLesson, readSlots } from "./freePeriod"
import { hasFutureStamps, lowerFutureStamps } from "./futureStamps"
import { saveLog } from "./saveLog"

const CLOCK_CHECK_EVERY = 10 * SECOND

export function lessonRoutes(api: Api, school: School): void {
	repeatWhileOpen(api, CLOCK_CHECK_EVERY, async () => {
		if (hasFutureStamps(school.db, school.clock()))
			await school.write(() => lowerFutureStamps(school.db, school.clock()))
	})

	api.put(
		"/lessons/:id/log",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Save edits to a log; the later edit of each value wins",
				params: idParamsSchema,
				body: logSaveSchema,
				response: { 200: savedLogSchema, 409: staleLogSchema },
			},
		},
		({ viewer, params, body }) => school.write(() => saveLog(school, viewer, params.id, body)),
	)

	api.get(
		"/classes/:id/slots",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Which periods are free for both the class and the teacher",
				params: idParamsSchema,
				querystring: dateQuerySchema,
				response: { 200: slotsSchema },
			},
		},
		(request) => {
			const context = readContextOf(school, request.viewer)
			requireClass(taughtClassIds(context), request.params.id)
			return { slots: readSlots(context, request.params.id, request.query.date ?? context.today) }
		},
	)

	api.post(
		"/lessons",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Add a lesson in a free period",
				body: newLessonSchema,
				response: { 200: lessonSchema },
			},
		},
		({ viewer, body }) => school.write(() => addLesson(readContextOf(school, viewer), body)),
	)
}
