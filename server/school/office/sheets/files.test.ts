import { CFB } from "@e965/xlsx"
import { describe, expect, test } from "vitest"
import { readFiles, workbook } from "../../../testing/officeFiles"

const number = (v, z) => ({ t: "n", v, z })
const STUDENTS = ["Логин|ФИО|Класс", "n1|Азимова Лола|7-A"]
const FIRST_TAB = "/xl/worksheets/sheet1.xml"

/** Changes one part of an XLSX file, for what SheetJS does not write. */
function edited(bytes, part, from, to) {
	const archive = CFB.read(bytes, { type: "buffer" })
	CFB.utils.cfb_add(
		archive,
		part,
		Buffer.from(Buffer.from(CFB.find(archive, part).content).toString().replace(from, to)),
	)
	return Buffer.from(CFB.write(archive, { type: "buffer", fileType: "zip" }))
}
const withRows = (xml) =>
	edited(workbook({ Ученики: STUDENTS }), FIRST_TAB, "</sheetData>", `${xml}</sheetData>`)

describe.each(["xlsx", "xls"])("in an %s workbook", (format) => {
	const read = (tabs, date1904 = false) =>
		readFiles({ [`school.${format}`]: workbook(tabs, format, date1904) })

	test("a merged cell holds for each filled row that it covers", async () => {
		const found = await read({
			Выходные: { rows: ["Класс|Дата", "7-B|01.02.2027", "|02.02.2027", "", "|03.02.2027"], merges: "A2:A4" },
		})
		expect(found.refusals).toBe("")
		expect(found["days-off"].map((row) => row.class)).toEqual(["7-B", "7-B", null])
	})

	test("dates, times and money are the stored values, whatever is shown", async () => {
		const { invoices, bells } = await read({
			Счета: [
				"Номер|Логин|Название|Сумма|Срок",
				[202703100012345, "s1", "Март", number(4500000.5, "#,##0"), number(46456, "mmm-yy")],
			],
			Звонки: [
				"Смена|Урок|Начало|Конец",
				[1, 1, number(0.354166666, "h:mm AM/PM"), number(0.385416667, "h")],
			],
		})
		expect(invoices).toMatchObject([{ number: "202703100012345", amount: 450_000_050, due: "2027-03-10" }])
		expect(bells).toMatchObject([{ start: "08:30", end: "09:15" }])
	})

	test("dates counted from 1904 are the same days", async () => {
		const found = await read({ Выходные: ["Дата", [number(46419 - 1462, "dd.mm.yyyy")]] }, true)
		expect(found["days-off"]).toMatchObject([{ date: "2027-02-01" }])
	})

	test("identifiers keep the zeros that are shown", async () => {
		const { students } = await read({
			Ўқувчилар: [
				"Логин|ФИШ|Синф|Парол",
				[number(123, "00000"), "Азимова Лола", "7-A", number(1022013, "00000000")],
			],
		})
		expect(students).toMatchObject([{ username: "00123", password: "01022013" }])
	})

	test.each([number(41306, "m/d/yy"), 8600123412341230])(
		"a password that became %j is refused",
		async (password) => {
			const { refusals } = await read({
				Ученики: ["Логин|ФИО|Класс|Пароль", ["n1", "Азимова Лола", "7-A", password]],
			})
			expect(refusals).toContain("turned D2 into a date or a rounded number")
		},
	)

	test("an error is refused by cell, unless its column is skipped", async () => {
		const error = { t: "e", v: 42 }
		const { refusals } = await read({
			Классы: ["Класс|Смена|Классный руководитель|Телефон", ["7-A", 1, error, error]],
		})
		expect(refusals).toBe("2: Cell C2 holds the error #N/A. Correct its formula, or type the value.")
	})
})

test("a hidden tab is skipped and named, and a filtered row is read", async () => {
	const bytes = workbook({
		Лист1: STUDENTS,
		2025: { rows: [STUDENTS[0], "n3|Старый Ученик|7-B"], hidden: true },
	})
	const { students, notes } = await readFiles({
		"students.xlsx": edited(bytes, FIRST_TAB, '<row r="2"', '<row r="2" hidden="1"'),
	})
	expect(students).toMatchObject([{ username: "n1" }])
	expect(notes).toEqual(["students.xlsx [2025] is hidden, so it was skipped."])
})

test("a tab of remarks is skipped and named, while a table with no header is refused", async () => {
	const read = (tabs) => readFiles({ "students.xlsx": workbook(tabs) })
	const Памятка = ["Сверить до пятницы"]
	expect(await read({ Памятка, Лист1: STUDENTS })).toMatchObject({
		refusals: "",
		students: [{ username: "n1" }],
		notes: ["students.xlsx [Памятка] has no table with a header, so it was skipped."],
	})
	for (const tabs of [
		{ Памятка },
		{ Лист1: STUDENTS, Лист2: ["n2|Валиев Умид|7-A"] },
		{ Лист1: STUDENTS, "7-B": ["Валиев Умид"] },
	])
		expect((await read(tabs)).refusals).toContain("no column for: name")
})

test("a chart's tab is skipped and named", async () => {
	const bytes = edited(
		workbook({ Ученики: STUDENTS, Диаграмма1: ["x"] }),
		"/xl/_rels/workbook.xml.rels",
		'worksheet" Target="worksheets/sheet2',
		'chartsheet" Target="worksheets/sheet2',
	)
	expect(await readFiles({ "a.xlsx": bytes })).toMatchObject({
		refusals: "",
		notes: ["a.xlsx [Диаграмма1] is a chart, so it was skipped."],
	})
})

test.each(['<c r="C3"><f>C2</f><v></v></c>', '<c r="C3" t="n"><f>C2</f></c>'])(
	"the uncomputed formula %s is refused",
	async (cell) => {
		expect((await readFiles({ "a.xlsx": withRows(`<row r="3">${cell}</row>`) })).refusals).toContain(
			"formula in cell C3 was not computed",
		)
	},
)

describe("text", () => {
	const windows1251 = (text) =>
		Buffer.from([...text].map((letter) => letter.charCodeAt(0) - (letter > "~" ? 0x350 : 0)))
	const ENCODINGS = {
		"Windows-1251": windows1251,
		"UTF-8": (text) => Buffer.from(text),
		"UTF-16LE": (text) => Buffer.from(`\ufeff${text}`, "utf16le"),
		"UTF-16BE": (text) => Buffer.from(`\ufeff${text}`, "utf16le").swap16(),
	}

	test.each(Object.keys(ENCODINGS))(
		"in %s keeps a lone Russian name at the end of a list of any length",
		async (encoding) => {
			for (const length of [0, 30, 1500]) {
				const others = Array.from({ length }, (_, index) => `s${index};Aliyev Jasur;7-A\r\n`).join("")
				const { students } = await readFiles({
					"students.csv": ENCODINGS[encoding](`username;name;class\r\n${others}w;Азимова Лола;7-A`),
				})
				expect(students.at(-1).name).toBe("Азимова Лола")
			}
		},
	)

	test("control characters are no part of a name or a group", async () => {
		const { students } = await readFiles({
			"students.csv": `username,name,class,groups\n${"n1,Азимова Лола,7-A,eng1\n".repeat(9)}n2,\u001b[32mВалиев\tУмид\u001b[0m,7-A,eng1\0`,
		})
		expect(students.at(-1)).toMatchObject({ name: "Валиев Умид", groups: ["eng1"] })
	})

	test("an amount with an exponent is read while it has every digit", async () => {
		const { invoices } = await readFiles({
			"invoices.csv": "number,username,title,amount,due\n1,s1,March,4.500000E+06,2027-03-10",
		})
		expect(invoices).toMatchObject([{ amount: 450_000_000 }])
	})
})

test("formatted rows down to the last one are no cells", async () => {
	const found = await readFiles({ "a.xlsx": withRows('<row r="1048576"><c r="XFD1048576" s="0"/></row>') })
	expect(found).toMatchObject({ refusals: "", students: [{ username: "n1" }] })
})

function declaring(size) {
	const archive = CFB.read(workbook({ Ученики: STUDENTS }), { type: "buffer" })
	const bytes = Buffer.from(CFB.write(archive, { type: "buffer", fileType: "zip", compression: true }))
	bytes.writeUInt32LE(size, bytes.indexOf("PK\x01\x02") + 24)
	return bytes
}

test.each([
	[
		"a stray cell",
		"a.xlsx",
		() => withRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
		"reaches XFD1048576,",
	],
	[
		"a link over a whole tab",
		"a.xlsx",
		() =>
			edited(
				withRows(""),
				FIRST_TAB,
				"</sheetData>",
				'$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
			),
		"A link covers A1:XFD1048576,",
	],
	["a workbook that expands too far", "a.xlsx", () => declaring(900e6), "over the limit of 200 MB"],
	["a workbook that understates its size", "a.xlsx", () => declaring(5), "damaged"],
	[
		"a workbook of too many cells",
		"a.xlsx",
		() => withRows(`<row>${"<c></c>".repeat(2_100_000)}</row>`),
		"limit of 2000000 cells",
	],
	["a text of too many cells", "students.csv", () => ",".repeat(2_000_001), "limit of 2000000 cells"],
	["a file that is too large", "students.csv", () => Buffer.alloc(21 * 2 ** 20), "limit of 20 MB"],
	["half a workbook", "a.xlsx", () => workbook({ Ученики: STUDENTS }).subarray(0, 900), "damaged"],
	["a text named as a workbook", "students.xls", () => "username,name", "not really a workbook"],
	["an open quote", "students.csv", () => 'username,name,class\nn1,"A B,7-A\nn2,C D,7-A', "quote in row 2"],
	[
		"an error saved as text",
		"classes.csv",
		() => "class,shift,homeroom\n7-A,1,#Н/Д",
		"Cell C2 holds the error #Н/Д",
	],
	["a rounded username", "students.csv", () => "username,name,class\n9.98901E+11,A B,7-A", "rounded number"],
	["another format", "students.pdf", () => "%PDF", "Only CSV, XLSX and XLS"],
])("%s is refused with its cause", async (_name, file, content, cause) => {
	expect((await readFiles({ [file]: content() })).refusals).toContain(cause)
})
