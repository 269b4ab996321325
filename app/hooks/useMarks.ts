import type { Assignment } from "@school-diary/core"
import { useMemo } from "react"
import { useStore } from "zustand"
import { gradeKeysIn, SEEN_GRADES } from "../services/school/seenGrades"
import { useKeptViews } from "./engine/useView"
import { useEngine } from "./school/account"

const TICKS_KEPT = 100

function useMark(key: string): [string[] | undefined, (value: string[] | undefined) => void] {
	const { localState } = useEngine()
	return [useStore(localState.store, (held) => held[key]), (value): void => void localState.set(key, value)]
}

/** A field's text, kept on the phone until it is cleared with undefined, so leaving the screen loses nothing. */
export function useKeptText(
	field: string,
	initial: string = "",
): [string, (text: string | undefined) => void] {
	const [held, keep] = useMark(`typed/${field}`)
	return [held?.[0] ?? initial, (text): void => keep(text === undefined ? undefined : [text])]
}

/** Homework that the teacher rewrites is no longer done. */
export function useDoneTick({ set, text }: Assignment): [boolean, () => void] {
	const [ticks = [], keep] = useMark("doneHomework")
	const tick = `${set.id}:${text}`
	const isDone = ticks.includes(tick)
	return [
		isDone,
		(): void => keep(isDone ? ticks.filter((held) => held !== tick) : [...ticks, tick].slice(-TICKS_KEPT)),
	]
}

/** The keys of the grades that this phone has not shown yet. */
export function useNewGrades(): Set<string> {
	const [seen] = useMark(SEEN_GRADES)
	const quarters = useKeptViews("grades")
	return useMemo(() => {
		const known = new Set(seen)
		return new Set(seen ? gradeKeysIn(quarters).filter((key) => !known.has(key)) : [])
	}, [quarters, seen])
}
