import { phrases } from "../../office/phrases"

export const say = phrases({
	signInTitle: { en: "Office sign-in", ru: "Вход для администрации", uz: "Ma’muriyat uchun kirish" },
	username: { en: "Username", ru: "Логин", uz: "Login" },
	password: { en: "Password", ru: "Пароль", uz: "Parol" },
	signIn: { en: "Sign in", ru: "Войти", uz: "Kirish" },
	wrong: {
		en: "Wrong username or password.",
		ru: "Неверный логин или пароль.",
		uz: "Login yoki parol noto‘g‘ri.",
	},
})
