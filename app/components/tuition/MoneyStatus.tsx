import type { Invoice } from "@school-diary/core"
import type { ReactElement } from "react"
import type { PaymentState } from "../../helpers/payments"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Badge, type BadgeLook } from "../ui/Badge"
import { Row } from "../ui/Flex"

interface Money {
	amountTiyin: number
	status: Invoice["status"] | PaymentState | "settled"
}

const DONE: BadgeLook = { tone: "good", icon: "checkmark-circle" }
const WAITING: BadgeLook = { tone: "caution", icon: "hourglass-outline" }
const LOOKS: Record<Money["status"], BadgeLook> = {
	open: { tone: "info", icon: "document-text-outline" },
	overdue: { tone: "alert", icon: "alert-circle" },
	created: WAITING,
	pending: WAITING,
	paid: DONE,
	settled: DONE,
	failed: { tone: "alert", icon: "close-circle" },
	cancelled: { tone: "quiet", icon: "ban" },
	refundDue: { tone: "caution", icon: "alert-circle" },
	refunded: { tone: "info", icon: "arrow-undo" },
}

/** The amount and status of an invoice or a payment. */
export function MoneyStatus({ of: { amountTiyin, status } }: { of: Money }): ReactElement {
	const { t, format } = useWords()
	return (
		<Row wrap>
			<AppText size="section" bold>
				{t("tuition.money", { amount: format.amount(amountTiyin) })}
			</AppText>
			<Badge {...LOOKS[status]} label={t(`tuition.status.${status === "created" ? "pending" : status}`)} />
		</Row>
	)
}
