import { spawn } from "node:child_process"
import { once } from "node:events"
import { readdirSync, readFileSync, watch, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { BUILT, runCommand } from "../../testing/commandLine"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"

const NEW_TEACHERS = "username,name\nn1,Азимова Лола\nn2,Valiyev Umid"

async function office() {
	const [data, desk] = [scratchFolder(), scratchFolder()]
	const world = await sampleSchool({ file: join(data, "school.sqlite") })
	const wordsFor = (name: string, content: string) => {
		writeFileSync(join(desk, name), content)
		return ["import", join(desk, name), "--data", data]
	}
	const load = (name, content, ...flags) => runCommand(...wordsFor(name, content), ...flags)
	async function expectOneWorkingSet() {
		const files = readdirSync(data).filter((name) => name.includes("passwords"))
		expect(files).toEqual([
			expect.stringMatching(/^passwords.*csv$/),
			expect.stringMatching(/^passwords.*html$/),
		])
		for (const username of ["n1", "n2"]) {
			const [, password] = new RegExp(`^${username},(\\w+)`, "m").exec(
				readFileSync(join(data, files[0]), "utf8"),
			)
			const login = { username, password, deviceName: "Phone", platform: "ios" }
			expect((await world.clientFor().post("/auth/login", login)).status).toBe(200)
		}
	}
	return { data, desk, wordsFor, load, expectOneWorkingSet }
}

test("an unconfirmed import shows old and new, asks for --confirm and fails; with it, it is stored", async () => {
	const { load } = await office()
	const bill = (amount, ...flags) =>
		load("invoices.csv", `number,username,title,amount,due\nN1,s0701,Fee,${amount},2027-02-01`, ...flags)
	await bill(1000)
	const change = "Change: N1, Aliyev Jasur (amount: 1000.00 → 2000.00)"
	const { code, stderr } = await bill(2000)
	expect([code, stderr]).toEqual([1, expect.stringMatching(/Needs confirming.*again with --confirm/s)])
	expect(stderr).toContain(change)
	for (const flags of [["--confirm", "--dry-run"], ["--confirm"]])
		expect(await bill(2000, ...flags)).toMatchObject({ code: 0, stdout: expect.stringContaining(change) })
	expect(await bill(2000)).toMatchObject({ code: 0, stdout: "Nothing changed.\n" })
})

test("in Russian the command prints no English", async () => {
	const { load } = await office()
	const teachers = Array.from({ length: 251 }, (_, index) => `${1000 + index},Азимова Лола`)
	const stored = await load("учителя.csv", ["Логин,ФИО", ...teachers].join("\n"), "--lang", "ru")
	const refused = await load("учителя.csv", "Логин,ФИО\n1000,Валиев Умид\n7000,", "--lang", "ru")
	expect([stored.code, refused.code, stored.stderr]).toEqual([0, 1, expect.stringContaining("250 из 251")])
	const printed = [stored, refused].map(({ stdout, stderr }) => stdout + stderr).join("")
	expect(printed.replace(/\S+\.(csv|html)/g, "").match(/[a-z]{3,}/gi)).toBeNull()
})

test("a cell can neither command the terminal nor pass for a line of the report", async () => {
	const { load } = await office()
	const { stderr } = await load("days-off.csv", 'date\n"x\u001b[2J\u009b\nThe changes are stored.\r\u2028y"')
	expect(stderr).toMatch(/^ {2}.*x.*The changes are stored/m)
	expect(stderr).not.toMatch(/[^\P{Cc}\n]|\u2028/u)
})

test("two commands that import the same students at once leave one set of working slips", async () => {
	const { wordsFor, expectOneWorkingSet } = await office()
	const words = wordsFor("students.csv", "username,name,class\nn1,Азимова Лола,7-A\nn2,Valiyev Umid,7-A")
	const runs = await Promise.all([runCommand(...words), runCommand(...words)])
	expect(runs.map(({ code }) => code)).toEqual([0, 0])
	await expectOneWorkingSet()
})

test("an import that is killed around its commit, and run again, leaves one set of working slips", async () => {
	const { data, wordsFor, expectOneWorkingSet } = await office()
	const words = wordsFor("teachers.csv", NEW_TEACHERS)
	const child = spawn(process.execPath, [BUILT, ...words], { stdio: "ignore" })
	const watcher = watch(data, (_event, name) => name.includes("passwords") && child.kill("SIGKILL"))
	await once(child, "exit")
	watcher.close()
	expect((await runCommand(...words)).code).toBe(0)
	await expectOneWorkingSet()
})

test("a script can preview an import, and store that and nothing else", async () => {
	const { wordsFor, expectOneWorkingSet } = await office()
	const load = async (content, ...options) =>
		JSON.parse((await runCommand(...wordsFor("teachers.csv", content), "--json", ...options)).stdout)
	const preview = await load(NEW_TEACHERS, "--dry-run")
	expect(preview).toMatchObject({ report: { outcome: "previewed" }, passwordFiles: [] })
	const asPreviewed = ["--confirm", "--fingerprint", preview.report.fingerprint]
	expect((await load(`${NEW_TEACHERS}\nn3,Saidov Anvar`, ...asPreviewed)).report.outcome).toBe("refused")
	const { report, passwordFiles } = await load(NEW_TEACHERS, ...asPreviewed)
	expect([report.outcome, passwordFiles.length]).toEqual(["stored", 2])
	await expectOneWorkingSet()
})
