import { DAY, MINUTE, toInstant } from "@school-diary/core"
import { expect, test } from "vitest"
import { syncAll } from "../../testing/actions"
import { inClass } from "../../testing/inClass"

test("Late or a comment from another device leaves a 5 standing, and is no conflict", async () => {
	const { world, teacher, edit, logOf } = await inClass()
	await edit(await world.as("t.math"), { s0701: { grade: 5 } })
	world.advance(MINUTE)
	await edit(teacher, { s0701: { attendance: "late", comment: "Bus" } })
	expect(await logOf()).toMatchObject({
		entries: [{ attendance: "late", grade: 5, comment: "Bus" }],
		conflicts: [],
	})
})

test("the log records a value that lost to another device, and not one that a device replaced itself", async () => {
	const { world, teacher, edit, logOf } = await inClass()
	const tablet = await world.as("t.math")
	const editedAt = toInstant(world.school.clock())
	for (const grade of [3, 5]) {
		world.advance(MINUTE)
		await edit(tablet, { s0701: { grade } })
	}
	await edit(teacher, { s0701: { grade: 4 } }, { editedAt })
	expect((await logOf()).conflicts).toMatchObject([
		{ deviceIds: [tablet.deviceId, teacher.deviceId], kept: { value: 5 }, lost: { value: 4 } },
	])
})

test("an absence sent by itself also clears the grade", async () => {
	const { world, save, seen } = await inClass()
	await save({ s0701: 5 })
	const absence = { field: "attendance", studentId: world.user("s0701").id, value: "absent", replaces: null }
	await save({}, { baseVersion: 1, edits: [{ ...absence, editedAt: toInstant(world.school.clock()) }] })
	expect((await seen()).entry).toMatchObject({ attendance: "absent", grade: null })
})

test("a stamp from the year 0 counts as 2000, and sync goes on", async () => {
	const { teacher, lesson, save } = await inClass()
	const editedAt = "0000-01-01T00:00:00+05:00"
	await save({ s0701: { grade: 5, editedAt } }, { topic: "Old", topicEditedAt: editedAt, savedAt: editedAt })
	expect((await syncAll(teacher)).views[`log:${lesson.id}`]).toMatchObject({
		topicEditedAt: "2000-01-01T00:00:00.000Z",
		entries: [{ grade: 5, editedAt: "2000-01-01T00:00:00.000Z" }],
	})
})

test("once the server's clock is set back, a new edit wins, even if it arrives after the old stamp's time", async () => {
	const { world, teacher, save, edit, logOf } = await inClass()
	world.advance(3 * DAY)
	await save({ s0701: 2, s0702: 2 }, { topic: "Wrong" })
	world.advance(-3 * DAY)
	const editedAt = toInstant(world.school.clock())
	await save({ s0701: 5 }, { baseVersion: 1, topic: "Right" })
	world.advance(4 * DAY)
	await edit(teacher, { s0702: { grade: 4 } }, { editedAt })
	expect(await logOf()).toMatchObject({ topic: "Right", entries: [{ grade: 5 }, { grade: 4 }] })
})
