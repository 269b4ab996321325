export async function hasBiometrics(): Promise<boolean> {
	return false
}

export const checkBiometrics = hasBiometrics
