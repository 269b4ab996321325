import { expect, test } from "vitest"
import { word } from "../../office/phrases"
import { missingFromSlips } from "../../office/slips/page"
import { say as ofCalendar } from "../../office/texts/calendar"
import { headingOf } from "../../office/texts/headings"
import { say as ofPeople } from "../../office/texts/people"
import { say } from "../../office/texts/report"
import { inPageWords } from "./importWords"

const shown = (phrase, from = "files") => word(inPageWords(phrase, from), "ru").replace(/\s/g, " ")
const replaced = (column, old, now) => say.replaced({ column: headingOf(column), old, now })

test.each([
	[replaced("amount", "650000.00", "4500000.50"), "Сумма: 650 000 сум → 4 500 000,50 сум"],
	[replaced("room", "1.05", "uz"), "Кабинет: 1.05 → uz"],
	[replaced("locale", "uz", "ru"), "Язык: O‘zbekcha → Русский"],
	[replaced("due", null, "2027-02-01"), "Срок оплаты: — → 1 февраля 2027"],
	[ofCalendar.quarter({ term: "q2", year: 2026 }), "II четверть 2026 года"],
])("a page gives the importer's values in the app's forms: %#", (phrase, expected) => {
	expect(shown(phrase)).toBe(expected)
})

test("a page names no command, and a form no row", () => {
	expect(shown(missingFromSlips({ name: null, address: null }))).not.toContain("reprint")
	const likeName = ofPeople.likeName({ name: "A", others: "B" })
	expect([shown(likeName), shown(likeName, "form")].map((text) => text.includes("строк"))).toEqual([
		true,
		false,
	])
})
