import { DEVICE_LIMIT, type SignedIn, type SignIn } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { readContextOf } from "../classes/readContext"
import type { UserRow } from "../users/users"
import { refuseIfReset } from "./credentials"
import { nameAtSignIn } from "./deviceNames"
import { activeDevices, revokeDevices, toDevice } from "./devices"
import { readProfile } from "./profile"
import { openSession } from "./sessions"

function refuseTeacherInCompany(user: UserRow, alongside: SignIn["alongside"] = []): void {
	const others = alongside.filter(({ id }) => id !== user.id)
	if (others.length > 0 && [user, ...others].some(({ role }) => role === "teacher"))
		throw new Refusal(403, "teacher_alone", "A teacher's account cannot share a phone with another.")
}

function takeSlot(school: School, user: UserRow, request: SignIn): SignedIn {
	refuseIfReset(school, user)
	refuseTeacherInCompany(user, request.alongside)
	if (request.revokeDeviceId) revokeDevices(school.db, user.id, request.revokeDeviceId)

	const active = activeDevices(school, user.id)
	const ownSlot = active.find((device) => device.installationId === request.installationId)
	if (!ownSlot && active.length >= DEVICE_LIMIT) {
		throw new Refusal(409, "device_limit", "Device limit reached. Sign one of these out.", {
			devices: active.map(toDevice),
		})
	}
	const { installationId, platform } = request
	const others = active.filter((device) => device !== ownSlot)
	const { token, device } = openSession(
		school,
		{ userId: user.id, installationId, platform, ...nameAtSignIn(school.db, user.id, request, others) },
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
