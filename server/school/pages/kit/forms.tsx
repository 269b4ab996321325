import { randomUUID } from "node:crypto"
import { createContext, type ComponentChildren, type VNode } from "preact"
import { useContext } from "preact/hooks"
import { digest } from "../../office/clerks/sessions"
import type { Wordable } from "../../office/phrases"
import type { Look } from "./parts"
import { say } from "./texts"
import type { UrlValues } from "./urls"
import { useVisit, type FormError, type KeptForm } from "./visit"

/** Set inside the one form of the page that was refused. */
const Refused = createContext<KeptForm | undefined>(undefined)
/** Gathers the causes that found their field, so that the frame can show the others. */
export const PlacedErrors = createContext(new Set<FormError>())

function Hidden({ values }: { values: UrlValues }): VNode {
	const given = Object.entries(values).filter(([, value]) => value !== null && value !== undefined)
	return (
		<>
			{given.map(([name, value]) => (
				<input type="hidden" name={name} value={String(value)} />
			))}
		</>
	)
}

interface ButtonProps {
	label: Wordable
	look?: Look
	name?: string
	value?: string
}

function Button({ label, look = "main", name, value }: ButtonProps): VNode {
	return (
		<button class={`button ${look}`} name={name} value={value}>
			{useVisit().t(label)}
		</button>
	)
}

interface FormProps {
	/** The address of a `defineForm`. */
	action: string
	/** Values that are sent unseen. With `action`, they tell this form from others on its page. */
	hidden?: UrlValues
	/** The label of its button. Without it, put a `Button` inside. */
	submit?: Wordable
	look?: Look
	hasFiles?: boolean
	children?: ComponentChildren
}

export function Form({ action, hidden = {}, submit, look, hasFiles, children }: FormProps): VNode {
	const { csrfToken, url, kept } = useVisit()
	const formId = digest(action, hidden).slice(0, 12)
	return (
		<form method="post" action={action} enctype={hasFiles ? "multipart/form-data" : undefined}>
			<Hidden values={{ _csrf: csrfToken, _once: randomUUID(), _form: formId, _from: url, ...hidden }} />
			<Refused.Provider value={kept?.formId === formId ? kept : undefined}>{children}</Refused.Provider>
			{submit && <Button label={submit} look={look} />}
		</form>
	)
}

/** Fields that choose what a page shows. They become its query, or that of `action`. */
export function Filter({ action, hidden = {}, submit = say.show(), children }: Partial<FormProps>): VNode {
	const { url } = useVisit()
	return (
		<form method="get" action={action ?? url.split("?")[0]} class="row no-print">
			<Hidden values={hidden} />
			{children}
			<Button label={submit} look="plain" />
		</form>
	)
}

interface Labelled {
	name: string
	label: Wordable
	hint?: Wordable
	/** Leaves the label to screen readers, as in a table's cell. */
	hidesLabel?: boolean
	required?: boolean
}

interface Control {
	/** What was sent, if the form has come back. */
	typed: string[] | undefined
	attributes: {
		id: string
		name: string
		required?: boolean
		"aria-invalid"?: true
		"aria-describedby"?: string
	}
	notes: VNode | null
	labelled: (control: VNode) => VNode
}

function useControl({ name, label, hint, hidesLabel, required }: Labelled): Control {
	const { t } = useVisit()
	const id = `${name}-${randomUUID().slice(0, 8)}`
	const refused = useContext(Refused)
	const placed = useContext(PlacedErrors)
	const errors = refused?.errors.filter(({ field }) => field === name) ?? []
	const isFirstError = errors.length > 0 && placed.size === 0
	for (const error of errors) placed.add(error)
	const notes =
		hint || errors.length > 0 ? (
			<div id={`${id}-notes`} class="notes">
				{errors.map(({ cause }) => (
					<p class="error" data-field={name}>
						{t(cause)}
					</p>
				))}
				{hint && <p class="soft">{t(hint)}</p>}
			</div>
		) : null
	return {
		typed: refused && [refused.fields[name] ?? []].flat(),
		attributes: {
			id,
			name,
			required,
			...(errors.length > 0 && { "aria-invalid": true, autofocus: isFirstError }),
			...(notes && { "aria-describedby": `${id}-notes` }),
		},
		notes,
		labelled: (control) => (
			<div class="field">
				<label for={id} class={hidesLabel ? "unseen" : undefined}>
					{t(label)}
				</label>
				{control}
				{notes}
			</div>
		),
	}
}

interface FieldProps extends Labelled {
	type?: "text" | "search" | "date" | "password"
	value?: string | number | null
	inputMode?: "numeric" | "decimal"
	min?: string
	max?: string
	maxLength?: number
	autocomplete?: string
}

export function Field(props: FieldProps): VNode {
	const { type = "text", value, inputMode, min, max, maxLength, autocomplete = "off" } = props
	const { typed, attributes, labelled } = useControl(props)
	const shown = type === "password" ? undefined : (typed?.[0] ?? value ?? undefined)
	const rest: object = { type, inputMode, min, max, maxLength, autocomplete }
	return labelled(<input {...attributes} {...rest} value={shown} />)
}

export function TextArea(props: Labelled & { value?: string | null; rows?: number }): VNode {
	const { typed, attributes, labelled } = useControl(props)
	// HTML drops the first line break of a text area, so it gets one to drop.
	const text = `\n${typed?.[0] ?? props.value ?? ""}`
	return labelled(
		<>
			<textarea {...attributes} rows={props.rows ?? 6} value={text} />
			<Hidden values={{ _long: props.name }} />
		</>,
	)
}

export function FileField(props: Labelled & { accept: string; multiple?: boolean }): VNode {
	const { attributes, labelled } = useControl(props)
	return labelled(<input {...attributes} type="file" accept={props.accept} multiple={props.multiple} />)
}

export interface Choice {
	value: string | number
	label: Wordable
}

interface SelectProps extends Labelled {
	options: readonly (Choice | { group: Wordable; options: readonly Choice[] })[]
	value?: string | number | null
	/** The label of a first, empty choice. `true` gives "Choose…". */
	blank?: Wordable | true
}

export function Select(props: SelectProps): VNode {
	const { t } = useVisit()
	const { typed, attributes, labelled } = useControl(props)
	const chosen = typed?.[0] ?? String(props.value ?? "")
	const option = ({ value, label }: Choice): VNode => (
		<option value={value} selected={String(value) === chosen}>
			{t(label)}
		</option>
	)
	return labelled(
		<select {...attributes}>
			{props.blank && option({ value: "", label: props.blank === true ? say.choose() : props.blank })}
			{props.options.map((one) =>
				"group" in one ? <optgroup label={t(one.group)}>{one.options.map(option)}</optgroup> : option(one),
			)}
		</select>,
	)
}

/** One box. Read it with `ticked`, or with `many` when several share a name. */
export function Checkbox(props: Labelled & { value?: string; checked?: boolean }): VNode {
	const { t } = useVisit()
	const { typed, attributes, notes } = useControl(props)
	const { value = "on" } = props
	return (
		<div>
			<label class="choice">
				<input
					{...attributes}
					type="checkbox"
					value={value}
					checked={typed?.includes(value) ?? props.checked}
				/>
				<span class={props.hidesLabel ? "unseen" : undefined}>{t(props.label)}</span>
			</label>
			{notes}
		</div>
	)
}

/** Radio buttons, or with `multiple` boxes to tick. */
export function Choices(
	props: Labelled & { options: readonly Choice[]; value?: string | string[]; multiple?: boolean },
): VNode {
	const { t } = useVisit()
	const { typed, attributes, notes } = useControl(props)
	const chosen = typed ?? [props.value ?? []].flat()
	const shared: object = { type: props.multiple ? "checkbox" : "radio", name: props.name }
	return (
		<fieldset aria-describedby={attributes["aria-describedby"]}>
			<legend class={props.hidesLabel ? "unseen" : undefined}>{t(props.label)}</legend>
			{props.options.map(({ value, label }) => (
				<label class="choice">
					<input {...shared} value={value} checked={chosen.includes(String(value))} />
					{t(label)}
				</label>
			))}
			{notes}
		</fieldset>
	)
}
