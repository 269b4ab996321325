import type { ReactElement } from "react"
import { useAbsences } from "../../hooks/school/absences"
import { useWords } from "../../hooks/ui/useWords"
import { usePlace } from "../../stores/place"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Choices } from "../ui/Choices"
import { AbsenceFigures } from "./AbsenceFigures"
import { AbsencesByDay } from "./AbsencesByDay"
import { AbsencesBySubject } from "./AbsencesBySubject"

const ORDERS = ["byDay", "bySubject"] as const

export function NothingMarked(): ReactElement {
	const { t } = useWords()
	return (
		<Blank icon="calendar-outline" title={t("attendance.unmarked")} text={t("attendance.unmarkedHelp")} />
	)
}

/** A student's absences and lateness in a quarter such as `2026-q3`. */
export function AttendanceOfQuarter({ quarter }: { quarter: string }): ReactElement {
	const { t } = useWords()
	const query = useAbsences(quarter)
	const order = usePlace((place) => place.absencesOrder)
	if (!query.data) return <LoadingOrError query={query} />

	const { lessons, marked } = query.data
	if (marked === 0) return <NothingMarked />
	return (
		<>
			<AbsenceFigures lessons={lessons} marked={marked} />
			{lessons.length === 0 ? (
				<Blank icon="happy-outline" title={t("attendance.none")} />
			) : (
				<>
					<Choices
						label={t("attendance.order")}
						options={ORDERS.map((value) => ({ value, label: t(`attendance.${value}`) }))}
						chosen={order}
						onChoose={(absencesOrder) => usePlace.setState({ absencesOrder })}
					/>
					{order === "byDay" ? (
						<AbsencesByDay key={quarter} lessons={lessons} />
					) : (
						<AbsencesBySubject key={quarter} lessons={lessons} />
					)}
				</>
			)}
		</>
	)
}
