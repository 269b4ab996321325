import { randomUUID } from "node:crypto"
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { addDays, mondayOf, schoolDate } from "@school-diary/core"
import { expect, onTestFinished, test, vi } from "vitest"
import { lastGoodBackup } from "../../plumbing/folder/dailyBackups"
import { toCsv } from "../../school/office/spreadsheet"
import { openSocket } from "../../testing/actions"
import { runCommand, startCommand } from "../../testing/commandLine"
import { scratchFolder } from "../../testing/eachTest"
import { SAMPLE_SHEETS } from "../../testing/sampleSchool"
import { Dice } from "../demo/random"
import { madeUpSheets } from "../demo/sheets"

async function serve(data) {
	const running = await startCommand(["serve", "--data", data, "--rate-limit", "1000000"])
	onTestFinished(() => void running.stop("SIGKILL"))
	const call = async (path, token, method = "GET", body?) => {
		const headers = { authorization: `Bearer ${token}`, ...(body && { "content-type": "application/json" }) }
		return (await fetch(running.url + path, { method, headers, body: JSON.stringify(body) })).json()
	}
	const signIn = async (username, password) =>
		(await call("/auth/login", "", "POST", { username, password, deviceName: "Phone", platform: "ios" }))
			.token
	return { ...running, call, signIn }
}

test("the office's commands reach a running server's phones, and SIGTERM ends it cleanly", async () => {
	const [data, out] = [join(scratchFolder(), "data"), scratchFolder()]
	const office = (...words) => runCommand(...words, "--data", data)
	expect((await office("import", SAMPLE_SHEETS, "--dry-run")).stdout).toContain("students: 6 added")
	expect(existsSync(data)).toBe(false)
	const [list] = /\S+\.csv/.exec((await office("import", SAMPLE_SHEETS)).stdout)
	const server = await serve(data)
	const token = await server.signIn("s0701", /^s0701,(\w+)/m.exec(readFileSync(list, "utf8"))[1])
	const { events, closed } = await openSocket(server.url, token)

	await office("message", "s0701", "--subject", "Certificate", "--body", "Please bring it")
	await vi.waitFor(() => expect(events).toContain("message.new"), 2000)
	const [{ id }] = (await server.call("/threads", token)).threads
	await server.call(`/threads/${id}/messages`, token, "POST", {
		clientId: randomUUID(),
		body: "We\u001b[2J will",
	})
	expect((await office("replies")).stdout).toContain("Aliyev Jasur (s0701): Certificate\n    We [2J will")

	for (const words of [
		["announce", "--title", "A", "--body", "B"],
		["backup", join(out, "copy")],
		["export", "payments", join(out, "p.csv")],
		["export", "history", join(out, "h.xlsx"), "--class", "7a"],
	]) {
		expect(await office(...words)).toMatchObject({ code: 0, stderr: "" })
	}
	const password = /is (\w+)/.exec((await office("reset-password", "s0701")).stdout)[1]
	expect(await closed).toBe(4401)
	await openSocket(server.url, await server.signIn("s0701", password))

	await vi.waitUntil(() => lastGoodBackup(data), 20_000)
	const paths = [".", ...readdirSync(data, { recursive: true })]
	expect(paths.filter((path) => statSync(join(data, path)).mode & 0o077)).toEqual([])
	expect(paths.filter((path) => path.startsWith("backups/"))).toHaveLength(1)
	expect(await server.stop()).toBe(0)
	expect(existsSync(join(data, "school.sqlite-wal"))).toBe(false)
})

test.each([
	[["backup", "copy"], "There is no school in"],
	[["import", "missing.csv"], "missing.csv: "],
	[["restore", "missing"], "There is no file missing"],
	[["serve", "--port", "99999"], "from 0 to 65535"],
])("%j fails and names its cause", async (words, cause) => {
	expect(await runCommand(...words, "--data", scratchFolder())).toMatchObject({
		code: 1,
		stderr: expect.stringContaining(cause),
	})
})

test(
	"killed in mid-write 50 times, the server keeps every acknowledged log, whole",
	{ timeout: 900_000 },
	async () => {
		const [sheets, data] = [scratchFolder(), scratchFolder()]
		const dice = new Dice(50)
		const today = schoolDate(Date.now())
		for (const { sheet, rows } of madeUpSheets(
			{ today, quarterIndex: 0, weeksGone: 1, classes: 4, classSize: 30, password: "long-secret" },
			dice,
		))
			writeFileSync(join(sheets, `${sheet}.csv`), toCsv(rows))
		await runCommand("import", sheets, "--data", data)

		let server = await serve(data)
		const token = await server.signIn("t.math", "long-secret")
		const logs = (await server.call(`/diary?date=${addDays(mondayOf(today), -7)}`, token)).lessons.map(
			({ id }) => ({ path: `/lessons/${id}/log`, acknowledged: 0 }),
		)

		/** Each save writes its own version number into the topic and all thirty comments. */
		async function saveNext(log, { version, roster }) {
			const text = String(version + 1)
			const entries = roster.map(({ id }) => ({
				studentId: id,
				attendance: "present",
				grade: 2 + (version % 4),
				comment: text,
				editedAt: "2099-01-01T00:00:00Z",
			}))
			const saved = await server.call(log.path, token, "PUT", {
				clientId: randomUUID(),
				baseVersion: version,
				topic: text,
				entries,
			})
			log.acknowledged = saved.version
			return saved
		}

		for (let kill = 0; kill < 50; kill++) {
			const firsts = await Promise.all(
				logs.map(async (log) => saveNext(log, await server.call(log.path, token))),
			)
			const writers = Promise.allSettled(
				logs.map(async (log, index) => {
					for (let held = firsts[index]; ;) held = await saveNext(log, held)
				}),
			)
			await sleep(dice.between(1, 40))
			await server.stop("SIGKILL")
			await writers

			server = await serve(data)
			for (const log of logs) {
				const { version, topic, entries } = await server.call(log.path, token)
				expect([log.acknowledged, log.acknowledged + 1]).toContain(version)
				expect([topic, ...entries.map((entry) => entry.comment)]).toEqual(Array(31).fill(String(version)))
			}
		}
		expect(Math.min(...logs.map((log) => log.acknowledged))).toBeGreaterThanOrEqual(50)
	},
)
