import { mkdirSync, utimesSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { DAY, HOUR } from "@school-diary/core"
import { expect, onTestFinished, test, vi } from "vitest"
import { backUp } from "../../../plumbing/folder/backup"
import { runCommand } from "../../../testing/commandLine"
import { sampleOffice, scratchFolder } from "../../../testing/eachTest"
import { addToRecord } from "../../office/clerks/record"
import { say } from "../../office/texts/record"
import { PATHS } from "../messages/paths"
import { NEW_TEACHER, RESET, urlFor } from "../people/paths"
import { SECTIONS } from "../sections"

test("the first page tells of the last good backup, and of one that is missing, old or failed", async () => {
	const { world, clerk } = await sampleOffice()
	const text = async () => (await clerk.open("/office")).text
	expect(await text()).toContain("The school has no backup yet")

	const file = join(world.data, "backups", "school-2027-01-18.sqlite")
	const dateIt = (ago) => utimesSync(file, new Date(), new Date(world.school.clock() - ago))
	mkdirSync(join(world.data, "backups"), { recursive: true })
	backUp(world.data, file)
	dateIt(8 * HOUR)
	expect(await text()).toContain("State Working Last good backup 18 January 2027, 00:40")
	expect(await text()).not.toContain("no backup")

	dateIt(2 * DAY)
	expect(await text()).toMatch(/Needs attention There has been no backup for more than a day.*Needs help/)
	world.school.events.emit("backup", new Error("/secret/path"))
	expect(await text()).toContain("Needs attention Today’s backup failed")
})

test("the sections' lines stand most urgent first, and a section that fails hides no other", async () => {
	const { clerk } = await sampleOffice({ sheets: null })
	const [, one, other] = SECTIONS
	const own = [one.attention, other.attention]
	onTestFinished(() => void ([one.attention, other.attention] = own))
	one.attention = () => [{ text: "Can wait" }, { text: "Cannot wait", tone: "alert", url: "/office/record" }]
	other.attention = () => Promise.reject(new Error("broken"))
	const page = await clerk.open("/office")
	const lines = page.texts(".attention li")
	expect(lines.slice(0, 2)).toEqual([
		"Cannot wait",
		"The section “People” could not be checked. Open it to see.",
	])
	expect(lines).toContain("Can wait")
	expect(page.$(".attention a").attr("href")).toBe("/office/record")
})

test("the first page finds replies and refunds without reading every message, thread or payment", async () => {
	const { world, clerk } = await sampleOffice()
	const { $client } = world.school.db
	const prepare = vi.spyOn($client, "prepare")
	await clerk.open("/office")
	const scans = prepare.mock.calls
		.filter(([query]) => /refund_due|dismissed_up_to/.test(query))
		.flatMap(([query]) => $client.prepare(`explain query plan ${query}`).all())
		.map(({ detail }) => detail)
		.filter((step) => step.startsWith("SCAN") && step !== "SCAN said")
	expect(scans).toEqual([
		expect.stringContaining("INDEX refunds_due"),
		expect.stringContaining("INDEX office_messages"),
	])
})

test("the record is paged newest first, and found by name, clerk and date", async () => {
	const { world, clerk } = await sampleOffice({ sheets: null })
	const add = (who, name) => addToRecord(world.school, who, say.passwordReset({ name, username: "s1" }))
	const found = async (query) =>
		(await clerk.open(`/office/record?${new URLSearchParams(query)}`))
			.texts(".record .written")
			.map((line) => line.split(" (")[0])
	expect((await clerk.open("/office/record")).text).toContain("Nothing has been changed yet")
	world.advance(-DAY)
	add("lola", "G‘ulomov <b>")
	add(null, "Ёлкина [*]")
	world.advance(DAY)
	for (let index = 0; index < 50; index++) add("clerk", `Pupil ${index}`)

	expect((await found({}))[0]).toBe("Pupil 49")
	for (const query of [{ page: "2" }, { page: "9" }, { until: "2027-01-17" }])
		expect(await found(query)).toEqual(["Ёлкина [*]", "G‘ulomov <b>"])
	for (const query of [{ text: "g'ULOM" }, { who: "lola" }])
		expect(await found(query)).toEqual(["G‘ulomov <b>"])
	for (const query of [{ text: "елкин" }, { text: "[*]" }, { who: "-" }])
		expect(await found(query)).toEqual(["Ёлкина [*]"])
	expect(await found({ from: "2027-01-18", who: "lola" })).toEqual([])
	expect(await found({ until: "9999-12-31" })).toHaveLength(50)
})

test("commands that change the school are recorded, and those that change nothing are not", async () => {
	const { world, clerk } = await sampleOffice()
	const command = (...words) => runCommand(...words, "--data", world.data)
	const sheet = join(scratchFolder(), "teachers.csv")
	writeFileSync(sheet, "username,name\nt.new,New Teacher")
	await command("import", sheet, "--dry-run")
	await command("import", sheet)
	await command("import", sheet)
	const { stdout } = await command("reset-password", "s0701")
	await command("message", "s0701", "--subject", "Certificate", "--body", "Text")
	await command("announce", "--title", "Trip", "--body", "Text")
	expect(world.record()).toEqual([
		"Sheets were loaded.",
		"Aliyev Jasur (s0701) got a new password.",
		"The message “Certificate” was sent to s0701.",
		"The announcement “Trip” was published for the whole school.",
	])
	expect((await clerk.open("/office/record")).texts("details")[0]).toMatch(/teachers: 1 added .*New Teacher/)
	expect(world.school.db.$client.serialize().includes(/is (\w+)/.exec(stdout)[1])).toBe(false)
})

test("a change whose line of the record cannot be stored is not stored either", async () => {
	const { world, clerk } = await sampleOffice()
	const { $client } = world.school.db
	const person = world.user("s0701")
	const [board, write, hire] = [PATHS.announce, PATHS.write, NEW_TEACHER]
	const change = async () => {
		await clerk.submit(board, board, { to: "school", title: "Trip", body: "Text" })
		await clerk.submit(`${write}?name=aliyev`, write, { subject: "Photos", body: "Text" })
		await clerk.submit(hire, hire, { name: "Yangi Ustoz" })
		await clerk.submit(urlFor(person), urlFor(person, RESET), { agreed: "on" })
		await runCommand("announce", "--title", "Fair", "--body", "Text", "--data", world.data)
	}
	const held = () =>
		["announcements", "messages", "users"].map((table) => $client.prepare(`select * from ${table}`).all())
	const before = held()

	$client.exec("create trigger fail before insert on office_record begin select raise(abort, 'disk'); end")
	await change()
	expect(held()).toEqual(before)
	$client.exec("drop trigger fail")
	await change()
	expect(world.record()).toHaveLength(5)
})
