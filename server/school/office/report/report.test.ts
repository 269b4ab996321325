import { expect, test } from "vitest"
import { sampleSchool } from "../../../testing/eachTest"
import { importTables } from "../import"
import { wordReport } from "./wordReport"

function table(sheet: string, header: string, length: number, rowAt: (index: number) => string) {
	const lines = [header, ...Array.from({ length }, (_, index) => rowAt(index))]
	return { source: `${sheet}.csv`, sheet, rows: lines.map((line) => line.split(",")) }
}

function bills(length: number, amountAt: (index: number) => number) {
	return table(
		"invoices",
		"number,username,title,amount,due",
		length,
		(index) => `N${index},s0701,Fee,${amountAt(index)},2027-02-01`,
	)
}

function messagesOf(report, kind: string, language = "en") {
	return wordReport(report, language).sections.find((section) => section.kind === kind)?.messages
}

test("many rows with one unknown class give one line", async () => {
	const { school } = await sampleSchool()
	const report = await importTables(school, [
		table("substitutions", "date,class,period,group", 5000, (index) => `2027-02-01,9-Z,1,g${index}`),
	])
	expect(messagesOf(report, "refusals")).toEqual([
		{
			text: 'substitutions.csv, rows 2, 3, 4, 5, 6, 7, 8, 9, 10, 11… (5000 in all), column "class": There is no class 9-Z in the year 2026.',
			items: [],
		},
	])
	expect(wordReport(report, "en").verdict).toBe("Problems: 5000. Nothing was changed.")
})

test("many unknown classes give one short message, which hides no other", async () => {
	const { school } = await sampleSchool()
	const report = await importTables(school, [
		table("days-off", "date,class", 5000, (index) => `2027-02-01,9-Z${index}`),
		table("finals", "term,username,subject,grade", 1, () => "1,nobody,English,5"),
	])
	const [classes, ...others] = messagesOf(report, "refusals")
	expect(classes.items.at(-1)).toBe("And 4950 more.")
	expect(others).toEqual([{ text: expect.stringContaining('"nobody"'), items: [] }])
	expect(JSON.stringify(report).length).toBeLessThan(30_000)
})

test("what needs confirming is shown however many changes surround it, and apart from what is refused", async () => {
	const { school } = await sampleSchool()
	await importTables(school, [{ ...bills(1, () => 1), rows: bills(500, () => 1000).rows.toSpliced(1, 499) }])
	const report = await importTables(school, [bills(500, () => 2000)])
	const [changes] = messagesOf(report, "changes")
	expect([report.outcome, changes.text]).toEqual(["unconfirmed", "invoices: 499 added, 1 changed"])
	expect(changes.items.slice(-2)).toEqual([
		"Change: N499, Aliyev Jasur (amount: 1000.00 → 2000.00)",
		"And 459 more.",
	])
	expect(messagesOf(report, "doubts")).toEqual([{ text: expect.stringMatching(/row 501.*N499/), items: [] }])

	const refused = await importTables(school, [
		bills(500, () => 2000),
		table("days-off", "date", 1, () => "soon"),
	])
	expect(wordReport(refused, "en").sections.map(({ title }) => title)).toEqual([
		"Needs confirming",
		"Needs correcting",
	])
})

test("the fingerprint covers the changes that are not listed", async () => {
	const { school } = await sampleSchool()
	const preview = (last: number) =>
		importTables(school, [bills(100, (index) => (index === 99 ? last : 1000))], { dryRun: true })
	const [one, again, other] = [await preview(1000), await preview(1000), await preview(2000)]
	expect([again, other.changes]).toEqual([one, one.changes])
	expect(other.fingerprint).not.toBe(one.fingerprint)
})

test("a report survives JSON, holds no password, and cuts a long cell short", async () => {
	const { school } = await sampleSchool()
	const stored = await importTables(school, [
		table("teachers", "username,name,password", 1, () => "t.new,Yangi Ustoz,very-secret"),
	])
	const refused = await importTables(school, [table("days-off", "date", 1, () => "x".repeat(20_000))])
	expect([stored.outcome, refused.outcome]).toEqual(["stored", "refused"])
	for (const report of [stored, refused]) {
		const json = JSON.stringify(report)
		expect(JSON.parse(json)).toStrictEqual(report)
		expect(json).not.toContain("very-secret")
		expect(json.length).toBeLessThan(2000)
	}
})
