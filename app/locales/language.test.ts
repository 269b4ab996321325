import { FORMATS } from "../helpers/format"
import { freshPhone } from "../testing/phone"
import { AREAS, en, ru, uz } from "./strings"

test("Russian counts are right with no built-in plural rules", async () => {
	const phone = await freshPhone()
	phone.language = "ru"
	delete Intl.PluralRules
	require("../stores/language").followLanguage()
	const nouns = [1, 2, 5, 11, 21].map((count) =>
		require("i18next").t("journals.count", { count }).split(" ").at(-1),
	)
	expect(nouns).toEqual(["журнал", "журнала", "журналов", "журналов", "журнал"])
})

test("every translation has the placeholders of its English text, and only marks that the font draws well", () => {
	const placeholders = (text) => [...text.matchAll(/{{\w+}}/g)].flat().sort()
	for (const [key, text] of [...Object.entries(ru), ...Object.entries(uz)]) {
		expect([key, placeholders(text)]).toEqual([key, placeholders(en[key.replace(/_(few|many)$/, "_other")])])
		expect(text).not.toMatch(/['ʻ\u202f→✓]/)
	}
})

test("no key stands in two areas", () => {
	expect(AREAS.flatMap((area) => Object.keys(area.en))).toEqual(Object.keys(en))
})

test.each([
	["en", "Monday, 11 January", "28 December–2 January", "4,500,000.50"],
	["ru", "Понедельник, 11 января", "28 декабря–2 января", "4\u00a0500\u00a0000,50"],
	["uz", "Dushanba, 11-yanvar", "28-dekabr–2-yanvar", "4\u00a0500\u00a0000,50"],
])("dates and money follow the language: %s", (language, ...expected) => {
	const format = FORMATS[language]
	expect([
		format.weekdayAndDate("2027-01-11"),
		format.range("2026-12-28", "2027-01-02"),
		format.amount(450_000_050),
	]).toEqual(expected)
})

test("names sort by the language's own alphabet", () => {
	const names = ["Shokirov", "Ёлкин", "O‘rinov", "Zokirov", "Жуков", "Olimov"]
	expect(FORMATS.uz.sorted(names, String)).toEqual([
		"Olimov",
		"Zokirov",
		"O‘rinov",
		"Shokirov",
		"Ёлкин",
		"Жуков",
	])
	expect(FORMATS.ru.sorted(names, String).slice(0, 2)).toEqual(["Ёлкин", "Жуков"])
})
