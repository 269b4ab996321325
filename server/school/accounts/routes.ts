import {
	deviceLimitSchema,
	deviceSchema,
	devicesSchema,
	idParamsSchema,
	okSchema,
	pushTokenSchema,
	renameDeviceSchema,
	SECOND,
	signedInSchema,
	signInSchema,
} from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { found, Refusal } from "../../plumbing/http/refusal"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { checkCredentials } from "./credentials"
import { renameDevice } from "./deviceNames"
import { activeDevices, revokeDevices, storePushToken, toDevice } from "./devices"
import { storeLastSeenTimes } from "./sessions"
import { signIn } from "./signIn"

export function accountRoutes(api: Api, school: School): void {
	repeatWhileOpen(api, 5 * SECOND, () => storeLastSeenTimes(school))

	api.post(
		"/auth/login",
		{
			config: { access: "public" },
			schema: {
				summary: "Sign in and register this device",
				body: signInSchema,
				response: { 200: signedInSchema, 409: deviceLimitSchema },
			},
		},
		async ({ body, ip }) => signIn(school, await checkCredentials(school, { ...body, address: ip }), body),
	)

	api.post(
		"/auth/logout-all",
		{
			config: { access: "account" },
			schema: { summary: "Sign out every device, this one too", response: { 200: okSchema } },
		},
		async ({ viewer }) => {
			await school.write(() => revokeDevices(school.db, viewer.id))
			return OK
		},
	)

	api.get(
		"/devices",
		{
			config: { access: "account" },
			schema: { summary: "Where the account is signed in", response: { 200: devicesSchema } },
		},
		async ({ viewer }) => {
			await storeLastSeenTimes(school)
			return { devices: activeDevices(school, viewer.id).map(toDevice) }
		},
	)

	api.delete(
		"/devices/:id",
		{
			config: { access: "account" },
			schema: { summary: "Sign out one device", params: idParamsSchema, response: { 200: okSchema } },
		},
		async ({ viewer, params }) => {
			await school.write(() => found(revokeDevices(school.db, viewer.id, params.id)[0], "device"))
			return OK
		},
	)

	api.put(
		"/devices/:id/name",
		{
			config: { access: "account" },
			schema: {
				summary: "Rename one of the account's devices",
				params: idParamsSchema,
				body: renameDeviceSchema,
				response: { 200: deviceSchema },
			},
		},
		({ viewer, params, body }) =>
			school.write(() => toDevice(renameDevice(school, viewer.id, params.id, body.name))),
	)

	api.put(
		"/devices/:id/push",
		{
			config: { access: "account" },
			schema: {
				summary: "Record this device's push channel",
				params: idParamsSchema,
				body: pushTokenSchema,
				response: { 200: okSchema },
			},
		},
		async ({ viewer, params, body }) => {
			if (params.id !== viewer.deviceId)
				throw new Refusal(403, "forbidden", "A device may register only itself.")
			await school.write(() => storePushToken(school.db, params.id, body.pushToken))
			return OK
		},
	)
}
