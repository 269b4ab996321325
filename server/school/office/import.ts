import type { School } from "../../plumbing/context"
import { loadBells } from "./load/bells"
import { loadDaysOff, loadTerms } from "./load/calendar"
import { checkClashes } from "./load/clashes"
import { loadClasses } from "./load/classes"
import { ImportContext, type Tally } from "./load/context"
import { loadFinals } from "./load/finals"
import { noteUngrouped } from "./load/groups"
import { loadInvoices } from "./load/invoices"
import { loadTeachers, type HashOf } from "./load/people"
import { planLessons } from "./load/planLessons"
import { loadStudents } from "./load/students"
import { loadSubstitutions } from "./load/substitutions"
import { loadTimetables } from "./load/timetables"
import { hashPasswords, newAccountsIn, type Credentials } from "./newAccounts"
import { word } from "./phrases"
import { Problems } from "./problems"
import { readTables, type Table } from "./sheets/files"
import { readSheets, type Sheets } from "./sheets/rows"

export interface ImportOptions {
	dryRun?: boolean
	/** Accepts the changes that look like mistakes. */
	confirm?: boolean
	onProgress?: (step: string) => void
	/** Called just before the commit, so that no account exists whose generated password was not kept. */
	keepPasswords?: (passwords: Credentials[]) => void
}

export interface ImportReport {
	tally: Tally
	notes: string[]
	/** Those generated for new accounts. */
	passwords: Credentials[]
}

/** Thrown to roll a trial load back. */
class DryRunRollback extends Error {
	constructor(readonly context: ImportContext) {
		super("Rolled back")
	}
}

function load(school: School, sheets: Sheets, readingProblems: Problems, hashOf: HashOf): ImportContext {
	const context = new ImportContext(school, new Problems(readingProblems.isConfirmed, readingProblems))
	loadTerms(context, sheets.terms)
	const rerung = loadBells(context, sheets.bells)
	loadTeachers(context, sheets.teachers, hashOf)
	const reshifted = loadClasses(context, sheets.classes)
	loadDaysOff(context, sheets["days-off"])
	const regrouped = loadStudents(context, sheets.students, hashOf)
	const retimed = loadTimetables(context, sheets.timetable)
	checkClashes(context, [...rerung, ...reshifted, ...retimed])
	noteUngrouped(context, [...regrouped, ...retimed.map((possibleClash) => possibleClash.classGroupId)])
	planLessons(context)
	loadSubstitutions(context, sheets.substitutions)
	context.bookings.check(context.problems)
	loadFinals(context, sheets.finals)
	loadInvoices(context, sheets.invoices)
	context.problems.throwIfAny()
	return context
}

async function dryRunOf(school: School, sheets: Sheets, problems: Problems): Promise<ImportReport> {
	try {
		return await school.write(() => {
			throw new DryRunRollback(load(school, sheets, problems, () => ""))
		})
	} catch (error) {
		if (!(error instanceof DryRunRollback)) throw error
		return {
			tally: error.context.tally,
			notes: error.context.notes.map((note) => word(note, "en")),
			passwords: [],
		}
	}
}

/** Loads tables all or nothing. It throws an `ImportFailure` that lists every problem. */
export async function importTables(
	school: School,
	tables: Table[],
	options: ImportOptions = {},
	problems: Problems = new Problems(options.confirm),
): Promise<ImportReport> {
	const { dryRun, keepPasswords, onProgress = (): void => undefined } = options
	const sheets = readSheets(tables, problems)
	if (dryRun) return dryRunOf(school, sheets, problems)

	const accounts = newAccountsIn(school.db, sheets)
	// Hashing takes far longer than loading, so problems are looked for first.
	if (accounts.length > 0) await dryRunOf(school, sheets, problems)
	const hashes = await hashPasswords(accounts, onProgress)
	const passwords = accounts.filter((account) => account.isGenerated)

	return school.write(() => {
		const { tally, notes } = load(school, sheets, problems, (username) => hashes.get(username) ?? "")
		if (passwords.length > 0) keepPasswords?.(passwords)
		return { tally, notes: notes.map((note) => word(note, "en")), passwords }
	})
}

export async function importPaths(
	school: School,
	paths: readonly string[],
	options: ImportOptions = {},
): Promise<ImportReport> {
	const problems = new Problems(options.confirm)
	return importTables(school, await readTables(paths, problems), options, problems)
}
