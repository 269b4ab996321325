import { createContext, use } from "react"
import { useStore } from "zustand"
import type { SchoolEngine } from "../../services/schoolEngine"
import { engineOf, type Account } from "../../stores/session"

/** The account whose screens these are. Each account has its own tree, so nothing of one shows under another. */
export const ShownAccount = createContext<Account | null>(null)

export function useAccount(): Account {
	const account = use(ShownAccount)
	if (!account) throw new Error("This screen needs an account")
	return account
}

export function useEngine(): SchoolEngine {
	return engineOf(useAccount().user.id)
}

/** False while the session has expired or was revoked. */
export function useCanWrite(): boolean {
	return useAccount().status === "active"
}

export function useIsOffline(): boolean {
	return useStore(useEngine().connection.store, (state) => state.isOffline)
}
