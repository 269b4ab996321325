import { HOUR, MINUTE, toInstant } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { loadFiles } from "../../testing/actions"
import { atTheTill, invoiceSheet, RECEIPT, SOM } from "../../testing/till"
import { paymentsGrid } from "../office/exports"
import { word } from "../office/phrases"

function firstExported({ school }) {
	const [headings, row] = paymentsGrid(school)
	return Object.fromEntries(headings.map((heading, at) => [heading, row[at]]))
}

/** Provider B has reserved the invoice, and said nothing for 31 minutes. */
async function afterTheLapse() {
	const till = await atTheTill()
	const { paymentId } = await till.pay("providerB")
	const fields = await till.prepared(paymentId)
	till.world.advance(31 * MINUTE)
	return {
		...till,
		complete: async (rest = {}) => (await till.b("1", paymentId, { ...fields, ...rest })).error,
	}
}

describe("a debit that provider B confirms late", () => {
	test("pays an invoice that is still owed, with its receipt number for the family and the export", async () => {
		const { world, complete, invoice } = await afterTheLapse()
		expect([await complete(), await complete()]).toEqual([0, -4])
		expect(await invoice()).toMatchObject({ status: "paid", payment: { receiptNumber: RECEIPT } })
		expect((await invoice()).payment.refund).toBeUndefined()
		expect(firstExported(world)).toMatchObject({
			status: "paid",
			receipt: RECEIPT,
			"refund due": null,
			refunded: null,
		})
	})

	test("outranks another's reservation, which can then take no money", async () => {
		const { complete, pay, a, history } = await afterTheLapse()
		await a("CreateTransaction", (await pay("providerA")).paymentId)
		expect([await complete(), (await a("PerformTransaction")).error.code]).toEqual([0, -31008])
		expect(await history()).toMatchObject([{ status: "cancelled" }, { status: "paid" }])
	})

	test.each([
		["changed", ({ world }) => loadFiles(world, invoiceSheet("9", "50000000"), { confirm: true })],
		["withdrawn", ({ world }) => loadFiles(world, invoiceSheet("9", SOM, "yes"), { confirm: true })],
		[
			"paid",
			async ({ pay, a }) => {
				await a("CreateTransaction", (await pay("providerA")).paymentId)
				await a("PerformTransaction")
			},
		],
	])("is due back if the invoice was %s meanwhile", async (_name, meanwhile) => {
		const till = await afterTheLapse()
		await meanwhile(till)
		expect([await till.complete(), await till.complete()]).toEqual([-9, -9])
		expect((await till.history()).at(-1)).toMatchObject({ refund: "due", receiptNumber: RECEIPT })
		expect(word(firstExported(till.world)["refund due"], "en")).toBe("yes")
	})

	test("never pays once it is due back, even if the invoice is owed again", async () => {
		const { world, complete, status } = await afterTheLapse()
		await loadFiles(world, invoiceSheet("9", "1000"), { confirm: true })
		await complete()
		await loadFiles(world, invoiceSheet("9"), { confirm: true })
		expect([await complete(), await status()]).toEqual([-9, "open"])
	})

	test("pays nothing after the provider's own word that it failed", async () => {
		const { complete, status } = await afterTheLapse()
		expect([await complete({ error: "-5017" }), await complete(), await status()]).toEqual([-9, -9, "open"])
	})
})

describe("provider B's Prepare", () => {
	test("is told 'already paid' only of a paid invoice", async () => {
		const { pay, a, b } = await atTheTill()
		const [ofB, ofA] = [await pay("providerB"), await pay("providerA")]
		await a("CreateTransaction", ofA.paymentId)
		expect((await b("0", ofB.paymentId)).error).toBe(-9)
		await a("PerformTransaction")
		expect((await b("0", ofB.paymentId)).error).toBe(-4)
	})

	test("with a negative error reserves nothing, and ends its own reservation", async () => {
		const { pay, b, invoice } = await atTheTill()
		const { paymentId } = await pay("providerB")
		const fail = async () => [
			(await b("0", paymentId, { error: "-1" })).error,
			(await invoice()).payment.status,
		]
		expect(await fail()).toEqual([-9, "created"])
		await b("0", paymentId)
		expect(await fail()).toEqual([-9, "failed"])
	})

	test("is not refused over a receipt number that is no number, and Complete's is kept", async () => {
		const { pay, b, prepared, history } = await atTheTill()
		const { paymentId } = await pay("providerB")
		const { merchant_prepare_id } = await prepared(paymentId, { click_paydoc_id: "none" })
		await b("1", paymentId, { merchant_prepare_id })
		expect(await history()).toMatchObject([{ status: "paid", receiptNumber: RECEIPT }])
	})
})

test("of two checkouts, the later one is closed when the earlier is paid", async () => {
	const { pay, a, history } = await atTheTill()
	const { paymentId } = await pay("providerA")
	await pay("providerB")
	await a("CreateTransaction", paymentId)
	await a("PerformTransaction")
	expect(await history()).toMatchObject([{ status: "cancelled" }, { status: "paid" }])
})

test("a decline, a timeout, a refund and a reservation are told apart", async () => {
	const { world, pay, a, history } = await atTheTill()
	for (const reason of [5, 2, 4, null]) {
		const id = `ends with ${reason}`
		await a("CreateTransaction", (await pay("providerA")).paymentId, { id })
		if (reason === 5) await a("PerformTransaction", "", { id })
		if (reason) await a("CancelTransaction", "", { id, reason })
	}
	expect((await history()).map(({ status, refund, heldUntil }) => ({ status, refund, heldUntil }))).toEqual([
		{ status: "pending", heldUntil: toInstant(world.school.clock() + 12 * HOUR) },
		{ status: "cancelled" },
		{ status: "failed" },
		{ status: "cancelled", refund: "made" },
	])
	expect(firstExported(world).refunded).toBe("2027-01-18")
})
