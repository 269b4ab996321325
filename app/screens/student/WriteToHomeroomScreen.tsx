import type { HomeroomTeacher } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { FirstMessageForm } from "../../components/messages/FirstMessageForm"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { useDraftToHomeroom, useHomeroom } from "../../hooks/school/messages"
import { useWords } from "../../hooks/ui/useWords"

function Letter({ header, teacher }: { header: ReactNode; teacher: HomeroomTeacher }): ReactElement {
	return <FirstMessageForm header={header} draft={useDraftToHomeroom(teacher)} />
}

export function WriteToHomeroomScreen(): ReactElement {
	const { t } = useWords()
	const homeroom = useHomeroom()
	const teacher = homeroom.data?.teacher
	const header = <DetailHeader title={t("messages.homeroom")} subtitle={teacher?.displayName} />
	if (teacher) return <Letter header={header} teacher={teacher} />
	return (
		<Screen header={header}>
			{homeroom.data ? (
				<Blank icon="person-outline" title={t("messages.noHomeroom")} text={t("messages.noHomeroomHelp")} />
			) : (
				<LoadingOrError query={homeroom} />
			)}
		</Screen>
	)
}
