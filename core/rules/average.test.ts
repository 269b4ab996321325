import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { averageHundredths, averageOf, fivesNeeded, formatAverage, totalOf } from "./average"
import { decidingAverage, formatExactAverage, overallAverage, rankStudents } from "./rank"

const SEEDED = { seed: 2027, numRuns: 500 }
const someGrades = fc.array(fc.integer({ min: 2, max: 5 }), { maxLength: 60, size: "max" })
const shown = (grades) => formatAverage(averageOf(totalOf(grades)))

/** Half up by long division, as a clerk would do it. */
function exactHundredths(grades: number[]) {
	const scaled = grades.reduce((sum, grade) => sum + BigInt(grade), 0n) * 100n
	const count = BigInt(grades.length)
	return scaled / count + (2n * (scaled % count) >= count ? 1n : 0n)
}

describe("an average", () => {
	test.each([
		[[5, 4, 4], "4.33"],
		[[5, null, 4, null], "4.50"],
		[[...Array(19).fill(5), ...Array(21).fill(4)], "4.48"],
		[[null], "—"],
	])("of %j is %s", (grades, expected) => expect(shown(grades)).toBe(expected))

	test("equals the exact fraction rounded half up", () => {
		fc.assert(
			fc.property(someGrades, (grades) => {
				expect(averageHundredths(totalOf(grades))).toBe(
					grades.length ? Number(exactHundredths(grades)) : null,
				)
			}),
			SEEDED,
		)
	})

	test("reaches a target with the number of 5s promised, and not with one fewer", () => {
		fc.assert(
			fc.property(someGrades, fc.integer({ min: 200, max: 500 }), (grades, target) => {
				const { sum, count } = totalOf(grades)
				const needed = fivesNeeded({ sum, count }, target / 100)
				const after = (fives) => averageHundredths({ sum: sum + 5 * fives, count: count + fives }) ?? 0
				expect(after(needed)).toBeGreaterThanOrEqual(target)
				if (needed > 0) expect(after(needed - 1)).toBeLessThan(target)
			}),
			SEEDED,
		)
	})
})

describe("a rank", () => {
	const rank = (students: number[][][]) => rankStudents(students.map((subjects) => subjects.map(totalOf)))

	test("skips subjects with no grades, and is missing for a student with none", () => {
		expect(
			rank([
				[[5, 4], []],
				[[], []],
			]),
		).toEqual([{ rank: 1, average: 4.5, exactAverage: 4.5 }, null])
	})

	test("is shared on a tie: 1, 2, 2, 4", () => {
		expect(rank([[[5]], [[4]], [[3], [5]], [[3]]]).map((standing) => standing!.rank)).toEqual([1, 2, 2, 4])
	})

	test("tells apart means that round to the same two decimals", () => {
		expect(rank([[[5], [4], [4]], [[5, 4, 4]]])).toEqual([
			{ rank: 1, average: 4.33, exactAverage: 13 / 3 },
			{ rank: 2, average: 4.33, exactAverage: 4.33 },
		])
	})

	test("shows the decimals that part three students at 4.47, and none for a true tie", () => {
		const averaging = (...subjects) => subjects.map((sum) => ({ sum, count: 100 }))
		const students = [
			averaging(447, 447, 448),
			averaging(447),
			averaging(447, 447, 446),
			averaging(400, 400, 500),
			averaging(500, 400, 400),
		]
		const ranking = rankStudents(students)
		expect(students.map(overallAverage)).toEqual([4.47, 4.47, 4.47, 4.33, 4.33])
		expect(ranking.map((own) => own.rank)).toEqual([1, 2, 3, 4, 4])
		expect(ranking.map((own) => decidingAverage(own, ranking))).toEqual([
			"4.473",
			"4.470",
			"4.467",
			null,
			null,
		])
		expect(ranking.slice(0, 3).map((own) => formatExactAverage(own.exactAverage))).toEqual([
			"4.47333",
			"4.47",
			"4.46667",
		])

		const close = rankStudents([16, 17].map((others) => averaging(448, ...Array(others).fill(447))))
		expect(close.map((own) => decidingAverage(own, close))).toEqual(["4.47059", "4.47056"])
	})

	test("is the place in a sort by exact fractions", () => {
		const fewGrades = fc.array(fc.integer({ min: 2, max: 5 }), { maxLength: 4 })
		fc.assert(
			fc.property(
				fc.array(fc.array(fewGrades, { maxLength: 5 }), { maxLength: 30, size: "max" }),
				(students) => {
					// Sixty is a common denominator for up to five subjects.
					const means = students.map((subjects) => {
						const averages = subjects.filter((grades) => grades.length).map(exactHundredths)
						return averages.length
							? (averages.reduce((sum, one) => sum + one) * 60n) / BigInt(averages.length)
							: null
					})
					const sorted = means.filter((mean) => mean !== null).sort((one, other) => Number(other - one))
					expect(rank(students).map((standing) => standing?.rank ?? null)).toEqual(
						means.map((mean) => (mean === null ? null : sorted.indexOf(mean) + 1)),
					)
				},
			),
			SEEDED,
		)
	})
})
