import { errorSchema, type ErrorCode } from "@school-diary/core"
import { createNanoEvents } from "nanoevents"
import type { z } from "zod"
import type { Call, Transport } from "./ports"

export type FailureCode = ErrorCode | "offline" | "storage_refused" | "unknown"

/** Something that did not work, with a code that the app can put into words. */
export class Failure extends Error {
	constructor(
		readonly code: FailureCode,
		readonly status: number | null = null,
		readonly body: unknown = null,
	) {
		super(code)
	}

	/** Whether the server has refused the call itself, so that sending it again cannot help. */
	get isFinal(): boolean {
		return this.status !== null && this.status < 500 && ![401, 408, 429].includes(this.status)
	}
}

export function toFailure(error: unknown): Failure {
	return error instanceof Failure ? error : new Failure("unknown")
}

const events = createNanoEvents<{ reply: () => void }>()

/** Calls back when any call, of any account, succeeds. Returns what stops that. */
export function onServerReply(listener: () => void): () => void {
	return events.on("reply", listener)
}

/** Makes a call. Anything that is not our API's reply, such as a Wi-Fi login page, counts as no answer. */
export async function ask<Reply>(transport: Transport, call: Call, schema: z.ZodType<Reply>): Promise<Reply> {
	const answer = await transport(call).catch(() => null)
	const reply = answer?.status === 200 ? schema.safeParse(answer.body) : null
	if (reply?.success) {
		events.emit("reply")
		return reply.data
	}
	const refusal = errorSchema.safeParse(answer?.body).data
	throw answer && answer.status >= 400 && refusal
		? new Failure(refusal.code as ErrorCode, answer.status, answer.body)
		: new Failure("offline")
}
