import type { Command } from "commander"
import { openSchool } from "../../plumbing/context"
import { hasSchool, openFolder } from "../../plumbing/folder/dataFolder"
import { importPaths } from "../../school/office/import"
import { writePasswordFiles } from "../../school/office/slips"
import { dataOption, printable, using, type WithData } from "./options"

async function runImport(
	paths: string[],
	{ data, dryRun, confirm }: WithData & { dryRun?: boolean; confirm?: boolean },
): Promise<void> {
	let passwordFiles: string[] = []
	const report = await using(
		dryRun && !hasSchool(data) ? openSchool(":memory:") : openFolder(data),
		(school) =>
			importPaths(school, paths, {
				dryRun,
				confirm,
				onProgress: (step) => console.error(step),
				keepPasswords: (issued) => (passwordFiles = writePasswordFiles(data, school.clock(), issued)),
			}),
	)
	for (const [what, counts] of report.tally) {
		console.log(
			`${what}: ${Object.entries(counts)
				.map(([change, count]) => `${count} ${change}`)
				.join(", ")}`,
		)
	}
	for (const note of report.notes) console.log(printable(note))
	if (report.tally.size === 0) console.log("Nothing changed.")
	if (passwordFiles.length > 0)
		console.log(`New passwords, as a list and as slips to print:\n  ${passwordFiles.join("\n  ")}`)
	if (dryRun) console.log("This was a dry run: nothing was stored.")
}

export function addSheetCommands(program: Command): void {
	program
		.command("import <path...>")
		.description("load CSV or XLSX files, or folders of them, all or nothing")
		.addOption(dataOption())
		.option("--dry-run", "say what would change, and store nothing")
		.option("--confirm", "accept the changes that need confirming")
		.action(runImport)
}
