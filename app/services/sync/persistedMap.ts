import { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"
import { Failure } from "./failure"
import type { KeyValueStorage, Ports } from "./ports"

export type Contents<Value> = Readonly<Partial<Record<string, Value>>>

/** How a value is turned into what is stored as JSON, and back. `decode` throws on what it cannot read. */
export interface Codec<Value> {
	encode?: (value: Value, key: string) => unknown
	decode: (stored: unknown, key: string) => Value
}

export function checkedBy<Value>(schema: z.ZodType<Value>): Codec<Value> {
	return { decode: (stored) => schema.parse(stored) }
}

/** Values under one storage prefix, a key each, mirrored in a store that screens read without waiting. */
export class PersistedMap<Value> {
	readonly store: StoreApi<Contents<Value>> = createStore(() => ({}))
	private lastWrite: Promise<unknown> = Promise.resolve()

	constructor(
		private readonly storage: KeyValueStorage,
		private readonly prefix: string,
		private readonly codec: Codec<Value>,
		private readonly logError: Ports["logError"],
	) {}

	/** Returns the keys that could not be read. Their values stay in the storage, and hold nothing else up. */
	async load(allKeys: readonly string[]): Promise<string[]> {
		const keys = allKeys.filter((key) => key.startsWith(this.prefix))
		const stored = keys.length > 0 ? await this.storage.multiGet(keys) : []
		const values = stored.map(([fullKey, text]) => {
			const key = fullKey.slice(this.prefix.length)
			try {
				return [key, this.codec.decode(JSON.parse(text ?? ""), key)] as const
			} catch (cause) {
				this.logError(new Error(`The stored ${fullKey} cannot be read`, { cause }))
				return [key, undefined] as const
			}
		})
		this.setInMemory(values)
		return values.flatMap(([key, value]) => (value === undefined ? key : []))
	}

	get(key: string): Value | undefined {
		return this.store.getState()[key]
	}

	keys(): string[] {
		return Object.keys(this.store.getState())
	}

	/** Undefined removes a key. */
	setInMemory(changes: readonly (readonly [string, Value | undefined])[]): void {
		if (changes.length === 0) return
		const merged = Object.entries({ ...this.store.getState(), ...Object.fromEntries(changes) })
		this.store.setState(Object.fromEntries(merged.filter(([, value]) => value !== undefined)), true)
	}

	/** Changes the storage alone. Writes land in the order that they were asked for. */
	persist(key: string, value: Value | undefined): Promise<void> {
		const done = this.lastWrite.then(() =>
			value === undefined
				? this.storage.removeItem(this.prefix + key)
				: this.storage.setItem(this.prefix + key, JSON.stringify(this.codec.encode?.(value, key) ?? value)),
		)
		this.lastWrite = done.catch(this.logError)
		return done.catch(() => Promise.reject(new Failure("storage_refused")))
	}

	/** Shows the value at once, and rejects if it does not reach the storage. */
	setOrThrow(key: string, value: Value | undefined): Promise<void> {
		this.setInMemory([[key, value]])
		return this.persist(key, value)
	}

	/** Shows the value at once, and resolves to whether it also reached the storage. */
	set(key: string, value: Value | undefined): Promise<boolean> {
		return isStored(this.setOrThrow(key, value))
	}

	async clear(isKept: (key: string) => boolean = (): boolean => false): Promise<void> {
		this.setInMemory(this.keys().flatMap((key) => (isKept(key) ? [] : [[key, undefined] as const])))
		await this.lastWrite
		for (const fullKey of await this.storage.getAllKeys()) {
			const key = fullKey.slice(this.prefix.length)
			if (fullKey.startsWith(this.prefix) && !isKept(key)) await this.persist(key, undefined)
		}
	}
}

export function valuesOf<Value>(contents: Contents<Value>): Value[] {
	return Object.values(contents) as Value[]
}

/** Whether a write went through. The map has logged the cause of one that did not. */
export function isStored(write: Promise<void>): Promise<boolean> {
	return write.then(
		() => true,
		() => false,
	)
}
