import { expect, test, type Locator } from "@playwright/test"
import type { Phone } from "./phone"

export interface Figure {
	name: string
	value: number
	budget: number | { atLeast: number }
}

/** The benchmark runs the tests with this tag, and prints their figures. */
export const BUDGET = { tag: "@budget" }

export async function expectWithin(name: string, budget: Figure["budget"], count: () => Promise<number>) {
	let value = NaN
	const polled = expect.poll(async () => (value = await count()), name)
	try {
		await (typeof budget === "number"
			? polled.toBeLessThanOrEqual(budget)
			: polled.toBeGreaterThanOrEqual(budget.atLeast))
	} finally {
		test.info().annotations.push({ type: "budget", description: JSON.stringify({ name, value, budget }) })
	}
}

/** Counts the page's events of a type from now on: `pointerup` for taps, `input` for typing. */
export async function counting({ page }: Phone, type: string) {
	await page.evaluate(`${type}Count = 0, addEventListener("${type}", () => ${type}Count++, true)`)
	return () => page.evaluate<number>(`${type}Count`)
}

/** How many of these are whole in view. */
export function inView(things: Locator) {
	return () =>
		things.evaluateAll(
			(elements) =>
				new Promise<number>((resolve) => {
					if (elements.length === 0) resolve(0)
					const observer = new IntersectionObserver((seen) => {
						observer.disconnect()
						resolve(seen.filter(({ intersectionRatio }) => intersectionRatio > 0.999).length)
					})
					for (const element of elements) observer.observe(element)
				}),
		)
}
