import { announcementSchema, messageSchema, okSchema, type Announcement } from "@school-diary/core"
import { deliverLog } from "../school/logs/logDelivery"
import type { SyncEngine } from "./syncEngine"
import type { ItemOf, OutboxItem } from "./work"

async function deliverMessage(
	{ cache, connection }: SyncEngine,
	{ id: clientId, payload: { threadId, body } }: ItemOf<"message">,
): Promise<void> {
	const sent = await connection.ask(
		{ method: "POST", path: `/threads/${threadId}/messages`, body: { clientId, body } },
		messageSchema,
	)
	const page = cache.get("thread", threadId)
	if (page && sent.seq > (page.messages[0]?.seq ?? 0))
		await cache.put("thread", threadId, { ...page, messages: [sent, ...page.messages] })
}

/** A list with one announcement put in its place or, given null, taken out. */
export function withAnnouncement<Listed extends { id: string }>(
	list: readonly Listed[],
	id: string,
	announcement: Listed | null,
): Listed[] {
	if (announcement && !list.some((listed) => listed.id === id)) return [announcement, ...list]
	return list.flatMap((listed) => (listed.id === id ? (announcement ?? []) : listed))
}

async function deliverAnnouncement(
	{ cache, connection }: SyncEngine,
	{ id: clientId, payload }: ItemOf<"announcement">,
): Promise<void> {
	const { action, announcementId, ...content } = payload
	const path = `/announcements/${announcementId}`
	let sent: Announcement | null = null
	if (action === "create")
		sent = await connection.ask(
			{ method: "POST", path: "/announcements", body: { ...content, clientId: announcementId } },
			announcementSchema,
		)
	else if (action === "edit")
		sent = await connection.ask({ method: "PUT", path, body: { ...content, clientId } }, announcementSchema)
	else await connection.ask({ method: "DELETE", path }, okSchema)

	const board = cache.get("announcements")
	if (board)
		await cache.put("announcements", "", {
			...board,
			announcements: withAnnouncement(board.announcements, announcementId, sent),
		})
}

export function deliver(engine: SyncEngine, item: OutboxItem): Promise<void> {
	if (item.kind === "lessonLog") return deliverLog(engine, item)
	return item.kind === "message" ? deliverMessage(engine, item) : deliverAnnouncement(engine, item)
}
