import { create } from "zustand"

interface Place {
	/** Null follows today. */
	diaryDate: string | null
	/** A quarter's id, or "finals". Null follows the current quarter. */
	gradesTab: string | null
}

/** Where the lists stand. It lives outside them, so that it outlasts folding the phone and switching child. */
export const usePlace = create<Place>(() => ({ diaryDate: null, gradesTab: null }))
