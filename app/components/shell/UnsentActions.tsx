import type { ReactElement } from "react"
import { wordFailure } from "../../helpers/failures"
import { useEngine } from "../../hooks/school/account"
import { useUnsent } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { mayHaveArrived, type OutboxItem } from "../../services/sync/work"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Column, Row } from "../ui/Flex"

/** Why an item has not gone, with Retry and Discard. */
export function UnsentActions({ item }: { item: OutboxItem }): ReactElement {
	const { t } = useWords()
	const { outbox } = useEngine()
	const { items } = useUnsent()
	const retry = useAction(() => outbox.retry(item.id))
	return (
		<Column gap="tight">
			{item.reason !== null && (
				<Hint color={item.state === "failed" ? "alertInk" : "inkSoft"}>{wordFailure(item.reason, t)}</Hint>
			)}
			<Row wrap>
				<Button grow look="soft" label={t("common.retry")} isBusy={retry.isBusy} onPress={retry.run} />
				<ConfirmButton
					grow
					label={t("unsent.discard")}
					text={t(mayHaveArrived(item, items) ? "unsent.discardMayHaveArrived" : "unsent.discardEffect")}
					onPress={() => void outbox.discard(item)}
				/>
			</Row>
		</Column>
	)
}
