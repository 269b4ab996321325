import { isDamage, isDiskFault, isDiskFull } from "../../../plumbing/database/faults"
import { addToRecord } from "../clerks/record"
import { importTables, makeRoomForImport, whyStopped, type ImportOptions } from "../import"
import type { Credentials } from "../newAccounts"
import { inLines, type Phrase } from "../phrases"
import { BadValue, Problems } from "../problems"
import type { ImportReport } from "../report/report"
import { changesInBrief, tallyOf } from "../report/wordReport"
import { tablesIn, type OfficeFile, type Table } from "../sheets/files"
import { SHEET_NAMES, type LAYOUTS, type SheetName } from "../sheets/layouts"
import { keepSlips } from "../slips/batches"
import { say } from "../texts/record"
import { say as ofReport } from "../texts/report"
import { defineJob } from "./jobs"

type FormRow<Name extends SheetName> = Partial<
	Record<keyof (typeof LAYOUTS)[Name]["columns"], string | number | null>
>
/** What a form says, as rows of sheets. As in a file, a missing column changes nothing, and null is an empty cell. */
export type FormRows = { [Name in SheetName]?: FormRow<Name>[] }

export type ImportSource = { rows: FormRows } | { files: OfficeFile[] }

export interface ImportOrder extends Pick<ImportOptions, "dryRun" | "confirm" | "fingerprint"> {
	source: ImportSource
	/** For the record of changes: who asks, and what a form's rows do. */
	clerk: string
	notice?: Phrase
}

export interface ImportOutcome {
	report: ImportReport
	/** The accounts that it gave a password, and the batch of their slips. */
	usernames: string[]
	slipsId?: string
	/** What it did, as the record has it. There is none if it changed nothing. */
	notice?: Phrase
}

/** Rows with the same columns make one table. */
export function tablesOfRows(rows: FormRows): Table[] {
	return SHEET_NAMES.flatMap((sheet) => {
		const tables = new Map<string, Table>()
		for (const row of rows[sheet] ?? []) {
			const cells = Object.entries(row).filter(([, value]) => value !== undefined)
			const keys = cells.map(([key]) => key)
			const table = tables.get(keys.join()) ?? { source: sheet, sheet, rows: [keys] }
			table.rows.push(cells.map(([, value]) => String(value ?? "")))
			tables.set(keys.join(), table)
		}
		return [...tables.values()]
	})
}

async function tablesOf(source: ImportSource, problems: Problems): Promise<Table[]> {
	if ("rows" in source) return tablesOfRows(source.rows)
	const tables: Table[] = []
	for (const file of source.files) tables.push(...(await tablesIn(file, problems)))
	return tables
}

function loadedFrom(source: ImportSource, { changes }: ImportReport): Phrase {
	const names = "files" in source ? source.files.map((file) => file.name) : Object.keys(source.rows)
	return say.loaded({
		files: names.length > 5 ? ofReport.firstOf({ first: names.slice(0, 5), count: names.length }) : names,
		changes: changes.map(tallyOf).reduce((before, next) => say.andAlso({ before, next })),
	})
}

export const importJob = defineJob({
	name: "import",
	changesSchool: true,
	async work(school, { source, clerk, notice, ...options }: ImportOrder, dataFolder): Promise<ImportOutcome> {
		const problems = new Problems()
		const done: Omit<ImportOutcome, "report"> = { usernames: [] }
		function keepPasswords(issued: Credentials[]): void {
			done.usernames = issued.map((one) => one.username)
			done.slipsId = keepSlips(school, dataFolder, issued)
		}
		function onStore(report: ImportReport): void {
			if (report.changes.length === 0) return
			done.notice = notice ?? loadedFrom(source, report)
			addToRecord(school, clerk, inLines([done.notice, changesInBrief(report)]))
		}
		makeRoomForImport(school)
		try {
			const tables = await tablesOf(source, problems)
			const report = await importTables(school, tables, { ...options, keepPasswords, onStore }, problems)
			return { report, ...done }
		} catch (error) {
			throw isDiskFull(error) || isDiskFault(error) || isDamage(error)
				? new BadValue(whyStopped(error))
				: error
		}
	},
})
