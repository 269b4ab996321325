import { fork } from "node:child_process"
import { resolve as absolute } from "node:path"
import { MINUTE } from "@school-diary/core"
import type { School } from "../../../plumbing/context"
import { FairQueue } from "../../../plumbing/http/fairQueue"
import { Refusal } from "../../../plumbing/http/refusal"
import { BadValue } from "../problems"
import { say } from "../texts/running"
import type { Job, JobAnswer, JobOrder } from "./jobs"

/** Runs a job in a process of its own. A `BadValue` thrown there is thrown here, and so is one for a full queue. */
export type RunApart = <Input, Result>(job: Job<Input, Result>, input: Input) => Promise<Result>

/** The hidden command that carries out one job for the process that started it. */
export const JOB_COMMAND = "office-job"
const TIME_LIMIT = 10 * MINUTE

function ask(program: string, order: JobOrder): Promise<JobAnswer> {
	return new Promise((resolve, reject) => {
		const child = fork(program, [JOB_COMMAND], {
			serialization: "advanced",
			execArgv: [],
			timeout: TIME_LIMIT,
		})
		child.once("message", (answer: JobAnswer) => {
			resolve(answer)
			if (child.connected) child.disconnect()
		})
		child.on("error", reject)
		child.once("close", (code, signal) => reject(new Error(`"${order.name}" ended with ${signal ?? code}.`)))
		child.send(order)
	})
}

/** `program` is the path of the built command. */
export function createRunner(school: School, dataFolder: string, program: string): RunApart {
	// Each process takes as much memory as the server, so few run together.
	const changes = new FairQueue({ atOnce: 1, room: 12 })
	const reads = new FairQueue({ atOnce: 1, room: 12 })

	return async <Input, Result>(
		{ name, changesSchool }: Job<Input, Result>,
		input: Input,
	): Promise<Result> => {
		const answer = await (changesSchool ? changes : reads)
			.run(name, () =>
				ask(program, {
					name,
					input,
					dataFolder: absolute(dataFolder),
					clockOffset: school.clock() - Date.now(),
				}),
			)
			.catch((error: unknown) => {
				throw error instanceof Refusal ? new BadValue(say.busy()) : error
			})
		if ("badValue" in answer) throw new BadValue(answer.badValue.phrase, answer.badValue.column)
		if ("fault" in answer) throw new Error(answer.fault)
		return answer.result as Result
	}
}
