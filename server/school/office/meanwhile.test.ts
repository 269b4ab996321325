import { readdirSync } from "node:fs"
import { basename, join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, onTestFinished, test } from "vitest"
import { lessonsOn, loadFiles, logLesson, syncAll } from "../../testing/actions"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { createPayment, reserve } from "../tuition/ledger"
import { invoices } from "../tuition/tables"
import { holdPasswordFiles, settlePasswordFiles } from "./slips/files"

const NEW_TEACHER = { "teachers.csv": "username,name\nt.new,Yangi Ustoz" }
const bill = (amount: number) => ({
	"invoices.csv": `number,username,title,amount,due\nN1,s0701,Fee,${amount},2027-02-01`,
})

/** Imports, with `act` between each of the first trials and its commit. */
async function loadAround(world, files, act, times = 1) {
	let trials = 0
	const write = async (job) => {
		if (trials++ < times) await act(trials)
		return world.school.write(job)
	}
	return { ...(await loadFiles({ school: { ...world.school, write } }, files, { confirm: true })), trials }
}

test("a dry, refused, unconfirmed or idle import ends while another program holds the write lock", async () => {
	const file = join(scratchFolder(), "school.sqlite")
	const world = await sampleSchool({ file })
	await loadFiles(world, bill(1000))
	const other = new Sqlite(file).exec("begin immediate")
	onTestFinished(() => void other.close())

	expect((await loadFiles(world, NEW_TEACHER, { dryRun: true })).report.outcome).toBe("previewed")
	await expect(loadFiles(world, { ...NEW_TEACHER, "days-off.csv": "date\nsoon" })).rejects.toThrow(
		"not a date",
	)
	await expect(loadFiles(world, bill(2000))).rejects.toMatchObject({ report: { outcome: "unconfirmed" } })
	expect((await loadFiles(world, bill(1000))).tally.size).toBe(0)
})

test("a save that the import leaves alone costs no second trial, and phones hear of both", async () => {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	let cursor
	const { trials } = await loadAround(world, bill(1000), async () => {
		await logLesson(world, teacher, "2027-01-18", { s0701: 5 }, { homework: "Page 9" })
		cursor = (await syncAll(student)).cursor
	})
	const { views } = await syncAll(student, cursor)
	expect(trials).toBe(1)
	expect(views["invoices:"].invoices.map(({ title }) => title)).toContain("Fee")
	expect(views["feed:"].notifications.slice(0, 2).map(({ type }) => type)).toEqual(["invoice", "homework"])
})

test("a lesson that is taught meanwhile outlasts a day off", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	const { notes } = await loadAround(world, { "days-off.csv": "date\n2027-01-18" }, () =>
		logLesson(world, teacher, "2027-01-18", { s0701: 5 }),
	)
	expect(notes.join()).toContain("is already logged")
	expect((await lessonsOn(teacher))[0]).toMatchObject({ className: "7-A", cancelled: false })
})

test("a lesson that its teacher removes meanwhile is not given to a substitute", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	const [{ classGroupId, subjectId, date }] = await lessonsOn(teacher)
	const added = { clientId: crypto.randomUUID(), classGroupId, subjectId, date, period: 4, room: "1" }
	const { id } = (await teacher.post("/lessons", added)).body
	const cover = { "substitutions.csv": `date,class,period,teacher\n${date},7-A,4,t.art` }
	expect((await loadFiles(world, cover, { dryRun: true })).tally.size).toBe(1)
	expect((await loadAround(world, cover, () => teacher.delete(`/lessons/${id}`))).tally.size).toBe(0)
})

test("a student who is graded while being moved away keeps that lesson", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	const [{ id }] = await lessonsOn(teacher)
	await loadAround(
		world,
		{ "students.csv": "username,name,class,groups,from\ns0701,Aliyev Jasur,7-B,,2027-01-15" },
		() => logLesson(world, teacher, "2027-01-18", { s0701: 5 }),
	)
	expect((await lessonsOn(await world.as("s0701"))).map((lesson) => lesson.id)).toContain(id)
})

test("an invoice whose payment begins meanwhile is not changed", async () => {
	const world = await sampleSchool()
	const { school } = world
	await loadFiles(world, bill(1000))
	const invoice = school.db.select().from(invoices).all().at(-1)
	const pay = () =>
		school.write(() => reserve(school, createPayment(school, invoice, "providerA"), "1", null))
	await expect(loadAround(world, bill(2000), pay)).rejects.toThrow("being paid")
})

test("an import that is always overtaken gives up, and stores nothing", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	const replan = (turn) => {
		world.advance(1000)
		return logLesson(world, teacher, "2027-01-18", {}, { topic: `Plan ${turn}` })
	}
	await expect(
		loadAround(world, { ...NEW_TEACHER, "days-off.csv": "date\n2027-01-18" }, replan, Infinity),
	).rejects.toThrow("Try again")
	expect(world.user("t.new")).toBeUndefined()
})

test("a preview's fingerprint confirms those changes and no others", async () => {
	const world = await sampleSchool()
	await loadFiles(world, bill(1000))
	const preview = async () =>
		(await loadFiles(world, bill(3000), { dryRun: true }).catch((error) => error)).report
	const confirm = ({ fingerprint }) => loadFiles(world, bill(3000), { confirm: true, fingerprint })
	const outdated = await preview()
	await loadFiles(world, bill(2000), { confirm: true })
	await expect(confirm(outdated)).rejects.toThrow("no longer those of the preview")
	expect((await confirm(await preview())).tally.get("invoices")).toEqual({ changed: 1 })
})

test("slips that a dead run left come out if it had committed, and go if it had not", async () => {
	const world = await sampleSchool()
	const folder = scratchFolder()
	let promised
	const hold = (issued, id) => (promised = holdPasswordFiles(world.school, folder, issued, id))
	const die = (issued, id) => {
		hold(issued, id)
		throw new Error("Killed")
	}
	await expect(loadFiles(world, NEW_TEACHER, { keepPasswords: die })).rejects.toThrow("Killed")
	expect(world.user("t.new")).toBeUndefined()
	await loadFiles(world, NEW_TEACHER, { keepPasswords: hold })
	expect(readdirSync(folder).map((name) => name[0])).toEqual([".", ".", ".", "."])

	expect(await settlePasswordFiles(world.school, folder)).toEqual(promised)
	expect(readdirSync(folder)).toEqual(promised.map((path) => basename(path)))
})

test("a family hears of twelve invoices from one import, and owes them all", async () => {
	const world = await sampleSchool()
	const rows = Array.from({ length: 15 }, (_, index) => `N${index},s0701,Club,1000,2027-02-01`)
	await loadFiles(world, { "invoices.csv": ["number,username,title,amount,due", ...rows].join("\n") })
	const { views } = await syncAll(await world.as("s0701"))
	const clubs = (items) => items.filter((item) => (item.news ?? item).title === "Club").length
	expect([clubs(views["feed:"].notifications), clubs(views["invoices:"].invoices)]).toEqual([12, 15])
})
