import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, syncAll } from "../../testing/actions"
import { ART, inClass, TIMETABLE_OF_7A } from "../../testing/inClass"

async function withList() {
	const setting = await inClass()
	const { teacher, lesson } = setting
	const path = `/classes/${lesson.classGroupId}/topics`
	const write = (topics, baseVersion, client = teacher, { subjectId, group } = lesson) =>
		client.put(path, {
			subjectId,
			group,
			baseVersion,
			lines: topics.map((topic) => ({ topic, homework: null })),
		})
	const read = async (client = teacher) =>
		(await client.get(path)).body.lists.map(({ lines }) => lines.map(({ topic }) => topic))
	await write(["Fractions", "Powers"], 0)
	return { ...setting, write, read, key: `topics:${lesson.classGroupId}` }
}

test("a list reaches the teacher's other device, and neither a colleague nor a family", async () => {
	const { world, student, write, read, key } = await withList()
	const tablet = await world.as("t.math")
	const { cursor } = await syncAll(tablet)
	await write(["Roots"], 1)
	expect((await syncAll(tablet, cursor)).views[key].lists).toMatchObject([{ lines: [{ topic: "Roots" }] }])
	expect(await read(await world.as("t.art"))).toEqual([])
	expect(JSON.stringify(await syncAll(student))).not.toContain("Roots")
})

test("a repeat is taken, but an edit that has not seen another device's is refused", async () => {
	const { write, read } = await withList()
	expect((await write(["Fractions", "Powers"], 0)).body.lists[0].version).toBe(1)
	expect(await write(["Roots"], 0)).toMatchObject({ status: 409, body: { code: "stale_topics" } })
	expect(await read()).toEqual([["Fractions", "Powers"]])
})

test("a list past a limit is refused whole", async () => {
	const { write } = await withList()
	for (const topics of [Array(251).fill("a"), ["a".repeat(301)], [" "], Array(200).fill("a".repeat(300))])
		expect((await write(topics, 1)).status).toBe(400)
})

test("a substitute gets the list and cannot change it, and the teacher learns which topic they used", async () => {
	const { world, teacher, substitute, save, write, key } = await withList()
	const cover = await world.as("t.art")
	const before = await syncAll(cover)
	await substitute("t.art,,")
	expect((await syncAll(cover, before.cursor)).views[key].lists[0].lines).toHaveLength(2)
	expect((await write(["Mine"], 1, cover)).body.code).toBe("not_your_subject")
	const { cursor } = await syncAll(teacher)
	await save({}, { topic: "Fractions" }, cover)
	expect((await syncAll(teacher, cursor)).views[key].lists[0].otherLessons).toMatchObject([
		{ topic: "Fractions" },
	])
})

test("a list passes to the course's new teacher", async () => {
	const { world, write, read } = await withList()
	await loadFiles(world, {
		"teachers.csv": "username,name,password\nt.new,New Teacher,",
		"timetable.csv": TIMETABLE_OF_7A.replaceAll("t.math", "t.new"),
	})
	const successor = await world.as("t.new")
	expect(await read(successor)).toEqual([["Fractions", "Powers"]])
	expect((await write(["Roots"], 1, successor)).status).toBe(200)
})

test("merging two subjects loses neither list", async () => {
	const { world, write, read } = await withList()
	const artist = await world.as("t.art")
	await write(["Still life"], 0, artist, (await lessonsOn(artist, "2027-01-19"))[0])
	await loadFiles(world, { "renames.csv": `kind,old,new\nsubject,${ART},Matematika` }, { confirm: true })
	expect(await read()).toEqual([["Fractions", "Powers", "Still life"]])
	expect((await write(["Roots"], 1)).status).toBe(409)
	await write(["Roots"], 2)
	expect(await read(artist)).toEqual([["Roots"]])
})

test("an edited list still counts last quarter's lessons, and a new one does not", async () => {
	const { world, write } = await withList()
	world.advance(80 * DAY)
	const teacher = await world.as("t.math")
	const [, , third, fourth] = (await teacher.get("/calendar")).body.quarters
	expect((await write(["Fractions", "Powers", "Test"], 1, teacher)).body.lists[0].since).toBe(third.start)
	expect((await write(["Roots", "Test"], 2, teacher)).body.lists[0].since).toBe(fourth.start)
})
