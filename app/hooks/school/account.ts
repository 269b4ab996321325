import { devicesSchema, okSchema, type Device, type User } from "@school-diary/core"
import { useStore } from "zustand"
import { viewIn } from "../../services/sync/viewCache"
import { engineOf, type Account } from "../../stores/session"
import { useAccount, useEngine } from "../engine/useEngine"
import { useRemoteQuery } from "../engine/useRemoteQuery"
import type { Query } from "../ui/query"
import { useAction, type Action } from "../ui/useAction"

export { OwnReads } from "../engine/OwnReads"
export { ShownAccount, useAccount, useCanWrite, useIsOffline } from "../engine/useEngine"

export function useUserOf({ user }: Account): User {
	return useStore(engineOf(user.id).cache.views.store, (views) => viewIn(views, "me")) ?? user
}

export function useUser(): User {
	return useUserOf(useAccount())
}

export function useDevices(): Query<Device[]> & { revoke: Action<[deviceId: string]> } {
	const { connection } = useEngine()
	const query = useRemoteQuery("/devices", devicesSchema)
	const revoke = useAction((id: string) =>
		connection.ask({ method: "DELETE", path: `/devices/${id}` }, okSchema).then(query.retry),
	)
	const isOther = ({ id }: Device): number => Number(id !== connection.deviceId)
	const thisOneFirst =
		query.data && [...query.data.devices].sort((one, other) => isOther(one) - isOther(other))
	return { ...query, data: thisOneFirst, revoke }
}

export function useSyncedAt(): number | undefined {
	return useStore(useEngine().times.store, (times) => times.syncedAt)
}

export function useSyncNow(): Action<[]> {
	const engine = useEngine()
	return useAction(() => engine.sync())
}
