import { and, eq, getTableColumns, gt, sql } from "drizzle-orm"
import { readEpoch } from "../../plumbing/database/epoch"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { devices } from "../accounts/tables"
import { saves } from "./tables"

export type SaveRow = typeof saves.$inferSelect

const ofLesson = prepared((db) =>
	db
		.select({ ...getTableColumns(saves), teacherId: devices.userId })
		.from(saves)
		.innerJoin(devices, eq(devices.id, saves.deviceId))
		.where(
			sql`${saves.lessonNo} = ${sql.placeholder("lessonNo")}
				and (${saves.clientId} = ${sql.placeholder("clientId")} or ${saves.deviceId} <> ${sql.placeholder("deviceId")} or ${saves.isResent})`,
		)
		.prepare(),
)
const insert = prepared((db) =>
	db
		.insert(saves)
		.values({
			deviceName: sql`(select ${devices.name} from ${devices} where ${devices.id} = ${sql.placeholder("deviceId")})`,
			...placeholders(
				"lessonNo",
				"clientId",
				"deviceId",
				"arrivedAt",
				"version",
				"isFromFormerTeacher",
				"isAfterLock",
				"isResent",
				"leftOut",
			),
		})
		.prepare(),
)

/** What a lesson's earlier saves say of a new one: whether it is a repeat, and what other devices may have written. */
export function earlierSaves(
	db: Db,
	save: Pick<SaveRow, "lessonNo" | "clientId" | "deviceId">,
	teacherId: string,
): { repeated: SaveRow | undefined; ofOtherDevices: SaveRow[] } {
	const rows = ofLesson(db).all(save)
	return {
		repeated: rows.find((row) => row.clientId === save.clientId && row.teacherId === teacherId),
		ofOtherDevices: rows.filter((row) => row.deviceId !== save.deviceId || row.isResent),
	}
}

export function savesSinceRestore(
	db: Db,
	{ lessonNo, deviceId }: Pick<SaveRow, "lessonNo" | "deviceId">,
): SaveRow[] {
	const isLater = gt(saves.arrivedAt, readEpoch(db).restoredTo ?? 0)
	return db
		.select()
		.from(saves)
		.where(and(eq(saves.lessonNo, lessonNo), eq(saves.deviceId, deviceId), isLater))
		.all()
}

/** Returns the save's number. */
export function recordSave(db: Db, save: Omit<SaveRow, "no" | "deviceName">): number {
	const values = {
		...save,
		isFromFormerTeacher: Number(save.isFromFormerTeacher),
		isAfterLock: Number(save.isAfterLock),
		isResent: Number(save.isResent),
		leftOut: save.leftOut && JSON.stringify(save.leftOut),
	}
	return Number(insert(db).run(values).lastInsertRowid)
}
