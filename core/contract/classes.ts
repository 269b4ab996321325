import { z } from "zod"
import { gradeSchema, idSchema, termSchema, type ViewDefinitions } from "./common"
import { ATTENDANCE } from "./lessons"
import { subjectSchema } from "./school"

const standingRowSchema = z.object({
	studentId: idSchema,
	displayName: z.string(),
	rank: z.int().nullable(),
	average: z.number().nullable(),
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

export type ClassFinals = z.infer<typeof classFinalsSchema>
export type ClassTotals = z.infer<typeof classTotalsSchema>
export type ClassAttendance = z.infer<typeof classAttendanceSchema>
export type StudentDay = z.infer<typeof studentDaySchema>

export function classDayId(classGroupId: string, date: string): string {
	return `${classGroupId}/${date}`
}

export function splitClassDayId(id: string): { classGroupId: string; date: string } {
	const [classGroupId = "", date = ""] = id.split("/")
	return { classGroupId, date }
}

export const classViews = {
	classFinals: { schema: classFinalsSchema, path: (id: string): string => `/classes/${id}/finals` },
	attendance: {
		schema: classAttendanceSchema,
		path: (id: string): string => {
			const { classGroupId, date } = splitClassDayId(id)
			return `/classes/${classGroupId}/attendance?date=${date}`
		},
	},
} satisfies ViewDefinitions
