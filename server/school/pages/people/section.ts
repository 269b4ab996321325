import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "People", ru: "Люди", uz: "Odamlar" } })

export const peopleSection: Section = {
	title: say.title(),
	path: "/office/people",
	routes: [definePage({ path: "/office/people", answer: () => ({ title: say.title(), body: null }) })],
}
