import type { ReactElement } from "react"
import type { OlderPages } from "../../hooks/ui/query"
import { useWords } from "../../hooks/ui/useWords"
import { Button } from "./Button"
import { Column } from "./Flex"
import { FailureNotice } from "./Notice"

export function OlderButton({ older }: { older: OlderPages }): ReactElement | null {
	const { t } = useWords()
	if (!older.hasMore) return null
	return (
		<Column gap="tight">
			<FailureNotice failure={older.failure} />
			<Button look="bare" label={t("common.older")} isBusy={older.isLoading} onPress={older.load} />
		</Column>
	)
}
