import { crc32 } from "node:zlib"
import {
	DAY,
	groupBy,
	momentOf,
	splitViewKey,
	viewKey,
	type SyncPage,
	type ViewKind,
} from "@school-diary/core"
import type { School } from "../context"
import { EVERYTHING, keysChangedSince } from "./changes"
import type { SyncPoint } from "./cursor"
import type { ReadContext, SyncWiring, ViewSources } from "./source"

export interface ViewName {
	kind: ViewKind
	id: string
	key: string
}

export interface SyncPlan extends Pick<SyncPage, "gone" | "keep"> {
	send: ViewName[]
}

/** Each view is sent again once in this many days, changed or not, so a missed `touch` mends itself. */
const REFRESH_DAYS = 7

function keptIds(sources: ViewSources, context: ReadContext, kind: ViewKind): string[] {
	const { access, classes, kept } = sources[kind]
	if (access !== "account" && access !== context.viewer.role) return []
	const keys = kept?.(context) ?? [""]
	return classes?.(context).flatMap((id) => keys.map((key) => (key ? `${id}/${key}` : id))) ?? keys
}

function named(kind: ViewKind, ids: string[]): ViewName[] {
	return ids.toSorted().map((id) => ({ kind, id, key: viewKey(kind, id) }))
}

function keptViews(sources: ViewSources, context: ReadContext): ViewName[] {
	return (Object.keys(sources) as ViewKind[]).flatMap((kind) => named(kind, keptIds(sources, context, kind)))
}

function keptAmong(sources: ViewSources, context: ReadContext, keys: ReadonlySet<string>): ViewName[] {
	const changed = [...keys].map(splitViewKey).filter((view) => view !== null)
	const byKind = groupBy(changed, (view) => view.kind)
	const send: ViewName[] = []
	for (const kind of Object.keys(sources) as ViewKind[]) {
		const ids = byKind.get(kind)?.map((view) => view.id)
		if (!ids) continue
		const kept = keptIds(sources, context, kind)
		send.push(...named(kind, ids.includes(EVERYTHING) ? kept : ids.filter((id) => kept.includes(id))))
	}
	return send
}

function isDaily(sources: ViewSources, context: ReadContext, { kind, id }: ViewName): boolean {
	const { daily = false } = sources[kind]
	return typeof daily === "function" ? daily(id, context) : daily
}

function hadItsTurn(key: string, since: string, today: string): boolean {
	const round = (date: string): number => Math.floor((Date.parse(date) / DAY + crc32(key)) / REFRESH_DAYS)
	return round(since) !== round(today)
}

/** What to send and drop for a phone whose last whole sync ended at `base`. */
export function planSync(
	school: School,
	wiring: SyncWiring,
	context: ReadContext,
	base: SyncPoint | null,
	latest: SyncPoint,
): SyncPlan {
	if (base?.seq === latest.seq && base.date === latest.date) return { send: [], gone: [], keep: null }
	const { sources } = wiring
	const changed = base
		? keysChangedSince(school.db, context.viewer.id, wiring.scopesOf(context), base.seq)
		: new Set([EVERYTHING])
	const hasChanged = ({ kind, key }: ViewName): boolean =>
		changed.has(key) || changed.has(viewKey(kind, EVERYTHING))
	const pruning = (isSent: (view: ViewName) => boolean): SyncPlan => {
		const kept = keptViews(sources, context)
		return { send: kept.filter(isSent), gone: [], keep: kept.map((view) => view.key) }
	}

	if (!base || changed.has(EVERYTHING)) return pruning(() => true)
	if (base.date !== context.today) {
		const then = wiring.contextOf(school, context.viewer, momentOf(base.date))
		const keptThen = new Set(keptViews(sources, then).map((view) => view.key))
		return pruning(
			(view) =>
				isDaily(sources, context, view) ||
				hasChanged(view) ||
				!keptThen.has(view.key) ||
				hadItsTurn(view.key, base.date, context.today),
		)
	}
	const send = keptAmong(sources, context, changed)
	const sent = new Set(send.map((view) => view.key))
	return { send, gone: [...changed].filter((key) => !sent.has(key) && !key.endsWith(EVERYTHING)), keep: null }
}
