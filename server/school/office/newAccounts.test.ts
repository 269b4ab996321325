import { expect, test } from "vitest"
import { loadFiles } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

function signIn(world, { username, password }) {
	return world.clientFor().post("/auth/login", { username, password, deviceName: "Phone", platform: "ios" })
}

test.each([
	"username,name,class\nn1,Азимова Лола,7-B\nn2,Valiyev Umid,7-B",
	"name,class\nАзимова Лола,7-B\nValiyev Umid,7-B",
])("the same new students imported twice at once get one set of working slips (%#)", async (list) => {
	const world = await sampleSchool()
	const kept = []
	const load = () =>
		loadFiles(world, { "students.csv": list }, { keepPasswords: (slips) => kept.push(slips) })
	await Promise.all([load(), load()])
	expect(kept.map((slips) => slips.length)).toEqual([2])
	for (const slip of kept[0]) expect((await signIn(world, slip)).body.user.displayName).toBe(slip.name)
})
