import { PAYMENT_STATUSES, PROVIDERS } from "@school-diary/core"
import { sql } from "drizzle-orm"
import { index, integer, sqliteTable, text, unique, uniqueIndex } from "drizzle-orm/sqlite-core"
import { users } from "../users/tables"

/** An invoice stores no status: that follows from its payments and the date. */
export const invoices = sqliteTable(
	"invoices",
	{
		id: text().primaryKey(),
		/** Unique with no index of its own, since the id is made from it. */
		number: text().notNull(),
		studentId: text()
			.notNull()
			.references(() => users.id),
		title: text().notNull(),
		amountTiyin: integer().notNull(),
		dueDate: text().notNull(),
		withdrawn: integer({ mode: "boolean" }).notNull(),
		/** The date on which the office took the money at its desk. */
		settledOn: text(),
	},
	(table) => [index("invoices_by_student").on(table.studentId)],
)

export const IS_REFUND_DUE = sql`refund_due`

export const payments = sqliteTable(
	"payments",
	{
		no: integer().primaryKey(),
		id: text().notNull().unique(),
		/** The id in the checkout link. A second try on the provider's page is a new payment of the same order. */
		orderId: text().notNull(),
		invoiceId: text()
			.notNull()
			.references(() => invoices.id),
		provider: text({ enum: PROVIDERS }).notNull(),
		providerTxnId: text(),
		/** Provider B's number for the payment, which the payer has in its SMS. */
		receiptNumber: text(),
		/** When the provider says that it began. */
		providerTime: integer(),
		amountTiyin: integer().notNull(),
		status: text({ enum: PAYMENT_STATUSES }).notNull(),
		createdAt: integer().notNull(),
		reservedAt: integer(),
		paidAt: integer(),
		cancelledAt: integer(),
		cancelReason: integer(),
		/** Money arrived when the invoice could no longer take it. */
		refundDue: integer({ mode: "boolean" }).notNull().default(false),
		/** The date on which the office gave that money back. */
		refundedOn: text(),
	},
	(table) => [
		index("payments_by_invoice").on(table.invoiceId),
		index("payments_by_status").on(table.status),
		index("refunds_due").on(table.no).where(IS_REFUND_DUE),
		unique().on(table.provider, table.providerTxnId),
		uniqueIndex("one_payment_holds_an_invoice")
			.on(table.invoiceId)
			.where(sql`status in ('pending', 'paid')`),
	],
)
