import { expect, test } from "vitest"
import { searchByName } from "./search"

const PEOPLE = ["Yo‘ldosheva Ra’no", "Семёнов Артём", "Qodirova Lola", "Кадырова Азиза", "Olimov Anvar"].map(
	(displayName, at) => ({ displayName, username: `s070${at}` }),
)
const found = (typed) => searchByName(PEOPLE, typed).map(({ displayName }) => displayName)

test.each(["yo'ld", "YO`LD", "yoʻld", "yo’ld", "yold", "ra'no yo‘l", "  dosh ", "S0700"])(
	"%s finds a name with Uzbek apostrophes",
	(typed) => expect(found(typed)).toEqual(["Yo‘ldosheva Ra’no"]),
)

test.each(["семенов", "АРТЁМ", "Артём".normalize("NFD"), "Semyonov"])("%s finds a name with ё", (typed) =>
	expect(found(typed)).toEqual(["Семёнов Артём"]),
)

test("a name is found in both alphabets", () => {
	expect(found("qodirova")).toEqual(["Qodirova Lola", "Кадырова Азиза"])
	expect(found("Кадырова")).toEqual(["Qodirova Lola", "Кадырова Азиза"])
})

test("another spelling is found only when none fits as typed", () => {
	expect(found("Alimov")).toEqual(["Olimov Anvar"])
	expect(found("an")).toEqual(["Yo‘ldosheva Ra’no", "Olimov Anvar"])
})

test.each(["%", "'", "val", "Lola Anvar"])("%s finds nobody", (typed) => expect(found(typed)).toEqual([]))
