import { MINUTE } from "@school-diary/core"
import { read, utils } from "@e965/xlsx"
import { describe, expect, test } from "vitest"
import { sampleOffice } from "../../../testing/eachTest"
import { TEST_PROVIDERS } from "../../../testing/sampleSchool"
import { callAsProviderB } from "../../../wiring/demo/providerCalls"
import { classNamed } from "../../office/classNamed"

const NEW = "/office/money/bills/new"
const TRIP = { title: "Trip", amount: "120 000", due: "2027-02-10" }

async function atTheDesk() {
	const { world, clerk } = await sampleOffice()
	const families = {}
	const family = async (username) => (families[username] ??= await world.as(username))
	const seenBy = async (username) => (await (await family(username)).get("/invoices")).body
	const confirm = (preview) => clerk.submit(preview, preview.$("main form[method=post]").attr("action"))
	const prepare = (to, rest = {}) =>
		clerk.submit(NEW, NEW, { ...TRIP, to: to === "school" ? to : classNamed(world.school, to).id, ...rest })
	return {
		world,
		clerk,
		seenBy,
		confirm,
		prepare,
		pageOf: (username) => `/office/money/students/${world.user(username).id}`,
		trips: async (username) => (await seenBy(username)).invoices.filter(({ title }) => title === "Trip"),
		/** Provider B reserves s0701's invoice. Gives its confirmation, to call later. */
		async reserve() {
			const [{ id }] = (await seenBy("s0701")).invoices
			const { paymentId } = (
				await (await family("s0701")).post(`/invoices/${id}/pay`, { provider: "providerB" })
			).body
			const fields = {
				click_trans_id: "71",
				click_paydoc_id: "5550071",
				merchant_trans_id: paymentId,
				amount: "4500000",
				error: "0",
			}
			const call = (rest) => callAsProviderB(world.url, TEST_PROVIDERS.providerB, { ...fields, ...rest })
			const { merchant_prepare_id } = await call({ action: "0" })
			return () => call({ action: "1", merchant_prepare_id: String(merchant_prepare_id) })
		},
	}
}

describe("billing", () => {
	test("previews, then gives each student of the class on the due date an invoice with its own number", async () => {
		const { world, prepare, confirm, trips } = await atTheDesk()
		const preview = await prepare("7-A", { due: "2027-01-25" })
		expect(preview.text).toMatch(/To: 7-A. Invoices: 3, for 360,000\sUZS/)
		expect(await trips("s0701")).toEqual([])

		const { notice } = await confirm(preview)
		await confirm(preview)
		const issued = await Promise.all(["s0701", "s0702", "s0703", "s0704", "s0705"].map(trips))
		expect(issued.map((own) => own.length)).toEqual([1, 1, 1, 0, 0])
		expect(issued[0]).toMatchObject([{ amountTiyin: 12_000_000, dueDate: "2027-01-25", status: "open" }])
		expect(new Set(issued.flat().map(({ number }) => number)).size).toBe(3)
		expect(world.record().filter((line) => line.includes("Trip"))).toEqual([notice])
	})

	test("leaves out those who have the same bill that month, and refuses when that is everyone", async () => {
		const { prepare, confirm, trips } = await atTheDesk()
		await confirm(await prepare("7-B"))
		const again = await prepare("7-B", { title: "trip", amount: "1", due: "2027-02-20" })
		expect(again.errors.title).toContain("for that month already")
		expect((await confirm(await prepare("school"))).notice).toMatch(/Invoices: 4.*have it already: 2/)
		expect(await trips("s0705")).toHaveLength(1)
	})

	test("keeps two bills apart that were prepared at once, and issues one that was prepared twice once", async () => {
		const { prepare, confirm, seenBy } = await atTheDesk()
		const previews = [await prepare("7-B"), await prepare("7-B"), await prepare("7-B", { title: "Books" })]
		for (const preview of previews) await confirm(preview)
		expect((await seenBy("s0705")).invoices.map(({ title }) => title).sort()).toEqual(["Books", "Trip"])
	})

	test("sends a bad form back with its cause, as it was typed", async () => {
		const { clerk, prepare } = await atTheDesk()
		const { errors, $ } = await prepare("7-A", { amount: "a lot" })
		expect(Object.keys(errors)).toEqual(["amount"])
		expect([$("[name=amount]").val(), $("[name=title]").val(), $("[name=to]:checked").length]).toEqual([
			"a lot",
			"Trip",
			1,
		])
		expect((await clerk.submit(NEW, NEW, TRIP)).errors.to).toContain("Tick the classes")
	})

	test("a wrong bill is withdrawn from one class or from all, and can be issued again", async () => {
		const { clerk, prepare, confirm, trips } = await atTheDesk()
		const bills = await confirm(await prepare("school"))
		const bill = bills.$("a:contains(Trip)").attr("href")
		const counts = async () => [(await trips("s0701")).length, (await trips("s0705")).length]
		await confirm(await clerk.submit(bill, bill, { revision: "withdraw", class: "7-B" }))
		expect(await counts()).toEqual([1, 0])
		await confirm(await clerk.submit(bill, bill, { revision: "withdraw", class: "" }))
		expect(await counts()).toEqual([0, 0])
		await confirm(await prepare("7-B"))
		expect(await counts()).toEqual([0, 1])
	})
})

describe("the desk", () => {
	test("takes a payment, lists it, and takes it back once that is confirmed", async () => {
		const { clerk, confirm, seenBy, pageOf } = await atTheDesk()
		const stale = await clerk.open(pageOf("s0701"))
		const settled = await clerk.submit(pageOf("s0701"), `${pageOf("s0701")}/settle`, {
			settled: "2027-01-16",
		})
		expect(settled.notice).toMatch(/Payment recorded: 4,500,000\sUZS, Aliyev Jasur/)
		const seen = await seenBy("s0701")
		expect(seen).toMatchObject({ invoices: [], settled: [{ settledOn: "2027-01-16" }] })
		expect((await clerk.open("/office/money")).text).not.toContain("Aliyev")
		expect((await clerk.open("/office/money/payments")).rows[0]).toContain("The school's desk")
		expect((await clerk.submit(stale, `${pageOf("s0701")}/settle`)).errors.form).toContain(
			"Settled at the desk",
		)

		const preview = await clerk.submit(settled, `/office/money/invoices/${seen.settled[0].id}`)
		expect(preview.text).toContain("the family will owe it again")
		await confirm(preview)
		expect(await seenBy("s0701")).toMatchObject({ invoices: [{ status: "overdue" }], settled: [] })
	})

	test("takes nothing for an invoice that a provider holds or has paid, nor on a coming day", async () => {
		const { clerk, reserve, pageOf } = await atTheDesk()
		const [page, action] = [await clerk.open(pageOf("s0701")), `${pageOf("s0701")}/settle`]
		expect((await clerk.submit(page, action, { settled: "2027-01-19" })).errors.settled).toContain(
			"has not come",
		)
		const complete = await reserve()
		expect((await clerk.submit(page, action)).errors.form).toContain("Being paid in the app")
		await complete()
		expect((await clerk.submit(page, action)).errors.form).toContain("Paid in the app")
		expect((await clerk.open("/office/money/payments")).text).toMatch(
			/Received 4,500,000.*Aliyev Jasur.*Provider B.*Receipt 5550071/,
		)
	})
})

test("a refund that is due stays on the first page until it is marked as given back", async () => {
	const { world, clerk, reserve, pageOf } = await atTheDesk()
	const complete = await reserve()
	world.advance(30 * MINUTE)
	await clerk.submit(pageOf("s0701"), `${pageOf("s0701")}/settle`)
	await complete()
	const isAskedFor = async () => (await clerk.open("/office")).text.includes("Payments to give back: 1")
	const action = (await clerk.open("/office/money/payments")).$("main form[method=post]").attr("action")
	for (const expected of [true, false, true]) {
		expect(await isAskedFor()).toBe(expected)
		await clerk.submit("/office/money/payments", action)
	}
})

test("debts are filtered by class, lateness and name, and a name finds those who owe nothing", async () => {
	const { clerk } = await atTheDesk()
	const names = async (query) => (await clerk.open(`/office/money?${query}`)).rows.map(([name]) => name)
	expect(await names("")).toEqual(["Семёнов Артём", "Aliyev Jasur"])
	expect(await names("overdue=on")).toEqual(["Aliyev Jasur"])
	expect(await names("class=7-B")).toEqual([])
	expect(await names("name=o'rinov")).toEqual(["O‘rinov Bekzod"])
	expect((await clerk.open("/office")).text).toMatch(/overdue invoices: 1, for 4,500,000\sUZS/)
})

test("an invoice's title stays text on a page and in the download", async () => {
	const { clerk, confirm, world } = await atTheDesk()
	const title = "=1+1 <b>{total}</b>"
	const page = await confirm(
		await clerk.submit(`${NEW}?student=${world.user("s0705").id}`, NEW, { ...TRIP, title }),
	)
	expect([page.notice, page.rows[0][0]]).toEqual([
		expect.stringContaining(title),
		expect.stringContaining(title),
	])
	const { debts } = read((await clerk.open("/office/money/debts.xlsx?class=7-B")).bytes).Sheets
	expect(utils.sheet_to_json(debts)).toMatchObject([{ name: "O‘rinov Bekzod", title, amount: 120_000 }])
	expect(debts.E2.f).toBeUndefined()
})

test("a school with no classes is told to load them before it bills anyone", async () => {
	const { clerk } = await sampleOffice({ sheets: null })
	const { text, $ } = await clerk.open("/office/money/bills/new")
	expect([text, $("main form").length]).toEqual([expect.stringContaining("no class to bill"), 0])
})
