import type { Section } from "../kit"
import { cardRoutes } from "./cards"
import { finalsDue, finalsRoutes } from "./finals"
import { journalRoutes } from "./journal"
import { latePage, lateThisWeek } from "./late"
import { CARDS, CLASSES, FINALS, JOURNALS, LATE } from "./paths"
import { say } from "./texts"
import { overdueLogs, unfinishedRoutes } from "./unfinished"

const STYLE = `
.course table { font-size: 0.875rem }
.course table:not(.marks) td { padding-block: 4px; vertical-align: top }
.course table:not(.marks) td:not(.nowrap) { min-width: 10rem; white-space: pre-wrap; overflow-wrap: anywhere }
.course .nowrap { width: 7rem }
.marks { width: auto }
.marks :is(th, td):nth-child(n) { padding: 4px; border: 1px solid var(--hairline); text-align: center }
.marks th.name:first-child { min-width: 8rem; text-align: left }
.marks .day { min-width: 1.625rem }
.marks tbody th, .report-card tbody th { font-weight: 400; color: inherit }
.marks .total, .report-card .total { font-weight: 700 }
.report-card { max-width: 45rem }
.report-card h2 { font-size: 1.375rem }
.report-card tr > :not(:first-child) { text-align: center }
.report-card tfoot { border-top: 2px solid var(--inkSoft) }
.report-card tfoot th { font-weight: 400 }
@media screen {
	.course .sheet + .sheet hgroup, .signatures { display: none }
	.marks td { white-space: nowrap }
}
@media screen and (min-width: 60rem) { .marks .name { position: sticky; left: 0; white-space: nowrap; background: var(--panel) } }
@media print {
	.course hgroup, .course .scroller { margin-bottom: 2mm }
	.course hgroup > * { display: inline; margin-right: 4mm }
	.course .marks { font-size: 8pt; line-height: 1.1 }
	.marks :is(th, td):nth-child(n) { padding: 0.1mm 0.8mm }
	.marks th.name:first-child { min-width: 48mm }
	.marks .day { min-width: 5mm }
	.course table:not(.marks) td { padding-block: 0.4mm }
	.report-card { max-width: none; font-size: 12pt }
	.report-card th { font-size: 11pt }
	.report-card hgroup { margin-bottom: 8mm; text-align: center }
	.report-card h2 { margin-top: 4mm; font-size: 18pt }
	.signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 12mm; margin-top: 18mm; font-size: 10pt; break-inside: avoid }
	.signatures p { border-top: 1px solid }
}`

export const journalsSection: Section = {
	title: say.title(),
	path: JOURNALS,
	tabs: [
		{ title: say.unfinishedTab(), path: JOURNALS },
		{ title: say.late(), path: LATE },
		{ title: say.classJournals(), path: CLASSES },
		{ title: say.finals(), path: FINALS },
		{ title: say.cards(), path: CARDS },
	],
	routes: [...unfinishedRoutes, latePage, ...journalRoutes, ...finalsRoutes, ...cardRoutes],
	attention: (visit) => [...overdueLogs(visit), ...finalsDue(visit), ...lateThisWeek(visit)],
	style: STYLE,
}
