import { z } from "zod"
import { dateSchema, idSchema } from "./common"
import { HOMEWORK_LIMIT, lessonSchema, TOPIC_LIMIT } from "./lessons"
import { defineView } from "./view"

/** A year of daily lessons fits. */
export const TOPIC_LINES_LIMIT = 250
export const TOPIC_LIST_LENGTH_LIMIT = 50_000

export const topicLineSchema = z.object({
	topic: z.string().trim().min(1).max(TOPIC_LIMIT),
	homework: z.string().trim().min(1).max(HOMEWORK_LIMIT).nullable(),
})

export const topicLinesSchema = z
	.array(topicLineSchema)
	.max(TOPIC_LINES_LIMIT)
	.refine(
		(lines) =>
			lines.reduce((sum, { topic, homework }) => sum + topic.length + (homework?.length ?? 0), 0) <=
			TOPIC_LIST_LENGTH_LIMIT,
		`A list holds at most ${TOPIC_LIST_LENGTH_LIMIT} characters`,
	)

/** A course's plan. It has no dates, and belongs to the course, whoever teaches it. */
export const topicListSchema = z.object({
	subjectId: idSchema,
	group: z.string().nullable(),
	version: z.int(),
	lines: z.array(topicLineSchema),
	/** Earlier lessons use none of its lines, so last quarter's "Test" does not take this quarter's. */
	since: dateSchema,
	/** The course's lessons that the reader's phone does not keep: colleagues', and those of older quarters. */
	otherLessons: z.array(lessonSchema.pick({ id: true, date: true, period: true, topic: true })),
})
export const topicListsSchema = z.object({ lists: z.array(topicListSchema) })

export const topicListSaveSchema = z.object({
	subjectId: idSchema,
	group: z.string().max(100).nullable().default(null),
	/** The version that this list replaces; 0 for the first. */
	baseVersion: z.int().min(0),
	lines: topicLinesSchema,
})

export type TopicLine = z.infer<typeof topicLineSchema>
export type TopicList = z.infer<typeof topicListSchema>
export type TopicListSave = z.infer<typeof topicListSaveSchema>

export type TopicErrorCode = "stale_topics"

export const topicViews = { topics: defineView("/classes/:id/topics", topicListsSchema) }
