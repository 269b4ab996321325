import { statfsSync } from "node:fs"

export const DISK_FULL = "The disk is full."
export const NOT_A_SCHOOL = "It is not a School Diary backup or database, or is damaged."
/** With less than this left, the next few saves would fail. */
const SPARE_BYTES = 2 ** 20

export function hasRoom(folder: string, bytes = 0): boolean {
	const { bavail, bsize } = statfsSync(folder)
	return bavail * bsize >= bytes + SPARE_BYTES
}

function hasCode(error: unknown, codes: RegExp): boolean {
	return error instanceof Error && "code" in error && codes.test(String(error.code))
}

export function isDiskFull(error: unknown): boolean {
	return hasCode(error, /^(SQLITE_FULL|ENOSPC)$/)
}

export function isDiskFault(error: unknown): boolean {
	return isDiskFull(error) || hasCode(error, /^SQLITE_(IOERR|READONLY)/)
}

/** Says what could not be done, and then why. */
export function failure(what: string, cause: unknown): Error {
	let why = cause instanceof Error ? cause.message : String(cause)
	if (isDiskFull(cause)) why = DISK_FULL
	else if (isDiskFault(cause)) why = `The disk may be full or failing (${why}).`
	else if (hasCode(cause, /^SQLITE_CORRUPT/)) why = `The database is damaged (${why}).`
	else if (hasCode(cause, /^SQLITE_NOTADB/)) why = NOT_A_SCHOOL
	return new Error(`${what} ${why}`, { cause })
}
