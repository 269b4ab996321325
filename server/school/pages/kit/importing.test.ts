import { expect, test } from "vitest"
import { sampleOffice } from "../../../testing/eachTest"
import { daysOff } from "../../classes/tables"

const DAYS_OFF = "/office/cover/days-off"

test("a form's preview stays in its section, and going back from it stores nothing and keeps what was typed", async () => {
	const { world, clerk } = await sampleOffice()
	const stored = () => world.school.db.select().from(daysOff).all()
	const before = stored()
	const preview = await clerk.submit(DAYS_OFF, DAYS_OFF, { from: "2027-02-02" })
	expect(preview.texts(".sections [aria-current]")).toEqual(["Cover"])

	const form = await clerk.submit(preview, `${preview.url}/cancel`)
	expect([form.$("[name=from]").val(), form.texts("[role=alert]")]).toEqual(["2027-02-02", []])
	expect(stored()).toEqual(before)
})
