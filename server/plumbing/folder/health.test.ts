import { readdirSync, rmSync, statfsSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test, vi } from "vitest"
import { sendOfficeAnnouncement } from "../../school/office/mail"
import { startCommand } from "../../testing/commandLine"
import { DAMAGE } from "../../testing/damage"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { releasedFolder } from "../../testing/releasedSchool"
import { closeSchool } from "../context"
import { backupsIn } from "../database/upgrade"
import { backUp } from "./backup"
import { lastGoodBackup } from "./dailyBackups"
import { databaseIn, openFolder } from "./dataFolder"

vi.mock("node:fs", async (original) => {
	const fs = await original()
	return { ...fs, statfsSync: vi.fn(fs.statfsSync) }
})

const HEALTHY = { status: 200, body: { ok: true } }
const FULL = { status: 503, body: { code: "disk_full", message: "The disk is full." } }

async function serveAfter(spoil) {
	const data = releasedFolder()
	await closeSchool(openFolder(data))
	rmSync(backupsIn(data), { recursive: true })
	spoil(data)
	const server = await startCommand(["serve", "--data", data])
	onTestFinished(() => server.stop())
	const ask = async () => {
		const reply = await fetch(`${server.url}/health`)
		return { status: reply.status, body: await reply.json() }
	}
	return { data, server, health: () => expect.poll(ask, { timeout: 30_000 }) }
}

test("with no free space /health fails and no backup is begun, until there is room", async () => {
	const [data, out] = [scratchFolder(), scratchFolder()]
	const anyone = (await sampleSchool({ file: databaseIn(data) })).clientFor()
	await statfsSync.withImplementation(
		() => ({ bavail: 3, bsize: 4096 }),
		async () => {
			expect(await anyone.get("/health")).toEqual(FULL)
			expect(() => backUp(data, join(out, "backup"))).toThrow("No backup was made. The disk is full.")
		},
	)
	expect(readdirSync(out)).toEqual([])
	expect(await anyone.get("/health")).toEqual(HEALTHY)
})

test("after a write finds no room, /health fails until one would work", async () => {
	const { school, clientFor } = await sampleSchool()
	expect(await clientFor().get("/health")).toEqual(HEALTHY)
	school.db.$client.exec("vacuum; pragma max_page_count = 1")
	const notice = { title: "Long", body: "я".repeat(9000) }
	await expect(sendOfficeAnnouncement(school, undefined, notice)).rejects.toThrow("full")
	await school.write(() => undefined)
	expect(await clientFor().get("/health")).toEqual(FULL)
	school.db.$client.pragma("max_page_count = 1000000")
	expect(await clientFor().get("/health")).toEqual(HEALTHY)
})

test("a server on a damaged database says so in its log and /health, and keeps no copy of it", async () => {
	const { data, server, health } = await serveAfter((folder) => DAMAGE["a zeroed page"](databaseIn(folder)))
	await health().toEqual({
		status: 503,
		body: { code: "backup_failed", message: "The daily backup failed. The database is damaged." },
	})
	await expect.poll(server.output).toMatch(/"level":50.*damaged.*The daily backup failed/)
	expect(await server.stop()).toBe(0)
	expect(lastGoodBackup(data)).toBeNull()
})

test("a failed backup is tried again, and /health clears once it is made", async () => {
	const { data, health } = await serveAfter((folder) => writeFileSync(backupsIn(folder), ""))
	await health().toEqual({
		status: 503,
		body: { code: "backup_failed", message: expect.not.stringContaining(data) },
	})
	rmSync(backupsIn(data))
	await health().toEqual(HEALTHY)
	expect(lastGoodBackup(data).file).toMatch(/school-[\d-]+\.sqlite$/)
})
