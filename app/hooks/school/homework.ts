import weakMemoize from "@emotion/weak-memoize"
import { assignmentsInDays, type Assignment } from "@school-diary/core"
import { useLocalState } from "../engine/useLocalState"
import { useKeptViews } from "../engine/useView"

/** About a quarter's homework. */
const TICKS_KEPT = 300

export type Tickable = Pick<Assignment, "set" | "text">
/** Homework that the teacher rewrites after its tick is "changed", and is to be ticked again. */
type Tick = "open" | "done" | "changed"

/** Worked out once for all the screens that show homework. */
const assignmentsOf = weakMemoize(assignmentsInDays)

export function useAssignments(): Assignment[] {
	return assignmentsOf(useKeptViews("day"))
}

/** Only this phone knows its ticks. Each is kept with the text that was ticked. */
export function useTicks(): { tickOf: (homework: Tickable) => Tick; toggle: (homework: Tickable) => void } {
	const [ticks = [], keep] = useLocalState("doneHomework")
	function tickOf({ set, text }: Tickable): Tick {
		if (ticks.includes(`${set.id}:${text}`)) return "done"
		return ticks.some((held) => held.startsWith(`${set.id}:`)) ? "changed" : "open"
	}
	function toggle({ set, text }: Tickable): void {
		const others = ticks.filter((held) => !held.startsWith(`${set.id}:`))
		keep(tickOf({ set, text }) === "done" ? others : [...others, `${set.id}:${text}`].slice(-TICKS_KEPT))
	}
	return { tickOf, toggle }
}

/** The first day after today on which homework is due, and how much of it has no tick. */
export function useNextDayHomework(
	assignments: Assignment[],
	today: string,
): { date: string; left: number } | null {
	const { tickOf } = useTicks()
	const [date] = assignments.flatMap(({ due }) => (due && due.date > today ? [due.date] : [])).sort()
	if (date === undefined) return null
	return { date, left: assignments.filter((one) => one.due?.date === date && tickOf(one) !== "done").length }
}
