import type { Lesson } from "../contract/lessons"
import type { TopicLine } from "../contract/topics"
import { tidyApostrophes } from "./apostrophes"
import { comesBefore, inOrder, sameCourse } from "./plans"

export type TopicUse = Pick<Lesson, "id" | "date" | "period" | "topic">
export type NamedCourse = Pick<Lesson, "classGroupId" | "className" | "group" | "subjectId">

function plainly(topic: string | null): string {
	return tidyApostrophes(topic ?? "")
		.toLowerCase()
		.replace(/[\s.,:;]+/g, " ")
		.trim()
}

/**
 * For each line, the lesson that used it. That goes by the words, so the list can be edited freely.
 * A lesson uses one line, even if the teacher wrote more after it; of equal lines it takes the next.
 */
export function usesOfLines(lines: readonly TopicLine[], lessons: readonly TopicUse[]): (TopicUse | null)[] {
	const uses: (TopicUse | null)[] = lines.map(() => null)
	const listed = lines.map(({ topic }, index) => ({ words: `${plainly(topic)} `, index }))
	let last = -1
	for (const lesson of inOrder(lessons.filter(({ topic }) => topic))) {
		const written = `${plainly(lesson.topic)} `
		const fitting = listed.filter(({ words }) => written.startsWith(words))
		const longest = Math.max(...fitting.map(({ words }) => words.length))
		const free = fitting.filter(({ words, index }) => words.length === longest && !uses[index])
		const line = free.find(({ index }) => index > last) ?? free[0]
		if (!line) continue
		last = line.index
		uses[last] = lesson
	}
	return uses
}

/** The first unused line after the one last used before `lesson`, so a skipped line is not offered for ever. -1 if none. */
export function nextLineAt(
	lesson: Pick<Lesson, "date" | "period">,
	uses: readonly (TopicUse | null)[],
): number {
	const latest = inOrder(uses.flatMap((use) => (use && comesBefore(use, lesson) ? use : []))).at(-1)
	return uses.indexOf(null, latest ? uses.indexOf(latest) : 0)
}

/** The same subject with another class of the same year of study, or with another group. */
export function isParallel(one: NamedCourse, other: NamedCourse): boolean {
	return (
		one.subjectId === other.subjectId &&
		!sameCourse(one, other) &&
		(one.classGroupId === other.classGroupId || parseInt(one.className) === parseInt(other.className))
	)
}

/** The latest lesson of a parallel class that has a topic, unless this class has had that topic as often. */
export function lastParallelLesson(lesson: Lesson, lessons: readonly Lesson[]): Lesson | undefined {
	const written = lessons.filter(
		({ topic, cancelled, date }) => topic?.trim() && !cancelled && date <= lesson.date,
	)
	const last = inOrder(written.filter((other) => isParallel(other, lesson))).at(-1)
	if (!last) return undefined
	const words = plainly(last.topic)
	const timesIn = (course: Lesson): number =>
		written.filter((other) => sameCourse(other, course) && plainly(other.topic) === words).length
	return timesIn(lesson) < timesIn(last) ? last : undefined
}
