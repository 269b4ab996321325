import { viewKey, VIEWS } from "@school-diary/core"
import { useEffect, useMemo, useState } from "react"
import useSWR from "swr"
import type { Failure } from "../../services/sync/failure"
import {
	continueList,
	readThrough,
	toPage,
	type ListItem,
	type Page,
	type PagedKind,
} from "../../services/sync/pages"
import type { Shown, ShownItem } from "../../services/sync/queuedWrite"
import type { PagedQuery } from "../ui/query"
import { useEngine } from "./useEngine"
import { useSavedView, useWithUnsent } from "./useView"

/** Which list the user has opened past its first page, and how far. */
interface Reach {
	key: string
	lastCursor: number
}

const NO_ITEMS: never[] = []

/**
 * A long list, with unsent work laid over it. Its first page is saved on the phone. Older ones are fetched when
 * asked for, and again after each sync while they are open.
 */
export function usePagedView<Kind extends PagedKind>(
	kind: Kind,
	id: string = "",
): PagedQuery<ShownItem<Kind>> {
	type Items = Page<ListItem<Kind>>
	const engine = useEngine()
	const key = viewKey(kind, id)
	const saved = useSavedView(kind, id)
	// An effect below fetches whenever this changes, so its identity is not left to the compiler.
	const first = useMemo(() => saved.data && toPage(kind, saved.data), [kind, saved.data])
	const [reach, setReach] = useState<Reach>()

	async function fetchPage(before: number): Promise<Items> {
		const start = VIEWS[kind].path(id)
		const path = `${start}${start.includes("?") ? "&" : "?"}before=${before}`
		return toPage(kind, await engine.connection.ask<unknown>({ method: "GET", path }, VIEWS[kind].schema))
	}

	const { data, error, isLoading, mutate } = useSWR<Items & Reach, Failure>(
		reach?.key === key ? [engine.userId, reach] : null,
		first && reach
			? async () => ({ ...reach, ...(await readThrough(first, reach.lastCursor, fetchPage)) })
			: null,
		{ keepPreviousData: true },
	)
	useEffect(() => void mutate(), [first, mutate])
	useEffect(() => engine.onSynced(() => void mutate()), [engine, mutate])
	useEffect(
		() =>
			engine.cache.onListChange(
				kind,
				id,
				(change) => void mutate((held) => held && { ...held, items: change(held.items) }),
			),
		[engine, id, kind, mutate],
	)

	const longer = data?.key === key ? data : undefined
	const list = first && longer ? continueList(first, longer) : first
	const items = useWithUnsent(kind, id, (list?.items ?? NO_ITEMS) as Shown<Kind>) as ShownItem<Kind>[]
	const next = list?.next ?? null
	const isAskedFor = reach?.key === key && reach.lastCursor === next
	return {
		...saved,
		// Unsent work shows even in a list that is not on the phone.
		data: list || items.length > 0 ? items : undefined,
		older: {
			hasMore: next !== null,
			isLoading,
			failure: isAskedFor ? error : undefined,
			load() {
				if (isAskedFor) void mutate()
				else if (next !== null) setReach({ key, lastCursor: next })
			},
		},
	}
}
