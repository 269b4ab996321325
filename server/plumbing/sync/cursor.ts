import { dateSchema, VIEWS_SHAPE } from "@school-diary/core"
import { z } from "zod"

const pointSchema = z.object({ seq: z.int(), date: dateSchema })

const cursorSchema = z.object({
	epoch: z.string(),
	/** Where the phone's last whole sync ended; null before its first. */
	base: pointSchema.nullable(),
	/** Between pages: where this sync will end, and the last key sent. */
	paging: z.object({ target: pointSchema, after: z.string() }).optional(),
})

const encodedSchema = z.compile(cursorSchema.extend({ shape: z.literal(VIEWS_SHAPE) }))

export type SyncPoint = z.infer<typeof pointSchema>
export type Cursor = z.infer<typeof cursorSchema>

export function encodeCursor(cursor: Cursor): string {
	return Buffer.from(JSON.stringify({ ...cursor, shape: VIEWS_SHAPE })).toString("base64url")
}

/** A cursor that is missing, damaged or from before a restore or an upgrade starts afresh. */
export function decodeCursor(text: string | undefined, epoch: string): Cursor {
	const fresh = { epoch, base: null }
	if (!text) return fresh
	try {
		const cursor = encodedSchema.parse(JSON.parse(Buffer.from(text, "base64url").toString()))
		return cursor.epoch === epoch ? cursor : fresh
	} catch {
		return fresh
	}
}
