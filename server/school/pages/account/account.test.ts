import { HOUR, MINUTE } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles } from "../../../testing/actions"
import { runCommand } from "../../../testing/commandLine"
import { sampleOffice } from "../../../testing/eachTest"
import { CLERK, officeClient } from "../../../testing/officeClient"
import { removeOfficeAccount } from "../../office/clerks/accounts"
import { openOfficeSession } from "../../office/clerks/sessions"

const [SIGN_IN, ACCOUNT] = ["/office/sign-in", "/office/account"]
const WRONG = { password: "Wrong username or password." }

const emptyOffice = () => sampleOffice({ sheets: null })
const isIn = async (client) => (await client.request(ACCOUNT)).status === 200

test("signing in leads to the page that was asked for, and signing out ends the session for good", async () => {
	const { world } = await emptyOffice()
	const browser = officeClient(world.url)
	const typed = { username: " Clerk ", password: `${CLERK.password} ` }
	expect((await browser.submit("/office/record?who=-", SIGN_IN, typed)).url).toBe("/office/record?who=-")
	const token = browser.cookies.get("office_session")
	expect(world.school.db.$client.serialize().includes(token)).toBe(false)

	expect((await browser.submit(ACCOUNT, "/office/sign-out")).url).toBe(SIGN_IN)
	expect(browser.cookies.has("office_session")).toBe(false)
	browser.cookies.set("office_session", token)
	expect(await isIn(browser)).toBe(false)
})

test("guessing is slowed alike for any username, and does not lock out the clerk's own browser", async () => {
	const { world, clerk } = await emptyOffice()
	const guesser = officeClient(world.url)
	for (const username of ["nobody", "clerk"]) {
		for (let tries = 0; tries < 5; tries++) {
			const page = await guesser.signIn({ username, password: "a-guess" })
			expect([page.errors, page.$("[name=username]").val()]).toEqual([WRONG, username])
			expect(page.html).not.toContain("a-guess")
		}
		expect((await guesser.signIn({ ...CLERK, username })).errors).toEqual({
			form: "Too many wrong passwords. Try again in 1 min.",
		})
	}
	await clerk.submit(ACCOUNT, "/office/sign-out")
	expect((await clerk.signIn()).url).toBe("/office")
	world.advance(MINUTE)
	expect((await guesser.signIn()).url).toBe("/office")
})

test("a session ends after two idle hours, after twelve busy ones, and at a restore", async () => {
	const { world, clerk } = await emptyOffice()
	world.advance(2 * HOUR)
	expect(await isIn(clerk)).toBe(false)
	await clerk.signIn()
	for (let hour = 1; hour <= 12; hour++) {
		world.advance(HOUR)
		expect(await isIn(clerk), `hour ${hour}`).toBe(hour < 12)
	}
	await clerk.signIn()
	world.advance(-100 * HOUR)
	expect(await isIn(clerk)).toBe(false)
	await clerk.signIn()
	await world.restore(world.backUp())
	const reply = await world.server.inject({ url: ACCOUNT, cookies: Object.fromEntries(clerk.cookies) })
	expect(reply.statusCode).toBe(303)
})

test("an account removed while its password is being checked gets no session", async () => {
	const { school } = (await emptyOffice()).world
	const opening = openOfficeSession(school, { ...CLERK, address: "127.0.0.1", browser: "one" })
	school.db.$client.exec("delete from office_accounts")
	expect(await opening).toBeNull()
})

test("cookies are closed to scripts and other sites, and are Secure behind HTTPS", async () => {
	const { world } = await emptyOffice()
	const cookieWith = async (headers) => (await world.server.inject({ url: SIGN_IN, headers })).cookies[0]
	expect(await cookieWith({})).toMatchObject({ path: "/office", httpOnly: true, sameSite: "Lax" })
	expect((await cookieWith({ "x-forwarded-proto": "https" })).secure).toBe(true)
	await loadFiles(world, { "school.csv": "name,address\nSchool,https://diary.example.uz" })
	expect((await cookieWith({ host: "diary.example.uz" })).secure).toBe(true)
	expect((await cookieWith({ host: "192.168.1.5:8080" })).secure).toBeUndefined()
})

test("with no account, the sign-in page says whom to ask, in the browser's language", async () => {
	const { world } = await emptyOffice()
	const open = (language) => officeClient(world.url, { "accept-language": language }).open("/office")
	expect((await open("en")).text).not.toContain("no sign-in yet")
	await removeOfficeAccount(world.school, "clerk")
	expect((await open("de, ru-RU;q=0.8")).text).toContain("Попросите того, кто обслуживает сервер")
	expect((await open("de")).$("html").attr("lang")).toBe("uz")
})

test("changing one's password needs the present one, and signs out other browsers", async () => {
	const { world, clerk } = await emptyOffice()
	const other = officeClient(world.url)
	await other.signIn()
	const change = (password, newPassword, newPasswordAgain = newPassword) =>
		clerk.submit(ACCOUNT, ACCOUNT, { password, newPassword, newPasswordAgain })
	const chosen = "qor olma daftar"
	expect((await change("wrong", chosen)).errors).toEqual({ password: "This is not your present password." })
	expect((await change(CLERK.password, "short")).errors.newPassword).toContain("12")
	expect((await change(CLERK.password, "123456789012")).errors.newPassword).toContain("too easy")
	const mistyped = await change(CLERK.password, chosen, "other")
	expect(mistyped.errors).toEqual({ newPasswordAgain: "The two passwords differ." })
	expect(mistyped.html).not.toContain(chosen)
	expect(await isIn(other)).toBe(true)

	expect((await change(CLERK.password, chosen)).notice).toContain("was changed")
	expect([await isIn(clerk), await isIn(other)]).toEqual([true, false])
	expect((await other.signIn()).errors).toEqual(WRONG)
	expect((await other.signIn({ ...CLERK, password: chosen })).url).toBe("/office")
	expect(world.school.db.$client.serialize().includes(chosen)).toBe(false)
})

test("office-account creates, resets and removes a sign-in beside the running server", async () => {
	const { world } = await emptyOffice()
	const command = (...words) => runCommand("office-account", ...words, "--data", world.data)
	const issue = async () => ({
		username: "lola",
		password: /password is (\S+)/.exec((await command("Lola")).stdout)[1],
	})
	const browser = officeClient(world.url)
	const first = await issue()
	await browser.signIn(first)
	expect(await isIn(browser)).toBe(true)

	const second = await issue()
	expect((await browser.signIn(first)).errors).toEqual(WRONG)
	await browser.signIn(second)
	expect(await isIn(browser)).toBe(true)

	expect((await command("lola", "--remove")).code).toBe(0)
	expect((await browser.signIn(second)).errors).toEqual(WRONG)
	expect(await command("lola", "--remove")).toMatchObject({
		code: 1,
		stderr: "There is no office account lola. There are: clerk.\n",
	})
	expect((await command("two words")).code).toBe(1)
	expect(world.record()).toEqual(
		["was created", "got a new password", "was removed"].map((what) => `The office sign-in lola ${what}.`),
	)
})
