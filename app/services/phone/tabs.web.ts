// Chooses the live tab. A page on plain HTTP has no `navigator.locks`, so the tabs ask each other.
import { SECOND } from "@school-diary/core"
import { NIL } from "uuid"
import { KEY_ROOT } from "../sync/ports"
import { logError } from "./errorLog"
import { isLive, useTab } from "./liveTab"
import { newId } from "./ports"

interface TabMessage {
	type: "whoIsLive" | "live" | "handOver"
	from: string
}

/** Names the live tab. With none it holds the nil id, so that a full storage has room for the next. */
const LIVE_KEY = `${KEY_ROOT}/liveTab`
/** Carries "Use it here" across a reload. */
const WANTED_KEY = `${KEY_ROOT}/wantedHere`
/** A live tab that is silent for this long has crashed, or the browser has frozen it. */
const ANSWER_WAIT = 1.5 * SECOND
/** Longer, so that a live tab that is only reloading keeps its place. */
const WATCH_WAIT = 3 * SECOND

const id = newId()
const channel = new BroadcastChannel(LIVE_KEY)
let timer: ReturnType<typeof setTimeout> | undefined
let isTakingOver = false

const liveId = (): string => localStorage.getItem(LIVE_KEY) ?? NIL
const isReplaced = (): boolean => useTab.getState().state === "replaced"
const say = (type: TabMessage["type"]): void => channel.postMessage({ type, from: id } satisfies TabMessage)

function setLiveId(tabId: string): void {
	try {
		localStorage.setItem(LIVE_KEY, tabId)
	} catch (error) {
		// The "live" message still stops the other tabs.
		void logError(error)
	}
}

function after(delay: number, work: () => void): void {
	clearTimeout(timer)
	timer = setTimeout(work, delay)
}

function goLive(): void {
	clearTimeout(timer)
	isTakingOver = false
	if (isReplaced()) return location.reload()
	setLiveId(id)
	useTab.setState({ state: "live" })
	say("live")
}

/** Goes live once the live tab is gone. A hidden tab waits until it is shown. */
function watchLiveTab(): void {
	after(SECOND, () => {
		if (document.hidden) return watchLiveTab()
		say("whoIsLive")
		after(WATCH_WAIT, () => (document.hidden ? watchLiveTab() : goLive()))
	})
}

function standBack(): void {
	useTab.setState({ state: isLive() || isReplaced() ? "replaced" : "waiting" })
	watchLiveTab()
}

function onMessage({ type, from }: TabMessage): void {
	if (!isLive()) {
		if (type === "live" && !isTakingOver) standBack()
	} else if (type === "handOver") {
		standBack()
		// Through the storage, so that it reaches the other tab after everything that this one wrote.
		setLiveId(from)
	} else if (type === "live" && liveId() !== id) standBack()
	else if (type === "whoIsLive") say("live")
}

function onStorage({ key }: StorageEvent): void {
	if (key !== LIVE_KEY) return
	if (isLive() && liveId() !== id) standBack()
	else if (isTakingOver && liveId() === id) goLive()
}

function onLeaving(): void {
	if (!isLive()) return
	standBack()
	if (liveId() === id) setLiveId(NIL)
}

export function takeOverFromLiveTab(): void {
	if (isReplaced()) {
		// The reload comes first: if it fails for want of a network, the live tab is still there.
		sessionStorage.setItem(WANTED_KEY, "yes")
		return location.reload()
	}
	isTakingOver = true
	say("handOver")
	after(ANSWER_WAIT, goLive)
}

/** Call it before anything reads the storage. */
export function joinTabs(): void {
	useTab.setState({ state: "opening" })
	channel.onmessage = ({ data }: MessageEvent<TabMessage>): void => onMessage(data)
	window.addEventListener("storage", onStorage)
	window.addEventListener("pagehide", onLeaving)
	window.addEventListener("pageshow", ({ persisted }) => persisted && location.reload())

	const isWanted = sessionStorage.getItem(WANTED_KEY) !== null
	sessionStorage.removeItem(WANTED_KEY)
	if (liveId() === NIL) return goLive()
	if (isWanted) return takeOverFromLiveTab()
	say("whoIsLive")
	after(ANSWER_WAIT, goLive)
}
