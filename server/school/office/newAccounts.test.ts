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

test.each([
	["teachers.csv", "username,name,password\nn1,Valiyev Umid,"],
	["students.csv", "username,name,class,password\nn1,Valiyev Umid,7-B,"],
])("a password in %s is refused under 8 characters, even if confirmed", async (file, row) => {
	const world = await sampleSchool()
	for (const password of ["1", "1234567", "1234567 "])
		await expect(loadFiles(world, { [file]: row + password }, { confirm: true })).rejects.toThrow(
			'row 2, column "password": A password needs at least 8 characters.',
		)
	await loadFiles(world, { [file]: `${row}12345678` })
	expect((await signIn(world, { username: "n1", password: "12345678" })).status).toBe(200)
})
