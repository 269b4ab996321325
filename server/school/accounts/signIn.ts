import { DEVICE_LIMIT, type SignedIn, type SignIn } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { readContextOf } from "../classes/readContext"
import type { UserRow } from "../users/users"
import { refuseIfReset } from "./credentials"
import { activeDevices, revokeDevices, toDevice } from "./devices"
import { readProfile } from "./profile"
import { openSession } from "./sessions"

function takeSlot(school: School, user: UserRow, request: SignIn): SignedIn {
	refuseIfReset(school, user)
	if (request.revokeDeviceId) revokeDevices(school.db, user.id, request.revokeDeviceId)

	const active = activeDevices(school, user.id)
	const ownSlot = active.find((device) => device.installationId === request.installationId)
	if (!ownSlot && active.length >= DEVICE_LIMIT) {
		throw new Refusal(409, "device_limit", "Device limit reached. Sign one of these out.", {
			devices: active.map(toDevice),
		})
	}
	const { installationId, deviceName: name, platform } = request
	const { token, device } = openSession(
		school,
		{ userId: user.id, installationId, name, platform },
		ownSlot?.id,
	)
	return {
		token,
		user: readProfile(readContextOf(school, { ...user, deviceId: device.id })),
		device: toDevice(device),
	}
}

/** Registers the device of a user whom `checkCredentials` has let in. */
export function signIn(school: School, user: UserRow, request: SignIn): Promise<SignedIn> {
	return school.write(() => takeSlot(school, user, request))
}
