import type { AnnouncementText } from "@school-diary/core"
import type { ReactElement } from "react"
import { TitledTextForm } from "../../components/messages/TitledTextForm"
import { DetailHeader } from "../../components/shell/Headers"
import { useEngine } from "../../hooks/school/account"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { newId } from "../../services/phone/ports"
import type { AnnouncementEditorRoute } from "../../types/navigation"

export function AnnouncementEditorScreen({ classGroupId, editing }: AnnouncementEditorRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const engine = useEngine()

	async function publish(text: AnnouncementText): Promise<void> {
		await engine.queue({
			kind: "announcement",
			payload: {
				...text,
				action: editing ? "edit" : "create",
				announcementId: editing?.id ?? newId(),
				classGroupId,
			},
		})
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
