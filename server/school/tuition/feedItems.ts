import type { News } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { reviseNotifications } from "../notifications/notify"

type InvoiceNews = Extract<News, { type: "invoice" }>
type Bill = Pick<InvoiceNews, "title" | "amountTiyin" | "dueDate">

export function invoiceNews({ title, amountTiyin, dueDate }: Bill): InvoiceNews {
	return { type: "invoice", title, amountTiyin, dueDate }
}

/** Makes the family's item say how the invoice was closed or, given nothing, that it is owed again. */
export function followInvoice(
	db: Db,
	invoice: Bill & { id: string; studentId: string },
	closed: InvoiceNews["closed"],
): void {
	reviseNotifications(db, `user:${invoice.studentId}`, "invoice", invoice.id, {
		...invoiceNews(invoice),
		closed,
	})
}
