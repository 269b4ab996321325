import type { ReactElement, ReactNode } from "react"
import type { TitledDraft } from "../../hooks/school/messages"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { TitledTextForm } from "./TitledTextForm"

/** It ends in the list of threads, which shows whether the message has gone. */
export function FirstMessageForm(form: { header: ReactNode; draft: TitledDraft }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<TitledTextForm
			{...form}
			labels={{ title: t("messages.subject"), body: t("messages.text"), submit: t("messages.send") }}
			onQueued={() => navigation.popTo("Tabs", { screen: "Messages" })}
		/>
	)
}
