import { cpSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, test } from "vitest"
import { BUILT, runProgram } from "../../testing/commandLine"
import { DAMAGE, valuesIn } from "../../testing/damage"
import { scratchFolder } from "../../testing/eachTest"
import { RELEASED, releasedFolder } from "../../testing/releasedSchool"
import { databaseIn } from "../folder/dataFolder"
import { backupsIn } from "./upgrade"

/** In the form that drizzle-kit gives a change that SQLite cannot make in place. */
const REBUILD_USERS = [
	"PRAGMA foreign_keys=OFF",
	`create table __new_users (no integer primary key, id text not null unique, username text not null unique, role text,
		display_name text, locale text, password_hash text, active_until text, nickname text default 'none')`,
	`insert into __new_users select no, id, username, role, display_name, locale, password_hash, active_until, 'none' from users`,
	"drop table users",
	"alter table __new_users rename to users",
	"PRAGMA foreign_keys=ON",
]

/** The built command with one more migration. Gives what opens a data folder with it. */
function laterRelease(statements) {
	const home = scratchFolder()
	for (const name of readdirSync(dirname(BUILT)).filter((name) => /^(cli|migrations)/.test(name)))
		cpSync(join(dirname(BUILT), name), join(home, name), { recursive: true })
	writeFileSync(join(home, "package.json"), JSON.stringify({ type: "module" }))
	symlinkSync(join(BUILT, "../../node_modules"), join(home, "node_modules"))
	const journal = join(home, "migrations/meta/_journal.json")
	const { entries } = JSON.parse(readFileSync(journal, "utf8"))
	writeFileSync(
		journal,
		JSON.stringify({ entries: [...entries, { when: entries.at(-1).when + 1, tag: "later" }] }),
	)
	writeFileSync(join(home, "migrations/later.sql"), statements.join(";--> statement-breakpoint\n"))
	return (folder) => runProgram([process.execPath, join(home, "cli.js")], "replies", "--data", folder)
}

async function expectRefusal(open, folder, cause) {
	const before = readFileSync(databaseIn(folder))
	expect(await open(folder)).toMatchObject({ code: 1, stderr: expect.stringMatching(cause) })
	expect(readFileSync(databaseIn(folder)).equals(before)).toBe(true)
}

test("a migration rebuilds `users` in a school with data, once, when four processes open it together", async () => {
	const [open, folder] = [laterRelease(REBUILD_USERS), releasedFolder()]
	const runs = await Promise.all(Array(4).fill(folder).map(open))
	expect(runs).toMatchObject(Array(4).fill({ code: 0, stderr: "" }))
	expect(valuesIn(databaseIn(folder), "select nickname from users")).toEqual(Array(11).fill("none"))
	expect(valuesIn(databaseIn(folder), "pragma foreign_key_check")).toEqual([])
	expect(valuesIn(databaseIn(folder), "select epoch from sync_epoch")).toEqual([RELEASED.epoch])
	expect(readdirSync(backupsIn(folder))).toEqual([expect.stringMatching(/^before-upgrade-.*\.sqlite$/)])
})

test("the backup before an upgrade is in the earlier release's format, and marked", async () => {
	const folder = releasedFolder()
	await laterRelease(REBUILD_USERS)(folder)
	const backup = join(backupsIn(folder), readdirSync(backupsIn(folder))[0])
	for (const query of [
		"select sql from sqlite_schema order by name",
		"select created_at from __drizzle_migrations",
		"select grade from entries",
	])
		expect(valuesIn(backup, query)).toEqual(valuesIn(databaseIn(releasedFolder()), query))
	expect(valuesIn(backup, "select epoch from sync_epoch")).toEqual([])
})

test.each([
	["fails at its end", "insert into nowhere values (1)", /unchanged\. no such table/],
	["leaves rows without their user", "delete from users where username = 's0701'", /missing row of users/],
])("an upgrade that %s changes nothing", async (_name, statement, cause) => {
	const folder = releasedFolder()
	await expectRefusal(laterRelease([...REBUILD_USERS, statement]), folder, cause)
	expect(readdirSync(backupsIn(folder))).toEqual([])
})

test.each([
	["cannot be written", (folder) => writeFileSync(backupsIn(folder), "")],
	["fails its check", (folder) => DAMAGE["one changed byte in an index"](databaseIn(folder))],
])("nothing is migrated when the backup %s", async (_name, spoil) => {
	const folder = releasedFolder()
	spoil(folder)
	await expectRefusal(laterRelease(REBUILD_USERS), folder, /could not be backed up first/)
})

test("nothing is migrated under an earlier release's running server", async () => {
	const [open, folder] = [laterRelease(REBUILD_USERS), releasedFolder()]
	const earlier = new Sqlite(databaseIn(folder)).exec("select 1 from users")
	expect(await open(folder)).toMatchObject({
		code: 1,
		stderr: expect.stringContaining("Stop the running server"),
	})
	earlier.close()
	expect(await open(folder)).toMatchObject({ code: 0 })
})
