import type { NamedCourse } from "@school-diary/core"
import type { ReactElement } from "react"
import { classAndGroup } from "../../helpers/format"
import { useSaveTopics, useTopicList, type CourseTopics } from "../../hooks/school/topics"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { FailureNotice } from "../ui/Notice"

interface CopyButtonProps {
	label: string
	copied: CourseTopics
	into: NamedCourse
	replaced: CourseTopics
}

function CopyButton({ label, copied, into, replaced }: CopyButtonProps): ReactElement | null {
	const { t } = useWords()
	const saveTopics = useSaveTopics()
	const copy = useAction(() => saveTopics(into, copied.lines, replaced.version))
	if (copied.lines.length === 0) return null
	const button = { label, look: "soft", isBusy: copy.isBusy, onPress: copy.run } as const
	return (
		<>
			{replaced.lines.length > 0 ? (
				<ConfirmButton {...button} text={t("topics.replaces", { className: classAndGroup(into) })} />
			) : (
				<Button {...button} />
			)}
			<FailureNotice failure={copy.failure} />
		</>
	)
}

interface ParallelCopyProps {
	course: NamedCourse
	list: CourseTopics
	parallel: NamedCourse
}

/** Copies a list to a parallel class, or takes that class's. */
export function ParallelCopy({ course, list, parallel }: ParallelCopyProps): ReactElement | null {
	const { t } = useWords()
	const theirs = useTopicList(parallel).data
	const named = { className: classAndGroup(parallel) }
	if (!theirs || list.lines.length + theirs.lines.length === 0) return null
	if (JSON.stringify(list.lines) === JSON.stringify(theirs.lines))
		return (
			<Row>
				<Icon name="checkmark-done" size={20} color="goodInk" />
				<Hint>{t("topics.same", named)}</Hint>
			</Row>
		)
	return (
		<>
			<CopyButton label={t("topics.copyTo", named)} copied={list} into={parallel} replaced={theirs} />
			<CopyButton label={t("topics.copyFrom", named)} copied={theirs} into={course} replaced={list} />
		</>
	)
}
