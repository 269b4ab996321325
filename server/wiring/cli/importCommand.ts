import type { Locale } from "@school-diary/core"
import type { Command } from "commander"
import { openSchool } from "../../plumbing/context"
import { hasSchool, openFolder } from "../../plumbing/folder/dataFolder"
import { addToRecord } from "../../school/office/clerks/record"
import { importPaths, makeRoomForImport, whyStopped } from "../../school/office/import"
import { word } from "../../school/office/phrases"
import type { ImportReport } from "../../school/office/report/report"
import { changesInBrief, wordReport, type WordedReport } from "../../school/office/report/wordReport"
import { holdPasswordFiles, settlePasswordFiles } from "../../school/office/slips/files"
import { say as ofRecord } from "../../school/office/texts/record"
import { say } from "../../school/office/texts/running"
import { dataOption, langOption, printable, type WithData } from "./options"

export interface ImportCommandOptions extends WithData {
	lang: Locale
	dryRun?: boolean
	confirm?: boolean
	fingerprint?: string
	json?: boolean
}

export interface ImportResult {
	report: ImportReport
	passwordFiles: string[]
}

/** A cell's text must not pass for a line of the report. */
function line(depth: number, text: string): string {
	return "  ".repeat(depth) + printable(text).replace(/\s/g, " ")
}

function toText({ sections, verdict }: WordedReport): string {
	const lines = sections.flatMap(({ title, messages }) => [
		title,
		...messages.flatMap(({ text, items }) => [line(1, text), ...items.map((item) => line(2, item))]),
		"",
	])
	return [...lines, verdict].join("\n")
}

async function importInto(
	paths: string[],
	{ data, lang, dryRun, confirm, fingerprint, json }: ImportCommandOptions,
): Promise<ImportResult> {
	const school = dryRun && !hasSchool(data) ? openSchool(":memory:") : openFolder(data)
	makeRoomForImport(school)
	const passwordFiles: string[] = []
	let report: ImportReport
	try {
		report = await importPaths(school, paths, {
			dryRun,
			confirm,
			fingerprint,
			onProgress: json ? undefined : (step): void => console.error(word(step, lang)),
			onStore: (stored) => addToRecord(school, null, ofRecord.imported({ changes: changesInBrief(stored) })),
			keepPasswords: (issued, id) => passwordFiles.push(...holdPasswordFiles(school, data, issued, id)),
		})
	} finally {
		if (!dryRun) passwordFiles.push(...(await settlePasswordFiles(school, data)))
		// `closeSchool` would take the write lock, and no write is waiting.
		school.db.$client.close()
	}
	return { report, passwordFiles: [...new Set(passwordFiles)] }
}

async function runImport(paths: string[], options: ImportCommandOptions): Promise<void> {
	const result = await importInto(paths, options)
	const { report, passwordFiles } = result
	const { lang, json } = options
	const hasStopped = report.outcome === "refused" || report.outcome === "unconfirmed"
	if (hasStopped) process.exitCode = 1
	if (json) return console.log(JSON.stringify(result))

	console[hasStopped ? "error" : "log"](toText(wordReport(report, lang)))
	if (report.outcome === "unconfirmed") console.error(word(say.addConfirm(), lang))
	if (passwordFiles.length > 0)
		console.log([word(say.newPasswords(), lang), ...passwordFiles.map((file) => line(1, file))].join("\n"))
}

export function addImportCommand(program: Command): void {
	program
		.command("import <path...>")
		.description("load CSV, XLSX or XLS files, or folders of them, all or nothing")
		.addOption(dataOption())
		.addOption(langOption())
		.option("--dry-run", "say what would change, and store nothing")
		.option("--confirm", "accept the changes that need confirming")
		.option("--json", "print the report as data, with its fingerprint")
		.option(
			"--fingerprint <text>",
			"refuse unless the changes are those of the dry run with this fingerprint",
		)
		.action((paths: string[], options: ImportCommandOptions) =>
			runImport(paths, options).catch((cause: unknown) => {
				throw new Error(word(whyStopped(cause), options.lang), { cause })
			}),
		)
}
