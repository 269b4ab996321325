import { randomUUID } from "node:crypto"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

async function withThread() {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.eng1"), await world.as("s0701")]
	const id = randomUUID()
	await teacher.post("/threads", {
		clientId: id,
		studentId: world.user("s0701").id,
		subject: "Essay",
		body: "?",
	})
	return {
		world,
		teacher,
		student,
		key: `thread:${id}`,
		reply: (author, clientId = randomUUID()) =>
			author.post(`/threads/${id}/messages`, { clientId, body: "Here" }),
		teacherLeaves: (until) =>
			loadFiles(world, {
				"teachers.csv": `username,name,until\nt.eng1,${world.user("t.eng1").displayName},${until}`,
			}),
	}
}

test("a thread with a teacher who has left closes on the phone, and takes only repeats", async () => {
	const { student, key, reply, teacherLeaves } = await withThread()
	const arrived = await reply(student)
	const { cursor } = await syncAll(student)
	await teacherLeaves("2027-01-15")
	expect((await syncAll(student, cursor)).views[key].closed).toBe(true)
	expect(await reply(student)).toMatchObject({ status: 409, body: { code: "thread_closed" } })
	expect((await reply(student, arrived.body.clientId)).body).toEqual(arrived.body)
})

test("a thread stays open through the last day, and the next day's sync closes it", async () => {
	const { world, student, key, reply, teacherLeaves } = await withThread()
	await teacherLeaves("2027-01-18")
	expect((await reply(student)).status).toBe(200)
	const { cursor, views } = await syncAll(student)
	expect(views[key].closed).toBe(false)
	world.advance(DAY)
	expect((await syncAll(student, cursor)).views[key].closed).toBe(true)
})

test("a teacher cannot reply to a student who has left", async () => {
	const { world, teacher, key, reply } = await withThread()
	const { cursor } = await syncAll(teacher)
	await loadFiles(world, { "students.csv": "username,name,class,until\ns0701,Aliyev Jasur,7-A,2027-01-15" })
	expect((await syncAll(teacher, cursor)).views[key].closed).toBe(true)
	expect((await reply(teacher)).body.code).toBe("thread_closed")
})
