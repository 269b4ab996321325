import {
	gradebookId,
	quarterId,
	type GradebookLesson,
	type Lesson,
	type QuarterSpan,
} from "@school-diary/core"
import { shownLog } from "./logBook"
import { heldLessons, type LogEngine } from "./logEngine"

export interface SubjectMarks {
	lessons: GradebookLesson[]
	/** False while some of them are not on this phone, so that no average can be given. */
	isWhole: boolean
}

/** A class's lessons in a subject and quarter, with their marks as the teacher sees them, unsent ones too. */
export function subjectMarks(
	engine: LogEngine,
	{ classGroupId, subjectId }: Pick<Lesson, "classGroupId" | "subjectId">,
	quarter: QuarterSpan,
): SubjectMarks {
	const { cache } = engine
	const others = cache.get("gradebook", gradebookId(classGroupId, quarterId(quarter)))?.lessons
	const lessons = new Map(
		others?.filter((lesson) => lesson.subjectId === subjectId).map((lesson) => [lesson.id, lesson]),
	)
	let isWhole = others !== undefined
	for (const lesson of heldLessons(cache)) {
		const { id, date, logVersion } = lesson
		if (
			lesson.classGroupId !== classGroupId ||
			lesson.subjectId !== subjectId ||
			date < quarter.start ||
			date > quarter.end
		)
			continue
		if (cache.get("log", id) || logVersion === 0)
			lessons.set(id, { ...lesson, entries: shownLog(engine, id).entries })
		else isWhole &&= lessons.has(id)
	}
	return { lessons: [...lessons.values()], isWhole }
}
