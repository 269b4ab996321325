import type { School } from "../../../plumbing/context"
import { explain } from "../../../plumbing/database/faults"
import { openFolder } from "../../../plumbing/folder/dataFolder"
import type { Phrase } from "../phrases"
import { BadValue } from "../problems"

/** Work too slow for the server's thread. Its input and result cross between processes, so they are data or Buffers. */
export interface Job<Input, Result> {
	name: string
	/** Jobs that change the school run one at a time. */
	changesSchool?: boolean
	work(school: School, input: Input, dataFolder: string): Result | Promise<Result>
}

export interface JobOrder {
	name: string
	input: unknown
	dataFolder: string
	/** How far the school's clock is ahead of the machine's. */
	clockOffset: number
}

export type JobAnswer =
	{ result: unknown } | { badValue: { phrase: Phrase; column?: string } } | { fault: string }

/** Both processes run the same program, so both know every job. */
const JOBS = new Map<string, Job<unknown, unknown>>()

/** Call it at the top of a module. */
export function defineJob<Input, Result>(job: Job<Input, Result>): Job<Input, Result> {
	if (JOBS.has(job.name)) throw new Error(`Two jobs are named "${job.name}".`)
	JOBS.set(job.name, job)
	return job
}

/** The other process's side of `runApart`. */
export async function carryOut({ name, input, dataFolder, clockOffset }: JobOrder): Promise<JobAnswer> {
	let school: School | undefined
	try {
		const job = JOBS.get(name)
		if (!job) throw new Error(`There is no job named "${name}". Restart the server after an upgrade.`)
		school = openFolder(dataFolder, { clock: () => Date.now() + clockOffset })
		return { result: await job.work(school, input, dataFolder) }
	} catch (error) {
		if (error instanceof BadValue) return { badValue: { phrase: error.phrase, column: error.column } }
		return { fault: explain(error) }
	} finally {
		// `closeSchool` would take the write lock, and no write is waiting.
		school?.db.$client.close()
	}
}
