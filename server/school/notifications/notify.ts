import { randomUUID } from "node:crypto"
import type { News, NotificationType } from "@school-diary/core"
import { and, eq, inArray, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { touch, type Scope } from "../../plumbing/sync/changes"
import { notifications } from "./tables"

export type Notifier = Pick<School, "db" | "clock">

export interface Audience {
	scope: Scope
	group?: string | null
}

const PREVIEW_LENGTH = 120
const NOBODY: Scope = "user:"

const insert = prepared((db) =>
	db
		.insert(notifications)
		.values(placeholders("id", "scope", "group", "type", "targetId", "news", "createdAt"))
		.prepare(),
)

const OF_TARGET = and(
	eq(notifications.targetId, sql.placeholder("targetId")),
	eq(notifications.type, sql.placeholder("type")),
)
const ABOUT_TARGET = and(OF_TARGET, eq(notifications.scope, sql.placeholder("scope")))
const reword = prepared((db) =>
	db.update(notifications).set(placeholders("news")).where(ABOUT_TARGET).prepare(),
)
const remove = prepared((db) => db.delete(notifications).where(ABOUT_TARGET).prepare())
const scopesOf = prepared((db) =>
	db
		.selectDistinct({ scope: sql<Scope>`${notifications.scope}` })
		.from(notifications)
		.where(OF_TARGET)
		.prepare(),
)

/** The start of a long text, cut between characters. */
export function previewOf(text: string): string {
	const characters = [...text]
	return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join("")}…` : text
}

export function touchFeed(db: Db, scope: Scope, types: readonly NotificationType[]): void {
	for (const id of ["", ...types]) touch(db, scope, "feed", id)
}

/** Adds an item to the feed of everyone in the audience. Call it inside `school.write`. */
export function notify(
	{ db, clock }: Notifier,
	{ scope, group = null }: Audience,
	targetId: string,
	news: News,
): void {
	insert(db).run({
		id: randomUUID(),
		scope,
		group,
		type: news.type,
		targetId,
		news: JSON.stringify(news),
		createdAt: clock(),
	})
	touchFeed(db, scope, [news.type])
}

/** As `notify`, in place of the audience's earlier items about the target. */
export function notifyAfresh(school: Notifier, audience: Audience, targetId: string, news: News): void {
	remove(school.db).run({ scope: audience.scope, type: news.type, targetId })
	notify(school, audience, targetId, news)
}

/** Rewords the items about a target without announcing them again or, given no news, removes them. */
export function reviseNotifications(
	db: Db,
	scope: Scope,
	type: NotificationType,
	targetId: string,
	news: News | null,
): void {
	const about = { scope, type, targetId }
	if (news) reword(db).run({ ...about, news: JSON.stringify(news) })
	else remove(db).run(about)
	touchFeed(db, scope, [type])
}

/** Takes the items about a target out of an audience's feed, or puts them back where they stood. */
export function withholdNotifications(
	db: Db,
	scope: Scope,
	type: NotificationType,
	targetId: string,
	isWithheld: boolean,
): void {
	db.update(notifications)
		.set({ scope: isWithheld ? NOBODY : scope })
		.where(OF_TARGET)
		.run({ type, targetId })
	touchFeed(db, scope, [type])
}

/** Whose feeds hold an item about a target. */
export function scopesTold(db: Db, type: NotificationType, targetId: string): Scope[] {
	return scopesOf(db)
		.all({ type, targetId })
		.map(({ scope }) => scope)
}

export function renameAuthor(db: Db, scope: Scope, threadId: string, name: string): void {
	db.update(notifications)
		.set({ news: sql`json_set(${notifications.news}, '$.authorName', ${name})` })
		.where(ABOUT_TARGET)
		.run({ scope, type: "message", targetId: threadId })
	touchFeed(db, scope, ["message"])
}

/** Takes subjects' new names by their old ones. The caller touches the school. */
export function renameSubjectsInFeeds(db: Db, newNames: Map<string, string>): void {
	if (newNames.size === 0) return
	const shown = sql`${notifications.news} ->> 'subjectName'`
	const cases = [...newNames].map(([old, name]) => sql` when ${old} then ${name}`)
	db.update(notifications)
		.set({ news: sql`json_set(${notifications.news}, '$.subjectName', case ${shown}${sql.join(cases)} end)` })
		.where(inArray(shown, [...newNames.keys()]))
		.run()
}
