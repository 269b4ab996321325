import { addDays, mondayOf } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "./AppText"
import { Column, Row } from "./Flex"
import { IconButton } from "./IconButton"

interface PagerProps {
	step: "day" | "week"
	date: string
	onChange: (date: string) => void
	/** Stands in place of the dates. */
	children?: ReactNode
}

export function Pager({ step, date, onChange, children }: PagerProps): ReactElement {
	const { t, format } = useWords()
	const days = step === "week" ? 7 : 1
	const monday = mondayOf(date)
	return (
		<Row gap="hair">
			<IconButton
				icon="chevron-back"
				label={t(`pager.previous.${step}`)}
				onPress={() => onChange(addDays(date, -days))}
			/>
			<Column fill>
				{children ?? (
					<AppText bold centered>
						{step === "week" ? format.range(monday, addDays(monday, 5)) : format.weekdayAndDate(date)}
					</AppText>
				)}
			</Column>
			<IconButton
				icon="chevron-forward"
				label={t(`pager.next.${step}`)}
				onPress={() => onChange(addDays(date, days))}
			/>
		</Row>
	)
}
