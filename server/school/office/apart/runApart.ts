import { resolve as absolute } from "node:path"
import type { School } from "../../../plumbing/context"
import { FairQueue } from "../../../plumbing/http/fairQueue"
import { Refusal } from "../../../plumbing/http/refusal"
import { BadValue } from "../problems"
import { say } from "../texts/running"
import { JobProcess } from "./jobProcess"
import type { Job } from "./jobs"

/** Runs a job in a process of its own. A `BadValue` thrown there is thrown here, and so is one for a full queue. */
export type RunApart = <Input, Result>(job: Job<Input, Result>, input: Input) => Promise<Result>

/** `program` is the path of the built command. A process is kept for the next job only with `closing`, and until it fires. */
export function createRunner(
	school: School,
	dataFolder: string,
	program: string,
	closing?: AbortSignal,
): RunApart {
	// Each process takes as much memory as the server, so there are two at most.
	const newLane = (): { queue: FairQueue; worker: JobProcess } => ({
		queue: new FairQueue({ atOnce: 1, room: 12 }),
		worker: new JobProcess(program, closing),
	})
	const [changes, reads] = [newLane(), newLane()]

	return async <Input, Result>(
		{ name, changesSchool }: Job<Input, Result>,
		input: Input,
	): Promise<Result> => {
		const { queue, worker } = changesSchool ? changes : reads
		const answer = await queue
			.run(name, () =>
				worker.ask({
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
