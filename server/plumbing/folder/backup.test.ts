import { spawn } from "node:child_process"
import { once } from "node:events"
import { chmodSync, readdirSync, readFileSync, truncateSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, test, vi } from "vitest"
import { BUILT, runCommand } from "../../testing/commandLine"
import { DAMAGE, valuesIn } from "../../testing/damage"
import { scratchFolder } from "../../testing/eachTest"
import { releasedFolder } from "../../testing/releasedSchool"
import { backUp, restore } from "./backup"
import { databaseIn, openFolder } from "./dataFolder"

function backupFile() {
	const file = join(scratchFolder(), "backup")
	backUp(releasedFolder(), file)
	return file
}

test("neither a backup nor a restore overwrites anything", () => {
	const [folder, file] = [releasedFolder(), backupFile()]
	expect(() => backUp(folder, file)).toThrow("already exists")
	expect(() => restore(file, folder)).toThrow("is not empty")
})

test("a backup leaves an earlier release's database as it is", () => {
	const folder = releasedFolder()
	const before = readFileSync(databaseIn(folder))
	backUp(folder, join(scratchFolder(), "backup"))
	expect(readFileSync(databaseIn(folder)).equals(before)).toBe(true)
})

test.each(Object.entries(DAMAGE))(
	"backing up a school with %s fails, and leaves no file",
	async (_name, damage) => {
		const [data, out] = [releasedFolder(), scratchFolder()]
		damage(databaseIn(data))
		expect(await runCommand("backup", join(out, "backup"), "--data", data)).toEqual({
			code: 1,
			stdout: "",
			stderr: expect.stringMatching(/^No backup was made\. .*(damaged|missing row)/),
		})
		expect(readdirSync(out)).toEqual([])
	},
)

test.each([
	...Object.entries(DAMAGE),
	["its end cut off", (file) => truncateSync(file, 200_000)],
	["a letter in its place", (file) => writeFileSync(file, "a letter")],
	["nothing in it", (file) => writeFileSync(file, "")],
])("a backup with %s is not restored", (_name, damage) => {
	const [file, target] = [backupFile(), scratchFolder()]
	damage(file)
	expect(() => restore(file, target)).toThrow(/was not restored\. .*(damaged|missing row)/)
	expect(readdirSync(target)).toEqual([])
})

test("a restore that was killed midway can be repeated", async () => {
	const [file, target] = [backupFile(), scratchFolder()]
	// Enough rows that the check is still under way when the kill comes.
	new Sqlite(file)
		.exec("insert into changes select a.id, b.no, 1 from lessons a, lessons b where b.no <= 200")
		.close()
	const child = spawn(process.execPath, [BUILT, "restore", file, "--data", target])
	await vi.waitUntil(() => readdirSync(target).length > 0, { interval: 1, timeout: 30_000 })
	child.kill("SIGKILL")
	await once(child, "exit")
	expect(readdirSync(target)).not.toContain("school.sqlite")

	expect(await runCommand("restore", file, "--data", target)).toMatchObject({ code: 0, stderr: "" })
	expect(readdirSync(target)).toEqual(["school.sqlite"])
	expect(valuesIn(databaseIn(target), "select count(*) from users")).toEqual([11])
})

test("a database from a newer release is refused untouched", () => {
	const folder = scratchFolder()
	const file = databaseIn(folder)
	openFolder(folder)
		.db.$client.exec("insert into __drizzle_migrations (hash, created_at) values ('later', 9000000000000)")
		.close()
	const before = readFileSync(file)
	expect(() => openFolder(folder)).toThrow("newer release")
	expect(() => restore(file, scratchFolder())).toThrow("newer release")
	expect(readFileSync(file).equals(before)).toBe(true)
})

test("a folder that all users share is not taken as a data folder", () => {
	const shared = scratchFolder()
	chmodSync(shared, 0o1777)
	expect(() => openFolder(shared)).toThrow("shared with other users")
})
