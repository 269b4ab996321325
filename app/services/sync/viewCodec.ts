import { splitViewKey, VIEW_FORMAT, VIEWS, type ViewKind } from "@school-diary/core"
import { z } from "zod"
import type { Codec } from "./persistedMap"

export interface StoredView {
	data: unknown
	/** Fetched for one screen. Sync does not keep it fresh, and drops it at its next pruning. */
	adHoc?: true
}

const storedSchema = z.object({
	data: z.unknown(),
	adHoc: z.literal(true).optional(),
	format: z.int().default(1),
})

/** For a kind of view that is more than stored and replaced as it comes. */
export interface ViewRules<Data = unknown> {
	pack?(data: Data): unknown
	unpack?(stored: unknown): unknown
	/** Converts what release 0.1.0 stored. `epoch` is that of the last sync. */
	fromFormat1?(stored: unknown, epoch: string): unknown
	/** Whether a reply was overtaken by the one held, and so is dropped. */
	isOlder?(data: Data, held: Data): boolean
	epochOf?(data: Data): string
}

export type RulesByKind = Partial<Record<ViewKind, ViewRules>>

export function rulesOf(rules: RulesByKind, key: string): ViewRules | undefined {
	const kind = splitViewKey(key)?.kind
	return kind && rules[kind]
}

/** Stores views, and checks them as they load. `lastEpoch` is that of the stored cursor. */
export function viewCodec(rules: RulesByKind, lastEpoch: () => string): Codec<StoredView> {
	return {
		encode({ data, adHoc }, key) {
			return { data: rulesOf(rules, key)?.pack?.(data) ?? data, adHoc, format: VIEW_FORMAT }
		},
		decode(stored, key) {
			const kind = splitViewKey(key)?.kind
			const { data, adHoc, format } = storedSchema.parse(stored)
			// A kind that this release has dropped is never read, and the next sync prunes it.
			if (!kind) return { data }
			const current =
				format === 1 ? rules[kind]?.fromFormat1?.(data, lastEpoch()) : rules[kind]?.unpack?.(data)
			return { data: VIEWS[kind].schema.parse(current ?? data), adHoc }
		},
	}
}
