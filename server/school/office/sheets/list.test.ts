import { expect, test } from "vitest"
import { readFiles, workbook } from "../../../testing/officeFiles"

const LOLA = "Азимова Лола Умидовна"
const SARDOR = "G‘ulomov Sardor"
const book = (name, tabs) => ({ [`${name}.xlsx`]: workbook(tabs) })

test.each(
	Object.entries({
		"a tab for each class": book("Список учеников", {
			"7-A": [
				"Список учащихся 7-A класса",
				"",
				"№|Ф.И.О. ученика|Дата рождения|Телефон",
				`1|${LOLA}|01.02.2013|00 000`,
			],
			"7 b": ["7-B sinf o‘quvchilari ro‘yxati", "T/r|O‘quvchining F.I.Sh.|Tug‘ilgan sanasi", `1|${SARDOR}`],
		}),
		"such tabs in a file called Классы": book("Классы", { "7A": ["ФИО", LOLA], "7B": ["ФИО", SARDOR] }),
		"a file for each class": { "7-A.csv": `№;ФИО\n1;${LOLA}`, "Ученики 7B (2).csv": `name\n${SARDOR}` },
		"a title and a header for each class, with totals and signatures": book("Книга1", {
			Лист1: [
				"Школа № 5 г. Ташкента",
				"7 «A» класс",
				"№|ФИО|Пол",
				`1|${LOLA}|ж`,
				"|Всего: 1 ученик",
				"|Классный руководитель: Ким А.",
				"",
				"Школа № 5 г. Ташкента",
				"Класс: 7 B",
				"2026/2027 учебный год",
				"№|Пол|ФИО",
				`1|м|${SARDOR}`,
				"|Директор|Ли Б.",
			],
		}),
		"titles under one header": book("Ученики", {
			Лист1: ["№|ФИО", "7-A", `1|${LOLA}`, "|7-B sinf", `1|${SARDOR}`],
		}),
		"a name in three columns": book("Ученики", {
			Лист1: ["Имя|Фамилия|Отчество|Класс", "Лола|Азимова|Умидовна|7-A", "Sardor|G'ulomov||7-B"],
		}),
		"one heading merged over three columns": book("Ученики", {
			Лист1: { rows: ["ФИО|||Класс", "Азимова|Лола|Умидовна|7-A", `${SARDOR}|||7-B`], merges: "A1:C1 A3:C3" },
		}),
		"a header of two rows": book("Ученики", {
			Лист1: {
				rows: [
					"F.I.Sh.|||Sinfi",
					"Familiyasi|Ismi|Otasining ismi",
					"Азимова|Лола|Умидовна|7-A",
					"G‘ulomov|Sardor||7-B",
				],
				merges: "A1:C1 D1:D2",
			},
		}),
	}),
)("the same two students come of %s", async (_name, files) => {
	expect(await readFiles(files)).toMatchObject({
		refusals: "",
		doubts: "",
		students: [
			{ name: LOLA, class: "7-A" },
			{ name: SARDOR, class: "7-B" },
		],
	})
})

test("a day off on a class's tab is that class's alone", async () => {
	expect((await readFiles(book("Выходные", { "7-B": ["Дата", "01.02.2027"] })))["days-off"]).toMatchObject([
		{ class: "7-B" },
	])
})

test("a signature under a list of teachers opens no account", async () => {
	const { teachers, doubts } = await readFiles({ "Список учителей.csv": "ФИО\nКим Антон\nДиректор: Ли Б." })
	expect(teachers).toMatchObject([{ name: "Ким Антон" }])
	expect(doubts).toContain('3: "Директор: Ли Б." is neither')
})

test("known extra columns are skipped and named, and another needs confirming while an optional one is missing", async () => {
	const { notes, doubts } = await readFiles({
		"students.csv": "№,name,class,Адрес,Grups,\n1,A B,7-A,x,eng1,y",
	})
	expect(notes).toEqual(['students.csv: these columns were skipped: "№", "Адрес", "Grups", F.'])
	expect(doubts).toContain('1: The column "Grups", F is not known, and may be meant as:')
})

test.each([
	["Выбывшие", ["1|A B", "Выбывшие", "2|C D"]],
	["8 класс", ["1|A B", "8 класс", "№|ФИО", "1|C D"]],
	["Ким Анна", ["1|A B", "|Ким Анна"]],
])("the line %s in a class's list needs confirming", async (line, rows) => {
	expect((await readFiles(book("Ученики", { "7-A": ["№|ФИО", ...rows] }))).doubts).toContain(
		`3: "${line}" is neither`,
	)
})

test.each([
	[
		"a tab and a title that disagree",
		{ "7-B": ["Список 7-A класса", "ФИО", LOLA] },
		"different classes: 7-A, 7-B",
	],
	[
		"a list of no class",
		{ Лист1: ["Школа № 5 г. Ташкента, 1-Я СМЕНА", "ФИО", LOLA] },
		"no column for: class",
	],
	[
		"a surname with no given name",
		{ "7-A": ["Фамилия|Отчество", "Азимова|Умидовна"] },
		"no column for: name",
	],
	["an empty surname", { "7-A": ["Фамилия|Имя|Пол", "|Лола|ж"] }, "2: The cell is empty"],
])("%s is refused", async (_name, tabs, cause) => {
	expect((await readFiles(book("Ученики", tabs))).refusals).toContain(cause)
})
