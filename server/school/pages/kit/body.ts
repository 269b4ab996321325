import type { FastifyRequest } from "fastify"
import type { FileLimits, SentFile } from "./define"
import type { Fields } from "./visit"

export interface Body {
	fields: Fields
	files: SentFile[]
	isTooLarge: boolean
}

const MOST_PARTS = 1000

/** What a form sent. Files past the limit are read and dropped, so that the browser gets to see the refusal. */
export async function readBody(
	request: FastifyRequest,
	limits: FileLimits = { count: 0, bytes: 0 },
): Promise<Body> {
	const body: Body = { fields: { ...(request.body as Fields | undefined) }, files: [], isTooLarge: false }
	if (!request.isMultipart()) return body

	const fields = new Map<string, string | string[]>()
	let room = limits.bytes
	const parts = request.parts({ limits: { fileSize: Infinity, fieldSize: 4096, parts: MOST_PARTS } })
	for await (const part of parts) {
		if (part.type === "field") {
			const earlier = fields.get(part.fieldname)
			fields.set(part.fieldname, earlier ? [earlier, String(part.value)].flat() : String(part.value))
			continue
		}
		const chunks: Buffer[] = []
		for await (const chunk of part.file) if ((room -= chunk.length) >= 0) chunks.push(chunk)
		// A file field that was left empty comes as a file with no name.
		if (!part.filename) continue
		body.isTooLarge ||= room < 0 || body.files.length === limits.count
		if (!body.isTooLarge) body.files.push({ name: part.filename, bytes: Buffer.concat(chunks) })
	}
	return { ...body, fields: Object.fromEntries(fields) }
}
