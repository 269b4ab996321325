import { createContext, useRef, type RefObject } from "react"
import type { ScrollView, ScrollViewProps, View } from "react-native"
import { SPACE } from "../../helpers/theme"

type FocusedField = RefObject<View | null> | null

/** A field tells its screen when it has the focus, and null when it loses it. */
export const ReportFocus = createContext<(field: FocusedField) => void>(() => undefined)

/** Scrolls the screen until a part of it stands near the top. */
export const ScrollToPart = createContext<(part: View) => void>(() => undefined)

/** What stays in view above a part that was scrolled to. */
const LEAD_IN = 150

/** A comment unfolds this far below the key that opens it, which may be just out of view. */
const UNFOLD_REACH = 120

interface FieldInView {
	reportFocus: (field: FocusedField) => void
	scrollToPart: (part: View) => void
	scrollProps: Pick<
		ScrollViewProps,
		"onLayout" | "onContentSizeChange" | "onScroll" | "scrollEventThrottle"
	> & { ref: RefObject<ScrollView | null> }
	contentRef: RefObject<View | null>
}

/** Keeps the focused field in view when the keyboard makes the page shorter, or the field grows. */
export function useFieldInView(): FieldInView {
	const ref = useRef<ScrollView>(null)
	const contentRef = useRef<View>(null)
	const state = useRef({ field: null as FocusedField, offset: 0, height: 0 })
	const reportFocus = (field: FocusedField): void => void (state.current.field = field)

	function scrollToPart(part: View): void {
		if (!contentRef.current) return
		part.measureLayout(contentRef.current, (_left, top) =>
			ref.current?.scrollTo({ y: Math.max(0, top - LEAD_IN), animated: false }),
		)
	}

	function reveal(formerHeight: number): void {
		const { field, offset, height } = state.current
		if (!contentRef.current) return
		field?.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
			const y = top + fieldHeight + SPACE.snug - height
			// A field that the user has scrolled away from is left where it is.
			if (y > offset && top < offset + formerHeight + UNFOLD_REACH)
				ref.current?.scrollTo({ y, animated: false })
		})
	}

	const scrollProps: FieldInView["scrollProps"] = {
		ref,
		scrollEventThrottle: 100,
		onScroll: ({ nativeEvent }) => void (state.current.offset = nativeEvent.contentOffset.y),
		onContentSizeChange: () => reveal(state.current.height),
		onLayout({ nativeEvent }) {
			const formerHeight = state.current.height
			state.current.height = nativeEvent.layout.height
			reveal(formerHeight)
		},
	}
	return { reportFocus, scrollToPart, scrollProps, contentRef }
}
