import { DAY, momentOf } from "@school-diary/core"
import { and, count, desc, eq, gte, isNull, lt, sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import type { Phrase } from "../phrases"
import { officeRecord } from "../tables"

export type RecordLine = typeof officeRecord.$inferSelect

export interface RecordFilter {
	/** Null asks for the commands' lines. */
	username?: string | null
	from?: string
	until?: string
	/** Any part of a name, number or title in the line. */
	text?: string
}

const APOSTROPHES = "'`´‘’ʻʼ"

/** Notes who changed what. A command has no username. Call it within `school.write`. */
export function addToRecord({ db, clock }: School, username: string | null, what: Phrase): void {
	db.insert(officeRecord).values({ at: clock(), username, what }).run()
}

/** The school, for a function that makes one write: the line is then stored with that change, or neither is. */
export function recording(school: School, username: string | null, what: Phrase): School {
	const write: School["write"] = (job) =>
		school.write(() => {
			addToRecord(school, username, what)
			return job()
		})
	return { ...school, write }
}

/** SQLite's LIKE knows the cases of Latin letters alone, so each sign becomes the set of its forms. */
function globFor(text: string): string {
	const sets = [...text].map((sign) => {
		const forms = [APOSTROPHES, "еёЕЁ"].find((alike) => alike.includes(sign))
		return "]^".includes(sign) ? sign : `[${forms ?? sign.toLowerCase() + sign.toUpperCase()}]`
	})
	return `*${sets.join("")}*`
}

/** How many lines match, and a way to read some of them, newest first. */
export function searchRecord(
	db: Db,
	{ username, from, until, text }: RecordFilter,
): { total: number; read: (offset: number, limit: number) => RecordLine[] } {
	const matches = and(
		username === null ? isNull(officeRecord.username) : undefined,
		username ? eq(officeRecord.username, username) : undefined,
		from ? gte(officeRecord.at, momentOf(from)) : undefined,
		until ? lt(officeRecord.at, momentOf(until) + DAY) : undefined,
		text ? sql`${officeRecord.what} glob ${globFor(text)}` : undefined,
	)
	return {
		total: db.select({ total: count() }).from(officeRecord).where(matches).get()?.total ?? 0,
		read: (offset, limit) =>
			db
				.select()
				.from(officeRecord)
				.where(matches)
				.orderBy(desc(officeRecord.no))
				.limit(limit)
				.offset(offset)
				.all(),
	}
}

/** Everyone who has a line, removed accounts included. */
export function usernamesInRecord(db: Db): string[] {
	const rows = db.selectDistinct({ username: officeRecord.username }).from(officeRecord).all()
	return rows.flatMap(({ username }) => username ?? []).sort()
}
