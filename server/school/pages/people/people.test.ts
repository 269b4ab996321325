import { expect, test } from "vitest"
import { lessonsOn, loadFiles } from "../../../testing/actions"
import { sampleOffice } from "../../../testing/eachTest"
import { staysOf } from "../../classes/enrolments"

const [LIST, NEW_STUDENT, NEW_TEACHER] = ["", "/new-student", "/new-teacher"].map(
	(end) => `/office/people${end}`,
)

async function atPageOf(username: string) {
	const { world, clerk } = await sampleOffice()
	const { id } = world.user(username)
	const url = `${LIST}/person/${id}`
	return {
		world,
		clerk,
		url,
		send: (form, values?) => clerk.submit(url, `${url}/${form}`, values),
		stays: () => staysOf(world.school.db, id),
		listed: async (query) =>
			(await clerk.open(`${LIST}?${new URLSearchParams(query)}`)).rows.map((row) => row[2]),
	}
}

async function signInFromSlip(world, clerk, page) {
	const slip = await clerk.open(page.$("a[href*='/slips/']").attr("href"))
	const [username, password] = slip.texts("code")
	const { status } = await world
		.clientFor()
		.post("/auth/login", { username, password, deviceName: "Phone", platform: "web" })
	return { username, status }
}

test("people are found by part of a name and listed by class, and leavers only when asked for", async () => {
	const { world, listed, stays } = await atPageOf("s0706")
	const among = stays()[0].classGroupId
	expect(await listed({ name: "RA'NO" })).toEqual(["s0702"])
	expect(await listed({ name: "алена" })).toEqual(["t.art"])
	expect(await listed({ among })).toEqual(["s0705", "s0706"])
	expect(await listed({ among: "teachers" })).toHaveLength(5)

	await loadFiles(world, { "students.csv": "username,name,class,until\ns0706,Пак Виктория,7-B,2027-01-12" })
	expect(await listed({ among })).toEqual(["s0705"])
	expect(await listed({})).not.toContain("s0706")
	expect(await listed({ among: "leavers" })).toEqual(["s0706"])
	expect(await listed({ name: "Pak" })).toEqual(["s0706"])
})

test("an empty school says where to begin", async () => {
	const { clerk } = await sampleOffice({ sheets: null })
	expect((await clerk.open(LIST)).text).toContain("There is nobody here yet")
	expect((await clerk.open(NEW_STUDENT)).text).toContain("There is no class to join yet")
	expect((await clerk.open(`${LIST}/person/nobody`)).status).toBe(404)
})

test("a student is added once however often the form is sent, and their slip signs in", async () => {
	const { world, clerk, listed } = await atPageOf("s0701")
	const form = await clerk.open(NEW_STUDENT)
	const send = () => clerk.submit(form, NEW_STUDENT, { name: "G'ofurova Lola", class: "7-A", groups: "eng2" })
	const [page] = await Promise.all([send(), send()])
	expect(world.record()).toContain("G‘ofurova Lola is added to 7-A from 18 January 2027.")
	expect(await listed({ name: "gofur" })).toEqual(["gofurova.lola"])
	expect(await signInFromSlip(world, clerk, page)).toEqual({ username: "gofurova.lola", status: 200 })
	expect((await lessonsOn(await world.as("gofurova.lola")))[1].group).toBe("eng2")
})

test("a namesake is added only once the clerk says that they are someone else", async () => {
	const { clerk, listed, stays } = await atPageOf("s0701")
	const before = stays()
	const asked = await clerk.submit(NEW_STUDENT, NEW_STUDENT, {
		name: "Aliyev Jasur",
		class: "7-A",
		groups: "eng2",
	})
	expect(asked.errors.isSomeoneElse).toContain("Aliyev Jasur (s0701, 7-A)")
	await clerk.submit(asked, NEW_STUDENT, { isSomeoneElse: "on" })
	expect(await listed({ name: "jasur" })).toEqual(["aliyev.jasur", "s0701"])
	expect(stays()).toEqual(before)
})

test("two groups that meet at once come back beside the groups, as they were ticked", async () => {
	const { clerk } = await sampleOffice()
	const page = await clerk.submit(NEW_STUDENT, NEW_STUDENT, {
		name: "Azimova Lola",
		class: "7-A",
		groups: ["eng1", "eng2"],
	})
	expect(Object.keys(page.errors)).toEqual(["groups"])
	expect(page.$("[name=name]").val()).toBe("Azimova Lola")
	expect(page.$("[name=groups]:checked")).toHaveLength(2)
})

test("a teacher is added with a slip, and a name stays text", async () => {
	const { world, clerk } = await sampleOffice()
	const page = await clerk.submit(NEW_TEACHER, NEW_TEACHER, { name: "Karimov Olim <i>", locale: "ru" })
	expect(await signInFromSlip(world, clerk, page)).toEqual({ username: "karimov.olim", status: 200 })
	expect((await clerk.open(page.$("a[href*='/person/']").attr("href"))).title).toBe("Karimov Olim <i>")
})

test("a name is corrected once confirmed, and leaves a leaver's stays alone; another person's is refused", async () => {
	const { world, clerk, send, stays } = await atPageOf("s0706")
	const before = stays()
	expect((await send("details", { name: "Азимова Лола" })).errors.name).toContain(
		"does not look like a correction",
	)
	const preview = await send("details", { name: "Пак Виктория Олеговна" })
	expect(world.user("s0706").displayName).toBe("Пак Виктория")
	await clerk.confirm(preview)
	expect(world.user("s0706")).toMatchObject({ displayName: "Пак Виктория Олеговна", locale: "ru" })
	expect(stays()).toEqual(before)
})

test("a username is changed, but not to a taken one", async () => {
	const { world, send } = await atPageOf("t.art")
	expect(Object.keys((await send("username", { username: "t.math" })).errors)).toEqual(["username"])
	await send("username", { username: "Kim.Alyona" })
	expect(world.user("kim.alyona").displayName).toBe("Ким Алёна")
})

test("a move is made, redated and taken back, and one to the same place is refused", async () => {
	const { world, clerk, url, send } = await atPageOf("s0701")
	const student = await world.as("s0701")
	const classOn = async (date) => (await lessonsOn(student, date))[0].className
	expect((await send("move")).errors.class).toContain("already in 7-A")

	await send("move", { class: "7-B", groups: [] })
	expect([await classOn("2027-01-18"), await classOn("2027-01-19")]).toEqual(["7-A", "7-B"])
	expect((await send("first-day", { from: "2026-01-25" })).errors.from).toContain("same school year")
	await send("first-day", { from: "2027-01-25" })
	expect([await classOn("2027-01-23"), await classOn("2027-01-25")]).toEqual(["7-A", "7-B"])

	await send("undo-move")
	expect(await classOn("2027-01-25")).toBe("7-A")
	expect((await clerk.open(url)).rows.slice(1)).toEqual([["7-A (eng1)", "2 September 2026", "—"]])
})

test("a last day on the eve of a move ends the student, once the lost place is confirmed", async () => {
	const { world, clerk, send, stays } = await atPageOf("s0701")
	await send("move", { class: "7-B", groups: [] })
	await clerk.confirm(await send("end", { until: "2027-01-18" }))
	expect(world.user("s0701").activeUntil).toBe("2027-01-18")
	expect(stays().at(-1)).toMatchObject({ className: "7-A", until: "2027-01-18" })
})

test("a student is moved into next year's class, and a last day on its eve is not silently ignored", async () => {
	const { world, send, stays } = await atPageOf("s0701")
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,q1,2027-09-02,2027-11-03",
		"classes.csv": "year,class,shift\n2027,8-A,1",
	})
	expect((await send("move", { class: "8-A", from: "2027-09-02" })).text).toContain("Move each to a class")
	expect(stays().map(({ className }) => className)).toEqual(["7-A", "8-A"])
	expect((await send("end", { until: "2027-09-01" })).errors.until).toContain("joins 8-A on the next day")
})

test.each(["s0701", "t.art"])("%s leaves, and the leaving is taken back", async (username) => {
	const { world, clerk, url, send, stays } = await atPageOf(username)
	const [phone, before, stale] = [await world.as(username), stays(), await clerk.open(url)]
	const preview = await send("end", { until: "2027-01-15" })
	expect((await phone.get("/me")).status).toBe(200)
	await clerk.confirm(preview)
	expect((await phone.get("/me")).status).toBe(401)
	expect((await clerk.submit(stale, `${url}/reset`, { agreed: "on" })).errors.form).toContain(
		"account is closed",
	)

	await clerk.confirm(await send("undo-end"))
	expect(world.user(username).activeUntil).toBeNull()
	expect(stays()).toEqual(before)
})

test("a leaver is enrolled again, and the time away stays a gap", async () => {
	const { world, clerk, send, stays } = await atPageOf("s0706")
	await loadFiles(world, { "students.csv": "username,name,class,until\ns0706,Пак Виктория,7-B,2026-12-01" })
	const asked = await clerk.submit(NEW_STUDENT, NEW_STUDENT, { name: "Pak Viktoriya", class: "7-B" })
	expect(asked.errors.isSomeoneElse).toContain("left on 1 December 2026")
	await clerk.confirm(await send("move"))
	expect(stays()).toMatchObject([{ until: "2026-12-01" }, { from: "2027-01-19", until: null }])
})

test("a reset signs out the devices and gives a slip, and the record holds no password", async () => {
	const { world, clerk, url, send } = await atPageOf("s0701")
	const phone = await world.as("s0701")
	expect((await clerk.open(url)).rows[0]).toEqual(["Test phone", "18 January, 08:40"])
	expect((await send("reset")).errors).toEqual({ agreed: "Tick the box first." })
	expect((await phone.get("/me")).status).toBe(200)

	const page = await send("reset", { agreed: "on" })
	expect((await phone.get("/me")).status).toBe(401)
	expect(await signInFromSlip(world, clerk, page)).toEqual({ username: "s0701", status: 200 })
	expect(world.record().at(-1)).toBe(
		"Aliyev Jasur (s0701) has a new password, and every device is signed out.",
	)
})

test("a student's page leads to their invoices, and a teacher's to none", async () => {
	const { world, clerk, url } = await atPageOf("s0706")
	const linkOn = async (page) => (await clerk.open(page)).$("main a:contains(Invoices)").attr("href")
	expect((await clerk.open(await linkOn(url))).text).toMatch(/Пак Виктория.*All invoices/)
	expect(await linkOn(`${LIST}/person/${world.user("t.art").id}`)).toBeUndefined()
})
