import { addDays, type QuarterSpan, type Term } from "@school-diary/core"
import type { VNode } from "preact"
import { listQuarters } from "../../classes/calendar"
import { classesOfYear, type ClassRow } from "../../classes/lookups"
import { termTitle } from "../../office/journals/journalLayout"
import { termSpan, type TermSpan } from "../../office/journals/termSpan"
import type { Phrase } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { termNames } from "../../office/texts/journals"
import {
	Card,
	definePage,
	Hint,
	LinkButton,
	Row,
	Select,
	urlOf,
	useVisit,
	type PageRoute,
	type Visit,
} from "../kit"
import { say } from "./texts"

/** For how long after a quarter the office is taken to be busy with its finals. */
const CLOSING_DAYS = 21

function begunQuarters({ school, today }: Visit, year?: number): QuarterSpan[] {
	return listQuarters(school.db).filter((one) => one.start <= today && one.year === (year ?? one.year))
}

/** Latest first. */
export function begunYears(visit: Visit): number[] {
	return [...new Set(begunQuarters(visit).map(({ year }) => year))].reverse()
}

export function closingQuarter(visit: Visit, year?: number): QuarterSpan | undefined {
	const { today } = visit
	return begunQuarters(visit, year).findLast(({ end }) => end < today && today <= addDays(end, CLOSING_DAYS))
}

/** The term asked for if it has begun, and otherwise the year's last quarter that has. */
export function chosenSpan(visit: Visit, year: number, asked: Term | undefined): TermSpan {
	const begun = begunQuarters(visit, year)
	const quarter = begun.find(({ term }) => term === asked) ?? begun.at(-1)
	if (!quarter) throw new BadValue(say.noClasses())
	return termSpan(visit.school, { year, term: asked === "year" ? asked : quarter.term })
}

export function classesInOrder({ school, format }: Visit, year: number): ClassRow[] {
	return format.sorted(classesOfYear(school.db, year), ({ name }) => name)
}

export function TermSelect({ span, offersYear }: { span: TermSpan; offersYear?: boolean }): VNode {
	const terms: Term[] = begunQuarters(useVisit(), span.year).map(({ term }) => term)
	if (offersYear) terms.push("year")
	const options = terms.map((term) => ({ value: term, label: termNames[term]() }))
	return <Select name="term" label={say.term()} value={span.term} options={options} />
}

export function NoClasses(): VNode {
	return (
		<Card>
			<Hint text={say.noClasses()} />
		</Card>
	)
}

/** A page of every year's classes, each leading to `to`. */
export function classChooser(path: string, title: Phrase, to: string): PageRoute {
	return definePage({
		path,
		answer(visit) {
			const cards = begunYears(visit).flatMap((year) => {
				const links = classesInOrder(visit, year).map(({ id, name }) => (
					<LinkButton to={urlOf(to, { id })} label={name} />
				))
				if (links.length === 0) return []
				return (
					<Card title={termTitle({ year, term: "year" })}>
						<Row>{links}</Row>
					</Card>
				)
			})
			return { title, body: cards.length > 0 ? [<Hint text={say.chooseClass()} />, cards] : <NoClasses /> }
		},
	})
}
