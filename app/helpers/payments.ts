import { momentOf, type Payment, type SettledInvoice } from "@school-diary/core"

/** The desk records only a day. It counts from that day's end, so it stands above the attempts that led to it. */
function timeOf(row: Payment | SettledInvoice): number {
	return "settledOn" in row ? momentOf(row.settledOn, "23:59") : Date.parse(row.createdAt)
}

/** Newest first. While older payments are not loaded, desk payments of their time wait too, so the list has no gap. */
export function mergePayments<Paid extends Payment>(
	payments: readonly Paid[],
	settled: readonly SettledInvoice[],
	hasOlder: boolean,
): (Paid | SettledInvoice)[] {
	const oldest = hasOlder ? payments.at(-1) : undefined
	return [...payments, ...settled.filter((row) => !oldest || timeOf(row) >= timeOf(oldest))].sort(
		(one, other) => timeOf(other) - timeOf(one),
	)
}

export type PaymentState = Payment["status"] | "refundDue" | "refunded"

/** What became of the money, which the status alone does not tell. */
export function paymentState({ status, refund }: Payment): PaymentState {
	if (!refund) return status
	return refund === "due" ? "refundDue" : "refunded"
}

/** An attempt that took no money has a number too, but that is no receipt. */
export function receiptOf({ status, refund, receiptNumber }: Payment): string | undefined {
	return status === "paid" || refund ? receiptNumber : undefined
}
