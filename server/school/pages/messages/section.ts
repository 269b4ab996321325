import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Messages", ru: "Сообщения", uz: "Xabarlar" } })

export const messagesSection: Section = {
	title: say.title(),
	path: "/office/messages",
	routes: [definePage({ path: "/office/messages", answer: () => ({ title: say.title(), body: null }) })],
}
