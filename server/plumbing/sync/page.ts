import {
	splitViewKey,
	toInstant,
	VIEW_FORMAT,
	VIEWS,
	type SyncPage,
	type ViewKind,
	type ViewRequest,
} from "@school-diary/core"
import { z } from "zod"
import type { School } from "../context"
import { readEpoch } from "../database/epoch"
import { latestSeq } from "./changes"
import { decodeCursor, encodeCursor } from "./cursor"
import { planSync, type ViewName } from "./plan"
import type { ReadContext, SyncWiring, ViewSources } from "./source"

const VIEWS_PER_PAGE = 250
const SHAPES = new Map(Object.entries(VIEWS).map(([kind, { schema }]) => [kind, z.compile(schema)]))

/** Parsing drops any field that the view's own route would not show. */
function readView<Kind extends ViewKind>(
	sources: ViewSources,
	context: ReadContext,
	kind: Kind,
	id: string,
): unknown {
	return SHAPES.get(kind)?.parse(sources[kind].read(context, VIEWS[kind].requestOf(id) as ViewRequest<Kind>))
}

function viewsAfter(sources: ViewSources, views: ViewName[], key: string | undefined): ViewName[] {
	const last = key && splitViewKey(key)
	if (!last) return views
	const kinds = Object.keys(sources)
	return views.filter(({ kind, id }) =>
		kind === last.kind ? id > last.id : kinds.indexOf(kind) > kinds.indexOf(last.kind),
	)
}

/**
 * One page of what changed for the viewer since a cursor. The last page's cursor points at the moment of
 * the first, so whatever changed between pages comes again with the next sync.
 */
export function syncPage(
	school: School,
	wiring: SyncWiring,
	context: ReadContext,
	since: string | undefined,
): SyncPage {
	const { epoch, base, paging } = decodeCursor(since, readEpoch(school.db).epoch)
	const latest = { seq: latestSeq(school.db), date: context.today }
	const target = paging?.target ?? latest
	const plan = planSync(school, wiring, context, base, latest)

	const remaining = viewsAfter(wiring.sources, plan.send, paging?.after)
	const page = remaining.slice(0, VIEWS_PER_PAGE)
	const cutAt = remaining.length > page.length ? page.at(-1) : undefined

	return {
		views: Object.fromEntries(
			page.map(({ kind, id, key }) => [key, readView(wiring.sources, context, kind, id)]),
		),
		format: VIEW_FORMAT,
		gone: cutAt ? [] : plan.gone,
		keep: cutAt ? null : plan.keep,
		cursor: encodeCursor(
			cutAt ? { epoch, base, paging: { target, after: cutAt.key } } : { epoch, base: target },
		),
		epoch,
		more: cutAt !== undefined,
		serverTime: toInstant(school.clock()),
	}
}
