import {
	dateQuerySchema,
	diarySchema,
	idParamsSchema,
	lessonSchema,
	logConflictSchema,
	logReplySchema,
	logSaveSchema,
	newLessonSchema,
	savedLogSchema,
	schoolDate,
	slotsSchema,
} from "@school-diary/core"
import type { School } from "../context"
import type { Api } from "../http/api"
import { readingOfClass, taughtClassIds } from "../school/teaching"
import { readingOf } from "../sync/source"
import { readDay } from "./diary"
import { addLesson, readSlots } from "./freePeriod"
import { findLesson, readLog, readRoster, withRoster } from "./log"
import { saveLog } from "./saveLog"
import { notYourLesson } from "./saveRules"

export function lessonRoutes(api: Api, school: School): void {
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
			if (lesson.teacherId !== viewer.id) throw notYourLesson()
			return withRoster(readLog(school.db, lesson), readRoster(school.db, lesson))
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
				response: { 200: savedLogSchema, 409: logConflictSchema },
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
