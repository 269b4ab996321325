import { expect, test } from "vitest"
import { loadFiles } from "../../../testing/actions"
import { sampleSchool } from "../../../testing/eachTest"
import { workbook } from "../../../testing/officeFiles"
import { schoolRecords } from "../workbooks/schoolRecords"

test("class lists open an account for each student, and change nothing the second time", async () => {
	const world = await sampleSchool()
	const files = {
		"Список учеников.xlsx": workbook({
			"7-A": ["№|ФИО|Дата рождения", "1|Азимова Лола|01.02.2013", "2|Валиев Умид|03.04.2013"],
			"7-B": ["T/r|F.I.Sh.", "1|G‘ulomov Sardor"],
		}),
	}
	const { passwords } = await loadFiles(world, files)
	expect(passwords.map(({ username }) => username).sort()).toEqual([
		"azimova.lola",
		"gulomov.sardor",
		"valiyev.umid",
	])
	expect(await loadFiles(world, files)).toMatchObject({ changes: [], passwords: [] })
})

test("a wall timetable replaces its classes' weeks, and names the substitutions that it strands", async () => {
	const world = await sampleSchool()
	const { notes } = await loadFiles(world, {
		"Расписание.xlsx": workbook({
			Лист1: ["День|Урок|7-A|7-B", "Пн|1|Matematika\nRahimova D.\n204|O‘zbek tili\nG‘aniyeva Malika\n210"],
		}),
	})
	expect(schoolRecords(world.school.db).timetable.filter(({ from }) => from > "2027")).toMatchObject([
		{ class: "7-A", subject: "Matematika", teacher: "t.math", room: "204" },
		{ class: "7-B", subject: "O‘zbek tili", teacher: "t.lang", room: "210" },
	])
	for (const date of ["2027-02-03", "2027-02-04"])
		expect(notes).toContainEqual(expect.stringMatching(`${date}.*stranded`))
})

test("a thousand rows with one unknown class give one message", async () => {
	const rows = Array.from({ length: 1000 }, (_, index) => `n${index},Азимова Лола,9-Z\n`)
	await expect(
		loadFiles(await sampleSchool(), { "students.csv": `username,name,class\n${rows.join("")}` }),
	).rejects.toMatchObject({ problems: [expect.stringMatching(/1000 in all.*no class 9-Z/)] })
})
