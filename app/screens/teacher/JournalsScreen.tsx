import { useState, type ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { JournalCard } from "../../components/teacher/JournalCard"
import { Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { useJournals } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"

const AT_A_TIME = 20

export function JournalsScreen(): ReactElement {
	const { t } = useWords()
	const journals = useJournals()
	const [limit, setLimit] = useState(AT_A_TIME)
	return (
		<Screen header={<DetailHeader title={t("journals.title")} />}>
			{journals.length === 0 && <Blank icon="checkmark-done-outline" title={t("journals.none")} />}
			{journals.slice(0, limit).map((lesson) => (
				<JournalCard key={lesson.id} lesson={lesson} showDate />
			))}
			{journals.length > limit && (
				<Button look="bare" label={t("common.older")} onPress={() => setLimit(limit + AT_A_TIME)} />
			)}
		</Screen>
	)
}
