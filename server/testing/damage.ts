import { readFileSync, writeFileSync } from "node:fs"
import Sqlite from "better-sqlite3"

/** The first column of what a query finds in a database's file. */
export function valuesIn(file: string, query: string) {
	const client = new Sqlite(file, { fileMustExist: true })
	const values = client.prepare(query).pluck().all()
	client.close()
	return values
}

function alterFirstPage(file: string, name: string, alter: (page: Buffer) => unknown) {
	const [size] = valuesIn(file, "pragma page_size")
	const [root] = valuesIn(file, `select rootpage from sqlite_schema where name = '${name}'`)
	const bytes = readFileSync(file)
	alter(bytes.subarray((root - 1) * size, root * size))
	writeFileSync(file, bytes)
}

/** Ways to damage the sample school's file that do not stop it from opening. */
export const DAMAGE = {
	"a zeroed page": (file: string) => alterFirstPage(file, "entry_history", (page) => page.fill(0)),
	"one changed byte in an index": (file: string) =>
		alterFirstPage(file, "users_username_unique", (page) => page.write("0", page.indexOf("s0701") + 4)),
	"a row whose parent is gone": (file: string) =>
		new Sqlite(file).exec("pragma foreign_keys = OFF; delete from users where username = 's0701'").close(),
}
