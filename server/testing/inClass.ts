import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { fieldsOfMark, toInstant } from "@school-diary/core"
import { lessonsOn, loadFiles, saveOf } from "./actions"
import { sampleSchool } from "./eachTest"
import { SAMPLE_SHEETS } from "./sampleSchool"

export const ART = "Изобразительное искусство"
export const TIMETABLE_OF_7A = readFileSync(join(SAMPLE_SHEETS, "timetable.csv"), "utf8").replace(
	/^7-B.*\n/gm,
	"",
)

/** t.math's first lesson of a date, which is 7-A's period 1, and s0701 who sits in it. */
export async function inClass(date = "2027-01-18", options = {}) {
	const world = await sampleSchool(options)
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	const [lesson] = await lessonsOn(teacher, date)
	const path = `/lessons/${lesson.id}/log`
	const put = (body, client = teacher) => client.put(path, body)
	const logOf = async (client = teacher) => (await client.get(path)).body
	return {
		world,
		teacher,
		student,
		lesson,
		put,
		logOf,
		save: (marks, rest, client) => put(saveOf(world, marks, rest), client),
		/** Saves single fields by username, as the app does, having seen nothing of the log. */
		async edit(client, changes, rest = {}) {
			const stamps = { editedAt: toInstant(world.school.clock()), replaces: null, ...rest }
			const edits = Object.entries(changes)
				.flatMap(([username, change]) => fieldsOfMark(world.user(username).id, change))
				.map((value) => ({ ...value, ...stamps }))
			return put({ clientId: randomUUID(), baseVersion: (await logOf(client)).version ?? 0, edits }, client)
		},
		seen: async (client = student) => (await lessonsOn(client, date)).find(({ id }) => id === lesson.id),
		/** Takes "teacher,subject,cancelled". */
		substitute: (rest) =>
			loadFiles(world, {
				"substitutions.csv": `date,class,period,teacher,subject,cancelled\n${date},7-A,1,${rest}`,
			}),
		averages: async (client = student) =>
			Object.fromEntries(
				(await client.get("/grades?quarter=2026-q3")).body.subjects.flatMap(({ name, average }) =>
					average ? [[name, average]] : [],
				),
			),
	}
}
