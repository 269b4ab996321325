import { z } from "zod"
import { errorSchema, idSchema, instantSchema, localeSchema } from "./common"
import { defineView } from "./view"

export const ROLES = ["student", "teacher"] as const
export const DEVICE_LIMIT = 3
export const DEVICE_NAME_LIMIT = 100

export const userSchema = z.object({
	id: idSchema,
	username: z.string(),
	role: z.enum(ROLES),
	displayName: z.string(),
	locale: localeSchema,
	classGroupId: idSchema.nullable(),
	className: z.string().nullable(),
	homeroomOfId: idSchema.nullable(),
})

export const deviceSchema = z.object({
	id: idSchema,
	userId: idSchema,
	name: z.string(),
	/** A person gave the name, and the app did not make it up. */
	isNameChosen: z.boolean(),
	platform: z.string(),
	/** Null for a sign-in under release 0.1.0, which did not record it. */
	signedInAt: instantSchema.nullable(),
	lastSeenAt: instantSchema,
	revoked: z.boolean(),
})

const deviceNameSchema = z.string().trim().min(1).max(DEVICE_NAME_LIMIT)

export const signInSchema = z.object({
	username: z.string().min(1).max(100),
	password: z.string().min(1).max(200),
	deviceName: deviceNameSchema,
	isNameChosen: z.boolean().optional(),
	platform: z.string().trim().min(1).max(40),
	installationId: z.string().min(1).max(100).optional(),
	revokeDeviceId: idSchema.optional(),
	/** The accounts that stay on this phone. A teacher's shares it with no other. */
	alongside: z
		.array(userSchema.pick({ id: true, role: true }))
		.max(100)
		.optional(),
})
export const signedInSchema = z.object({ token: z.string(), user: userSchema, device: deviceSchema })
export const devicesSchema = z.object({ devices: z.array(deviceSchema) })
export const deviceLimitSchema = errorSchema.extend(devicesSchema.shape)
export const renameDeviceSchema = z.object({ name: deviceNameSchema })
export const pushTokenSchema = z.object({ pushToken: z.string().max(500).nullable() })

export type User = z.infer<typeof userSchema>
export type Role = User["role"]
export type Device = z.infer<typeof deviceSchema>
export type SignIn = z.infer<typeof signInSchema>
export type SignedIn = z.infer<typeof signedInSchema>

export type AccountErrorCode =
	"wrong_credentials" | "account_closed" | "too_many_attempts" | "device_limit" | "teacher_alone"

export const accountViews = {
	me: defineView("/me", userSchema),
}
