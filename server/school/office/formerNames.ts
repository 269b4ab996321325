import { eq } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { renames } from "./tables"

/** The usernames that accounts had before a rename. The office may give one out again, but none is ever made again. */
export function formerUsernames(db: Db): Set<string> {
	const rows = db.select().from(renames).where(eq(renames.kind, "username")).all()
	return new Set(rows.map(({ old }) => old))
}
