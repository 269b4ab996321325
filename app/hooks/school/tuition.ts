import { invoiceSchema, SECOND, type Invoice, type Provider, type ViewData } from "@school-diary/core"
import { useEffect } from "react"
import { visitCheckoutPage } from "../../services/phone/checkoutPage"
import { payInvoice } from "../../services/school/tuition"
import type { ListItem } from "../../services/sync/pages"
import { useAccount, useEngine } from "../engine/useEngine"
import { usePagedView } from "../engine/usePagedView"
import { useRemoteQuery } from "../engine/useRemoteQuery"
import { useView } from "../engine/useView"
import type { PagedQuery, Query } from "../ui/query"
import { useAction, type Action } from "../ui/useAction"
import { useWords } from "../ui/useWords"

const POLL_EVERY = 3 * SECOND

/** A teacher has none, so nothing is asked for. */
export function useInvoices(): Query<ViewData<"invoices">> {
	return useView("invoices", useAccount().user.role === "student" ? "" : null)
}

export function usePaymentHistory(): PagedQuery<ListItem<"payments">> {
	return usePagedView("payments")
}

/** Pays an invoice on a provider's page. Its status is only ever the server's, which is polled while it is pending. */
export function usePayment({ id, status, payment }: Invoice): Action<[Provider]> {
	const engine = useEngine()
	const { language } = useWords()

	const polled = useRemoteQuery(
		status === "pending" ? `/invoices/${id}` : null,
		invoiceSchema,
		POLL_EVERY,
	).data
	useEffect(() => {
		if (polled && polled.status !== "pending") void engine.pull()
	}, [engine, polled])

	return useAction(
		(provider) => payInvoice(engine, id, { provider, locale: language }, visitCheckoutPage),
		[status, payment?.status],
	)
}
