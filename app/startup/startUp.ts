import { onBannerTap } from "../services/phone/banners"
import { loadErrorLog } from "../services/phone/errorLog"
import { onForeground } from "../services/phone/foreground"
import { isLive, useTab, whenLive } from "../services/phone/liveTab"
import { onNetworkChange } from "../services/phone/network"
import { askToKeepStorage } from "../services/phone/offlineStart"
import { schoolChannel } from "../services/school/pushChannel"
import { followLanguage } from "../stores/language"
import { loadLock, PASSCODE_TRIES, useLock } from "../stores/lock"
import { engineOf, loadSession, useSession, type Account } from "../stores/session"
import { loadSettings } from "../stores/settings"
import { signOutEveryAccount } from "../stores/signIn"
import { noteBannerTap } from "../stores/tappedNews"
import { lockWhenLongAway, noteServerTime } from "./autoLock"
import { listenLive } from "./liveUpdates"
import { bannersRaised, showMarksAsBanners, showNewsAsBanners } from "./newsBanners"

const running = new Map<Account, (() => void)[]>()
let started: Promise<void> | null = null

/** Every signed-in account is kept up to date, not only the one on screen. */
function runActiveAccounts(): void {
	const active = useSession.getState().accounts.filter((account) => account.status === "active" && isLive())
	for (const [account, stops] of running) {
		if (active.includes(account)) continue
		for (const stop of stops) stop()
		running.delete(account)
	}
	for (const account of active.filter((candidate) => !running.has(candidate))) {
		const engine = engineOf(account.user.id)
		const name = (): string => (engine.cache.get("me") ?? account.user).displayName
		const channel = schoolChannel(engine)
		running.set(account, [
			showMarksAsBanners(engine, channel, name),
			showNewsAsBanners(channel, name),
			listenLive(engine),
			engine.onServerTime(noteServerTime),
		])
		void engine.sync()
		void askToKeepStorage()
	}
}

async function syncActiveAccounts(): Promise<void> {
	await Promise.all([...running.keys()].map(({ user }) => engineOf(user.id).sync()))
}

function schoolClock(): number {
	const [account] = useSession.getState().accounts
	return account ? engineOf(account.user.id).now() : Date.now()
}

async function start(): Promise<void> {
	if (!isLive()) {
		// A tab that waits needs only the language and theme. All else is read once the other has stopped writing.
		await loadSettings()
		await whenLive()
	}
	await Promise.all([loadSettings(), loadLock(), loadErrorLog()])
	await loadSession()
	// Accounts are never left on the phone without a passcode in front of them.
	const { passcode } = useLock.getState()
	if (!passcode || passcode.wrongTries >= PASSCODE_TRIES || useSession.getState().accounts.length === 0)
		await signOutEveryAccount()

	runActiveAccounts()
	useSession.subscribe(runActiveAccounts)
	useTab.subscribe(runActiveAccounts)
	lockWhenLongAway(schoolClock)
	onForeground(() => void syncActiveAccounts())
	onNetworkChange(() => void syncActiveAccounts())
	onBannerTap(noteBannerTap)
}

followLanguage()

/** Loads what the phone holds and sets sync going, once. After a failure the next call tries again. */
export function startUp(): Promise<void> {
	started ??= start().catch((error: unknown) => {
		started = null
		throw error
	})
	return started
}

export async function syncInBackground(): Promise<void> {
	await startUp()
	await syncActiveAccounts()
	await bannersRaised()
}
