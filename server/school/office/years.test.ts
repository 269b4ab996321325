import { groupBy } from "@school-diary/core"
import { expect, test } from "vitest"
import { sampleSchool } from "../../testing/eachTest"
import { live } from "../../testing/year/live"
import { loadRows, SMALL_SCHOOL } from "../../testing/year/smallSchool"
import { STEPS } from "../../testing/year/steps"
import { Year } from "../../testing/year/year"

const YEARS = Number(process.env.YEARS ?? 20)
const SEED = Number(process.env.SEED ?? 2027)
/** Enough for each kind of step to be drawn many times. */
const YEARS_TO_COUNT = 20
/** A rare run of steps: a student moved off a graded lesson, which then gets a substitute, is renamed. */
const RARE_SEEDS = [2380]
const FIRST_WEDNESDAY = "2026-09-09T05:00:00Z"

test(
	`in ${YEARS} random years phones match a fresh sync, each grade is the same everywhere, the office alters none, and nobody has two lessons at once`,
	async () => {
		const world = await sampleSchool({ now: FIRST_WEDNESDAY, sheets: null })
		await loadRows(world.school, SMALL_SCHOOL)
		const opening = world.backUp()

		const years = []
		for (const seed of new Set([...Array.from({ length: YEARS }, (_, at) => SEED + at), ...RARE_SEEDS])) {
			world.setTime(FIRST_WEDNESDAY)
			await world.restore(opening)
			const year = new Year(world, seed)
			try {
				years.push(await live(year))
			} catch (error) {
				console.error([...year.story, `To repeat it: SEED=${seed} YEARS=1 npm run test:years`].join("\n"))
				throw error
			}
		}

		const byKind = groupBy(
			years.flatMap(({ taken }) => taken),
			(step) => step.kind,
		)
		const counts = Object.keys(STEPS).map((kind) => {
			const taken = byKind.get(kind) ?? []
			return { kind, drawn: taken.length, applied: taken.filter((step) => step.hasApplied).length }
		})
		const grades = years.reduce((sum, year) => sum + year.grades, 0)
		const summary = counts.map(({ kind, drawn, applied }) => `${kind}: ${applied} of ${drawn}`).join("; ")
		console.log(`${YEARS} years from seed ${SEED} left ${grades} grades. Steps applied: ${summary}`)
		if (YEARS < YEARS_TO_COUNT) return
		expect(
			counts.filter(({ drawn, applied }) => applied <= drawn / 2),
			"kinds of step that mostly did nothing",
		).toEqual([])
		expect(new Set(years.flatMap(({ compared }) => compared))).toEqual(
			new Set(["group", "moved", "substitute"]),
		)
		expect(grades).toBeGreaterThan(YEARS * 2)
	},
	60_000 + YEARS * 30_000,
)
