import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"

/** Stands wherever someone writes what a family's account will show. */
export function SharedAccountHint(): ReactElement {
	const { t } = useWords()
	return (
		<Row>
			<Icon name="people-outline" size={20} color="inkSoft" />
			<Hint size="badge">{t("messages.sharedAccount")}</Hint>
		</Row>
	)
}
