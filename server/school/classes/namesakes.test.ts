import { expect, test } from "vitest"
import { loadFiles, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

test("a teacher's class list tells namesakes apart by their present usernames", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	await loadFiles(world, {
		"students.csv": "username,name,class\nk1,Kim Anna,7-A\nk2,Kim Anna,7-A\nk3,Kim Alla,7-A",
	})
	const { cursor } = await syncAll(teacher)
	await loadFiles(world, { "renames.csv": "kind,old,new\nusername,k2,kim.anna2" })
	const { views } = await syncAll(teacher, cursor)
	const names = Object.values(views)
		.flatMap((view) => view.enrolments ?? [])
		.map((member) => member.displayName)
	expect(names.filter((name) => name.startsWith("Kim A")).sort()).toEqual([
		"Kim Alla",
		"Kim Anna (k1)",
		"Kim Anna (kim.anna2)",
	])
})
