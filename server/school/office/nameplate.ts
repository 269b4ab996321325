import type { Nameplate } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { nameplates } from "./tables"

const theRow = prepared((db) =>
	db.select({ name: nameplates.name, address: nameplates.address }).from(nameplates).prepare(),
)

export function readNameplate(db: Db): Nameplate {
	return theRow(db).get() ?? { name: null, address: null }
}

/** A browser installs the web app, and keeps it for offline use, only from HTTPS or its own machine. */
export function allowsInstalling(address: string): boolean {
	const { protocol, hostname } = new URL(address)
	return protocol === "https:" || ["localhost", "127.0.0.1", "[::1]"].includes(hostname)
}
