import {
	checkoutSchema,
	idParamsSchema,
	invoiceSchema,
	invoicesSchema,
	MINUTE,
	pageQuerySchema,
	payerReturnSchema,
	paymentHistorySchema,
	payRequestSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { touch } from "../../plumbing/sync/changes"
import { readingOf } from "../../plumbing/sync/source"
import { beginCheckout, cancelUnbegun } from "./checkout"
import { listInvoices, readInvoice, readPaymentHistory } from "./invoices"
import { closeLapsedPayments } from "./ledger"

export function tuitionRoutes(api: Api, school: School): void {
	// The list of providers is read at start, so phones ask for it again after each one.
	api.addHook("onReady", () => school.write(() => touch(school.db, "school", "invoices")))
	repeatWhileOpen(api, MINUTE, () => school.write(() => closeLapsedPayments(school)))

	api.get(
		"/invoices",
		{
			config: { access: "student" },
			schema: {
				summary: "The student's invoices, and the providers on offer",
				response: { 200: invoicesSchema },
			},
		},
		({ viewer }) => listInvoices(readingOf(school, viewer)),
	)

	api.get(
		"/invoices/:id",
		{
			config: { access: "student" },
			schema: {
				summary: "One invoice with its latest payment",
				params: idParamsSchema,
				response: { 200: invoiceSchema },
			},
		},
		({ viewer, params }) => readInvoice(readingOf(school, viewer), params.id),
	)

	api.post(
		"/invoices/:id/pay",
		{
			config: { access: "student" },
			schema: {
				summary: "Begin a payment, and get the provider's page",
				params: idParamsSchema,
				body: payRequestSchema,
				response: { 200: checkoutSchema },
			},
		},
		({ viewer, params, body }) => school.write(() => beginCheckout(school, viewer, params.id, body)),
	)

	api.post(
		"/invoices/:id/return",
		{
			config: { access: "student" },
			schema: {
				summary: "Say that the payer is back; an attempt that the provider never began is cancelled",
				params: idParamsSchema,
				body: payerReturnSchema,
				response: { 200: invoiceSchema },
			},
		},
		({ viewer, params, body }) =>
			school.write(() => {
				const reading = readingOf(school, viewer)
				cancelUnbegun(school, readInvoice(reading, params.id).id, body.paymentId)
				return readInvoice(reading, params.id)
			}),
	)

	api.get(
		"/payments",
		{
			config: { access: "student" },
			schema: {
				summary: "The student's payment history",
				querystring: pageQuerySchema,
				response: { 200: paymentHistorySchema },
			},
		},
		({ viewer, query }) => readPaymentHistory(readingOf(school, viewer), query.before),
	)
}
