import { z } from "zod"
import { dateSchema, gradeSchema, idSchema, quarterSchema, termSchema } from "./common"
import { defineView } from "./view"

export const gradesQuerySchema = z.object({
	/** `2026-q1`. The current quarter by default. */
	quarter: z
		.string()
		.regex(/^\d{4}-q[1-4]$/)
		.optional(),
})

export const givenGradeSchema = z.object({
	lessonId: idSchema,
	date: dateSchema,
	grade: gradeSchema,
	topic: z.string().nullable(),
	comment: z.string().nullable(),
})
export const subjectGradesSchema = z.object({
	subjectId: idSchema,
	name: z.string(),
	/** Earliest first. */
	grades: z.array(givenGradeSchema),
	average: z.number().nullable(),
})
/** The year and term are null until a school's first quarter begins. */
export const gradesSchema = z.object({
	year: z.int().nullable(),
	term: quarterSchema.nullable(),
	subjects: z.array(subjectGradesSchema),
})

export const finalGradeSchema = z.object({
	id: idSchema,
	studentId: idSchema,
	subjectId: idSchema,
	subjectName: z.string(),
	term: termSchema,
	grade: gradeSchema,
})
export const rankingSchema = z.object({
	classGroupId: idSchema,
	studentId: idSchema,
	term: termSchema,
	rank: z.int(),
	classSize: z.int(),
	average: z.number(),
	/** Unrounded, as the rank takes it. What release 0.1.0 saved on a phone has none. */
	exactAverage: z.number().optional(),
})
export const finalsQuerySchema = z.object({
	/** `2026` for 2026/2027. The current school year by default. */
	year: z
		.string()
		.regex(/^\d{4}$/)
		.optional(),
})
/** What release 0.1.0 saved on a phone names no years, and a school with no quarters has no `year`. */
export const finalsSchema = z.object({
	year: z.int().optional(),
	/** The student's years at the school before this one, earliest first. */
	earlierYears: z.array(z.int()).optional(),
	finals: z.array(finalGradeSchema),
	rankings: z.array(rankingSchema),
})

export type GivenGrade = z.infer<typeof givenGradeSchema>
export type SubjectGrades = z.infer<typeof subjectGradesSchema>
export type Grades = z.infer<typeof gradesSchema>
export type FinalGrade = z.infer<typeof finalGradeSchema>
export type Ranking = z.infer<typeof rankingSchema>
export type Finals = z.infer<typeof finalsSchema>

export const gradeViews = {
	grades: defineView("/grades", gradesSchema, { query: gradesQuerySchema, keyedBy: "quarter" }),
	finals: defineView("/finals", finalsSchema, { query: finalsQuerySchema, keyedBy: "year" }),
}
