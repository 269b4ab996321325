import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { logLesson } from "../../testing/actions"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { closeSchool, openSchool } from "../context"
import { touch, touchAll, touchEverything, touchKind } from "./changes"
import { inSnapshot, remembered } from "./memo"

function open(file = ":memory:") {
	const school = openSchool(file)
	onTestFinished(() => closeSchool(school))
	return school
}

/** A memo whose value is the number of times that it has been worked out. */
function counter({ db }, until = () => [["class:7", "day", "Monday"]]) {
	let reads = 0
	const read = remembered({ max: 1, key: () => "", until, read: () => ++reads })
	return (today = "2027-01-18") => inSnapshot({ db, clock: () => Date.parse(today) }, () => read(db))
}

test.each([
	["its view", 2, (db) => touch(db, "class:7", "day", "Monday")],
	["its kind", 2, (db) => touchKind(db, "class:7", "day")],
	["its audience", 2, (db) => touchEverything(db, "class:7")],
	["the school", 2, (db) => touchEverything(db, "school")],
	["another view", 1, (db) => touch(db, "class:7", "day", "Tuesday")],
	["another audience", 1, (db) => touchEverything(db, "class:8")],
])("after another connection touches %s, a result has been read %i times", async (_, reads, change) => {
	const file = join(scratchFolder(), "school.sqlite")
	const [server, command] = [open(file), open(file)]
	const read = counter(server)
	expect([read(), read()]).toEqual([1, 1])
	await command.write(() => change(command.db))
	expect([read(), read()]).toEqual([reads, reads])
})

test("a result that waits on a kind is outdated by any view of it", async () => {
	const school = open()
	const read = counter(school, () => [["class:7", "day"]])
	read()
	await school.write(() => touch(school.db, "class:7", "day", "Tuesday"))
	expect(read()).toBe(2)
})

test("a write neither uses a remembered result nor leaves one, since it may be rolled back", async () => {
	const school = open()
	const read = counter(school)
	const seen = [read()]
	const failed = school.write(() => {
		touchEverything(school.db, "class:7")
		seen.push(read())
		throw new Error("Refused")
	})
	await expect(failed).rejects.toThrow("Refused")
	seen.push(read())
	await school.write(() => touchEverything(school.db, "class:7"))
	expect([...seen, read()]).toEqual([1, 2, 1, 3])
})

test("nothing is remembered past midnight, or past more touches than are followed", async () => {
	const school = open()
	const read = counter(school)
	expect([read("2027-01-17"), read(), read()]).toEqual([1, 2, 2])
	const flood = Array.from({ length: 30_001 }, (_, no) => ({ scope: "class:8", key: `day:${no}` }))
	await school.write(() => touchAll(school.db, flood))
	expect([read(), read()]).toEqual([3, 3])
})

test("a restore takes back the day, rank and feed that the server had remembered", async () => {
	const world = await sampleSchool()
	const [student, teacher] = [await world.as("s0701"), await world.as("t.math")]
	const read = () => Promise.all(["/diary", "/finals", "/notifications"].map((path) => student.get(path)))
	const [before, backup] = [await read(), world.backUp()]
	await logLesson(world, teacher, "2027-01-18", { s0701: 5 }, { topic: "One", homework: "p. 1" })
	for (const [index, reply] of (await read()).entries()) expect(reply).not.toEqual(before[index])
	await world.restore(backup)
	expect(await read()).toEqual(before)
})
