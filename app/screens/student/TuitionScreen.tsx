import { DAY } from "@school-diary/core"
import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { InvoiceCard } from "../../components/tuition/InvoiceCard"
import { PaymentHistory } from "../../components/tuition/PaymentHistory"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { useNow } from "../../hooks/school/calendar"
import { useInvoices } from "../../hooks/school/tuition"
import { useWords } from "../../hooks/ui/useWords"

export function TuitionScreen({ invoiceId }: { invoiceId?: string }): ReactElement {
	const { t } = useWords()
	const { now } = useNow()
	const query = useInvoices()
	const { invoices = [], settled = [], providers = [] } = query.data ?? {}

	// A paid invoice stays for a day, so that the payer sees it turn. The one asked for comes first.
	const shown = invoices
		.filter(
			({ id, status, payment }) =>
				status !== "paid" || id === invoiceId || now - Date.parse(payment?.paidAt ?? "") < DAY,
		)
		.sort((one, other) => Number(other.id === invoiceId) - Number(one.id === invoiceId))

	return (
		<Screen header={<DetailHeader title={t("tuition.title")} />}>
			{!query.data ? (
				<LoadingOrError query={query} />
			) : (
				shown.length === 0 && (
					<Blank icon="wallet-outline" title={t("tuition.none")} text={t("tuition.noneHelp")} />
				)
			)}
			{shown.map((invoice) => (
				<InvoiceCard
					key={invoice.id}
					invoice={invoice}
					providers={providers}
					isHighlighted={invoice.id === invoiceId}
				/>
			))}
			<PaymentHistory providers={providers} settled={settled} />
		</Screen>
	)
}
