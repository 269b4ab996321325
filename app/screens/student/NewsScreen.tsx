import { isOnRecord } from "@school-diary/core"
import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText, Hint } from "../../components/ui/AppText"
import { Blank } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Row } from "../../components/ui/Flex"
import { GradeChip } from "../../components/ui/GradeChip"
import { ListRow } from "../../components/ui/ListRow"
import { StateBadge } from "../../components/ui/StateBadge"
import { dotted } from "../../helpers/format"
import { wordReplaced } from "../../helpers/news"
import { useNewsList } from "../../hooks/school/news"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { MarkNews } from "../../types/news"

function NewsRow({ item }: { item: MarkNews }): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const { id, date, period, subjectName, entry } = item.lesson
	const replaced = wordReplaced(item, t)
	return (
		<ListRow
			title={subjectName}
			detail={dotted(format.dayAndMonth(date), t("lesson.period", { period }))}
			end={entry.grade !== null && <GradeChip value={entry.grade} />}
			onPress={() => navigation.navigate("Lesson", { lessonId: id, date })}
		>
			{entry.attendance !== "present" && (
				<Row>
					<StateBadge state={entry.attendance} />
				</Row>
			)}
			{!!entry.comment && <AppText size="small">{entry.comment}</AppText>}
			{!isOnRecord(entry) && <AppText size="small">{t("whatsNew.withdrawn")}</AppText>}
			{replaced !== "" && <Hint>{replaced}</Hint>}
		</ListRow>
	)
}

function NewsCard({ title, items }: { title: string; items: MarkNews[] }): ReactElement | null {
	if (items.length === 0) return null
	return (
		<RowsCard rowHeight={76} title={title}>
			{items.map((item) => (
				<NewsRow key={item.lesson.id} item={item} />
			))}
		</RowsCard>
	)
}

export function NewsScreen(): ReactElement {
	const { t } = useWords()
	const { fresh, earlier } = useNewsList()
	return (
		<Screen header={<DetailHeader title={t("whatsNew.title")} />}>
			{fresh.length === 0 && (
				<Blank icon="sparkles-outline" title={t("whatsNew.none")} text={t("whatsNew.help")} />
			)}
			<NewsCard title={t("whatsNew.new")} items={fresh} />
			<NewsCard title={t("whatsNew.earlier")} items={earlier} />
		</Screen>
	)
}
