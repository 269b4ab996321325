import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Overview", ru: "Главная", uz: "Bosh sahifa" } })

export const homeSection: Section = {
	title: say.title(),
	path: "/office",
	routes: [definePage({ path: "/office", answer: () => ({ title: say.title(), body: null }) })],
}
