import { dirname } from "node:path"
import type { School } from "../context"
import { DAMAGED, DISK_FAULT, DISK_FULL, hasRoom, isDiskFault, isDiskFull } from "../database/faults"

export const TROUBLE_CODES = ["disk_full", "write_failed", "backup_failed"] as const

export interface Trouble {
	code: (typeof TROUBLE_CODES)[number]
	/** Anyone may read this, so it names no path. The log has the details. */
	message: string
}

/** More than any one request writes. */
const PROBE = `create table write_probe as select zeroblob(${2 ** 19}); drop table write_probe`

/** Knows what, if anything, puts the school's data at risk right now. */
export class Health {
	private writeFault: unknown
	private backupFault: unknown

	constructor(private readonly school: School) {
		school.events.on("writeFailed", (error) => {
			if (isDiskFault(error)) this.writeFault = error
		})
		school.events.on("backup", (fault) => (this.backupFault = fault))
	}

	async trouble(): Promise<Trouble | null> {
		const client = this.school.db.$client
		if (!client.memory && !hasRoom(dirname(client.name))) return { code: "disk_full", message: DISK_FULL }
		// A quota or a failing disk does not show in the free space, so only a write tells that it is over.
		if (this.writeFault) {
			try {
				await this.school.write(() => client.exec(PROBE))
				this.writeFault = undefined
			} catch (error) {
				return isDiskFull(error)
					? { code: "disk_full", message: DISK_FULL }
					: { code: "write_failed", message: `The database cannot be written. ${DISK_FAULT}` }
			}
		}
		if (!this.backupFault) return null
		const cause = [DISK_FULL, DISK_FAULT, DAMAGED].find((known) => String(this.backupFault).includes(known))
		return {
			code: "backup_failed",
			message: `The daily backup failed. ${cause ?? "The server's log says why."}`,
		}
	}
}

const watched = new WeakMap<School, Health>()

/** One for each school, so that every page and route tells the same. */
export function healthOf(school: School): Health {
	const health = watched.get(school) ?? new Health(school)
	watched.set(school, health)
	return health
}
