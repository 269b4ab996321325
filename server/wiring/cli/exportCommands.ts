import type { Command } from "commander"
import type { School } from "../../plumbing/context"
import { classNamed } from "../../school/office/classNamed"
import { finalsGrid, historyGrid, paymentsGrid, type FinalsChoice } from "../../school/office/exports"
import * as cell from "../../school/office/sheets/cells"
import { writeSpreadsheet, writeTemplate, type Grid } from "../../school/office/spreadsheet"
import { dataOption, readAs, withSchool, type WithData } from "./options"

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

export function addExportCommands(program: Command): void {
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
