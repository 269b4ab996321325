import { expect, test } from "vitest"
import { z } from "zod"
import { EMPTY_OBJECT, fromJson, jsonList, jsonWriter, withFields } from "./json"

const writeNote = jsonWriter(z.object({ text: z.string() }))

test.each(["", "o‘quvchi", "Дроби 🙂", '"}\\\n', "\ud83d"])("parts with the text %j make a whole", (text) => {
	const note = withFields(writeNote({ text }), { reply: writeNote({ text }), more: jsonList([]) })
	const whole = { text, reply: { text }, more: [] }
	expect(fromJson(withFields(EMPTY_OBJECT, { notes: jsonList([note, note]) }))).toEqual({
		notes: [whole, whole],
	})
})

test("a part drops a field that its schema does not name, and refuses a wrong one", () => {
	expect(writeNote({ text: "A", passwordHash: "B" })).toBe('{"text":"A"}')
	expect(() => writeNote({ text: 5 })).toThrow()
})
