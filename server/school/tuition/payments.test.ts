import { createHash } from "node:crypto"
import { HOUR, MINUTE } from "@school-diary/core"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { loadFiles } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { TEST_PROVIDERS } from "../../testing/sampleSchool"
import { atTheTill, invoiceSheet, SOM, TIYIN } from "../../testing/till"

test("an invoice is overdue from the day after its due date, and a withdrawn one is not shown", async () => {
	const world = await sampleSchool({ now: "2027-01-10T18:59:00Z" })
	const statuses = async (username) =>
		(await (await world.as(username)).get("/invoices")).body.invoices.map((invoice) => invoice.status)
	expect([await statuses("s0701"), await statuses("s0705")]).toEqual([["open"], []])
	world.advance(MINUTE)
	expect(await statuses("s0701")).toEqual(["overdue"])
})

test("a provider that the school has not configured is neither offered nor listened to", async () => {
	const world = await sampleSchool({ payments: {} })
	const { payer, pay, a, b } = await atTheTill("9", { world, url: await world.listen() })
	expect((await payer.get("/invoices")).body.providers).toEqual([])
	expect((await pay("providerA")).code).toBe("provider_unavailable")
	expect([(await a("CheckTransaction")).error.code, (await b("0", "order")).error]).toEqual([-32504, -1])
})

test("an attempt that no provider began is cancelled on return or after 30 minutes, and may still be begun", async () => {
	const { world, payer, path, pay, invoice, status, a } = await atTheTill()
	const { paymentId } = await pay("providerA")
	expect(await status()).toBe("pending")
	expect((await payer.post(`${path}/return`, { paymentId })).body).toMatchObject({
		status: "open",
		payment: { status: "cancelled" },
	})

	await pay("providerB")
	world.advance(30 * MINUTE)
	expect(await invoice()).toMatchObject({
		status: "open",
		payment: { provider: "providerB", status: "cancelled" },
	})

	await a("CreateTransaction", paymentId)
	expect((await payer.post(`${path}/return`, { paymentId })).body.status).toBe("pending")
})

describe("provider A", () => {
	test("pays on Perform alone, answers each repeat alike, and a refund reopens the invoice", async () => {
		const { world, pay, status, a } = await atTheTill()
		const { paymentId, payUrl } = await pay("providerA")
		expect(atob(payUrl.split("/checkout/")[1])).toBe(`m=7;ac.order_id=${paymentId};a=${TIYIN};l=uz`)
		for (const [method, state, after] of [
			["CreateTransaction", 1, "pending"],
			["PerformTransaction", 2, "paid"],
			["CancelTransaction", -2, "open"],
		]) {
			const answer = await a(method, paymentId)
			world.advance(MINUTE)
			expect(await a(method, paymentId)).toEqual(answer)
			expect([answer.result.state, await status()]).toEqual([state, after])
		}
		expect(
			(await a("GetStatement", "", { from: 0, to: world.school.clock() })).result.transactions,
		).toMatchObject([{ id: "txn", amount: TIYIN, state: -2, reason: 5 }])
	})

	test("refuses a wrong key, amount, order, transaction, method or body", async () => {
		const { url, pay, a, invoice } = await atTheTill()
		const { paymentId } = await pay("providerA")
		const raw = async (headers) =>
			(await fetch(`${url}/payments/providerA`, { method: "POST", headers, body: "{" })).json()
		const answers = [
			await a("CreateTransaction", paymentId, {}, { ...TEST_PROVIDERS.providerA, key: "guess" }),
			await raw({}),
			await raw({ authorization: `Basic ${btoa("cashbox:key-of-a")}` }),
			await a("CreateTransaction", paymentId, { amount: TIYIN - 1 }),
			await a("CreateTransaction", "unknown"),
			await a("PerformTransaction", paymentId),
			await a("toString", paymentId),
			await a("CreateTransaction", paymentId, { time: "now" }),
		]
		expect(answers.map((answer) => answer.error.code)).toEqual([
			-32504, -32504, -32700, -31001, -31050, -31003, -32601, -32600,
		])
		expect((await invoice()).payment.status).toBe("created")
	})

	test("cannot perform after 12 hours, when the invoice is open again", async () => {
		const { world, pay, status, a } = await atTheTill()
		const { paymentId } = await pay("providerA")
		await a("CreateTransaction", paymentId)
		world.advance(12 * HOUR - 1)
		expect(await status()).toBe("pending")
		world.advance(1)
		expect((await a("PerformTransaction")).error.code).toBe(-31008)
		expect((await a("CheckTransaction")).result).toMatchObject({ state: -1, reason: 4, perform_time: 0 })
		expect(await status()).toBe("open")
	})
})

describe("provider B", () => {
	test("signs the fields in the protocol's order, exactly as sent", async () => {
		const { url, pay } = await atTheTill()
		const { paymentId } = await pay("providerB")
		const sign_string = createHash("md5")
			.update(`1277key-of-b${paymentId}45000000.502027-01-18 08:40:00`)
			.digest("hex")
		const fields = {
			click_trans_id: "12",
			service_id: "77",
			merchant_trans_id: paymentId,
			amount: "45000000.5",
			action: "0",
			error: "0",
			sign_time: "2027-01-18 08:40:00",
			sign_string,
		}
		const reply = await fetch(`${url}/payments/providerB/prepare`, {
			method: "POST",
			body: new URLSearchParams(fields),
		})
		expect(await reply.json()).toMatchObject({
			click_trans_id: 12,
			merchant_trans_id: paymentId,
			merchant_prepare_id: 1,
			error: 0,
		})
	})

	test("pays on a signed Complete of the right amount, once", async () => {
		const { pay, status, b, prepared } = await atTheTill()
		const { paymentId } = await pay("providerB")
		expect([
			(await b("0", paymentId, { amount: "1" })).error,
			(await b("0", "unknown")).error,
			(await b("7", paymentId)).error,
		]).toEqual([-2, -5, -3])
		const fields = await prepared(paymentId)
		const refused = [
			await b("1", paymentId, fields, { ...TEST_PROVIDERS.providerB, key: "guess" }),
			await b("1", paymentId, { ...fields, amount: "1" }),
			await b("1", paymentId, { merchant_prepare_id: "99" }),
		]
		expect([refused.map((answer) => answer.error), await status()]).toEqual([[-1, -2, -6], "pending"])
		expect([
			(await b("1", paymentId, fields)).error,
			(await b("1", paymentId, fields)).error,
			await status(),
		]).toEqual([0, -4, "paid"])
	})

	test("a failed card reopens the invoice, and a second try on the same page pays it", async () => {
		const { pay, status, b, prepared, payer } = await atTheTill()
		const { paymentId } = await pay("providerB")
		expect([
			(await b("1", paymentId, { ...(await prepared(paymentId)), error: "-5017" })).error,
			await status(),
		]).toEqual([-9, "open"])
		await b("1", paymentId, await prepared(paymentId, { click_trans_id: "2" }))
		expect((await payer.get("/payments")).body.payments.map((payment) => payment.status)).toEqual([
			"paid",
			"failed",
		])
	})
})

describe("money taken at the desk", () => {
	const atTheDesk = {
		"invoices.csv": `number,username,title,amount,due,settled\n9,s0702,Year,${SOM},2040-01-01,2027-01-18`,
	}

	test("closes the links made before it, and no new one is made", async () => {
		const { world, pay, a, b } = await atTheTill()
		const [first, second] = [await pay("providerA"), await pay("providerB")]
		await loadFiles(world, atTheDesk)
		expect((await a("CreateTransaction", first.paymentId)).error.code).toBe(-31052)
		expect((await b("0", second.paymentId)).error).toBe(-5)
		expect((await pay("providerA")).code).toBe("invoice_not_payable")
	})

	test("waits for a reservation to lapse, and a later debit is due for refund", async () => {
		const { world, payer, pay, b, prepared, history } = await atTheTill()
		const { paymentId } = await pay("providerB")
		const fields = await prepared(paymentId)
		await expect(loadFiles(world, atTheDesk)).rejects.toThrow("being paid now")
		world.advance(30 * MINUTE)
		await loadFiles(world, atTheDesk)
		expect((await b("1", paymentId, fields)).error).toBe(-9)
		expect(await history()).toMatchObject([{ refund: "due" }])
		expect((await payer.get("/invoices")).body.settled).toMatchObject([{ number: "9" }])
	})
})

test("of two providers at once, one reserves the invoice, and the office cannot then change it", async () => {
	const { world, pay, a, b } = await atTheTill()
	const [first, second] = [await pay("providerA"), await pay("providerB")]
	const [ofA, ofB] = await Promise.all([a("CreateTransaction", first.paymentId), b("0", second.paymentId)])
	expect([!ofA.error, ofB.error === 0].sort()).toEqual([false, true])
	expect((await pay("providerA")).code).toBe("invoice_not_payable")
	await expect(loadFiles(world, invoiceSheet("9", SOM, "yes"))).rejects.toThrow("being paid now")
})

test("a link made before the office changed or withdrew the invoice pays nothing", async () => {
	const { world, pay, a } = await atTheTill()
	const { paymentId } = await pay("providerA")
	await loadFiles(world, invoiceSheet("9", "50000000"), { confirm: true })
	expect((await a("CreateTransaction", paymentId)).error.code).toBe(-31001)
	await loadFiles(world, invoiceSheet("9", SOM, "yes"), { confirm: true })
	expect((await a("CreateTransaction", paymentId)).error.code).toBe(-31052)
})

test("in any order of callbacks and delays, an invoice is paid exactly when one confirmation stands", async () => {
	const school = await atTheTill()
	const step = fc.tuple(
		fc.constantFrom("create", "perform", "cancel", "prepare", "complete", "fail", "wait", "sleep"),
		fc.constantFrom(1, 2),
	)
	let run = 100
	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
			const { world, pay, a, b, status } = await atTheTill(String(++run), school)
			const [ofA, ofB] = [(await pay("providerA")).paymentId, (await pay("providerB")).paymentId]
			const confirmed = new Set()
			const prepareIds = {}
			for (const [action, attempt] of steps) {
				const id = `${run}${attempt}`
				const fields = { click_trans_id: id, merchant_prepare_id: String(prepareIds[id]) }
				if (action === "create") await a("CreateTransaction", ofA, { id })
				if (action === "perform" && (await a("PerformTransaction", ofA, { id })).result)
					confirmed.add(`a${id}`)
				if (action === "cancel" && (await a("CancelTransaction", ofA, { id })).result)
					confirmed.delete(`a${id}`)
				if (action === "prepare") prepareIds[id] ??= (await b("0", ofB, fields)).merchant_prepare_id
				if (action === "complete" && (await b("1", ofB, fields)).error === 0) confirmed.add(`b${id}`)
				if (action === "fail" && (await b("1", ofB, { ...fields, error: "-1" })).error === -9)
					confirmed.delete(`b${id}`)
				if (action === "wait" || action === "sleep") world.advance(action === "wait" ? 20 * MINUTE : 7 * HOUR)
				expect(confirmed.size).toBe((await status()) === "paid" ? 1 : 0)
			}
		}),
		{ seed: 2027, numRuns: 60 },
	)
})
