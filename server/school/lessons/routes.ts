import {
	dateQuerySchema,
	idParamsSchema,
	lessonSchema,
	logSaveSchema,
	newLessonSchema,
	okSchema,
	savedLogSchema,
	SECOND,
	slotsSchema,
	staleLogSchema,
	topicListSaveSchema,
	topicListsSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { requireClass } from "../../plumbing/sync/routes"
import { readContextOf } from "../classes/readContext"
import { taughtClassIds } from "../classes/teaching"
import { addLesson, readSlots } from "./freePeriod"
import { hasFutureStamps, lowerFutureStamps } from "./futureStamps"
import { removeLesson } from "./removeLesson"
import { saveLog } from "./saveLog"
import { readTopicLists, saveTopicList } from "./topics"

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

	api.delete(
		"/lessons/:id",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Remove a lesson that the teacher added, unless it has grades",
				params: idParamsSchema,
				response: { 200: okSchema },
			},
		},
		async ({ viewer, params }) => {
			await school.write(() => removeLesson(school, viewer, params.id))
			return { ok: true as const }
		},
	)

	api.put(
		"/classes/:id/topics",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Replace the topic list of one of the teacher's courses",
				params: idParamsSchema,
				body: topicListSaveSchema,
				response: { 200: topicListsSchema },
			},
		},
		({ viewer, params, body }) =>
			school.write(() => {
				const context = readContextOf(school, viewer)
				saveTopicList(context, params.id, body)
				return readTopicLists(context, params.id)
			}),
	)
}
