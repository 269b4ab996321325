import type { Payment } from "@school-diary/core"
import type { ReactElement } from "react"
import { paymentState, receiptOf } from "../../helpers/payments"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"

/** What a payment's state means for the payer, where a badge is not enough. */
export function PaymentAdvice({ payment }: { payment: Payment }): ReactElement | null {
	const { t, format } = useWords()
	const state = paymentState(payment)
	if (payment.heldUntil)
		return (
			<AppText size="small">{t("tuition.advice.held", { time: format.moment(payment.heldUntil) })}</AppText>
		)
	if (state !== "failed" && state !== "refunded" && state !== "refundDue") return null
	return <AppText size="small">{t(`tuition.advice.${state}`)}</AppText>
}

export function ReceiptNumber({ payment }: { payment: Payment }): ReactElement | null {
	const { t } = useWords()
	const number = receiptOf(payment)
	return number ? <Hint>{t("tuition.receipt", { number })}</Hint> : null
}
