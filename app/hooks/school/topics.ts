import {
	isParallel,
	lastParallelLesson,
	LOG_TEXTS,
	logAccess,
	nextLineAt,
	sameCourse,
	topicListsSchema,
	usesOfLines,
	type Lesson,
	type NamedCourse,
	type TopicLine,
	type TopicList,
	type TopicUse,
} from "@school-diary/core"
import { editFields, logAsSaved } from "../../services/school/logs/logBook"
import { logWrite } from "../../services/school/logs/logWrite"
import { Failure, toFailure } from "../../services/sync/failure"
import { TYPED } from "../../services/sync/syncEngine"
import { useDerived } from "../engine/useDerived"
import { useCanWrite, useEngine } from "../engine/useEngine"
import { useLocalState } from "../engine/useLocalState"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useCalendar, useNow } from "./calendar"
import { useClasses } from "./classes"
import { useKeptLessons } from "./diary"
import { useShownLog } from "./logs"

export type CourseTopics = Omit<TopicList, "subjectId" | "group">

const NO_LIST: CourseTopics = { version: 0, since: "", lines: [], otherLessons: [] }

export function useTopicList({ classGroupId, subjectId, group }: NamedCourse): Query<CourseTopics> {
	const view = useView("topics", classGroupId)
	const own = view.data?.lists.find((list) => list.subjectId === subjectId && list.group === group)
	return { ...view, data: view.data && (own ?? NO_LIST) }
}

/** The teacher's lessons in a subject, with the texts of saves that the day does not show yet. Null gives none. */
function useLessonsAsSaved(subjectId: string | null): Lesson[] {
	const engine = useEngine()
	const kept = useKeptLessons()
	const own = kept.filter((one) => one.subjectId === subjectId && !one.cancelled)
	return useDerived([engine.outbox], own, () =>
		own.map((lesson) => {
			const isAhead =
				engine.outbox.itemsOf(logWrite, lesson.id).length > 0 ||
				(engine.cache.get("log", lesson.id)?.version ?? 0) > lesson.logVersion
			if (!isAhead) return lesson
			const log = logAsSaved(engine, lesson.id)
			return {
				...lesson,
				topic: log.topicEditedAt ? log.topic : lesson.topic,
				homework: log.homeworkEditedAt ? log.homework : lesson.homework,
			}
		}),
	)
}

function usesIn(course: NamedCourse, list: CourseTopics, lessons: Lesson[]): (TopicUse | null)[] {
	const own = lessons.filter((lesson) => sameCourse(lesson, course) && lesson.date >= list.since)
	const others = list.otherLessons.filter(({ id }) => !own.some((lesson) => lesson.id === id))
	return usesOfLines(list.lines, [...others, ...own])
}

/** For each line, the lesson that used it. */
export function useTopicUses(course: NamedCourse, list: CourseTopics): (TopicUse | null)[] {
	const lessons = useLessonsAsSaved(course.subjectId)
	return usesIn(course, list, lessons)
}

/** The list's next line or, with no list, what a parallel class last had. */
export function useTopicOffer(
	lesson: Lesson,
	isWanted: boolean,
): { line: TopicLine; parallel?: Lesson } | undefined {
	const list = useTopicList(lesson).data ?? NO_LIST
	const lessons = useLessonsAsSaved(isWanted ? lesson.subjectId : null)
	if (!isWanted) return undefined
	const others = lessons.filter(({ id }) => id !== lesson.id)
	if (list.lines.length > 0) {
		const line = list.lines[nextLineAt(lesson, usesIn(lesson, list, others))]
		return line && { line }
	}
	const parallel = lastParallelLesson(lesson, others)
	return parallel && { line: { topic: parallel.topic ?? "", homework: parallel.homework }, parallel }
}

interface TopicFiller {
	hasTopic: boolean
	/** Absent where the log is read-only, or the teacher has typed a topic. */
	fill?: (line: TopicLine) => Promise<void>
}

/** Puts a line into a log's draft. It replaces another line's texts, but nothing that was typed. */
export function useTopicFiller(lesson: Lesson): TopicFiller {
	const engine = useEngine()
	const { lines } = useTopicList(lesson).data ?? NO_LIST
	const access = logAccess(lesson, useCalendar().quarters, useNow().now)
	const isEditable = useCanWrite() && (access === "full" || access === "planOnly")
	// The day holds the texts of a log that is not on the phone.
	const texts = useShownLog(lesson.id, (log) => ({
		topic: (log.topicEditedAt ? log.topic : lesson.topic)?.trim() || null,
		homework: (log.homeworkEditedAt ? log.homework : lesson.homework)?.trim() || null,
	}))
	const open = LOG_TEXTS.filter(
		(field) =>
			texts[field] === null ||
			lines.some((line) => line.topic === texts.topic && line[field] === texts[field]),
	)
	async function fill(line: TopicLine): Promise<void> {
		const values = open.flatMap((field) =>
			line[field] === texts[field] ? [] : { field, value: line[field] },
		)
		if (values.length > 0 && !(await editFields(engine, lesson, values))) throw new Failure("storage_refused")
	}
	return { hasTopic: texts.topic !== null, fill: isEditable && open.includes("topic") ? fill : undefined }
}

/** Whether the teacher may change this course's list, and their courses parallel to it. */
export function useOwnCourses(course: NamedCourse): { isOwn: boolean; parallels: NamedCourse[] } {
	const courses = (useClasses().data?.classes ?? []).flatMap(({ id, name, subjects }) =>
		subjects.map((subject) => ({
			classGroupId: id,
			className: name,
			subjectId: subject.id,
			group: subject.group,
		})),
	)
	return {
		isOwn: useCanWrite() && courses.some((own) => sameCourse(own, course)),
		parallels: courses.filter((own) => isParallel(own, course)),
	}
}

function isStale(error: unknown): boolean {
	return toFailure(error).code === "stale_topics"
}

/** Needs the network. If another device has changed the list, it rejects once that change is on this phone. */
export function useSaveTopics(): (
	course: NamedCourse,
	lines: TopicLine[],
	baseVersion: number,
) => Promise<void> {
	const { connection, cache, pull } = useEngine()
	return async ({ classGroupId, subjectId, group }, lines, baseVersion) => {
		const [path, body] = [`/classes/${classGroupId}/topics`, { subjectId, group, baseVersion, lines }]
		try {
			await cache.put(
				"topics",
				classGroupId,
				await connection.ask({ method: "PUT", path, body }, topicListsSchema),
			)
		} catch (error) {
			if (isStale(error)) await pull()
			throw error
		}
	}
}

export interface TopicDraft {
	/** Undefined until something is typed. */
	text: string | undefined
	change: (text: string | undefined) => void
	save: (lines: TopicLine[]) => Promise<void>
}

/** A list being edited. The phone keeps it, with the version that it began from, until it is saved or discarded. */
export function useTopicDraft(course: NamedCourse, version: number): TopicDraft {
	const saveTopics = useSaveTopics()
	const [[text, base = String(version)] = [], keep] = useLocalState(
		`${TYPED}topics/${course.classGroupId}/${course.subjectId}/${course.group ?? ""}`,
	)
	async function save(lines: TopicLine[]): Promise<void> {
		try {
			await saveTopics(course, lines, Number(base))
			keep(undefined)
		} catch (error) {
			// The teacher has now been told, so their next save replaces the other device's list.
			if (isStale(error) && text !== undefined) keep([text])
			throw error
		}
	}
	return { text, save, change: (typed) => keep(typed === undefined ? undefined : [typed, base]) }
}
