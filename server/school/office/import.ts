import type { School } from "../../plumbing/context"
import { explain, isDamage, isDiskFault, isDiskFull } from "../../plumbing/database/faults"
import { NewAccounts, type Credentials } from "./newAccounts"
import type { Phrase, Wordable } from "./phrases"
import { Problems } from "./problems"
import type { ImportReport } from "./report/report"
import { readTables, type Table } from "./sheets/files"
import { readSheets } from "./sheets/rows"
import { say } from "./texts/running"
import { Trial } from "./trial"

export interface ImportOptions {
	dryRun?: boolean
	/** Accepts the changes that look like mistakes. */
	confirm?: boolean
	/** That of a preview. The import is refused if it would now do anything else. */
	fingerprint?: string
	onProgress?: (step: Phrase) => void
	/** Called just before the commit, so that no account exists whose generated password was not kept. */
	keepPasswords?: (passwords: Credentials[], importId: string) => void
	/** Called inside the transaction, and only if it changes something. */
	onStore?: (report: ImportReport) => void
}

/** How often others may overtake an import before it gives up. */
const PATIENCE = 8

function reportOf(
	{ problems, changes, fingerprint }: Trial,
	{ dryRun, confirm = false }: ImportOptions,
): ImportReport {
	const [refusals, doubts, notes] = [problems.refusals.groups, problems.doubts.groups, problems.notes.groups]
	const found = { notes, doubts, isConfirmed: confirm, refusals, fingerprint }
	if (refusals.length > 0) return { outcome: "refused", changes: [], ...found }
	if (doubts.length > 0 && !confirm) return { outcome: "unconfirmed", changes: changes.groups, ...found }
	return { outcome: dryRun ? "previewed" : "stored", changes: changes.groups, ...found }
}

/**
 * Loads tables all or nothing; the report's `outcome` says which. It keeps its thread busy for seconds, so a server
 * must run `importJob` apart instead.
 */
export async function importTables(
	school: School,
	tables: Table[],
	options: ImportOptions = {},
	readingProblems: Problems = new Problems(),
): Promise<ImportReport> {
	const { fingerprint, keepPasswords, onProgress, onStore } = options
	const sheets = readSheets(tables, readingProblems)
	const accounts = new NewAccounts()
	function beforeCommit(report: ImportReport, importId: string): void {
		onStore?.(report)
		const { generated } = accounts
		if (generated.length > 0) keepPasswords?.(generated, importId)
	}

	for (let overtaken = 0; ;) {
		const trial = new Trial(school, sheets, readingProblems, accounts)
		try {
			if (overtaken === PATIENCE) trial.problems.refusals.add(say.keepsChanging())
			if (fingerprint !== undefined && fingerprint !== trial.fingerprint)
				trial.problems.refusals.add(say.notAsPreviewed())
			const report = reportOf(trial, options)
			if (report.outcome !== "stored") return report
			if (accounts.areSecured && (await trial.store((id) => beforeCommit(report, id)))) return report
		} finally {
			trial.discard()
		}
		if (accounts.areSecured) {
			overtaken++
			onProgress?.(say.checkingAgain())
		} else await accounts.secure((done, all) => onProgress?.(say.securing({ done, all })))
	}
}

export async function importPaths(
	school: School,
	paths: readonly string[],
	options: ImportOptions = {},
): Promise<ImportReport> {
	const problems = new Problems()
	return importTables(school, await readTables(paths, problems), options, problems)
}

/** With room for all that a large import writes, it holds the lock for less time. */
export function makeRoomForImport({ db }: School): void {
	db.$client.pragma("cache_size = -128000")
}

function causeOf(error: unknown): Wordable {
	if (isDiskFull(error)) return say.diskFull()
	if (isDiskFault(error)) return say.diskFault({ message: String(error) })
	return isDamage(error) ? say.damaged() : explain(error)
}

export function whyStopped(error: unknown): Phrase {
	return say.stopped({ cause: causeOf(error) })
}
