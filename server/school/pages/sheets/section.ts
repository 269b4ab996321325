import type { Section } from "../kit"
import { downloadRoutes } from "./downloads"
import { SHEETS } from "./paths"
import { reportRoutes } from "./report"
import { slipRoutes, unprintedSlips } from "./slips"
import { startRoutes, stillToLoad } from "./start"
import { say } from "./texts"

const STYLE = `
.report { overflow-wrap: anywhere }
.report li { margin-block: 4px }
.changes > * + *, .batch { border-top: 1px solid var(--hairline) }
.changes summary, .changes > p { padding-block: 11px; font-weight: 700 }
.changes summary { cursor: pointer }
.changes :is(summary, p)::first-letter { text-transform: uppercase }
.changes ul { margin-bottom: 12px }
.decision, .batch, .batch form { display: flex; flex-flow: row wrap; gap: 4px 12px; align-items: end }
.decision { row-gap: 12px; justify-content: space-between }
.batch { justify-content: space-between; padding-top: 16px; row-gap: 8px }
.batch > :is(h3, p) { width: 100% }`

export const sheetsSection: Section = {
	title: say.title(),
	path: SHEETS,
	routes: [...startRoutes, ...downloadRoutes, ...reportRoutes, ...slipRoutes],
	attention: (visit) => [...stillToLoad(visit), ...unprintedSlips(visit)],
	style: STYLE,
}
