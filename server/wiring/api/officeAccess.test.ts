import { randomUUID } from "node:crypto"
import { HOUR } from "@school-diary/core"
import { expect, test } from "vitest"
import { removeOfficeAccount, setOfficePassword } from "../../school/office/clerks/accounts"
import { sampleOffice } from "../../testing/eachTest"
import { CLERK, officeClient } from "../../testing/officeClient"
import { buildServer } from "./server"

const SIGN_IN = "/office/sign-in"
/** What answers with no office session. Every other route under /office is tried, whoever adds it. */
const OPEN = { "GET /office/sign-in": 200, "GET /office/style.css": 200, "GET /office/*": 404 }

async function routesOf(school) {
	const routes = []
	const server = buildServer(school, { office: {} })
	server.addHook("onRoute", ({ method, url, config }) => {
		if (method !== "HEAD") routes.push({ method, url, name: `${method} ${url}`, access: config?.access })
	})
	await server.ready()
	await server.close()
	return routes
}

async function tokenOf(client) {
	return (await client.open("/office/account")).$("[name=_csrf]").first().val()
}

/** Each with the best form token that it could get. */
async function outsidersOf(world) {
	const outsiders = {}
	async function add(who, client, signIn?) {
		await signIn?.(client)
		outsiders[who] = { client, token: await tokenOf(client) }
	}
	const signInAs = (username) => async (client) => {
		await setOfficePassword(world.school, username, CLERK.password)
		expect((await client.signIn({ ...CLERK, username })).url).toBe("/office")
	}
	await add("nobody", officeClient(world.url))
	for (const username of ["s0701", "t.math"]) {
		const { token } = await world.as(username)
		await add(username, officeClient(world.url, { authorization: `Bearer ${token}` }), (client) =>
			client.cookies.set("office_session", token),
		)
	}
	await add("expired", officeClient(world.url), signInAs("expired"))
	world.advance(2 * HOUR)
	await add("removed", officeClient(world.url), signInAs("removed"))
	await removeOfficeAccount(world.school, "removed")
	return outsiders
}

test("no office route shows or changes anything without a live session, nor takes a forged form", async () => {
	const { world, clerk } = await sampleOffice()
	const routes = (await routesOf(world.school)).filter(({ access }) => !access)
	expect(routes.filter(({ url }) => !url.startsWith("/office"))).toEqual([])
	expect(routes.map(({ name }) => name)).toEqual(
		expect.arrayContaining([...Object.keys(OPEN), "POST /office/account"]),
	)

	const outsiders = await outsidersOf(world)
	await clerk.signIn()
	const fromElsewhere = officeClient(world.url, { "sec-fetch-site": "cross-site" })
	for (const [name, value] of clerk.cookies) fromElsewhere.cookies.set(name, value)
	const forgeries = [
		[clerk, ""],
		[clerk, outsiders.nobody.token],
		[fromElsewhere, await tokenOf(clerk)],
		[officeClient(world.url), await tokenOf(clerk)],
	]
	const writes = () => world.school.db.$client.prepare("select total_changes()").pluck().get()
	const before = writes()

	for (const { method, url, name } of routes) {
		const path = url.replace(/:\w+/g, world.user("s0701").id)
		const form = (_csrf) =>
			method === "POST" ? new URLSearchParams({ _csrf, _once: randomUUID() }) : undefined
		if (method === "POST")
			for (const [client, token] of forgeries)
				expect((await client.open(path, form(token))).status, name).toBe(403)
		if (name === "POST /office/sign-out") continue

		for (const [who, { client, token }] of Object.entries(outsiders)) {
			const page = await client.open(path, form(token))
			const about = `${name} as ${who}`
			if (name in OPEN) expect(page.status, about).toBe(OPEN[name])
			else expect(page.url.split("?")[0], about).toBe(SIGN_IN)
			expect(String(page.bytes), about).not.toContain("Aliyev")
		}
	}
	expect(writes()).toBe(before)
})

test("every page answers a clerk, unstored and under a policy that allows no script", async () => {
	const { world, clerk } = await sampleOffice()
	for (const { method, url, name, access } of await routesOf(world.school)) {
		if (access || method !== "GET" || url.endsWith(".css")) continue
		const { status, headers, $ } = await clerk.open(url.replace(/:\w+/g, "unknown"))
		expect([200, 400, 404], name).toContain(status)
		expect(headers.get("cache-control"), name).toBe("no-store")
		expect(headers.get("content-security-policy"), name).toMatch(
			/^default-src 'none'.*frame-ancestors 'none'/,
		)
		expect(headers.get("content-security-policy"), name).not.toMatch(/script|unsafe/)
		expect($("script, [style]").length, name).toBe(0)
	}
})

test("neither kind of account opens the other's doors", async () => {
	const { world, clerk } = await sampleOffice()
	const cookies = Object.fromEntries(clerk.cookies)
	const headers = { authorization: `Bearer ${cookies.office_session}` }
	const guarded = (await routesOf(world.school)).filter(({ access }) => access && access !== "public")
	expect(guarded.length).toBeGreaterThan(40)
	for (const { method, url, name } of guarded)
		expect((await world.server.inject({ method, url, cookies, headers })).statusCode, name).toBe(401)

	const inApp = await world
		.clientFor()
		.post("/auth/login", { ...CLERK, deviceName: "Phone", platform: "ios" })
	expect(inApp.status).toBe(401)
	const inOffice = await officeClient(world.url).signIn({
		username: "t.math",
		password: world.passwordOf("t.math"),
	})
	expect(inOffice.errors).toEqual({ password: "Wrong username or password." })
	expect(JSON.stringify((await world.clientFor().get("/openapi.json")).body.paths)).not.toContain("/office")
})
