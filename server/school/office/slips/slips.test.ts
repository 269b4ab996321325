import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { loadFiles } from "../../../testing/actions"
import { runCommand } from "../../../testing/commandLine"
import { sampleSchool, scratchFolder } from "../../../testing/eachTest"
import { resetPassword } from "../accounts"
import { slipsPage } from "./page"

const SCHOOL = { name: "Школа № 5", address: "https://diary.example.uz" }
const LOLA = { username: "n1", name: "Lola", role: "student", locale: "en", className: "7-A", password: "p" }

test("each slip is in its owner's language, after a reset too", async () => {
	const world = await sampleSchool()
	const { passwords } = await loadFiles(world, {
		"students.csv": "username,name,class,locale\nn1,Азимова Лола,7-B,ru\nn2,Valiyev Umid,7-B,",
	})
	const page = slipsPage(SCHOOL, [...passwords, await resetPassword(world.school, "n1")])
	expect(page.split("<article").slice(1)).toEqual([
		expect.stringMatching(/lang="ru".*Наведите камеру/s),
		expect.stringMatching(/lang="uz".*kamerasini kodga/s),
		expect.stringMatching(/lang="ru".*7-B/s),
	])
})

test("users' text stays text on a slip", () => {
	const text = "<i>{x}$&"
	const issued = { ...LOLA, name: text, username: text, className: text }
	const page = slipsPage({ ...SCHOOL, name: text }, [issued, issued])
	expect(page).not.toContain("<i>")
	expect(page.split("&lt;i&gt;{x}$&amp;")).toHaveLength(11)
})

test("a slip asks only for what its address allows", () => {
	const stepsAt = (address) => slipsPage({ ...SCHOOL, address }, [LOLA]).match(/(?<=<li>)\w+/g)
	expect(stepsAt(SCHOOL.address)).toEqual(["Point", "Add", "Open"])
	expect(stepsAt("http://diary.example.uz")).toEqual(["Point", "Sign", "Choose"])
	expect(stepsAt(null)).toEqual(["Open", "Add", "Open"])
})

test("slips made before the school sheet are made again with it, less those that no longer work", async () => {
	const [data, desk] = [scratchFolder(), scratchFolder()]
	const office = (...words) => runCommand(...words, "--data", data)
	const load = (name, content) => {
		writeFileSync(join(desk, name), content)
		return office("import", join(desk, name))
	}
	const first = await load("teachers.csv", "username,name\nn1,Азимова Лола\nn2,Valiyev Umid")
	expect(first.stdout).toContain("Load the school sheet")
	expect((await office("reset-password", "n2")).stderr).toContain("Load the school sheet")
	await load("school.csv", `name,address\n${SCHOOL.name},${SCHOOL.address}`)

	const [list] = /\S+passwords\S+csv/.exec(first.stdout)
	const [password] = /(?<=^n1,)\w+/m.exec(readFileSync(list, "utf8"))
	const { stdout, stderr } = await office("reprint-slips", list)
	expect(stderr).toBe("Left out, as they no longer sign in: n2\n")
	const [, ...slips] = readFileSync(/\S+html/.exec(stdout)[0], "utf8").split("<article")
	expect(slips).toEqual([
		expect.stringMatching(new RegExp(`${SCHOOL.name}.*${SCHOOL.address}.*${password}`, "s")),
	])
	expect(await office("reprint-slips", join(desk, "teachers.csv"))).toMatchObject({
		code: 1,
		stderr: expect.stringContaining("not a list of passwords"),
	})
}, 60_000)
