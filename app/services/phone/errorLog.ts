import { z } from "zod"
import { create } from "zustand"
import { coalesce } from "../sync/coalesce"
import { Failure } from "../sync/failure"
import { KEY_ROOT } from "../sync/ports"
import { whenLive } from "./liveTab"
import { readStored } from "./readStored"
import { storage } from "./storage"

const KEY = `${KEY_ROOT}/errors`
const LIMITS = { entries: 20, message: 300, stack: 1500 }
/** Tokens and hashes are at least this long. Ids, which help to find a fault, are shorter. */
const SECRET = /[\w-]{43,}/g

const entrySchema = z.object({ time: z.number(), message: z.string(), stack: z.string() })
export type LoggedError = z.infer<typeof entrySchema>

/** What nobody expected to go wrong, newest first. It leaves the phone only if the user shares it. */
export const useErrorLog = create<{ entries: LoggedError[] }>(() => ({ entries: [] }))

let isLoaded = false

/** An error that repeats keeps one place, so that it cannot push the others out. */
function setEntries(entries: LoggedError[]): void {
	const isFirst = (entry: LoggedError): boolean =>
		entry === entries.find(({ message, stack }) => message === entry.message && stack === entry.stack)
	useErrorLog.setState({ entries: entries.filter(isFirst).slice(0, LIMITS.entries) })
}

/** Puts the stored errors after those of this launch. Only the console is left to hear of its own failure. */
export async function loadErrorLog(): Promise<void> {
	await whenLive()
	try {
		const stored = isLoaded ? null : await readStored(KEY)
		if (isLoaded) return
		isLoaded = true
		setEntries([...useErrorLog.getState().entries, ...entrySchema.array().parse(JSON.parse(stored ?? "[]"))])
	} catch (error) {
		console.error(error)
	}
}

const storeErrorLog = coalesce(async () => {
	await loadErrorLog()
	if (!isLoaded) return
	const { entries } = useErrorLog.getState()
	await (entries.length > 0 ? storage.setItem(KEY, JSON.stringify(entries)) : storage.removeItem(KEY)).catch(
		console.error,
	)
})

/** Resolves once the storage has answered, and never rejects. */
export function logError(error: unknown): Promise<void> {
	console.error(error)
	const message = String(error)
	const stack = (error instanceof Error && error.stack?.replace(message, "").replace(/^\s+/gm, "")) || ""
	setEntries([
		{
			time: Date.now(),
			message: message.replace(SECRET, "…").slice(0, LIMITS.message),
			stack: stack.replace(SECRET, "…").slice(0, LIMITS.stack),
		},
		...useErrorLog.getState().entries,
	])
	return storeErrorLog()
}

/** A `Failure`, such as no network or the server's refusal, is part of normal life. */
export function logUnlessExpected(error: unknown): void {
	if (!(error instanceof Failure)) void logError(error)
}

export function clearErrorLog(): Promise<void> {
	isLoaded = true
	setEntries([])
	return storeErrorLog()
}

export function errorLogAsText(): string {
	const { entries } = useErrorLog.getState()
	return entries
		.map(({ time, message, stack }) => `${new Date(time).toISOString()} ${message}\n${stack}`)
		.join("\n\n")
}
