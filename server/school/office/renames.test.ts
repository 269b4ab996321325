import { expect, test } from "vitest"
import { lessonsOn, loadFiles, syncAll } from "../../testing/actions"
import { inClass, TIMETABLE_OF_7A } from "../../testing/inClass"
import { usernamesEverUsed } from "../users/users"

const renames = (...rows) => ({ "renames.csv": ["kind,old,new", ...rows].join("\n") })
const withFourthPeriod = (subject, timetable = TIMETABLE_OF_7A) => ({
	"timetable.csv": `${timetable}7-A,Tue,4,${subject},t.art,9,,`,
})
const classesOf = ({ school }) =>
	school.db.$client.prepare("select year || ' ' || name from class_groups order by rowid").pluck().all()

async function loadTwice(world, files) {
	const report = await loadFiles(world, files)
	expect((await loadFiles(world, files, { confirm: true })).tally.size).toBe(0)
	return report
}

test("a renamed subject keeps its id, lessons and grades, and phones and the feed show the new name", async () => {
	const { world, student, lesson, save, averages } = await inClass()
	await save({ s0701: 5 }, { homework: "No. 12" })
	const { cursor } = await syncAll(student)
	await loadTwice(world, renames("subject,matematika,Algebra"))
	const { views } = await syncAll(student, cursor)
	expect(views["day:2027-01-18"].lessons[0]).toMatchObject({
		id: lesson.id,
		subjectId: lesson.subjectId,
		subjectName: "Algebra",
	})
	expect(JSON.stringify(views["feed:"])).toContain('"subjectName":"Algebra"')
	expect(await averages()).toEqual({ Algebra: 5 })
})

test("a subject's letter case can be corrected", async () => {
	const { world, seen } = await inClass()
	await loadTwice(world, renames("предмет,Matematika,MATEMATIKA"))
	expect((await seen()).subjectName).toBe("MATEMATIKA")
})

test("a subject's old name can go to a new subject in the same period, with ids of its own", async () => {
	const { world, student, lesson } = await inClass("2027-01-19")
	const { notes } = await loadTwice(world, {
		...renames("subject,Matematika,Algebra"),
		"timetable.csv": TIMETABLE_OF_7A,
	})
	const [now] = await lessonsOn(student, "2027-01-19")
	expect(now.subjectName).toBe("Matematika")
	expect(now.id).not.toBe(lesson.id)
	expect(now.subjectId).not.toBe(lesson.subjectId)
	expect(notes).toContainEqual(expect.stringContaining("the one that had this name is now Algebra"))
})

test("a renamed class keeps its id and lessons, and its old name can go to a new class", async () => {
	const { world, lesson, seen } = await inClass()
	await loadTwice(world, { ...renames("class,7a,7 d"), "classes.csv": "class,shift\n7-A,1\n7-D,1" })
	expect(await seen()).toMatchObject({ className: "7-D", classGroupId: lesson.classGroupId })
	expect(classesOf(world)).toEqual(["2026 7-D", "2026 7-B", "2026 7-A"])
})

test("a class is renamed in the running year, or else in the later year that has it", async () => {
	const { world } = await inClass()
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,1,2027-09-02,2027-11-03",
		"classes.csv": "year,class,shift\n2027,7-A,1\n2027,8-Z,1",
	})
	await loadTwice(world, renames("class,7-A,7-D", "class,8-Z,8-A"))
	expect(classesOf(world)).toEqual(["2026 7-D", "2026 7-B", "2027 7-A", "2027 8-A"])
})

test("a renamed account keeps its phones and password, and its old username can go to someone else", async () => {
	const { world, student } = await inClass()
	const { passwords } = await loadTwice(world, {
		...renames("username,s0701,Aliyev.J"),
		"students.csv":
			"username,name,class,groups\naliyev.j,Aliyev Jasur,7-A,eng1\ns0701,Karimov Botir,7-A,eng1",
	})
	const signIn = async (username, password) =>
		(
			await world
				.clientFor()
				.post("/auth/login", { username, password, deviceName: "Phone", platform: "ios" })
		).body.user
	expect(passwords).toMatchObject([{ username: "s0701" }])
	expect((await signIn("aliyev.j", world.passwordOf("s0701"))).id).toBe(student.userId)
	expect((await signIn("s0701", passwords[0].password)).displayName).toBe("Karimov Botir")
	expect(JSON.stringify((await student.get("/me")).body)).toContain("aliyev.j")
})

test("a freed username is known, so that none is made like it", async () => {
	const { world } = await inClass()
	await loadFiles(world, renames("username,s0701,jasur"))
	expect(usernamesEverUsed(world.school.db)).toContain("s0701")
})

test("two classes, or two subjects, swap names in one sheet, and only once", async () => {
	const { world, seen } = await inClass()
	await loadTwice(
		world,
		renames("class,7-A,7-B", "class,7-B,7-A", "subject,English,Matematika", "subject,Matematika,English"),
	)
	expect(await seen()).toMatchObject({ className: "7-B", subjectName: "English" })
})

test("a rename can be taken back and made again, also in a sheet that keeps its earlier rows", async () => {
	const { world, seen } = await inClass()
	const [there, back, further] = ["class,7-A,7-D", "class,7-D,7-A", "class,7-D,7-F"]
	const names = []
	for (const rows of [[there], [back], [there], [there, back], [there, further]]) {
		await loadTwice(world, renames(...rows))
		names.push((await seen()).className)
	}
	expect(names).toEqual(["7-D", "7-A", "7-D", "7-A", "7-F"])
})

test.each([
	["subject,Fizika,Physics", 'column "old": There is no subject "Fizika" to rename.'],
	["class,7-A,7-B", 'column "new": The class 7-B is taken.'],
	["class,7-A,7-В", 'column "new": The class 7-B is taken.'],
	["username,s0701,t.math", 'The username "t.math" is taken.'],
	["username,s0701,aliyev jasur", "no spaces"],
])("the rename %s is refused with its cause", async (row, cause) => {
	const { world } = await inClass()
	await expect(loadFiles(world, renames(row), { confirm: true })).rejects.toThrow(cause)
})

test("a timetable renames nothing, and a subject that looks misspelt is pointed out", async () => {
	const { world, seen } = await inClass()
	const { notes } = await loadFiles(
		world,
		withFourthPeriod("Informatika", TIMETABLE_OF_7A.replaceAll("Matematika", "Matematka")),
	)
	expect((await seen()).subjectName).toBe("Matematika")
	expect(notes.filter((note) => note.includes("looks like"))).toEqual([
		expect.stringContaining('The new subject "Matematka" looks like "Matematika".'),
	])
})
