import * as fc from "fast-check"
import { expect, test } from "vitest"
import { continueList, readThrough } from "./pages"

const SIZE = 4

function pageOf(list, before = Infinity) {
	const rest = list.filter(({ seq }) => seq < before)
	return { items: rest.slice(0, SIZE), next: rest.length > SIZE ? rest[SIZE - 1].seq : null }
}

test("an opened list has each item once and in order, as items come, go and move to the top", () =>
	fc.assert(
		fc.asyncProperty(
			fc.integer({ min: 2, max: 17 }),
			fc.array(fc.tuple(fc.constantFrom("add", "remove", "raise"), fc.nat()), { maxLength: 15, size: "max" }),
			async (lastCursor, changes) => {
				let seq = 20
				let list = Array.from({ length: seq }, (_, index) => ({ id: String(seq - index), seq: seq - index }))
				const read = () => readThrough(pageOf(list), lastCursor, async (before) => pageOf(list, before))
				for (const [change, pick] of changes) {
					const stale = await read()
					const picked = list[pick % list.length]
					if (change !== "add") list = list.filter((item) => item !== picked)
					if (change !== "remove")
						list = [{ seq: ++seq, id: change === "add" ? String(seq) : picked.id }, ...list]

					const [meanwhile, fresh] = [stale, await read()].map((longer) => continueList(pageOf(list), longer))
					// Until the list is read again, a removal past the first page cannot be known.
					const known = meanwhile.items.filter((item) => change !== "remove" || item !== picked)
					for (const items of [known, fresh.items]) expect(items).toEqual(list.slice(0, items.length))
					expect(fresh.items).toEqual(expect.arrayContaining(pageOf(list, lastCursor).items))
					expect(fresh.next === null).toBe(fresh.items.length === list.length)
				}
			},
		),
		{ seed: 2027 },
	))
