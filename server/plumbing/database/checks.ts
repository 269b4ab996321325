import type Sqlite from "better-sqlite3"
import { DAMAGED } from "./faults"

export function checkForeignKeys(client: Sqlite.Database): void {
	const broken = client.prepare<[], { table: string; parent: string }>("pragma foreign_key_check").get()
	if (broken) throw new Error(`A row of ${broken.table} refers to a missing row of ${broken.parent}.`)
}

/** Reads every page, and holds every index against its table. */
export function checkInFull(client: Sqlite.Database): void {
	const finding = String(client.pragma("integrity_check(1)", { simple: true }))
	if (finding !== "ok") throw new Error(`${DAMAGED} (${finding.split("\n").at(-1)})`)
	checkForeignKeys(client)
}
