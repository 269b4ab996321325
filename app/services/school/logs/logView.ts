import { logEntrySchema, untouchedEntry, type Log, type LogEntry } from "@school-diary/core"
import { z } from "zod"
import type { ViewRules } from "../../sync/viewCodec"
import { upgradeLogView } from "./format1"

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

export const logViewRules: ViewRules<Log> = {
	pack: (log) => ({ ...log, entries: log.entries.map(packEntry) }),
	unpack: unpackLog,
	fromFormat1: upgradeLogView,
	isOlder: (log, held) => log.epoch === held.epoch && log.version < held.version,
	epochOf: (log) => log.epoch,
}
