import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

const students = (...rows) => ({ "students.csv": ["username,name,class", ...rows].join("\n") })
const usernamesOf = ({ passwords }) => passwords.map((slip) => slip.username).sort()

test("people with no username get one, and a second load in any order changes nothing", async () => {
	const world = await sampleSchool()
	const rows = [
		"Азимова Лола Умидовна,7-A",
		"Азимова Лола Бобуровна,7-B",
		"G'ulomov Sardor Anvar o'g'li,7-B",
		"Aliyev Bobur,7-A",
	]
	const files = () => ({
		"students.csv": ["name,class", ...rows].join("\n"),
		"teachers.csv": "name\nЮсупов Ўткир\nКим Алёна",
	})
	expect(usernamesOf(await loadFiles(world, files()))).toEqual([
		"aliyev.bobur",
		"azimova.lola",
		"azimova.lola2",
		"gulomov.sardor",
		"yusupov.otkir",
	])
	rows.reverse()
	world.advance(30 * DAY)
	expect((await loadFiles(world, files())).tally.size).toBe(0)
})

test("a row with no username is refused where it may be someone else, until it is given one", async () => {
	const world = await sampleSchool({ now: "2027-03-10T04:00:00Z" })
	await loadFiles(world, students("twin,O‘rinov Bekzod,7-B"))
	for (const [files, cause] of [
		[students(",Aliyev Jasur,7-B"), "may be Aliyev Jasur (s0701, 7-A)"],
		[students(",Алиев Жасур Анварович,7-A"), "may be Aliyev Jasur (s0701, 7-A)"],
		[students(",Пак Виктория,7-B"), "may be Пак Виктория (s0706, left on 2027-03-05)"],
		[students(",O‘rinov Bekzod,7-B"), "(s0705, 7-B), O‘rinov Bekzod (twin, 7-B)"],
		[students(",Valiyev Umid,7-A", ",Valiyev Umid,7-A"), "Valiyev Umid is also in row"],
		[students(",Aliyev Jasur,7-A", ",Aliyev Jasur,7-A"), "Aliyev Jasur is also in row"],
		[students(",Aliyev Jasur,7-A", "s0701,Aliyev Jasur,7-B"), "Aliyev Jasur is also in row 3"],
		[students(",Valiyev Umid,7-A", ",Valiev Umid,7-B"), "may be Valiev Umid (row 3"],
		[students(",Valiyev Umid,7-A", "n1,Valiyev Umid,7-A"), "may be Valiyev Umid (row 3"],
		[students(",Aliyev Jasur,7-Z"), "There is no class 7-Z"],
		[{ "teachers.csv": "name\nRahimova D." }, "may be Rahimova Dilnoza (t.math)"],
	])
		await expect(loadFiles(world, files, { confirm: true })).rejects.toThrow(cause)
	expect(usernamesOf(await loadFiles(world, students(",Aliyev Jasur,7-A", "n2,Aliyev Jasur,7-B")))).toEqual([
		"n2",
	])
})

test("an old class list does not move a student back", async () => {
	const world = await sampleSchool()
	await loadFiles(world, students("s0701,Aliyev Jasur,7-B"))
	await expect(loadFiles(world, students(",Aliyev Jasur,7-A"))).rejects.toThrow("(s0701, 7-B)")
})

test("a leaver's row with no username can be loaded twice", async () => {
	const world = await sampleSchool()
	const files = { "students.csv": "name,class,until\nAliyev Jasur,7-A,2027-01-15" }
	await loadFiles(world, files)
	expect([world.user("s0701").activeUntil, (await loadFiles(world, files)).tally.size]).toEqual([
		"2027-01-15",
		0,
	])
})

test("a made username is not one that a later row gives by hand", async () => {
	const report = await loadFiles(await sampleSchool(), {
		"teachers.csv": "name\nValiyev Umid",
		...students("valiyev.umid,Karimova Lola,7-B"),
	})
	expect(usernamesOf(report)).toEqual(["valiyev.umid", "valiyev.umid2"])
})

test("a renamed username is never made again, and given by hand it opens a new account", async () => {
	const world = await sampleSchool()
	const rename = (old, now) => loadFiles(world, { "renames.csv": `kind,old,new\nusername,${old},${now}` })
	const { id } = world.user("s0701")
	await rename("s0701", "valiyev.umid")
	await rename("valiyev.umid", "jasur")
	const report = await loadFiles(
		world,
		students(",Valiyev Umid,7-B", "s0701,Karimova Lola,7-B", ",Aliyev Jasur,7-A"),
	)
	expect(usernamesOf(report)).toEqual(["s0701", "valiyev.umid2"])
	expect(world.user("jasur").id).toBe(id)
	expect(world.user("s0701").id).not.toBe(id)
})
