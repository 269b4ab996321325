import {
	checkoutSchema,
	invoiceSchema,
	SECOND,
	type Invoice,
	type PayRequest,
	type Provider,
	type ViewData,
} from "@school-diary/core"
import { useEffect } from "react"
import { visitCheckoutPage } from "../../services/phone/checkoutPage"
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
export function usePayment({ id, status }: Invoice): Action<[Provider]> {
	const { connection, pull } = useEngine()
	const { language } = useWords()
	const path = `/invoices/${id}`

	const polled = useRemoteQuery(status === "pending" ? path : null, invoiceSchema, POLL_EVERY).data
	useEffect(() => {
		if (polled && polled.status !== "pending") void pull()
	}, [polled, pull])

	return useAction(async (provider) => {
		const body: PayRequest = { provider, locale: language }
		const { payUrl, paymentId } = await connection
			.ask({ method: "POST", path: `${path}/pay`, body }, checkoutSchema)
			.finally(() => void pull())
		await visitCheckoutPage(payUrl)
		await connection.ask({ method: "POST", path: `${path}/return`, body: { paymentId } }, invoiceSchema)
		await pull()
	})
}
