import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Journals", ru: "Журналы", uz: "Jurnallar" } })

export const journalsSection: Section = {
	title: say.title(),
	path: "/office/journals",
	routes: [definePage({ path: "/office/journals", answer: () => ({ title: say.title(), body: null }) })],
}
