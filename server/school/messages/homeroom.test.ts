import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { loadFiles, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

async function family() {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	const writeTo = (username, clientId = randomUUID()) =>
		student.post("/homeroom/threads", {
			clientId,
			teacherId: world.user(username).id,
			subject: "Ill",
			body: "At home",
		})
	return { world, student, writeTo }
}

test("a family writes first to the homeroom teacher, and to nobody else", async () => {
	const { world, writeTo } = await family()
	for (const username of ["t.eng1", "s0702", "s0701"])
		expect((await writeTo(username)).body.code).toBe("not_your_homeroom_teacher")
	await writeTo("t.math")
	expect((await (await world.as("t.math")).get("/threads")).body.threads).toMatchObject([
		{ withName: "Aliyev Jasur", unread: 1 },
	])
})

test("a new homeroom teacher reaches the phone, and the thread with the former one goes on", async () => {
	const { world, student, writeTo } = await family()
	const { id } = (await writeTo("t.math")).body
	const { cursor } = await syncAll(student)
	await loadFiles(world, { "classes.csv": "year,class,shift,homeroom\n2026,7-A,1,t.eng1" })
	expect((await syncAll(student, cursor)).views["homeroom:"].teacher.id).toBe(world.user("t.eng1").id)
	const replies = [
		await writeTo("t.math"),
		await writeTo("t.math", id),
		await student.post(`/threads/${id}/messages`, { clientId: randomUUID(), body: "Thanks" }),
		await (await world.as("t.eng1")).get(`/threads/${id}/messages`),
	]
	expect(replies.map(({ status }) => status)).toEqual([403, 200, 200, 404])
})

test("a homeroom teacher who has left cannot be written to", async () => {
	const { world, student, writeTo } = await family()
	const { cursor } = await syncAll(student)
	await loadFiles(world, {
		"teachers.csv": `username,name,until\nt.math,${world.user("t.math").displayName},2027-01-15`,
	})
	expect((await syncAll(student, cursor)).views["homeroom:"]).toEqual({ teacher: null })
	expect((await writeTo("t.math")).status).toBe(403)
})
