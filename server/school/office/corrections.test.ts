import { readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles } from "../../testing/actions"
import { inClass } from "../../testing/inClass"
import { SAMPLE_SHEETS } from "../../testing/sampleSchool"

const terms = (...rows) => ({ "terms.csv": ["year,term,start,end,removed", ...rows].join("\n") })
const finals = (...rows) => ({ "finals.csv": ["term,username,subject,grade,removed", ...rows].join("\n") })
const invoice = (rest) => ({ "invoices.csv": `number,username,title,amount,due,withdrawn\n1,${rest}` })
const RIGHT_TERMS = { "terms.csv": readFileSync(join(SAMPLE_SHEETS, "terms.csv")) }

test("a final loaded for the wrong subject can be taken back, and an empty grade takes back nothing", async () => {
	const { world, student } = await inClass()
	await loadFiles(world, finals("q1,s0701,English,3,"))
	const sheet = finals("q1,s0701,English,3,yes", "q1,s0701,Matematika,,")
	await loadFiles(world, sheet)
	expect((await student.get("/finals")).body.finals).toMatchObject([{ subjectName: "Matematika", grade: 5 }])
	expect((await loadFiles(world, sheet)).tally.size).toBe(0)
})

test("a removed quarter loses its lessons and has its finals named, and loading it again brings them back", async () => {
	const { world, student } = await inClass()
	const before = await lessonsOn(student, "2027-04-05")
	const { notes } = await loadFiles(world, { ...terms("2026,q4,,,yes"), ...finals("q4,s0701,English,3,") })
	expect(notes).toEqual([expect.stringContaining("q4 of 2026 is removed, but its finals stay")])
	expect(await lessonsOn(student, "2027-04-05")).toEqual([])
	expect((await loadFiles(world, terms("2026,q4,,,yes"))).tally.size).toBe(0)
	await loadFiles(world, RIGHT_TERMS)
	expect(await lessonsOn(student, "2027-04-05")).toEqual(before)
})

test("a quarter with logged lessons cannot be removed", async () => {
	const { world, save } = await inClass()
	await save({ s0701: 5 })
	await expect(loadFiles(world, terms("2026,q3,,,yes"))).rejects.toThrow(
		"Lessons on 2027-01-18 are already logged",
	)
})

test.each([
	[
		"2027,q3,2027-01-11,2027-03-20,",
		'column "year": These dates are not in the school year that starts in 2027.',
	],
	[
		"2027,q4,2027-03-28,2027-05-25,",
		'column "year": These dates are not in the school year that starts in 2027.',
	],
	["2026,q3,2027-01-11,2028-03-20,", "These dates are not in the school year that starts in 2026."],
	["2026,q2,2027-11-10,2027-12-27,", "would run from 2026-09-02 to 2027-12-27"],
])("the quarter %s is refused for its year", async (row, cause) => {
	const { world } = await inClass()
	await loadFiles(world, terms("2026,q3,,,yes", "2026,q4,,,yes"))
	await expect(loadFiles(world, terms(row))).rejects.toThrow(cause)
})

test("a school that holds January's quarter under 2027 corrects it with the right sheet", async () => {
	const { world, student, seen } = await inClass()
	await loadFiles(world, terms("2026,q3,,,yes", "2026,q4,,,yes"))
	world.school.db.$client.exec("insert into quarters values (2027, 'q3', '2027-01-11', '2027-03-20')")
	expect(await seen()).toBeUndefined()
	await loadFiles(world, RIGHT_TERMS)
	expect(await seen()).toMatchObject({ cancelled: false })
	expect((await student.get("/calendar")).body.quarters.map(({ year }) => year)).toEqual([
		2026, 2026, 2026, 2026,
	])
})

test("classes, grades and finals that landed in the mistyped year follow the correction", async () => {
	const { world, student, save, averages } = await inClass()
	world.school.db.$client.exec(
		"update quarters set year = 2027 where start > '2027'; update class_groups set year = 2027; update finals set year = 2027",
	)
	await save({ s0701: 4 })
	await loadFiles(world, RIGHT_TERMS)
	expect(await averages()).toEqual({ Matematika: 4 })
	expect((await student.get("/finals")).body).toMatchObject({
		finals: [{ grade: 5 }],
		rankings: [{ term: "q3" }, { term: "year" }],
	})
})

test.each([
	["title", "Fevral,4500000,2027-01-10", { title: "Fevral" }],
	["amount", "Yanvar uchun to‘lov,100,2027-01-10", { amountTiyin: 10000 }],
	["due", "Yanvar uchun to‘lov,4500000,2027-02-10", { dueDate: "2027-02-10" }],
])(
	"another %s under an invoice's number needs confirming, and shows what it would replace",
	async (column, terms, changed) => {
		const { world, student } = await inClass()
		const sheet = invoice(`s0701,${terms},`)
		await expect(loadFiles(world, sheet)).rejects.toThrow(
			`column "${column}": Invoice 1 of Aliyev Jasur is "Yanvar uchun to‘lov", 4500000.00 so‘m, due 2027-01-10. This would replace it`,
		)
		await loadFiles(world, sheet, { confirm: true })
		expect((await student.get("/invoices")).body.invoices).toMatchObject([changed])
	},
)

test("withdrawing an invoice needs no confirming, and another student's number is refused even with it", async () => {
	const { world, student } = await inClass()
	await expect(loadFiles(world, invoice("s0702,Fevral,100,2027-02-10,"), { confirm: true })).rejects.toThrow(
		"another student's: Aliyev Jasur",
	)
	await loadFiles(world, invoice("s0701,Yanvar uchun to‘lov,4500000,2027-01-10,yes"))
	expect((await student.get("/invoices")).body.invoices).toEqual([])
})
