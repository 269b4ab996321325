import { z } from "zod"
import {
	clockTimeSchema,
	dateSchema,
	errorSchema,
	gradeSchema,
	idSchema,
	instantSchema,
	type ViewDefinitions,
} from "./common"

export const ATTENDANCE = ["present", "absent", "late"] as const
export const TOPIC_LIMIT = 300
export const HOMEWORK_LIMIT = 2000
export const COMMENT_LIMIT = 300
export const ROOM_LIMIT = 40
export const ROSTER_LIMIT = 200

/** What a teacher recorded for one student in one lesson. */
export const markSchema = z.object({
	attendance: z.enum(ATTENDANCE),
	grade: gradeSchema.nullable(),
	comment: z.string().max(COMMENT_LIMIT).nullable(),
})

export const lessonSchema = z.object({
	id: idSchema,
	classGroupId: idSchema,
	className: z.string(),
	group: z.string().nullable(),
	subjectId: idSchema,
	subjectName: z.string(),
	teacherId: idSchema,
	teacherName: z.string(),
	date: dateSchema,
	period: z.int(),
	start: clockTimeSchema,
	end: clockTimeSchema,
	room: z.string(),
	topic: z.string().nullable(),
	homework: z.string().nullable(),
	cancelled: z.boolean(),
	isSubstitution: z.boolean(),
	/** What the timetable had in this place, on a substitution. */
	planned: z.object({ subjectName: z.string(), teacherName: z.string(), room: z.string() }).nullable(),
	addedInFreePeriod: z.boolean(),
	logStatus: z.enum(["incomplete", "complete"]),
	/** 0 until the log is first saved. */
	logVersion: z.int(),
	/** The student's own entry. Always null for a teacher. */
	entry: markSchema.nullable(),
})
export const diarySchema = z.object({ lessons: z.array(lessonSchema) })

/** A null `editedAt` marks a row that the teacher never touched: it only fills a gap. */
export const logEntrySchema = markSchema.extend({ studentId: idSchema, editedAt: instantSchema.nullable() })

export const logSchema = z.object({
	version: z.int(),
	topic: z.string().nullable(),
	topicEditedAt: instantSchema.nullable(),
	homework: z.string().nullable(),
	homeworkEditedAt: instantSchema.nullable(),
	entries: z.array(logEntrySchema),
})
export const logReplySchema = logSchema.extend({
	roster: z.array(z.object({ id: idSchema, displayName: z.string() })),
})
export const savedLogSchema = logReplySchema.extend({
	/** Students in the save who are no longer on the roster. */
	leftOut: z.array(idSchema),
	/** The latest version that another device wrote, or 0. */
	otherDeviceVersion: z.int(),
})
export const logConflictSchema = errorSchema.extend({ log: logReplySchema })

export const logSaveSchema = z.object({
	clientId: idSchema,
	baseVersion: z.int().min(0),
	topic: z.string().max(TOPIC_LIMIT).nullish(),
	topicEditedAt: instantSchema.nullish(),
	homework: z.string().max(HOMEWORK_LIMIT).nullish(),
	homeworkEditedAt: instantSchema.nullish(),
	entries: z
		.array(logEntrySchema)
		.max(ROSTER_LIMIT)
		.refine(
			(entries) => new Set(entries.map((entry) => entry.studentId)).size === entries.length,
			"A student may appear only once",
		),
	/** When the phone last heard from the server before this save. Later changes by the office do not fail it. */
	syncedAt: instantSchema.nullish(),
})

export const newLessonSchema = z.object({
	clientId: idSchema,
	classGroupId: idSchema,
	subjectId: idSchema,
	/** Needed only from a teacher who has this subject with several groups of the class. */
	group: z.string().max(100).nullish(),
	date: dateSchema,
	period: z.int().min(0),
	room: z.string().trim().max(ROOM_LIMIT),
})

/** A class's periods on one date, free when neither the class nor the asking teacher has a lesson then. */
export const slotsSchema = z.object({
	slots: z.array(
		z.object({ period: z.int(), start: clockTimeSchema, end: clockTimeSchema, free: z.boolean() }),
	),
})

export type Mark = z.infer<typeof markSchema>
export type Lesson = z.infer<typeof lessonSchema>
export type LogEntry = z.infer<typeof logEntrySchema>
export type Log = z.infer<typeof logSchema>
export type LogReply = z.infer<typeof logReplySchema>
export type SavedLog = z.infer<typeof savedLogSchema>
export type LogSave = z.infer<typeof logSaveSchema>
export type Slot = z.infer<typeof slotsSchema>["slots"][number]
export type NewLesson = z.infer<typeof newLessonSchema>

export type LessonErrorCode =
	| "stale_log"
	| "not_your_lesson"
	| "log_locked"
	| "lesson_cancelled"
	| "lesson_not_begun"
	| "grade_when_absent"
	| "slot_busy"
	| "not_your_subject"
	| "not_a_school_day"

export const lessonViews = {
	day: { schema: diarySchema, path: (date: string): string => `/diary?date=${date}` },
	log: { schema: logSchema, path: (lessonId: string): string => `/lessons/${lessonId}/log` },
} satisfies ViewDefinitions
