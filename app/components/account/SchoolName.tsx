import type { ReactElement } from "react"
import { useSchoolName } from "../../hooks/school/nameplate"
import { AppText } from "../ui/AppText"

/** Tells a family that they have come to the school on their slip. */
export function SchoolName(): ReactElement | null {
	const name = useSchoolName()
	if (!name) return null
	return (
		<AppText bold centered>
			{name}
		</AppText>
	)
}
