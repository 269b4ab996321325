import { LOCALES, type Locale } from "@school-diary/core"
import type { ComponentChildren, VNode } from "preact"
import { renderToString } from "preact-render-to-string"
import { readNameplate } from "../../office/nameplate"
import type { Phrase } from "../../office/phrases"
import type { Section, View } from "./define"
import { Form, PlacedErrors } from "./forms"
import { say } from "./texts"
import { ROOT, withQuery } from "./urls"
import { useVisit, VisitContext, type FormError, type Visit } from "./visit"

export const SIGN_IN = `${ROOT}/sign-in`
export const SIGN_OUT = `${ROOT}/sign-out`
export const ACCOUNT = `${ROOT}/account`

export const LANGUAGE_NAMES: Record<Locale, string> = { uz: "O‘zbekcha", ru: "Русский", en: "English" }

export interface Frame {
	sections: readonly Section[]
	styleUrl: string
	/** The address as it was asked for, so that a change of language keeps a notice or a refused form. */
	askedUrl: string
	notices: Phrase[]
}

type Place = Pick<Section, "title" | "path">

/** The place with the longest path that the address lies under. */
function placeOf<Own extends Place>(places: readonly Own[], url: string): Own | undefined {
	const within = places.filter(({ path }) => `${url.split("?")[0]}/`.startsWith(`${path}/`))
	return within.toSorted((one, other) => other.path.length - one.path.length)[0]
}

function Links({ places, label, kind }: { places: readonly Place[]; label: Phrase; kind: string }): VNode {
	const { t, url } = useVisit()
	const current = placeOf(places, url)
	return (
		<nav class={kind} aria-label={t(label)}>
			{places.map((place) => (
				<a href={place.path} aria-current={place === current ? "page" : undefined}>
					{t(place.title)}
				</a>
			))}
		</nav>
	)
}

function Header({ sections, askedUrl }: Frame): VNode {
	const { t, school, clerk, language } = useVisit()
	return (
		<header>
			<div class="masthead">
				<p class="school">
					<b>{t(say.office())}</b> <span class="soft">{readNameplate(school.db).name}</span>
				</p>
				<nav aria-label={t(say.language())}>
					{LOCALES.map((lang) => (
						<a href={withQuery(askedUrl, { lang })} lang={lang} aria-current={lang === language || undefined}>
							{LANGUAGE_NAMES[lang]}
						</a>
					))}
				</nav>
				{clerk && (
					<div class="clerk">
						<a href={ACCOUNT}>{clerk}</a>
						<Form action={SIGN_OUT} submit={say.signOut()} look="plain" />
					</div>
				)}
			</div>
			{clerk && <Links places={sections} label={say.sections()} kind="sections" />}
		</header>
	)
}

interface RefusalProps {
	errors: FormError[]
	placed: Set<FormError>
	/** Long texts whose form is gone from the page. */
	stranded: string[]
}

function Refusal({ errors, placed, stranded }: RefusalProps): VNode {
	const { t } = useVisit()
	return (
		<div class="notice alert no-print" role="alert">
			<p>
				<b>{t(say.notDone())}</b> {placed.size > 0 && t(say.seeFields())}
			</p>
			{errors.map((error) => !placed.has(error) && <p class="cause">{t(error.cause)}</p>)}
			{stranded.length > 0 && <b>{t(say.youWrote())}</b>}
			{stranded.map((text) => (
				<p class="written">{text}</p>
			))}
		</div>
	)
}

/** A whole page, as text. */
export function renderPage(visit: Visit, frame: Frame, view: View): string {
	const { t, kept, clerk } = visit
	const placed = new Set<FormError>()
	const render = (children: ComponentChildren): string =>
		renderToString(
			<VisitContext.Provider value={visit}>
				<PlacedErrors.Provider value={placed}>{children}</PlacedErrors.Provider>
			</VisitContext.Provider>,
		)
	// The body is drawn first, to learn which causes it has no field for.
	const body = render(view.body)
	const section = clerk ? placeOf(frame.sections, visit.url) : undefined

	return `<!doctype html>${render(
		<html lang={visit.language}>
			<head>
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<title>{`${t(view.title)} · ${t(say.office())}`}</title>
				<link rel="stylesheet" href={frame.styleUrl} />
			</head>
			<body>
				<Header {...frame} />
				<main class={clerk ? undefined : "narrow"}>
					{section?.tabs && <Links places={section.tabs} label={section.title} kind="tabs" />}
					{view.back && (
						<a class="back" href={view.back.url}>
							‹ {t(view.back.title)}
						</a>
					)}
					<div class={view.printsBare ? "heading no-print" : "heading"}>
						<h1>{t(view.title)}</h1>
						{view.actions && <div class="row no-print">{view.actions}</div>}
					</div>
					{frame.notices.length > 0 && (
						<div class="notice good no-print" role="status">
							{frame.notices.map(t).join(" ")}
						</div>
					)}
					{kept && kept.errors.length > 0 && (
						<Refusal
							errors={kept.errors}
							placed={placed}
							stranded={body.includes(kept.formId) ? [] : kept.written}
						/>
					)}
					<div class="stack" dangerouslySetInnerHTML={{ __html: body }} />
				</main>
			</body>
		</html>,
	)}`
}
