import { expect, test } from "vitest"
import { loadFiles } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { readFiles, workbook } from "../../testing/officeFiles"
import { wordReport } from "./report/wordReport"
import { nameplates } from "./tables"

const ADDRESS = "https://diary.example.uz"
const ROW = { schoolName: "Школа № 5", address: ADDRESS }
const published = async (world) => (await world.clientFor().get("/school")).body

test("anyone reads the school's name, and an import shows the old one and the new", async () => {
	const world = await sampleSchool()
	const files = { "school.csv": "name\nШкола № 5" }
	const { report, changes, notes } = await loadFiles(world, files)
	expect(changes).toContain("Change: Школа № 5 (name: Bog‘ishamol namuna maktabi → Школа № 5)")
	expect(wordReport(report, "ru").sections[0].messages[0].items[0]).toContain("(Название: ")
	expect([await published(world), notes]).toEqual([{ name: "Школа № 5", address: ADDRESS }, []])
	expect((await loadFiles(world, files)).changes).toEqual([])
	await loadFiles(world, { "school.csv": "name,address\nШкола № 5," })
	expect((await published(world)).address).toBeNull()
})

test("a new address names what it leaves behind, and plain HTTP what it costs", async () => {
	const { notes } = await loadFiles(await sampleSchool(), {
		"school.csv": "name,address\nШкола № 5,http://diary.example.uz:8080",
	})
	expect(notes).toEqual([
		expect.stringContaining(`still use ${ADDRESS}.`),
		expect.stringContaining("is not HTTPS"),
	])
})

test("an import that would make bare slips says what they lack, in a dry run too", async () => {
	const world = await sampleSchool()
	world.school.db.delete(nameplates).run()
	expect(await published(world)).toEqual({ name: null, address: null })
	const notesOf = async (files, password = "") => {
		const teachers = `username,name,password\nn1,Valiyev Umid,${password}`
		return (await loadFiles(world, { ...files, "teachers.csv": teachers }, { dryRun: true })).notes.join()
	}
	expect(await notesOf({})).toContain("Load the school sheet")
	expect(await notesOf({ "school.csv": "name\nX" })).toContain("Fill in the school sheet's address")
	expect(await notesOf({ "school.csv": `name,address\nX,${ADDRESS}` })).toBe("")
	expect(await notesOf({}, "chosen by the office")).toBe("")
})

test("a second school is refused", async () => {
	await expect(loadFiles(await sampleSchool(), { "school.csv": "name\nOne\nOne\nTwo" })).rejects.toThrow(
		/row 4: The school sheet takes one row, and already has One/,
	)
})

test.each([
	["diary.example.uz", ADDRESS],
	["HTTPS://Diary.Example.uz:443/", ADDRESS],
	["https://diary.example.uz/#/", ADDRESS],
	["http://localhost:8080/", "http://localhost:8080"],
	["https://дневник.example", "https://xn--b1addnkoc.example"],
])("the address %s is %s", async (typed, address) => {
	const { school } = await readFiles({ "school.csv": `name;address\nX;${typed}` })
	expect(school).toMatchObject([{ address }])
})

test.each([
	["г. Ташкент, ул. Навои 5", "not a web address"],
	["г.Ташкент", "not a web address"],
	["Toshkent", "not a web address"],
	["office@example.uz", "not a web address"],
	["192.0.2.5:8080", "not a web address"],
	["diary.example.uz:8080", "not a web address"],
	["https://diary,example.uz", "not a web address"],
	["https://office:secret@example.uz", "not a web address"],
	["ftp://example.uz", "not a web address"],
	["example.uz/diary", "goes on after https://example.uz"],
	["https://example.uz/?a=1", "goes on after https://example.uz"],
])("the address %s is refused", async (typed, cause) => {
	expect((await readFiles({ "school.csv": `name;address\nX;${typed}` })).refusals).toContain(cause)
})

test.each([
	["Школа.csv", `Школа\n\nНаименование;Сайт\nШкола № 5;${ADDRESS}`],
	["maktab haqida.csv", `Manzil\tMaktab nomi\n${ADDRESS}\tШкола № 5`],
	["school.csv", `name,Школа № 5\naddress,${ADDRESS}`],
	["О школе.csv", `Школа\n;Адрес:;${ADDRESS}\n\n;Название:;Школа № 5`],
	["school.xlsx", workbook({ Лист1: ["name|address", `Школа № 5|${ADDRESS}`] })],
	["students.xlsx", workbook({ Maktab: ["Nomi|Школа № 5", `Manzil|${ADDRESS}`] })],
])("%s is read as the school (%#)", async (name, content) => {
	expect(await readFiles({ [name]: content })).toMatchObject({ school: [ROW], refusals: "", doubts: "" })
})

test("a form may give the name alone, but a misspelt heading is never taken for one", async () => {
	const read = (content) => readFiles({ "school.csv": content })
	expect((await read("name,Школа № 5")).school).toMatchObject([{ schoolName: ROW.schoolName }])
	expect(await read(`name,adress\nШкола № 5,${ADDRESS}`)).toMatchObject({
		school: [{ schoolName: ROW.schoolName }],
		doubts: expect.stringContaining('"adress"'),
	})
})

test.each([
	["Школа 5, ученики.csv", "ФИО;Класс;Адрес\nАзимова Лола;7-A;Ташкент"],
	["school 7-A.csv", "name,address\nАзимова Лола,Toshkent"],
	["school.xlsx", workbook({ "7-A": ["name|address", "Азимова Лола|Toshkent"], "Our school": ["Read me"] })],
	["ученики.xlsx", workbook({ Школа: ["ФИО|Класс|Адрес", "Азимова Лола|7-A|Ташкент"] })],
])("a class list that only mentions the school stays one: %s", async (name, content) => {
	expect(await readFiles({ [name]: content })).toMatchObject({
		school: [],
		students: [{ name: "Азимова Лола", class: "7-A" }],
		refusals: "",
	})
})
