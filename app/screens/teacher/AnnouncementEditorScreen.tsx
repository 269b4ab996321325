import type { ReactElement } from "react"
import { OtherVersion } from "../../components/messages/BoardPost"
import { TitledTextForm } from "../../components/messages/TitledTextForm"
import { DetailHeader } from "../../components/shell/Headers"
import { useAnnouncementDraft } from "../../hooks/school/announcements"
import { useClassName } from "../../hooks/school/classes"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { AnnouncementEditorRoute } from "../../types/navigation"

export function AnnouncementEditorScreen(route: AnnouncementEditorRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const className = useClassName(route.classGroupId)
	const draft = useAnnouncementDraft(route)
	const saving = draft.isBehind ? "board.replace" : "common.save"
	return (
		<TitledTextForm
			header={<DetailHeader title={t(route.editing ? "board.one" : "board.new")} subtitle={className} />}
			draft={draft}
			labels={{
				title: t("board.fieldTitle"),
				body: t("board.fieldBody"),
				submit: t(route.editing ? saving : "board.publish"),
			}}
			onQueued={() => navigation.goBack()}
		>
			{draft.isBehind && <OtherVersion label={t("board.changedSince")} text={draft.published} />}
		</TitledTextForm>
	)
}
