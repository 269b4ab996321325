import { HOUR, MINUTE, SECOND } from "@school-diary/core"
import { findRefund, markRefunded } from "../server/school/office/money/receipts"
import { loadFiles } from "../server/testing/actions"
import { callAsProviderA, callAsProviderB } from "../server/wiring/demo/providerCalls"
import { expect, test } from "./support/fixtures"

/** Longer than a poll, so that an app which wrongly takes the payer to be back has time to say so. */
const TYPING_A_CARD = 4 * SECOND

async function atTuition(newPhone, username = "s0703") {
	const phone = await newPhone(username)
	await phone.tab("More")
	await phone.tap(/^Tuition/)
	return {
		phone,
		invoice: phone.page.getByRole("group", { name: "Обучение, февраль" }),
		history: phone.text("Payment history").locator("../.."),
		async checkOut(provider) {
			const [page] = await Promise.all([
				phone.page.context().waitForEvent("page"),
				phone.tap("Pay", provider),
			])
			await page.waitForLoadState()
			return page
		},
		async leave(page) {
			await page.close()
			// Playwright keeps every tab focused, so the browser does not send this itself.
			await phone.page.evaluate(() => window.dispatchEvent(new Event("focus")))
		},
	}
}

/** Provider B reserves an order. Gives its Complete, to call later. */
async function reserveAsB(world, merchant_trans_id, amount, click_trans_id = "1") {
	const fields = {
		click_trans_id,
		click_paydoc_id: `555000${click_trans_id}`,
		merchant_trans_id,
		amount,
		error: "0",
	}
	const call = (rest) => callAsProviderB(world.url, world.school.payments.providerB, { ...fields, ...rest })
	const { merchant_prepare_id } = await call({ action: "0" })
	return (error = "0") => call({ action: "1", merchant_prepare_id: String(merchant_prepare_id), error })
}

for (const provider of ["Provider A", "Provider B"]) {
	for (const [check, choice, outcome, status] of [
		[7, "Pay", "Paid", "Paid"],
		[8, "Cancel", "Cancelled", "Open"],
	]) {
		test(`check ${check}: after ${choice} on ${provider}'s page the invoice is ${status} and the payment ${outcome}`, async ({
			world,
			newPhone,
		}) => {
			expect((await fetch(world.url)).headers.get("cross-origin-opener-policy")).toBe("same-origin")
			const { phone, invoice, history, checkOut, leave } = await atTuition(newPhone)
			await expect(invoice).toContainText(/4,500,000.50\sUZS.*Open/)

			const page = await checkOut(provider)
			expect(page.url()).toContain(new URL(world.school.payments.providerA.checkoutUrl).host)
			await page.waitForTimeout(TYPING_A_CARD)
			await expect(invoice).toContainText("Pending")
			await expect(history).toContainText(new RegExp(`${provider}.*Pending`))

			await page.getByRole("button", { name: choice }).click()
			await expect(page.getByRole("status")).toContainText(outcome)
			await Promise.all([phone.page.waitForResponse(/return$/), leave(page)])
			await expect(invoice).toContainText(status)
			await expect(history).toContainText(new RegExp(`${provider}.*${outcome}`))
		})
	}
}

test("a payer who comes back while the provider is still at work sees pending, then paid with the receipt", async ({
	world,
	newPhone,
}) => {
	const { phone, invoice, history, checkOut } = await atTuition(newPhone)
	const page = await checkOut("Provider B")
	const complete = await reserveAsB(
		world,
		new URL(page.url()).searchParams.get("transaction_param"),
		"4500000.50",
	)
	await Promise.all([phone.page.waitForResponse(/return$/), invoice.click()])

	await expect(invoice).toContainText("Pending")
	await expect(phone.button("Pay")).toBeHidden()
	await complete()
	await expect(invoice).toContainText(/Paid.*Receipt 5550001/)
	await expect(history).toContainText(/Paid.*Receipt 5550001/)
})

test("a payment that provider A began and the payer left says until when it holds, and what to do", async ({
	world,
	newPhone,
}) => {
	const { phone, checkOut, leave } = await atTuition(newPhone)
	const page = await checkOut("Provider A")
	const [, order_id] = /order_id=([^;]+)/.exec(atob(page.url().split("/a/")[1]))
	const time = Date.parse("2027-01-18T08:00+05:00")
	const call = (method) =>
		callAsProviderA(world.url, world.school.payments.providerA, method, {
			id: "left",
			time,
			amount: 450_000_050,
			account: { order_id },
		})
	await call("CreateTransaction")
	await leave(page)
	await expect(
		phone.text(/holds this invoice until .*18.*, 20:00\..*pay again after that time/),
	).toBeVisible()

	world.advance(12 * HOUR)
	await call("CheckTransaction")
	await expect(phone.button("Pay")).toBeVisible()
	await expect(phone.text(/holds this invoice/)).toBeHidden()
})

test("offline, Pay's error clears with the network, and a return is told once it can be", async ({
	newPhone,
}) => {
	const { phone, invoice, history, checkOut, leave } = await atTuition(newPhone)
	const error = phone.text(/server cannot be reached/)
	await phone.goOffline()
	await phone.tap("Pay", "Provider A")
	await expect(error).toBeVisible()
	await phone.goOnline()
	await expect(error).toBeHidden()

	const page = await checkOut("Provider A")
	await expect(invoice).toContainText("Pending")
	await phone.goOffline()
	await Promise.all([
		phone.page.waitForEvent("requestfailed", (call) => call.url().endsWith("return")),
		leave(page),
	])
	await expect(phone.button("Pay")).toBeEnabled()
	await expect(error).toBeHidden()
	await phone.goOnline()
	await expect(invoice).toContainText("Open")
	await expect(history).toContainText("Cancelled")
})

test("a decline, money due back and a refund each have their own words", async ({ world, newPhone }) => {
	const bill = (amount) =>
		loadFiles(
			world,
			{ "invoices.csv": `number,username,title,amount,due\n9,s0704,Trip,${amount},2027-02-01` },
			{ confirm: true },
		)
	await bill(50_000)
	const family = await world.as("s0704")
	const [{ id }] = (await family.get("/invoices")).body.invoices
	const order = async () =>
		(await family.post(`/invoices/${id}/pay`, { provider: "providerB" })).body.paymentId
	const late = await order()
	const completeLate = await reserveAsB(world, late, "50000")
	world.advance(31 * MINUTE)
	await bill(60_000)
	await completeLate()
	await (
		await reserveAsB(world, await order(), "60000", "2")
	)("-5017")

	const { phone, history } = await atTuition(newPhone, "s0704")
	await expect(phone.text(/last payment was declined/)).toBeVisible()
	await expect(history).toContainText(/Declined.*Refund due.*Receipt 5550001.*Ask the school office/)
	await expect(history).not.toContainText("5550002")

	const { db, write } = world.school
	await write(() => markRefunded(db, findRefund(db, late), "2027-01-18"))
	await expect(history).toContainText(/Declined.*Refunded.*Receipt 5550001$/)
})

test("an invoice settled at the desk moves to the history, and is owed again once that is taken back", async ({
	world,
	newPhone,
}) => {
	const settle = (date) =>
		loadFiles(
			world,
			{ "invoices.csv": `number,username,title,amount,due,settled\n9,s0704,Trip,50000,2027-02-01,${date}` },
			{ confirm: true },
		)
	await settle("")
	const { phone, history } = await atTuition(newPhone, "s0704")
	await expect(phone.button("Pay")).toBeVisible()

	await settle("2027-01-15")
	await expect(history).toContainText(/Trip.*15.*2027.*50,000\sUZS.*Settled at the school office/)
	await expect(phone.button("Pay")).toBeHidden()

	await settle("")
	await expect(phone.button("Pay")).toBeVisible()
	await expect(phone.text("Payment history")).toBeHidden()
})
