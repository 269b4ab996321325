import { z } from "zod"
import { dateSchema, idSchema, instantSchema, localeSchema, pageQuerySchema, pageSchema } from "./common"
import { defineView } from "./view"

export const PROVIDERS = ["providerA", "providerB"] as const
export const PAYMENT_STATUSES = ["created", "pending", "paid", "failed", "cancelled"] as const

export const paymentSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	provider: z.enum(PROVIDERS),
	/** Null until the provider begins the payment. */
	providerTxnId: z.string().nullable(),
	amountTiyin: z.int(),
	createdAt: instantSchema,
	paidAt: instantSchema.nullable(),
	/** `failed` is a provider's decline. */
	status: z.enum(PAYMENT_STATUSES),
	/** While `pending`: when the provider's reservation lapses. */
	heldUntil: instantSchema.optional(),
	/** Money was taken and pays no invoice: whether it has gone back yet. */
	refund: z.enum(["due", "made"]).optional(),
	/** Provider B's number for the payment, which the payer has in its SMS. */
	receiptNumber: z.string().optional(),
})

export const invoiceSchema = z.object({
	id: idSchema,
	number: z.string(),
	studentId: idSchema,
	title: z.string(),
	amountTiyin: z.int(),
	dueDate: dateSchema,
	status: z.enum(["open", "pending", "paid", "overdue"]),
	/** The payment that paid or holds the invoice, or else the latest attempt. */
	payment: paymentSchema.nullable(),
})

/** An invoice whose money the office took at its desk. It has no status, since only a provider makes one `paid`. */
export const settledInvoiceSchema = invoiceSchema
	.omit({ status: true, payment: true })
	.extend({ settledOn: dateSchema })

export const invoicesSchema = z.object({
	invoices: z.array(invoiceSchema),
	/** Apart from `invoices`, so that a client which does not know of them asks for no money. */
	settled: z.array(settledInvoiceSchema).optional(),
	/** Those that the school has configured. */
	providers: z.array(z.object({ id: z.enum(PROVIDERS), label: z.string() })),
})
export const paymentHistorySchema = pageSchema.extend({
	payments: z.array(paymentSchema.extend({ title: z.string() })),
})

export const payRequestSchema = z.object({ provider: z.enum(PROVIDERS), locale: localeSchema.optional() })
export const checkoutSchema = z.object({ payUrl: z.string(), paymentId: idSchema })
export const payerReturnSchema = z.object({ paymentId: idSchema })

export type Provider = (typeof PROVIDERS)[number]
export type Payment = z.infer<typeof paymentSchema>
export type Invoice = z.infer<typeof invoiceSchema>
export type SettledInvoice = z.infer<typeof settledInvoiceSchema>
export type Invoices = z.infer<typeof invoicesSchema>
export type PaymentHistory = z.infer<typeof paymentHistorySchema>
export type PayRequest = z.infer<typeof payRequestSchema>
export type Checkout = z.infer<typeof checkoutSchema>

export type TuitionErrorCode = "invoice_not_payable" | "provider_unavailable"

export const tuitionViews = {
	invoices: defineView("/invoices", invoicesSchema),
	payments: defineView("/payments", paymentHistorySchema, { query: pageQuerySchema }),
}
