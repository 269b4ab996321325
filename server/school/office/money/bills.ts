import { hash } from "node:crypto"
import { groupBy, toSom } from "@school-diary/core"
import { count, desc, eq, like, sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import type { InvoiceRow } from "../../tuition/ledger"
import { invoices } from "../../tuition/tables"
import { users } from "../../users/tables"
import type { UserRow } from "../../users/users"
import { fold } from "../sheets/words"
import { studentsByClass } from "./debts"
import { IS_OWED, standingInvoices, type StandingInvoice } from "./standing"

/** The invoices that ask for the same thing, whether one form or a sheet issued them. */
export type Bill = Pick<InvoiceRow, "title" | "amountTiyin" | "dueDate">
/** `id` is that of one of its invoices. */
export type BillTally = Bill & { id: string; issued: number; owed: number; withdrawn: number }
export type BilledInvoice = StandingInvoice & { className: string | null }
export type Payer = Pick<UserRow, "id" | "username">
export type Revision = keyof typeof REVISIONS
type InvoiceCells = Record<"number" | "username" | "title" | "amount" | "due", string>

/** What the office can do to an invoice with each hold, as cells of its row. */
export const REVISIONS = {
	withdraw: { from: null, cells: { withdrawn: "yes" } },
	reissue: { from: "withdrawn", cells: { withdrawn: null } },
	unsettle: { from: "settled", cells: { settled: null } },
} as const

export function listBills(db: Db): BillTally[] {
	const terms = { dueDate: invoices.dueDate, title: invoices.title, amountTiyin: invoices.amountTiyin }
	const keyOf = ({ dueDate, amountTiyin, title }: Bill): string => [dueDate, amountTiyin, title].join()
	// Counted apart, so that the sort of every invoice carries as little as it can.
	const owed = db
		.select({ ...terms, owed: count() })
		.from(invoices)
		.where(IS_OWED)
		.groupBy(...Object.values(terms))
		.all()
	const owedByBill = new Map(owed.map((bill) => [keyOf(bill), bill.owed]))
	return db
		.select({
			...terms,
			id: sql<string>`min(${invoices.id})`,
			issued: count(),
			withdrawn: sql<number>`sum(${invoices.withdrawn})`,
		})
		.from(invoices)
		.groupBy(...Object.values(terms))
		.orderBy(desc(invoices.dueDate), invoices.title, desc(count()))
		.all()
		.map((bill) => ({ ...bill, owed: owedByBill.get(keyOf(bill)) ?? 0 }))
}

/** By class and student's name. */
export function invoicesOfBill(school: School, { title, amountTiyin, dueDate }: Bill): BilledInvoice[] {
	const terms = [
		eq(invoices.dueDate, dueDate),
		eq(invoices.title, title),
		eq(invoices.amountTiyin, amountTiyin),
	]
	const issued = groupBy(standingInvoices(school, ...terms), (invoice) => invoice.studentId)
	return studentsByClass(school).flatMap(({ id, className }) =>
		(issued.get(id) ?? []).map((invoice) => ({ ...invoice, className })),
	)
}

/** The row of the invoices sheet that names an invoice and changes nothing in it. */
export function cellsOfInvoice(invoice: Bill & { number: string; username: string }): InvoiceCells {
	const { number, username, title, amountTiyin, dueDate } = invoice
	return { number, username, title, amount: toSom(amountTiyin), due: dueDate }
}

/**
 * `2702-4817-`: the month due, and four digits that follow from the bill. So two clerks who prepare different bills at
 * once get different numbers, and the same bill confirmed twice is issued once.
 */
function seriesOf({ title, amountTiyin, dueDate }: Bill, db: Db): string {
	for (let attempt = 0; ; attempt++) {
		const digits =
			hash("sha256", [title, amountTiyin, dueDate, attempt].join(), "buffer").readUInt32BE() % 9000
		const series = `${dueDate.slice(2, 7).replace("-", "")}-${1000 + digits}-`
		const taken = db
			.select()
			.from(invoices)
			.where(sql`${invoices.number} glob ${`${series}*`}`)
			.all()
		if (
			taken.every((one) => one.title === title && one.amountTiyin === amountTiyin && one.dueDate === dueDate)
		)
			return series
	}
}

/** The rows that bill these students. Those who have an invoice of this title, due in the same month, are left out. */
export function rowsToBill(db: Db, students: Payer[], bill: Bill): InvoiceCells[] {
	const billed = new Set(
		db
			.select()
			.from(invoices)
			.where(like(invoices.dueDate, `${bill.dueDate.slice(0, 7)}%`))
			.all()
			.filter(({ withdrawn, title }) => !withdrawn && fold(title) === fold(bill.title))
			.map((invoice) => invoice.studentId),
	)
	const series = seriesOf(bill, db)
	// Accounts are never deleted, so a student keeps their place in this order.
	const admitted = db
		.select({ id: users.id })
		.from(users)
		.where(eq(users.role, "student"))
		.orderBy(users.no)
		.all()
	const places = new Map(admitted.map(({ id }, index) => [id, String(index + 1).padStart(4, "0")]))
	return students
		.filter(({ id }) => !billed.has(id))
		.map(({ id, username }) => ({
			...cellsOfInvoice({ ...bill, username, number: series + places.get(id) }),
			...REVISIONS.reissue.cells,
		}))
}
