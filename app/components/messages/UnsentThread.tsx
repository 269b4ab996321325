import type { Thread } from "@school-diary/core"
import type { ReactElement } from "react"
import { useUser } from "../../hooks/school/account"
import { useHomeroom, useReaddress } from "../../hooks/school/messages"
import type { UnsentItem } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { UnsentActions } from "../shell/UnsentActions"
import { Button } from "../ui/Button"
import { Row } from "../ui/Flex"
import { Initial } from "../ui/Initial"
import { LinkedText } from "../ui/LinkedText"
import { ListRow } from "../ui/ListRow"
import { FailureNotice } from "../ui/Notice"
import { StateBadge } from "../ui/StateBadge"

/** Offers a family's refused message to the class's new homeroom teacher. */
function Readdress({ thread }: { thread: Thread }): ReactElement | null {
	const { t } = useWords()
	const teacher = useHomeroom().data?.teacher
	const readdress = useAction(useReaddress(thread.id))
	if (!teacher || thread.participants.includes(teacher.id)) return null
	return (
		<>
			<FailureNotice failure={readdress.failure} />
			<Button
				label={t("messages.sendTo", { name: teacher.displayName })}
				onPress={() => readdress.run(teacher)}
			/>
		</>
	)
}

/** A thread's first message, while it is still on this phone. */
export function UnsentThread({ thread, unsent }: { thread: Thread; unsent: UnsentItem }): ReactElement {
	const { role } = useUser()
	const name = thread.withName ?? ""
	const hasFailed = unsent.state === "failed"
	return (
		<ListRow title={name} detail={thread.subject} start={<Initial name={name} />}>
			<LinkedText size="small">{thread.preview}</LinkedText>
			<Row>
				<StateBadge state={unsent.state} />
			</Row>
			{hasFailed && <UnsentActions item={unsent} />}
			{hasFailed && role === "student" && <Readdress thread={thread} />}
		</ListRow>
	)
}
