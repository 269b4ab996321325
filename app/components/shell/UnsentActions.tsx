import type { ReactElement } from "react"
import { wordFailure } from "../../helpers/failures"
import { useUnsentActions, type UnsentItem } from "../../hooks/school/unsent"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Column, Row } from "../ui/Flex"

/** Why an item has not gone, with Retry and Discard. */
export function UnsentActions({
	item,
	onDiscard,
	discardLabel,
}: {
	item: UnsentItem
	/** For discarding more than this item. */
	onDiscard?: () => void
	discardLabel?: string
}): ReactElement {
	const { t } = useWords()
	const { retry, discard, mayHaveArrived } = useUnsentActions(item)
	return (
		<Column gap="tight">
			{item.reason !== null && (
				<Hint color={item.state === "failed" ? "alertInk" : "inkSoft"}>{wordFailure(item.reason, t)}</Hint>
			)}
			<Row wrap>
				<Button grow look="soft" label={t("common.retry")} isBusy={retry.isBusy} onPress={retry.run} />
				<ConfirmButton
					grow
					label={discardLabel ?? t("unsent.discard")}
					text={t(mayHaveArrived ? "unsent.discardMayHaveArrived" : "unsent.discardEffect")}
					onPress={onDiscard ?? discard}
				/>
			</Row>
		</Column>
	)
}
