import { viewKey, VIEWS, type Calendar, type ViewData, type ViewKind } from "@school-diary/core"
import { useEffect, useMemo } from "react"
import useSWR from "swr"
import { useStore } from "zustand"
import type { Failure } from "../../services/sync/failure"
import { keptViewsIn } from "../../services/sync/viewCache"
import { useCanWrite, useEngine } from "../school/account"

/** With neither data nor a failure, it is still on its way. */
export interface Query<Data> {
	data: Data | undefined
	failure: Failure | undefined
	retry: () => void
}

const NO_CALENDAR: Calendar = { quarters: [], daysOff: [], bells: [] }

/** Saved data at once. A view that sync does not keep is fetched, and saved too. A null id asks for nothing. */
export function useView<Kind extends ViewKind>(kind: Kind, id: string | null = ""): Query<ViewData<Kind>> {
	const { userId, cache, connection, times } = useEngine()
	const key = viewKey(kind, id ?? "")
	const stored = useStore(cache.views.store, (views) => (id === null ? undefined : views[key]))
	const isOffline = useStore(connection.store, (state) => state.isOffline)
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
	const data = stored?.data ?? (error?.isFinal ? undefined : fetched)
	return { data: data as ViewData<Kind> | undefined, failure: error, retry: () => void mutate() }
}

/** Every view of a kind that sync keeps, in order of id. */
export function useKeptViews<Kind extends ViewKind>(kind: Kind): ViewData<Kind>[] {
	const views = useStore(useEngine().cache.views.store)
	return useMemo(() => keptViewsIn(views, kind), [kind, views])
}

export function useCalendar(): Calendar {
	return useView("calendar").data ?? NO_CALENDAR
}
