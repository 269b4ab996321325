import { randomUUID } from "node:crypto"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, saveOf, syncAll } from "../../testing/actions"
import { inClass } from "../../testing/inClass"

async function withAddedLesson() {
	const { world, teacher, student, lesson } = await inClass()
	const { classGroupId, subjectId, date } = lesson
	const add = () =>
		teacher.post("/lessons", { clientId: randomUUID(), classGroupId, subjectId, date, period: 5, room: "" })
	const { id } = (await add()).body
	const path = `/lessons/${id}`
	async function save(marks, rest = {}) {
		world.advance(1000)
		const baseVersion = (await teacher.get(`${path}/log`)).body.version
		return teacher.put(`${path}/log`, saveOf(world, marks, { baseVersion, ...rest }))
	}
	const seen = async () => (await lessonsOn(student)).find((one) => one.id === id)
	return { world, teacher, student, timetabled: lesson, id, path, add, save, seen }
}

test("a removed lesson leaves the diary and the feed with its absences, and frees its period", async () => {
	const { teacher, student, id, path, add, save } = await withAddedLesson()
	await save({ s0701: { attendance: "absent" } }, { homework: "p. 99" })
	const { cursor } = await syncAll(student)
	expect([(await teacher.delete(path)).status, (await teacher.delete(path)).status]).toEqual([200, 200])
	const { views } = await syncAll(student, cursor)
	expect(views["day:2027-01-18"].lessons.map((lesson) => lesson.id)).not.toContain(id)
	expect(JSON.stringify(views["feed:"])).not.toContain("p. 99")
	expect((await teacher.get(`${path}/log`)).body.entries).toEqual([])
	expect((await add()).status).toBe(200)
})

test("a lesson stays while it has a grade", async () => {
	const { teacher, path, save } = await withAddedLesson()
	await save({ s0701: 5 })
	expect(await teacher.delete(path)).toMatchObject({ status: 422, body: { code: "lesson_has_grades" } })
	await save({ s0701: { grade: null } })
	expect((await teacher.delete(path)).status).toBe(200)
})

test("neither a timetabled lesson nor a locked one can be removed", async () => {
	const { world, teacher, timetabled, path } = await withAddedLesson()
	expect((await teacher.delete(`/lessons/${timetabled.id}`)).status).toBe(403)
	world.advance(80 * DAY)
	expect((await (await world.as("t.math")).delete(path)).body.code).toBe("log_locked")
})

test("a grade that another device still held brings a removed lesson back", async () => {
	const { teacher, path, save, seen } = await withAddedLesson()
	await teacher.delete(path)
	await save({ s0701: 4 })
	expect(await seen()).toMatchObject({ cancelled: false, entry: { grade: 4 } })
})
