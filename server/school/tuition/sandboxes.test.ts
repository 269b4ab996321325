import { MINUTE } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { TEST_PROVIDERS } from "../../testing/sampleSchool"
import { atTheTill, TIYIN } from "../../testing/till"

// The scenarios that each provider runs before a merchant goes live, played here against our own server.

describe("provider A's sandbox", () => {
	async function sandbox() {
		const till = await atTheTill()
		const { paymentId } = await till.pay("providerA")
		const call = (method, rest?, settings?) => till.a(method, paymentId, rest, settings)
		/** The sandbox repeats each call that changes something, and wants the same answer. */
		async function twice(method, rest?) {
			const first = await call(method, rest)
			till.world.advance(MINUTE)
			expect(await call(method, rest)).toEqual(first)
			return first.result
		}
		return { ...till, call, twice }
	}

	test("scenario 1: bad calls, then a transaction that is created and cancelled", async () => {
		const { a, call, twice, status } = await sandbox()
		for (const method of [
			"CheckPerformTransaction",
			"CreateTransaction",
			"PerformTransaction",
			"CancelTransaction",
			"CheckTransaction",
			"GetStatement",
		]) {
			expect((await call(method, {}, { ...TEST_PROVIDERS.providerA, key: "wrong" })).error.code).toBe(-32504)
		}
		const message = { ru: expect.any(String), uz: expect.any(String), en: expect.any(String) }
		for (const method of ["CheckPerformTransaction", "CreateTransaction"]) {
			expect((await call(method, { amount: 100 })).error.code).toBe(-31001)
			expect(await a(method, "unknown")).toMatchObject({
				id: 1,
				error: { code: -31050, data: "order_id", message },
			})
		}

		expect((await call("CheckPerformTransaction")).result).toEqual({ allow: true })
		const created = await twice("CreateTransaction")
		expect((await call("CheckTransaction")).result).toEqual({
			...created,
			state: 1,
			perform_time: 0,
			cancel_time: 0,
			reason: null,
		})
		expect((await call("CreateTransaction", { id: "second" })).error).toEqual({
			code: -31099,
			data: "order_id",
			message,
		})

		const cancelled = await twice("CancelTransaction", { reason: 3 })
		expect((await call("CheckTransaction")).result).toEqual({
			...created,
			...cancelled,
			perform_time: 0,
			reason: 3,
		})
		expect([created.state, cancelled.state, await status()]).toEqual([1, -1, "open"])
	})

	test("scenario 2: a transaction that is created, performed and cancelled", async () => {
		const { world, call, twice, status } = await sandbox()
		expect((await call("CheckPerformTransaction")).result).toEqual({ allow: true })
		const created = await twice("CreateTransaction")
		const performed = await twice("PerformTransaction")
		expect((await call("CheckTransaction")).result).toEqual({
			...created,
			...performed,
			cancel_time: 0,
			reason: null,
		})
		expect([performed.state, await status()]).toEqual([2, "paid"])

		const cancelled = await twice("CancelTransaction", { reason: 5 })
		const whole = { ...created, ...performed, ...cancelled, reason: 5 }
		expect((await call("CheckTransaction")).result).toEqual(whole)
		expect([cancelled.state, await status()]).toEqual([-2, "open"])
		expect(
			(await call("GetStatement", { from: 0, to: world.school.clock() })).result.transactions,
		).toMatchObject([{ ...whole, id: "txn", amount: TIYIN }])
	})

	test("a call that is not a POST gets HTTP 200 with -32300", async () => {
		const { url } = await atTheTill()
		for (const method of ["GET", "PUT", "DELETE"]) {
			const reply = await fetch(`${url}/payments/providerA`, { method })
			expect([reply.status, (await reply.json()).error.code]).toEqual([200, -32300])
		}
	})
})

test("provider B's fifteen test cases, in their order", async () => {
	const [PREPARE, COMPLETE] = ["0", "1"]
	const wrongKey = { ...TEST_PROVIDERS.providerB, key: "wrong" }
	const noFunds = { error: "-5017" }
	// A group for each order: the action, what differs from a good call, our answer and the invoice afterwards.
	const orders = [
		[
			[PREPARE, { settings: wrongKey }, -1, "pending"],
			[PREPARE, { merchant_trans_id: "unknown" }, -5, "pending"],
			[PREPARE, {}, 0, "pending"],
			[COMPLETE, { settings: wrongKey }, -1, "pending"],
			[COMPLETE, { amount: "300" }, -2, "pending"],
			[COMPLETE, {}, 0, "paid"],
			[COMPLETE, {}, -4, "paid"],
			[COMPLETE, noFunds, -9, "open"],
		],
		[
			[PREPARE, {}, 0, "pending"],
			[COMPLETE, { merchant_prepare_id: "999999999" }, -6, "pending"],
			[COMPLETE, {}, 0, "paid"],
		],
		[
			[PREPARE, {}, 0, "pending"],
			[COMPLETE, noFunds, -9, "open"],
			[COMPLETE, noFunds, -9, "open"],
			[COMPLETE, {}, -9, "open"],
		],
	]
	const school = await atTheTill()
	let count = 0
	for (const [index, cases] of orders.entries()) {
		const { pay, b, status } = await atTheTill(`B${index}`, school)
		const { paymentId } = await pay("providerB")
		const ids = { click_trans_id: String(index + 1) }
		for (const [action, { settings, ...fields }, error, after] of cases) {
			const answer = await b(action, paymentId, { ...ids, ...fields }, settings)
			expect([answer.error, await status()], `case ${++count}`).toEqual([error, after])
			if (answer.merchant_prepare_id) ids.merchant_prepare_id = String(answer.merchant_prepare_id)
		}
	}
	expect(count).toBe(15)
})
