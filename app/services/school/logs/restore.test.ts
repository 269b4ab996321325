import { MINUTE } from "@school-diary/core"
import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles } from "../../../../server/testing/actions"
import { phoneInClass } from "../../sync/testing/phoneInClass"
import { logNotices } from "./logNotices"

test("a 5 that a restore lost is given back under its own stamp, and the teacher is told", async () => {
	const { world, simulation, phone, gradeAndSave, sync, logOnServer } = await phoneInClass()
	const backup = world.backUp()
	await gradeAndSave(phone, 5)
	await sync(phone)
	const { entries } = await logOnServer()
	await simulation.wait(MINUTE)
	await world.restore(backup)
	await sync(phone)
	expect((await logOnServer()).entries).toEqual(entries)
	expect(logNotices(phone.engine)).toMatchObject([{ wasResent: true }])
})

test("a save's own reply reveals a restore before any sync does", async () => {
	const { world, phone, grade, save, gradeAndSave, sync, onServer } = await phoneInClass()
	const backup = world.backUp()
	for (const value of [3, 4, 5]) await gradeAndSave(phone, value)
	await sync(phone)
	await world.restore(backup)
	await grade(phone, "s0702", 4)
	await save(phone)
	await sync()
	expect(await onServer()).toEqual([5, 4])
})

test("both are told when a phone gives back another device's grade over its own unsent one", async () => {
	const { world, simulation, phone, grade, save, gradeAndSave, sync, onServer } = await phoneInClass()
	const tablet = await simulation.phone("t.math")
	const backup = world.backUp()
	await grade(phone, "s0701", 3)
	await simulation.wait(MINUTE)
	await gradeAndSave(tablet, 5)
	await sync(phone)
	await world.restore(backup)
	await save(phone)
	await sync(phone, tablet)
	expect(await onServer()).toEqual([5, null])
	for (const { engine } of [phone, tablet])
		expect(logNotices(engine)).toMatchObject([{ conflicts: [{ kept: { value: 5 }, lost: { value: 3 } }] }])
})

test("a phone's own corrections are no conflict after a restore", async () => {
	const { world, simulation, phone, grade, gradeAndSave, sync, onServer } = await phoneInClass()
	async function gradeBoth(value) {
		await simulation.wait(MINUTE)
		await grade(phone, "s0702", value)
		await gradeAndSave(phone, value)
		await sync(phone)
	}
	await gradeBoth(3)
	const backup = world.backUp()
	await gradeBoth(4)
	await world.restore(backup)
	await simulation.wait(MINUTE)
	await gradeAndSave(phone, 5)
	await sync(phone)
	expect(await onServer()).toEqual([5, 4])
	expect(logNotices(phone.engine)).toMatchObject([{ conflicts: [] }])
})

test("a restore that lost nothing queues and says nothing", async () => {
	const { world, phone, gradeAndSave, sync, logOnServer } = await phoneInClass()
	await gradeAndSave(phone, 5)
	await sync(phone)
	await world.restore(world.backUp())
	await sync(phone)
	expect([(await logOnServer()).version, logNotices(phone.engine)]).toEqual([1, []])
})

test("lessons added since the backup are posted again, with or without a log, even once their quarter has ended", async () => {
	const { world, phone, observer, today, gradeAndSave, sync, onServer } = await phoneInClass()
	const backup = world.backUp()
	const add = async (period) =>
		(await observer.post("/lessons", { ...today, clientId: randomUUID(), period })).body
	const [logged, bare] = [await add(4), await add(5)]
	await gradeAndSave(phone, 5, logged)
	await sync(phone)
	world.setTime("2027-03-24T05:00:00Z")
	await world.restore(backup)
	await sync(phone)
	expect((await lessonsOn(observer)).map(({ id }) => id)).toEqual(
		expect.arrayContaining([logged.id, bare.id]),
	)
	expect(await onServer(logged)).toEqual([5, null])
})

test("a substitute's log whose substitution was lost fails with its content, and goes in once the office repeats it", async () => {
	const { world, simulation, gradeAndSave, sync } = await phoneInClass()
	const [substitute, student] = [await simulation.phone("t.art"), await world.as("s0701")]
	const backup = world.backUp()
	const cover = () =>
		loadFiles(world, { "substitutions.csv": "date,class,period,teacher\n2027-01-18,7-A,1,t.art" })
	await cover()
	await gradeAndSave(substitute, 5)
	await sync(substitute)
	await world.restore(backup)
	await sync(substitute)
	const [item] = substitute.engine.outbox.items()
	expect(item).toMatchObject({ state: "failed", reason: "not_your_lesson" })
	await cover()
	void substitute.engine.outbox.retry(item.id)
	await sync()
	expect((await lessonsOn(student))[0].entry.grade).toBe(5)
})
