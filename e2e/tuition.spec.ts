import { loadFiles } from "../server/testing/actions"
import { callAsProviderB } from "../server/wiring/demo/providerCalls"
import { expect, test } from "./support/fixtures"

for (const provider of ["Provider A", "Provider B"]) {
	for (const [check, choice, outcome, status] of [
		[7, "Pay", "Paid", "Paid"],
		[8, "Cancel", "Cancelled", "Open"],
	]) {
		test(`check ${check}: after ${choice} on ${provider}'s page the invoice is ${status} and the payment ${outcome}`, async ({
			world,
			newPhone,
		}) => {
			const phone = await newPhone("s0703")
			await phone.tab("More")
			await phone.tap(/^Tuition/)
			const invoice = phone.page.getByRole("group", { name: "Обучение, февраль" })
			await expect(invoice).toContainText(/4,500,000.50\sUZS.*Open/)

			const [page] = await Promise.all([
				phone.page.context().waitForEvent("page"),
				phone.tap("Pay", provider),
			])
			await expect(invoice).toContainText("Pending")
			expect(page.url()).toContain(new URL(world.school.payments.providerA.checkoutUrl).host)
			await page.getByRole("button", { name: choice }).click()
			await expect(page.getByRole("status")).toContainText(outcome)
			await page.close()

			await expect(invoice).toContainText(status)
			await expect(phone.text("Payment history").locator("../..")).toContainText(
				new RegExp(`${provider}.*${outcome}`),
			)
		})
	}
}

test("a payer who comes back while the provider is still at work sees pending, until the server says paid", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0703")
	await phone.tap(/^Notifications/, /^Invoice /)
	const [page] = await Promise.all([
		phone.page.context().waitForEvent("page"),
		phone.tap("Pay", "Provider B"),
	])
	await page.waitForLoadState()
	const fields = {
		click_trans_id: "1",
		merchant_trans_id: new URL(page.url()).searchParams.get("transaction_param"),
		amount: "4500000.50",
		error: "0",
	}
	const call = (rest) => callAsProviderB(world.url, world.school.payments.providerB, { ...fields, ...rest })
	const { merchant_prepare_id } = await call({ action: "0" })
	await Promise.all([phone.page.waitForResponse(/return$/), page.close()])

	const invoice = phone.page.getByRole("group")
	await expect(invoice).toContainText("Pending")
	await expect(phone.button("Pay")).toBeHidden()
	await call({ action: "1", merchant_prepare_id: String(merchant_prepare_id) })
	await expect(invoice).toContainText("Paid")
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
	const phone = await newPhone("s0704")
	await phone.tab("More")
	await phone.tap(/^Tuition/)
	await expect(phone.button("Pay")).toBeVisible()

	await settle("2027-01-15")
	await expect(phone.text("Payment history").locator("../..")).toContainText(
		/Trip.*15.*2027.*50,000\sUZS.*Settled at the school office/,
	)
	await expect(phone.button("Pay")).toBeHidden()

	await settle("")
	await expect(phone.button("Pay")).toBeVisible()
	await expect(phone.text("Payment history")).toBeHidden()
})
