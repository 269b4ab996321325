import { LOCALES } from "@school-diary/core"
import { InvalidArgumentError, Option } from "commander"
import { closeSchool, type School } from "../../plumbing/context"
import { hasSchool, openFolder } from "../../plumbing/folder/dataFolder"
import { BadValue } from "../../school/office/problems"
import type { CellReader } from "../../school/office/sheets/cells"

export interface WithData {
	data: string
}

export function dataOption(): Option {
	return new Option("--data <dir>", "the school's data folder").makeOptionMandatory()
}

export function langOption(): Option {
	return new Option("--lang <language>", "the language of messages and headings")
		.choices(LOCALES)
		.default("en")
}

/** Reads an option's value as a sheet's cell is read. */
export function readAs<Value>(read: CellReader<Value>): (text: string) => Value {
	return (text) => {
		try {
			return read(text, "unknown")
		} catch (error) {
			throw error instanceof BadValue ? new InvalidArgumentError(error.message) : error
		}
	}
}

export async function using<Result>(
	school: School,
	work: (school: School) => Result | Promise<Result>,
): Promise<Result> {
	try {
		return await work(school)
	} finally {
		await closeSchool(school)
	}
}

export function requireSchool(data: string): void {
	if (!hasSchool(data))
		throw new Error(`There is no school in ${data}. Check --data, or load the school with "import".`)
}

export function withSchool<Result>(
	{ data }: WithData,
	work: (school: School) => Result | Promise<Result>,
): Promise<Result> {
	requireSchool(data)
	return using(openFolder(data), work)
}

/** Users' text with nothing that a terminal would take as a command. */
export function printable(text: string): string {
	return text.replace(/[^\P{Cc}\n\t]|\p{Bidi_Control}/gu, " ")
}
