import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

const CONFIRM = { confirm: true }
const students = (...rows) => ({ "students.csv": ["username,name,class,until", ...rows].join("\n") })
const teachers = (...rows) => ({ "teachers.csv": ["username,name,until", ...rows].join("\n") })
const withLastDay = {
	s0701: (until) => students(`s0701,Aliyev Jasur,7-A,${until}`),
	"t.art": (until) => teachers(`t.art,Ким Алёна,${until}`),
}

test("another person's name under a taken username is refused even if confirmed, naming both", async () => {
	const world = await sampleSchool({ now: "2027-03-10T04:00:00Z" })
	for (const [files, both] of [
		[students("s0701,Karimova Lola,7-B,"), /Aliyev Jasur.*Karimova Lola/],
		[students("s0701,Aliyev Bobur,7-A,"), /Aliyev Jasur.*Aliyev Bobur/],
		[students("s0701,Алиева Малика,7-A,"), /Aliyev Jasur.*Алиева Малика/],
		[students("s0706,Valiyev Umid,7-B,"), /Пак Виктория, who left on 2027-03-05.*Valiyev Umid/],
		[students("t.art,Valiyev Umid,7-B,"), /teacher, Ким Алёна.*Valiyev Umid/],
		[teachers("t.art,Ким Сергей,"), /Ким Алёна.*Ким Сергей/],
	])
		await expect(loadFiles(world, files, CONFIRM)).rejects.toThrow(both)
})

test("a corrected name needs confirming, and keeps the account", async () => {
	const world = await sampleSchool()
	for (const [username, name, files] of [
		["s0701", "Алиев Жасур", students("s0701,Алиев Жасур,7-A,")],
		["t.math", "Karimova Dilnoza", teachers("t.math,Karimova Dilnoza,")],
	]) {
		const phone = await world.as(username)
		await expect(loadFiles(world, files)).rejects.toThrow(
			`from ${world.user(username).displayName} to ${name}`,
		)
		await loadFiles(world, files, CONFIRM)
		expect((await phone.get("/me")).body.displayName).toBe(name)
	}
})

test.each([
	["s0701", "2027-01-15", ""],
	["s0701", "2027-01-20", ""],
	["s0701", "2027-01-18", "2027-05-25"],
	["t.art", "2027-01-20", ""],
])("%s, who left on %s, returns only if confirmed, and to no old device", async (username, until, later) => {
	const world = await sampleSchool()
	const phone = await world.as(username)
	await loadFiles(world, withLastDay[username](until))
	world.advance(5 * DAY)
	await expect(loadFiles(world, withLastDay[username](later))).rejects.toThrow("makes them active again")
	await loadFiles(world, withLastDay[username](later), CONFIRM)
	expect(await phone.get("/me")).toMatchObject({ status: 401, body: { code: "revoked" } })
	const request = { username, password: world.passwordOf(username), deviceName: "Phone", platform: "ios" }
	expect((await world.clientFor().post("/auth/login", request)).status).toBe(200)
})

test("a last day taken back before it comes needs confirming, and signs nobody out", async () => {
	const world = await sampleSchool()
	const phone = await world.as("s0706")
	await expect(loadFiles(world, students("s0706,Пак Виктория,7-B,"))).rejects.toThrow("is 2027-03-05")
	await loadFiles(world, students("s0706,Пак Виктория,7-B,"), CONFIRM)
	world.advance(60 * DAY)
	expect((await phone.get("/me")).status).toBe(200)
})

test("a move in a sheet with no until column keeps a last day", async () => {
	const world = await sampleSchool()
	await loadFiles(world, { "students.csv": "username,name,class\ns0706,Пак Виктория,7-A" })
	expect(world.user("s0706").activeUntil).toBe("2027-03-05")
})

test("each sheet finds a teacher by name, or by surname and initial", async () => {
	const world = await sampleSchool()
	await loadFiles(world, {
		"teachers.csv": "name\nUmarov Sherzod",
		"classes.csv": "class,shift,homeroom\n7-B,2,Umarov Sh.",
		"timetable.csv":
			"class,weekday,period,subject,teacher\n7-B,Tue,1,Art,А. Ким\n7-B,Tue,2,Art,G'aniyeva\n7-B,Tue,3,Art,t.art",
		"substitutions.csv": "date,class,period,teacher\n2027-01-19,7-B,3,Рахимова Дильноза",
	})
	const day = await lessonsOn(await world.as("s0705"), "2027-01-19")
	expect(day.map((lesson) => lesson.teacherName)).toEqual([
		"Ким Алёна",
		"G‘aniyeva Malika",
		"Rahimova Dilnoza",
	])
	expect((await (await world.as("umarov.sherzod")).get("/me")).body.homeroomOfId).toBe(day[0].classGroupId)
})

test("a name that fits two teachers is refused with both, until one has left", async () => {
	const world = await sampleSchool()
	await loadFiles(world, teachers("t.two,Rahimova Dildora,2027-01-20"))
	const homeroom = { "classes.csv": "class,shift,homeroom\n7-A,1,Rahimova D." }
	await expect(loadFiles(world, homeroom)).rejects.toThrow(
		"Rahimova Dilnoza (t.math), Rahimova Dildora (t.two)",
	)
	world.advance(5 * DAY)
	expect((await loadFiles(world, homeroom)).tally.size).toBe(0)
})
