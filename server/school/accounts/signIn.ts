import { DEVICE_LIMIT, type SignedIn, type SignIn } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { readContextOf } from "../classes/readContext"
import { findUser, normalizeUsername, userNamed, type UserRow } from "../users/users"
import { activeDevices, revokeDevices, toDevice } from "./devices"
import { hashPassword, passwordMatches } from "./passwords"
import { readProfile } from "./profile"
import { hasLeft, openSession } from "./sessions"
import type { PasswordThrottle } from "./throttle"

function wrongCredentials(): Refusal {
	return new Refusal(401, "wrong_credentials", "The username or the password is wrong.")
}

function takeSlot(school: School, user: UserRow, request: SignIn): SignedIn {
	// The office may have reset the password while it was being checked.
	if (findUser(school.db, user.id).passwordHash !== user.passwordHash) throw wrongCredentials()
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

export async function signIn(school: School, throttle: PasswordThrottle, request: SignIn): Promise<SignedIn> {
	const user = userNamed(school.db, request.username)
	const isRight = await throttle.check(normalizeUsername(request.username), () =>
		// An unknown name costs as much as a known one, so the time taken does not tell them apart.
		user
			? passwordMatches(user.passwordHash, request.password)
			: hashPassword(request.password).then(() => false),
	)
	if (!user || !isRight) throw wrongCredentials()
	if (hasLeft(user, school.clock()))
		throw new Refusal(401, "account_closed", "This account is closed. Ask the school office.")
	return school.write(() => takeSlot(school, user, request))
}
