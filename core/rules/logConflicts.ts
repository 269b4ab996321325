import type { Conflict, LogEdit } from "../contract/logs"
import { editsIn, entryIn, heldIn, withValue, type LogContent } from "./logFields"
import type { LogUpdate } from "./logMerge"

export type Disagreement = Pick<Conflict, "kept" | "lost">

/**
 * Where edits met a different value that their teacher had not seen, and which of the two `merged` kept.
 * It is a conflict if that value came from another device.
 */
export function disagreements(
	held: LogContent,
	edits: readonly LogEdit[],
	merged: LogContent,
): Disagreement[] {
	return edits.flatMap((edit) => {
		const { value, editedAt } = heldIn(held, edit)
		if (editedAt === null || editedAt === edit.replaces || value === edit.value) return []
		const kept = heldIn(merged, edit).value
		return { kept: withValue(edit, kept), lost: withValue(edit, kept === value ? edit.value : value) }
	})
}

/**
 * Compares a phone's copy of a log with a restored server's. `lost` is what to send again. `overtaken` are
 * values that a later edit has replaced, which after a restore may never have seen them.
 */
export function compareRestored(
	own: LogContent,
	restored: LogContent,
): { lost: LogUpdate; overtaken: Disagreement[] } {
	const edits = editsIn(own)
	const isLost = (edit: LogEdit): boolean => {
		const { value, editedAt } = heldIn(restored, edit)
		return edit.editedAt === editedAt ? edit.value !== value : edit.editedAt > (editedAt ?? "")
	}
	return {
		lost: {
			edits: edits.filter(isLost),
			roster: own.entries.map((entry) => entry.studentId).filter((id) => !entryIn(restored, id)),
		},
		overtaken: disagreements(
			restored,
			edits.filter((edit) => !isLost(edit)),
			restored,
		),
	}
}
