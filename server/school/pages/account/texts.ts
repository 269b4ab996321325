import { phrases } from "../../office/phrases"

export const say = phrases({
	signInTitle: { en: "Office sign-in", ru: "Вход для администрации", uz: "Ma’muriyat uchun kirish" },
	username: { en: "Username", ru: "Логин", uz: "Login" },
	password: { en: "Password", ru: "Пароль", uz: "Parol" },
	signIn: { en: "Sign in", ru: "Войти", uz: "Kirish" },
	noAccounts: {
		en: "The office has no sign-in yet. Ask whoever looks after the school’s server to make one for you.",
		ru: "У администрации пока нет логина. Попросите того, кто обслуживает сервер школы, создать его для вас.",
		uz: "Ma’muriyatda hali login yo‘q. Maktab serveriga mas’ul xodimdan uni yaratib berishni so‘rang.",
	},
	formWaits: {
		en: "Your session has ended, so the form was not accepted. Sign in, and it will open as you typed it.",
		ru: "Сеанс завершён, поэтому форма не принята. Войдите, и она откроется с тем, что вы ввели.",
		uz: "Seansingiz tugagani uchun shakl qabul qilinmadi. Kirsangiz, u yozganlaringiz bilan ochiladi.",
	},
	forgotten: {
		en: "If you forget your password, whoever looks after the school’s server can give you a new one.",
		ru: "Если вы забыли пароль, новый выдаст тот, кто обслуживает сервер школы.",
		uz: "Parolni unutsangiz, maktab serveriga mas’ul xodim yangisini beradi.",
	},
	toDiary: {
		en: "Teachers and families: open the diary",
		ru: "Учителям и семьям: открыть дневник",
		uz: "O‘qituvchi va oilalar uchun: kundalikni ochish",
	},
	myPassword: { en: "My password", ru: "Мой пароль", uz: "Parolim" },
	presentPassword: { en: "Present password", ru: "Текущий пароль", uz: "Hozirgi parol" },
	newPassword: { en: "New password", ru: "Новый пароль", uz: "Yangi parol" },
	passwordAgain: { en: "New password again", ru: "Новый пароль ещё раз", uz: "Yangi parolni takrorlang" },
	passwordHint: {
		en: "At least {least} characters. A few unrelated words make a good one.",
		ru: "Не меньше {least} знаков. Хорошо подойдут несколько не связанных между собой слов.",
		uz: "Kamida {least} ta belgi. Bir-biriga bog‘liq bo‘lmagan bir necha so‘z yaxshi parol bo‘ladi.",
	},
	tooPlain: {
		en: "This password is too easy to guess. Choose another.",
		ru: "Такой пароль слишком легко угадать. Выберите другой.",
		uz: "Bu parolni topish juda oson. Boshqasini tanlang.",
	},
	differ: { en: "The two passwords differ.", ru: "Пароли не совпадают.", uz: "Parollar bir xil emas." },
	wrongPresent: {
		en: "This is not your present password.",
		ru: "Текущий пароль неверен.",
		uz: "Hozirgi parol noto‘g‘ri.",
	},
	change: { en: "Change password", ru: "Сменить пароль", uz: "Parolni almashtirish" },
	changed: {
		en: "The password of {username} was changed. Other browsers are signed out.",
		ru: "Пароль для {username} изменён. Сеансы в других браузерах завершены.",
		uz: "{username} paroli almashtirildi. Boshqa brauzerlardagi seanslar tugatildi.",
	},
	wrong: {
		en: "Wrong username or password.",
		ru: "Неверный логин или пароль.",
		uz: "Login yoki parol noto‘g‘ri.",
	},
})
