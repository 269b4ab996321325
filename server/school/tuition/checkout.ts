import type { Checkout, PayRequest } from "@school-diary/core"
import type { School, Viewer } from "../../plumbing/context"
import { found, Refusal } from "../../plumbing/http/refusal"
import { readContextOf } from "../classes/readContext"
import { findUser } from "../users/users"
import { ownInvoices } from "./invoices"
import { createPayment, holdOn, paymentsOf, updatePayment, type PaymentRow } from "./ledger"
import { providerAPayUrl } from "./providerA"
import { providerBPayUrl } from "./providerB"

/** Cancels an invoice's attempts that no provider has begun, or only the one named. */
export function cancelUnbegun({ db, clock }: School, invoiceId: string, paymentId?: string): void {
	for (const payment of paymentsOf(db, invoiceId, clock())) {
		if (payment.status === "created" && (paymentId ?? payment.id) === payment.id) {
			updatePayment(db, payment, { status: "cancelled", cancelledAt: clock() })
		}
	}
}

function payUrlOf(
	{ db, payments: { providerA, providerB } }: School,
	viewer: Viewer,
	payment: PaymentRow,
	{ locale }: PayRequest,
): string {
	if (payment.provider === "providerA" && providerA)
		return providerAPayUrl(providerA, payment, locale ?? findUser(db, viewer.id).locale)
	if (payment.provider === "providerB" && providerB) return providerBPayUrl(providerB, payment)
	throw new Refusal(422, "provider_unavailable", "The school does not take payments through this provider.")
}

/** Call it inside `school.write`. */
export function beginCheckout(
	school: School,
	viewer: Viewer,
	invoiceId: string,
	request: PayRequest,
): Checkout {
	const invoice = found(
		ownInvoices(readContextOf(school, viewer)).find((row) => row.id === invoiceId),
		"invoice",
	)
	const hold = holdOn(school, invoice)
	if (hold) throw new Refusal(409, "invoice_not_payable", `This invoice is ${hold}.`)
	cancelUnbegun(school, invoice.id)
	const payment = createPayment(school, invoice, request.provider)
	return { payUrl: payUrlOf(school, viewer, payment, request), paymentId: payment.id }
}
