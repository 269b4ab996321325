import type { RosterMember } from "../contract/logs"
import { groupBy } from "./grouping"

/** Numbers the students who share a name. Given all of a class's stays, each has one number in every list and on every device. */
export function withNamesakesApart<Member extends RosterMember>(members: readonly Member[]): Member[] {
	const byName = groupBy(members, (member) => member.displayName)
	return members.map((member) => {
		const ids = [...new Set(byName.get(member.displayName)?.map((one) => one.studentId))].sort()
		return ids.length > 1
			? { ...member, displayName: `${member.displayName} (${ids.indexOf(member.studentId) + 1})` }
			: member
	})
}
