import { z } from "zod"
import { gradesQuerySchema } from "./grades"
import { lessonSchema, markSchema } from "./lessons"
import { defineView } from "./view"

/** A lesson that the student missed, or came late to. */
export const absenceSchema = lessonSchema
	.pick({ id: true, date: true, period: true, subjectId: true, subjectName: true })
	.extend({ attendance: markSchema.shape.attendance.exclude(["present"]), comment: markSchema.shape.comment })

export const absencesSchema = z.object({
	/** How many of the student's lessons had their attendance taken. */
	marked: z.int(),
	/** Earliest first. */
	lessons: z.array(absenceSchema),
})

export type Absence = z.infer<typeof absenceSchema>
export type Absences = z.infer<typeof absencesSchema>

export const absenceViews = {
	absences: defineView("/absences", absencesSchema, { query: gradesQuerySchema, keyedBy: "quarter" }),
}
