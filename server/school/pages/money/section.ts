import { phrases } from "../../office/phrases"
import { definePage, type Section } from "../kit"

const say = phrases({ title: { en: "Money", ru: "Оплата", uz: "To‘lovlar" } })

export const moneySection: Section = {
	title: say.title(),
	path: "/office/money",
	routes: [definePage({ path: "/office/money", answer: () => ({ title: say.title(), body: null }) })],
}
