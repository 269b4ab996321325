import { Share } from "react-native"

export const SHARING: "share" | "copy" = "share"

export async function shareText(message: string): Promise<void> {
	await Share.share({ message })
}
