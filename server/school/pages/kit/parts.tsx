import type { Tone } from "@school-diary/core"
import type { ComponentChildren, VNode } from "preact"
import type { Wordable } from "../../office/phrases"
import { say } from "./texts"
import { withQuery } from "./urls"
import { useVisit } from "./visit"

export const PAGE_SIZE = 50

export type Look = "main" | "plain" | "danger"

interface Parent {
	children?: ComponentChildren
}

export function Card({ title, id, children }: Parent & { title?: Wordable; id?: string }): VNode {
	const { t } = useVisit()
	return (
		<section class="card" id={id}>
			{title && <h2>{t(title)}</h2>}
			{children}
		</section>
	)
}

/** Fields or buttons side by side, as far as they fit. */
export function Row({ children }: Parent): VNode {
	return <div class="row">{children}</div>
}

/** Cards side by side on a wide screen. */
export function Columns({ children }: Parent): VNode {
	return <div class="columns">{children}</div>
}

export function Notice({ tone = "info", children }: Parent & { tone?: Tone }): VNode {
	return <div class={`notice ${tone}`}>{children}</div>
}

export function Badge({ tone = "quiet", text }: { tone?: Tone; text: Wordable }): VNode {
	return <span class={`badge ${tone}`}>{useVisit().t(text)}</span>
}

export function Hint({ text }: { text: Wordable }): VNode {
	return <p class="soft">{useVisit().t(text)}</p>
}

export function PrintHint(): VNode {
	return <p class="soft no-print">{useVisit().t(say.howToPrint())}</p>
}

export function LinkButton({
	to,
	label,
	look = "plain",
}: {
	to: string
	label: Wordable
	look?: Look
}): VNode {
	return (
		<a class={`button ${look}`} href={to}>
			{useVisit().t(label)}
		</a>
	)
}

export function Facts({ facts }: { facts: [label: Wordable, value: ComponentChildren][] }): VNode {
	const { t } = useVisit()
	return (
		<dl class="facts">
			{facts.map(([label, value]) => (
				<div>
					<dt>{t(label)}</dt>
					<dd>{value}</dd>
				</div>
			))}
		</dl>
	)
}

export interface Column<Item> {
	title: Wordable
	cell: (item: Item) => ComponentChildren
	/** `number` stands to the right, and neither wraps. */
	kind?: "number" | "nowrap"
}

interface TableProps<Item> {
	/** Names the table for a screen reader. */
	label: Wordable
	columns: Column<Item>[]
	rows: readonly Item[]
	/** What to do next when there are no rows. */
	empty: Wordable
}

/** Lets what is too wide scroll by itself, by keyboard too. */
export function Scroller({ label, children }: Parent & { label: Wordable }): VNode {
	return (
		<div class="scroller" role="group" aria-label={useVisit().t(label)} tabIndex={0}>
			{children}
		</div>
	)
}

export function Table<Item>({ label, columns, rows, empty }: TableProps<Item>): VNode {
	const { t } = useVisit()
	if (rows.length === 0) return <Hint text={empty} />
	return (
		<Scroller label={label}>
			<table>
				<thead>
					<tr>
						{columns.map(({ title, kind }) => (
							<th scope="col" class={kind}>
								{t(title)}
							</th>
						))}
					</tr>
				</thead>
				<tbody>
					{rows.map((row) => (
						<tr>
							{columns.map(({ cell, kind }) => (
								<td class={kind}>{cell(row)}</td>
							))}
						</tr>
					))}
				</tbody>
			</table>
		</Scroller>
	)
}

/** How many rows come before a page. A page past the end is the last one. */
export function offsetOf(page: number, total: number, size: number = PAGE_SIZE): number {
	return Math.max(0, Math.min(page, Math.ceil(total / size)) - 1) * size
}

export function pageOf<Item>(items: readonly Item[], page: number, size: number = PAGE_SIZE): Item[] {
	const offset = offsetOf(page, items.length, size)
	return items.slice(offset, offset + size)
}

export function Pager({
	page,
	total,
	size = PAGE_SIZE,
}: {
	page: number
	total: number
	size?: number
}): VNode | null {
	const { t, url } = useVisit()
	if (total <= size) return null
	const offset = offsetOf(page, total, size)
	const step = (by: number): string => withQuery(url, { page: offset / size + 1 + by })
	return (
		<nav class="pager" aria-label={t(say.pages())}>
			{offset > 0 && <LinkButton to={step(-1)} label={say.previous()} />}
			<span>{t(say.rowsOf({ first: offset + 1, last: Math.min(total, offset + size), total }))}</span>
			{offset + size < total && <LinkButton to={step(1)} label={say.next()} />}
		</nav>
	)
}
