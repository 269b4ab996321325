import fc from "fast-check"
import { expect, test } from "vitest"
import { lastParallelLesson, nextLineAt, usesOfLines } from "./topics"
import { readTopicText, writeTopicText } from "./topicText"

test.each([
	["plain lines", "Kasrlar\r\n\r\n  Darajalar \r\n", [["Kasrlar"], ["Darajalar"]]],
	["numbers and bullets", "1. A\n2)B\n3-4. C\n• D\nУрок 5. E\n6-dars. F\n7.\tG", [..."ABCDEFG"]],
	["a topic's own number", "1812 год\n2.5 ga bo‘lish", [["1812 год"], ["2.5 ga bo‘lish"]]],
	["two columns", "Дроби\t№ 12\nСтепени\t\nКорни\t145", [["Дроби", "№ 12"], ["Степени"], ["Корни", "145"]]],
	["a whole plan", "№\tДата\tТема урока\tЧасы\tД/з\n1\t11.01\tДроби\t1\t§ 4", [["Дроби", "§ 4"]]],
	["dates after the topic", "1\tKasrlar\t2 soat\t11.01.2027\t12-bet", [["Kasrlar", "12-bet"]]],
	["a cell of two lines", 'A\t"p. 4\n""Fox"""\nB', [["A", 'p. 4\n"Fox"'], ["B"]]],
	["a title in quotes", '"Alpomish" dostoni\n"Unclosed', [['"Alpomish" dostoni'], ['"Unclosed']]],
	["a bar typed on a phone", "y = |x| grafigi | 12-bet", [["y = |x| grafigi", "12-bet"]]],
])("a paste is read: %s", (_name, text, expected) => {
	expect(readTopicText(text)).toEqual(expected.map(([topic, homework = null]) => ({ topic, homework })))
})

test("opening a list for editing and saving it changes no line", () => {
	const text = fc
		.array(fc.constantFrom("1", ". ", " | ", "|", '"', "\n", "Тема", "a", " "), {
			minLength: 1,
			maxLength: 5,
		})
		.map((parts) => parts.join("").trim())
		.filter(Boolean)
	fc.assert(
		fc.property(fc.array(fc.record({ topic: text, homework: fc.option(text) })), (lines) => {
			expect(readTopicText(writeTopicText(lines))).toEqual(lines)
		}),
		{ seed: 14, numRuns: 500 },
	)
})

const on = (day, topic, rest = {}) => ({ id: `${day}`, date: `2027-01-${day}`, period: 1, topic, ...rest })
const LINES = ["Bo‘lish", "Practice", "Powers", "Practice", "Test"].map((topic) => ({
	topic,
	homework: null,
}))

test.each([
	["the first, at the start", [], 0],
	["the next, whatever the spelling or what was added", [on(11, "bo'lish. Takrorlash")], 1],
	["the same, after a lesson off the list", [on(11, "Bo‘lish"), on(12, "Museum")], 1],
	["not a skipped one", [on(11, "Powers")], 3],
	["past the second of two equal lines", [on(11, "Powers"), on(12, "Practice")], 4],
	["not one planned for a later lesson", [on(11, "Bo‘lish"), on(25, "Practice")], 2],
	["the gap, in a log that was missed", [on(11, "Bo‘lish"), on(25, "Powers")], 1],
	["none, after the last", [on(11, "Test")], -1],
])("the line offered is %s", (_name, lessons, expected) => {
	expect(nextLineAt(on(20, null), usesOfLines(LINES, lessons))).toBe(expected)
})

test("a parallel class's topic is offered only within the year of study, and only until this class has had it", () => {
	const of = (className) => ({ className, classGroupId: className, subjectId: "maths", group: null })
	const lesson = on(20, null, of("7-A"))
	const lessons = [on(18, "Powers", of("7-B")), on(19, "Roots", of("8-A")), on(25, "Test", of("7-B"))]
	expect(lastParallelLesson(lesson, lessons).topic).toBe("Powers")
	expect(lastParallelLesson(lesson, [...lessons, on(17, "Powers", of("7-A"))])).toBeUndefined()
})
