import { dateSchema, idSchema, schoolDate, type Provider } from "@school-diary/core"
import type { VNode } from "preact"
import { z } from "zod"
import { paymentsFile } from "../../office/money/files"
import {
	findRefund,
	listRefunds,
	markRefunded,
	receiptsBetween,
	type ProviderPayment,
} from "../../office/money/receipts"
import { totalOf } from "../../office/money/standing"
import {
	Badge,
	Card,
	defineForm,
	definePage,
	Facts,
	Field,
	Filter,
	Form,
	fullDate,
	Hint,
	LinkButton,
	money,
	pageNumber,
	pageOf,
	Pager,
	Table,
	urlOf,
	useVisit,
	type Column,
	type Section,
} from "../kit"
import { AMOUNT, Day, PURPOSE, StudentLink, Sum } from "./parts"
import { PATHS } from "./paths"
import { say } from "./texts"

const PAYER: Column<{ studentId: string; displayName: string }> = {
	title: say.student(),
	cell: (row) => <StudentLink id={row.studentId} name={row.displayName} />,
}

function Way({ provider }: { provider: Provider | null }): VNode {
	const { school, t } = useVisit()
	return <>{t(provider ? (school.payments[provider]?.label ?? say.inApp()) : say.atDesk())}</>
}

function ReceiptNumber({ of: { receiptNumber: number } }: { of: { receiptNumber: string | null } }): VNode {
	const { t } = useVisit()
	return <>{number && <small class="soft beneath">{t(say.receipt({ number }))}</small>}</>
}

function Refunds({ rows }: { rows: ProviderPayment[] }): VNode {
	return (
		<Card title={say.refunds()}>
			<Hint text={say.refundsHelp()} />
			<Table<ProviderPayment>
				label={say.refunds()}
				rows={rows}
				empty={null}
				columns={[
					PAYER,
					PURPOSE,
					AMOUNT,
					{ title: say.date(), kind: "nowrap", cell: (row) => <Day date={schoolDate(row.createdAt)} /> },
					{
						title: say.way(),
						cell: (row) => (
							<>
								<Way provider={row.provider} /> <small class="soft beneath">{row.providerTxnId}</small>{" "}
								<ReceiptNumber of={row} />
							</>
						),
					},
					{
						title: say.state(),
						cell: ({ refundedOn }) =>
							refundedOn ? (
								<Badge tone="good" text={say.refundedOn({ date: fullDate(refundedOn) })} />
							) : (
								<Badge tone="alert" text={say.refundDue()} />
							),
					},
					{
						title: say.action(),
						cell: ({ id, refundedOn }) => (
							<Form
								action={urlOf(PATHS.refund, { id })}
								hidden={{ refunded: String(!refundedOn) }}
								submit={refundedOn ? say.unmarkRefunded() : say.markRefunded()}
								look="plain"
							/>
						),
					},
				]}
			/>
		</Card>
	)
}

const list = definePage({
	path: PATHS.payments,
	input: z.object({
		from: dateSchema.optional().catch(undefined),
		until: dateSchema.optional().catch(undefined),
		page: pageNumber,
	}),
	answer({ school: { db }, today }, { until = today, from = `${until.slice(0, 7)}-01`, page }) {
		const refunds = listRefunds(db).filter(
			({ refundedOn: day }) => day === null || day === today || (from <= day && day <= until),
		)
		const receipts = receiptsBetween(db, from, until)
		const kept = receipts.filter(({ isReversed }) => !isReversed)
		return {
			title: say.payments(),
			actions: <LinkButton to={PATHS.paymentsFile} label={say.downloadPayments()} />,
			body: (
				<>
					{refunds.length > 0 && <Refunds rows={refunds} />}
					<Card>
						<Filter>
							<Field type="date" name="from" label={say.from()} value={from} />
							<Field type="date" name="until" label={say.until()} value={until} />
						</Filter>
						<Facts
							facts={[
								[say.received(), <Sum tiyin={totalOf(kept)} />],
								[say.atDesk(), <Sum tiyin={totalOf(kept.filter(({ provider }) => !provider))} />],
								[say.inApp(), <Sum tiyin={totalOf(kept.filter(({ provider }) => provider))} />],
							]}
						/>
						<Table
							label={say.payments()}
							rows={pageOf(receipts, page)}
							empty={say.noPayments()}
							columns={[
								PAYER,
								PURPOSE,
								{ title: say.date(), kind: "nowrap", cell: (row) => <Day date={row.date} /> },
								{
									title: say.way(),
									cell: (row) => (
										<>
											<Way provider={row.provider} /> {row.isReversed && <Badge text={say.reversed()} />}{" "}
											<ReceiptNumber of={row} />
										</>
									),
								},
								AMOUNT,
							]}
						/>
						<Pager page={page} total={receipts.length} />
					</Card>
				</>
			),
		}
	},
})

const download = definePage({
	path: PATHS.paymentsFile,
	answer: async ({ tools, language, t, today }) => ({
		fileName: `${t(say.payments())} ${today}.xlsx`,
		bytes: await tools.runApart(paymentsFile, { language }),
	}),
})

const refund = defineForm({
	path: PATHS.refund,
	input: z.object({ id: idSchema, refunded: z.stringbool() }),
	act({ school: { db }, today }, { id, refunded }) {
		const payment = findRefund(db, id)
		const { amountTiyin, displayName: name, number } = payment
		return {
			change: () => markRefunded(db, payment, refunded ? today : null),
			notice: (refunded ? say.refunded : say.notRefunded)({ amount: money(amountTiyin), name, number }),
		}
	},
})

export const paymentRoutes: Section["routes"] = [list, download, refund]
