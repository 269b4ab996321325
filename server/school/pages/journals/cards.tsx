import { formatAverage, TERMS } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { findClass, type ClassRow } from "../../classes/lookups"
import { termTitle } from "../../office/journals/journalLayout"
import { reportCards, type ReportCard } from "../../office/journals/reportCards"
import type { TermSpan } from "../../office/journals/termSpan"
import { readNameplate } from "../../office/nameplate"
import { journalWords, termNames } from "../../office/texts/journals"
import { findUser, fullTitle } from "../../users/users"
import { Card, definePage, Filter, Hint, Notice, PrintHint, Scroller, Select, urlOf, useVisit } from "../kit"
import { chosenSpan, classChooser, closingQuarter, TermSelect } from "./choosing"
import { CARDS, CARDS_OF, FINALS } from "./paths"
import { say, shortTerms } from "./texts"

function Results({
	card: { displayName, subjects, terms },
	span,
}: {
	card: ReportCard
	span: TermSpan
}): VNode {
	const { t, format } = useVisit()
	const average =
		span.term === "year" ? say.yearAverage() : say.quarterAverage({ term: termNames[span.term]() })
	return (
		<Scroller label={displayName}>
			<table>
				<thead>
					<tr>
						{[say.subject(), ...terms.map(({ term }) => shortTerms[term]()), average].map((title) => (
							<th scope="col">{t(title)}</th>
						))}
					</tr>
				</thead>
				<tbody>
					{format
						.sorted(subjects, ({ name }) => name)
						.map((subject) => (
							<tr>
								<th scope="row">{subject.name}</th>
								{terms.map(({ term }) => (
									<td class="total">{t(subject.finals[term] ?? null)}</td>
								))}
								<td>{formatAverage(subject.average)}</td>
							</tr>
						))}
				</tbody>
				<tfoot>
					{(["absences", "days", "lates"] as const).map((kind) => (
						<tr>
							<th scope="row">{t(say[kind]())}</th>
							{terms.map((totals) => (
								<td>{totals[kind]}</td>
							))}
							<td />
						</tr>
					))}
				</tfoot>
			</table>
		</Scroller>
	)
}

function Sheet({
	card,
	span,
	classGroup,
}: {
	card: ReportCard
	span: TermSpan
	classGroup: ClassRow
}): VNode {
	const { t, school } = useVisit()
	const homeroom = classGroup.homeroomId && findUser(school.db, classGroup.homeroomId).displayName
	return (
		<section class="card sheet report-card">
			<hgroup>
				<p class="soft">{readNameplate(school.db).name}</p>
				<p>{t(say.card())}</p>
				<h2>{card.displayName}</h2>
				<p>{[classGroup.name, termTitle(span)].map(t).join(" · ")}</p>
			</hgroup>
			<Results card={card} span={span} />
			<div class="signatures">
				<p>{[t(say.homeroom()), homeroom].filter(Boolean).join(": ")}</p>
				<p>{t(say.parent())}</p>
			</div>
		</section>
	)
}

const cardsPage = definePage({
	path: CARDS_OF,
	input: z.object({ id: z.string(), term: z.enum(TERMS).optional(), student: z.string().optional() }),
	answer(visit, { id, term, student }) {
		const { t, school, format } = visit
		const classGroup = findClass(school.db, id)
		const { name, year } = classGroup
		const span = chosenSpan(visit, year, term ?? closingQuarter(visit, year)?.term)
		const cards = format.sorted(reportCards(school.db, id, span), (card) => card.displayName)
		const shown = cards.filter(({ studentId }) => studentId === (student ?? studentId))
		const missing = shown
			.flatMap((card) => card.subjects)
			.filter(({ isCurrent, finals }) => isCurrent && !finals[span.term])
		return {
			title: say.cardsOf({ name }),
			back: { title: say.cards(), url: CARDS },
			printsBare: true,
			body: (
				<>
					<div class="stack no-print">
						<Filter>
							<TermSelect span={span} offersYear />
							<Select
								name="student"
								label={journalWords.student()}
								blank={say.wholeClass()}
								value={student}
								options={cards.map(({ studentId }) => ({
									value: studentId,
									label: fullTitle(findUser(school.db, studentId)),
								}))}
							/>
						</Filter>
						{missing.length > 0 && (
							<Notice tone="caution">
								<p>
									{t(say.finalsMissing({ count: missing.length }))}{" "}
									<a href={urlOf(FINALS, { year, term: span.term, class: name })}>{t(say.finals())}</a>
								</p>
							</Notice>
						)}
						{shown.length > 0 ? (
							<PrintHint />
						) : (
							<Card>
								<Hint text={say.noStudents()} />
							</Card>
						)}
					</div>
					{shown.map((card) => (
						<Sheet card={card} span={span} classGroup={classGroup} />
					))}
				</>
			),
		}
	},
})

export const cardRoutes = [classChooser(CARDS, say.cards(), CARDS_OF), cardsPage]
