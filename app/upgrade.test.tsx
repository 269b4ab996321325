import { freshPhone } from "./testing/phone"
import { launch, marksOf, missing, quit, screen, tap, tapBeside, typedIn, unlock } from "./testing/screens"

const CLASS_7A = ["Aliyev Jasur", "Yo‘ldosheva Ra’no", "Семёнов Артём"]

afterEach(quit)

// The second launch reads whatever the first one converted and stored.
describe.each([1, 2])("what release 0.1.0 stored opens whole, offline, at launch %i", (launches) => {
	async function open(owner) {
		await freshPhone(owner)
		for (let earlier = 1; earlier < launches; earlier++) await launch().then(quit)
		await launch()
		await unlock()
	}

	afterEach(() => expect(globalThis.phone.consoleErrors).toEqual([]))

	test("a teacher's settings, and a saved log with its marks", async () => {
		await open("teacher")
		expect(require("./stores/settings").useSettings.getState()).toMatchObject({
			theme: "dark",
			textScale: 1.1,
		})
		await tap("Week", "Previous week")
		await tapBeside(/^Saturday/, /7-A/)
		expect(["Topic", "Homework"].map(typedIn)).toEqual(["Powers", "p. 12"])
		expect(CLASS_7A.map(marksOf)).toEqual([["Grade 5"], ["Absent"], ["Late", "Grade 3"]])
		expect(missing("Well argued", "Был звонок от мамы")).toEqual([])
	})

	test("a draft over a pending save, with the notice of another device's edit", async () => {
		await open("teacher")
		await tap(/^Lesson 1/)
		expect(["Topic", "Homework"].map(typedIn)).toEqual(["Queued topic", "Drafted homework"])
		expect(CLASS_7A.map(marksOf)).toEqual([["Late", "Grade 3"], ["Absent"], ["Grade 4"]])
		expect(missing("Drafted comment", "Unsaved", "Updated by another device")).toEqual([])
	})

	test("a teacher's unsent work, and a failed save with its content", async () => {
		await open("teacher")
		await tap("More", "Unsent work")
		expect(
			missing(/7-A/, "Failed", /belongs to another teacher/, "Queued message", /Museum trip\sOn Friday/),
		).toEqual([])
		await tapBeside(/7-B/, "Open")
		expect([typedIn("Topic"), marksOf("Пак Виктория")]).toEqual(["Refused topic", ["Grade 4"]])
	})

	test("a family's diary and homework ticks", async () => {
		await open("family")
		expect(missing("Matematika", "English", "O‘zbek tili", /p\. 12/)).toEqual([])
		expect(screen().getAllByLabelText(/^(New g|G)rade 5$/)).toHaveLength(1)
		await tap("Homework due")
		expect(screen().getAllByRole("checkbox", { checked: true, name: /Learn ten verbs/ })).toHaveLength(1)
	})

	test("a family's grades, of which only the unseen one is new", async () => {
		await open("family")
		await tap("Grades, 1")
		expect(screen().getAllByLabelText(/^New grade/)).toHaveLength(1)
		expect(screen().getAllByLabelText("Average 4.67")).not.toEqual([])
		await tap("Matematika")
		expect(missing(/Well argued/)).toEqual([])
	})

	test("a family's thread, with a queued reply and a typed one", async () => {
		await open("family")
		await tap(/^Messages/, /Olympiad/)
		expect(missing("Will Jasur take part?", "Queued reply", "Pending")).toEqual([])
		expect(typedIn("Message")).toBe("Typed, not sent")
	})
})
