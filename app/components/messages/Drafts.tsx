import type { ReactElement } from "react"
import { useHasDraft } from "../../hooks/school/messages"
import { useWords } from "../../hooks/ui/useWords"
import { Badge } from "../ui/Badge"
import { ConfirmButton } from "../ui/Dialog"
import { Row } from "../ui/Flex"

function DraftBadge(): ReactElement {
	return <Badge tone="brand" icon="create-outline" label={useWords().t("draft.one")} />
}

/** Marks a thread, post or student for which there is typed text on this phone. */
export function DraftMark({ id }: { id: string }): ReactElement | null {
	return useHasDraft(id) ? (
		<Row>
			<DraftBadge />
		</Row>
	) : null
}

/** Stands under the text of a draft. */
export function DraftActions({ onDiscard }: { onDiscard: () => void }): ReactElement {
	const { t } = useWords()
	return (
		<Row wrap>
			<DraftBadge />
			<ConfirmButton
				look="bare"
				label={t("draft.discard")}
				text={t("unsent.discardEffect")}
				onPress={onDiscard}
			/>
		</Row>
	)
}
