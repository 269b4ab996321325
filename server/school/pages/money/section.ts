import { debtsByStudent } from "../../office/money/debts"
import { listRefunds } from "../../office/money/receipts"
import { totalOf } from "../../office/money/standing"
import { money, urlOf, type Attention, type Section, type Visit } from "../kit"
import { billRoutes } from "./bills"
import { debtRoutes } from "./debts"
import { billing } from "./invoiceTexts"
import { newBillRoutes } from "./newBill"
import { PATHS } from "./paths"
import { paymentRoutes } from "./payments"
import { studentRoutes } from "./student"
import { say } from "./texts"

function attention({ school }: Visit): Attention[] {
	const refunds = listRefunds(school.db).filter(({ refundedOn }) => refundedOn === null)
	const overdue = [...debtsByStudent(school).values()].flatMap(({ overdueTiyin }) =>
		overdueTiyin > 0 ? { amountTiyin: overdueTiyin } : [],
	)
	return [
		{ rows: refunds, said: say.refundsDue, url: PATHS.payments, tone: "caution" as const },
		{ rows: overdue, said: say.overdueFamilies, url: urlOf(PATHS.debts, { overdue: "on" }) },
	]
		.filter(({ rows }) => rows.length > 0)
		.map(({ rows, said, ...line }) => ({
			text: said({ count: rows.length, amount: money(totalOf(rows)) }),
			...line,
		}))
}

export const moneySection: Section = {
	title: say.title(),
	path: PATHS.debts,
	tabs: [
		{ title: say.debts(), path: PATHS.debts },
		{ title: billing.bills(), path: PATHS.bills },
		{ title: say.payments(), path: PATHS.payments },
	],
	routes: [...debtRoutes, ...studentRoutes, ...billRoutes, ...newBillRoutes, ...paymentRoutes],
	attention,
	style: `
.beneath { display: block }
.one-a-line .choice { display: flex; margin-right: 0; padding-block: 4px }
.number + :is(th, td):not(.number) { padding-left: 24px }`,
}
