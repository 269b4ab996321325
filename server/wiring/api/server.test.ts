import { expect, test } from "vitest"
import { openSocket } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

test("the OpenAPI document is generated from the routes' schemas", async () => {
	const { paths } = (await (await sampleSchool()).clientFor().get("/openapi.json")).body
	const save = paths["/lessons/{id}/log"].put
	expect(save.requestBody.content["application/json"].schema.required).toEqual(["clientId", "baseVersion"])
	expect(Object.keys(save.responses)).toEqual(["200", "409", "default"])
	expect([save.security, paths["/auth/login"].post.security]).toEqual([[{ token: [] }], []])
})

test("the rate limit is per device, so one busy phone does not stop its neighbour", async () => {
	const world = await sampleSchool({ rateLimit: 3 })
	const [busy, neighbour] = [await world.as("s0701"), await world.as("s0701")]
	for (let call = 0; call < 3; call++) expect((await busy.get("/me")).status).toBe(200)
	expect(await busy.get("/diary")).toMatchObject({ status: 429, body: { code: "rate_limited" } })
	expect((await neighbour.get("/me")).status).toBe(200)
})

test.each([
	["a body over the limit", JSON.stringify({ username: "x".repeat(300_000) }), 413, "too_large"],
	["broken JSON", "{", 400, "invalid_request"],
	["deep nesting", `{"username":${"[".repeat(100_000)}${"]".repeat(100_000)}}`, 400, "invalid_request"],
])("%s gets an error in the contract's shape", async (_name, payload, status, code) => {
	const { server } = await sampleSchool()
	const reply = await server.inject({
		method: "POST",
		url: "/auth/login",
		headers: { "content-type": "application/json" },
		payload,
	})
	expect([reply.statusCode, reply.json()]).toEqual([status, { code, message: expect.any(String) }])
})

test("a socket message over the limit closes the socket", async () => {
	const { closed } = await openSocket(await (await sampleSchool()).listen(), "x".repeat(2000))
	expect(await closed).toBe(1009)
})
