import {
	checkoutSchema,
	idParamsSchema,
	invoiceSchema,
	MINUTE,
	payerReturnSchema,
	payRequestSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { touch } from "../../plumbing/sync/changes"
import { readContextOf } from "../classes/readContext"
import { beginCheckout, cancelUnbegun } from "./checkout"
import { readInvoice } from "./invoices"
import { closeLapsedPayments } from "./ledger"

export function tuitionRoutes(api: Api, school: School): void {
	// The list of providers is read at start, so phones ask for it again after each one.
	api.addHook("onReady", () => school.write(() => touch(school.db, "school", "invoices")))
	repeatWhileOpen(api, MINUTE, () => school.write(() => closeLapsedPayments(school)))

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
		({ viewer, params }) => readInvoice(readContextOf(school, viewer), params.id),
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
				const context = readContextOf(school, viewer)
				cancelUnbegun(school, readInvoice(context, params.id).id, body.paymentId)
				return readInvoice(context, params.id)
			}),
	)
}
