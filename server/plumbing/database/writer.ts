import Sqlite from "better-sqlite3"
import { atNextLull } from "./lull"
import type { Db } from "./open"

/** Runs `job` all or nothing, and resolves once its changes are on disk. The job must not await. */
export type Write = <Result>(job: () => Result) => Promise<Result>

interface Waiting {
	/** Does the work, and returns what tells the caller of it. */
	run: () => () => void
	reject: (error: unknown) => void
}

const LOCK_RETRY_MS = 20
/** The longest that a job waits while others keep arriving to join it. */
const GATHER_MS = 20

/**
 * Jobs that arrive together share one transaction, and so one sync to disk; each has its own savepoint.
 * While another process holds the write lock, jobs wait and reads go on.
 */
export function createWriter(db: Db, onCommit: () => void): Write {
	let queue: Waiting[] = []
	const inSavepoint = db.$client.transaction((job: Waiting) => job.run())
	const inTransaction = db.$client.transaction((jobs: Waiting[]) =>
		jobs.map((job): (() => void) => {
			try {
				return inSavepoint(job)
			} catch (error) {
				// A full disk rolls back the whole transaction, and the jobs before this one with it.
				if (!db.$client.inTransaction) throw error
				return () => job.reject(error)
			}
		}),
	)

	function flush(): void {
		const jobs = queue
		queue = []
		let answers: (() => void)[]
		try {
			answers = inTransaction.immediate(jobs)
		} catch (error) {
			if (error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY")) {
				queue = jobs
				setTimeout(flush, LOCK_RETRY_MS)
			} else for (const job of jobs) job.reject(error)
			return
		}
		for (const answer of answers) answer()
		onCommit()
	}

	return (job) =>
		new Promise((resolve, reject) => {
			const run = (): (() => void) => {
				const result = job()
				return () => resolve(result)
			}
			if (queue.push({ run, reject }) === 1) atNextLull(() => queue.length, GATHER_MS, flush)
		})
}
