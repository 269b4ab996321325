import type { Invoices, SettledInvoice } from "@school-diary/core"
import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { mergePayments, paymentState } from "../../helpers/payments"
import { usePaymentHistory } from "../../hooks/school/tuition"
import { useWords } from "../../hooks/ui/useWords"
import { RowsCard } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { OlderButton } from "../ui/OlderButton"
import { MoneyStatus } from "./MoneyStatus"
import { PaymentAdvice, ReceiptNumber } from "./PaymentNotes"

interface PaymentHistoryProps {
	providers: Invoices["providers"]
	settled: SettledInvoice[]
}

/** Payments through a provider and at the school's desk, as one list. */
export function PaymentHistory({ providers, settled }: PaymentHistoryProps): ReactElement {
	const { t, format } = useWords()
	const { data = [], older } = usePaymentHistory()
	const rows = mergePayments(data, settled, older.hasMore)

	return (
		<>
			{rows.length > 0 && (
				<RowsCard title={t("tuition.history")}>
					{rows.map((row) =>
						"settledOn" in row ? (
							<ListRow
								key={row.id}
								title={row.title}
								detail={dotted(format.fullDate(row.settledOn), t("tuition.number", { number: row.number }))}
							>
								<MoneyStatus of={{ amountTiyin: row.amountTiyin, status: "settled" }} />
							</ListRow>
						) : (
							<ListRow
								key={row.id}
								title={row.title}
								detail={dotted(
									format.moment(row.paidAt ?? row.createdAt),
									providers.find(({ id }) => id === row.provider)?.label,
								)}
							>
								<MoneyStatus of={{ amountTiyin: row.amountTiyin, status: paymentState(row) }} />
								<ReceiptNumber payment={row} />
								{row.refund === "due" && <PaymentAdvice payment={row} />}
							</ListRow>
						),
					)}
				</RowsCard>
			)}
			<OlderButton older={older} />
		</>
	)
}
