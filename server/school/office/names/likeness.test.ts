import { expect, test } from "vitest"
import { areAlike, likenessKeys, mayBecome, parseName, refersTo } from "./likeness"
import { makeUsername } from "./makeUsername"

const bothWays = (compare, one, other) => [
	compare(parseName(one), parseName(other)),
	compare(parseName(other), parseName(one)),
]
const shareKey = (one, other) => likenessKeys(one).some((key) => likenessKeys(other).includes(key))

test.each([
	["Aliyev Jasur", "Алиев Жасур"],
	["Aliyev Jasur", "ALIEV DJASUR"],
	["Aliyev Jasur", "Jasur Aliyev"],
	["Aliyev Jasur", "Aliyev Jasurbek"],
	["Aliyev Jasur", "Aliyev Jsaur"],
	["Aliyev Jasur", "Aliyeva Jasur"],
	["Aliyev Jasur", "Aliyev J."],
	["Aliyev Jasur", "Aliyev Jasur Anvar o‘g‘li"],
	["Алиев Жасур Анварович", "Aliyev Jasur Anvar o‘g‘li"],
	["Yo‘ldosheva Ra’no", "Юлдашева Рано"],
	["Qodirova Nilufar", "Кадырова Нилюфар"],
	["O‘rinov O‘tkir", "Orinov Otkir"],
	["Xo‘jayev Shohrux", "Khodjaev Shakhrukh"],
	["Семёнов Артём", "Semenov Artyom"],
	["Пак Виктория", "Pak Viktoria"],
])("%s and %s may be one person", (one, other) => {
	for (const compare of [areAlike, mayBecome, shareKey])
		expect(bothWays(compare, one, other)).toEqual([true, true])
})

test.each([
	["Rahimova Dilnoza", "Karimova Dilnoza"],
	["Лола", "Азимова Лола Умидовна"],
	["Aliyev Jasur Anvarovich", "Aliyev Jasur Boburovich"],
])("%s may be corrected to %s, though two people can have these names", (one, other) => {
	expect(bothWays(mayBecome, one, other)).toEqual([true, true])
	expect(bothWays(areAlike, one, other)).toEqual([false, false])
})

test.each([
	["Aliyev Jasur", "Karimova Lola"],
	["Aliyev Jasur", "Aliyev Bobur"],
	["Aliyev Jasur", "Алиев Бобур"],
	["Aliyev Jasur Anvar o‘g‘li", "Aliyev Mansur Anvar o‘g‘li"],
	["Aliyev Jasur", "Aliyev Bobur Jasur o‘g‘li"],
	["Aliyev Aziz", "Aliyeva Aziza"],
	["Aliyev Hasan", "Алиев Хусан"],
	["Rahimova Dilnoza", "Rahimova Dilfuza"],
	["Ким Марина", "Ким Карина"],
	["Азимова Лола Умидовна", "Валиева Лола Бобуровна"],
])("%s and %s are two people", (one, other) => {
	for (const compare of [areAlike, mayBecome]) expect(bothWays(compare, one, other)).toEqual([false, false])
})

test.each([
	["rahimova", "Rahimova Dilnoza", true],
	["D. A. Rahimova", "Rahimova Dilnoza Anvar qizi", true],
	["Rahimova D.B.", "Rahimova Dilnoza Anvar qizi", false],
	["Дильноза Анваровна Рахимова", "Rahimova Dilnoza", true],
	["Тухтаев Ш.", "To‘xtayev Sherzod", true],
	["Каримов Х.", "Karimov Hasan", true],
	["Karimov O.", "Karimov Aziz", false],
	["Rahimov D.", "Rahimova Dilnoza", false],
	["Rahimova Dilfuza", "Rahimova Dilnoza", false],
	["R. D.", "Rahimova Dilnoza", false],
])("whether %s can mean %s: %s", (typed, name, isMeant) => {
	expect(refersTo(parseName(typed), parseName(name))).toBe(isMeant)
})

test.each([
	["G‘ulomov Sardor Anvar o‘g‘li", "gulomov.sardor"],
	["Алиева Ра’но", "aliyeva.rano"],
	["Ўринов Ёқуб", "orinov.yoqub"],
	["Азимова Лола Умидовна", "azimova.lola2"],
	["김 민준", "student"],
])("%s gets the username %s", (name, username) => {
	expect(makeUsername(parseName(name), "student", new Set(["azimova.lola"]))).toBe(username)
})
