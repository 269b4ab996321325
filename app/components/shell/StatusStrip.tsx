import { useRoute } from "@react-navigation/native"
import { createContext, use, type ReactElement } from "react"
import { SPACE } from "../../helpers/theme"
import { useCanWrite, useIsOffline, useSyncedAt } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useRouter } from "../../hooks/ui/useRouter"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { Announced } from "../ui/Announced"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"

/** True in a detail that stands beside its list, which shows the strip for both. */
export const IsBesideList = createContext(false)

/** Says when the screen shows saved data only: offline, or signed out. */
export function StatusStrip(): ReactElement | null {
	const isSigningIn = useRoute().name === "SignInAgain"
	const isSignedIn = useCanWrite()
	const isOffline = useIsOffline()
	if ((isSignedIn && !isOffline) || isSigningIn || use(IsBesideList)) return null
	return <Strip isSignedIn={isSignedIn} />
}

function Strip({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
	const { t, format } = useWords()
	const styles = useStyles()
	const navigation = useRouter()
	const syncedAt = useSyncedAt()
	const { today } = useNow()
	const offline =
		syncedAt === undefined
			? t("status.nothingSaved")
			: t("status.offline", { time: format.moment(syncedAt, today) })
	const text = isSignedIn ? offline : t("status.signedOut")
	return (
		<Announced text={text} gap="hair" role="status" style={styles.strip}>
			<AppText size="badge" bold centered color="cautionInk">
				{text}
			</AppText>
			{!isSignedIn && <Button label={t("signIn.again")} onPress={() => navigation.navigate("SignInAgain")} />}
		</Announced>
	)
}

const useStyles = themedStyles((palette) => ({
	strip: { paddingHorizontal: SPACE.snug, paddingVertical: 6, backgroundColor: palette.cautionWash },
}))
