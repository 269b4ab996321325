import type { Command } from "commander"
import { openSchool, type School } from "../../plumbing/context"
import { hasSchool, openFolder } from "../../plumbing/folder/dataFolder"
import { classNamed } from "../../school/office/classNamed"
import { finalsGrid, historyGrid, paymentsGrid, type FinalsChoice } from "../../school/office/exports"
import { importPaths } from "../../school/office/import"
import { writePasswordFiles } from "../../school/office/slips"
import { writeSpreadsheet, writeTemplate, type Grid } from "../../school/office/spreadsheet"
import { dataOption, printable, readAs, using, withSchool, type WithData } from "./options"
import * as cell from "../../school/office/sheets/cells"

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

function addExport<Options>(
	parent: Command,
	name: string,
	description: string,
	gridOf: (school: School, options: Options) => Grid,
): Command {
	return parent
		.command(`${name} <file>`)
		.description(description)
		.addOption(dataOption())
		.action(async (file: string, options: WithData & Options) => {
			const grid = await withSchool(options, (school) => gridOf(school, options))
			await writeSpreadsheet(file, name, grid)
			console.log(`Wrote ${grid.length - 1} rows to ${file}`)
		})
}

export function addSheetCommands(program: Command): void {
	program
		.command("import <path...>")
		.description("load CSV or XLSX files, or folders of them, all or nothing")
		.addOption(dataOption())
		.option("--dry-run", "say what would change, and store nothing")
		.option("--confirm", "accept the changes that need confirming")
		.action(runImport)

	program
		.command("template <file>")
		.description("write an empty XLSX workbook with every sheet that import knows")
		.action(async (file: string) => {
			await writeTemplate(file)
			console.log(`Wrote ${file}`)
		})

	const exports = program.command("export").description("write an XLSX or CSV file for the office")
	const yearOption = [
		"--year <year>",
		"the school year; the current one by default",
		readAs(cell.year),
	] as const
	addExport<FinalsChoice>(
		exports,
		"finals",
		"averages, as a finals sheet to fill in and load back",
		finalsGrid,
	)
		.option("--term <term>", "1 to 4, or year; the current quarter by default", readAs(cell.term))
		.option("--class <class>", "one class; all by default")
		.option(...yearOption)
	addExport(
		exports,
		"history",
		"every change of a grade or attendance in a class",
		(school, options: { class: string; year?: number }) =>
			historyGrid(school.db, classNamed(school, options.class, options.year).id),
	)
		.requiredOption("--class <class>", "the class")
		.option(...yearOption)
	addExport(
		exports,
		"payments",
		"every payment that a provider began, and those due for refund",
		paymentsGrid,
	)
}
