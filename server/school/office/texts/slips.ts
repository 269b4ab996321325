import { phrases } from "../phrases"

export const say = phrases({
	diary: { en: "School Diary", ru: "Школьный дневник", uz: "Maktab kundaligi" },
	address: { en: "Address", ru: "Адрес", uz: "Manzil" },
	username: { en: "Username", ru: "Логин", uz: "Login" },
	password: { en: "Password", ru: "Пароль", uz: "Parol" },
	code: { en: "QR code of the address", ru: "QR-код адреса", uz: "Manzilning QR-kodi" },

	scan: {
		en: "Point your phone’s camera at the code, or type the address.",
		ru: "Наведите камеру телефона на код или введите адрес.",
		uz: "Telefon kamerasini kodga qarating yoki manzilni kiriting.",
	},
	type: {
		en: "Open the address in your phone’s browser.",
		ru: "Откройте адрес в браузере телефона.",
		uz: "Manzilni telefon brauzerida oching.",
	},
	install: {
		en: "Add the app to your home screen. The page says how.",
		ru: "Установите приложение по подсказке на странице.",
		uz: "Sahifadagi ko‘rsatma bo‘yicha ilovani o‘rnating.",
	},
	openInstalled: {
		en: "Open it from there, sign in and choose a passcode.",
		ru: "Откройте его, войдите и придумайте код-пароль.",
		uz: "Uni oching, hisobga kiring va kirish kodini tanlang.",
	},
	signIn: {
		en: "Sign in with this username and password.",
		ru: "Войдите с этим логином и паролем.",
		uz: "Shu login va parol bilan kiring.",
	},
	choosePasscode: { en: "Choose a passcode.", ru: "Придумайте код-пароль.", uz: "Kirish kodini tanlang." },

	student: {
		en: "Parents sign in the same way, on up to {devices} devices. Keep this slip safe.",
		ru: "Родители входят так же, всего до {devices} устройств. Берегите карточку.",
		uz: "Ota-onalar ham shunday kiradi ({devices} tagacha qurilma). Parolni sir saqlang.",
	},
	teacher: {
		en: "It works on up to {devices} devices. Show this slip to nobody.",
		ru: "Не больше {devices} устройств. Никому не показывайте карточку.",
		uz: "{devices} tagacha qurilmada ishlaydi. Varaqchani hech kimga ko‘rsatmang.",
	},

	notAPasswordList: {
		en: "This is not a list of passwords. Give a passwords-*.csv file from the data folder.",
		ru: "Это не список паролей. Укажите файл passwords-*.csv из папки данных.",
		uz: "Bu parollar ro‘yxati emas. Ma’lumotlar papkasidagi passwords-*.csv faylini ko‘rsating.",
	},
})
