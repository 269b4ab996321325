import { expect, test } from "vitest"
import { readFiles, workbook } from "../../../testing/officeFiles"

const readWall = (rows, merges) => readFiles({ "Расписание.xlsx": workbook({ Лист1: { rows, merges } }) })
const readCell = (text) => readWall(["День|Урок|7-A|7-B", ["Пн", 1, text]])
const lessonOf = ({ subject, teacher, room, group }) => [subject, teacher, room, group].join("|")
const lessonsOf = ({ timetable }) =>
	timetable.map((row) => `${row.class} ${row.weekday}.${row.period} ${lessonOf(row)}`).sort()

const WEEK = [
	"7-A 1.1 Алгебра|Ким А.|204|",
	"7-A 1.2 English|Ли Б.|301|1",
	"7-A 1.2 English|Цой В.|302|2",
	"7-B 2.1 Ona tili|G‘aniyeva M.|210|",
]

test.each(
	Object.entries({
		"a column for each part": [
			[
				"Расписание уроков",
				"День|Урок|7-A|||7-B",
				"||Предмет|Учитель|Каб.|Предмет|Учитель|Каб.",
				"Понедельник|1|Алгебра|Ким А.|204",
				"|2|English (1 гр.)|Ли Б.|301",
				"||English (2 гр.)|Цой В.|302",
				"Вторник|1||||Ona tili|G‘aniyeva M.|210",
				"",
				"Директор||Ли Б.",
			],
			"A1:H1 A2:A3 B2:B3 C2:E2 F2:H2 A4:A6 B5:B6",
		],
		"a row for each part, and groups side by side": [
			[
				"||7 «A» класс||7 «B» класс",
				"П Н|1|Алгебра",
				"||Ким А.",
				"||204",
				"|2|English 1-guruh|English 2-guruh",
				"||Ли Б.|Цой В.",
				"||301|302",
				"ВТ|1|||Ona tili",
				"||||G‘aniyeva M.",
				"||||210-xona",
			],
			"C1:D1 A2:A7 B2:B4 C2:D2 C3:D3 C4:D4",
		],
		"labelled rows": [
			[
				"Kun|Soat||7A|7B",
				"Du|1|Fan|Алгебра",
				"||O‘qituvchi|Ким А.",
				"||Xona|204",
				"|2|Fan|English",
				"||O‘qituvchi|Ли Б. / Цой В.",
				"||Xona|301/302",
				"||Guruh|1/2",
				"Se|1|Fan||Ona tili",
				"||O‘qituvchi||G‘aniyeva M.",
				"||Xona||210",
			],
		],
		"a column for each group": [
			[
				"День|№|7-A||7-B",
				"||1 группа|2 группа",
				"Пн|1|Алгебра\nКим А.\n204",
				"|2|English\nЛи Б.\n301|English\nЦой В.\n302",
				"Вт|1|||Ona tili\nG‘aniyeva M.\n210",
			],
			"C1:D1 C3:D3",
		],
		"days on lines of their own, with times and repeated periods": [
			[
				"№|Время|7-A||7-B",
				"Понедельник",
				"1.|8:30-9:15|Алгебра (Ким А.) каб. 204|1",
				"2.|9:25-10:10|English 1 гр. Ли Б. 301 / English 2 гр. Цой В. 302|2",
				"||Вторник",
				"1.|8:30-9:15|—|1|Ona tili, G‘aniyeva M., 210",
			],
			"A2:E2",
		],
		"one table below another": [
			[
				"День|Урок|7-A|8-A",
				"Пн|1|Алгебра Ким А. 204",
				"|2|English\nЛи Б. (1) 301\nЦой В. (2) 302",
				"",
				"2 смена",
				"День|Урок|7-B|8-B",
				"Вт|1|Ona tili - G‘aniyeva M. - 210",
			],
		],
	}),
)("the same week comes of a wall with %s", async (_name, [rows, merges]) => {
	const found = await readWall(rows, merges)
	expect(found).toMatchObject({ refusals: "", doubts: "" })
	expect(lessonsOf(found)).toEqual(WEEK)
})

test("a wall saved as CSV is read, from the date in its title", async () => {
	const found = await readFiles({ "a.csv": 'Расписание с 01.02.2027;;;\n;;7-A;7-B\nПн;1;"Алгебра\nКим А.";' })
	expect(found.timetable).toMatchObject([{ class: "7-A", subject: "Алгебра", from: "2027-02-01" }])
	expect(found.notes).toEqual(["a.csv: the timetable applies from 01.02.2027, as its title says."])
})

test("a lesson merged over two periods stands in both", async () => {
	const found = await readWall(["День|Урок|7-A|7-B", "Пн|1|Труд\nКим А.", "|2"], "C2:C3")
	expect(lessonsOf(found)).toEqual(["7-A 1.1 Труд|Ким А.||", "7-A 1.2 Труд|Ким А.||"])
})

test("a list of lessons on a class's tab is that class's", async () => {
	const found = await readFiles({
		"Jadval.xlsx": workbook({ "7-A": ["Kun|Dars|Fan|Ustoz", "Du|1|Алгебра|Ким А."] }),
	})
	expect(lessonsOf(found)).toEqual(["7-A 1.1 Алгебра|Ким А.||"])
})

test.each([
	["Русский\nязык\nСоколова Ирина\nБ-12", "Русский язык|Соколова Ирина|Б-12|"],
	["Physical Education\nt.gym\nGym", "Physical Education|t.gym|Gym|"],
	["Математика Д.А. Рахимова 5-xona", "Математика|Д.А. Рахимова|5|"],
	["Родной язык (узб)\nTo‘xtayev Sh.O‘.\nСп.зал 2", "Родной язык (узб)|To‘xtayev Sh.O‘.|Сп.зал 2|"],
	["Алгебра (Рахимова) (204)", "Алгебра|рахимова|204|"],
	["Англ. язык\nЛи Б.\nК2-19", "Англ. язык|Ли Б.|К2-19|"],
	["English (eng1)\nЛи Б.", "English|Ли Б.||eng1"],
	[
		"Труд (мальчики)\nКим Антон\nТруд (девочки)\nЛи Белла",
		"Труд|Ким Антон||мальчики",
		"Труд|Ли Белла||девочки",
	],
])("the cell %j is read", async (text, ...lessons) => {
	const found = await readCell(text)
	expect(found).toMatchObject({ refusals: "", doubts: "" })
	expect(found.timetable.map(lessonOf)).toEqual(lessons)
})

test.each([
	["Физкультура\nКим А./Ли Б.\nспортзал", "Физкультура|Ким А.|спортзал|1", "Физкультура|Ли Б.|спортзал|2"],
	[
		"English / Информатика\nКим Антон / Ли Белла\n301/12",
		"English|Ким Антон|301|1",
		"Информатика|Ли Белла|12|2",
	],
])("the unnamed groups of %j are numbered, once confirmed", async (text, ...lessons) => {
	const found = await readCell(text)
	expect(found.doubts).toContain("2: The class is split, but its groups are not named")
	expect(found.timetable.map(lessonOf)).toEqual(lessons)
})

test.each([
	[["День|Урок|7-A|7-B", "Пн|1|Алгебра 204"], "2: The lesson has no teacher"],
	[["День|Урок|7-A|7-B", "Пн|1|Музыка/ИЗО\nКим А."], "Subjects: Музыка, ИЗО. Teachers: Ким А."],
	[["День|Урок|7-A|7-B", "Пн|1|English\nКим А.\n301/302"], "Rooms: 301, 302"],
	[["День|Урок|7-A|7-B", "Пн|1|#REF!"], "Cell C2 holds the error #REF!"],
	[["День|Урок|7-A|7-B", "Пн|1", "|2", "|1|Труд Ким А.", "Вт|2"], "4: It is not clear which day"],
	[["День|Урок|7-A|7-B", "Пн|1", "Втрник|2|Труд Ким А."], "3: It is not clear which day"],
	[["День|Урок|7-A|7-B", "Пн|1", "|2-3|Труд Ким А."], "3: This row has lessons, but no period"],
	[["День|Время|7-A|7-B", "Пн|8:30|Труд Ким А."], "No column to the left of the classes"],
	[["День|Урок|7-A|7-B|Кружки", "Пн|1|||Хор Ким А."], 'Cell E1 stands among the classes, but "Кружки"'],
	[["День|Урок|7-A|7-B|7-A", "Пн|1|||Хор Ким А."], "7-A stands twice"],
])("the wall %j is refused with its cause", async (rows, cause) => {
	expect((await readWall(rows)).refusals).toContain(cause)
})
