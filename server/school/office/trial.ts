import { createHash, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { isDeepStrictEqual } from "node:util"
import type { School } from "../../plumbing/context"
import { rehearse, type Rehearsal, type Staging } from "../../plumbing/database/rehearsal/rehearse"
import { changesSince, touchAll } from "../../plumbing/sync/changes"
import { changes } from "../../plumbing/sync/tables"
import { finals } from "../grades/tables"
import { entries, entryHistory, saves } from "../lessons/tables"
import { messages } from "../messages/tables"
import { notifications } from "../notifications/tables"
import { invoices } from "../tuition/tables"
import { ImportContext } from "./load/context"
import { loadSheets } from "./load/sheets"
import { watch, type Meanwhile } from "./meanwhile"
import type { NewAccounts } from "./newAccounts"
import { Problems } from "./problems"
import type { ChangeLog } from "./report/changeLog"
import type { Sheets } from "./sheets/rows"
import { imports, officeRecord } from "./tables"

/** Thrown to take back what was being stored. */
class Overtaken extends Error {}

const LESSONS_AT_ONCE = 5000
/** Long enough for a server that waits for the write lock to try again. */
const GIVE_WAY_MS = 50

function stagingFor(sheets: Sheets, now: number): Staging {
	const history = [entries, entryHistory, saves, messages, notifications]
	const unwritten = [
		...(sheets.finals.length + sheets.renames.length === 0 ? [finals] : []),
		...(sheets.invoices.length === 0 ? [invoices] : []),
	]
	const lessons = {
		// Between imports, a lesson is only saved or removed.
		telltales: ["version", "retired"],
		// As a timetable leaves them that was loaded and taken back.
		dormancy: { values: { retired: 1, cancelled_at: now }, rowsAtOnce: LESSONS_AT_ONCE },
	}
	return { inPlace: [...history, officeRecord, ...unwritten], scratch: [changes], wholesale: { lessons } }
}

/** The sheets, loaded into a private snapshot of the school. Nobody waits for it, and it can then be stored at once. */
export class Trial {
	readonly problems: Problems
	readonly changes: ChangeLog
	private readonly meanwhile: Meanwhile
	private readonly rehearsal: Rehearsal<{ log: ChangeLog; touched: ReturnType<typeof changesSince> }>

	constructor(
		private readonly school: School,
		sheets: Sheets,
		readingProblems: Problems,
		accounts: NewAccounts,
	) {
		this.problems = new Problems(readingProblems)
		this.meanwhile = watch(school)
		this.rehearsal = rehearse(school.db, stagingFor(sheets, school.clock()), () => {
			const context = new ImportContext(school, this.problems)
			loadSheets(context, sheets, accounts)
			return { log: context.changes, touched: changesSince(school.db, 0) }
		})
		this.changes = this.rehearsal.result.log
	}

	get fingerprint(): string {
		return createHash("sha256").update(this.changes.digest).update(this.problems.doubts.digest).digest("hex")
	}

	/** Stores all of it, or nothing if others have since changed what it rests on. Says which. */
	async store(beforeCommit: (importId: string) => void): Promise<boolean> {
		const { school, rehearsal, meanwhile } = this
		if (!rehearsal.hasChanges) return true
		try {
			for (const prepare of rehearsal.preparations) {
				await school.write(() => {
					if (meanwhile.overturnsAll()) throw new Overtaken()
					meanwhile.ignore(prepare)
				})
				await sleep(GIVE_WAY_MS)
			}
			await school.write(() => {
				if (meanwhile.overturnsAll() || rehearsal.isOutdated()) throw new Overtaken()
				const grounds = meanwhile.grounds()
				rehearsal.apply()
				if (!isDeepStrictEqual(grounds, meanwhile.grounds())) throw new Overtaken()

				touchAll(school.db, rehearsal.result.touched)
				const id = randomUUID()
				school.db.insert(imports).values({ id, storedAt: school.clock() }).run()
				beforeCommit(id)
			})
			return true
		} catch (error) {
			if (error instanceof Overtaken) return false
			throw error
		}
	}

	discard(): void {
		this.rehearsal.discard()
	}
}
