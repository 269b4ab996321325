import type { Locale } from "@school-diary/core"
import type { Command } from "commander"
import type { School } from "../../plumbing/context"
import { classNamed } from "../../school/office/classNamed"
import { finalsGrid, historyGrid, paymentsGrid, type FinalsChoice } from "../../school/office/exports"
import { journalCsv, journalOfTerm, journalWorkbook } from "../../school/office/journals/journalFile"
import { termSpan, type TermChoice } from "../../school/office/journals/termSpan"
import { unfinishedGrid } from "../../school/office/journals/unfinished"
import { debtsGrid } from "../../school/office/money/debts"
import { word, type Phrase } from "../../school/office/phrases"
import { BadValue } from "../../school/office/problems"
import * as cell from "../../school/office/sheets/cells"
import {
	writeAsNamed,
	writeSpreadsheet,
	writeXlsx,
	type Grid,
	type TabName,
} from "../../school/office/spreadsheet"
import { exportTexts } from "../../school/office/texts/exports"
import { schoolWorkbook } from "../../school/office/workbooks/schoolWorkbook"
import { templateWorkbook } from "../../school/office/workbooks/template"
import { dataOption, langOption, readAs, withSchool, type WithData } from "./options"

/** A command that writes a file, and says what it did or why it could not in the language of `--lang`. */
function addWriter<Options>(
	parent: Command,
	name: string,
	description: string,
	write: (file: string, options: Options & { lang: Locale }) => Promise<Phrase[]>,
): Command {
	return parent
		.command(`${name} <file>`)
		.description(description)
		.addOption(langOption())
		.action(async (file: string, options: Options & { lang: Locale }) => {
			try {
				for (const phrase of await write(file, options)) console.log(word(phrase, options.lang))
			} catch (error) {
				throw error instanceof BadValue ? new Error(word(error.phrase, options.lang)) : error
			}
		})
}

function addExport<Options>(
	parent: Command,
	name: TabName,
	description: string,
	gridOf: (school: School, options: Options) => Grid,
): Command {
	return addWriter<WithData & Options>(parent, name, description, async (file, options) => {
		const grid = await withSchool(options, (school) => gridOf(school, options))
		await writeSpreadsheet(file, name, grid, options.lang)
		return [exportTexts.wroteRows({ count: grid.length - 1, file })]
	}).addOption(dataOption())
}

export function addExportCommands(program: Command): void {
	addWriter(
		program,
		"template",
		"write an empty XLSX workbook with every sheet that import knows, and examples",
		async (file, { lang }) => {
			await writeXlsx(file, await templateWorkbook(lang))
			return [exportTexts.wrote({ file })]
		},
	)

	const exports = program.command("export").description("write an XLSX or CSV file for the office")
	addWriter<WithData>(
		exports,
		"sheets",
		"the school as it stands, as an XLSX workbook to edit and load back",
		async (file, options) => {
			const { bytes, notes } = await withSchool(options, (school) => schoolWorkbook(school, options.lang))
			await writeXlsx(file, bytes)
			return [exportTexts.wrote({ file }), ...notes]
		},
	).addOption(dataOption())
	const yearOption = [
		"--year <year>",
		"the school year; the current one by default",
		readAs(cell.year),
	] as const
	const termOption = [
		"--term <term>",
		"1 to 4, or year; the current quarter by default",
		readAs(cell.term),
	] as const
	addExport<FinalsChoice>(
		exports,
		"finals",
		"averages, as a finals sheet to fill in and load back",
		finalsGrid,
	)
		.option(...termOption)
		.option("--class <class>", "one class; all by default")
		.option("--teacher <teacher>", "only this teacher's courses, by username or name")
		.option(...yearOption)
	addWriter<WithData & TermChoice & { class: string }>(
		exports,
		"journal",
		"a class's students by dates for each subject, with topics and homework",
		async (file, { lang, ...options }) => {
			const courses = await withSchool(options, (school) => {
				const span = termSpan(school, options)
				return journalOfTerm(school, classNamed(school, options.class, span.year), span, lang)
			})
			await writeAsNamed(file, {
				csv: () => journalCsv(courses, lang),
				xlsx: () => journalWorkbook(courses, lang),
			})
			return [exportTexts.wrote({ file })]
		},
	)
		.addOption(dataOption())
		.requiredOption("--class <class>", "the class")
		.option(...termOption)
		.option(...yearOption)
	addExport(exports, "unfinished", "the logs still to complete, by teacher", unfinishedGrid)
	addExport(
		exports,
		"history",
		"every change of a grade or attendance in a class",
		(school, options: { class: string; year?: number }) =>
			historyGrid(school.db, classNamed(school, options.class, options.year).id),
	)
		.requiredOption("--class <class>", "the class")
		.option(...yearOption)
	addExport(exports, "debts", "unpaid invoices, by class and student's name", (school) => debtsGrid(school))
	addExport(
		exports,
		"payments",
		"every payment that a provider began, and those due for refund",
		paymentsGrid,
	)
}
