import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { sampleSchool } from "../../testing/eachTest"

test("an edit is refused if it would replace a text that its author has not seen", async () => {
	const teacher = await (await sampleSchool()).as("t.math")
	const [id, classGroupId] = [randomUUID(), (await teacher.get("/me")).body.homeroomOfId]
	const on = (body) => ({ title: "Trip", body })
	const edit = async (body, replaces, clientId = randomUUID()) =>
		(await teacher.put(`/announcements/${id}`, { clientId, ...on(body), replaces })).body
	await teacher.post("/announcements", { clientId: id, classGroupId, ...on("Friday") })

	const first = randomUUID()
	expect(await edit("Saturday", on("Friday"), first)).toMatchObject(on("Saturday"))
	expect(await edit("Sunday", on("Friday"))).toMatchObject({ code: "stale_announcement" })
	expect(await edit("Saturday", on("Friday"))).toMatchObject(on("Saturday"))
	expect(await edit("Sunday", undefined)).toMatchObject(on("Sunday"))
	expect(await edit("Saturday", on("Friday"), first)).toMatchObject(on("Sunday"))
})
