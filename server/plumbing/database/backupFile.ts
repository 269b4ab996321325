import {
	closeSync,
	existsSync,
	fsyncSync,
	openSync,
	readSync,
	renameSync,
	rmSync,
	writeFileSync,
} from "node:fs"
import { dirname } from "node:path"
import Sqlite from "better-sqlite3"
import { checkInFull } from "./checks"
import { markAsBackup } from "./epoch"
import { DISK_FULL, hasRoom, NOT_A_SCHOOL } from "./faults"
import { migratedTo, refuseIfNewer } from "./migrate"

/** This byte of SQLite's header is 2 in a file that keeps a write-ahead log, and 1 in one that stands alone. */
const WRITE_VERSION_AT = 18

function withDescriptor(path: string, flags: string, use: (descriptor: number) => unknown): void {
	const descriptor = openSync(path, flags)
	try {
		use(descriptor)
	} finally {
		closeSync(descriptor)
	}
}

/**
 * Whether this is a checked backup that has not been opened as a school, which would give it a log.
 * Not for a file that this process has open: closing any descriptor of it drops SQLite's locks.
 */
export function isUnopenedBackup(file: string): boolean {
	const byte = Buffer.alloc(1)
	withDescriptor(file, "r", (descriptor) => readSync(descriptor, byte, 0, 1, WRITE_VERSION_AT))
	return byte[0] === 1
}

function checkAndMark(file: string): void {
	const copy = new Sqlite(file, { fileMustExist: true })
	try {
		copy.pragma("cache_size = -64000")
		const stamp = migratedTo(copy)
		if (stamp === null) throw new Error(NOT_A_SCHOOL)
		refuseIfNewer(stamp)
		checkInFull(copy)
		copy.pragma("journal_mode = DELETE")
		markAsBackup(copy)
	} finally {
		copy.close()
	}
}

/** Has `fill` write a copy of a school, which gets its name only once it is checked, marked and on disk. */
export function writeCheckedCopy(file: string, fill: (partial: string) => void): void {
	const partial = `${file}.partial-${process.pid}`
	try {
		fill(partial)
		checkAndMark(partial)
		withDescriptor(partial, "r+", fsyncSync)
		renameSync(partial, file)
		if (process.platform !== "win32") withDescriptor(dirname(file), "r", fsyncSync)
	} finally {
		for (const ending of ["", "-journal", "-wal", "-shm"]) rmSync(partial + ending, { force: true })
	}
}

/** Copies the school as it is at one moment. Other processes go on writing meanwhile. */
export function writeBackup(client: Sqlite.Database, file: string): void {
	if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`)
	if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`)
	const count = (name: string): number => Number(client.pragma(name, { simple: true }))
	// Finding this out by filling the disk would fail the teachers' saves too.
	if (!hasRoom(dirname(file), (count("page_count") - count("freelist_count")) * count("page_size")))
		throw new Error(DISK_FULL)
	writeCheckedCopy(file, (partial) => {
		writeFileSync(partial, "", { mode: 0o600 })
		client.prepare("vacuum into ?").run(partial)
	})
}
