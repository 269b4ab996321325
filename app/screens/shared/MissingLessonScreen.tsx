import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { useDiaryDay } from "../../hooks/school/diary"
import { useWords } from "../../hooks/ui/useWords"

/** Stands for a lesson whose day has not arrived on the phone, or no longer has it. */
export function MissingLessonScreen({ date }: { date: string }): ReactElement {
	const { t, format } = useWords()
	const day = useDiaryDay(date)
	return (
		<Screen header={<DetailHeader title={format.weekdayAndDate(date)} />}>
			{day.data ? <Blank icon="swap-horizontal" title={t("lesson.gone")} /> : <LoadingOrError query={day} />}
		</Screen>
	)
}
