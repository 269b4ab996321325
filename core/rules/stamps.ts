import { toInstant } from "./time"

// A stamp says when a field was edited. Once settled it is in UTC, so stamps compare as text.

const IN_UTC = /\.\d{3}Z$/

export const EARLIEST_STAMP_TIME = Date.UTC(2000, 0, 1)

/** Earlier than any edit. A value under it fills only what nobody has touched, and loses to whoever does. */
export const FILLER_STAMP = toInstant(EARLIEST_STAMP_TIME - 1)

export function isTouched(stamp: string | null | undefined): boolean {
	return (stamp ?? "") > FILLER_STAMP
}

/** A client's stamp as the server keeps it: no earlier than 2000, and no later than its arrival. */
export function settleStamp(stamp: string, arrivedAt: number): string {
	const time = Date.parse(stamp)
	const settled = Math.max(EARLIEST_STAMP_TIME, Math.min(time, arrivedAt))
	return settled === time && IN_UTC.test(stamp) ? stamp : toInstant(settled)
}

/** The stamp of an edit made at `now`: always later than that of the value it replaces. */
export function stampAfter(replaced: string | null, now: number): string {
	return toInstant(replaced ? Math.max(now, Date.parse(replaced) + 1) : now)
}

export function latestStamp(stamps: readonly (string | null)[]): string | null {
	return stamps.reduce((latest, stamp) => ((stamp ?? "") > (latest ?? "") ? stamp : latest), null)
}
