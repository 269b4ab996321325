import { createHash } from "node:crypto"
import { format } from "node:url"
import { DEVICE_LIMIT, groupBy, type Nameplate } from "@school-diary/core"
import escapeHtml from "escape-html"
import { renderSVG } from "uqr"
import { allowsInstalling } from "../nameplate"
import type { Credentials } from "../newAccounts"
import { word, type Phrase, type Wordable } from "../phrases"
import { sheetNames } from "../texts/headings"
import { say as ofNameplate } from "../texts/nameplate"
import { say } from "../texts/slips"

/** Eight to an A4 page, in black alone. A slip grows for a long name, and is never split between pages. */
const STYLE = `
@page { size: A4; margin: 10mm }
* { box-sizing: border-box; margin: 0 }
body { width: 190mm; margin: auto; font: 8.5pt/1.25 Arial, "Liberation Sans", sans-serif; color: #000; background: #fff }
body > svg { position: absolute }
section + section { break-before: page }
section > div { display: grid; grid-template-columns: 50% 50% }
h1 { font-size: 11pt; line-height: 8mm; text-transform: capitalize; break-after: avoid }
article { display: flex; flex-direction: column; gap: 1mm; min-height: 66mm; padding: 3mm 4mm; border: 0.2mm dashed #777; break-inside: avoid; overflow-wrap: anywhere }
h2 { display: flex; justify-content: space-between; gap: 3mm; padding-bottom: 1mm; border-bottom: 0.3mm solid; font-size: 11pt }
h2 span + span { flex: none; max-width: 30% }
article > div { display: flex; align-items: center }
article svg { flex: none; width: 27mm; height: 27mm; margin-right: -2.5mm; shape-rendering: crispEdges }
dl { flex: 1 }
dt, small { font-size: 7.5pt }
dd { min-height: 4.5mm; font-size: 10pt; font-weight: bold }
dd:empty { margin-bottom: 1mm; border-bottom: 0.2mm solid }
code { font: bold 11pt/1.2 Consolas, Menlo, "DejaVu Sans Mono", monospace }
ol { padding-left: 4mm }
small { margin-top: auto }`

/** The Content-Security-Policy to serve the page under: its own style, and nothing else. */
export const SLIPS_POLICY: string = `default-src 'none'; style-src 'sha256-${createHash("sha256").update(STYLE).digest("base64")}'`

/** What the office must still load for a slip to be whole. */
export function missingFromSlips({ name, address }: Nameplate): Phrase | null {
	if (!name) return ofNameplate.noSchoolSheet()
	return address ? null : ofNameplate.noAddress()
}

/** Installing comes before signing in, since an iPhone's installed app shares nothing with its browser. */
function stepsAt(address: string | null): Phrase[] {
	const open = address ? say.scan() : say.type()
	return address && !allowsInstalling(address)
		? [open, say.signIn(), say.choosePasscode()]
		: [open, say.install(), say.openInstalled()]
}

function slip(school: Nameplate, { name, className, username, password, role, locale }: Credentials): string {
	const text = (said: Wordable): string => escapeHtml(word(said, locale))
	const address = school.address ? format(new URL(school.address), { unicode: true }).replace(/\/$/, "") : ""
	const steps = stepsAt(school.address).map((step) => `<li>${text(step)}</li>`)
	return `<article lang="${locale}"><p>${text(school.name ?? say.diary())}</p>
<h2><span>${text(name)}</span> <span>${text(className ?? "")}</span></h2>
<div><dl><dt>${text(say.address())}</dt><dd>${text(address)}</dd>
<dt>${text(say.username())}</dt><dd><code>${text(username)}</code></dd>
<dt>${text(say.password())}</dt><dd><code>${text(password)}</code></dd></dl>
${address && `<svg role="img" aria-label="${text(say.code())}"><use href="#code"/></svg>`}</div>
<ol>${steps.join("")}</ol>
<small>${text(say[role]({ devices: DEVICE_LIMIT }))}</small></article>`
}

function pileOf({ className, role }: Credentials): string {
	return className ?? Object.values(sheetNames[`${role}s`]().templates).reverse().join(" / ")
}

/** A whole HTML page of slips to print and cut apart, each in its owner's language. Each class starts a sheet. */
export function slipsPage(school: Nameplate, issued: readonly Credentials[]): string {
	const piles = [...groupBy(issued, pileOf)].map(([title, own]) => {
		const heading = issued.length > 1 ? `<h1>${escapeHtml(title)}</h1>` : ""
		return `<section>${heading}<div>\n${own.map((one) => slip(school, one)).join("\n")}</div></section>`
	})
	// Drawn once, for every slip to refer to.
	const code = school.address && renderSVG(school.address, { ecc: "M", border: 4, pixelSize: 1 })
	return `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${SLIPS_POLICY}">
<title>${escapeHtml(word(school.name ?? say.diary(), "en"))}</title><style>${STYLE}</style>
<body>${code ? `<svg width="0" height="0" aria-hidden="true"><symbol id="code">${code}</symbol></svg>` : ""}
${piles.join("\n")}
`
}
