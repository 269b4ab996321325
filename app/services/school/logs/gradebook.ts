import weakMemoize from "@emotion/weak-memoize"
import {
	EMPTY_LOG,
	gradebookId,
	keptQuarters,
	quarterId,
	sameMark,
	schoolDate,
	type GradebookLesson,
	type Lesson,
	type Log,
	type QuarterSpan,
} from "@school-diary/core"
import { heldLessons } from "../lessons"
import { markIn, shownLog } from "./logBook"
import type { LogEngine } from "./logEngine"

export interface ShownLesson extends GradebookLesson {
	/** The students whose marks the server does not have yet. */
	unsent?: string[]
}

export interface SubjectMarks {
	lessons: ShownLesson[]
	/** False while some of them are not on this phone, so that no average can be given. */
	isWhole: boolean
}

function withLog(lesson: Lesson, held: Log, log: Log): ShownLesson {
	const changed =
		log === held ? [] : log.entries.filter((entry) => !sameMark(entry, markIn(held, entry.studentId)))
	const entries = log.formerStudents.reduce<GradebookLesson["entries"]>(
		(all, former) =>
			all.map((entry) => (entry.studentId === former.studentId ? { ...entry, ...former } : entry)),
		log.entries,
	)
	return { ...lesson, topic: log.topic, entries, unsent: changed.map(({ studentId }) => studentId) }
}

const keptWithLog = weakMemoize((lesson: Lesson) =>
	weakMemoize((held: Log) => weakMemoize((log: Log) => withLog(lesson, held, log))),
)

/** The same object until the lesson or its log changes, so that a save works out no other lesson again. */
function withOwnLog(engine: LogEngine, lesson: Lesson): ShownLesson {
	return keptWithLog(lesson)(engine.cache.get("log", lesson.id) ?? EMPTY_LOG)(shownLog(engine, lesson.id))
}

/** A class's lessons in a subject and quarter, with their marks as the teacher sees them, unsent ones too. */
export function subjectMarks(
	engine: LogEngine,
	{ classGroupId, subjectId }: Pick<Lesson, "classGroupId" | "subjectId">,
	quarter: QuarterSpan,
): SubjectMarks {
	const { cache } = engine
	const others = cache.get("gradebook", gradebookId(classGroupId, quarterId(quarter)))?.lessons
	const lessons = new Map<string, ShownLesson>(
		others?.filter((lesson) => lesson.subjectId === subjectId).map((lesson) => [lesson.id, lesson]),
	)
	// An older quarter's view holds the teacher's own marks too.
	const isKept = keptQuarters(cache.get("calendar")?.quarters ?? [], schoolDate(engine.now())).some(
		({ start }) => start === quarter.start,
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
		if (cache.get("log", id) || logVersion === 0) {
			const shown = withOwnLog(engine, lesson)
			// Unsent marks will revive a cancelled lesson.
			if (!lesson.cancelled || shown.entries.length > 0) lessons.set(id, shown)
		} else isWhole &&= lessons.has(id) || !isKept
	}
	return { lessons: [...lessons.values()], isWhole }
}
