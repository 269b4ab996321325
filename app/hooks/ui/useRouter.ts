import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import type { AppRoutes } from "../../types/navigation"

export function useRouter(): NativeStackNavigationProp<AppRoutes> {
	return useNavigation<NativeStackNavigationProp<AppRoutes>>()
}
