import { randomBytes } from "node:crypto"
import { readdirSync, renameSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { schoolDate, schoolTime } from "@school-diary/core"
import { eq } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { readNameplate } from "../nameplate"
import type { Credentials } from "../newAccounts"
import { toCsv } from "../spreadsheet"
import { imports } from "../tables"
import { slipsPage } from "./page"

const HELD_FILE = /^\.held-([\da-f-]{36})-(passwords-.+)$/

/** Writes passwords as a list and as slips to print, for the owner's eyes only. Returns the two paths, less `prefix`. */
export function writePasswordFiles(
	{ db, clock }: School,
	folder: string,
	issued: Credentials[],
	prefix: string = "",
): string[] {
	const now = clock()
	const stem = `passwords-${schoolDate(now)}-${schoolTime(now).replace(":", "")}-${randomBytes(2).toString("hex")}`
	const list = toCsv([
		["username", "password", "name", "class"],
		...issued.map((one) => [one.username, one.password, one.name, one.className]),
	])
	return Object.entries({ csv: list, html: slipsPage(readNameplate(db), issued) }).map(
		([extension, content]) => {
			const name = `${stem}.${extension}`
			writeFileSync(join(folder, prefix + name), content, { flag: "wx", mode: 0o600, flush: true })
			return join(folder, name)
		},
	)
}

/** Keeps the passwords of an import that is yet to commit, out of sight. Returns the paths that they will have. */
export function holdPasswordFiles(
	school: School,
	folder: string,
	issued: Credentials[],
	importId: string,
): string[] {
	return writePasswordFiles(school, folder, issued, `.held-${importId}-`)
}

/** Brings out the held files of imports that were stored, killed ones too, and removes the others. Returns the former. */
export async function settlePasswordFiles({ db, write }: School, folder: string): Promise<string[]> {
	const held = (): string[][] =>
		readdirSync(folder)
			.map((name) => HELD_FILE.exec(name))
			.filter((match) => match !== null)
	if (held().length === 0) return []
	// While this has the write lock, no import stands between holding its files and its commit.
	return write(() =>
		held().flatMap(([hidden = "", importId = "", name = ""]) => {
			const wasStored = db.select().from(imports).where(eq(imports.id, importId)).get()
			if (wasStored) renameSync(join(folder, hidden), join(folder, name))
			else rmSync(join(folder, hidden))
			return wasStored ? join(folder, name) : []
		}),
	)
}
