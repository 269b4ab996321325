import type { School } from "../../plumbing/context"
import { loadBells } from "./load/bells"
import { loadDaysOff } from "./load/calendar"
import { checkClashes } from "./load/clashes"
import { loadClasses } from "./load/classes"
import { ImportContext, type Tally } from "./load/context"
import { loadFinals } from "./load/finals"
import { noteUngrouped } from "./load/groups"
import { loadInvoices } from "./load/invoices"
import { idsOfNamedThings, noteDoubtfulNames } from "./load/namedThings"
import { loadTeachers } from "./load/people"
import { planLessons } from "./load/planLessons"
import { loadRenames } from "./load/renames"
import { noteLeaversWork, noteRemovedTerms } from "./load/strandings"
import { loadStudents } from "./load/students"
import { loadSubstitutions } from "./load/substitutions"
import { loadTerms } from "./load/terms"
import { loadTimetables } from "./load/timetables"
import { NewAccounts, type Credentials } from "./newAccounts"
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
class Rollback extends Error {
	constructor(readonly report: ImportReport) {
		super("Rolled back")
	}
}

function load(
	school: School,
	sheets: Sheets,
	readingProblems: Problems,
	accounts: NewAccounts,
): ImportContext {
	const context = new ImportContext(school, new Problems(readingProblems.isConfirmed, readingProblems))
	accounts.beginLoad()
	const lengthened = loadTerms(context, sheets.terms)
	loadRenames(context, sheets)
	const heldIds = idsOfNamedThings(context.db)
	const rerung = loadBells(context, sheets.bells)
	loadTeachers(context, sheets.teachers, accounts)
	const reshifted = loadClasses(context, sheets.classes)
	loadDaysOff(context, sheets["days-off"])
	const regrouped = loadStudents(context, sheets.students, accounts)
	const retimed = loadTimetables(context, sheets.timetable)
	checkClashes(context, [...lengthened, ...rerung, ...reshifted, ...retimed])
	noteUngrouped(context, [...regrouped, ...retimed.map((possibleClash) => possibleClash.classGroupId)])
	planLessons(context)
	loadSubstitutions(context, sheets.substitutions)
	context.bookings.check(context.problems)
	loadFinals(context, sheets.finals)
	loadInvoices(context, sheets.invoices)
	noteDoubtfulNames(context, heldIds)
	noteLeaversWork(context)
	noteRemovedTerms(context, sheets.terms)
	context.problems.throwIfAny()
	return context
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
	const accounts = new NewAccounts()
	for (;;) {
		try {
			return await school.write(() => {
				const { tally, notes } = load(school, sheets, problems, accounts)
				const report = { tally, notes: notes.map((note) => word(note, "en")), passwords: accounts.generated }
				if (dryRun || !accounts.areSecured) throw new Rollback(report)
				if (report.passwords.length > 0) keepPasswords?.(report.passwords)
				return report
			})
		} catch (error) {
			if (!(error instanceof Rollback)) throw error
			if (dryRun) return error.report
		}
		await accounts.secure((done, all) => onProgress(`Securing passwords: ${done} of ${all}`))
	}
}

export async function importPaths(
	school: School,
	paths: readonly string[],
	options: ImportOptions = {},
): Promise<ImportReport> {
	const problems = new Problems(options.confirm)
	return importTables(school, await readTables(paths, problems), options, problems)
}
