import type { School } from "../../plumbing/context"
import { loadBells, loadDaysOff, loadTerms } from "./load/calendar"
import { checkClashes } from "./load/clashes"
import { loadClasses } from "./load/classes"
import { loadFinals } from "./load/finals"
import { noteUngrouped } from "./load/groups"
import { loadInvoices } from "./load/invoices"
import { Loading, type Tally } from "./load/loading"
import { loadTeachers, type HashOf } from "./load/people"
import { planLessons } from "./load/planLessons"
import { loadStudents } from "./load/students"
import { loadSubstitutions } from "./load/substitutions"
import { loadTimetables } from "./load/timetables"
import { hashPasswords, newAccountsIn, type Credentials } from "./newAccounts"
import { Problems } from "./problems"
import { readTables, type Table } from "./sheets/files"
import { readSheets, type Sheets } from "./sheets/rows"

export interface ImportOptions {
	dryRun?: boolean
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
class Rehearsed extends Error {
	constructor(readonly loading: Loading) {
		super("Rolled back")
	}
}

function load(school: School, sheets: Sheets, readingProblems: Problems, hashOf: HashOf): Loading {
	const loading = new Loading(school, new Problems(readingProblems))
	loadTerms(loading, sheets.terms)
	const rerung = loadBells(loading, sheets.bells)
	loadTeachers(loading, sheets.teachers, hashOf)
	const reshifted = loadClasses(loading, sheets.classes)
	loadDaysOff(loading, sheets["days-off"])
	const regrouped = loadStudents(loading, sheets.students, hashOf)
	const retimed = loadTimetables(loading, sheets.timetable)
	checkClashes(loading, [...rerung, ...reshifted, ...retimed])
	noteUngrouped(loading, [...regrouped, ...retimed.map((suspect) => suspect.classGroupId)])
	planLessons(loading)
	loadSubstitutions(loading, sheets.substitutions)
	loading.bookings.check(loading.problems)
	loadFinals(loading, sheets.finals)
	loadInvoices(loading, sheets.invoices)
	loading.problems.throwIfAny()
	return loading
}

async function rehearse(school: School, sheets: Sheets, problems: Problems): Promise<ImportReport> {
	try {
		return await school.write(() => {
			throw new Rehearsed(load(school, sheets, problems, () => ""))
		})
	} catch (error) {
		if (!(error instanceof Rehearsed)) throw error
		return { tally: error.loading.tally, notes: error.loading.notes, passwords: [] }
	}
}

/** Loads tables all or nothing. It throws an `ImportFailure` that lists every problem. */
export async function importTables(
	school: School,
	tables: Table[],
	options: ImportOptions = {},
	problems: Problems = new Problems(),
): Promise<ImportReport> {
	const { dryRun, keepPasswords, onProgress = (): void => undefined } = options
	const sheets = readSheets(tables, problems)
	if (dryRun) return rehearse(school, sheets, problems)

	const accounts = newAccountsIn(school.db, sheets)
	// Hashing takes far longer than loading, so problems are looked for first.
	if (accounts.length > 0) await rehearse(school, sheets, problems)
	const hashes = await hashPasswords(accounts, onProgress)
	const passwords = accounts.filter((account) => account.isGenerated)

	return school.write(() => {
		const { tally, notes } = load(school, sheets, problems, (username) => hashes.get(username) ?? "")
		if (passwords.length > 0) keepPasswords?.(passwords)
		return { tally, notes, passwords }
	})
}

export async function importPaths(
	school: School,
	paths: readonly string[],
	options: ImportOptions = {},
): Promise<ImportReport> {
	const problems = new Problems()
	return importTables(school, await readTables(paths, problems), options, problems)
}
