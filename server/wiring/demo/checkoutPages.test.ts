import { expect, onTestFinished, test, vi } from "vitest"
import { startCheckoutPages } from "./checkoutPages"

vi.mock("node:os", async (original) => ({
	...(await original()),
	networkInterfaces: () => ({
		lo: [{ family: "IPv4", address: "127.0.0.1", internal: true }],
		wifi: [
			{ family: "IPv6", address: "fe80::1", internal: false },
			{ family: "IPv4", address: "192.0.2.7", internal: false },
		],
	}),
}))

test.each([
	[undefined, "127.0.0.1"],
	["0.0.0.0", "192.0.2.7"],
])("with the demo on host %s, its Pay links lead to %s", async (host, expected) => {
	const pages = await startCheckoutPages(() => "", Date.now, host)
	onTestFinished(pages.close)
	const links = Object.values(pages.settings).map(({ checkoutUrl }) => new URL(checkoutUrl))
	expect(links.map(({ hostname }) => hostname)).toEqual([expected, expected])
	const page = await fetch(`http://127.0.0.1:${links[0].port}/b?amount=500`)
	expect(await page.text()).toContain("500 so‘m")
})
