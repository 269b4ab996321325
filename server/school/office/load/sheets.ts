import type { NewAccounts } from "../newAccounts"
import type { Sheets } from "../sheets/rows"
import { loadBells } from "./bells"
import { loadDaysOff } from "./calendar"
import { checkClashes } from "./clashes"
import { loadClasses } from "./classes"
import type { ImportContext } from "./context"
import { loadFinals } from "./finals"
import { noteUngrouped } from "./groups"
import { loadInvoices } from "./invoices"
import { idsOfNamedThings, noteDoubtfulNames } from "./namedThings"
import { loadTeachers } from "./people"
import { planLessons } from "./planLessons"
import { loadRenames } from "./renames"
import { noteLeaversWork, noteRemovedTerms } from "./strandings"
import { loadStudents } from "./students"
import { loadSubstitutions } from "./substitutions"
import { loadTerms } from "./terms"
import { loadTimetables } from "./timetables"

/** Applies every sheet, each after those that it refers to. */
export function loadSheets(context: ImportContext, sheets: Sheets, accounts: NewAccounts): void {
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
}
