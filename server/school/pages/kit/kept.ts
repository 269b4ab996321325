import { DAY } from "@school-diary/core"
import { LRUCache } from "lru-cache"
import { digest, newSecret } from "../../office/clerks/sessions"
import type { Caller } from "./caller"
import { ownUrl, withQuery } from "./urls"
import type { Fields, FormError, KeptForm } from "./visit"

function shelf(): LRUCache<string, KeptForm> {
	return new LRUCache({
		ttl: DAY,
		maxSize: 4 * 2 ** 20,
		sizeCalculation: (form) => JSON.stringify(form).length,
	})
}

/** Only the browser that sent a form sees it again, and only on the form's own page. */
function keyOf({ browser }: Caller, url: string): string {
	const { pathname, searchParams } = new URL(url, "http://office")
	return digest(browser, pathname, searchParams.get("kept"))
}

/** The forms that did not act, in memory, with no password. */
export class KeptForms {
	private readonly ofClerks = shelf()
	/** Apart, since anyone can fill it. */
	private readonly ofSignedOut = shelf()

	/** Gives the address at which the form shows as it was typed. */
	keep(caller: Caller, sent: Fields, errors: FormError[]): string {
		const fields = Object.fromEntries(Object.entries(sent).filter(([name]) => !/^_|password/i.test(name)))
		const long = new Set([sent._long].flat())
		const written = Object.entries(fields).flatMap(([name, text]) => (long.has(name) && text) || [])
		const url = withQuery(ownUrl(sent._from), { kept: newSecret().slice(0, 12) })
		const forms = caller.clerk ? this.ofClerks : this.ofSignedOut
		forms.set(keyOf(caller, url), { formId: String(sent._form), fields, errors, written })
		return url
	}

	find(caller: Caller, url: string): KeptForm | undefined {
		const key = keyOf(caller, url)
		return this.ofClerks.get(key) ?? this.ofSignedOut.get(key)
	}
}
