import { deviceLimitSchema, signInSchema } from "@school-diary/core"
import { useRef, useState, type ReactElement } from "react"
import type { TextInput } from "react-native"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { signIn } from "../../stores/signIn"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Field } from "../ui/Field"
import { Column } from "../ui/Flex"
import { IconButton } from "../ui/IconButton"
import { FailureNotice } from "../ui/Notice"
import { DeviceLimit } from "./DeviceLimit"

interface SignInFormProps {
	knownUsername?: string
	hasShownPasscode?: boolean
	onDone?: () => void
}

const credentialsSchema = signInSchema.pick({ username: true, password: true })

export function SignInForm({
	knownUsername = "",
	hasShownPasscode = false,
	onDone,
}: SignInFormProps): ReactElement {
	const { t } = useWords()
	const [username, setUsername] = useState(knownUsername)
	const [password, setPassword] = useState("")
	const [isPasswordShown, setPasswordShown] = useState(false)
	const passwordField = useRef<TextInput>(null)
	const isFilled = credentialsSchema.safeParse({ username, password }).success

	const submit = useAction(
		async (revokeDeviceId?: string) => {
			await signIn({ username, password, revokeDeviceId }, hasShownPasscode)
			onDone?.()
		},
		[username, password],
	)
	const atLimit = deviceLimitSchema.safeParse(submit.failure?.body).data

	if (atLimit) {
		return (
			<DeviceLimit
				devices={atLimit.devices}
				isBusy={submit.isBusy}
				onSignOut={submit.run}
				onCancel={submit.forget}
			/>
		)
	}

	return (
		<Column gap="gutter" role="form">
			<Field
				label={t("signIn.username")}
				value={username}
				onChangeText={setUsername}
				autoComplete="username"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => passwordField.current?.focus()}
			/>
			<Field
				ref={passwordField}
				label={t("signIn.password")}
				value={password}
				onChangeText={setPassword}
				secureTextEntry={!isPasswordShown}
				autoComplete="current-password"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="done"
				onSubmitEditing={() => isFilled && submit.run()}
				end={
					<IconButton
						icon={isPasswordShown ? "eye-off-outline" : "eye-outline"}
						label={t(isPasswordShown ? "signIn.hidePassword" : "signIn.showPassword")}
						onPress={() => setPasswordShown(!isPasswordShown)}
					/>
				}
			/>
			<FailureNotice failure={submit.failure} />
			<Button label={t("signIn.submit")} disabled={!isFilled} isBusy={submit.isBusy} onPress={submit.run} />
			<Hint centered>{t("signIn.help")}</Hint>
		</Column>
	)
}
