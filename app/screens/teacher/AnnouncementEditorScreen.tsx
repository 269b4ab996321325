import type { AnnouncementText } from "@school-diary/core"
import type { ReactElement } from "react"
import { TitledTextForm } from "../../components/messages/TitledTextForm"
import { DetailHeader } from "../../components/shell/Headers"
import { useBoardActions } from "../../hooks/school/announcements"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { AnnouncementEditorRoute } from "../../types/navigation"

export function AnnouncementEditorScreen({ classGroupId, editing }: AnnouncementEditorRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const board = useBoardActions(classGroupId)

	async function publish(text: AnnouncementText): Promise<void> {
		await board.publish(text, editing?.id)
		navigation.goBack()
	}

	return (
		<TitledTextForm
			header={<DetailHeader title={t(editing ? "board.one" : "board.new")} />}
			keptAs={editing?.id ?? classGroupId}
			initial={editing}
			labels={{
				title: t("board.fieldTitle"),
				body: t("board.fieldBody"),
				submit: t(editing ? "common.save" : "board.publish"),
			}}
			onSubmit={publish}
		/>
	)
}
