import type { ReactElement } from "react"
import { useCanWrite } from "../../hooks/useAccount"
import { useRouter } from "../../hooks/useRouter"
import { useWords } from "../../hooks/useWords"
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
