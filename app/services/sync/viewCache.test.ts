import { quarterOn } from "@school-diary/core"
import { expect, test } from "vitest"
import { subjectMarks } from "../school/logs/gradebook"
import { phoneInClass } from "./testing/phoneInClass"

test.each([
	["is not JSON", "{"],
	["has the wrong shape", '{"format": 2, "data": {"lessons": 5}}'],
])(
	"a stored view that %s is logged and fetched again, and holds up neither the rest nor the outbox",
	async (_name, text) => {
		const { simulation, phone, gradeAndSave, onServer } = await phoneInClass()
		const key = `sd1/${phone.userId}/view/day:2027-01-15`
		const whole = phone.disk.get(key)
		await gradeAndSave(phone, 5)
		await simulation.flush("lost")
		phone.disk.set(key, text)
		phone.launch()
		await simulation.settle()
		expect(phone.engine.cache.get("day", "2027-01-16")).toBeDefined()
		await simulation.flush()
		expect([phone.disk.get(key), await onServer(), phone.errors.length]).toEqual([whole, [5, null], 1])
	},
)

test("kinds that an upgrade adds are fetched", async () => {
	const { simulation, phone } = await phoneInClass()
	const keys = [...phone.disk.keys()].sort()
	for (const key of keys.filter((one) => one.includes("/view/gradebook:"))) phone.disk.delete(key)
	phone.disk.set(`sd1/${phone.userId}/sync/shape`, '"2.1"')
	phone.launch()
	await simulation.flush()
	expect([...phone.disk.keys()].sort()).toEqual(keys)
})

test("an unreadable outbox item stays in the storage, and the others go", async () => {
	const { simulation, phone, gradeAndSave, onServer } = await phoneInClass()
	const key = `sd1/${phone.userId}/outbox/damaged`
	await gradeAndSave(phone, 5)
	await simulation.flush("lost")
	phone.disk.set(key, "{")
	phone.launch()
	await simulation.flush()
	expect([phone.disk.get(key), await onServer(), phone.errors.length]).toEqual(["{", [5, null], 1])
})

test("a fault in the app's own code during a sync is logged", async () => {
	const { phone, sync } = await phoneInClass()
	phone.engine.onSynced(() => null.field)
	await sync(phone)
	expect(phone.errors).toEqual([expect.any(TypeError)])
})

test("a quarter's grades count once each while a save is answered and no sync follows", async () => {
	const { phone, today, lessonOn, gradeAndSave, sync } = await phoneInClass()
	await gradeAndSave(phone, 5, lessonOn("2027-01-16"))
	await sync(phone)
	await gradeAndSave(phone, 2)
	await sync()
	const { lessons, isWhole } = subjectMarks(
		phone.engine,
		today,
		quarterOn(phone.engine.cache.get("calendar").quarters, today.date),
	)
	expect([lessons.flatMap(({ entries }) => entries.flatMap((entry) => entry.grade ?? [])), isWhole]).toEqual([
		[5, 2],
		true,
	])
})
