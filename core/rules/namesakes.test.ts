import { expect, test } from "vitest"
import { withNamesakesApart } from "./namesakes"

const namesOf = (...ids) =>
	withNamesakesApart(ids.map((studentId) => ({ studentId, displayName: "Kim" }))).map(
		(one) => one.displayName,
	)

test("namesakes keep their numbers in any order of the list", () => {
	expect(namesOf("a", "b")).toEqual(["Kim (1)", "Kim (2)"])
	expect(namesOf("b", "a", "b")).toEqual(["Kim (2)", "Kim (1)", "Kim (2)"])
})

test("a student with two stays is not their own namesake", () => {
	expect(namesOf("a", "a")).toEqual(["Kim", "Kim"])
})
