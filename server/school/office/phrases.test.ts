import { expect, test, vi } from "vitest"
import { phrases, word } from "./phrases"

vi.mock("./phrases", { spy: true })

function placeholdersOf(template: string) {
	return new Set(template.match(/\{[^}]*\}/g))
}

test("every phrase has the same placeholders in all three languages", async () => {
	for (const load of Object.values(import.meta.glob("./texts/*.ts"))) await load()
	await import("../../wiring/api/server")
	const all = vi.mocked(phrases).mock.calls.flatMap(([byCode]) => Object.entries(byCode))
	expect(all.length).toBeGreaterThan(200)
	for (const [code, templates] of all) {
		const english = placeholdersOf(templates.en)
		expect([code, placeholdersOf(templates.ru), placeholdersOf(templates.uz)]).toEqual([
			code,
			english,
			english,
		])
		expect(templates.uz).not.toMatch(/\p{L}['`ʻʼ]\p{L}/u)
	}
})

test("users' text is never taken for a placeholder", () => {
	const { pair } = phrases({ pair: { en: "{one} {other}", ru: "", uz: "" } })
	expect(word(pair({ one: "{other} $&", other: [1, null] }), "en")).toBe("{other} $& 1, —")
})
