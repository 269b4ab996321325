import { closedReason, nextSchoolDay } from "@school-diary/core"
import type { ReactElement } from "react"
import { useUser } from "../../hooks/school/account"
import { useCalendar, useNow } from "../../hooks/school/calendar"
import { useWords } from "../../hooks/ui/useWords"
import { Blank } from "../ui/Blank"
import { Button } from "../ui/Button"

interface NoLessonsProps {
	date: string
	onGoTo?: (date: string) => void
}

/** Says why a day is empty, and offers the next school day. */
export function NoLessons({ date, onGoTo }: NoLessonsProps): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const calendar = useCalendar()
	const { classGroupId } = useUser()
	const next = nextSchoolDay(calendar, date, classGroupId)
	const reason = closedReason(calendar, date, classGroupId) ?? "free"
	return (
		<Blank
			icon="sunny-outline"
			title={t(date === today ? "diary.noLessonsToday" : "diary.noLessons")}
			text={t(`diary.why.${reason}`)}
		>
			{next !== null && onGoTo && (
				<Button
					look="soft"
					label={t("diary.nextSchoolDay", { date: format.dayAndMonth(next) })}
					onPress={() => onGoTo(next)}
				/>
			)}
		</Blank>
	)
}
