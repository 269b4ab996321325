import { Clipboard } from "react-native"

export const SHARING: "share" | "copy" = "copy"

/** A page on plain HTTP has neither a share sheet nor `navigator.clipboard`. This way of copying needs neither. */
export async function shareText(message: string): Promise<void> {
	Clipboard.setString(message)
}
