import { MINUTE, SECOND } from "@school-diary/core"
import { serverAddress } from "../services/phone/serverAddress"
import type { SyncEngine } from "../services/sync/syncEngine"

const LONGEST_RECONNECT_WAIT = 30 * SECOND
/** A socket can die without closing, so a pull now and then stands behind it. */
const SAFETY_PULL_EVERY = 5 * MINUTE

/** Keeps an account's socket open, and pulls whenever it speaks or fails. Returns what stops it. */
export function listenLive(engine: SyncEngine): () => void {
	let socket: WebSocket
	let failures = 0
	let reconnect: ReturnType<typeof setTimeout> | undefined

	function connect(): void {
		socket = new WebSocket(`${serverAddress()?.replace(/^http/, "ws")}/ws`)
		socket.onopen = (): void => socket.send(JSON.stringify({ token: engine.connection.token }))
		// The pull also learns of a revocation, by its 401.
		socket.onmessage = (): void => {
			failures = 0
			void engine.pull()
		}
		socket.onclose = (): void => {
			void engine.pull()
			// Spread out, so that a restarted server does not meet every phone in the same instant.
			const wait = Math.min(LONGEST_RECONNECT_WAIT, SECOND * 2 ** failures++) * (0.5 + Math.random() / 2)
			reconnect = setTimeout(connect, wait)
		}
	}

	connect()
	const safetyPull = setInterval(() => void engine.pull(), SAFETY_PULL_EVERY)
	return () => {
		clearInterval(safetyPull)
		clearTimeout(reconnect)
		socket.onclose = null
		socket.close()
	}
}
