import type { FastifyReply } from "fastify"
import { z } from "zod"

declare const VALUE: unique symbol

/**
 * A value as JSON, after its schema has checked it and dropped every other field. What many replies share is written
 * once, and each is put together from such parts. A character is one byte of UTF-8, so nothing is encoded twice.
 */
export type Json<Value> = string & { readonly [VALUE]: Value }

export const EMPTY_OBJECT = "{}" as Json<object>

export function jsonWriter<Value>(schema: z.ZodType<Value>): (value: Value) => Json<Value> {
	// A compiled schema checks a value in a tenth of the time.
	let compiled: z.ZodType<Value> | undefined
	return (value) => {
		compiled ??= z.compile(schema)
		return Buffer.from(JSON.stringify(compiled.parse(value))).toString("latin1") as Json<Value>
	}
}

export function jsonList<Item>(items: readonly Json<Item>[]): Json<Item[]> {
	return `[${items.join()}]` as Json<Item[]>
}

/** An object with further fields, whose names must be plain ASCII. */
export function withFields<Base extends object, Fields extends object>(
	base: Json<Base>,
	fields: { [Name in keyof Fields]: Json<Fields[Name]> },
): Json<Base & Fields> {
	let text = base.slice(0, -1)
	for (const name in fields) text += `${text.length > 1 ? ',"' : '"'}${name}":${fields[name]}`
	return `${text}}` as Json<Base & Fields>
}

export function isJson(reply: unknown): reply is Json<unknown> {
	return typeof reply === "string"
}

export function fromJson<Value>(json: Json<Value>): Value {
	return JSON.parse(Buffer.from(json, "latin1").toString()) as Value
}

/** What a route returns to answer with JSON that is already written. */
export function asBody<Value>(reply: FastifyReply, json: Json<Value>): Value {
	void reply.type("application/json; charset=utf-8")
	// Fastify sends bytes as they are, though its types ask for the schema's value.
	return Buffer.from(json, "latin1") as Value
}
