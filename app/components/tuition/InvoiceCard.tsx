import type { Invoice, Invoices, Provider } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { useCanWrite } from "../../hooks/school/account"
import { usePayment } from "../../hooks/school/tuition"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Card, RowsCard } from "../ui/Card"
import { Dialog } from "../ui/Dialog"
import { Column } from "../ui/Flex"
import { ListRow } from "../ui/ListRow"
import { FailureNotice } from "../ui/Notice"
import { MoneyStatus } from "./MoneyStatus"
import { PaymentAdvice, ReceiptNumber } from "./PaymentNotes"

interface InvoiceCardProps {
	invoice: Invoice
	providers: Invoices["providers"]
	isHighlighted: boolean
}

export function InvoiceCard({ invoice, providers, isHighlighted }: InvoiceCardProps): ReactElement {
	const { t, format } = useWords()
	const [isChoosing, setChoosing] = useState(false)
	const pay = usePayment(invoice)
	// An attempt that no provider has begun holds nothing, so the payer may start again.
	const isPayable = useCanWrite() && invoice.status !== "paid" && invoice.payment?.status !== "pending"

	function payWith(provider: Provider): void {
		setChoosing(false)
		pay.run(provider)
	}

	return (
		<Card isHighlighted={isHighlighted}>
			<Column gap="hair" role="group" aria-label={invoice.title}>
				<AppText bold>{invoice.title}</AppText>
				<MoneyStatus of={invoice} />
				<Hint>
					{dotted(
						t("tuition.number", { number: invoice.number }),
						t("tuition.due", { date: format.fullDate(invoice.dueDate) }),
					)}
				</Hint>
				{invoice.status === "paid" && invoice.payment && <ReceiptNumber payment={invoice.payment} />}
			</Column>
			{invoice.payment && <PaymentAdvice payment={invoice.payment} />}
			<FailureNotice failure={pay.failure} />
			{isPayable &&
				(providers.length === 0 ? (
					<Hint>{t("tuition.atDesk")}</Hint>
				) : (
					<Button
						icon="card-outline"
						label={t("tuition.pay")}
						isBusy={pay.isBusy}
						onPress={() => setChoosing(true)}
					/>
				))}
			{isChoosing && (
				<Dialog title={t("tuition.chooseProvider")} onClose={() => setChoosing(false)}>
					<RowsCard>
						{providers.map(({ id, label }) => (
							<ListRow key={id} icon="card-outline" title={label} onPress={() => payWith(id)} />
						))}
					</RowsCard>
					<Hint centered>{t("tuition.cardHelp")}</Hint>
				</Dialog>
			)}
		</Card>
	)
}
