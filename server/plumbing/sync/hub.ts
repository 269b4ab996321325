import { SOCKET_UNAUTHORIZED, type SocketEvent } from "@school-diary/core"
import type { WebSocket } from "ws"
import type { School, Viewer } from "../context"
import { Refusal } from "../http/refusal"
import { EVERYTHING, type Change } from "./changes"
import { followChanges, inSnapshot } from "./memo"
import type { SyncWiring } from "./source"

interface Listener {
	socket: WebSocket
	token: string
	scopes: string[]
}

/** More than a class, and a few milliseconds' work. */
const AT_A_TIME = 50

function eventFor({ key }: Change): SocketEvent["type"] {
	if (key.startsWith("grades:")) return "grade.new"
	return key.startsWith("thread:") ? "message.new" : "changed"
}

/** A change to these views may put the account in other classes. */
function movesAudience({ key }: Change): boolean {
	return key === EVERYTHING || key.startsWith("classes:") || key.startsWith("enrolments:")
}

function send(socket: WebSocket, type: SocketEvent["type"]): void {
	socket.send(JSON.stringify({ type } satisfies SocketEvent))
}

/** Tells open sockets of the rows in `changes` that concern them, whichever process wrote them. */
export class Hub {
	private readonly byScope = new Map<string, Set<Listener>>()
	/** The last change that a sync has brought each device. */
	private readonly syncedTo = new Map<string, number>()
	private readonly untold = new Map<Listener, Change[]>()

	constructor(
		private readonly school: School,
		private readonly wiring: SyncWiring,
	) {
		followChanges(school.db, (changes) => {
			for (const change of changes)
				for (const listener of this.byScope.get(change.scope) ?? [])
					if (!this.untold.get(listener)?.push(change)) this.untold.set(listener, [change])
		})
	}

	join(socket: WebSocket, token: string): void {
		const listener: Listener = { socket, token, scopes: [] }
		socket.once("close", () => {
			this.subscribe(listener, [])
			this.untold.delete(listener)
		})
		if (this.admit(listener, true)) send(socket, "ready")
	}

	noteSync({ deviceId }: Viewer, seq: number): void {
		this.syncedTo.set(deviceId, seq)
	}

	/** Tells the next few sockets, and says whether more are waiting. */
	tellSome(): boolean {
		inSnapshot(this.school, () => {
			let left = AT_A_TIME
			for (const [listener, changes] of this.untold) {
				if (left-- === 0) break
				this.tell(listener, changes)
			}
		})
		return this.untold.size > 0
	}

	private tell(listener: Listener, changes: Change[]): void {
		this.untold.delete(listener)
		const viewer = this.admit(listener, changes.some(movesAudience))
		if (!viewer) return
		const syncedTo = this.syncedTo.get(viewer.deviceId) ?? 0
		const types = new Set(changes.filter(({ seq }) => seq > syncedTo).map(eventFor))
		// Any event makes the phone sync, so the plain one is not sent beside a named one.
		if (types.size > 1) types.delete("changed")
		for (const type of types) send(listener.socket, type)
	}

	/** Checks the token before each delivery, and closes the socket of one that no longer holds. */
	private admit(listener: Listener, refreshScopes: boolean): Viewer | null {
		const { authenticate, contextOf, scopesOf } = this.wiring
		try {
			const viewer = authenticate(this.school, listener.token)
			if (refreshScopes) this.subscribe(listener, scopesOf(contextOf(this.school, viewer)))
			return viewer
		} catch (error) {
			if (!(error instanceof Refusal)) throw error
			if (error.code === "revoked") send(listener.socket, "device.revoked")
			this.subscribe(listener, [])
			listener.socket.close(SOCKET_UNAUTHORIZED, error.code)
			return null
		}
	}

	private subscribe(listener: Listener, scopes: string[]): void {
		for (const scope of listener.scopes) this.byScope.get(scope)?.delete(listener)
		for (const scope of scopes)
			this.byScope.set(scope, (this.byScope.get(scope) ?? new Set<Listener>()).add(listener))
		listener.scopes = scopes
	}
}
