import {
	logEntrySchema,
	splitViewKey,
	untouchedEntry,
	VIEW_FORMAT,
	VIEWS,
	type Log,
	type LogEntry,
} from "@school-diary/core"
import { z } from "zod"
import { VIEW_UPGRADES } from "../school/logs/format1"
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
const packedLogSchema = z.looseObject({ entries: z.array(z.array(z.unknown())) })

// Entries are most of a teacher's storage. Each is stored as its values alone, up to the last that says anything.
const BLANK_ENTRY = untouchedEntry("")
const ENTRY_FIELDS = [...new Set(["studentId", ...logEntrySchema.keyof().options] as const)]

function packEntry(entry: LogEntry): unknown[] {
	const last = ENTRY_FIELDS.map((field) => entry[field] !== BLANK_ENTRY[field]).lastIndexOf(true)
	return ENTRY_FIELDS.slice(0, last + 1).map((field) => entry[field])
}

function unpackEntry(cells: unknown[]): unknown {
	return { ...BLANK_ENTRY, ...Object.fromEntries(cells.map((cell, index) => [ENTRY_FIELDS[index], cell])) }
}

function unpackLog(data: unknown): unknown {
	const log = packedLogSchema.parse(data)
	return { ...log, entries: log.entries.map(unpackEntry) }
}

/** Stores views, and checks them as they load. `lastEpoch` is that of the stored cursor. */
export function viewCodec(lastEpoch: () => string): Codec<StoredView> {
	return {
		encode({ data, adHoc }, key) {
			const log = splitViewKey(key)?.kind === "log" && (data as Log)
			return {
				data: log ? { ...log, entries: log.entries.map(packEntry) } : data,
				adHoc,
				format: VIEW_FORMAT,
			}
		},
		decode(stored, key) {
			const kind = splitViewKey(key)?.kind
			const { data, adHoc, format } = storedSchema.parse(stored)
			// A kind that this release has dropped is never read, and the next sync prunes it.
			if (!kind) return { data }
			let current = data
			if (format === 1) current = VIEW_UPGRADES[kind]?.(data, lastEpoch()) ?? data
			else if (kind === "log") current = unpackLog(data)
			return { data: VIEWS[kind].schema.parse(current), adHoc }
		},
	}
}
