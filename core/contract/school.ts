import { z } from "zod"
import { clockTimeSchema, dateSchema, idSchema, quarterSchema } from "./common"
import { defineView } from "./view"

/** What anyone may know of the school. Both are null until the office loads them. */
export const nameplateSchema = z.object({ name: z.string().nullable(), address: z.string().nullable() })

export const quarterSpanSchema = z.object({
	year: z.int(),
	term: quarterSchema,
	start: dateSchema,
	end: dateSchema,
})
export const bellSchema = z.object({
	shift: z.int(),
	period: z.int(),
	start: clockTimeSchema,
	end: clockTimeSchema,
})

export const calendarSchema = z.object({
	/** Earliest first. */
	quarters: z.array(quarterSpanSchema),
	/** A day off with no class is the whole school's. */
	daysOff: z.array(z.object({ date: dateSchema, classGroupId: idSchema.nullable() })),
	bells: z.array(bellSchema),
})

export const subjectSchema = z.object({ id: idSchema, name: z.string() })
export const classGroupSchema = z.object({ id: idSchema, name: z.string(), year: z.int(), shift: z.int() })

/** A class that a teacher leads or has in the timetable, with the subjects that they teach it. */
export const taughtClassSchema = classGroupSchema.extend({
	isHomeroom: z.boolean(),
	subjects: z.array(subjectSchema.extend({ group: z.string().nullable() })),
})
export const taughtClassesSchema = z.object({ classes: z.array(taughtClassSchema) })

/** One student's stay in a class. A change of group starts a new stay. */
export const enrolmentSchema = z.object({
	studentId: idSchema,
	displayName: z.string(),
	groups: z.array(z.string()),
	from: dateSchema,
	until: dateSchema.nullable(),
})
export const enrolmentsSchema = z.object({ enrolments: z.array(enrolmentSchema) })

export const timetableSlotSchema = z.object({
	/** 1 is Monday. */
	weekday: z.int(),
	period: z.int(),
	start: clockTimeSchema,
	end: clockTimeSchema,
	className: z.string(),
	group: z.string().nullable(),
	subjectName: z.string(),
	teacherName: z.string(),
	room: z.string(),
})
export const timetableSchema = z.object({ slots: z.array(timetableSlotSchema) })

export type Nameplate = z.infer<typeof nameplateSchema>
export type QuarterSpan = z.infer<typeof quarterSpanSchema>
export type Bell = z.infer<typeof bellSchema>
export type Calendar = z.infer<typeof calendarSchema>
export type TaughtClass = z.infer<typeof taughtClassSchema>
export type Enrolment = z.infer<typeof enrolmentSchema>
export type TimetableSlot = z.infer<typeof timetableSlotSchema>

export const schoolViews = {
	calendar: defineView("/calendar", calendarSchema),
	classes: defineView("/classes", taughtClassesSchema),
	enrolments: defineView("/classes/:id/enrolments", enrolmentsSchema),
	classTimetable: defineView("/classes/:id/timetable", timetableSchema),
}
