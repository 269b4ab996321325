import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Sheets", ru: "Таблицы", uz: "Jadvallar" } })

export const sheetsSection: Section = {
	title: say.title(),
	path: "/office/sheets",
	routes: [definePage({ path: "/office/sheets", answer: () => ({ title: say.title(), body: null }) })],
}
