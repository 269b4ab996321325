import type { User } from "@school-diary/core"
import { createContext, use } from "react"
import { useStore } from "zustand"
import type { SyncEngine } from "../../services/sync/syncEngine"
import { viewIn } from "../../services/sync/viewCache"
import { engineOf, type Account } from "../../stores/session"

/** The account whose screens these are. Each account has its own tree, so nothing of one shows under another. */
export const ShownAccount = createContext<Account | null>(null)

export function useAccount(): Account {
	const account = use(ShownAccount)
	if (!account) throw new Error("This screen needs an account")
	return account
}

export function useEngine(): SyncEngine {
	return engineOf(useAccount().user.id)
}

export function useUserOf({ user }: Account): User {
	return useStore(engineOf(user.id).cache.views.store, (views) => viewIn(views, "me")) ?? user
}

export function useUser(): User {
	return useUserOf(useAccount())
}

/** False while the session has expired or was revoked. */
export function useCanWrite(): boolean {
	return useAccount().status === "active"
}
