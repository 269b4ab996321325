import { HOUR, MINUTE, SECOND } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles } from "../../../server/testing/actions"
import { phoneInClass } from "./testing/phoneInClass"

test("an offline phone's A=4 and B=3 meet a tablet's later A=5 as A=5, B=3, and the phone is told", async () => {
	const { world, simulation, phone, today, grade, save, gradeAndSave, onServer } = await phoneInClass()
	const tablet = await simulation.phone("t.math")
	await grade(phone, "s0701", 4)
	await grade(phone, "s0702", 3)
	await simulation.wait(5 * MINUTE)
	await gradeAndSave(tablet, 5)
	await simulation.flush()
	await save(phone)
	await simulation.flush()
	expect(await onServer()).toEqual([5, 3])
	expect(phone.engine.notices.get(today.id).elsewhere.studentIds).toEqual([world.user("s0701").id])
	expect(tablet.engine.notices.keys()).toEqual([])
})

test("a phone an hour fast does not beat a later edit, and a slow round trip teaches it nothing", async () => {
	const { simulation, phone, grade, save, gradeAndSave, onServer } = await phoneInClass(HOUR)
	void phone.engine.sync()
	await simulation.move()
	await simulation.wait(10 * SECOND)
	await simulation.flush()
	expect(phone.engine.now()).toBe(simulation.time)

	await grade(phone, "s0701", 3)
	await simulation.wait(10 * MINUTE)
	await gradeAndSave(await simulation.phone("t.math"), 5)
	await simulation.flush()
	await save(phone)
	await simulation.flush()
	expect(await onServer()).toEqual([5, null])
})

test("a log saved at launch, before the storage has loaded, is sent beside one already queued", async () => {
	const { simulation, phone, lessonOn, save, gradeAndSave, onServer } = await phoneInClass()
	const other = lessonOn("2027-01-16")
	await gradeAndSave(phone, 5)
	await simulation.flush("lost")
	phone.launch()
	await save(phone, other)
	await simulation.flush()
	expect([await onServer(), await onServer(other)]).toEqual([
		[5, null],
		[null, null],
	])
})

test("when storage is full the cache gives way, and is stored again once there is room", async () => {
	const { simulation, phone, gradeAndSave, states } = await phoneInClass()
	const storedViews = () => [...phone.disk.keys()].filter((key) => key.includes("/view/day")).length
	const before = storedViews()
	phone.capacity = phone.used
	await gradeAndSave(phone, 5)
	expect([states(), storedViews()]).toEqual([["pending"], before - 25])
	phone.capacity = Infinity
	phone.launch()
	await simulation.flush()
	expect([states(), storedViews()]).toEqual([[], before])
})

test("when storage refuses the save, it is an error and never pending, and the draft stays", async () => {
	const { phone, today, gradeAndSave, states } = await phoneInClass()
	phone.capacity = 0
	await expect(gradeAndSave(phone, 5)).rejects.toThrow("storage_refused")
	expect([states(), phone.engine.drafts.get(today.id).edits[0].value]).toEqual([[], 5])
})

test("a save whose answer is lost is stored once, with no false conflict", async () => {
	const { simulation, phone, today, gradeAndSave, states } = await phoneInClass()
	await gradeAndSave(phone, 3)
	await simulation.flush("answerLost")
	await gradeAndSave(phone, 5)
	await simulation.flush()
	expect([states(), phone.engine.cache.get("log", today.id).version, phone.engine.notices.keys()]).toEqual([
		[],
		2,
		[],
	])
})

test.each(["lost", "loginPage", "serverError"])(
	"after '%s' a save stays pending, and our own timer retries it at 5 s, 30 s, 2 m and 10 m",
	async (fate) => {
		const { simulation, phone, gradeAndSave, states } = await phoneInClass()
		await gradeAndSave(phone, 5)
		for (const delay of [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE]) {
			await simulation.flush(fate)
			await simulation.wait(delay - 1)
			expect([states(), simulation.inFlight.length]).toEqual([["pending"], 0])
			await simulation.wait(1)
			expect(simulation.inFlight).toHaveLength(1)
		}
		await simulation.flush()
		expect(states()).toEqual([])
	},
)

test.each([
	[408, { code: "invalid_request", message: "" }, "pending"],
	[429, { code: "rate_limited", message: "" }, "pending"],
	[403, "<html>Blocked by the proxy</html>", "pending"],
	[401, "<html>Sign in to the Wi-Fi</html>", "pending"],
	[422, { code: "log_locked", message: "" }, "failed"],
])("an answer of %i with %j leaves a save %s, and the account signed in", async (status, body, state) => {
	const { simulation, phone, gradeAndSave, states } = await phoneInClass()
	simulation.transport = async () => ({ status, body })
	await gradeAndSave(phone, 5)
	await simulation.settle()
	expect([states(), phone.engine.connection.token]).toEqual([[state], phone.token])
})

test("a save waits out an expired session, during which new ones are blocked", async () => {
	const { simulation, phone, gradeAndSave, onServer } = await phoneInClass()
	await phone.expire()
	await gradeAndSave(phone, 5)
	await simulation.flush()
	await expect(gradeAndSave(phone, 2)).rejects.toThrow("expired")
	await phone.signIn()
	await simulation.flush()
	expect(await onServer()).toEqual([5, null])
})

test("a failed save blocks no other lesson, and the next save of its own carries its content", async () => {
	const { simulation, phone, lessonOn, grade, save, gradeAndSave, onServer, states } = await phoneInClass()
	const tomorrow = lessonOn("2027-01-19")
	await gradeAndSave(phone, 4, tomorrow)
	await gradeAndSave(phone, 5)
	await simulation.flush()
	expect(phone.engine.outbox.items()).toMatchObject([{ state: "failed", reason: "lesson_not_begun" }])
	expect(await onServer()).toEqual([5, null])

	await simulation.wait(24 * HOUR)
	await grade(phone, "s0702", 3, tomorrow)
	await save(phone, tomorrow)
	await simulation.flush()
	expect([states(), await onServer(tomorrow)]).toEqual([[], [4, 3]])
})

test("the teacher is told by name who was left out after a roster change", async () => {
	const { world, simulation, phone, today, gradeAndSave } = await phoneInClass()
	await gradeAndSave(phone, 5)
	await loadFiles(world, { "students.csv": "username,name,class,from\ns0701,Aliyev Jasur,7-B,2026-09-02" })
	await simulation.flush()
	expect(phone.engine.notices.get(today.id)).toMatchObject({ leftOut: ["s0701"], elsewhere: null })
})

test("a slow reply is stored for its own account alone, and not at all after that one is signed out", async () => {
	const { simulation, phone, grade } = await phoneInClass()
	await grade(phone, "s0701", 5)
	phone.disk.delete(`sd1/${phone.userId}/sync/cursor`)
	phone.launch()
	await simulation.move()
	expect([...phone.disk.keys()].every((key) => key.startsWith(`sd1/${phone.userId}/`))).toBe(true)
	await phone.engine.erase()
	await simulation.flush()
	expect([...phone.disk.keys()]).toEqual([expect.stringContaining("/draft/")])
	expect(phone.engine.cache.views.keys()).toEqual([])
})
