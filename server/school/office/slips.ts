import { randomBytes } from "node:crypto"
import { readdirSync, renameSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { groupBy, schoolDate, schoolTime } from "@school-diary/core"
import { eq } from "drizzle-orm"
import escapeHtml from "escape-html"
import type { School } from "../../plumbing/context"
import type { Credentials } from "./newAccounts"
import { toCsv } from "./spreadsheet"
import { imports } from "./tables"

const HELD_FILE = /^\.held-([\da-f-]{36})-(passwords-.+)$/

const STYLE = `
body { font-family: sans-serif }
section { display: grid; grid-template-columns: 1fr 1fr; break-after: page }
h1 { grid-column: 1 / -1 }
article { border: 1px dashed #555; padding: 4mm; break-inside: avoid; overflow-wrap: anywhere }
p { margin: 1mm 0 }
code { font-size: 14pt }`

function slip({ name, className, username, password }: Credentials): string {
	return `<article><p><b>${escapeHtml(name)}</b> ${escapeHtml(className ?? "")}</p>
<p>Login / Логин / Username: <code>${escapeHtml(username)}</code></p>
<p>Parol / Пароль / Password: <code>${escapeHtml(password)}</code></p></article>`
}

/** A page of slips to cut apart for each class. */
function slipsPage(issued: Credentials[]): string {
	const sections = [
		...groupBy(issued, ({ className }) => className ?? "O‘qituvchilar / Учителя / Teachers"),
	].map(([title, own]) => `<section><h1>${escapeHtml(title)}</h1>\n${own.map(slip).join("\n")}</section>`)
	return `<!doctype html><meta charset="utf-8"><title>School Diary</title><style>${STYLE}</style>\n${sections.join("\n")}\n`
}

/** Writes new passwords as a list and as slips to print, for the owner's eyes only. Returns the two paths, less `prefix`. */
export function writePasswordFiles(
	folder: string,
	now: number,
	issued: Credentials[],
	prefix: string = "",
): string[] {
	const stem = `passwords-${schoolDate(now)}-${schoolTime(now).replace(":", "")}-${randomBytes(2).toString("hex")}`
	const list = toCsv([
		["username", "password", "name", "class"],
		...issued.map((one) => [one.username, one.password, one.name, one.className]),
	])
	return Object.entries({ csv: list, html: slipsPage(issued) }).map(([extension, content]) => {
		const name = `${stem}.${extension}`
		writeFileSync(join(folder, prefix + name), content, { flag: "wx", mode: 0o600, flush: true })
		return join(folder, name)
	})
}

/** Keeps the passwords of an import that is yet to commit, out of sight. Returns the paths that they will have. */
export function holdPasswordFiles(
	folder: string,
	now: number,
	issued: Credentials[],
	importId: string,
): string[] {
	return writePasswordFiles(folder, now, issued, `.held-${importId}-`)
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
