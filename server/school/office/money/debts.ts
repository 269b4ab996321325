import { DAY, groupBy, momentOf, schoolDate } from "@school-diary/core"
import { sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { invoices } from "../../tuition/tables"
import { listPeople, type Listed } from "../register/people"
import type { Grid } from "../spreadsheet"
import { IS_OWED, standingInvoices } from "./standing"

export interface Debt {
	amountTiyin: number
	overdueTiyin: number
	firstDue: string
}

const { compare } = new Intl.Collator("ru", { numeric: true })

/** Leavers too, under their last class, since a debt outlasts the stay. */
export function studentsByClass({ db, clock }: School): Listed[] {
	return listPeople(db, schoolDate(clock()))
		.filter((one) => one.role === "student")
		.sort(
			(one, other) =>
				compare(one.className ?? "", other.className ?? "") || compare(one.displayName, other.displayName),
		)
}

/** What each family owes, by the student's id. */
export function debtsByStudent({ db, clock }: School): Map<string, Debt> {
	const rows = db
		.select({
			studentId: invoices.studentId,
			amountTiyin: sql<number>`total(${invoices.amountTiyin})`,
			overdueTiyin: sql<number>`total(${invoices.amountTiyin}) filter (where ${invoices.dueDate} < ${schoolDate(clock())})`,
			firstDue: sql<string>`min(${invoices.dueDate})`,
		})
		.from(invoices)
		.where(IS_OWED)
		// The plus keeps SQLite from walking every student's invoices to spare itself a small sort.
		.groupBy(sql`+${invoices.studentId}`)
		.all()
	return new Map(rows.map(({ studentId, ...debt }) => [studentId, debt]))
}

/** Unpaid invoices, by class and student's name. */
export function debtsGrid(school: School, ofClass?: string): Grid {
	const today = momentOf(schoolDate(school.clock()))
	const owed = groupBy(standingInvoices(school, IS_OWED).reverse(), (invoice) => invoice.studentId)
	return [
		["class", "name", "username", "number", "title", "amount", "due", "days overdue"],
		...studentsByClass(school)
			.filter(({ className }) => !ofClass || className === ofClass)
			.flatMap(({ id, className, displayName, username }) =>
				(owed.get(id) ?? []).map(({ number, title, amountTiyin, dueDate }) => [
					className,
					displayName,
					username,
					number,
					title,
					amountTiyin / 100,
					dueDate,
					Math.max(0, (today - momentOf(dueDate)) / DAY) || null,
				]),
			),
	]
}
