import { allowsInstalling, readNameplate } from "../nameplate"
import type { NewAccounts } from "../newAccounts"
import type { Row } from "../sheets/rows"
import { missingFromSlips } from "../slips/page"
import { nameplates } from "../tables"
import { say } from "../texts/nameplate"
import { changeBetween, changedColumns } from "./changedColumns"
import type { ImportContext } from "./context"

export function loadNameplate(context: ImportContext, [row, ...others]: Row<"school">[]): void {
	const { db, problems } = context
	if (!row) return
	for (const { place } of others) problems.add(place, say.secondSchool({ name: row.schoolName }))

	const held = readNameplate(db)
	const { schoolName: name, address = held.address } = row
	const columns = changedColumns(
		{ schoolName: held.name ?? name, address: held.address },
		{ schoolName: name, address },
	)
	if (held.name && Object.keys(columns).length === 0) return
	context.record({ what: "school", change: changeBetween(held.name, name), name, columns })
	db.insert(nameplates)
		.values({ no: 1, name, address })
		.onConflictDoUpdate({ target: nameplates.no, set: { name, address } })
		.run()

	if (address === held.address) return
	if (address && held.address) problems.note(say.addressMoved({ old: held.address }))
	if (address && !allowsInstalling(address)) problems.note(say.notHttps({ address }))
}

/** Said in a dry run too, while the slips are yet to be made. */
export function noteBareSlips({ db, problems }: ImportContext, accounts: NewAccounts): void {
	const missing = accounts.needSlips && missingFromSlips(readNameplate(db))
	if (missing) problems.note(missing)
}
