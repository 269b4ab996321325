import { loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"

const LONG = "Основы предпринимательства"

test.use({ now: "2027-05-10T04:00:00Z" })

test("on 2 September last year's average, rank and finals open offline, and a long name fits", async ({
	world,
	newPhone,
}) => {
	await loadFiles(
		world,
		{ "substitutions.csv": `date,class,period,subject,teacher\n2027-05-11,7-A,1,${LONG},t.math` },
		{ confirm: true },
	)
	world.setTime("2027-05-11T06:00:00Z")
	await logLesson(world, await world.as("t.math"), "2027-05-11", { s0701: 4, s0702: 5 })
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,1,02.09.2027,03.11.2027",
		"classes.csv": "class,shift\n8-A,1",
		"students.csv": "username,name,class\ns0701,Aliyev Jasur,8-A",
		"finals.csv": `term,username,subject,grade\nyear,s0701,${LONG},4`,
	})
	world.setTime("2027-09-02T04:00:00Z")
	const phone = await newPhone("s0701", {
		width: 320,
		before: (page) => page.addInitScript(() => localStorage.setItem("sd1/settings", '{"textScale":1.3}')),
	})
	await phone.goOffline()
	await phone.tab("Grades")
	await phone.choice("Q4 · 2026/2027").click()
	await expect(phone.chip("Overall average 4.00")).toBeInViewport()
	await expect(phone.chip("Class rank 2 of 4")).toBeInViewport()
	await expect(phone.text(LONG)).toBeVisible()
	expect(await phone.page.evaluate(layoutFaults)).toEqual([])

	await phone.choice("Finals").click()
	await expect(phone.text("No final grades yet")).toBeVisible()
	await phone.tap("Previous school year")
	await expect(phone.chip("Matematika, Quarter 1: 5")).toBeInViewport()
	await expect(phone.chip(`${LONG}, School year: 4`)).toBeInViewport({ ratio: 1 })
	await expect(phone.text("2 of 4")).toHaveCount(2)
	await phone.page.screenshot({ path: "test-results/screens/finals/last-year.png" })
})
