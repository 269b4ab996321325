import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { useRemoveLesson } from "../../hooks/school/addedLessons"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { ConfirmButton } from "../ui/Dialog"
import { FailureNotice } from "../ui/Notice"

export function RemoveLessonButton({ lesson }: { lesson: Lesson }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const remove = useRemoveLesson(lesson, () => navigation.goBack())
	return (
		<>
			<FailureNotice failure={remove.failure} />
			<ConfirmButton
				icon="trash-outline"
				label={t("addedLesson.remove")}
				text={t("addedLesson.removeHelp")}
				isBusy={remove.isBusy}
				onPress={remove.run}
			/>
		</>
	)
}
