import { addDays, groupBy, momentOf } from "@school-diary/core"
import { gt, inArray } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { touch, type Scope } from "../../plumbing/sync/changes"
import { touchFeed } from "./notify"
import { notifications } from "./tables"

export const FEED_KEPT_DAYS = 365

/**
 * Looks at the next few items and removes the old ones. What they told of stays. Returns where to go on from, or
 * null at the end.
 */
export function dropOldFeedItems(db: Db, today: string, after: number, count: number): number | null {
	const { no, scope, type, createdAt } = notifications
	const next = db
		.select({ no, scope, type, createdAt })
		.from(notifications)
		.where(gt(no, after))
		.orderBy(no)
		.limit(count)
		.all()
	const keptFrom = momentOf(addDays(today, -FEED_KEPT_DAYS))
	const old = next.filter((item) => item.createdAt < keptFrom)
	const numbers = old.map((item) => item.no)
	db.delete(notifications).where(inArray(no, numbers)).run()
	for (const [audience, items] of groupBy(old, (item) => item.scope as Scope)) {
		const types = new Set(items.map((item) => item.type))
		touchFeed(db, audience, [...types])
		// The list of threads numbers each one's items.
		if (types.has("message")) touch(db, audience, "threads")
	}
	return next.at(-1)?.no ?? null
}
