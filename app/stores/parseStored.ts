import type { z } from "zod"
import { logError } from "../services/phone/errorLog"

/** Null if nothing is stored, or if it cannot be read. The log gets only the key, since the text may be a secret. */
export function parseStored<Value>(key: string, text: string | null, schema: z.ZodType<Value>): Value | null {
	try {
		return text === null ? null : schema.parse(JSON.parse(text))
	} catch {
		void logError(new Error(`The stored ${key} cannot be read`))
		return null
	}
}
