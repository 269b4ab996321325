import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { parse } from "csv-parse/sync"
import { stringify } from "csv-stringify/sync"
import { beforeAll, describe, expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"
import { openSchool } from "../../../plumbing/context"
import { loadFiles } from "../../../testing/actions"
import { SAMPLE_SHEETS, SCHOOL_MORNING } from "../../../testing/sampleSchool"
import { parseDate } from "./dates"
import { sheetCalled } from "./sheetNames"
import * as cell from "./cells"

const filesIn = (folder) =>
	Object.fromEntries(readdirSync(folder).map((name) => [name, readFileSync(join(folder, name))]))
const CLEAN = Object.entries(filesIn(SAMPLE_SHEETS)).map(([name, bytes]) => [
	name.replace(".csv", ""),
	parse(bytes),
])
const asCsv = (change, options = {}) =>
	Object.fromEntries(CLEAN.map(([name, rows]) => [`${name}.csv`, stringify(change(rows), options)]))
const eachCell = (change) => (rows) => rows.map((row, index) => (index === 0 ? row : row.map(change)))
const dates = (pattern) => asCsv(eachCell((text) => text.replace(/^(\d{4})-(\d\d)-(\d\d)$/, pattern)))
const same = (rows) => rows

const UZBEK = Object.fromEntries(
	`school=Maktab terms=Choraklar bells=Qo'ng'iroqlar teachers=O‘qituvchilar classes=Sinflar days-off=Dam_olish_kunlari students=Oʻquvchilar timetable=Dars_jadvali
	substitutions=Almashtirishlar finals=Yakuniy_baholar invoices=Hisoblar year=Yil term=Chorak start=Boshlanishi end=Tugashi shift=Smena period=Dars
	username=Login name=F.I.Sh. locale=Til password=Parol class=Sinf homeroom=Sinf_rahbari date=Sana groups=Guruhlar group=Guruh from=Dan until=Gacha
	weekday=Hafta_kuni subject=Fan teacher=O'qituvchi room=Xona cancelled=Bekor_qilingan grade=Baho number=Raqam title=Nomi amount=Summa
	due=To‘lov_muddati withdrawn=Qaytarib_olingan Mon=Dushanba Tue=Seshanba Wed=Chorshanba Thu=Payshanba Fri=Juma Sat=Shanba yes=Ha q1=I_chorak`
		.split(/\s+/)
		.map((pair) => pair.replaceAll("_", " ").split("=")),
)

/** As a spreadsheet program holds what was typed into it. */
function typedCell(text: string) {
	if (/^\d{4}-\d\d-\d\d$/.test(text)) return { value: new Date(text), format: "dd.mm.yyyy" }
	if (/^\d\d:\d\d$/.test(text))
		return { value: Date.parse(`1970-01-01T${text}Z`) / 86_400_000, format: "h:mm" }
	return /^[1-9][\d.]*$/.test(text) ? Number(text) : (UZBEK[text] ?? text) || null
}

async function schoolFrom(files) {
	const school = openSchool(":memory:", { clock: () => Date.parse(SCHOOL_MORNING) })
	await loadFiles({ school }, files)
	const sql = school.db.$client
	sql.exec("update users set password_hash = ''; update notifications set id = ''")
	const tables = sql
		.prepare("select name from sqlite_schema where type = 'table' and name not in ('sync_epoch', 'imports')")
		.pluck()
		.all()
	return Object.fromEntries(tables.map((table) => [table, sql.prepare(`select * from "${table}"`).all()]))
}

describe("the same school comes of", () => {
	let expected
	beforeAll(async () => {
		expected = await schoolFrom(filesIn(SAMPLE_SHEETS))
		expect(expected.lessons.length).toBeGreaterThan(1000)
	})

	test.each(
		Object.entries({
			"the office's own files, one in Windows-1251": () => filesIn(join(SAMPLE_SHEETS, "../as-saved")),
			tabs: () => asCsv(same, { delimiter: "\t" }),
			"semicolons with every cell quoted": () =>
				asCsv(same, { delimiter: ";", quoted: true, record_delimiter: "windows" }),
			"UTF-16": () =>
				Object.fromEntries(
					Object.entries(asCsv(same, { bom: true })).map(([name, text]) => [
						name,
						Buffer.from(text, "utf16le"),
					]),
				),
			"columns reversed under capital headings": () =>
				asCsv(([header, ...rows]) =>
					[header.map((text) => ` ${text.toUpperCase()} `), ...rows].map((row) => row.toReversed()),
				),
			"a title, empty rows and a repeated row": () =>
				asCsv(([header, ...rows]) => [
					["School 5; class list, 2026"],
					[],
					header,
					[],
					...rows,
					rows[0],
					["", ""],
				]),
			"a column of row numbers and one of notes": () =>
				asCsv((rows) => rows.map((row, index) => [index || "№", ...row, index ? "checked" : "Notes"])),
			"a row of totals": () => asCsv((rows) => [...rows, ["Итого:", rows.length]]),
			"day-first dates with slashes": () => dates("$3/$2/$1"),
			"month-first dates with slashes": () => dates("$2/$3/$1"),
			"backticks for apostrophes": () => asCsv(eachCell((text) => text.replace(/[‘’]/g, "`"))),
			"one workbook in Uzbek, with real date, time and number cells": async () => ({
				"maktab.xlsx": await writeWorkbook(
					CLEAN.map(([name, rows]) => ({
						sheet: UZBEK[name],
						data: (name === "school" ? rows.with(0, ["Nomi", "Manzil"]) : rows).map((row) =>
							row.map(typedCell),
						),
					})),
				).toBuffer(),
			}),
		}),
	)("%s", async (_name, files) => expect(await schoolFrom(await files())).toEqual(expected))
})

test.each([
	"01.02.2027",
	"1.2.27",
	"01-02-2027",
	"2027/02/01",
	"2027-02-01 00:00:00",
	"1 февраля 2027 г.",
	"1-fevral 2027",
	"Feb 1, 2027",
	"01-Feb-27",
])("%s is 1 February", (text) => expect(parseDate(text, "unknown")).toBe("2027-02-01"))

test.each([
	["01/02/2027", "day first or month first"],
	["30.02.2027", "not a date"],
	["46419", "not a date"],
])("the date %s is refused", (text, cause) => expect(() => parseDate(text, "unknown")).toThrow(cause))

test.each([
	"4500000.5",
	"4 500 000,50",
	"4\u00a0500\u202f000,5",
	"4,500,000.50",
	"4.500.000,50 so'm",
	"4500000,50 сум",
])("%s is 450,000,050 tiyin", (text) => expect(cell.amount(text)).toBe(450_000_050))

test.each(["-5", "0", "4.5E+06", "4500000.505", "45,00,000"])("the amount %s is refused", (text) =>
	expect(() => cell.amount(text)).toThrow("not an amount"),
)

test.each(["7-A", "7A", "7 a", '7 "a" sinf', "7–A"])("%s is class 7-A", (text) =>
	expect(cell.className(text)).toBe("7-A"),
)

test("a name stands for a sheet only when it can mean no other", () => {
	expect(
		["Ученики 2026 (2)", "Расписание звонков", "Расписание уроков", "teachers timetable"].map(sheetCalled),
	).toEqual(["students", "bells", "timetable", undefined])
})
