import {
	momentOf,
	splitViewKey,
	toInstant,
	VIEW_FORMAT,
	viewKey,
	VIEWS,
	type SyncPage,
	type ViewKind,
} from "@school-diary/core"
import { z } from "zod"
import type { Viewer } from "../../school/accounts/sessions"
import type { School } from "../context"
import { prepared } from "../database/prepared"
import { EVERYTHING, keysChangedSince, latestSeq } from "./changes"
import { decodeCursor, encodeCursor, type SyncPoint } from "./cursor"
import { scopesOf } from "../../wiring/api/scopes"
import { readingOf, type Reading } from "./source"
import { SOURCES } from "../../wiring/api/views"
import { syncEpoch } from "./tables"

interface ViewName {
	kind: ViewKind
	id: string
}

interface Plan extends Pick<SyncPage, "gone" | "keep"> {
	send: ViewName[]
}

const VIEWS_PER_PAGE = 250
const KINDS = Object.keys(SOURCES) as ViewKind[]
const SHAPES = new Map(KINDS.map((kind) => [kind, z.compile(VIEWS[kind].schema)]))

const epochRow = prepared((db) => db.select().from(syncEpoch).prepare())

function keyOf({ kind, id }: ViewName): string {
	return viewKey(kind, id)
}

function keptViews(reading: Reading, kinds: readonly ViewKind[]): ViewName[] {
	return kinds.flatMap((kind) =>
		SOURCES[kind]
			.ids(reading)
			.toSorted()
			.map((id) => ({ kind, id })),
	)
}

function comesAfter(view: ViewName, other: ViewName): boolean {
	return view.kind === other.kind ? view.id > other.id : KINDS.indexOf(view.kind) > KINDS.indexOf(other.kind)
}

function planSync(school: School, reading: Reading, base: SyncPoint | null): Plan {
	const changed = base ? keysChangedSince(school.db, scopesOf(reading), base.seq) : new Set([EVERYTHING])
	if (!base || changed.has(EVERYTHING)) {
		const kept = keptViews(reading, KINDS)
		return { send: kept, gone: [], keep: kept.map(keyOf) }
	}
	const hasChanged = (view: ViewName): boolean =>
		changed.has(keyOf(view)) || changed.has(viewKey(view.kind, EVERYTHING))
	if (base.date !== reading.today) {
		const kept = keptViews(reading, KINDS)
		const keptThen = new Set(
			keptViews(readingOf(school, reading.viewer, momentOf(base.date)), KINDS).map(keyOf),
		)
		const send = kept.filter(
			(view) => SOURCES[view.kind].daily || hasChanged(view) || !keptThen.has(keyOf(view)),
		)
		return { send, gone: [], keep: kept.map(keyOf) }
	}
	const changedKinds = new Set([...changed].map((key) => splitViewKey(key)?.kind))
	const kept = keptViews(
		reading,
		KINDS.filter((kind) => changedKinds.has(kind)),
	)
	const send = kept.filter(hasChanged)
	const sent = new Set(send.map(keyOf))
	const gone = [...changed].filter((key) => !sent.has(key) && !key.endsWith(EVERYTHING))
	return { send, gone, keep: null }
}

/**
 * One page of what changed for the viewer since a cursor. The last page's cursor points at the moment of
 * the first, so whatever changed between pages comes again with the next sync.
 */
export function syncPage(school: School, viewer: Viewer, since: string | undefined): SyncPage {
	const reading = readingOf(school, viewer)
	const { epoch, base, paging } = decodeCursor(since, epochRow(school.db).get()?.epoch ?? "")
	const target = paging?.target ?? { seq: latestSeq(school.db), date: reading.today }
	const plan = planSync(school, reading, base)

	const lastSent = paging && splitViewKey(paging.after)
	const remaining = lastSent ? plan.send.filter((view) => comesAfter(view, lastSent)) : plan.send
	const page = remaining.slice(0, VIEWS_PER_PAGE)
	const cutAt = remaining.length > page.length ? page.at(-1) : undefined

	return {
		// Parsing drops any field that a view's own read would not show.
		views: Object.fromEntries(
			page.map((view) => [
				keyOf(view),
				SHAPES.get(view.kind)?.parse(SOURCES[view.kind].read(reading, view.id)),
			]),
		),
		format: VIEW_FORMAT,
		gone: cutAt ? [] : plan.gone,
		keep: cutAt ? null : plan.keep,
		cursor: encodeCursor(
			cutAt ? { epoch, base, paging: { target, after: keyOf(cutAt) } } : { epoch, base: target },
		),
		epoch,
		more: cutAt !== undefined,
		serverTime: toInstant(school.clock()),
	}
}
