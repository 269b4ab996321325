import { expect, test } from "vitest"
import { closedReason, keptRange, nextSchoolDay, quarterOn } from "./calendar"
import { logAccess } from "./logAccess"
import { retryDelay } from "./retry"
import { addDays, schoolDate, schoolTime, schoolWeekOf } from "./time"

const quarters = [
	{ year: 2026, term: "q1", start: "2026-09-02", end: "2026-11-03" },
	{ year: 2026, term: "q2", start: "2026-11-10", end: "2026-12-27" },
	{ year: 2026, term: "q3", start: "2027-01-11", end: "2027-03-20" },
]
const calendar = { quarters, daysOff: [{ date: "2027-02-13", classGroupId: "7-B" }] }

test("a break belongs to the quarter before it", () => {
	expect(["2026-09-01", "2027-01-04", "2027-01-11"].map((date) => quarterOn(quarters, date)?.term)).toEqual([
		undefined,
		"q2",
		"q3",
	])
})

test("the school's day turns at 19:00 UTC", () => {
	expect(schoolDate(Date.parse("2027-01-10T18:59:59Z"))).toBe("2027-01-10")
	expect(schoolDate(Date.parse("2027-01-10T19:30Z"))).toBe("2027-01-11")
	expect(schoolTime(Date.parse("2027-01-10T19:30Z"))).toBe("00:30")
})

test("a Sunday belongs to the week before it, and weeks run on across the new year", () => {
	const ends = (date) => [schoolWeekOf(date)[0], schoolWeekOf(date)[5]]
	expect(ends("2027-01-17")).toEqual(["2027-01-11", "2027-01-16"])
	expect(ends(addDays("2026-12-21", 7))).toEqual(["2026-12-28", "2027-01-02"])
	expect(ends(addDays("2026-12-21", 14))).toEqual(["2027-01-04", "2027-01-09"])
})

test("a day with no school has a reason and a next school day", () => {
	expect(
		["2027-01-04", "2027-01-17", "2027-02-13"].map((date) => closedReason(calendar, date, "7-B")),
	).toEqual(["break", "sunday", "dayOff"])
	expect(closedReason(calendar, "2027-02-13", "7-A")).toBeNull()
	expect(
		["2027-01-04", "2027-02-12", "2027-03-20"].map((date) => nextSchoolDay(calendar, date, "7-B")),
	).toEqual(["2027-01-11", "2027-02-15", null])
})

test("a phone keeps the last two quarters, and in a break the start of the next", () => {
	expect(keptRange(quarters, "2027-01-18")).toEqual({ from: "2026-11-10", until: "2027-03-20" })
	expect(keptRange(quarters, "2027-01-04")).toEqual({ from: "2026-09-02", until: "2027-02-01" })
})

test("a log is plan-only before its date, and locks when its quarter's last day ends", () => {
	const at = (time) => logAccess({ date: "2026-12-21", cancelled: false }, quarters, Date.parse(time))
	expect(
		["2026-12-20T18:59Z", "2026-12-20T19:00Z", "2026-12-27T18:59Z", "2026-12-27T19:00Z"].map(at),
	).toEqual(["planOnly", "full", "full", "locked"])
})

test("unsent work is retried after 5 s, 30 s, 2 m, then every 10 m", () => {
	expect([1, 2, 3, 4, 50].map(retryDelay)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000])
})
