import { checkoutSchema, invoiceSchema, type PayRequest } from "@school-diary/core"
import { toFailure } from "../sync/failure"
import type { SyncEngine } from "../sync/syncEngine"

/**
 * Tells the server that the payer is back, and with no answer tries again after each sync. The payer asked for
 * none of this, so it never shows an error: left untold, the server closes the attempt by itself.
 */
async function reportReturn(engine: SyncEngine, invoiceId: string, paymentId: string): Promise<void> {
	try {
		await engine.connection.ask(
			{ method: "POST", path: `/invoices/${invoiceId}/return`, body: { paymentId } },
			invoiceSchema,
		)
	} catch (error) {
		if (toFailure(error).isFinal) return
		const stop = engine.onSynced(() => {
			stop()
			void reportReturn(engine, invoiceId, paymentId)
		})
		return
	}
	await engine.pull()
}

/** `visit` shows the provider's page, and resolves when the payer is back. */
export async function payInvoice(
	engine: SyncEngine,
	invoiceId: string,
	request: PayRequest,
	visit: (url: string) => Promise<void>,
): Promise<void> {
	const { payUrl, paymentId } = await engine.connection
		.ask({ method: "POST", path: `/invoices/${invoiceId}/pay`, body: request }, checkoutSchema)
		.finally(() => void engine.pull())
	await visit(payUrl).finally(() => reportReturn(engine, invoiceId, paymentId))
}
