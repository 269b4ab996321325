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
import { loadNameplate, noteBareSlips } from "./nameplate"
import { loadTeachers } from "./people"
import { planLessons } from "./planLessons"
import { loadRenames } from "./renames"
import { noteLeaversWork, noteRemovedTerms } from "./strandings"
import { loadStudents } from "./students"
import { loadSubstitutions } from "./substitutions"
import { loadTerms } from "./terms"
import { loadTimetables } from "./timetables"
import { noteUnplaced } from "./unplaced"
import { studentsWithUsernames, teachersWithUsernames } from "./usernames"
import { RowYears } from "./years"

/** Applies every sheet, each after those that it refers to. */
export function loadSheets(context: ImportContext, sheets: Sheets, accounts: NewAccounts): void {
	accounts.beginLoad()
	loadNameplate(context, sheets.school)
	const lengthened = loadTerms(context, sheets.terms)
	loadRenames(context, sheets)
	const heldIds = idsOfNamedThings(context.db)
	const rerung = loadBells(context, sheets.bells)
	const years = new RowYears(context, sheets)
	loadTeachers(context, teachersWithUsernames(context, sheets), accounts)
	const reshifted = loadClasses(context, years, sheets.classes)
	loadDaysOff(context, sheets["days-off"])
	const regrouped = loadStudents(context, years, studentsWithUsernames(context, years, sheets), accounts)
	noteUnplaced(context, sheets)
	const retimed = loadTimetables(context, years, sheets.timetable)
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
	noteBareSlips(context, accounts)
}
