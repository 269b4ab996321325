import type { Command } from "commander"
import { carryOut, type JobOrder } from "../../school/office/apart/jobs"
import { JOB_COMMAND } from "../../school/office/apart/runApart"

export function addJobCommand(program: Command): void {
	program.command(JOB_COMMAND, { hidden: true }).action(() => {
		if (!process.send) throw new Error("Only the server runs this command.")
		// The server hangs up once it has the whole answer, which ends this process.
		process.on("message", (order: JobOrder) => {
			void carryOut(order).then((answer) => process.connected && process.send?.(answer))
		})
	})
}
