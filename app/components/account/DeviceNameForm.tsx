import { DEVICE_NAME_LIMIT, renameDeviceSchema, type Device, type Role } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { renameDevice } from "../../stores/deviceName"
import type { Account } from "../../stores/session"
import { Button } from "../ui/Button"
import { Choices } from "../ui/Choices"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { FailureNotice } from "../ui/Notice"

interface DeviceNameFormProps {
	account: Account
	device: Pick<Device, "id" | "name">
	/** The name was saved, or left as it was. */
	onClose: () => void
}

const USUAL_NAMES = {
	student: ["mum", "dad", "child"],
	teacher: ["own", "classroom", "home"],
} as const satisfies Record<Role, readonly string[]>

export function DeviceNameForm({ account, device, onClose }: DeviceNameFormProps): ReactElement {
	const { t } = useWords()
	const [name, setName] = useState(device.name)
	const isFilled = renameDeviceSchema.safeParse({ name }).success
	const save = useAction(() => renameDevice(account, device.id, name).then(onClose), [name])
	const usual = USUAL_NAMES[account.user.role].map((whose) => t(`devices.usual.${whose}`))
	return (
		<Column gap="snug" role="form">
			<Field
				label={t("devices.name")}
				value={name}
				onChangeText={setName}
				maxLength={DEVICE_NAME_LIMIT}
				selectTextOnFocus
				autoComplete="off"
				enterKeyHint="done"
				onSubmitEditing={() => isFilled && save.run()}
			/>
			<Choices
				label={t("devices.usual")}
				options={usual.map((label) => ({ value: label, label }))}
				chosen={name}
				onChoose={setName}
			/>
			<FailureNotice failure={save.failure} />
			<Row wrap>
				<Button grow look="bare" label={t("common.cancel")} onPress={onClose} />
				<Button grow label={t("common.save")} disabled={!isFilled} isBusy={save.isBusy} onPress={save.run} />
			</Row>
		</Column>
	)
}
