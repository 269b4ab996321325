import { useState, type ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText, Hint } from "../../components/ui/AppText"
import { Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { Row } from "../../components/ui/Flex"
import { FailureNotice } from "../../components/ui/Notice"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { clearErrorLog, errorLogAsText, useErrorLog, type LoggedError } from "../../services/phone/errorLog"
import { shareText, SHARING } from "../../services/phone/sharing"

function ErrorCard({ time, message, stack }: LoggedError): ReactElement {
	const { t, format } = useWords()
	const [isOpen, setOpen] = useState(false)
	return (
		<Card>
			<Hint>{format.moment(time)}</Hint>
			<AppText bold selectable>
				{message}
			</AppText>
			{isOpen && (
				<Hint size="badge" selectable>
					{stack}
				</Hint>
			)}
			{!isOpen && stack !== "" && (
				<Button look="bare" label={t("errorLog.details")} onPress={() => setOpen(true)} />
			)}
		</Card>
	)
}

export function ErrorLogScreen(): ReactElement {
	const { t } = useWords()
	const entries = useErrorLog((log) => log.entries)
	const [shared, setShared] = useState<LoggedError[]>()
	const share = useAction(() => shareText(errorLogAsText()).then(() => setShared(entries)))
	const isCopied = SHARING === "copy" && shared === entries
	return (
		<Screen header={<DetailHeader title={t("errorLog.title")} />}>
			{entries.length === 0 ? (
				<Blank icon="checkmark-circle-outline" title={t("errorLog.none")} />
			) : (
				<>
					<Hint centered>{t("errorLog.help")}</Hint>
					<Row wrap>
						<Button
							grow
							label={t(isCopied ? "errorLog.copied" : `errorLog.${SHARING}`)}
							onPress={share.run}
						/>
						<ConfirmButton
							grow
							label={t("errorLog.clear")}
							text={t("errorLog.clearEffect")}
							onPress={() => void clearErrorLog()}
						/>
					</Row>
					<FailureNotice failure={share.failure} />
					{entries.map((entry) => (
						<ErrorCard key={entry.message + entry.stack} {...entry} />
					))}
				</>
			)}
		</Screen>
	)
}
