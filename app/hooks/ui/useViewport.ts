import { createNanoEvents, type Emitter } from "nanoevents"
import { createContext, useLayoutEffect, useRef, useState, type RefObject } from "react"
import { Dimensions, type ScrollView, type View } from "react-native"

/** What shows of a screen that scrolls, for the long lists in it. */
export interface Viewport {
	/** `drawn` comes before the paint, when the page has opened or one of its lists has grown. */
	events: Emitter<{ drawn: () => void; scrolled: () => void }>
	reportOffset: (offset: number) => void
	/** How much shows below a part's top, which is `leastTop` or more down the page. Negative if it is out of view. */
	roomFrom: (part: View, leastTop: number) => number
}

export const ScreenViewport = createContext<Viewport | null>(null)

export function useViewport(
	scrollerRef: RefObject<ScrollView | null>,
	contentRef: RefObject<View | null>,
): Viewport {
	const [events] = useState<Viewport["events"]>(createNanoEvents)
	const scrolled = useRef(0)
	useLayoutEffect(() => events.emit("drawn"), [events])

	function reportOffset(offset: number): void {
		scrolled.current = offset
		events.emit("scrolled")
	}

	function roomFrom(part: View, leastTop: number): number {
		// As a screen opens, its lists' effects run before it has its refs. They ask again at `drawn`.
		if (!contentRef.current) return -Infinity
		const height = scrollerRef.current?.getNativeScrollRef()?.clientHeight
		// A phone may not have laid the screen out yet.
		if (!height) return Dimensions.get("window").height - leastTop
		// A phone's measurements may lag behind its scrolling, so a part is placed within the page.
		const top = part.getBoundingClientRect().top - contentRef.current.getBoundingClientRect().top
		return scrolled.current + height - top
	}

	return { events, reportOffset, roomFrom }
}
