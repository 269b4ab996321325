import { z } from "zod"
import { dateSchema, errorSchema, idSchema, instantSchema } from "./common"
import { HOMEWORK_LIMIT, markSchema, TOPIC_LIMIT } from "./lessons"
import { defineView } from "./view"

export const LOG_TEXTS = ["topic", "homework"] as const
export const MARK_FIELDS = ["attendance", "grade", "comment"] as const
export const ROSTER_LIMIT = 200

const stampSchema = instantSchema.nullable()
const topicSchema = z.string().max(TOPIC_LIMIT).nullable()
const homeworkSchema = z.string().max(HOMEWORK_LIMIT).nullable()

/** One of a log's two texts, or one field of a student's entry, with a value. */
export const fieldValueSchema = z.discriminatedUnion("field", [
	z.object({ field: z.literal("topic"), studentId: z.never().optional(), value: topicSchema }),
	z.object({ field: z.literal("homework"), studentId: z.never().optional(), value: homeworkSchema }),
	z.object({ field: z.literal("attendance"), studentId: idSchema, value: markSchema.shape.attendance }),
	z.object({ field: z.literal("grade"), studentId: idSchema, value: markSchema.shape.grade }),
	z.object({ field: z.literal("comment"), studentId: idSchema, value: markSchema.shape.comment }),
])

export const logEditSchema = fieldValueSchema.and(
	z.object({
		editedAt: instantSchema,
		/** The stamp that the field showed when the teacher first touched it. */
		replaces: stampSchema,
	}),
)

/** A student's whole entry under one stamp. A null one marks a row that the teacher never touched. */
export const wholeEntrySchema = markSchema.extend({ studentId: idSchema, editedAt: stampSchema })

/** `editedAt` is the latest of the three fields' own stamps. */
export const logEntrySchema = wholeEntrySchema.extend({
	gradeEditedAt: stampSchema,
	attendanceEditedAt: stampSchema,
	commentEditedAt: stampSchema,
	/** The student was marked absent, and reads as present because of a later grade. */
	isAbsenceOverruled: z.boolean(),
})

/** Two devices gave one field different values, neither having seen the other's. */
export const conflictSchema = z.object({
	id: idSchema,
	/** Null when a restore has lost track of them, so that all of the teacher's devices are told. */
	deviceIds: z.array(idSchema).nullable(),
	kept: fieldValueSchema,
	lost: fieldValueSchema,
})

export const rosterMemberSchema = z.object({ studentId: idSchema, displayName: z.string() })

export const logSchema = z.object({
	/** Versions compare only within one epoch. A restore draws a new one. */
	epoch: z.string(),
	version: z.int(),
	topic: z.string().nullable(),
	topicEditedAt: stampSchema,
	homework: z.string().nullable(),
	homeworkEditedAt: stampSchema,
	entries: z.array(logEntrySchema),
	/** Those whom a mark keeps in this lesson, though their enrolment no longer puts them there. */
	formerStudents: z.array(rosterMemberSchema),
	conflicts: z.array(conflictSchema),
})
export const logReplySchema = logSchema.extend({
	roster: z.array(z.object({ id: idSchema, displayName: z.string() })),
})
export const savedLogSchema = logReplySchema.extend({
	/** The lesson is now another teacher's, so the reply holds none of its log. */
	isHandedOver: z.boolean(),
	/** Students whose marks were not taken: they are off the roster or, after a handover, already marked. */
	leftOut: z.array(idSchema),
	leftOutTexts: z.array(z.enum(LOG_TEXTS)),
	/** The latest version that another device wrote, or 0. */
	otherDeviceVersion: z.int(),
})
export const staleLogSchema = errorSchema.extend({ log: logReplySchema })

function isUnique(keys: string[]): boolean {
	return new Set(keys).size === keys.length
}

export const logSaveSchema = z.object({
	clientId: idSchema,
	baseVersion: z.int().min(0),
	/** The subject that the lesson had on the teacher's screen. */
	subjectId: idSchema.optional(),
	/** When the teacher saved. By default the latest stamp, or else the arrival. */
	savedAt: instantSchema.optional(),
	/** Set on what a phone gives back after a restore. */
	isResent: z.boolean().optional(),
	edits: z
		.array(logEditSchema)
		.max(ROSTER_LIMIT * MARK_FIELDS.length + LOG_TEXTS.length)
		.refine(
			(edits) => isUnique(edits.map((edit) => edit.field + edit.studentId)),
			"A field may appear only once",
		)
		.optional(),
	/** These students are present unless the log says otherwise. */
	roster: z.array(idSchema).max(ROSTER_LIMIT).optional(),

	// The short form: whole texts and whole entries.
	topic: topicSchema.optional(),
	topicEditedAt: stampSchema.optional(),
	homework: homeworkSchema.optional(),
	homeworkEditedAt: stampSchema.optional(),
	entries: z
		.array(wholeEntrySchema)
		.max(ROSTER_LIMIT)
		.refine((entries) => isUnique(entries.map((entry) => entry.studentId)), "A student may appear only once")
		.optional(),
})

/** The topic and homework planned for a lesson that was then cancelled, or became another subject. */
export const displacedPlanSchema = z.object({
	lessonId: idSchema,
	group: z.string().nullable(),
	subjectId: idSchema,
	date: dateSchema,
	period: z.int(),
	topic: z.string().nullable(),
	homework: z.string().nullable(),
})
export const displacedPlansSchema = z.object({ plans: z.array(displacedPlanSchema) })

export type LogText = (typeof LOG_TEXTS)[number]
export type MarkField = (typeof MARK_FIELDS)[number]
export type FieldValue = z.infer<typeof fieldValueSchema>
export type LogEdit = z.infer<typeof logEditSchema>
export type WholeEntry = z.infer<typeof wholeEntrySchema>
export type LogEntry = z.infer<typeof logEntrySchema>
export type Conflict = z.infer<typeof conflictSchema>
export type RosterMember = z.infer<typeof rosterMemberSchema>
export type Log = z.infer<typeof logSchema>
export type LogReply = z.infer<typeof logReplySchema>
export type SavedLog = z.infer<typeof savedLogSchema>
export type LogSave = z.infer<typeof logSaveSchema>
export type DisplacedPlan = z.infer<typeof displacedPlanSchema>

export const logViews = {
	displacedPlans: defineView("/classes/:id/displaced-plans", displacedPlansSchema),
	log: defineView("/lessons/:id/log", logSchema),
}
