import { editsIn, EMPTY_LOG, logSchema, toInstant, wholeEntrySchema, type Log } from "@school-diary/core"
import { z } from "zod"
import type { OutboxItem } from "../../sync/queuedWrite"

// Turns what release 0.1.0 stored into today's shapes. Anything else passes through unchanged.

const contentSchema = logSchema
	.pick({ topic: true, topicEditedAt: true, homework: true, homeworkEditedAt: true })
	.extend({ entries: z.array(wholeEntrySchema) })
const packedEntrySchema = z
	.array(z.unknown())
	.length(5)
	.transform(([studentId, attendance, grade, comment, editedAt]): unknown => ({
		studentId,
		attendance,
		grade,
		comment,
		editedAt,
	}))
	.pipe(wholeEntrySchema)
const logViewSchema = contentSchema.extend({ version: z.int(), entries: z.array(packedEntrySchema) })
const draftSchema = z.looseObject({ lesson: z.looseObject({ logVersion: z.int() }), edits: contentSchema })
const logWorkSchema = draftSchema.extend({ shown: contentSchema })

/** An entry had one stamp, which stood for all three of its fields. */
function toLog({ entries, ...texts }: z.infer<typeof contentSchema>): Log {
	return {
		...EMPTY_LOG,
		...texts,
		entries: entries.map((entry) => ({
			...entry,
			attendanceEditedAt: entry.editedAt,
			gradeEditedAt: entry.editedAt,
			commentEditedAt: entry.editedAt,
			isAbsenceOverruled: false,
		})),
	}
}

export function upgradeLogView(stored: unknown, epoch: string): Log {
	return { ...toLog(logViewSchema.parse(stored)), epoch }
}

export function upgradeDraft(stored: unknown): unknown {
	const draft = draftSchema.safeParse(stored).data
	return draft
		? { ...draft, edits: editsIn(toLog(draft.edits)), seenVersion: draft.lesson.logVersion }
		: stored
}

export function upgradeLogWork({ payload, createdAt }: OutboxItem): unknown {
	const work = logWorkSchema.safeParse(payload).data
	if (!work) return payload
	const { edits, shown } = work
	return {
		...work,
		edits: editsIn(toLog(edits)),
		shown: editsIn(toLog(shown)),
		roster: edits.entries.map((entry) => entry.studentId),
		savedAt: toInstant(createdAt),
	}
}
