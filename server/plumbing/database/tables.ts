import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

/** One row, which a backup lacks. A restore draws a new one, which voids every cursor handed out before. */
export const syncEpoch = sqliteTable("sync_epoch", {
	epoch: text().primaryKey(),
	/** When the backup was opened as the school. Null in a school that was never restored. */
	restoredAt: integer(),
	/** When the last save of a log in that backup had arrived, or 0 if it holds none. */
	restoredTo: integer(),
})
