import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { UnsentActions } from "../../components/shell/UnsentActions"
import { Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { Fact } from "../../components/ui/Fact"
import { Row } from "../../components/ui/Flex"
import { StateBadge } from "../../components/ui/StateBadge"
import { classAndGroup, dotted } from "../../helpers/format"
import { useUnsent, type UnsentSummary } from "../../hooks/school/unsent"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

function UnsentLog({ lesson }: { lesson: Lesson }): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const { id: lessonId, date, period } = lesson
	return (
		<>
			<Fact
				label={t("log.title")}
				text={dotted(
					classAndGroup(lesson),
					lesson.subjectName,
					format.dayAndMonth(date),
					t("lesson.period", { period }),
				)}
			/>
			<Button label={t("common.open")} onPress={() => navigation.navigate("Log", { lessonId, date })} />
		</>
	)
}

function UnsentContent({ summary }: { summary: UnsentSummary }): ReactElement {
	const { t } = useWords()
	return "lesson" in summary ? (
		<UnsentLog lesson={summary.lesson} />
	) : (
		<Fact label={t(summary.label)} text={summary.text} />
	)
}

export function UnsentScreen(): ReactElement {
	const { t } = useWords()
	const { items, drafted, discardDraft } = useUnsent()
	return (
		<Screen header={<DetailHeader title={t("unsent.title")} />}>
			{items.length + drafted.length === 0 && <Blank icon="cloud-done-outline" title={t("unsent.none")} />}
			{items.map((item) => (
				<Card key={item.id}>
					<Row>
						<StateBadge state={item.state} />
					</Row>
					<UnsentContent summary={item.summary} />
					<UnsentActions item={item} />
				</Card>
			))}
			{drafted.map((lesson) => (
				<Card key={lesson.id}>
					<Row>
						<StateBadge state="unsaved" />
					</Row>
					<UnsentLog lesson={lesson} />
					<ConfirmButton
						label={t("unsent.discard")}
						text={t("unsent.discardEffect")}
						onPress={() => discardDraft(lesson.id)}
					/>
				</Card>
			))}
		</Screen>
	)
}
