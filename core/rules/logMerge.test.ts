import { expect, test } from "vitest"
import { logChanges, mergeLog, NO_CONTENT, stampAfter, UNTOUCHED_MARK } from "./logMerge"

const at = (time) => time && `2027-01-18T${time}:00.000Z`
const graded = (studentId, grade, time, rest = {}) => ({
	...UNTOUCHED_MARK,
	studentId,
	grade,
	editedAt: at(time),
	...rest,
})
const logOf = (...entries) => ({ ...NO_CONTENT, entries })

test("the later edit of each entry wins whole, and a tie goes to the later arrival", () => {
	const held = logOf(
		graded("a", 5, "09:05"),
		graded("b", 2, "09:00", { comment: "old" }),
		graded("c", 2, "09:00"),
	)
	const edits = logOf(graded("a", 4, "09:00"), graded("b", 3, "09:01"), graded("c", 4, "09:00"))
	expect(mergeLog(held, edits).entries).toEqual([held.entries[0], edits.entries[1], edits.entries[2]])
})

test("stamps are compared as moments, whatever their offset", () => {
	const earlier = graded("a", 2, null, { editedAt: "2027-01-18T13:00:00+05:00" })
	expect(mergeLog(logOf(graded("a", 5, "09:00")), logOf(earlier)).entries[0].grade).toBe(5)
})

test("an untouched row only fills a gap", () => {
	const absent = graded("a", null, "09:00", { attendance: "absent" })
	expect(mergeLog(logOf(absent), logOf(graded("a", null, null), graded("b", null, null))).entries).toEqual([
		absent,
		graded("b", null, null),
	])
})

test("a text that was cleared later stays cleared", () => {
	const cleared = { ...NO_CONTENT, homeworkEditedAt: at("09:05") }
	expect(
		mergeLog(cleared, { ...NO_CONTENT, homework: "p. 4", homeworkEditedAt: at("09:00") }).homework,
	).toBeNull()
	expect(mergeLog(cleared, { ...NO_CONTENT, homework: "p. 4" }).homework).toBeNull()
})

test("an edit is stamped after the value that it replaces, even on a slow clock", () => {
	expect(stampAfter(at("09:05"), Date.parse(at("08:00")))).toBe("2027-01-18T09:05:00.001Z")
})

test("a new stamp or a filled gap is not a change that a reader sees", () => {
	const after = logOf(graded("a", 5, "09:05"), graded("b", null, null), graded("c", 3, "09:05"))
	expect(logChanges(logOf(graded("a", 5, "09:00")), after)).toEqual({
		texts: [],
		studentIds: ["c"],
	})
})
