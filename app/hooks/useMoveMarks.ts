import { logAccess, momentOf, type Lesson } from "@school-diary/core"
import { moveSaves } from "../services/sync/logBook"
import { useReplica } from "./useAccount"
import { useAction, type Action } from "./useAction"
import { useKeptLessons } from "./useLessons"
import { useNow } from "./useNow"
import { useCalendar } from "./useView"

const TARGETS_OFFERED = 8

/** The nearest lessons that could take another's refused marks, and the moving of them. */
export function useMoveMarks(
	from: Lesson,
	onMoved: (to: Lesson) => void,
): { targets: Lesson[]; move: Action<[Lesson]> } {
	const replica = useReplica()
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
		move: useAction((to: Lesson) => moveSaves(replica, from.id, to).then(() => onMoved(to))),
	}
}
