import { sql } from "drizzle-orm"
import { describe, expect, test } from "vitest"
import { loadFiles } from "../../../testing/actions"
import { sampleSchool } from "../../../testing/eachTest"
import { schoolWorkbook } from "../workbooks/schoolWorkbook"
import { debtsGrid } from "./debts"
import { IS_OWED } from "./standing"

const sheet = (...rows) => ({
	"invoices.csv": ["number,username,title,amount,due,withdrawn,settled", ...rows].join("\n"),
})
const trip = (rest) => sheet(`9,s0704,Trip,50000,2027-02-01,${rest}`)

async function settledTrip() {
	const world = await sampleSchool()
	await loadFiles(world, trip(","))
	await loadFiles(world, trip(",15.01.2027"))
	const family = await world.as("s0704")
	return { world, family, seen: async () => (await family.get("/invoices")).body }
}

describe("an invoice settled at the desk", () => {
	test("stays in the family's history, and is neither owed nor paid", async () => {
		const { world, seen } = await settledTrip()
		const { invoices, settled } = await seen()
		expect(invoices).toEqual([])
		expect(settled).toMatchObject([
			{ number: "9", title: "Trip", amountTiyin: 5_000_000, settledOn: "2027-01-15" },
		])
		expect(settled[0]).not.toHaveProperty("status")
		expect(debtsGrid(world.school).flat()).not.toContain("Trip")
	})

	test("outlasts a sheet with no such column, and the school's own workbook", async () => {
		const { world } = await settledTrip()
		const plain = { "invoices.csv": "number,username,title,amount,due\n9,s0704,Trip,50000,2027-02-01" }
		expect((await loadFiles(world, plain)).changes).toEqual([])
		const { bytes } = await schoolWorkbook(world.school, "uz")
		expect((await loadFiles(world, { "school.xlsx": bytes })).changes).toEqual([])
	})

	test("is taken back by an empty cell only once that is confirmed, and the family is told", async () => {
		const { world, family, seen } = await settledTrip()
		const notices = async () =>
			(await family.get("/notifications")).body.notifications.filter(({ type }) => type === "invoice")
		const [told] = await notices()
		expect(told.news.closed).toBe("settled")
		await expect(loadFiles(world, trip(","))).rejects.toThrow("the family will owe it again")
		await loadFiles(world, trip(","), { confirm: true })
		expect(await seen()).toMatchObject({ invoices: [{ number: "9", status: "open" }], settled: [] })
		expect((await notices()).map(({ seq, news }) => [seq > told.seq, news.closed])).toEqual([
			[true, undefined],
		])
	})

	test.for([
		["withdrawn", trip("yes,2027-01-15"), "take that payment back first"],
		["given another amount", sheet("9,s0704,Trip,1,2027-02-01,,2027-01-15"), "take that payment back first"],
		["dated tomorrow", trip(",2027-01-19"), "has not come yet"],
		["issued as withdrawn", sheet("10,s0704,Bus,1,2027-02-01,yes,2027-01-15"), "both withdrawn and settled"],
	])("cannot be %s", async ([, files, cause]) => {
		const { world } = await settledTrip()
		await expect(loadFiles(world, files, { confirm: true })).rejects.toThrow(cause)
	})
})

test("debts go by class and name, keep a leaver's, and count the days overdue", async () => {
	const world = await sampleSchool()
	await loadFiles(world, {
		...sheet("9,s0705,Trip,50000.50,2027-01-17,,", "10,s0705,Bus,7,2027-01-18,,"),
		"students.csv": "username,name,class,until\ns0705,O‘rinov Bekzod,7-B,2027-01-16",
	})
	const [, ...rows] = debtsGrid(world.school)
	expect(rows.map(([, , username, , , amount, , days]) => [username, amount, days])).toEqual([
		["s0703", 4_500_000.5, null],
		["s0701", 4_500_000, 8],
		["s0705", 50_000.5, 1],
		["s0705", 7, null],
	])
})

test("whether an invoice is owed is looked up by the invoice, however many others are paid", async () => {
	const { db } = (await sampleSchool()).school
	const plan = db.all(sql`explain query plan select id from invoices where ${IS_OWED}`)
	expect(plan.find(({ detail }) => detail.includes(" own ")).detail).toContain("(invoice_id=?)")
})
