import type { Absence } from "@school-diary/core"
import type { ReactElement } from "react"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { StateBadge } from "../ui/StateBadge"

/** One absence or lateness, which opens its lesson. */
export function AbsenceRow({ lesson, title }: { lesson: Absence; title: string }): ReactElement {
	const { t } = useWords()
	const router = useRouter()
	const { id, date, period, attendance, comment } = lesson
	return (
		<ListRow
			title={title}
			end={<Icon name="chevron-forward" size={16} color="inkSoft" />}
			onPress={() => router.navigate("Lesson", { lessonId: id, date })}
		>
			<Row wrap>
				<StateBadge isSlim state={attendance} />
				<Hint>{t("lesson.period", { period })}</Hint>
			</Row>
			{!!comment && <Hint>{comment}</Hint>}
		</ListRow>
	)
}
