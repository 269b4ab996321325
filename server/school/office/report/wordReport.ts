import type { Locale } from "@school-diary/core"
import { inLines, word, type Phrase, type Wordable } from "../phrases"
import { headingOf } from "../texts/headings"
import { changedThings, say } from "../texts/report"
import type { Change, ChangeGroup, Detail, Finding, FindingGroup, ImportReport } from "./report"

export interface Message<Text = string> {
	text: Text
	/** The lines that stand under it. */
	items: Text[]
}

export interface Section {
	kind: "changes" | "notes" | "doubts" | "refusals"
	title: string
	messages: Message[]
}

/** A report in one language. Its texts are plain, and hold users' own: whoever shows them escapes them. */
export interface WordedReport {
	sections: Section[]
	verdict: string
}

const CHANGES: Change[] = ["added", "changed", "cancelled"]

function andMore(count: number): Phrase[] {
	return count > 0 ? [say.more({ count })] : []
}

function ofDetail({ change, name, columns = {} }: Detail): Phrase {
	const values = Object.entries(columns).flatMap(([key, [old, now]]) => {
		const column = headingOf(key)
		if (change === "changed")
			return word(old, "en") === word(now, "en") ? [] : say.replaced({ column, old, now })
		const value = change === "added" ? now : (old ?? now)
		return value === null ? [] : say.labelled({ label: column, value })
	})
	return say[`${change}One`]({ name: values.length > 0 ? say.withValues({ name, values }) : name })
}

export function tallyOf({ what, counts }: ChangeGroup): Phrase {
	const tally = CHANGES.flatMap((change) => (counts[change] ? say[change]({ count: counts[change] }) : []))
	return say.labelled({ label: changedThings[what](), value: tally })
}

function ofChanges(group: ChangeGroup): Message<Wordable> {
	const { counts, details } = group
	const all = CHANGES.reduce((sum, change) => sum + (counts[change] ?? 0), 0)
	return {
		text: tallyOf(group),
		items: details.length > 0 ? [...details.map(ofDetail), ...andMore(all - details.length)] : [],
	}
}

function rowsOf({ rows, count }: Finding): Phrase[] {
	const first = rows.toSorted((one, other) => one - other)
	if (count <= 1) return first.map((row) => say.row({ row }))
	return [say.rows({ rows: count > rows.length ? say.firstOf({ first, count }) : first })]
}

function ofFinding(finding: Finding): Phrase {
	const { source, heading, phrase } = finding
	if (!source) return phrase
	const where = [source, ...rowsOf(finding), ...(heading ? [say.column({ heading })] : [])]
	return say.labelled({ label: where, value: phrase })
}

function ofFindings({ findings, omitted }: FindingGroup): Message<Wordable> {
	const [text = null, ...others] = findings.map(ofFinding)
	return { text, items: [...others, ...andMore(omitted)] }
}

function countOf(groups: FindingGroup[]): number {
	return groups
		.flatMap(({ findings, omitted }) => [omitted, ...findings.map(({ count }) => count || 1)])
		.reduce((sum, count) => sum + count, 0)
}

function verdictOf({ outcome, changes, doubts, refusals }: ImportReport): Phrase {
	if (outcome === "refused") return say.refused({ count: countOf(refusals) })
	if (outcome === "unconfirmed") return say.unconfirmed({ count: countOf(doubts) })
	if (changes.length === 0) return say.nothingChanged()
	return say[outcome]()
}

/** `adapt` may put each line in other words first. */
export function wordReport(
	report: ImportReport,
	language: Locale,
	adapt: (said: Wordable) => Wordable = (said) => said,
): WordedReport {
	const { outcome, changes, notes, doubts, refusals, isConfirmed } = report
	const worded = (said: Wordable): string => word(adapt(said), language)
	const section = (kind: Section["kind"], title: Phrase, messages: Message<Wordable>[]): Section => ({
		kind,
		title: worded(title),
		messages: messages.map(({ text, items }) => ({ text: worded(text), items: items.map(worded) })),
	})
	const sections = [
		section(
			"changes",
			outcome === "stored" ? say.changesMade() : say.changesToMake(),
			changes.map(ofChanges),
		),
		section("notes", say.notes(), notes.map(ofFindings)),
		section("doubts", isConfirmed ? say.confirmed() : say.toConfirm(), doubts.map(ofFindings)),
		section("refusals", say.toCorrect(), refusals.map(ofFindings)),
	]
	return {
		sections: sections.filter(({ messages }) => messages.length > 0),
		verdict: worded(verdictOf(report)),
	}
}

const BRIEF_DETAILS = 10

/** What an import changed, a line for each count and for its first few details. */
export function changesInBrief({ changes }: ImportReport): Phrase {
	const messages = changes.map((group) =>
		ofChanges({ ...group, details: group.details.slice(0, BRIEF_DETAILS) }),
	)
	return inLines(messages.flatMap(({ text, items }) => [text, ...items]))
}
