import { randomUUID } from "node:crypto"
import { HOUR, MINUTE, type Provider } from "@school-diary/core"
import { and, desc, eq, inArray, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { followInvoice } from "./feedItems"
import { invoices, payments } from "./tables"

export type InvoiceRow = typeof invoices.$inferSelect
export type PaymentRow = typeof payments.$inferSelect
export type InvoiceHold = "paid" | "reserved" | "settled" | "withdrawn"
export type OrderProblem = InvoiceHold | "unknown" | "amount"

const UNBEGUN_LIFE = 30 * MINUTE
const RESERVATION_LIFE: Record<Provider, number> = { providerA: 12 * HOUR, providerB: 30 * MINUTE }
/** Provider A's code for a payment that ran out of time, the only reason for which a merchant may end one. */
const REASON_TIMEOUT = 4

const ofInvoice = prepared((db) =>
	db
		.select()
		.from(payments)
		.where(eq(payments.invoiceId, sql.placeholder("invoiceId")))
		.orderBy(desc(payments.no))
		.prepare(),
)
const unfinished = prepared((db) =>
	db
		.select()
		.from(payments)
		.where(inArray(payments.status, ["created", "pending"]))
		.prepare(),
)

export function reservationLapsesAt(provider: Provider, begunAt: number): number {
	return begunAt + RESERVATION_LIFE[provider]
}

export function lapsesAt({ provider, providerTime, reservedAt, createdAt }: PaymentRow): number {
	return reservedAt === null
		? createdAt + UNBEGUN_LIFE
		: reservationLapsesAt(provider, Math.min(reservedAt, providerTime ?? reservedAt))
}

function isUnfinished({ status }: PaymentRow): boolean {
	return status === "created" || status === "pending"
}

export function holdsInvoice({ status }: PaymentRow): boolean {
	return status === "pending" || status === "paid"
}

function lapsed(payment: PaymentRow, cancelledAt: number): PaymentRow {
	return { ...payment, status: "cancelled", cancelledAt, cancelReason: REASON_TIMEOUT }
}

/** Whether it was the wait that ended the payment, with no word on the money. */
export function hasLapsed({ cancelReason, refundDue }: PaymentRow): boolean {
	return cancelReason === REASON_TIMEOUT && !refundDue
}

/** When the provider gave back money that had paid the invoice. */
export function reversedAt({ paidAt, cancelledAt }: PaymentRow): number | null {
	return paidAt === null ? null : cancelledAt
}

/** The payment as it stands at `now`: one that has run out of time is cancelled, whatever its row says. */
export function paymentAt(payment: PaymentRow, now: number): PaymentRow {
	return isUnfinished(payment) && lapsesAt(payment) <= now ? lapsed(payment, lapsesAt(payment)) : payment
}

/** An invoice's payments, latest first. */
export function paymentsOf(db: Db, invoiceId: string, now: number): PaymentRow[] {
	return ofInvoice(db)
		.all({ invoiceId })
		.map((payment) => paymentAt(payment, now))
}

/** What stops an invoice from being paid, or null when it can be. */
export function holdOn({ db, clock }: School, invoice: InvoiceRow): InvoiceHold | null {
	const statuses = paymentsOf(db, invoice.id, clock()).map((payment) => payment.status)
	if (statuses.includes("paid")) return "paid"
	if (statuses.includes("pending")) return "reserved"
	if (invoice.settledOn !== null) return "settled"
	return invoice.withdrawn ? "withdrawn" : null
}

export function touchTuition(db: Db, studentId: string): void {
	touch(db, `user:${studentId}`, "invoices")
	touch(db, `user:${studentId}`, "payments")
}

export function findInvoice(db: Db, id: string): InvoiceRow {
	return found(db.select().from(invoices).where(eq(invoices.id, id)).get(), "invoice")
}

export function updatePayment(db: Db, payment: PaymentRow, change: Partial<PaymentRow>): PaymentRow {
	const invoice = findInvoice(db, payment.invoiceId)
	const isPaid = (change.status ?? payment.status) === "paid"
	touchTuition(db, invoice.studentId)
	if (isPaid !== (payment.status === "paid")) followInvoice(db, invoice, isPaid ? "paid" : undefined)
	return db.update(payments).set(change).where(eq(payments.no, payment.no)).returning().get()
}

export function createPayment(
	{ db, clock }: School,
	invoice: InvoiceRow,
	provider: Provider,
	orderId?: string,
): PaymentRow {
	const id = randomUUID()
	touchTuition(db, invoice.studentId)
	return db
		.insert(payments)
		.values({
			id,
			orderId: orderId ?? id,
			invoiceId: invoice.id,
			provider,
			amountTiyin: invoice.amountTiyin,
			status: "created",
			createdAt: clock(),
		})
		.returning()
		.get()
}

/** The recheck: stores the cancellation of each payment that has run out of time, and tells its phones. */
export function closeLapsedPayments({ db, clock }: School): void {
	for (const payment of unfinished(db).all()) {
		const current = paymentAt(payment, clock())
		if (current !== payment) updatePayment(db, payment, current)
	}
}

export function paymentByTxn(db: Db, provider: Provider, providerTxnId: string): PaymentRow | undefined {
	return db
		.select()
		.from(payments)
		.where(and(eq(payments.provider, provider), eq(payments.providerTxnId, providerTxnId)))
		.get()
}

/** The order of a checkout link, if the provider may begin it for this amount. */
export function checkOrder(
	school: School,
	provider: Provider,
	orderId: string,
	amountTiyin: number | null,
): PaymentRow | OrderProblem {
	const order = school.db
		.select()
		.from(payments)
		.where(and(eq(payments.id, orderId), eq(payments.provider, provider)))
		.get()
	if (!order) return "unknown"
	const invoice = findInvoice(school.db, order.invoiceId)
	return holdOn(school, invoice) ?? (invoice.amountTiyin === amountTiyin ? order : "amount")
}

/** Gives the invoice to one payment, and closes its other attempts. */
function takeInvoice({ db, clock }: School, payment: PaymentRow, change: Partial<PaymentRow>): PaymentRow {
	for (const other of ofInvoice(db).all({ invoiceId: payment.invoiceId })) {
		if (other.no !== payment.no && isUnfinished(other)) updatePayment(db, other, lapsed(other, clock()))
	}
	return updatePayment(db, payment, { ...change, cancelledAt: null, cancelReason: null })
}

/** Reserves the invoice of an order that `checkOrder` passed. */
export function reserve(
	school: School,
	order: PaymentRow,
	begun: { providerTxnId: string; providerTime?: number; receiptNumber?: string },
): PaymentRow {
	const invoice = findInvoice(school.db, order.invoiceId)
	const payment =
		order.providerTxnId === null ? order : createPayment(school, invoice, order.provider, order.id)
	return takeInvoice(school, payment, {
		...begun,
		status: "pending",
		amountTiyin: invoice.amountTiyin,
		reservedAt: school.clock(),
	})
}

/** Whether the invoice is still owed in this payment's amount. Money that was taken outranks another's reservation. */
export function isStillOwed(school: School, payment: PaymentRow): boolean {
	const invoice = findInvoice(school.db, payment.invoiceId)
	const hold = holdOn(school, invoice)
	return (hold === null || hold === "reserved") && invoice.amountTiyin === payment.amountTiyin
}

export function confirm(school: School, payment: PaymentRow): PaymentRow {
	return takeInvoice(school, payment, { status: "paid", paidAt: school.clock() })
}

/** A provider ends its own payment. If that had paid the invoice, this is a refund. */
export function release(
	{ db, clock }: School,
	payment: PaymentRow,
	{ isDecline, cancelReason = null }: { isDecline: boolean; cancelReason?: number | null },
): PaymentRow {
	const status = isDecline && payment.paidAt === null ? "failed" : "cancelled"
	return updatePayment(db, payment, { status, cancelledAt: clock(), cancelReason })
}
