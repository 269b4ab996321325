import { importPaths, importTables } from "../school/office/import"
import { wordReport } from "../school/office/report/wordReport"

function linesOf(report, ...kinds: string[]): string[] {
	return wordReport(report, "en")
		.sections.filter(({ kind }) => kinds.includes(kind))
		.flatMap(({ messages }) => messages.flatMap(({ text, items }) => [text, ...items]))
}

/** An import that was refused, or not confirmed. */
export class ImportFailure extends Error {
	readonly problems: string[]

	constructor(readonly report) {
		super()
		this.problems = [...linesOf(report, "refusals"), ...(report.isConfirmed ? [] : linesOf(report, "doubts"))]
		this.message = this.problems.join("\n")
	}
}

/** Makes an import throw when it stops, and otherwise give its report in English, with the new passwords. */
function forTests(run) {
	return async (school, input, options = {}) => {
		let passwords = []
		const report = await run(school, input, { keepPasswords: (issued) => (passwords = issued), ...options })
		if (["refused", "unconfirmed"].includes(report.outcome)) throw new ImportFailure(report)
		return {
			report,
			passwords,
			tally: new Map(report.changes.map(({ what, counts }) => [what, counts])),
			changes: linesOf(report, "changes"),
			notes: linesOf(report, "notes"),
		}
	}
}

export const loadPaths = forTests(importPaths)
export const loadTables = forTests(importTables)
