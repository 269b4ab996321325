import type { VNode } from "preact"
import { money, urlOf, useVisit, type Column } from "../kit"
import { PATHS } from "./paths"
import { say } from "./texts"

export function Sum({ tiyin }: { tiyin: number }): VNode {
	return <>{useVisit().t(money(tiyin))}</>
}

export function Day({ date }: { date: string }): VNode {
	return <>{useVisit().format.fullDate(date)}</>
}

export function StudentLink({ id, name }: { id: string; name: string }): VNode {
	return <a href={urlOf(PATHS.student, { id })}>{name}</a>
}

function Purpose({ title, number }: { title: string; number: string }): VNode {
	return (
		<>
			{title} <small class="soft nowrap beneath">{useVisit().t(say.number({ number }))}</small>
		</>
	)
}

export const PURPOSE: Column<{ title: string; number: string }> = {
	title: say.purpose(),
	cell: (row) => <Purpose {...row} />,
}
export const AMOUNT: Column<{ amountTiyin: number }> = {
	title: say.amount(),
	kind: "number",
	cell: (row) => <Sum tiyin={row.amountTiyin} />,
}
export const DUE: Column<{ dueDate: string }> = {
	title: say.due(),
	kind: "nowrap",
	cell: (row) => <Day date={row.dueDate} />,
}
