import { freshPhone } from "../testing/phone"
import { wordFailure } from "./failures"

test.each([
	["en", 30, "Try again in 30 seconds."],
	["en", 60, "Try again in 1 minute."],
	["en", 61, "Try again in 2 minutes."],
	["en", undefined, "Wait a few minutes"],
	["ru", 21, "через 21 секунду."],
	["ru", 240, "через 4 минуты."],
	["uz", 900, "15 daqiqadan so‘ng"],
])("in %s, a wait of %s s says how long it is", async (language, retryAfter, words) => {
	const phone = await freshPhone()
	phone.language = language
	require("../stores/language").followLanguage()
	const reply = { code: "too_many_attempts", message: "", retryAfter }
	expect(wordFailure(reply.code, require("i18next").t, reply)).toContain(words)
})
