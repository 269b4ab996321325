import type { Lesson } from "../contract/lessons"
import { momentOf } from "./time"

type Timed = Pick<Lesson, "date" | "start" | "end">

export function hasBegun(lesson: Timed, now: number): boolean {
	return momentOf(lesson.date, lesson.start) <= now
}

export function isUnderWay(lesson: Timed, now: number): boolean {
	return hasBegun(lesson, now) && now < momentOf(lesson.date, lesson.end)
}

/** Whether two spans of one day's clock share a minute. Shifts overlap, so period numbers cannot tell. */
export function overlaps(one: Omit<Timed, "date">, other: Omit<Timed, "date">): boolean {
	return one.start < other.end && other.start < one.end
}
