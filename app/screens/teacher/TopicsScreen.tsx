import { addDays, nextLineAt, type Lesson, type TopicLine } from "@school-diary/core"
import { useState, type ReactElement, type ReactNode } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { ParallelCopy } from "../../components/topics/ParallelCopy"
import { TopicEditor } from "../../components/topics/TopicEditor"
import { TopicRows, type TopicRowsProps } from "../../components/topics/TopicRows"
import { Hint } from "../../components/ui/AppText"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { IconButton } from "../../components/ui/IconButton"
import { FailureNotice } from "../../components/ui/Notice"
import { classAndGroup, dotted } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import {
	useOwnCourses,
	useTopicDraft,
	useTopicFiller,
	useTopicList,
	useTopicUses,
	type CourseTopics,
} from "../../hooks/school/topics"
import { useAction } from "../../hooks/ui/useAction"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { TopicsRoute } from "../../types/navigation"

function TopicsHeader({ course, action }: TopicsRoute & { action?: ReactNode }): ReactElement {
	const { t } = useWords()
	return (
		<DetailHeader
			title={t("topics.title")}
			subtitle={dotted(classAndGroup(course), course.subjectName)}
			action={action}
		/>
	)
}

/** The rows as a log opens them, where a tap fills that log. */
function RowsForLog({ lesson, ...rows }: TopicRowsProps & { lesson: Lesson }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { fill } = useTopicFiller(lesson)
	const pick = useAction(async (line: TopicLine) => {
		await fill?.(line)
		navigation.goBack()
	})
	return (
		<>
			{fill && <Hint>{t("topics.pickHelp")}</Hint>}
			<FailureNotice failure={pick.failure} />
			<TopicRows {...rows} onPick={fill && pick.run} />
		</>
	)
}

function CourseList({ course, lesson, list }: TopicsRoute & { list: CourseTopics }): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const { isOwn, parallels } = useOwnCourses(course)
	const uses = useTopicUses(course, list)
	const draft = useTopicDraft(course, list.version)
	const [isEditing, setEditing] = useState(false)
	const { lines } = list
	const copying = format
		.sorted(isOwn ? parallels : [], classAndGroup)
		.map((parallel) => (
			<ParallelCopy key={classAndGroup(parallel)} course={course} list={list} parallel={parallel} />
		))

	if (isOwn && (isEditing || draft.text !== undefined || lines.length === 0))
		return (
			<TopicEditor
				header={<TopicsHeader course={course} />}
				saved={lines}
				draft={draft}
				onClose={() => setEditing(false)}
			>
				{lines.length === 0 && draft.text === undefined && copying}
			</TopicEditor>
		)

	const edit = isOwn && (
		<IconButton icon="create-outline" label={t("common.edit")} onPress={() => setEditing(true)} />
	)
	const rows = {
		title: t("topics.used", { used: uses.filter(Boolean).length, all: lines.length }),
		lines,
		uses,
		next: nextLineAt(lesson ?? { date: addDays(today, 1), period: 0 }, uses),
	}
	return (
		<Screen header={<TopicsHeader course={course} action={edit} />}>
			{copying}
			{lines.length === 0 ? (
				<Blank icon="list-outline" title={t("topics.none")} text={t("topics.noneHelp")} />
			) : lesson ? (
				<RowsForLog {...rows} lesson={lesson} />
			) : (
				<TopicRows {...rows} />
			)}
		</Screen>
	)
}

export function TopicsScreen(route: TopicsRoute): ReactElement {
	const query = useTopicList(route.course)
	return query.data ? (
		<CourseList {...route} list={query.data} />
	) : (
		<Screen header={<TopicsHeader course={route.course} />}>
			<LoadingOrError query={query} />
		</Screen>
	)
}
