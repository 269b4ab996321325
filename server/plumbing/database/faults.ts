import { statfsSync } from "node:fs"

export const DISK_FULL = "The disk is full."
export const DISK_FAULT = "The disk may be full or failing."
export const DAMAGED = "The database is damaged."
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

export function isDamage(error: unknown): boolean {
	return hasCode(error, /^SQLITE_CORRUPT/)
}

/** An error's message, in plain words where it is the disk's or the database's. */
export function explain(error: unknown): string {
	const message = error instanceof Error ? error.message : String(error)
	if (isDiskFull(error)) return DISK_FULL
	if (isDiskFault(error)) return `${DISK_FAULT} (${message})`
	if (isDamage(error)) return DAMAGED
	return hasCode(error, /^SQLITE_NOTADB/) ? NOT_A_SCHOOL : message
}

/** Says what could not be done, and then why. */
export function failure(what: string, cause: unknown): Error {
	return new Error(`${what} ${explain(cause)}`, { cause })
}
