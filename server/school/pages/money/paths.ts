export const PATHS = {
	debts: "/office/money",
	debtsFile: "/office/money/debts.xlsx",
	student: "/office/money/students/:id",
	settle: "/office/money/students/:id/settle",
	invoice: "/office/money/invoices/:id",
	bills: "/office/money/bills",
	newBill: "/office/money/bills/new",
	bill: "/office/money/bills/:id",
	payments: "/office/money/payments",
	paymentsFile: "/office/money/payments.xlsx",
	refund: "/office/money/payments/:id/refund",
}
