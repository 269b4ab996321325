import { VIEWS, type ViewData, type ViewKind } from "@school-diary/core"
import useSWR from "swr"
import useSWRInfinite from "swr/infinite"
import type { z } from "zod"
import type { Failure } from "../../services/sync/failure"
import { useEngine } from "../school/account"
import { useView, type Query } from "./useView"

type PagedKind = {
	[Kind in ViewKind]: ViewData<Kind> extends { next: number | null } ? Kind : never
}[ViewKind]

export interface OlderPages {
	hasMore: boolean
	isLoading: boolean
	failure: Failure | undefined
	load: () => void
}

/** A read that is of use only while fresh, so it is not saved. A null path asks for nothing. */
export function useRemoteQuery<Reply>(
	path: string | null,
	schema: z.ZodType<Reply>,
	refreshInterval?: number,
): Query<Reply> {
	const { userId, connection } = useEngine()
	const { data, error, mutate } = useSWR<Reply, Failure>(
		path === null ? null : [userId, path],
		() => connection.ask({ method: "GET", path: path ?? "" }, schema),
		{ refreshInterval },
	)
	return { data, failure: error, retry: () => void mutate() }
}

/** A long list: its first page is saved on the phone, and older ones are fetched when asked for. */
export function usePages<Kind extends PagedKind>(
	kind: Kind,
	id: string = "",
): Query<ViewData<Kind>[]> & { older: OlderPages } {
	const { userId, connection } = useEngine()
	const first = useView(kind, id)
	const path = VIEWS[kind].path(id)
	const nextOf = (page: unknown): number | null => (page as ViewData<PagedKind> | undefined)?.next ?? null

	const {
		data = [],
		error,
		isValidating,
		setSize,
	} = useSWRInfinite<unknown, Failure>(
		(_index, previous) => {
			const before = nextOf(previous ?? first.data)
			return before === null
				? null
				: { userId, path: `${path}${path.includes("?") ? "&" : "?"}before=${before}` }
		},
		(key: { path: string }) => connection.ask<unknown>({ method: "GET", path: key.path }, VIEWS[kind].schema),
		{ initialSize: 0, persistSize: true, revalidateFirstPage: false },
	)
	const pages = first.data && [first.data, ...(data as ViewData<Kind>[])]
	const older = {
		hasMore: nextOf(pages?.at(-1)) !== null,
		isLoading: isValidating,
		failure: error,
		load: (): void => void setSize(data.length + 1),
	}
	return { ...first, data: pages, older }
}
