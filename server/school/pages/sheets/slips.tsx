import { schoolDate } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { defineJob } from "../../office/apart/jobs"
import { readNameplate } from "../../office/nameplate"
import type { Wordable } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import {
	eraseBatch,
	keptUntil,
	listBatches,
	openBatch,
	readBatch,
	SLIPS_KEPT_DAYS,
	stillWorking,
	type SlipBatch,
} from "../../office/slips/batches"
import { SLIPS_POLICY, slipsPage } from "../../office/slips/page"
import { say as ofReport } from "../../office/texts/report"
import {
	Badge,
	Card,
	Checkbox,
	defineForm,
	definePage,
	Form,
	fullDate,
	fullMoment,
	Hint,
	pageOf,
	Pager,
	ticked,
	urlOf,
	useVisit,
	type Attention,
	type Look,
	type Visit,
} from "../kit"
import { inSection, SLIPS_PAGE } from "../kit/importing"
import { SHEETS } from "./paths"
import { say } from "./texts"

const ERASE = `${SHEETS}/erase-slips/:id`
const NAMED = 3
const BATCHES_SHOWN = 10
/** More slips than these would hold the server's thread. */
const DRAWN_AT_ONCE = 100

interface Waiting {
	batch: SlipBatch
	names: string[]
}

/** Those not printed yet come first. */
function waitingSlips({ school, tools }: Visit): Waiting[] {
	return listBatches(tools.data)
		.map((batch) => ({ batch, names: stillWorking(school, batch).map(({ user }) => user.displayName) }))
		.filter(({ names }) => names.length > 0)
		.sort((one, other) => Number("openedAt" in one.batch) - Number("openedAt" in other.batch))
}

function firstOf(names: string[]): Wordable {
	return names.length > NAMED
		? ofReport.firstOf({ first: names.slice(0, NAMED), count: names.length })
		: names
}

/** In a tab of its own, since the slips have no way back to the office's pages. */
function OpenSlips({ batch, look }: { batch: SlipBatch; look: Look }): VNode {
	const visit = useVisit()
	return (
		<a class={`button ${look}`} href={inSection(visit, SLIPS_PAGE, batch.id)} target="_blank">
			{visit.t(say.openSlips())}
		</a>
	)
}

export function NewSlips({ batch }: { batch: SlipBatch }): VNode {
	return (
		<Card title={say.newSlips({ count: batch.issued.length })}>
			<Hint text={say.howToPrintSlips({ days: SLIPS_KEPT_DAYS })} />
			<OpenSlips batch={batch} look="main" />
		</Card>
	)
}

function Batch({ batch, names }: Waiting): VNode {
	const { t } = useVisit()
	const until = keptUntil(batch)
	return (
		<article class="batch">
			<h3 class="report">{t(firstOf(names))}</h3>
			<p class="soft">
				{t(fullMoment(batch.madeAt))}{" "}
				{until ? (
					<Badge text={say.keptUntil({ date: fullDate(schoolDate(until)) })} />
				) : (
					<Badge tone="caution" text={say.notOpened()} />
				)}
			</p>
			<OpenSlips batch={batch} look={until ? "plain" : "main"} />
			{until && (
				<Form action={urlOf(ERASE, { id: batch.id })} submit={say.erase()} look="danger">
					<Checkbox name="printed" label={say.arePrinted()} required />
				</Form>
			)}
		</article>
	)
}

export function WaitingSlips({ page }: { page: number }): VNode | null {
	const waiting = waitingSlips(useVisit())
	if (waiting.length === 0) return null
	return (
		<Card title={say.slips()} id="slips">
			<Hint text={say.howToPrintSlips({ days: SLIPS_KEPT_DAYS })} />
			{pageOf(waiting, page, BATCHES_SHOWN).map((one) => (
				<Batch {...one} />
			))}
			<Pager page={page} total={waiting.length} size={BATCHES_SHOWN} />
		</Card>
	)
}

export function unprintedSlips(visit: Visit): Attention[] {
	const count = waitingSlips(visit).flatMap(({ batch, names }) => (batch.openedAt ? [] : names)).length
	return count > 0 ? [{ text: say.unprinted({ count }), url: `${SHEETS}#slips`, tone: "caution" }] : []
}

const input = z.object({ id: z.uuid() })

const slipsJob = defineJob({
	name: "slips",
	work(school, id: string, dataFolder) {
		const batch = readBatch(dataFolder, id)
		const slips = batch ? openBatch(school, dataFolder, batch) : []
		if (slips.length === 0) throw new BadValue(say.slipsGone())
		return slipsPage(readNameplate(school.db), slips)
	},
})

const slipsDocument = definePage({
	path: SLIPS_PAGE,
	input,
	async answer({ school, tools: { data, runApart } }, { id }) {
		const areMany = (readBatch(data, id)?.issued.length ?? 0) > DRAWN_AT_ONCE
		return {
			html: await (areMany ? runApart(slipsJob, id) : slipsJob.work(school, id, data)),
			policy: SLIPS_POLICY,
		}
	},
})

const eraseForm = defineForm({
	path: ERASE,
	input: input.extend({ printed: ticked }),
	act({ tools }, { id, printed }) {
		const batch = readBatch(tools.data, id)
		if (!batch) throw new BadValue(say.slipsGone())
		if (!printed) throw new BadValue(say.tickFirst(), "printed")
		eraseBatch(tools.data, batch)
		return { notice: say.erased({ count: batch.issued.length }) }
	},
})

export const slipRoutes = [slipsDocument, eraseForm]
