import type { Clock } from "@school-diary/core"

/** The part of AsyncStorage that the engine uses. One key is written at a time, since `multiSet` is not atomic. */
export interface KeyValueStorage {
	getAllKeys: () => Promise<readonly string[]>
	multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>
	setItem: (key: string, value: string) => Promise<void>
	removeItem: (key: string) => Promise<void>
}

export interface Call {
	method: "GET" | "POST" | "PUT" | "DELETE"
	path: string
	body?: object
	token?: string
}

/** Resolves with any HTTP answer, and rejects when none comes in time. */
export type Transport = (call: Call) => Promise<{ status: number; body: unknown }>

/** All that the engine needs of a phone, so that a simulation can stand in for one. */
export interface Ports {
	storage: KeyValueStorage
	transport: Transport
	clock: Clock
	/** Returns what cancels the wait. */
	after: (delay: number, work: () => void) => () => void
	newId: () => string
	/** Takes what nobody expected to go wrong. */
	logError: (error: unknown) => void
}

/** Every storage key starts with the number of its format. */
export const KEY_ROOT = "sd1"
