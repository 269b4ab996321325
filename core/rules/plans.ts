import type { Lesson } from "../contract/lessons"
import type { DisplacedPlan } from "../contract/logs"

type Placed = Pick<Lesson, "date" | "period">
type OfCourse = Pick<Lesson, "classGroupId" | "group" | "subjectId">

/** A course is one subject with one class, or with one group of it. */
export function sameCourse(one: OfCourse, other: OfCourse): boolean {
	return (
		one.classGroupId === other.classGroupId && one.subjectId === other.subjectId && one.group === other.group
	)
}

/** Of two lessons of one class. */
export function comesBefore(one: Placed, other: Placed): boolean {
	return one.date === other.date ? one.period < other.period : one.date < other.date
}

/** Earliest first. */
export function inOrder<One extends Placed>(lessons: readonly One[]): One[] {
	return [...lessons].sort((one, other) => Number(comesBefore(other, one)) - Number(comesBefore(one, other)))
}

/** The displaced plans of a class whose course next meets at `lesson`, or was moved to it within the day. */
export function plansOfferedAt(
	lesson: Lesson,
	plans: readonly DisplacedPlan[],
	lessons: readonly Lesson[],
): DisplacedPlan[] {
	const isEarlier = (other: Lesson): boolean =>
		!other.cancelled && sameCourse(other, lesson) && comesBefore(other, lesson)
	return plans.filter(
		(plan) =>
			!lesson.cancelled &&
			sameCourse({ ...lesson, ...plan }, lesson) &&
			plan.date <= lesson.date &&
			!lessons.some((other) => isEarlier(other) && comesBefore(plan, other)),
	)
}

/** Families do not see the plan of a cancelled lesson. */
export function asFamiliesSee<Planned extends Pick<Lesson, "cancelled" | "topic" | "homework">>(
	lesson: Planned,
): Planned {
	return lesson.cancelled ? { ...lesson, topic: null, homework: null } : lesson
}
