import { expect, test } from "vitest"
import { openSchool } from "../../../plumbing/context"
import { loadFiles } from "../../../testing/actions"
import { sampleSchool } from "../../../testing/eachTest"
import { live } from "../../../testing/year/live"
import { loadRows, SMALL_SCHOOL } from "../../../testing/year/smallSchool"
import { Year } from "../../../testing/year/year"
import { word } from "../phrases"
import { gridOf } from "./records"
import { schoolRecords } from "./schoolRecords"
import { schoolWorkbook } from "./schoolWorkbook"

/** By name, since a renamed thing has another id in a new school. */
const rowsOf = ({ db }) =>
	Object.entries(schoolRecords(db))
		.flatMap(([sheet, records]) => gridOf(sheet, records).map((row) => `${sheet}: ${word(row, "en")}`))
		.sort()

test.each([1, 2])(
	"the sheets of random year %i import with no change, and build the same school in an empty folder",
	async (seed) => {
		const world = await sampleSchool({ now: "2026-09-09T05:00:00Z", sheets: null })
		await loadRows(world.school, SMALL_SCHOOL)
		const opening = rowsOf(world.school)
		await live(new Year(world, seed))
		expect(rowsOf(world.school)).not.toEqual(opening)

		const files = { "school.xlsx": (await schoolWorkbook(world.school, "en")).bytes }
		expect((await loadFiles(world, files)).changes).toEqual([])
		const school = openSchool(":memory:", { clock: world.school.clock })
		await loadFiles({ school }, files)
		expect(rowsOf(school)).toEqual(rowsOf(world.school))
	},
	60_000,
)
