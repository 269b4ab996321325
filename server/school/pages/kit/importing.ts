import { randomUUID } from "node:crypto"
import { HOUR } from "@school-diary/core"
import { LRUCache } from "lru-cache"
import { importJob, type FormRows, type ImportOutcome, type ImportSource } from "../../office/apart/importJob"
import type { Phrase, Wordable } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import type { ImportReport } from "../../office/report/report"
import { MB } from "../../office/sheets/limits"
import { say as ofReport } from "../../office/texts/report"
import type { FileLimits, Outcome, SentFile } from "./define"
import { inPageWords, say } from "./importWords"
import { BadForm } from "./input"
import { ROOT, urlOf } from "./urls"
import type { FormError, Visit } from "./visit"

/** The `files` of a form that calls `importFiles`. */
export const SHEET_FILES: FileLimits = { count: 100, bytes: 20 * MB }
/** The `accept` of its `FileField`. */
export const SHEET_TYPES = ".xlsx,.xlsm,.xls,.csv,.tsv,.txt"
/** These lie under the section that led to them, so that the navigation stays where it was. */
export const REPORT_PAGE = `${ROOT}/:section/report/:id`
export const SLIPS_PAGE = `${ROOT}/:section/slips/:id`

/** How an import ends once it is stored. One that leaves slips or notes shows them on its way. */
interface Ending {
	/** By default, the files' names and the count of each change. */
	notice?: Phrase
	/** Back to the form's page by default. */
	to?: string | ((outcome: ImportOutcome) => string)
}

interface RowOptions extends Ending {
	notice: Phrase
	/** Asks for confirmation even when nothing is in doubt. A text stands at the top of the preview. */
	preview?: boolean | Phrase
	/** The form's field for each column that it names otherwise. */
	fields?: Partial<Record<string, string>>
}

/** An import between its preview and its confirmation, or just after. It is only ever in memory. */
export interface HeldImport extends ImportOutcome {
	id: string
	clerk: string
	/** Empty when the rows came from a form. */
	fileNames: string[]
	/** Dropped as soon as it cannot be stored any more. */
	source?: ImportSource
	isStoring?: boolean
	intro?: Phrase
	ending: Ending & Required<Pick<Ending, "to">>
	/** The form's page, as it was filled in. */
	backUrl: string
}

const held = new LRUCache<string, HeldImport>({
	ttl: 2 * HOUR,
	ttlAutopurge: true,
	maxSize: 3 * SHEET_FILES.bytes,
	sizeCalculation: ({ source }): number =>
		(source && "files" in source ? source.files : []).reduce((size, file) => size + file.bytes.length, MB),
})

/** Only whoever began an import finds it. */
export function heldImport({ clerk }: Visit, id: string): HeldImport | undefined {
	const one = held.get(id)
	return one?.clerk === clerk ? one : undefined
}

export function dropImport({ id }: HeldImport): void {
	held.delete(id)
}

export function inSection({ url }: Visit, path: string, id: string): string {
	return urlOf(path, { section: url.split(/[?#]/)[0]?.split("/")[2] ?? "sheets", id })
}

export function nextUrl(one: HeldImport): string {
	return typeof one.ending.to === "string" ? one.ending.to : one.ending.to(one)
}

function hold(visit: Visit, one: HeldImport): string {
	if (one.report.outcome === "stored" || one.report.outcome === "refused") delete one.source
	// Setting the same object again would not weigh it anew.
	held.delete(one.id)
	held.set(one.id, one)
	return inSection(visit, REPORT_PAGE, one.id)
}

function conclude(visit: Visit, one: HeldImport): Outcome {
	const { report, slipsId, fileNames, notice = ofReport.nothingChanged() } = one
	if (report.outcome !== "stored") return { notice: null, to: hold(visit, one) }
	const to = slipsId || report.notes.length + fileNames.length > 0 ? hold(visit, one) : nextUrl(one)
	return { notice, record: null, to }
}

async function begin(
	visit: Visit,
	source: ImportSource,
	dryRun: boolean,
	{ notice, to = visit.url }: Ending,
): Promise<HeldImport> {
	const outcome = await visit.tools.runApart(importJob, { source, dryRun, clerk: visit.clerk, notice })
	const awaitsAnswer = outcome.report.outcome === "previewed" || outcome.report.outcome === "unconfirmed"
	return {
		...outcome,
		id: randomUUID(),
		clerk: visit.clerk,
		fileNames: "files" in source ? source.files.map((file) => file.name) : [],
		source,
		ending: { notice, to },
		backUrl: (awaitsAnswer && visit.keepTyped?.()) || visit.url,
	}
}

function errorsOf({ refusals }: ImportReport, fields: RowOptions["fields"]): FormError[] {
	// A form's table is headed by the columns' keys, and a column that it lacks is named by a phrase with that code.
	const keyOf = (heading?: Wordable): string | undefined =>
		typeof heading === "string" ? heading : (heading as Phrase | undefined)?.code
	return refusals.flatMap(({ findings, omitted }) => [
		...findings.map(({ heading, phrase }) => {
			const key = keyOf(heading)
			return { field: key && (fields?.[key] ?? key), cause: inPageWords(phrase, "form") }
		}),
		...(omitted > 0 ? [{ cause: ofReport.more({ count: omitted }) }] : []),
	])
}

/** Ends a form's `act`. Rows that raise no doubt are stored at once, and refused ones send the form back. */
export async function importRows(visit: Visit, rows: FormRows, options: RowOptions): Promise<Outcome> {
	const { preview = false, fields } = options
	const one = await begin(visit, { rows }, Boolean(preview), options)
	if (one.report.outcome === "refused") throw new BadForm(errorsOf(one.report, fields))
	return conclude(visit, { ...one, intro: typeof preview === "boolean" ? undefined : preview })
}

/** Ends the `act` of a form with a `FileField` named `files`. It always leads to the preview or the problems. */
export async function importFiles(visit: Visit, files: SentFile[], to?: string): Promise<Outcome> {
	if (files.length === 0) throw new BadValue(say.noFiles(), "files")
	return conclude(visit, await begin(visit, { files }, true, { to }))
}

/** Stores what the preview with this fingerprint showed. If it would now do anything else, it is previewed again. */
export async function confirmImport(visit: Visit, one: HeldImport, fingerprint: string): Promise<Outcome> {
	const { source } = one
	if (!source || one.isStoring) return { notice: null }
	const order = { source, clerk: one.clerk, notice: one.ending.notice }
	one.isStoring = true
	try {
		const outcome = await visit.tools.runApart(importJob, { ...order, confirm: true, fingerprint })
		if (outcome.report.outcome === "stored") return conclude(visit, Object.assign(one, outcome))
		hold(visit, Object.assign(one, await visit.tools.runApart(importJob, { ...order, dryRun: true })))
		throw new BadValue(say.changedSincePreview())
	} finally {
		one.isStoring = false
	}
}
