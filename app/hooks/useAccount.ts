import type { User } from "@school-diary/core"
import { createContext, use } from "react"
import { useStore } from "zustand"
import type { Replica } from "../services/sync/replica"
import { viewIn } from "../services/sync/viewCache"
import { replicaOf, type Account } from "../stores/session"

/** The account whose screens these are. Each account has its own tree, so nothing of one shows under another. */
export const ShownAccount = createContext<Account | null>(null)

export function useAccount(): Account {
	const account = use(ShownAccount)
	if (!account) throw new Error("This screen needs an account")
	return account
}

export function useReplica(): Replica {
	return replicaOf(useAccount().user.id)
}

export function useUserOf({ user }: Account): User {
	return useStore(replicaOf(user.id).cache.views.store, (views) => viewIn(views, "me")) ?? user
}

export function useUser(): User {
	return useUserOf(useAccount())
}

/** False while the session has expired or was revoked. */
export function useCanWrite(): boolean {
	return useAccount().status === "active"
}
