import { z } from "zod"
import { idSchema } from "./common"
import { gradesQuerySchema } from "./grades"
import { lessonSchema, markSchema } from "./lessons"
import { defineView } from "./view"

const entrySchema = markSchema.extend({
	studentId: idSchema,
	/** Given only where the class's enrolments may not name the student. */
	displayName: z.string().optional(),
})

export const gradebookLessonSchema = lessonSchema
	.pick({
		id: true,
		classGroupId: true,
		className: true,
		group: true,
		subjectId: true,
		teacherId: true,
		teacherName: true,
		date: true,
		period: true,
		topic: true,
	})
	.extend({ entries: z.array(entrySchema) })

/**
 * A quarter's marks of a teacher's students in the teacher's subjects, less the logs that their phone keeps:
 * colleagues' lessons, what a student brought from another class, and all lessons of an older quarter.
 * No grade is in both places, so an average is right whichever of the two arrived last.
 */
export const gradebookSchema = z.object({ lessons: z.array(gradebookLessonSchema) })

export type GradebookLesson = z.infer<typeof gradebookLessonSchema>

export function gradebookId(classGroupId: string, quarter: string): string {
	return `${classGroupId}/${quarter}`
}

export const gradebookViews = {
	gradebook: defineView("/classes/:id/gradebook", gradebookSchema, {
		query: gradesQuerySchema,
		keyedBy: "quarter",
	}),
}
