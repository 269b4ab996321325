import { z } from "zod"

export const LOCALES = ["ru", "uz", "en"] as const
export const QUARTERS = ["q1", "q2", "q3", "q4"] as const
export const TERMS = [...QUARTERS, "year"] as const

export const idSchema = z.guid()
/** A school day, `2027-01-11`. */
export const dateSchema = z.iso.date()
/** A moment in ISO 8601, with `Z` or an offset. */
export const instantSchema = z.iso.datetime({ offset: true })
/** A bell time in school time, `08:30`. */
export const clockTimeSchema = z.iso.time({ precision: -1 })
export const localeSchema = z.enum(LOCALES)
export const quarterSchema = z.enum(QUARTERS)
export const termSchema = z.enum(TERMS)
export const gradeSchema = z.int().min(2).max(5)

export const idParamsSchema = z.object({ id: idSchema })
/** Today by default. */
export const dateQuerySchema = z.object({ date: dateSchema.optional() })
export const okSchema = z.object({ ok: z.literal(true) })
export const errorSchema = z.object({ code: z.string(), message: z.string() })
/** A refusal that says in how many seconds to try again. */
export const waitSchema = errorSchema.extend({ retryAfter: z.int().positive() })

/** A long list comes newest first. `next` is the `before` that gives its following page, or null at the end. */
export const pageQuerySchema = z.object({ before: z.coerce.number().int().positive().optional() })
export const pageSchema = z.object({ next: z.int().nullable() })

export type Locale = z.infer<typeof localeSchema>
export type Quarter = z.infer<typeof quarterSchema>
export type Term = z.infer<typeof termSchema>

export type CommonErrorCode =
	| "invalid_request"
	| "expired"
	| "revoked"
	| "forbidden"
	| "not_found"
	| "too_large"
	| "rate_limited"
	| "internal"
