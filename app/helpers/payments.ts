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
