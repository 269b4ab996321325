import type { ViewData, ViewKind } from "@school-diary/core"

export type PagedKind = {
	[Kind in ViewKind]: ViewData<Kind> extends { next: number | null } ? Kind : never
}[ViewKind]

/** Where each long list has its items. */
export const ITEMS_FIELD = {
	announcements: "announcements",
	feed: "notifications",
	payments: "payments",
	thread: "messages",
	threads: "threads",
} as const satisfies { [Kind in PagedKind]: keyof ViewData<Kind> }

export type ListItem<Kind extends PagedKind> = { id: string } & (ViewData<Kind> extends Record<
	(typeof ITEMS_FIELD)[Kind],
	(infer Item)[]
>
	? Item
	: never)

/** A stretch of a long list, newest first. `next` is the cursor of what follows it. */
export interface Page<Item> {
	items: Item[]
	next: number | null
}

export function toPage<Kind extends PagedKind>(kind: Kind, view: unknown): Page<ListItem<Kind>> {
	const fields = view as Record<string, unknown>
	return { items: fields[ITEMS_FIELD[kind]], next: fields.next } as Page<ListItem<Kind>>
}

function append<Item extends { id: string }>(newer: Item[], older: Item[]): Item[] {
	const ids = new Set(newer.map(({ id }) => id))
	return [...newer, ...older.filter(({ id }) => !ids.has(id))]
}

/** A fresh first page, then what follows its last item in a longer list that was read before. */
export function continueList<Item extends { id: string }>(first: Page<Item>, longer: Page<Item>): Page<Item> {
	if (first.next === null) return first
	const edge = longer.items.findIndex(({ id }) => id === first.items.at(-1)?.id)
	return { items: append(first.items, longer.items.slice(edge + 1)), next: longer.next }
}

/** Reads on to the end of the page at `lastCursor`, which stays the list's end however many items come on top. */
export async function readThrough<Item extends { id: string }>(
	first: Page<Item>,
	lastCursor: number,
	fetchPage: (before: number) => Promise<Page<Item>>,
): Promise<Page<Item>> {
	let list = first
	let before = first.next
	while (before !== null) {
		const page: Page<Item> = await fetchPage(before)
		list = { items: append(list.items, page.items), next: page.next }
		before = before > lastCursor && page.next !== null ? Math.max(page.next, lastCursor) : null
	}
	return list
}
