import { addDays, nextSchoolDay } from "@school-diary/core"
import type { ReactElement } from "react"
import { useCanWrite } from "../../hooks/school/account"
import { useCalendar } from "../../hooks/school/calendar"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { IconButton } from "../ui/IconButton"

/** Opens the form on the first school day from `date`. */
export function AddLessonButton({ date }: { date: string }): ReactElement | null {
	const { t } = useWords()
	const navigation = useRouter()
	const calendar = useCalendar()
	return useCanWrite() ? (
		<IconButton
			icon="add-circle-outline"
			label={t("addLesson.title")}
			onPress={() =>
				navigation.navigate("AddLesson", { date: nextSchoolDay(calendar, addDays(date, -1), null) ?? date })
			}
		/>
	) : null
}
