import type { Thread } from "@school-diary/core"
import type { ReactElement } from "react"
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

/** A family's first message, while it is still on this phone. */
export function UnsentThread({ thread, unsent }: { thread: Thread; unsent: UnsentItem }): ReactElement {
	const { t } = useWords()
	const teacher = useHomeroom().data?.teacher
	const readdress = useAction(useReaddress(thread.id))
	const name = thread.withName ?? ""
	const hasFailed = unsent.state === "failed"
	return (
		<ListRow title={name} detail={thread.subject} start={<Initial name={name} />}>
			<LinkedText size="small">{thread.preview}</LinkedText>
			<Row>
				<StateBadge state={unsent.state} />
			</Row>
			{hasFailed && <UnsentActions item={unsent} />}
			<FailureNotice failure={readdress.failure} />
			{hasFailed && teacher && !thread.participants.includes(teacher.id) && (
				<Button
					label={t("messages.sendTo", { name: teacher.displayName })}
					onPress={() => readdress.run(teacher)}
				/>
			)}
		</ListRow>
	)
}
