import { lessonSchema, logEditSchema, type LogEdit, type RosterMember } from "@school-diary/core"
import { z } from "zod"
import type { PersistedMap } from "../../sync/persistedMap"
import type { SyncEngine } from "../../sync/syncEngine"
import type { LogNotice } from "./logNotices"

/** What the teacher has changed in a log since its last Save. */
export const draftSchema = z.object({
	/** As it was on screen, since the office may take the lesson off the teacher's days. */
	lesson: lessonSchema,
	edits: z.array(logEditSchema),
	/** The server's version of the log when the draft began. */
	seenVersion: z.int(),
})

export const logWorkSchema = draftSchema.extend({
	roster: z.array(z.string()),
	savedAt: z.string(),
	/** Of the students marked, by id, in case the office takes one off the roster. */
	names: z.record(z.string(), z.string()),
	/** The whole log as the teacher saw it on saving. Null for what the phone itself sends again after a restore. */
	shown: z.array(logEditSchema).nullable(),
})

export type Draft = z.infer<typeof draftSchema>
export type LogWork = z.infer<typeof logWorkSchema>

export const LOG_WRITE_KIND = "lessonLog"

/** An engine that also keeps drafts and notices, both by lesson. */
export interface LogEngine extends SyncEngine {
	readonly drafts: PersistedMap<Draft>
	readonly notices: PersistedMap<LogNotice>
}

export function namesIn(edits: readonly LogEdit[], roster: readonly RosterMember[]): LogWork["names"] {
	const marked = roster.filter(({ studentId }) => edits.some((edit) => edit.studentId === studentId))
	return Object.fromEntries(marked.map(({ studentId, displayName }) => [studentId, displayName]))
}
