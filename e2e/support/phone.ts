import { fileURLToPath } from "node:url"
import { expect, type Locator, type Page } from "@playwright/test"
import type { Locale } from "@school-diary/core"
import { createInstance, type TFunction } from "i18next"
import { en, ru, uz } from "../../app/locales/strings"

export const WEB_ROOT = fileURLToPath(new URL("../../dist/web", import.meta.url))
export const PASSCODE = "2580"

/** The app in one browser profile, driven as its user would. */
export class Phone {
	readonly t: TFunction

	constructor(
		readonly page: Page,
		private readonly language: Locale = "en",
	) {
		const i18n = createInstance()
		void i18n.init({
			lng: language,
			resources: { [language]: { translation: { en, ru, uz }[language] } },
			keySeparator: false,
			initAsync: false,
		})
		this.t = i18n.t
	}

	button(name: string | RegExp): Locator {
		return this.page.getByRole("button", { name, exact: true })
	}

	choice(name: string | RegExp): Locator {
		return this.page.getByRole("radio", { name, exact: true })
	}

	field(label: string): Locator {
		return this.page
			.getByLabel(label, { exact: true })
			.and(this.page.locator("input, textarea"))
			.filter({ visible: true })
	}

	text(text: string | RegExp): Locator {
		return this.page
			.getByText(text, { exact: true })
			.and(this.page.locator(":not([aria-hidden=true] *)"))
			.filter({ visible: true })
	}

	/** A grade or an average, by what a screen reader says of it. */
	chip(name: string | RegExp): Locator {
		return this.page.getByRole("img", { name, exact: true })
	}

	/** A key on a student's row of the lesson log. */
	key(student: string, name: string): Locator {
		return this.page.getByRole("group", { name: student }).getByRole("checkbox", { name })
	}

	async tab(name: string): Promise<void> {
		await this.page.getByRole("tab", { name }).click()
	}

	async tap(...names: (string | RegExp)[]): Promise<void> {
		for (const name of names) await this.button(name).first().click()
	}

	async back(): Promise<void> {
		await this.tap(this.t("common.back"))
	}

	async confirm(name: string): Promise<void> {
		await this.tap(name)
		await this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click()
	}

	async openSettings(): Promise<void> {
		await this.tab(this.t("tab.More"))
		await this.tap(this.t("settings.title"))
	}

	async submitCredentials(username: string, password: string): Promise<void> {
		await this.field(this.t("signIn.username")).fill(username)
		await this.field(this.t("signIn.password")).fill(password)
		await this.tap(this.t("signIn.submit"))
	}

	/** Also waits for the first sync to reach the storage. */
	async choosePasscode(): Promise<void> {
		await this.field(this.t("passcode.choose")).fill(PASSCODE)
		await this.tap(this.t("common.continue"))
		await this.field(this.t("passcode.repeat")).fill(PASSCODE)
		await expect(this.page.getByRole("tablist")).toBeVisible()
		await this.synced(1)
	}

	async synced(accounts: number): Promise<void> {
		await expect
			.poll(async () => (await this.storedKeys()).filter((key) => key.endsWith("/syncedAt")).length, {
				timeout: 30_000,
			})
			.toBe(accounts)
	}

	/** Leaves out the live tab's id, which is always there. */
	async storedKeys(): Promise<string[]> {
		const keys = await this.page.evaluate<string[]>("Object.keys(localStorage)")
		return keys.filter((key) => key !== "sd1/liveTab")
	}

	async openAnotherTab(): Promise<Phone> {
		const page = await this.page.context().newPage()
		await page.goto(this.page.url())
		return new Phone(page, this.language)
	}

	async unlock(code: string = PASSCODE): Promise<void> {
		await this.field(this.t("passcode.enter")).fill(code)
	}

	async relaunch(): Promise<void> {
		await this.page.reload()
		await this.unlock()
	}

	/** Airplane mode. The app's own files still load, as they do from an installed app. */
	async goOffline(): Promise<void> {
		await this.page.route(
			({ pathname }) => /^\/($|_expo|assets|favicon)/.test(pathname),
			(route) =>
				route.fulfill({
					path:
						WEB_ROOT +
						decodeURIComponent(new URL(route.request().url()).pathname).replace(/^\/$/, "/index.html"),
				}),
		)
		await this.page.context().setOffline(true)
	}

	async goOnline(): Promise<void> {
		await this.page.context().setOffline(false)
	}
}

export const starting = (text: string): RegExp => new RegExp(`^${text}`)
