import type { TFunction } from "i18next"

export { FORMATS, schoolYearName, type Format } from "@school-diary/core"

/** Joins the parts that are there with middle dots. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" · ")
}

export function clockSpan({ start, end }: { start: string; end: string }): string {
	return `${start}–${end}`
}

export function classAndGroup({ className, group }: { className: string; group: string | null }): string {
	return group === null ? className : `${className} (${group})`
}

/** The surname and given name, without the father's name that follows them. */
export function briefName(name: string): string {
	return name.split(" ").slice(0, 2).join(" ")
}

/** What a family calls the child. */
export function givenName(name: string): string {
	return name.split(" ")[1] ?? name
}

/** "Room 204" for a number such as 204 or B-12, and the name alone for a room that has a word in it. */
export function roomName(room: string, t: TFunction): string {
	return /\d/.test(room) && !/[a-zа-яё]{3}/i.test(room) ? t("lesson.room", { room }) : room
}

const CLASS_NAME = /\b(\d{1,2}-[A-ZА-ЯЁ])(?![A-Za-zА-Яа-яЁё])/

/** The pieces of a text, of which every second is a class's name, such as 7-B. */
export function splitAtClassNames(text: string): string[] {
	return text.split(CLASS_NAME)
}

/** Parts "Aliyev Jasur (s0701)", as the server tells namesakes apart. */
export function splitNamesake(title: string): { name: string; username?: string } {
	const [, name = title, username] = /^(.+) \(([^\s()]+)\)$/.exec(title) ?? []
	return { name, username }
}
