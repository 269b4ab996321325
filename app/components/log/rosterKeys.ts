import type { Mark } from "@school-diary/core"
import { createRef, useCallback, useLayoutEffect, useMemo, useState, type RefObject } from "react"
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

interface RowFocus {
	/** One for each row's name. */
	refs: RefObject<View | null>[]
	focusRow: (index: number) => void
	/** The furthest row asked for, or -1. The caller must draw it, or the next key would mark the wrong student. */
	furthest: number
}

export function useRowFocus(count: number): RowFocus {
	const refs = useMemo(() => Array.from({ length: count }, () => createRef<View>()), [count])
	const [asked, setAsked] = useState<{ furthest: number; ref?: RefObject<View | null> }>({ furthest: -1 })
	useLayoutEffect(() => asked.ref?.current?.focus(), [asked])
	const focusRow = useCallback(
		(index: number) => setAsked((held) => ({ furthest: Math.max(held.furthest, index), ref: refs[index] })),
		[refs],
	)
	return { refs, focusRow, furthest: asked.furthest }
}
