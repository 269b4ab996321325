import { SECOND, SOCKET_UNAUTHORIZED, socketHelloSchema } from "@school-diary/core"
import type { RawData, WebSocket } from "ws"
import type { School } from "../context"
import type { Api } from "../http/api"
import { repeatWhileOpen, runLogged } from "../http/repeat"
import type { Hub } from "./hub"
import type { Line } from "./line"

const HELLO_WAIT = 10 * SECOND
/** How soon a change made by a command, in another process, is noticed. */
const POLL_EVERY = SECOND / 2
/** How long events give way to syncs, which bring the news themselves. */
const SYNCS_FIRST = 2 * SECOND
const PING_EVERY = 30 * SECOND

function tokenOf(message: RawData): string {
	try {
		return socketHelloSchema.parse(JSON.parse(String(message))).token
	} catch {
		return ""
	}
}

/** Keeps proxies from closing a quiet socket, and ends one whose phone has gone. */
function keepAlive(socket: WebSocket): void {
	let answered = true
	socket.on("pong", () => (answered = true))
	const timer = setInterval(() => {
		if (!answered) return socket.terminate()
		answered = false
		socket.ping()
	}, PING_EVERY)
	socket.once("close", () => clearInterval(timer))
}

export function socketRoute(api: Api, school: School, hub: Hub, line: Line): void {
	let isInLine = false
	/** One event then tells a phone of all the saves that came together. */
	async function broadcastInTurn(): Promise<void> {
		if (isInLine) return
		isInLine = true
		const deadline = performance.now() + SYNCS_FIRST
		try {
			do await line.lastTurn(deadline)
			while (school.db.$client.open && hub.tellSome())
		} finally {
			isInLine = false
		}
	}
	school.events.on("commit", () => void runLogged(api, broadcastInTurn))
	repeatWhileOpen(api, POLL_EVERY, broadcastInTurn)

	// Public because a browser cannot set a header on a socket: the first message signs it in.
	api.get("/ws", { websocket: true, config: { access: "public" }, schema: { hide: true } }, (socket) => {
		const silence = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED, "expired"), HELLO_WAIT)
		socket.once("close", () => clearTimeout(silence))
		socket.once("message", (message) => {
			clearTimeout(silence)
			void runLogged(api, () => hub.join(socket, tokenOf(message)))
		})
		keepAlive(socket)
	})
}
