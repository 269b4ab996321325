import { callAsProviderA, callAsProviderB } from "../wiring/demo/providerCalls"
import { loadFiles } from "./actions"
import { sampleSchool } from "./eachTest"
import { TEST_PROVIDERS } from "./sampleSchool"

/** Past 2^31 tiyin. */
export const SOM = "45000000.50"
export const TIYIN = 4_500_000_050
export const RECEIPT = "3141592653"
export const invoiceSheet = (number, amount = SOM, withdrawn = "") => ({
	"invoices.csv": `number,username,title,amount,due,withdrawn\n${number},s0702,Year,${amount},2040-01-01,${withdrawn}`,
})

/** A family with one open invoice, and both providers' calls about it, over HTTP. */
export async function atTheTill(number = "9", school?) {
	const world = school?.world ?? (await sampleSchool())
	const url = school?.url ?? (await world.listen())
	await loadFiles(world, invoiceSheet(number))
	const payer = await world.as("s0702")
	const path = `/invoices/${(await payer.get("/invoices")).body.invoices.find((invoice) => invoice.number === number).id}`
	const invoice = async () => (await payer.get(path)).body
	const pay = async (provider) => (await payer.post(`${path}/pay`, { provider })).body
	const a = (method, order, rest = {}, settings = TEST_PROVIDERS.providerA) =>
		callAsProviderA(url, settings, method, {
			id: "txn",
			time: world.school.clock(),
			amount: TIYIN,
			account: { order_id: order },
			reason: 5,
			...rest,
		})
	const b = (action, order, rest = {}, settings = TEST_PROVIDERS.providerB) =>
		callAsProviderB(url, settings, {
			action,
			click_trans_id: "1",
			click_paydoc_id: RECEIPT,
			merchant_trans_id: order,
			amount: SOM,
			error: "0",
			...rest,
		})
	const prepared = async (order, rest = {}) => ({
		...rest,
		merchant_prepare_id: String((await b("0", order, rest)).merchant_prepare_id),
	})
	return {
		world,
		url,
		payer,
		path,
		invoice,
		status: async () => (await invoice()).status,
		history: async () => (await payer.get("/payments")).body.payments,
		pay,
		a,
		b,
		prepared,
	}
}
