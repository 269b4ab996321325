import type { tuitionViews } from "@school-diary/core"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { listInvoices, readPaymentHistory } from "./invoices"

export const tuitionSources: ViewSources<typeof tuitionViews> = {
	invoices: { ids: ({ viewer }) => oneIf(viewer.role === "student"), read: listInvoices, daily: true },
	payments: {
		ids: ({ viewer }) => oneIf(viewer.role === "student"),
		read: (reading) => readPaymentHistory(reading),
	},
}
