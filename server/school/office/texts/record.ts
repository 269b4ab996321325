import { phrases } from "../phrases"

export const say = phrases({
	imported: {
		en: "Sheets were loaded.\n{changes}",
		ru: "Загружены таблицы.\n{changes}",
		uz: "Jadvallar yuklandi.\n{changes}",
	},
	loaded: {
		en: "Loaded from {files} — {changes}.",
		ru: "Загружено из {files} — {changes}.",
		uz: "{files} yuklandi — {changes}.",
	},
	andAlso: { en: "{before}; {next}", ru: "{before}; {next}", uz: "{before}; {next}" },
	passwordReset: {
		en: "{name} ({username}) got a new password.",
		ru: "Выдан новый пароль: {name} ({username}).",
		uz: "Yangi parol berildi: {name} ({username}).",
	},
	messageSent: {
		en: "The message “{subject}” was sent to {to}.",
		ru: "Отправлено сообщение «{subject}». Кому: {to}.",
		uz: "«{subject}» xabari yuborildi. Kimga: {to}.",
	},
	announced: {
		en: "The announcement “{title}” was published for {to}.",
		ru: "Опубликовано объявление «{title}». Для кого: {to}.",
		uz: "«{title}» e’loni joylandi. Kim uchun: {to}.",
	},
	wholeSchool: { en: "the whole school", ru: "вся школа", uz: "butun maktab" },
	accountMade: {
		en: "The office sign-in {username} was created.",
		ru: "Создан логин администрации {username}.",
		uz: "Ma’muriyat uchun {username} logini yaratildi.",
	},
	accountReset: {
		en: "The office sign-in {username} got a new password.",
		ru: "Логину администрации {username} выдан новый пароль.",
		uz: "Ma’muriyatning {username} loginiga yangi parol berildi.",
	},
	accountRemoved: {
		en: "The office sign-in {username} was removed.",
		ru: "Логин администрации {username} удалён.",
		uz: "Ma’muriyatning {username} logini o‘chirildi.",
	},
})
