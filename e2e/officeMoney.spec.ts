import { MINUTE } from "@school-diary/core"
import { callAsProviderB } from "../server/wiring/demo/providerCalls"
import { checkLooks, expect, test } from "./support/office"

const open = (page, name) => page.getByRole("link", { name, exact: true }).first().click()
const press = (page, name) => page.getByRole("button", { name, exact: true }).click()
const confirm = (page) => page.locator("main form button.main").click()

test("a clerk bills the school, and withdraws the bill from one class", async ({ office, world }) => {
	await open(office, "Money")
	await open(office, "New invoice")
	await checkLooks(office, "new-bill")
	await office.getByLabel("The whole school").check()
	await office.getByLabel("What for").fill("Экскурсия в Самарканд")
	await office.getByLabel("Amount for one student").fill("350 000")
	await office.getByLabel("Due date").fill("2027-02-10")
	await press(office, "Check before issuing")
	await expect(office.getByRole("main")).toContainText(/Invoices: 6, for 2,100,000\sUZS/)
	await checkLooks(office, "bill-preview")
	await confirm(office)
	await expect(office.getByRole("status")).toContainText("is issued")
	await checkLooks(office, "bills")

	await open(office, "Экскурсия в Самарканд")
	await office.getByRole("row", { name: "7-B" }).getByRole("button", { name: "Withdraw" }).click()
	await confirm(office)
	await expect(office.getByRole("status")).toContainText("is withdrawn. Invoices: 2")
	await checkLooks(office, "bill")
	expect((await (await world.as("s0705")).get("/invoices")).body.invoices).toEqual([])
})

test("a clerk downloads the debts, takes a payment at the desk, and marks a refund", async ({
	office,
	world,
}) => {
	const family = await world.as("s0701")
	const [{ id }] = (await family.get("/invoices")).body.invoices
	const { paymentId } = (await family.post(`/invoices/${id}/pay`, { provider: "providerB" })).body
	const fields = {
		click_trans_id: "2710044",
		click_paydoc_id: "3141592653",
		merchant_trans_id: paymentId,
		amount: "4500000",
		error: "0",
	}
	const call = (rest) => callAsProviderB(world.url, world.school.payments.providerB, { ...fields, ...rest })
	const { merchant_prepare_id } = await call({ action: "0" })
	world.advance(30 * MINUTE)

	await open(office, "Money")
	await checkLooks(office, "debts")
	const [file] = await Promise.all([office.waitForEvent("download"), open(office, "Download for Excel")])
	expect(file.suggestedFilename()).toBe("Debts 2027-01-18.xlsx")

	await open(office, "Aliyev Jasur")
	await checkLooks(office, "till")
	await press(office, "Record the payment")
	await expect(office.getByRole("row", { name: "Yanvar" })).toContainText("Settled at the desk")
	await call({ action: "1", merchant_prepare_id: String(merchant_prepare_id) })

	await open(office, "Payments")
	await expect(office.getByRole("row", { name: "The school's desk" })).toContainText("Aliyev Jasur")
	await checkLooks(office, "payments")
	await press(office, "Mark as given back")
	await expect(office.getByRole("row", { name: "2710044" })).toContainText("Given back on")
})
