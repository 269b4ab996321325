import { MINUTE } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles } from "../../../../server/testing/actions"
import { phoneInClass } from "../../sync/testing/phoneInClass"
import { moveSaves, putBack } from "./logBook"
import { dismissLogNotice, logNotices } from "./logNotices"

const substitute = (world, rest) =>
	loadFiles(world, { "substitutions.csv": `date,class,period,teacher,subject\n2027-01-18,7-A,1,${rest}` })

test("when the network returns before Save, both devices are still told, and either can put the lost grade back", async () => {
	const { simulation, phone, today, grade, save, gradeAndSave, sync, onServer } = await phoneInClass()
	const [tablet, bystander] = [await simulation.phone("t.math"), await simulation.phone("t.math")]
	await grade(phone, "s0701", 4)
	await simulation.wait(MINUTE)
	await gradeAndSave(tablet, 5)
	await sync(phone)
	await save(phone)
	await sync(tablet, bystander)
	const told = [{ conflicts: [{ kept: { value: 5 }, lost: { value: 4 } }] }]
	expect([phone, tablet, bystander].map(({ engine }) => logNotices(engine))).toMatchObject([told, told, []])

	const [notice] = logNotices(tablet.engine)
	await putBack(tablet.engine, today, notice.conflicts[0].lost)
	await dismissLogNotice(tablet.engine, notice)
	tablet.launch()
	await sync(phone, tablet)
	expect([await onServer(), logNotices(tablet.engine)]).toEqual([[4, null], []])
})

test("a device is told of any save that another made after its draft began", async () => {
	const { simulation, phone, grade, save, gradeAndSave, sync } = await phoneInClass()
	await grade(phone, "s0702", 4)
	await gradeAndSave(await simulation.phone("t.math"), 5)
	await sync(phone)
	await save(phone)
	await sync()
	expect(logNotices(phone.engine)).toMatchObject([{ elsewhere: { studentIds: [] }, conflicts: [] }])
})

test("Late in a log that was evicted from the phone leaves its 5 and comment", async () => {
	const { simulation, phone, today, mark, save, sync, logOnServer } = await phoneInClass()
	await mark(phone, "s0701", { grade: 5, comment: "Good" })
	await save(phone)
	await sync(phone)
	await phone.engine.cache.makeRoom()
	phone.launch()
	await simulation.flush("lost")
	expect(phone.engine.cache.get("log", today.id)).toBeUndefined()
	await mark(phone, "s0701", { attendance: "late" })
	await save(phone)
	await sync()
	expect((await logOnServer()).entries[0]).toMatchObject({ attendance: "late", grade: 5, comment: "Good" })
})

test("a former teacher is told whose marks were not taken, and their phone keeps nothing of the successor's", async () => {
	const { world, simulation, phone, today, gradeAndSave, sync } = await phoneInClass()
	await substitute(world, "t.art,")
	await gradeAndSave(await simulation.phone("t.art"), 5)
	await sync()
	await gradeAndSave(phone, 2)
	await sync()
	expect(logNotices(phone.engine)).toMatchObject([{ notTaken: [{ name: "s0701", edit: { value: 2 } }] }])
	expect(phone.engine.cache.get("log", today.id)).toBeUndefined()
})

test("marks for a lesson that became another subject fail whole, and can be moved to another lesson", async () => {
	const { world, phone, today, lessonOn, save, gradeAndSave, sync, onServer, states } = await phoneInClass()
	const other = lessonOn("2027-01-16")
	await substitute(world, ",Geometriya")
	await gradeAndSave(phone, 5)
	await sync()
	expect(phone.engine.outbox.items()).toMatchObject([{ state: "failed", reason: "subject_changed" }])
	await moveSaves(phone.engine, today.id, other)
	await save(phone, other)
	await sync()
	expect([states(), await onServer(), await onServer(other)]).toEqual([[], [], [5, null]])
})

test("only a save that was tried and not refused may have arrived", async () => {
	const { simulation, phone, lessonOn, gradeAndSave } = await phoneInClass()
	await gradeAndSave(phone, 3, lessonOn("2027-01-19"))
	await simulation.flush()
	for (const value of [4, 5]) await gradeAndSave(phone, value)
	await simulation.flush("answerLost")
	const items = phone.engine.outbox.items()
	expect(items.map((item) => phone.engine.outbox.mayHaveArrived(item))).toEqual([false, true, false])
})
