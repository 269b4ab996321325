import { mergePayments } from "./payments"

const payments = [
	{ id: "tried", createdAt: "2027-01-15T10:00:00Z" },
	{ id: "paid", createdAt: "2026-11-03T10:00:00Z" },
]
const settled = [
	{ id: "autumn", settledOn: "2026-09-05" },
	{ id: "winter", settledOn: "2027-01-15" },
]
const order = (hasOlder) => mergePayments(payments, settled, hasOlder).map(({ id }) => id)

test("desk payments stand among the others by date, above that day's attempts", () => {
	expect(order(false)).toEqual(["winter", "tried", "paid", "autumn"])
})

test("a desk payment waits until the payments of its time are loaded", () => {
	expect(order(true)).toEqual(["winter", "tried", "paid"])
})
