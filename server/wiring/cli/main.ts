#!/usr/bin/env node
import { Command } from "commander"
import { z } from "zod"
import { version } from "../../../package.json"
import { explain } from "../../plumbing/database/faults"
import { addExportCommands } from "./exportCommands"
import { addImportCommand } from "./importCommand"
import { addJobCommand } from "./jobCommand"
import { addOfficeAccountCommand } from "./officeAccountCommand"
import { printable } from "./options"
import { addPeopleCommands } from "./peopleCommands"
import { addServerCommands } from "./serverCommands"

// Whatever a command writes holds pupils' data, so it is for its owner alone.
process.umask(0o077)

const program = new Command("school-diary")
	.description("The server and office tools of School Diary")
	.version(version)
addServerCommands(program)
addImportCommand(program)
addJobCommand(program)
addExportCommands(program)
addPeopleCommands(program)
addOfficeAccountCommand(program)

try {
	await program.parseAsync()
} catch (error) {
	if (error instanceof z.ZodError) console.error(z.prettifyError(error))
	else console.error(printable(explain(error)))
	process.exitCode = 1
}
