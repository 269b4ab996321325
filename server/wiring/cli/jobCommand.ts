import type { Command } from "commander"
import { JOB_COMMAND, takeOrders } from "../../school/office/apart/jobProcess"

export function addJobCommand(program: Command): void {
	program.command(JOB_COMMAND, { hidden: true }).action(async () => {
		// The pages declare the jobs.
		await import("../../school/pages/sections")
		takeOrders()
	})
}
