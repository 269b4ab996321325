import { expect, test } from "vitest"
import { phoneInClass } from "../sync/testing/phoneInClass"
import { newMarks, recordShown, takeUnannounced } from "./newMarks"

const entries = (news) => news.map(({ lesson }) => lesson.entry)

/** A family that signs in when the child already has a 5. */
async function family() {
	const { simulation, phone: teacher, mark, save, sync, lessonOn, gradeAndSave } = await phoneInClass()
	await gradeAndSave(teacher, 5, lessonOn("2027-01-15"))
	await sync()
	const phone = await simulation.phone("s0701")
	const banner = () => entries(takeUnannounced(phone.engine))
	const list = () => entries(newMarks(phone.engine))
	expect([banner(), list()]).toEqual([[], []])
	async function give(change) {
		await mark(teacher, "s0701", change)
		await save(teacher)
		await sync(phone)
	}
	return { phone, sync, give, banner, list, show: (fields?) => recordShown(phone.engine, () => true, fields) }
}

test.each([{ grade: 2 }, { attendance: "absent" }, { attendance: "late" }, { comment: "No workbook" }])(
	"%j raises one banner, and is new until it is shown",
	async (change) => {
		const { give, banner, list, show } = await family()
		await give(change)
		expect([banner(), banner(), list()]).toMatchObject([[change], [], [change]])
		show()
		expect(list()).toEqual([])
	},
)

test("a correction replaces its item, and a shown mark that is removed is news", async () => {
	const { phone, give, list, show } = await family()
	await give({ grade: 2 })
	await give({ grade: 4 })
	expect(list()).toMatchObject([{ grade: 4 }])
	show()
	await give({ grade: null })
	expect(newMarks(phone.engine)).toMatchObject([{ lesson: { entry: { grade: null } }, was: { grade: 4 } }])
	await give({ grade: 4 })
	expect(list()).toEqual([])
})

test("a comment stays new when only its grade was shown", async () => {
	const { give, list, show } = await family()
	await give({ grade: 3, comment: "Copied" })
	show(["grade"])
	expect(list()).toMatchObject([{ comment: "Copied" }])
})

test("views that were evicted and sent again raise nothing, and lose no news", async () => {
	const { phone, sync, give, banner, list } = await family()
	await give({ grade: 2 })
	banner()
	while (await phone.engine.cache.makeRoom());
	phone.launch()
	await sync(phone)
	expect([banner(), list()]).toMatchObject([[], [{ grade: 2 }]])
})
