import { EventEmitter } from "node:events"
import type { Clock, Role } from "@school-diary/core"
import { openDatabase, type Db } from "./database/open"
import { createWriter, type Write } from "./database/writer"
import type { PaymentSettings } from "./paymentSettings"

interface SchoolEvents {
	commit: []
	writeFailed: [error: unknown]
	/** Why the daily backup failed, or null when it is there. */
	backup: [fault: unknown]
}

/** One school's data and clock: what every route and command works on. */
export interface School {
	db: Db
	clock: Clock
	/** Every change to `db` goes through here. */
	write: Write
	payments: PaymentSettings
	/** Tells of this process's own work. */
	events: EventEmitter<SchoolEvents>
}

/** The signed-in account behind a request. */
export interface Viewer {
	no: number
	id: string
	role: Role
	deviceId: string
}

export type SchoolOptions = Partial<Pick<School, "clock" | "payments">>

export function openSchool(
	source: string | Buffer,
	{ clock = (): number => Date.now(), payments = {} }: SchoolOptions = {},
): School {
	const db = openDatabase(source, clock)
	const events = new EventEmitter<SchoolEvents>()
	const commit = createWriter(db, () => events.emit("commit"))
	const write: Write = (job) =>
		commit(job).catch((error: unknown) => {
			events.emit("writeFailed", error)
			throw error
		})
	return { db, clock, payments, events, write }
}

/** Waits for the writes already asked for, then closes the database. */
export async function closeSchool(school: School): Promise<void> {
	await school.write(() => undefined)
	school.db.$client.close()
}
