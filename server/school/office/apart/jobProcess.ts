import { fork, type ChildProcess } from "node:child_process"
import { MINUTE } from "@school-diary/core"
import { carryOut, type JobAnswer, type JobOrder } from "./jobs"

/** The hidden command that calls `takeOrders`. */
export const JOB_COMMAND = "office-job"
const TIME_LIMIT = 10 * MINUTE
const KEPT_IDLE = 2 * MINUTE
const MOST_MEMORY_KEPT = 300 * 2 ** 20

interface Reply {
	answer: JobAnswer
	memory: number
}

/** The started process's side. It ends when the server hangs up, or dies, and the job under way is done. */
export function takeOrders(): void {
	if (!process.send) throw new Error("Only the server runs this command.")
	process.on("message", (order: JobOrder) => {
		void carryOut(order).then((answer) => {
			if (process.connected) process.send?.({ answer, memory: process.memoryUsage.rss() } satisfies Reply)
		})
	})
}

/** Runs one job at a time. Starting takes longer than most jobs, so a process is kept a little for the next. */
export class JobProcess {
	private child?: ChildProcess
	private idle?: NodeJS.Timeout
	private waiting?: { resolve: (reply: Reply) => void; reject: (error: Error) => void }

	constructor(
		private readonly program: string,
		private readonly closing: AbortSignal = AbortSignal.abort(),
	) {
		closing.addEventListener("abort", () => this.waiting ?? this.hangUp())
	}

	async ask(order: JobOrder): Promise<JobAnswer> {
		clearTimeout(this.idle)
		const child = this.child?.connected ? this.child : (this.child = this.start())
		const limit = setTimeout(() => child.kill("SIGKILL"), TIME_LIMIT)
		let isWorthKeeping = false
		try {
			const { answer, memory } = await new Promise<Reply>((resolve, reject) => {
				this.waiting = { resolve, reject }
				child.send(order)
			})
			isWorthKeeping = memory < MOST_MEMORY_KEPT && !("fault" in answer)
			return answer
		} finally {
			clearTimeout(limit)
			this.waiting = undefined
			if (isWorthKeeping && !this.closing.aborted) this.idle = setTimeout(() => this.hangUp(), KEPT_IDLE)
			else this.hangUp()
		}
	}

	private start(): ChildProcess {
		const child = fork(this.program, [JOB_COMMAND], { serialization: "advanced", execArgv: [] })
		const fail = (error: Error): void => {
			if (child === this.child) this.waiting?.reject(error)
		}
		return child
			.on("message", (reply: Reply) => this.waiting?.resolve(reply))
			.on("error", fail)
			.on("exit", (code, signal) => fail(new Error(`A job's process ended with ${signal ?? code}.`)))
	}

	private hangUp(): void {
		clearTimeout(this.idle)
		if (this.child?.connected) this.child.disconnect()
	}
}
