import type { ReactElement } from "react"
import { useCanWrite } from "../../hooks/school/account"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { IconButton } from "../ui/IconButton"

export function AddLessonButton({ date }: { date: string }): ReactElement | null {
	const { t } = useWords()
	const navigation = useRouter()
	return useCanWrite() ? (
		<IconButton
			icon="add-circle-outline"
			label={t("addLesson.title")}
			onPress={() => navigation.navigate("AddLesson", { date })}
		/>
	) : null
}
