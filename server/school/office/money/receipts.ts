import { addDays, momentOf, schoolDate, type Provider } from "@school-diary/core"
import { and, between, desc, eq, type SQL } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { found } from "../../../plumbing/http/refusal"
import { touchTuition, type PaymentRow } from "../../tuition/ledger"
import { invoices, IS_REFUND_DUE, payments } from "../../tuition/tables"
import { users } from "../../users/tables"

interface Whose {
	studentId: string
	displayName: string
	number: string
	title: string
}

export type ProviderPayment = Whose &
	Pick<
		PaymentRow,
		| "id"
		| "provider"
		| "providerTxnId"
		| "receiptNumber"
		| "amountTiyin"
		| "status"
		| "createdAt"
		| "paidAt"
		| "refundedOn"
	>

export interface Receipt extends Whose {
	date: string
	amountTiyin: number
	/** Null for the desk. */
	provider: Provider | null
	receiptNumber: string | null
	/** The provider has since given the money back. */
	isReversed: boolean
}

const WHOSE = {
	studentId: users.id,
	displayName: users.displayName,
	number: invoices.number,
	title: invoices.title,
}

function providerPayments(db: Db, ...conditions: SQL[]): ProviderPayment[] {
	const { id, provider, providerTxnId, receiptNumber, amountTiyin, status, createdAt, paidAt, refundedOn } =
		payments
	return db
		.select({
			...WHOSE,
			id,
			provider,
			providerTxnId,
			receiptNumber,
			amountTiyin,
			status,
			createdAt,
			paidAt,
			refundedOn,
		})
		.from(payments)
		.innerJoin(invoices, eq(invoices.id, payments.invoiceId))
		.innerJoin(users, eq(users.id, invoices.studentId))
		.where(and(...conditions))
		.orderBy(desc(payments.no))
		.all()
}

/** The money that came in on these days, through a provider or at the desk. Latest first. */
export function receiptsBetween(db: Db, from: string, until: string): Receipt[] {
	const online = providerPayments(
		db,
		between(payments.paidAt, momentOf(from), momentOf(addDays(until, 1)) - 1),
	)
	const atDesk = db
		.select({ ...WHOSE, amountTiyin: invoices.amountTiyin, date: invoices.settledOn })
		.from(invoices)
		.innerJoin(users, eq(users.id, invoices.studentId))
		.where(between(invoices.settledOn, from, until))
		.orderBy(users.displayName)
		.all()
	return [
		...atDesk.map((row) => ({
			...row,
			date: row.date ?? from,
			provider: null,
			receiptNumber: null,
			isReversed: false,
		})),
		...online.map((row) => ({
			...row,
			date: schoolDate(row.paidAt ?? row.createdAt),
			isReversed: row.status !== "paid",
		})),
	].sort((one, other) => other.date.localeCompare(one.date))
}

/** Money that a provider took though it paid no invoice, whether or not it has been given back. */
export function listRefunds(db: Db): ProviderPayment[] {
	return providerPayments(db, IS_REFUND_DUE)
}

export function findRefund(db: Db, paymentId: string): ProviderPayment {
	const [payment] = providerPayments(db, IS_REFUND_DUE, eq(payments.id, paymentId))
	return found(payment, "payment")
}

/** Notes the day on which the office gave the money back. Null takes the note back. */
export function markRefunded(db: Db, { id, studentId }: ProviderPayment, refundedOn: string | null): void {
	db.update(payments).set({ refundedOn }).where(eq(payments.id, id)).run()
	touchTuition(db, studentId)
}
