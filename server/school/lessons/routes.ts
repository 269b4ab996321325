import {
	dateQuerySchema,
	diarySchema,
	displacedPlansSchema,
	idParamsSchema,
	lessonSchema,
	logReplySchema,
	logSaveSchema,
	newLessonSchema,
	savedLogSchema,
	schoolDate,
	SECOND,
	slotsSchema,
	staleLogSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { metClassIds, readingOfClass, taughtClassIds } from "../classes/teaching"
import { readingOf } from "../../plumbing/sync/source"
import { readDay } from "./diary"
import { addLesson, readSlots } from "./freePeriod"
import { hasFutureStamps, lowerFutureStamps } from "./futureStamps"
import { findLesson, readLog, readRoster, withRoster } from "./log"
import { readDisplacedPlans } from "./plans"
import { saveLog } from "./saveLog"
import { refuseSave } from "./saveRules"

const CLOCK_CHECK_EVERY = 10 * SECOND

export function lessonRoutes(api: Api, school: School): void {
	repeatWhileOpen(api, CLOCK_CHECK_EVERY, async () => {
		if (hasFutureStamps(school.db, school.clock()))
			await school.write(() => lowerFutureStamps(school.db, school.clock()))
	})

	api.get(
		"/diary",
		{
			config: { access: "account" },
			schema: {
				summary: "The account's own lessons on a date",
				querystring: dateQuerySchema,
				response: { 200: diarySchema },
			},
		},
		({ viewer, query }) => ({
			lessons: readDay(school.db, viewer, query.date ?? schoolDate(school.clock())),
		}),
	)

	api.get(
		"/lessons/:id/log",
		{
			config: { access: "teacher" },
			schema: {
				summary: "A lesson's log and roster",
				params: idParamsSchema,
				response: { 200: logReplySchema },
			},
		},
		({ viewer, params }) => {
			const lesson = findLesson(school.db, params.id)
			if (lesson.teacherId !== viewer.id) throw refuseSave("not_your_lesson")
			const log = readLog(school.db, lesson)
			return withRoster(log, readRoster(school.db, lesson, log))
		},
	)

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
		"/classes/:id/displaced-plans",
		{
			config: { access: "teacher" },
			schema: {
				summary: "Topics and homework of a class's lessons that were cancelled or became another subject",
				params: idParamsSchema,
				response: { 200: displacedPlansSchema },
			},
		},
		(request) => readDisplacedPlans(readingOfClass(school, request, metClassIds), request.params.id),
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
			const reading = readingOfClass(school, request, taughtClassIds)
			return { slots: readSlots(reading, request.params.id, request.query.date ?? reading.today) }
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
		({ viewer, body }) => school.write(() => addLesson(readingOf(school, viewer), body)),
	)
}
