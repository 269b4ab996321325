import type { ReactElement } from "react"
import { TitledTextForm } from "../../components/messages/TitledTextForm"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { useHomeroom, useWriteToHomeroom } from "../../hooks/school/messages"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function WriteToHomeroomScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const homeroom = useHomeroom()
	const write = useWriteToHomeroom()
	const teacher = homeroom.data?.teacher
	const header = <DetailHeader title={t("messages.homeroom")} subtitle={teacher?.displayName} />

	if (!teacher)
		return (
			<Screen header={header}>
				{homeroom.data ? (
					<Blank icon="person-outline" title={t("messages.noHomeroom")} text={t("messages.noHomeroomHelp")} />
				) : (
					<LoadingOrError query={homeroom} />
				)}
			</Screen>
		)
	return (
		<TitledTextForm
			header={header}
			keptAs="homeroom"
			labels={{ title: t("messages.subject"), body: t("messages.text"), submit: t("messages.send") }}
			onSubmit={async ({ title: subject, body }) => {
				await write({ teacher, subject, body })
				navigation.goBack()
			}}
		/>
	)
}
