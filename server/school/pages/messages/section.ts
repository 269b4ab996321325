import { unansweredConversations } from "../../office/inbox"
import type { Section } from "../kit"
import { announcementRoutes } from "./announcements"
import { conversationRoutes } from "./conversations"
import { PATHS } from "./paths"
import { say } from "./texts"
import { writeRoutes } from "./write"

export const messagesSection: Section = {
	title: say.title(),
	path: PATHS.conversations,
	tabs: [
		{ title: say.conversations(), path: PATHS.conversations },
		{ title: say.write(), path: PATHS.write },
		{ title: say.announcements(), path: PATHS.announcements },
	],
	routes: [...conversationRoutes, ...writeRoutes, ...announcementRoutes],
	attention({ school }) {
		const count = unansweredConversations(school.db).length
		return count === 0 ? [] : [{ text: say.unanswered({ count }), url: PATHS.conversations, tone: "caution" }]
	},
	style: `
.letters { list-style: none; padding: 0 }
.letters li { border-top: 1px solid var(--hairline) }
.letters a { display: grid; grid-template-columns: minmax(0, 1fr); padding-block: 12px; color: inherit; text-decoration: none }
.letters b { color: var(--brand) }
.letters a:hover b { text-decoration: underline }
.byline { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 12px }
.letter { align-self: start; max-width: min(45rem, 92%); padding: 12px 16px; border-radius: 16px; background: var(--canvas) }
.letter.own { align-self: end; background: none; border: 1px solid var(--brand) }`,
}
