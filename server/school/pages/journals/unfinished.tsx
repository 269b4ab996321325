import { closedReason, type Locale } from "@school-diary/core"
import { z } from "zod"
import { listQuarters } from "../../classes/calendar"
import { defineJob } from "../../office/apart/jobs"
import { courseTitle } from "../../office/journals/journalLayout"
import {
	unfinishedGrid,
	unfinishedLogs,
	unfinishedTallies,
	whatIsLacking,
} from "../../office/journals/unfinished"
import type { Phrase } from "../../office/phrases"
import { cellsOf, toWorkbook } from "../../office/spreadsheet"
import { journalWords } from "../../office/texts/journals"
import { findUser } from "../../users/users"
import {
	Badge,
	Card,
	definePage,
	Hint,
	LinkButton,
	pageNumber,
	pageOf,
	Pager,
	Table,
	urlOf,
	type Attention,
	type Visit,
} from "../kit"
import { JOURNALS, UNFINISHED_FILE, UNFINISHED_OF } from "./paths"
import { say } from "./texts"

const unfinishedJob = defineJob({
	name: "unfinished logs",
	work: (school, language: Locale) =>
		toWorkbook([["unfinished", cellsOf(unfinishedGrid(school), language)]], language),
})

function whyNone({ school, today }: Visit): Phrase {
	const isBreak = closedReason({ quarters: listQuarters(school.db), daysOff: [] }, today, null) === "break"
	return isBreak ? say.noQuarterRuns() : say.allComplete()
}

/** Today's logs are left out, since on any school day some lesson is under way. */
export function overdueLogs({ school }: Visit): Attention[] {
	const overdue = unfinishedTallies(school).filter(({ beforeToday }) => beforeToday > 0)
	if (overdue.length === 0) return []
	const logs = overdue.reduce((sum, { beforeToday }) => sum + beforeToday, 0)
	return [
		{ text: say.unfinishedBeforeToday({ logs, teachers: overdue.length }), url: JOURNALS, tone: "caution" },
	]
}

const byTeacher = definePage({
	path: JOURNALS,
	input: z.object({ page: pageNumber }),
	answer(visit, { page }) {
		const { school, format, today } = visit
		const backlogs = unfinishedTallies(school)
		return {
			title: say.unfinished(),
			actions: backlogs.length > 0 && <LinkButton to={UNFINISHED_FILE} label={say.download()} />,
			body: (
				<Card>
					{backlogs.length > 0 && <Hint text={say.whatIsUnfinished()} />}
					<Table
						label={say.unfinished()}
						rows={pageOf(backlogs, page)}
						empty={whyNone(visit)}
						columns={[
							{
								title: journalWords.teacher(),
								cell: ({ teacher: { id, displayName, activeUntil } }) => (
									<>
										<a href={urlOf(UNFINISHED_OF, { id })}>{displayName}</a>{" "}
										{(activeUntil ?? today) < today && <Badge text={say.hasLeft()} />}
									</>
								),
							},
							{ title: say.lessons(), kind: "number", cell: ({ count }) => count },
							{ title: say.earliest(), kind: "number", cell: ({ earliest }) => format.dayAndMonth(earliest) },
						]}
					/>
					<Pager page={page} total={backlogs.length} />
				</Card>
			),
		}
	},
})

const ofTeacher = definePage({
	path: UNFINISHED_OF,
	input: z.object({ id: z.string(), page: pageNumber }),
	answer(visit, { id, page }) {
		const { school, format, t } = visit
		const { displayName } = findUser(school.db, id)
		const logs = unfinishedLogs(school, id).flatMap((one) => one.logs)
		return {
			title: displayName,
			back: { title: say.unfinished(), url: JOURNALS },
			body: (
				<Card>
					<Table
						label={say.unfinished()}
						rows={pageOf(logs, page)}
						empty={whyNone(visit)}
						columns={[
							{ title: journalWords.date(), kind: "nowrap", cell: (log) => format.dayAndMonth(log.date) },
							{ title: journalWords.period(), cell: (log) => log.period },
							{ title: say.class(), kind: "nowrap", cell: (log) => log.className },
							{ title: say.subject(), cell: courseTitle },
							{ title: say.lacks(), cell: (log) => t(whatIsLacking(log)) },
						]}
					/>
					<Pager page={page} total={logs.length} />
				</Card>
			),
		}
	},
})

const file = definePage({
	path: UNFINISHED_FILE,
	answer: async ({ t, tools, language, today }) => ({
		fileName: `${t(say.unfinished())} ${today}.xlsx`,
		bytes: await tools.runApart(unfinishedJob, language),
	}),
})

export const unfinishedRoutes = [byTeacher, ofTeacher, file]
