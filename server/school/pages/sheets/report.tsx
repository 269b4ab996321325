import type { Tone } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import type { Phrase } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { wordReport, type Section } from "../../office/report/wordReport"
import { readBatch } from "../../office/slips/batches"
import {
	Card,
	Checkbox,
	defineForm,
	definePage,
	Form,
	Hint,
	LinkButton,
	ticked,
	useVisit,
	type View,
	type Visit,
} from "../kit"
import {
	confirmImport,
	dropImport,
	heldImport,
	inSection,
	nextUrl,
	REPORT_PAGE,
	type HeldImport,
} from "../kit/importing"
import { inPageWords } from "../kit/importWords"
import { NewSlips } from "./slips"
import { say } from "./texts"

const CONFIRM = `${REPORT_PAGE}/confirm`
const CANCEL = `${REPORT_PAGE}/cancel`
/** What stops an import comes first. */
const TONES = { refusals: "alert", doubts: "caution", notes: "info" } satisfies Partial<
	Record<Section["kind"], Tone>
>
/** A longer list of changes starts folded. */
const UNFOLDED = 12

function Findings({ section, tone }: { section: Section; tone: Tone }): VNode {
	return (
		<section class={`notice ${tone} report`} data-kind={section.kind}>
			<h2>{section.title}</h2>
			<ul>
				{section.messages.flatMap(({ text, items }) => [text, ...items].map((line) => <li>{line}</li>))}
			</ul>
		</section>
	)
}

function Changes({ section: { title, messages } }: { section: Section }): VNode {
	const isShort = messages.flatMap(({ items }) => items).length <= UNFOLDED
	return (
		<Card title={title}>
			<div class="report changes" data-kind="changes">
				{messages.map(({ text, items }) =>
					items.length === 0 ? (
						<p>{text}</p>
					) : (
						<details open={isShort || messages.length === 1}>
							<summary>{text}</summary>
							<ul>
								{items.map((item) => (
									<li>{item}</li>
								))}
							</ul>
						</details>
					),
				)}
			</div>
		</Card>
	)
}

function Report({ held: { report, fileNames } }: { held: HeldImport }): VNode {
	const from = fileNames.length > 0 ? "files" : "form"
	// A form has no file, row or column to name.
	const doubts = report.doubts.map((group) =>
		from === "files"
			? group
			: { ...group, findings: group.findings.map((one) => ({ ...one, source: undefined })) },
	)
	const shown = { ...report, doubts: report.outcome === "stored" ? [] : doubts }
	const { sections } = wordReport(shown, useVisit().language, (said) => inPageWords(said, from))
	const ofKind = (wanted: string): Section[] => sections.filter(({ kind }) => kind === wanted)
	return (
		<>
			{Object.entries(TONES).map(([kind, tone]) =>
				ofKind(kind).map((section) => <Findings section={section} tone={tone} />),
			)}
			{ofKind("changes").map((section) => (
				<Changes section={section} />
			))}
		</>
	)
}

function mustTick({ report, fileNames }: HeldImport): boolean {
	return fileNames.length > 0 && report.doubts.length > 0
}

function Decision({ held }: { held: HeldImport }): VNode {
	const visit = useVisit()
	return (
		<Card>
			<Hint text={held.fileNames.length > 0 ? say.mayTakeAMinute() : say.notStoredYet()} />
			<div class="decision">
				<Form
					action={inSection(visit, CONFIRM, held.id)}
					hidden={{ fingerprint: held.report.fingerprint }}
					submit={say.confirm()}
				>
					{mustTick(held) && <Checkbox name="checked" label={say.doubtsChecked()} required />}
				</Form>
				<Form action={inSection(visit, CANCEL, held.id)} submit={say.goBack()} look="plain" />
			</div>
		</Card>
	)
}

/** The page's title, what it says above the report, and what can be done below it. */
function stageOf(held: HeldImport): [title: Phrase, lead: Phrase | undefined, next: VNode] {
	const { outcome, changes } = held.report
	if (outcome === "stored")
		return [say.storedTitle(), undefined, <LinkButton to={nextUrl(held)} label={say.carryOn()} />]
	if (outcome === "refused")
		return [
			say.refusedTitle(),
			held.fileNames.length > 0 ? say.correctAndRepeat() : undefined,
			<LinkButton to={held.backUrl} label={say.tryAgain()} look="main" />,
		]
	if (changes.length === 0)
		return [say.sameTitle(), say.nothingNew(), <LinkButton to={held.backUrl} label={say.back()} />]
	return [say.previewTitle(), held.intro, <Decision held={held} />]
}

function viewOf(visit: Visit, held: HeldImport): View {
	const { t, tools } = visit
	const [title, lead, next] = stageOf(held)
	const batch = held.slipsId && readBatch(tools.data, held.slipsId)
	const namesFiles = held.fileNames.length > 0 && held.report.outcome !== "stored"
	const body = (
		<>
			{namesFiles && <p class="soft report">{t(say.files({ names: held.fileNames }))}</p>}
			{lead && <p class="report">{t(lead)}</p>}
			{batch && <NewSlips batch={batch} />}
			<Report held={held} />
			{next}
		</>
	)
	return { title, body }
}

function remark(title: Phrase, text: Phrase, to: string, label: Phrase): View {
	const body = (
		<Card>
			<Hint text={text} />
			<LinkButton to={to} label={label} />
		</Card>
	)
	return { title, body }
}

const input = z.object({ id: z.uuid() })

const reportPage = definePage({
	path: REPORT_PAGE,
	input,
	answer(visit, { id }) {
		const held = heldImport(visit, id)
		if (!held) return remark(say.goneTitle(), say.gone(), visit.url.replace(/\/report\/.*/, ""), say.back())
		if (held.isStoring) return remark(say.storingTitle(), say.storing(), visit.url, say.lookAgain())
		return viewOf(visit, held)
	},
})

const confirmForm = defineForm({
	path: CONFIRM,
	input: input.extend({ fingerprint: z.string(), checked: ticked }),
	act(visit, { id, fingerprint, checked }) {
		const held = heldImport(visit, id)
		if (!held) throw new BadValue(say.tooLate())
		if (mustTick(held) && !checked) throw new BadValue(say.tickFirst(), "checked")
		return confirmImport(visit, held, fingerprint)
	},
})

const cancelForm = defineForm({
	path: CANCEL,
	input,
	act(visit, { id }) {
		const held = heldImport(visit, id)
		// Its own page says what became of it.
		if (!held?.source || held.isStoring) return { notice: null }
		dropImport(held)
		return { notice: say.cancelled(), record: null, to: held.backUrl }
	},
})

export const reportRoutes = [reportPage, confirmForm, cancelForm]
