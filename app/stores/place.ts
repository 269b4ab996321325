import { create } from "zustand"

interface Place {
	/** Null follows today, and so does a choice made on an earlier day. */
	diaryDay: { date: string; chosenOn: string } | null
	gradesSection: "grades" | "finals" | "attendance"
	/** A quarter's id. Null follows the current quarter. */
	gradesQuarter: string | null
	absencesOrder: "byDay" | "bySubject"
}

/** Where the lists stand. It lives outside them, so that it outlasts folding the phone and switching child. */
export const usePlace = create<Place>(() => ({
	diaryDay: null,
	gradesSection: "grades",
	gradesQuarter: null,
	absencesOrder: "byDay",
}))

export function resetPlace(): void {
	usePlace.setState(usePlace.getInitialState())
}
