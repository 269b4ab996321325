import type { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"
import { ask, Failure } from "./failure"
import type { Call, Transport } from "./ports"

export type SessionEnd = "expired" | "revoked"

/** One account's line to the server. */
export class Connection {
	/** Whether the last call got no answer. A real request decides this, not the phone's word on its network. */
	readonly store: StoreApi<{ isOffline: boolean }> = createStore(() => ({ isOffline: false as boolean }))
	token: string | null = null
	deviceId: string | null = null

	constructor(
		private readonly transport: Transport,
		private readonly onSessionEnd: (reason: SessionEnd) => void,
	) {}

	/** Writes are blocked while the account is not signed in. */
	requireToken(): string {
		if (this.token === null) throw new Failure("expired", 401)
		return this.token
	}

	async ask<Reply>(call: Call, schema: z.ZodType<Reply>): Promise<Reply> {
		const token = this.requireToken()
		const outcome = await ask(this.transport, { ...call, token }, schema).catch((error: unknown) =>
			error instanceof Failure ? error : Promise.reject(error),
		)
		// An answer that lands after a sign-out, or a new sign-in, is neither stored nor acted on.
		if (this.token !== token) throw new Failure("expired", 401)

		const isOffline = outcome instanceof Failure && (outcome.status ?? 500) >= 500
		if (isOffline !== this.store.getState().isOffline) this.store.setState({ isOffline })
		if (!(outcome instanceof Failure)) return outcome
		if (outcome.status === 401) {
			this.token = null
			this.onSessionEnd(outcome.code === "revoked" ? "revoked" : "expired")
		}
		throw outcome
	}
}
