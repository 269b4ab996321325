import { passwordForm, passwordPage, passwordTab } from "../account/password"
import { definePage, ROOT, type Section } from "../kit"
import { overview } from "./overview"
import { RECORD, recordPage } from "./record"
import { say } from "./texts"

const STYLE = `
.attention, .record { padding: 0; list-style: none }
.attention li { border-radius: 12px }
.attention li + li { margin-top: 8px }
.attention li > * { display: flex; justify-content: space-between; align-items: center; gap: 12px; padding: 12px 16px; color: inherit; text-decoration: none; overflow-wrap: anywhere }
.attention a::after { content: "›" / ""; font-weight: 700 }
.attention li:has(a:hover) { box-shadow: 0 0 0 2px }
.record li { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 10px 0; border-top: 1px solid var(--hairline); break-inside: avoid }
.record li > p { flex: 0 1 19rem; min-width: 0 }
.record b { display: inline-block }
.record li > div { flex: 1 1 20rem }
.record summary { width: fit-content; padding: 11px 0; color: var(--brand); cursor: pointer }`

/** The first page, which gathers what the other sections want seen. */
export function homeSection(others: readonly Section[]): Section {
	return {
		title: say.title(),
		path: ROOT,
		tabs: [{ title: say.today(), path: ROOT }, { title: say.record(), path: RECORD }, passwordTab],
		routes: [
			definePage({ path: ROOT, answer: (visit) => overview(visit, others) }),
			recordPage,
			passwordPage,
			passwordForm,
		],
		style: STYLE,
	}
}
