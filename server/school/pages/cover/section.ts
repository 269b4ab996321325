import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Cover", ru: "Замены", uz: "Almashtirishlar" } })

export const coverSection: Section = {
	title: say.title(),
	path: "/office/cover",
	routes: [definePage({ path: "/office/cover", answer: () => ({ title: say.title(), body: null }) })],
}
