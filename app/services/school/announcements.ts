import { announcementSchema, okSchema, toInstant, type Announcement } from "@school-diary/core"
import { z } from "zod"
import type { Connection } from "../sync/connection"
import type { OutboxItem, QueuedWrite } from "../sync/queuedWrite"

const schema = z.object({
	action: z.enum(["create", "edit", "delete"]),
	announcementId: z.string(),
	classGroupId: z.string(),
	title: z.string(),
	body: z.string(),
})

type Change = z.infer<typeof schema>

/** The board with a post put in its place or, given null, taken out. Only a new one goes on top. */
function withPost<Post extends Announcement>(
	posts: Post[],
	{ action, announcementId }: Change,
	post: Post | null,
): Post[] {
	if (post && action === "create" && !posts.some(({ id }) => id === announcementId)) return [post, ...posts]
	return posts.flatMap((held) => (held.id === announcementId ? (post ?? []) : held))
}

function send(connection: Connection, { id, payload }: OutboxItem<Change>): Promise<Announcement | null> {
	const { action, announcementId, ...content } = payload
	const path = `/announcements/${announcementId}`
	switch (action) {
		case "create":
			return connection.ask(
				{ method: "POST", path: "/announcements", body: { ...content, clientId: announcementId } },
				announcementSchema,
			)
		case "edit":
			return connection.ask({ method: "PUT", path, body: { ...content, clientId: id } }, announcementSchema)
		case "delete":
			return connection.ask({ method: "DELETE", path }, okSchema).then(() => null)
	}
}

export const announcementWrite: QueuedWrite<Change, "announcements"> = {
	kind: "announcement",
	schema,
	lane: ({ announcementId }) => announcementId,
	view: () => ["announcements"],
	overlay(posts, item, { userId, cache }) {
		const { action, announcementId: id, ...content } = item.payload
		const held = posts.find((post) => post.id === id) ?? {
			id,
			authorId: userId,
			authorName: cache.get("me")?.displayName ?? "",
			publishedAt: toInstant(item.createdAt),
		}
		// A post keeps its oldest unsent change, which is the one that can have failed.
		return withPost(posts, item.payload, action === "delete" ? null : { unsent: item, ...held, ...content })
	},
	summary: ({ action, title, body }) => ({
		label: action === "delete" ? "board.deletion" : "board.one",
		text: `${title}\n${body}`,
	}),
	async deliver({ cache, connection }, item) {
		const sent = await send(connection, item)
		await cache.changeList("announcements", "", (posts) => withPost(posts, item.payload, sent))
	},
}
