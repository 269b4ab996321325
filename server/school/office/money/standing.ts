import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import { found } from "../../../plumbing/http/refusal"
import { paymentAt, type InvoiceHold, type InvoiceRow } from "../../tuition/ledger"
import { invoices, payments } from "../../tuition/tables"
import { users } from "../../users/tables"
import { findUser, type UserRow } from "../../users/users"

/** `hold` is what `holdOn` would say of it. */
export type StandingInvoice = InvoiceRow & { username: string; hold: InvoiceHold | null }

// Held, and not merely reserved. Asked for `status = 'paid'`, SQLite reads every paid payment for each invoice.
const IS_PAID = sql`(exists (select 1 from payments own where own.invoice_id = invoices.id and own.status in ('pending', 'paid'))
	and invoices.id not in (select invoice_id from payments where status = 'pending'))`
/**
 * An invoice that a provider has only reserved is still owed. For reads of the whole school: the inner select passes
 * over the paid ones, which are most, in two indexes and without their rows.
 */
export const IS_OWED = sql`(invoices.rowid in (select rowid from invoices where not ${IS_PAID})
	and not invoices.withdrawn and invoices.settled_on is null)`

function reservedIds({ db, clock }: School): string[] {
	return db
		.select()
		.from(payments)
		.where(eq(payments.status, "pending"))
		.all()
		.filter((payment) => paymentAt(payment, clock()).status === "pending")
		.map((payment) => payment.invoiceId)
}

/** The invoices that meet every condition, latest due first. */
export function standingInvoices(school: School, ...conditions: SQL[]): StandingInvoice[] {
	const hold = sql<InvoiceHold | null>`case
		when ${IS_PAID} then 'paid'
		when ${invoices.id} in (select value from json_each(${JSON.stringify(reservedIds(school))})) then 'reserved'
		when ${invoices.settledOn} is not null then 'settled'
		when ${invoices.withdrawn} then 'withdrawn'
	end`
	return school.db
		.select({ ...getTableColumns(invoices), username: users.username, hold })
		.from(invoices)
		.innerJoin(users, eq(users.id, invoices.studentId))
		.where(and(...conditions))
		.orderBy(desc(invoices.dueDate), invoices.number)
		.all()
}

export function findStudent(db: Db, id: string): UserRow {
	const user = findUser(db, id)
	return found(user.role === "student" ? user : undefined, "student")
}

export function invoicesOf(school: School, studentId: string): StandingInvoice[] {
	return standingInvoices(school, eq(invoices.studentId, studentId))
}

export function totalOf(rows: readonly { amountTiyin: number }[]): number {
	return rows.reduce((sum, row) => sum + row.amountTiyin, 0)
}
