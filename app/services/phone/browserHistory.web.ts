// Keeps one entry in the browser's history for each step that Back can take in the app. An entry holds only its
// number, at the app's one address, so the history names nobody and can reopen no screen. One entry that is put back
// after each press would not do: Chrome's Back skips entries that a page adds without a tap.
import { SECOND } from "@school-diary/core"
import type { BackLayer } from "../../types/navigation"

const layers: BackLayer[] = []
const entryDepth = (): number => Number(history.state?.backDepth) || 0

let shown = entryDepth()
/** The last entry that Forward is known to reach. */
let furthest = shown
/** Presses of Back that the app has yet to follow. */
let presses = 0
/** Set while a move of our own is under way, which is no press of Back. */
let ownMove: ReturnType<typeof setTimeout> | undefined
let nextStep: ReturnType<typeof setTimeout> | undefined

function moveTo(depth: number): void {
	ownMove = setTimeout(() => {
		// The browser has dropped that entry, so this one takes its place.
		history.replaceState({ backDepth: depth }, "")
		furthest = depth
		onMoved()
	}, 2 * SECOND)
	history.go(depth - shown)
}

function step(): void {
	if (presses > 0) {
		presses -= 1
		layers.find((layer) => layer.depth() > 0)?.goBack()
		return matchHistory()
	}
	const wanted = layers.reduce((sum, layer) => sum + layer.depth(), 0)
	if (ownMove !== undefined || wanted === shown) return
	if (wanted <= furthest) return moveTo(wanted)
	while (shown < wanted) history.pushState({ backDepth: ++shown }, "")
	furthest = shown
}

function onMoved(): void {
	if (ownMove === undefined) presses += Math.max(0, shown - entryDepth())
	clearTimeout(ownMove)
	ownMove = undefined
	shown = entryDepth()
	furthest = Math.max(furthest, shown)
	matchHistory()
}

/** Call it when a layer's depth changes. It acts once React has drawn the change. */
export function matchHistory(): void {
	clearTimeout(nextStep)
	nextStep = setTimeout(step)
}

/** The newest layer gets Back first. Returns the way to remove it. */
export function addBackLayer(layer: BackLayer): () => void {
	layers.unshift(layer)
	matchHistory()
	return () => {
		layers.splice(layers.indexOf(layer), 1)
		matchHistory()
	}
}

window.addEventListener("popstate", onMoved)
// After a reload the app starts at its first screen, and the entries from before are left over.
matchHistory()
