import { LOG_TEXTS, type Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { UnsentActions } from "../../components/shell/UnsentActions"
import { Hint } from "../../components/ui/AppText"
import { Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { Fact } from "../../components/ui/Fact"
import { Row } from "../../components/ui/Flex"
import { StateBadge } from "../../components/ui/StateBadge"
import { classAndGroup, dotted } from "../../helpers/format"
import { useCanWrite } from "../../hooks/school/account"
import { useUnsentState, type UnsentState } from "../../hooks/school/logs"
import { useUnsent, useUnsentLog } from "../../hooks/school/unsent"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

function Progress({ state }: { state: UnsentState }): ReactElement {
	const { t } = useWords()
	const canWrite = useCanWrite()
	return (
		<Row wrap>
			<StateBadge state={state} />
			{state === "pending" && canWrite && <Hint>{t("unsent.goesByItself")}</Hint>}
		</Row>
	)
}

function UnsentLog({ lesson }: { lesson: Lesson }): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const { id: lessonId, date, period } = lesson
	const state = useUnsentState(lessonId)
	const { first, edits, discard } = useUnsentLog(lessonId)
	const marked = new Set(edits.flatMap((edit) => edit.studentId ?? [])).size
	const what = dotted(
		...LOG_TEXTS.map((field) => edits.some((edit) => edit.field === field) && t(`lesson.${field}`)),
		marked > 0 && t("unsent.marked", { number: marked }),
	)
	return (
		<Card>
			{state && <Progress state={state} />}
			<Fact
				label={t("log.title")}
				text={dotted(
					classAndGroup(lesson),
					lesson.subjectName,
					format.dayAndMonth(date),
					t("lesson.period", { period }),
				)}
			/>
			{what !== "" && <Hint>{t("unsent.loses", { what })}</Hint>}
			<Button label={t("common.open")} onPress={() => navigation.navigate("Log", { lessonId, date })} />
			{first ? (
				<UnsentActions item={first} onDiscard={discard} />
			) : (
				<ConfirmButton label={t("unsent.discard")} text={t("unsent.discardEffect")} onPress={discard} />
			)}
		</Card>
	)
}

export function UnsentScreen(): ReactElement {
	const { t } = useWords()
	const { lessons, texts } = useUnsent()
	return (
		<Screen header={<DetailHeader title={t("unsent.title")} />}>
			{lessons.length + texts.length === 0 && <Blank icon="cloud-done-outline" title={t("unsent.none")} />}
			{lessons.map((lesson) => (
				<UnsentLog key={lesson.id} lesson={lesson} />
			))}
			{texts.map(({ item, label, text }) => (
				<Card key={item.id}>
					<Progress state={item.state} />
					<Fact label={t(label)} text={text} />
					<UnsentActions item={item} />
				</Card>
			))}
		</Screen>
	)
}
