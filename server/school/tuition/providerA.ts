import type { Locale } from "@school-diary/core"
import { and, between, eq } from "drizzle-orm"
import { z } from "zod"
import type { School } from "../../plumbing/context"
import type { ProviderASettings } from "../../plumbing/paymentSettings"
import {
	checkOrder,
	closeLapsedPayments,
	confirm,
	holdsInvoice,
	paymentByTxn,
	release,
	reservationLapsesAt,
	reserve,
	type PaymentRow,
} from "./ledger"
import { RpcFault } from "./providerAFaults"
import { sameSecret } from "./secrets"
import { payments } from "./tables"

type Method = (school: School, settings: ProviderASettings, params: unknown) => object

/** The reasons for a cancellation that say that the debit did not go through. */
const DECLINES = [1, 2, 3]

const rpcIdSchema = z.object({ id: z.union([z.number(), z.string()]) })
const callSchema = z.object({ method: z.string(), params: z.unknown() })
const txnSchema = z.object({ id: z.string().min(1).max(100) })
const orderSchema = z.object({ amount: z.number(), account: z.record(z.string(), z.unknown()) })
const createSchema = z.object({ ...txnSchema.shape, ...orderSchema.shape, time: z.int() })
const cancelSchema = txnSchema.extend({ reason: z.int() })
const statementSchema = z.object({ from: z.int(), to: z.int() })

export function providerAPayUrl(settings: ProviderASettings, payment: PaymentRow, locale: Locale): string {
	const pairs = [
		`m=${settings.merchantId}`,
		`ac.${settings.accountField}=${payment.orderId}`,
		`a=${payment.amountTiyin}`,
		`l=${locale}`,
	]
	if (settings.returnUrl) pairs.push(`c=${settings.returnUrl}`)
	return `${settings.checkoutUrl.replace(/\/$/, "")}/${Buffer.from(pairs.join(";")).toString("base64")}`
}

export function providerAAuthorization({ login, key }: ProviderASettings): string {
	return `Basic ${Buffer.from(`${login}:${key}`).toString("base64")}`
}

function fieldsOf<Fields>(schema: z.ZodType<Fields>, value: unknown): Fields {
	const parsed = schema.safeParse(value)
	if (!parsed.success) throw new RpcFault("fields")
	return parsed.data
}

function stateOf(payment: PaymentRow): number {
	return (payment.paidAt === null ? 1 : 2) * (holdsInvoice(payment) ? 1 : -1)
}

function describe(payment: PaymentRow): object {
	return {
		create_time: payment.reservedAt,
		perform_time: payment.paidAt ?? 0,
		cancel_time: payment.cancelledAt ?? 0,
		transaction: payment.id,
		state: stateOf(payment),
		reason: payment.cancelReason,
	}
}

function payableOrder(school: School, { accountField }: ProviderASettings, params: unknown): PaymentRow {
	const { account, amount } = fieldsOf(orderSchema, params)
	const orderId = account[accountField]
	const order = checkOrder(school, "providerA", typeof orderId === "string" ? orderId : "", amount)
	if (typeof order === "string") throw new RpcFault(order, order === "amount" ? "amount" : accountField)
	return order
}

function knownTransaction({ db }: School, params: unknown): PaymentRow {
	const payment = paymentByTxn(db, "providerA", fieldsOf(txnSchema, params).id)
	if (!payment) throw new RpcFault("noTransaction")
	return payment
}

const METHODS: Record<string, Method> = {
	CheckPerformTransaction(school, settings, params) {
		payableOrder(school, settings, params)
		return { allow: true }
	},

	CreateTransaction(school, settings, params) {
		const { id, time, amount } = fieldsOf(createSchema, params)
		if (reservationLapsesAt("providerA", time) <= school.clock()) throw new RpcFault("state")
		const payment =
			paymentByTxn(school.db, "providerA", id) ??
			reserve(school, payableOrder(school, settings, params), { providerTxnId: id, providerTime: time })
		if (payment.amountTiyin !== amount) throw new RpcFault("amount", "amount")
		if (payment.status !== "pending") throw new RpcFault("state")
		return { create_time: payment.reservedAt, transaction: payment.id, state: stateOf(payment) }
	},

	PerformTransaction(school, _settings, params) {
		const held = knownTransaction(school, params)
		const payment = held.status === "pending" ? confirm(school, held) : held
		if (payment.status !== "paid") throw new RpcFault("state")
		return { transaction: payment.id, perform_time: payment.paidAt, state: stateOf(payment) }
	},

	CancelTransaction(school, _settings, params) {
		const held = knownTransaction(school, params)
		const { reason } = fieldsOf(cancelSchema, params)
		const payment = holdsInvoice(held)
			? release(school, held, { isDecline: DECLINES.includes(reason), cancelReason: reason })
			: held
		return { transaction: payment.id, cancel_time: payment.cancelledAt, state: stateOf(payment) }
	},

	CheckTransaction: (school, _settings, params) => describe(knownTransaction(school, params)),

	GetStatement({ db }, { accountField }, params) {
		const { from, to } = fieldsOf(statementSchema, params)
		const rows = db
			.select()
			.from(payments)
			.where(and(eq(payments.provider, "providerA"), between(payments.providerTime, from, to)))
			.orderBy(payments.providerTime)
			.all()
		return {
			transactions: rows.map((payment) => ({
				id: payment.providerTxnId,
				time: payment.providerTime,
				amount: payment.amountTiyin,
				account: { [accountField]: payment.orderId },
				...describe(payment),
			})),
		}
	},
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text)
	} catch {
		return undefined
	}
}

export const NOT_POST_ANSWER = { jsonrpc: "2.0", id: null, error: new RpcFault("notPost").reply }

/** Answers one JSON-RPC call of provider A. */
export async function answerProviderA(school: School, authorization: string, body: string): Promise<object> {
	const request = parseJson(body)
	const envelope = { jsonrpc: "2.0", id: rpcIdSchema.safeParse(request).data?.id ?? null }
	try {
		const settings = school.payments.providerA
		if (!settings || !sameSecret(authorization, providerAAuthorization(settings)))
			throw new RpcFault("unauthorized")
		if (request === undefined) throw new RpcFault("json")
		const { method: name, params } = fieldsOf(callSchema, request)
		const method = Object.hasOwn(METHODS, name) ? METHODS[name] : undefined
		if (!method) throw new RpcFault("method")
		const result = await school.write(() => {
			closeLapsedPayments(school)
			return method(school, settings, params)
		})
		return { ...envelope, result }
	} catch (error) {
		if (error instanceof RpcFault) return { ...envelope, error: error.reply }
		throw error
	}
}
