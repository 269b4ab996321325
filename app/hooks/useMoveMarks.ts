import { logAccess, momentOf, type Lesson } from "@school-diary/core"
import { moveSaves } from "../services/school/logs/logBook"
import { useCalendar } from "./engine/useView"
import { useEngine } from "./school/account"
import { useNow } from "./school/calendar"
import { useKeptLessons } from "./school/diary"
import { useAction, type Action } from "./ui/useAction"

const TARGETS_OFFERED = 8

/** The nearest lessons that could take another's refused marks, and the moving of them. */
export function useMoveMarks(
	from: Lesson,
	onMoved: (to: Lesson) => void,
): { targets: Lesson[]; move: Action<[Lesson]> } {
	const engine = useEngine()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const distanceTo = ({ date }: Lesson): number => Math.abs(momentOf(date) - momentOf(from.date))
	const open = useKeptLessons().filter(
		(lesson) =>
			lesson.id !== from.id &&
			lesson.classGroupId === from.classGroupId &&
			logAccess(lesson, quarters, now) === "full",
	)
	const nearest = [...open]
		.sort((one, other) => distanceTo(one) - distanceTo(other))
		.slice(0, TARGETS_OFFERED)
	return {
		targets: open.filter((lesson) => nearest.includes(lesson)).reverse(),
		move: useAction((to: Lesson) => moveSaves(engine, from.id, to).then(() => onMoved(to))),
	}
}
