import * as fc from "fast-check"
import { expect, test } from "vitest"
import { compareRestored, disagreements } from "./logConflicts"
import { editsIn, EMPTY_LOG, fieldsOfMark, logChanges } from "./logFields"
import { mergeLog } from "./logMerge"
import { FILLER_STAMP, settleStamp, stampAfter } from "./stamps"

const at = (time) => `2027-01-18T${time}:00.000Z`
const mark = (studentId, change, time, replaces = null) =>
	fieldsOfMark(studentId, change).map((value) => ({
		...value,
		editedAt: time ? at(time) : FILLER_STAMP,
		replaces,
	}))
const apply = (log, ...edits) => mergeLog(log, { edits: edits.flat(), roster: [] })
const logOf = (...edits) => apply(EMPTY_LOG, ...edits)

test("the later edit of each field wins by itself, and a tie goes to the later arrival", () => {
	const log = logOf(
		mark("a", { grade: 5 }, "09:05"),
		mark("a", { grade: 4, comment: "Good" }, "09:00"),
		mark("a", { attendance: "late" }, "09:10"),
		mark("b", { grade: 2 }, "09:00"),
		mark("b", { grade: 3 }, "09:00"),
	)
	expect(log.entries).toMatchObject([
		{ attendance: "late", grade: 5, comment: "Good", editedAt: at("09:10") },
		{ grade: 3 },
	])
})

test("an absence clears an earlier grade, and reads as present beside a later one", () => {
	const absent = mark("a", { attendance: "absent" }, "09:05")
	expect(logOf(absent, mark("a", { grade: 5 }, "09:00")).entries).toMatchObject([
		{ attendance: "absent", grade: null },
	])
	expect(logOf(mark("a", { grade: 5 }, "09:10"), absent).entries).toMatchObject([
		{ attendance: "present", grade: 5 },
	])
})

test("edits give the same log in any order of arrival, and a log's own edits rebuild it", () => {
	const change = fc.constantFrom(
		...["present", "absent", "late"].map((attendance) => ({ attendance })),
		...[null, 2, 5].map((grade) => ({ grade })),
		{ comment: "x" },
	)
	const inTwoOrders = fc
		.array(change, { maxLength: 8 })
		.map((changes) => changes.map((one, index) => mark("a", one, `09:0${index}`)))
		.chain((edits) => fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })))
	fc.assert(
		fc.property(inTwoOrders, ([edits, shuffled]) => {
			expect(logOf(...shuffled)).toEqual(logOf(...edits))
			expect(logOf(editsIn(logOf(...edits)))).toEqual(logOf(...edits))
		}),
		{ seed: 2027, numRuns: 500 },
	)
})

test("a roster only fills gaps, and a filler only untouched rows", () => {
	const held = logOf(mark("a", { attendance: "late" }, "09:00"))
	const merged = mergeLog(held, {
		edits: [...mark("a", { grade: 2 }), ...mark("b", { grade: 3 })],
		roster: ["a", "b", "c"],
	})
	expect(merged.entries.map(({ attendance, grade }) => [attendance, grade])).toEqual([
		["late", null],
		["present", 3],
		["present", null],
	])
})

test("a text that was cleared later stays cleared", () => {
	const homework = (value, time) => ({ field: "homework", value, editedAt: at(time) })
	expect(logOf(homework(null, "09:05"), homework("p. 4", "09:00")).homework).toBeNull()
})

test("a stamp is settled in UTC, between 2000 and its arrival", () => {
	const settled = ["2027-01-18T13:00:00+05:00", "0000-01-01T00:00:00+05:00", "2030-01-01T00:00:00Z"].map(
		(stamp) => settleStamp(stamp, Date.parse(at("09:00"))),
	)
	expect(settled).toEqual([at("08:00"), "2000-01-01T00:00:00.000Z", at("09:00")])
})

test("an edit is stamped after the value that it replaces, even on a slow clock", () => {
	expect(stampAfter(at("09:05"), Date.parse(at("08:00")))).toBe("2027-01-18T09:05:00.001Z")
})

test("a new stamp or a filled gap is not a change that a reader sees", () => {
	const after = mergeLog(logOf(mark("a", { grade: 5 }, "09:05"), mark("c", { grade: 3 }, "09:05")), {
		edits: [],
		roster: ["b"],
	})
	expect(logChanges(logOf(mark("a", { grade: 5 }, "09:00")), after)).toEqual({ texts: [], studentIds: ["c"] })
})

test("an edit disagrees only with a different value that it had not seen", () => {
	const held = logOf(mark("a", { grade: 5 }, "09:05"))
	const found = (edits) =>
		disagreements(held, edits, apply(held, edits)).map(({ kept, lost }) => [kept.value, lost.value])
	expect(found(mark("a", { grade: 4 }, "09:00"))).toEqual([[5, 4]])
	expect(found(mark("a", { grade: 4 }, "09:10"))).toEqual([[4, 5]])
	expect(found(mark("a", { grade: 4 }, "09:10", at("09:05")))).toEqual([])
	expect(found(mark("a", { grade: 5 }, "09:10"))).toEqual([])
})

test("against a restored log, later fields are lost and earlier ones overtaken", () => {
	const own = logOf(mark("a", { grade: 5, comment: "Good" }, "09:05"), mark("b", { grade: 3 }, "09:05"))
	const restored = logOf(mark("a", { comment: "Good" }, "09:05"), mark("b", { grade: 4 }, "09:10"))
	expect(compareRestored(own, restored)).toMatchObject({
		lost: { edits: mark("a", { grade: 5 }, "09:05") },
		overtaken: [{ kept: { value: 4 }, lost: { value: 3 } }],
	})
})
