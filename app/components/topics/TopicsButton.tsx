import type { NamedCourse } from "@school-diary/core"
import type { ReactElement } from "react"
import { useClasses } from "../../hooks/school/classes"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { IconButton } from "../ui/IconButton"

/** Opens the topic list of one of the teacher's own courses. */
export function TopicsButton({
	classGroupId,
	group,
	subjectId,
}: Omit<NamedCourse, "className">): ReactElement | null {
	const { t } = useWords()
	const navigation = useRouter()
	const taught = useClasses().data?.classes.find(({ id }) => id === classGroupId)
	const subject = taught?.subjects.find(({ id }) => id === subjectId)
	if (!taught || !subject) return null
	const course = { classGroupId, className: taught.name, group, subjectId, subjectName: subject.name }
	return (
		<IconButton
			icon="list-outline"
			label={t("topics.title")}
			onPress={() => navigation.navigate("Topics", { course })}
		/>
	)
}
