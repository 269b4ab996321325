import type { Command } from "commander"
import { backUp, restore } from "../../plumbing/folder/backup"
import { DEFAULT_RATE_LIMIT } from "../../plumbing/http/limits"
import { wholeNumber } from "../../school/office/sheets/cells"
import { dataOption, readAs, requireSchool, type WithData } from "./options"

function withAddress(command: Command): Command {
	return command
		.option("--port <n>", "the port to listen on; 0 takes any free one", readAs(wholeNumber(0, 65_535)), 8080)
		.option("--host <h>", "the address to listen on", "127.0.0.1")
}

/** The server's libraries take as long to load as all the rest, so only the commands that listen load them. */
export function addServerCommands(program: Command): void {
	withAddress(
		program.command("demo").description("run a made-up school around today's date, with the web app"),
	).action(async (options) => (await import("./serve")).demo(options))

	withAddress(
		program
			.command("serve")
			.description("run the school's API, WebSocket and web app")
			.addOption(dataOption()),
	)
		.option(
			"--rate-limit <n>",
			"requests a minute for each device",
			readAs(wholeNumber(1, 1e12)),
			DEFAULT_RATE_LIMIT,
		)
		.action(async (options) => (await import("./serve")).serve(options))

	program
		.command("backup <file>")
		.description("write a checked copy of the school, also while the server runs")
		.addOption(dataOption())
		.action((file: string, { data }: WithData) => {
			requireSchool(data)
			backUp(data, file)
			console.log(`Backed up to ${file}`)
		})

	program
		.command("restore <file>")
		.description("check a backup and restore it into an empty folder")
		.addOption(dataOption())
		.action((file: string, { data }: WithData) => {
			restore(file, data)
			console.log(`Restored into ${data}`)
		})
}
