import { z } from "zod"
import { dateQuerySchema, gradeSchema, idSchema, termSchema } from "./common"
import { ATTENDANCE, lessonSchema } from "./lessons"
import { subjectSchema } from "./school"
import { defineView } from "./view"

const standingRowSchema = z.object({
	studentId: idSchema,
	displayName: z.string(),
	rank: z.int().nullable(),
	average: z.number().nullable(),
	/** Unrounded, as the rank takes it. What release 0.1.0 saved on a phone has none. */
	exactAverage: z.number().nullish(),
	/** In the order of `subjects`. */
	finals: z.array(gradeSchema.nullable()),
})

/** A homeroom teacher gets every subject's finals, and any other teacher those of their own subjects. */
export const classFinalsSchema = z.object({
	subjects: z.array(subjectSchema),
	terms: z.array(z.object({ term: termSchema, students: z.array(standingRowSchema) })),
})

/** Each student's grades in the teacher's own subjects, as sums, for the quarters that a phone keeps. */
export const classTotalsSchema = z.object({
	subjects: z.array(
		z.object({
			subjectId: idSchema,
			quarter: z.string(),
			students: z.record(z.string(), z.object({ sum: z.int(), count: z.int() })),
		}),
	),
})

const studentDaySchema = z.object({
	studentId: idSchema,
	displayName: z.string(),
	/** One for each of the student's lessons; null where there is no log. */
	marks: z.array(
		z.object({
			lessonId: idSchema,
			period: z.int(),
			subjectName: z.string(),
			attendance: z.enum(ATTENDANCE).nullable(),
		}),
	),
})
export const classAttendanceSchema = z.object({ students: z.array(studentDaySchema) })

/** Students' ids. */
const absenteesSchema = z.object({ absent: z.array(idSchema), late: z.array(idSchema) })

export const classLessonSchema = lessonSchema
	.pick({
		date: true,
		period: true,
		start: true,
		end: true,
		group: true,
		subjectName: true,
		teacherName: true,
		room: true,
		cancelled: true,
		isSubstitution: true,
		planned: true,
		addedInFreePeriod: true,
	})
	.extend({
		/** Null until attendance is taken. Everyone else on the roster was present. */
		roll: absenteesSchema.extend({ notMarked: z.array(idSchema) }).nullable(),
	})

/** Small enough for a phone to keep a quarter of them, and for a save to send just one. */
export const classDaySchema = z.object({
	/** Every group's, in order of time. */
	lessons: z.array(classLessonSchema),
	/** What its students missed that day in the class they came from: an id for each lesson. */
	elsewhere: absenteesSchema,
})

export type ClassDay = z.infer<typeof classDaySchema>
export type ClassLesson = z.infer<typeof classLessonSchema>
export type ClassFinals = z.infer<typeof classFinalsSchema>
export type ClassTotals = z.infer<typeof classTotalsSchema>
export type ClassAttendance = z.infer<typeof classAttendanceSchema>

export function classDayId(classGroupId: string, date: string): string {
	return `${classGroupId}/${date}`
}

export const classViews = {
	classFinals: defineView("/classes/:id/finals", classFinalsSchema),
	classDay: defineView("/classes/:id/day", classDaySchema, { query: dateQuerySchema, keyedBy: "date" }),
	attendance: defineView("/classes/:id/attendance", classAttendanceSchema, {
		query: dateQuerySchema,
		keyedBy: "date",
	}),
}
