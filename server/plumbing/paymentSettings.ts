import { z } from "zod"

const filled = z.string().trim().min(1)
const address = z.url({ protocol: /^https?$/ })
const common = {
	label: filled,
	checkoutUrl: address,
	merchantId: filled,
	key: filled,
	returnUrl: z.url().optional(),
}

export const paymentSettingsSchema = z.strictObject({
	providerA: z
		.strictObject({ ...common, login: filled, accountField: filled.default("order_id") })
		.optional(),
	providerB: z.strictObject({ ...common, serviceId: filled }).optional(),
})

/** The providers that the school has configured. */
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>
export type ProviderASettings = NonNullable<PaymentSettings["providerA"]>
export type ProviderBSettings = NonNullable<PaymentSettings["providerB"]>
