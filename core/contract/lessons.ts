import { z } from "zod"
import { clockTimeSchema, dateQuerySchema, dateSchema, gradeSchema, idSchema } from "./common"
import { defineView } from "./view"

export const ATTENDANCE = ["present", "absent", "late"] as const
export const TOPIC_LIMIT = 300
export const HOMEWORK_LIMIT = 2000
export const COMMENT_LIMIT = 300
export const ROOM_LIMIT = 40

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
	/** A family gets neither text of a cancelled lesson. */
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
export const diarySchema = z.object({
	lessons: z.array(lessonSchema),
	/** On a student's first day in a class: its earlier lessons whose homework is not yet due. */
	beforeJoining: z.array(lessonSchema).optional(),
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
export type Diary = z.infer<typeof diarySchema>
export type Slot = z.infer<typeof slotsSchema>["slots"][number]
export type NewLesson = z.infer<typeof newLessonSchema>

export type LessonErrorCode =
	| "stale_log"
	| "not_your_lesson"
	| "log_locked"
	| "lesson_cancelled"
	| "subject_changed"
	| "lesson_not_begun"
	| "grade_when_absent"
	| "lesson_has_grades"
	| "slot_busy"
	| "not_your_subject"
	| "not_a_school_day"

export const lessonViews = {
	day: defineView("/diary", diarySchema, { query: dateQuerySchema, keyedBy: "date" }),
}
