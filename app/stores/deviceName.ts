import { deviceSchema, type Device } from "@school-diary/core"
import { changeSession, engineOf, useSession, type Account } from "./session"

function sendName({ user }: Account, deviceId: string, name: string): Promise<Device> {
	const call = { method: "PUT", path: `/devices/${deviceId}/name`, body: { name } } as const
	return engineOf(user.id).connection.ask(call, deviceSchema)
}

/** This phone is a device of each child on it, and takes the name for them all. */
export async function renameDevice(account: Account, deviceId: string, name: string): Promise<void> {
	const renamed = await sendName(account, deviceId, name)
	if (deviceId !== account.deviceId) return
	await changeSession({ device: { name: renamed.name, isNameChosen: true } })
	const siblings = useSession
		.getState()
		.accounts.filter(({ user, status }) => user.id !== account.user.id && status === "active")
	await Promise.all(siblings.map((sibling) => sendName(sibling, sibling.deviceId, name)))
}
