import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { JournalCard } from "../../components/teacher/JournalCard"
import { Blank } from "../../components/ui/Blank"
import { LongList } from "../../components/ui/LongList"
import { useJournals } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"

export function JournalsScreen(): ReactElement {
	const { t } = useWords()
	const journals = useJournals()
	return (
		<Screen header={<DetailHeader title={t("journals.title")} />}>
			{journals.length === 0 && <Blank icon="checkmark-done-outline" title={t("journals.none")} />}
			<LongList rowHeight={120}>
				{journals.map((lesson) => (
					<JournalCard key={lesson.id} lesson={lesson} showDate />
				))}
			</LongList>
		</Screen>
	)
}
