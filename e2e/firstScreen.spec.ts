import { expect, test } from "./support/fixtures"
import { PASSCODE } from "./support/phone"

const LATER_SCRIPTS = /\/_expo\/.*\/(?!index-)[^/]+\.js$/

test("Sign-in needs only the first script, and screens that did not arrive can be asked for again", async ({
	newPhone,
	world,
}) => {
	const phone = await newPhone(null, {
		serviceWorkers: "block",
		before: (page) => page.route(LATER_SCRIPTS, (route) => route.abort()),
	})
	await phone.submitCredentials("t.math", world.passwordOf("t.math"))
	await phone.field("Choose a passcode").fill(PASSCODE)
	await phone.tap("Continue")
	await phone.field("Repeat the passcode").fill(PASSCODE)
	await expect(phone.text("Not downloaded")).toBeVisible()

	const retry = await phone.button("Try again").elementHandle()
	await phone.page.unroute(LATER_SCRIPTS)
	await retry.dispatchEvent("click")
	await expect(phone.page.getByRole("tab", { name: "Today" })).toBeVisible()
})
