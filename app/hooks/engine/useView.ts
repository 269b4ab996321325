import { viewKey, VIEWS, type ViewData, type ViewKind } from "@school-diary/core"
import { useEffect } from "react"
import useSWR from "swr"
import { useStore } from "zustand"
import type { Failure } from "../../services/sync/failure"
import type { PagedKind } from "../../services/sync/pages"
import type { Shown } from "../../services/sync/queuedWrite"
import { keptViewsIn } from "../../services/sync/viewCache"
import type { Query } from "../ui/query"
import { useCanWrite, useEngine, useIsOffline } from "./useEngine"
import { useRetryAfterSync } from "./useRetryAfterSync"

/** Saved data at once. A view that sync does not keep is fetched, and saved too. A null id asks for nothing. */
export function useSavedView<Kind extends ViewKind>(
	kind: Kind,
	id: string | null = "",
): Query<ViewData<Kind>> {
	const { userId, cache, connection, times } = useEngine()
	const key = viewKey(kind, id ?? "")
	const stored = useStore(cache.views.store, (views) => (id === null ? undefined : views[key]))
	const isOffline = useIsOffline()
	const hasSynced = useStore(times.store, (held) => held.syncedAt !== undefined)
	const isSignedIn = useCanWrite()
	const isLeftToSync = stored ? !stored.adHoc : !hasSynced && !isOffline && isSignedIn

	const {
		data: fetched,
		error,
		mutate,
	} = useSWR<unknown, Failure>(id === null || isLeftToSync ? null : [userId, key, isSignedIn], async () => {
		const { path, schema } = VIEWS[kind]
		const data = await connection.ask<unknown>({ method: "GET", path: path(id ?? "") }, schema)
		await cache.putAdHoc(key, data)
		return data
	})
	// A sync may drop the view while it is on screen. It stays there until the server has been asked for it again.
	useEffect(
		() => cache.views.store.subscribe((views, before) => void (before[key] && !views[key] && mutate())),
		[cache, key, mutate],
	)
	useRetryAfterSync(error, mutate)
	const data = stored?.data ?? (error?.isFinal ? undefined : fetched)
	return { data: data as ViewData<Kind> | undefined, failure: error, retry: () => void mutate() }
}

export function useWithUnsent<Kind extends ViewKind>(
	kind: Kind,
	id: string,
	saved: Shown<Kind> | undefined,
): Shown<Kind> | undefined {
	const engine = useEngine()
	return useStore(engine.outbox.store, () => saved && engine.withUnsent(kind, id, saved))
}

/** A view with the account's unsent work laid over it. */
export function useView<Kind extends Exclude<ViewKind, PagedKind>>(
	kind: Kind,
	id: string | null = "",
): Query<Shown<Kind>> {
	const saved = useSavedView(kind, id)
	return { ...saved, data: useWithUnsent(kind, id ?? "", saved.data as Shown<Kind> | undefined) }
}

/** Every view of a kind that sync keeps, in order of id. */
export function useKeptViews<Kind extends ViewKind>(kind: Kind): ViewData<Kind>[] {
	const views = useStore(useEngine().cache.views.store)
	return keptViewsIn(views, kind)
}
