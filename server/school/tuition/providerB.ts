import { hash } from "node:crypto"
import { fromSom, toSom } from "@school-diary/core"
import { z } from "zod"
import type { School } from "../../plumbing/context"
import type { ProviderBSettings } from "../../plumbing/paymentSettings"
import {
	checkOrder,
	closeLapsedPayments,
	confirm,
	hasLapsed,
	holdsInvoice,
	isStillOwed,
	paymentByTxn,
	release,
	reserve,
	updatePayment,
	type PaymentRow,
} from "./ledger"
import { sameSecret } from "./secrets"

const PREPARE = "0"
const COMPLETE = "1"
const LONG_NUMBER = /^\d{1,20}$/

const FAULTS = {
	signature: [-1, "The signature is wrong"],
	amount: [-2, "The amount is wrong"],
	action: [-3, "There is no such action"],
	paid: [-4, "Already paid"],
	unknown: [-5, "There is no such order"],
	// These three are not -4, which the provider takes for a finished payment of its own.
	reserved: [-9, "Another payment holds this invoice"],
	settled: [-5, "The invoice was settled at the school office"],
	withdrawn: [-5, "The invoice was withdrawn"],
	noTransaction: [-6, "There is no such transaction"],
	malformed: [-8, "The request is malformed"],
	cancelled: [-9, "The transaction is cancelled"],
} as const

// Fields stay as text, since the signature covers them exactly as they were sent.
const callSchema = z.object({
	click_trans_id: z.string().regex(LONG_NUMBER),
	service_id: z.string(),
	// It is only shown, so no payment is refused over it.
	click_paydoc_id: z.string().regex(LONG_NUMBER).optional().catch(undefined),
	merchant_trans_id: z.string(),
	merchant_prepare_id: z.string().optional(),
	amount: z.string(),
	action: z.string(),
	error: z.string().regex(/^-?\d+$/),
	sign_time: z.string(),
	sign_string: z.string(),
})

export type ProviderBCall = z.infer<typeof callSchema>
type Outcome = PaymentRow | keyof typeof FAULTS

export function providerBPayUrl(settings: ProviderBSettings, payment: PaymentRow): string {
	const url = new URL(settings.checkoutUrl)
	url.searchParams.set("service_id", settings.serviceId)
	url.searchParams.set("merchant_id", settings.merchantId)
	url.searchParams.set("amount", toSom(payment.amountTiyin))
	url.searchParams.set("transaction_param", payment.orderId)
	if (settings.returnUrl) url.searchParams.set("return_url", settings.returnUrl)
	return url.href
}

export function providerBSignature(key: string, call: Omit<ProviderBCall, "sign_string">): string {
	const prepareId = call.action === COMPLETE ? call.merchant_prepare_id : ""
	return hash(
		"md5",
		[
			call.click_trans_id,
			call.service_id,
			key,
			call.merchant_trans_id,
			prepareId,
			call.amount,
			call.action,
			call.sign_time,
		].join(""),
	)
}

/** Why a call does not fit the transaction that it names. */
function mismatch(payment: PaymentRow, call: ProviderBCall): Outcome | null {
	if (payment.orderId !== call.merchant_trans_id) return "unknown"
	return payment.amountTiyin === fromSom(call.amount) ? null : "amount"
}

function reportsFailure(call: ProviderBCall): boolean {
	return Number(call.error) !== 0
}

function fail(school: School, payment: PaymentRow): Outcome {
	if (holdsInvoice(payment) || hasLapsed(payment)) release(school, payment, { isDecline: true })
	return "cancelled"
}

function prepareAgain(school: School, payment: PaymentRow, call: ProviderBCall): Outcome {
	if (payment.status === "paid") return "paid"
	if (reportsFailure(call)) return fail(school, payment)
	return payment.status === "pending" ? payment : "cancelled"
}

function prepare(school: School, call: ProviderBCall): Outcome {
	const repeated = paymentByTxn(school.db, "providerB", call.click_trans_id)
	if (repeated) return mismatch(repeated, call) ?? prepareAgain(school, repeated, call)
	if (reportsFailure(call)) return "cancelled"
	const order = checkOrder(school, "providerB", call.merchant_trans_id, fromSom(call.amount))
	if (typeof order === "string") return order
	return reserve(school, order, { providerTxnId: call.click_trans_id, receiptNumber: call.click_paydoc_id })
}

/** The card has been debited. However late that is told, the money pays the invoice or else is due back. */
function takeDebit(school: School, payment: PaymentRow): Outcome {
	if (payment.status === "pending" || (hasLapsed(payment) && isStillOwed(school, payment)))
		return confirm(school, payment)
	updatePayment(school.db, payment, { refundDue: true })
	return "cancelled"
}

function complete(school: School, call: ProviderBCall): Outcome {
	const payment = paymentByTxn(school.db, "providerB", call.click_trans_id)
	if (!payment || String(payment.no) !== call.merchant_prepare_id) return "noTransaction"
	const problem = mismatch(payment, call)
	if (problem) return problem
	if (reportsFailure(call)) return fail(school, payment)
	if (payment.paidAt !== null) return payment.status === "paid" ? "paid" : "cancelled"
	const receiptNumber = payment.receiptNumber ?? call.click_paydoc_id ?? null
	return takeDebit(school, updatePayment(school.db, payment, { receiptNumber }))
}

async function decide(school: School, call: ProviderBCall): Promise<Outcome> {
	const settings = school.payments.providerB
	if (
		settings?.serviceId !== call.service_id ||
		!sameSecret(call.sign_string.toLowerCase(), providerBSignature(settings.key, call))
	)
		return "signature"
	if (call.action !== PREPARE && call.action !== COMPLETE) return "action"
	return school.write(() => {
		closeLapsedPayments(school)
		return call.action === PREPARE ? prepare(school, call) : complete(school, call)
	})
}

function refuse(fault: keyof typeof FAULTS): object {
	const [error, note] = FAULTS[fault]
	return { error, error_note: note }
}

/** Answers one Prepare or Complete call of provider B. */
export async function answerProviderB(school: School, form: string): Promise<object> {
	const call = callSchema.safeParse(Object.fromEntries(new URLSearchParams(form))).data
	if (!call) return refuse("malformed")
	const outcome = await decide(school, call)
	const txnNumber = Number(call.click_trans_id)
	// An id past 2^53 goes back as text, since a JSON number would round it.
	const echo = {
		click_trans_id: Number.isSafeInteger(txnNumber) ? txnNumber : call.click_trans_id,
		merchant_trans_id: call.merchant_trans_id,
	}
	if (typeof outcome === "string") return { ...echo, ...refuse(outcome) }
	return {
		...echo,
		[call.action === PREPARE ? "merchant_prepare_id" : "merchant_confirm_id"]: outcome.no,
		error: 0,
		error_note: "Success",
	}
}
