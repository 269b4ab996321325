import { HOUR } from "@school-diary/core"
import { lastGoodBackup } from "../../../plumbing/folder/dailyBackups"
import { healthOf, type Trouble } from "../../../plumbing/folder/health"
import type { Phrase } from "../../office/phrases"
import {
	Badge,
	Card,
	Facts,
	fullMoment,
	Hint,
	type Attention,
	type Section,
	type View,
	type Visit,
} from "../kit"
import { say as ofKit } from "../kit/texts"
import { say } from "./texts"

/** A day, and time for the next backup to finish. */
const BACKUP_OVERDUE = 25 * HOUR
const TROUBLES: Record<Trouble["code"], () => Phrase> = {
	disk_full: ofKit.diskFull,
	write_failed: say.writeFailed,
	backup_failed: say.backupFailed,
}

async function troubleOfServer({ school }: Visit, backedUpAt: number | undefined): Promise<Attention[]> {
	const trouble = await healthOf(school).trouble()
	if (trouble) return [{ text: TROUBLES[trouble.code](), tone: "alert" }]
	if (backedUpAt === undefined) return [{ text: say.noBackup(), tone: "caution" }]
	return school.clock() - backedUpAt > BACKUP_OVERDUE ? [{ text: say.oldBackup(), tone: "alert" }] : []
}

/** One section's fault must not hide the others' lines, least of all the server's. */
async function attentionOf({ attention, title, path }: Section, visit: Visit): Promise<Attention[]> {
	try {
		return (await attention?.(visit)) ?? []
	} catch (error) {
		visit.logError(error)
		return [{ text: say.notChecked({ section: title }), url: path, tone: "alert" }]
	}
}

function urgencyOf({ tone }: Attention): number {
	return ["caution", "alert"].indexOf(tone ?? "")
}

export async function overview(visit: Visit, sections: readonly Section[]): Promise<View> {
	const { t, format, today, tools } = visit
	const backedUpAt = lastGoodBackup(tools.data)?.madeAt
	const ofServer = await troubleOfServer(visit, backedUpAt)
	const ofSections = await Promise.all(sections.map((section) => attentionOf(section, visit)))
	const items = [...ofServer, ...ofSections.flat()].sort((one, other) => urgencyOf(other) - urgencyOf(one))
	const state = ofServer.some(({ tone }) => tone === "alert") ? (
		<Badge tone="alert" text={say.needsHelp()} />
	) : (
		<Badge tone="good" text={say.working()} />
	)

	const body = (
		<>
			<Card title={say.attention()}>
				{items.length === 0 ? (
					<Hint text={say.allWell()} />
				) : (
					<ul class="attention">
						{items.map(({ text, url, tone = "info" }) => (
							<li class={tone}>{url ? <a href={url}>{t(text)}</a> : <p>{t(text)}</p>}</li>
						))}
					</ul>
				)}
			</Card>
			<Card title={say.server()}>
				<Facts
					facts={[
						[say.state(), state],
						[say.lastBackup(), t(backedUpAt === undefined ? say.noneYet() : fullMoment(backedUpAt))],
					]}
				/>
				<Hint text={say.backupHint()} />
			</Card>
		</>
	)
	return { title: format.weekdayAndDate(today), body }
}
