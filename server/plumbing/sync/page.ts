import {
	splitViewKey,
	syncPageSchema,
	toInstant,
	VIEW_FORMAT,
	VIEWS,
	type SyncPage,
	type ViewKind,
	type ViewRequest,
} from "@school-diary/core"
import type { School, Viewer } from "../context"
import { readEpoch } from "../database/epoch"
import { EMPTY_OBJECT, isJson, jsonWriter, withFields, type Json } from "../http/json"
import { decodeCursor, encodeCursor } from "./cursor"
import { snapshotSeq } from "./memo"
import { planSync, type ViewName } from "./plan"
import type { ReadContext, SyncWiring, ViewSources } from "./source"

const VIEWS_PER_PAGE = 250
const WRITERS = Object.fromEntries(
	Object.entries(VIEWS).map(([kind, { schema }]) => [kind, jsonWriter<unknown>(schema)]),
) as Record<ViewKind, (view: unknown) => Json<unknown>>
const writeEnvelope = jsonWriter(syncPageSchema.omit({ views: true }))

function readView<Kind extends ViewKind>(
	sources: ViewSources,
	context: ReadContext,
	kind: Kind,
	id: string,
): Json<unknown> {
	const view = sources[kind].read(context, VIEWS[kind].requestOf(id) as ViewRequest<Kind>)
	return isJson(view) ? view : WRITERS[kind](view)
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
 * the first, so whatever changed between pages comes again with the next sync. `syncedTo` is that moment.
 */
export function syncPage(
	school: School,
	wiring: SyncWiring,
	viewer: Viewer,
	since: string | undefined,
): { json: Json<SyncPage>; syncedTo: number | null } {
	const context = wiring.contextOf(school, viewer)
	const { epoch, base, paging } = decodeCursor(since, readEpoch(school.db).epoch)
	const latest = { seq: snapshotSeq(school.db), date: context.today }
	const target = paging?.target ?? latest
	const plan = planSync(school, wiring, context, base, latest)

	const remaining = viewsAfter(wiring.sources, plan.send, paging?.after)
	const page = remaining.slice(0, VIEWS_PER_PAGE)
	const cutAt = remaining.length > page.length ? page.at(-1) : undefined

	const views: Record<string, Json<unknown>> = {}
	for (const { kind, id, key } of page) views[key] = readView(wiring.sources, context, kind, id)
	const envelope = writeEnvelope({
		format: VIEW_FORMAT,
		gone: cutAt ? [] : plan.gone,
		keep: cutAt ? null : plan.keep,
		cursor: encodeCursor(
			cutAt ? { epoch, base, paging: { target, after: cutAt.key } } : { epoch, base: target },
		),
		epoch,
		more: cutAt !== undefined,
		serverTime: toInstant(school.clock()),
	})
	return {
		json: withFields(envelope, { views: withFields(EMPTY_OBJECT, views) }),
		syncedTo: cutAt ? null : target.seq,
	}
}
