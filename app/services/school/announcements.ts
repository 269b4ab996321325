import {
	announcementEditSchema,
	announcementSchema,
	okSchema,
	toInstant,
	type Announcement,
} from "@school-diary/core"
import { z } from "zod"
import type { Connection } from "../sync/connection"
import type { OutboxItem, QueuedWrite } from "../sync/queuedWrite"

const schema = z.object({
	action: z.enum(["create", "edit", "delete"]),
	announcementId: z.string(),
	classGroupId: z.string(),
	title: z.string(),
	body: z.string(),
	replaces: announcementEditSchema.shape.replaces,
})

export type Change = z.infer<typeof schema>

/** The board with a post put in its place or, given null, taken out. Only a new one goes on top. */
function withPost<Post extends Announcement>(
	posts: Post[],
	{ action, announcementId }: Change,
	post: Post | null,
): Post[] {
	if (post && action === "create" && !posts.some(({ id }) => id === announcementId)) return [post, ...posts]
	return posts.flatMap((held) => (held.id === announcementId ? (post ?? []) : held))
}

function send(
	connection: Connection,
	{ id, payload, reason }: OutboxItem<Change>,
): Promise<Announcement | null> {
	const { action, announcementId, replaces, ...content } = payload
	const path = `/announcements/${announcementId}`
	switch (action) {
		case "create":
			return connection.ask(
				{ method: "POST", path: "/announcements", body: { ...content, clientId: announcementId } },
				announcementSchema,
			)
		case "edit": {
			// Whoever retries a stale edit has been told that it replaces the newer text.
			const body = { ...content, clientId: id, ...(reason !== "stale_announcement" && { replaces }) }
			return connection.ask({ method: "PUT", path, body }, announcementSchema)
		}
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
		const { action, announcementId: id, classGroupId, title, body } = item.payload
		const held = posts.find((post) => post.id === id) ?? {
			id,
			classGroupId,
			title,
			body,
			authorId: userId,
			authorName: cache.get("me")?.displayName ?? "",
			publishedAt: toInstant(item.createdAt),
		}
		// A post keeps its oldest unsent change, which is the one that can have failed.
		const post = { unsent: item, ...held }
		// Behind a refused change nothing is on its way, so the post shows as the class sees it.
		if (post.unsent.state === "failed") return withPost(posts, item.payload, post)
		return withPost(posts, item.payload, action === "delete" ? null : { ...post, title, body })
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
