import { createStore, type StoreApi } from "zustand/vanilla"
import type { KeyValueStorage } from "./ports"

export type Contents<Value> = Readonly<Partial<Record<string, Value>>>

/** How a value is turned into what is stored as JSON, and back. */
export interface Packing<Value> {
	pack: (value: Value, key: string) => unknown
	unpack: (stored: unknown, key: string) => Value
}

/** Values under one storage prefix, a key each, mirrored in a store that screens read without waiting. */
export class Shelf<Value> {
	readonly store: StoreApi<Contents<Value>> = createStore(() => ({}))
	private lastWrite: Promise<unknown> = Promise.resolve()

	constructor(
		private readonly storage: KeyValueStorage,
		private readonly prefix: string,
		private readonly packing: Packing<Value> = {
			pack: (value) => value,
			unpack: (stored) => stored as Value,
		},
	) {}

	async load(allKeys: readonly string[]): Promise<void> {
		const keys = allKeys.filter((key) => key.startsWith(this.prefix))
		const stored = keys.length > 0 ? await this.storage.multiGet(keys) : []
		this.show(
			stored.map(([fullKey, text]) => {
				const key = fullKey.slice(this.prefix.length)
				return [key, text === null ? undefined : this.packing.unpack(JSON.parse(text), key)]
			}),
		)
	}

	get(key: string): Value | undefined {
		return this.store.getState()[key]
	}

	keys(): string[] {
		return Object.keys(this.store.getState())
	}

	/** Changes the mirror alone. Undefined removes a key. */
	show(changes: readonly (readonly [string, Value | undefined])[]): void {
		if (changes.length === 0) return
		const merged = Object.entries({ ...this.store.getState(), ...Object.fromEntries(changes) })
		this.store.setState(Object.fromEntries(merged.filter(([, value]) => value !== undefined)), true)
	}

	/** Changes the storage alone. Writes land in the order that they were asked for. */
	write(key: string, value: Value | undefined): Promise<void> {
		const done = this.lastWrite.then(() =>
			value === undefined
				? this.storage.removeItem(this.prefix + key)
				: this.storage.setItem(this.prefix + key, JSON.stringify(this.packing.pack(value, key))),
		)
		this.lastWrite = done.catch(() => undefined)
		return done
	}

	/** Shows the value at once, and resolves to whether it also reached the storage. */
	async set(key: string, value: Value | undefined): Promise<boolean> {
		this.show([[key, value]])
		return this.write(key, value).then(
			() => true,
			() => false,
		)
	}

	async clear(): Promise<void> {
		this.store.setState({}, true)
		await this.lastWrite
		for (const key of await this.storage.getAllKeys()) {
			if (key.startsWith(this.prefix)) await this.write(key.slice(this.prefix.length), undefined)
		}
	}
}

export function valuesOf<Value>(contents: Contents<Value>): Value[] {
	return Object.values(contents) as Value[]
}
