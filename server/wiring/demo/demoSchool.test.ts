import { expect, test } from "vitest"
import { freshViews } from "../../testing/phone"
import { accountNamed } from "../../school/office/accounts"
import { DEMO_SIGN_INS, openDemoSchool } from "./demoSchool"

test.each(["2027-01-03", "2027-07-14", "2028-04-10"])(
	"the demo school has something on every screen on %s",
	async (date) => {
		const school = await openDemoSchool({}, () => Date.parse(`${date}T05:00:00Z`), {
			classes: 3,
			classSize: 2,
		})
		const student = { ...accountNamed(school.db, DEMO_SIGN_INS[0].username), deviceId: "" }
		const views = freshViews(school, student)
		const quarters = Object.keys(views).filter((key) => key.startsWith("grades:"))
		expect(
			quarters.map((key) => views[key].subjects.flatMap((subject) => subject.grades).length > 30),
		).toEqual([true, true])
		expect(views["finals:"].finals.length).toBeGreaterThan(8)
		expect(views["invoices:"].invoices.map((invoice) => invoice.status)).toEqual(["paid", "overdue", "open"])
		expect(new Set(views["feed:"].notifications.map((item) => item.type)).size).toBe(5)
		expect(views["feed:"].notifications.filter((item) => !item.read).length).toBeLessThan(20)
		const unlogged = Object.entries(views)
			.flatMap(([key, day]) => (key.startsWith("day:") && key <= `day:${date}` ? day.lessons : []))
			.filter(({ subjectName, topic }) => subjectName === "Matematika" && !topic)
		expect(unlogged).toHaveLength(1)
	},
)
