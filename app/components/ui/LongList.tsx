import {
	Children,
	startTransition,
	use,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from "react"
import { Dimensions, Platform, StyleSheet, View } from "react-native"
import { TARGET } from "../../helpers/theme"
import { ScreenViewport } from "../../hooks/ui/useViewport"

export interface LongListProps {
	/** A usual row's. It is only a guess, since what has been drawn is measured. */
	rowHeight: number
	/** So many rows are drawn whatever shows, for a screen that opens or moves its focus further down. */
	atFirst?: number
	children: ReactNode
}

const SCREENS_AHEAD = 2

/**
 * Rows in a `Screen`, drawn as far as it shows before its first paint, and then kept ahead of the scrolling. A drawn
 * row stays, with its focus and state. Unlike a `FlatList`, several can share a screen, and lie in cards or each other.
 */
export function LongList({ rowHeight, atFirst = 0, children }: LongListProps): ReactElement {
	const viewport = use(ScreenViewport)
	const events = viewport?.events
	const rest = useRef<View>(null)
	const [reached, setReached] = useState({ count: 0, of: Infinity })
	const rows = Children.toArray(children)
	// New rows may stand above the drawn ones, which must not be pushed out.
	const added = Math.max(0, rows.length - reached.of)
	const count = viewport ? Math.max(reached.count + added, atFirst) : rows.length
	const undrawn = Math.max(0, rows.length - count)

	function draw(screensAhead: number): void {
		if (!rest.current || !viewport) return
		const ahead = screensAhead * Dimensions.get("window").height
		const room = viewport.roomFrom(rest.current, count * TARGET) + ahead
		const needed = count + Math.ceil(room / rowHeight)
		if (room > 0) setReached((held) => ({ count: Math.max(held.count, needed), of: rows.length }))
	}

	const drawOnEvent = useEffectEvent(draw)
	useLayoutEffect(() => events?.on("drawn", () => drawOnEvent(0)), [events])
	useLayoutEffect(() => events?.on("scrolled", () => drawOnEvent(SCREENS_AHEAD)), [events])
	useLayoutEffect(() => events?.emit("drawn"), [events, undrawn])

	return (
		<>
			{rows.slice(0, count)}
			{undrawn > 0 && (
				<View
					ref={rest}
					onLayout={() => startTransition(() => draw(SCREENS_AHEAD))}
					style={[styles.rest, { height: undrawn * rowHeight }]}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	// A browser would keep this space in place as rows fill it, and so scroll past them all.
	rest: { ...Platform.select<object>({ web: { overflowAnchor: "none" } }) },
})
