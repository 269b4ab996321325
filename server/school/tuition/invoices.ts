import {
	PROVIDERS,
	toInstant,
	type Invoice,
	type Invoices,
	type Payment,
	type PaymentHistory,
} from "@school-diary/core"
import { and, desc, eq, lt, sql } from "drizzle-orm"
import { NEWEST, PAGE_PROBE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import type { ReadContext } from "../../plumbing/sync/source"
import {
	holdsInvoice,
	lapsesAt,
	paymentAt,
	paymentsOf,
	reversedAt,
	type InvoiceRow,
	type PaymentRow,
} from "./ledger"
import { invoices, payments } from "./tables"

const ofStudent = eq(invoices.studentId, sql.placeholder("studentId"))
const invoicesOfStudent = prepared((db) =>
	db.select().from(invoices).where(ofStudent).orderBy(invoices.dueDate, invoices.number).prepare(),
)
const paymentsOfStudent = prepared((db) =>
	db
		.select({ payment: payments, title: invoices.title })
		.from(invoices)
		.innerJoin(payments, eq(payments.invoiceId, invoices.id))
		.where(and(ofStudent, lt(payments.no, sql.placeholder("before"))))
		.orderBy(desc(payments.no))
		.limit(PAGE_PROBE)
		.prepare(),
)

function refundOf(row: PaymentRow): Payment["refund"] {
	if (row.refundedOn !== null || reversedAt(row) !== null) return "made"
	return row.refundDue ? "due" : undefined
}

function toPayment(row: PaymentRow): Payment {
	return {
		...row,
		createdAt: toInstant(row.createdAt),
		paidAt: row.paidAt === null ? null : toInstant(row.paidAt),
		heldUntil: row.status === "pending" ? toInstant(lapsesAt(row)) : undefined,
		refund: refundOf(row),
		receiptNumber: row.receiptNumber ?? undefined,
	}
}

function toInvoice({ db, now, today }: ReadContext, row: InvoiceRow): Invoice {
	const attempts = paymentsOf(db, row.id, now)
	const live = attempts.find(holdsInvoice) ?? attempts.find(({ status }) => status === "created")
	const shown = live ?? attempts[0]
	const unpaid = row.dueDate < today ? "overdue" : "open"
	return {
		...row,
		status: live ? (live.status === "paid" ? "paid" : "pending") : unpaid,
		payment: shown ? toPayment(shown) : null,
	}
}

/** The viewer's invoices, withdrawn and settled ones too. */
export function ownInvoices({ db, viewer }: ReadContext): InvoiceRow[] {
	return invoicesOfStudent(db).all({ studentId: viewer.id })
}

function isBilled({ withdrawn, settledOn }: InvoiceRow): boolean {
	return !withdrawn && settledOn === null
}

export function readInvoice(context: ReadContext, id: string): Invoice {
	return toInvoice(
		context,
		found(
			ownInvoices(context).find((row) => row.id === id && isBilled(row)),
			"invoice",
		),
	)
}

export function listInvoices(context: ReadContext): Invoices {
	const own = ownInvoices(context)
	return {
		invoices: own.filter(isBilled).map((row) => toInvoice(context, row)),
		settled: own.flatMap(({ settledOn, ...row }) => (settledOn === null ? [] : [{ ...row, settledOn }])),
		providers: PROVIDERS.flatMap((id) => {
			const settings = context.payments[id]
			return settings ? [{ id, label: settings.label }] : []
		}),
	}
}

export function readPaymentHistory(
	{ db, viewer, now }: ReadContext,
	before: number = NEWEST,
): PaymentHistory {
	const { rows, next } = pageOf(
		paymentsOfStudent(db).all({ studentId: viewer.id, before }),
		(row) => row.payment.no,
	)
	return {
		payments: rows.map(({ payment, title }) => ({ ...toPayment(paymentAt(payment, now)), title })),
		next,
	}
}
