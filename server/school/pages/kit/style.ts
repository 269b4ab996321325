import { existsSync, readdirSync } from "node:fs"
import { sep } from "node:path"
import { PALETTES, TONES, type Palette } from "@school-diary/core"

function variables(palette: Palette): string {
	return Object.entries(palette)
		.map(([name, colour]) => `--${name}: ${colour};`)
		.join(" ")
}

/** The web app's own font files, which the browser may hold already. */
function fontFaces(webRoot: string | undefined): string[] {
	if (!webRoot || !existsSync(webRoot)) return []
	return readdirSync(webRoot, { recursive: true, encoding: "utf8" }).flatMap((file) => {
		const weight = /Nunito_(\d{3})[^/\\]*\.ttf$/.exec(file)?.[1]
		const source = `url("/${file.replaceAll(sep, "/")}")`
		return weight
			? `@font-face { font-family: Nunito; font-weight: ${weight}; font-display: swap; src: ${source} }`
			: []
	})
}

const COLOURS = `
:root { color-scheme: light; ${variables(PALETTES.light)} }
@media screen and (prefers-color-scheme: dark) { :root { color-scheme: dark; ${variables(PALETTES.dark)} } }
${Object.entries(TONES)
	.map(([tone, { ink, wash }]) => `.${tone} { color: var(--${ink}); background: var(--${wash}) }`)
	.join("\n")}`

const FRAME = `
* { box-sizing: border-box; margin: 0 }
body { font: 1rem/1.375 Nunito, system-ui, sans-serif; color: var(--ink); background: var(--canvas); overflow-wrap: break-word }
h1 { font-size: 1.75rem; line-height: 1.2; min-width: 0; text-wrap: balance }
h2 { font-size: 1.125rem }
h3 { font-size: 1rem }
a { color: var(--brand); text-underline-offset: 0.2em }
ul, ol { padding-left: 1.5rem }
:focus-visible { outline: 3px solid var(--infoInk); outline-offset: 2px }
header { background: var(--panel); border-bottom: 1px solid var(--hairline) }
main, .masthead, .sections { max-width: 75rem; margin: auto; padding: 0 16px }
main { padding-block: 16px 48px }
main.narrow { max-width: 28rem; padding-top: 32px }
main, .stack, .card, form { display: flex; flex-direction: column; gap: 16px; min-width: 0 }
nav, .masthead, .clerk, .heading { display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px }
nav a, .clerk a, .back { display: inline-flex; align-items: center; justify-content: center; min-height: 44px; min-width: 44px }
nav a, .back { text-decoration: none }
.masthead { padding-top: 8px; column-gap: 32px; font-size: 0.875rem }
.school { flex: 1 1 16rem; min-width: 0 }
.school b { font-size: 1.125rem; margin-right: 8px }
.clerk a { overflow-wrap: anywhere }
.clerk .button { padding-inline: 8px; border: 0 }
header nav a { color: var(--inkSoft) }
header nav a:hover, header nav a[aria-current] { color: var(--brand) }
.masthead [aria-current], .sections a, .tabs a { font-weight: 700 }
.sections { column-gap: 24px }
.sections a { border-bottom: 3px solid transparent }
.sections a[aria-current] { border-color: var(--brand) }
.tabs { gap: 8px }
.tabs a { padding: 4px 16px; border-radius: 22px; color: var(--ink); background: var(--panel); font-size: 0.875rem }
.tabs a[aria-current] { color: var(--onBrand); background: var(--brand) }
.back { align-self: start; margin-block: -8px }
.heading { justify-content: space-between; gap: 12px }
@media (max-width: 40rem) { h1 { font-size: 1.375rem } .sections, .masthead { column-gap: 16px; font-size: 0.875rem } }`

const PARTS = `
.card { padding: clamp(16px, 3vw, 24px); border-radius: 24px; background: var(--panel); box-shadow: 0 2px 8px var(--shadow) }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr)); gap: 16px; align-items: start }
.row { display: flex; flex-flow: row wrap; gap: 12px; align-items: start }
.row > .field { flex: 1 1 11rem }
form.row { align-items: end }
.notice { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; padding: 12px 16px; border-radius: 12px }
.badge { display: inline-block; padding: 2px 10px; border-radius: 12px; font-size: 0.875rem; font-weight: 700 }
.soft, dt, th { color: var(--inkSoft) }
.written { white-space: pre-wrap; overflow-wrap: anywhere }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }
.facts { display: flex; flex-wrap: wrap; gap: 12px 32px }
.facts > div { min-width: 0 }
dt, th, .notes { font-size: 0.875rem }
.scroller { position: relative; overflow-x: auto }
table { width: 100%; border-collapse: collapse }
th, td { padding: 10px 8px; text-align: left }
tr > :first-child { padding-left: 0 }
tr > :last-child { padding-right: 0 }
tbody tr { border-top: 1px solid var(--hairline) }
td > a:not(.button) { display: inline-block; min-width: 44px; padding-block: 11px; margin-block: -11px }
td:has(.button, .field, .choice) { padding-block: 4px }
td .button, .number, .nowrap { white-space: nowrap }
td .field { min-width: 11rem }
.number { text-align: right; font-variant-numeric: tabular-nums }
.pager { justify-content: center; gap: 8px 16px }
.button, ::file-selector-button { min-height: 44px; padding: 6px 20px; border: 1px solid var(--edge); border-radius: 22px; font: inherit; font-weight: 700; color: var(--brand); background: var(--panel); cursor: pointer }
.button { display: inline-flex; align-items: center; justify-content: center; width: fit-content; text-align: center; text-decoration: none }
.button.main { color: var(--onBrand); background: var(--brand); border-color: var(--brand) }
.button.danger { color: var(--alertInk) }
.button:hover, .tabs a:hover { box-shadow: 0 0 0 2px var(--blush) }
.button:active, a:active { opacity: 0.7 }
::file-selector-button { margin-right: 12px }
.field { display: flex; flex-direction: column; gap: 4px; min-width: 0; max-width: 28rem }
.field:has(textarea) { max-width: 45rem }
.field > label, legend { padding: 0; font-size: 0.875rem; font-weight: 700 }
.field > :is(input, select, textarea) { width: 100%; min-height: 44px; padding: 8px 12px; border: 1px solid var(--edge); border-radius: 12px; font: inherit; color: inherit; background: var(--panel) }
.field > [aria-invalid] { border: 2px solid var(--alertInk) }
.field > :focus-visible { outline-offset: -1px }
.card > a:not(.button) { width: fit-content; padding-block: 11px; margin-block: -11px }
textarea { resize: vertical }
fieldset { min-width: 0; padding: 0; border: 0 }
.choice { display: inline-flex; align-items: center; gap: 8px; min-width: 44px; min-height: 44px; margin-right: 16px; cursor: pointer }
.choice input { flex: none; width: 1.25rem; height: 1.25rem; accent-color: var(--brand) }
.error { color: var(--alertInk); font-weight: 700 }`

const PRINT = `
@page { size: A4; margin: 12mm }
@page landscape { size: A4 landscape }
@media print {
	:root { font-size: 10pt; --ink: #000; --inkSoft: #333; --hairline: #999; --canvas: #fff }
	header, nav, .back, .button, .no-print { display: none !important }
	main, .stack, .card { display: block; max-width: none; padding: 0; box-shadow: none }
	.heading, .card, .card > * { margin-bottom: 3mm }
	.scroller { overflow: visible }
	a { color: inherit; text-decoration: none }
	th, td { padding-block: 1mm }
	tr { break-inside: avoid }
	h2, h3 { break-after: avoid }
	.landscape { page: landscape }
	.sheet + .sheet { break-before: page }
}`

/** The one stylesheet of all pages. Each colour of the app's palette is a variable, such as `--inkSoft`. */
export function stylesheet(webRoot: string | undefined, ofSections: string[]): string {
	return [...fontFaces(webRoot), COLOURS, FRAME, PARTS, PRINT, ...ofSections].join("\n")
}
