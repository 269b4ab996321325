import { LOCALES, type Locale } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import type { Stay } from "../../classes/enrolments"
import { openClassNames, openGroupNames, openYears } from "../../office/register/classes"
import * as cell from "../../office/sheets/cells"
import { parseDate } from "../../office/sheets/dates"
import { asCell, Badge, Choices, Field, fullDate, many, Row, Select, useVisit, type Choice } from "../kit"
import { say } from "./texts"

export const nameInput = z.object({ name: asCell(cell.name(120)), locale: z.enum(LOCALES) })
export const placeInput = z.object({
	class: asCell(cell.className),
	groups: many(asCell(cell.group)),
	from: asCell(parseDate),
})

export function NameFields({ name, locale = "uz" }: { name?: string; locale?: Locale }): VNode {
	const languages = LOCALES.map((value) => ({ value, label: say[value]() }))
	return (
		<Row>
			<Field name="name" label={say.name()} hint={say.surnameFirst()} value={name} required />
			<Select name="locale" label={say.slipLanguage()} options={languages} value={locale} />
		</Row>
	)
}

export function PlaceFields({ stay, from }: { stay?: Stay; from: string }): VNode {
	const { school, today, format } = useVisit()
	const start = openYears(school.db, today)[0]?.start ?? from
	const classes = format.sorted(openClassNames(school.db, today), String)
	const groups = new Set([...openGroupNames(school.db, today), ...(stay?.groups ?? [])])
	const choiceOf = (value: string): Choice => ({ value, label: value })
	return (
		<>
			<Row>
				<Select
					name="class"
					label={say.class()}
					options={classes.map(choiceOf)}
					value={stay?.className}
					blank
					required
				/>
				<Field name="from" type="date" label={say.firstDay()} value={start > from ? start : from} required />
			</Row>
			{groups.size > 0 && (
				<Choices
					name="groups"
					label={say.groups()}
					options={[...groups].map(choiceOf)}
					value={stay?.groups}
					multiple
				/>
			)}
		</>
	)
}

export function LastDay({ activeUntil }: { activeUntil: string | null }): VNode | null {
	const { today } = useVisit()
	if (!activeUntil) return null
	return (
		<Badge
			tone={activeUntil < today ? "quiet" : "caution"}
			text={say.lastDayIs({ date: fullDate(activeUntil) })}
		/>
	)
}
