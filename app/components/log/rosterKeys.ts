import type { Mark } from "@school-diary/core"
import { createRef, useCallback, useMemo, type RefObject } from "react"
import type { View } from "react-native"

/** A minus, or the letter that paper journals use. */
const ABSENCE_KEYS = ["-", "a", "n", "н"]
const CLEARING_KEYS = ["0", "backspace", "delete"]

/** What a key does to a student's mark, and by how many rows the focus then moves. */
export function effectOfKey(
	key: string,
	isAbsent: boolean,
): { change?: Partial<Mark>; step: number } | undefined {
	// An absent student takes no grade. The focus stays, so that the refusal is noticed.
	if (/^[2-5]$/.test(key)) return isAbsent ? { step: 0 } : { change: { grade: Number(key) }, step: 1 }
	if (ABSENCE_KEYS.includes(key)) return { change: { attendance: "absent" }, step: 1 }
	if (CLEARING_KEYS.includes(key))
		return { change: isAbsent ? { attendance: "present" } : { grade: null }, step: 0 }
	if (key === "arrowdown") return { step: 1 }
	return key === "arrowup" ? { step: -1 } : undefined
}

/** A ref for each row's name, and a way to focus one. */
export function useRowFocus(count: number): {
	refs: RefObject<View | null>[]
	focusRow: (index: number) => void
} {
	const refs = useMemo(() => Array.from({ length: count }, () => createRef<View>()), [count])
	return { refs, focusRow: useCallback((index: number) => refs[index]?.current?.focus(), [refs]) }
}
