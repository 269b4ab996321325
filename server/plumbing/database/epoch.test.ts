import { copyFileSync, cpSync, statSync } from "node:fs"
import { join } from "node:path"
import { HOUR } from "@school-diary/core"
import { expect, test } from "vitest"
import { logLesson, openSocket, syncAll } from "../../testing/actions"
import { runCommand } from "../../testing/commandLine"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { RELEASED, releasedFolder } from "../../testing/releasedSchool"
import { backUp, restore } from "../folder/backup"
import { databaseIn } from "../folder/dataFolder"
import { readEpoch } from "./epoch"

const opened = (folder) => sampleSchool({ file: databaseIn(folder), sheets: null })
const gradesOf = async (student) =>
	(await student.get("/grades")).body.subjects.flatMap(({ grades }) => grades.map(({ grade }) => grade))

test("a school that is new, backed up, reopened or upgraded does not count as restored", async () => {
	const folder = scratchFolder()
	const first = readEpoch((await opened(folder)).school.db)
	expect(first).toEqual({ epoch: expect.any(String), restoredAt: null, restoredTo: null })
	backUp(folder, join(scratchFolder(), "backup"))
	expect(readEpoch((await opened(folder)).school.db)).toEqual(first)
	expect(readEpoch((await opened(releasedFolder())).school.db)).toEqual({ ...first, epoch: RELEASED.epoch })
})

test("each restore draws an epoch, and records when it was and which save it went back to", async () => {
	const world = await sampleSchool()
	const url = await world.listen()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	const [savedAt, empty] = [world.school.clock(), world.backUp()]
	await logLesson(world, teacher, "2027-01-18", { s0701: 4 })
	const graded = world.backUp()
	await logLesson(world, teacher, "2027-01-16", { s0701: 5 })

	const epochs = new Set([(await syncAll(student)).epoch])
	for (const [backup, restoredTo, grades] of [
		[graded, savedAt, [4]],
		[graded, savedAt, [4]],
		[empty, 0, []],
	]) {
		const { closed } = await openSocket(url, student.token)
		world.advance(HOUR)
		await Promise.all([world.restore(backup), closed])
		expect(readEpoch(world.school.db)).toMatchObject({ restoredAt: world.school.clock(), restoredTo })
		expect(await gradesOf(student)).toEqual(grades)
		epochs.add((await syncAll(student)).epoch)
	}
	expect(epochs.size).toBe(4)
})

test("a backup copied over a killed server's database is a restore, whatever its log held", async () => {
	const [live, killed, backup] = [scratchFolder(), scratchFolder(), join(scratchFolder(), "backup")]
	const world = await sampleSchool({ file: databaseIn(live) })
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	await logLesson(world, teacher, "2027-01-16", { s0701: 4 })
	backUp(live, backup)
	await logLesson(world, teacher, "2027-01-18", { s0701: 5 })
	const before = await syncAll(student)
	cpSync(live, killed, { recursive: true })
	expect(statSync(`${databaseIn(killed)}-wal`).size).toBeGreaterThan(0)

	copyFileSync(backup, databaseIn(killed))
	const restored = await opened(killed)
	const phone = restored.clientFor(student.token)
	expect(restored.school.db.$client.pragma("integrity_check", { simple: true })).toBe("ok")
	expect(await gradesOf(phone)).toEqual([4])
	const after = await syncAll(phone, before.cursor)
	expect(after.epoch).not.toBe(before.epoch)
	expect(after.views).toEqual((await syncAll(phone)).views)
})

test("restoring an unmarked backup of release 0.1.0 draws an epoch, and the school can be shared at once", async () => {
	const folder = scratchFolder()
	restore(databaseIn(releasedFolder()), folder)
	const { school } = await opened(folder)
	const { epoch, ...times } = readEpoch(school.db)
	expect(epoch).not.toBe(RELEASED.epoch)
	expect(times).toEqual({ restoredAt: school.clock(), restoredTo: Date.parse("2027-01-16T16:02+05:00") })
	expect(await runCommand("announce", "--title", "A", "--body", "B", "--data", folder)).toMatchObject({
		code: 0,
	})
})
