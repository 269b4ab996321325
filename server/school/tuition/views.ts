import type { ViewSources } from "../../plumbing/sync/source"
import { listInvoices, readPaymentHistory } from "./invoices"

export const tuitionSources: ViewSources<"invoices" | "payments"> = {
	invoices: {
		summary: "The student's invoices, and the providers on offer",
		access: "student",
		read: listInvoices,
		daily: true,
	},
	payments: {
		summary: "The student's payment history",
		access: "student",
		read: (context, { before }) => readPaymentHistory(context, before),
	},
}
