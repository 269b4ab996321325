import { inThreeLanguages } from "../area"

export const account = inThreeLanguages({
	en: {
		"signIn.username": "Username",
		"signIn.password": "Password",
		"signIn.showPassword": "Show the password",
		"signIn.hidePassword": "Hide the password",
		"signIn.submit": "Sign in",
		"signIn.help": "The school office issues usernames and passwords. Parents sign in with their child's.",
		"signIn.again": "Sign in again",
		"signIn.readSaved": "Read saved data",
		"signIn.revoked": "{{name}} was signed out on this device. Sign in again to continue.",
		"signIn.someoneElse":
			"If someone else signs in, the saved data is erased and they choose their own passcode.",
		"signIn.afterWrongPasscodes":
			"The passcode was wrong five times, so this phone was signed out. Sign in with the school's password, then choose a new passcode.",
		"signIn.unsent_one":
			"{{count}} item has not been sent. It is kept, and goes when its author signs in here.",
		"signIn.unsent_other":
			"{{count}} items have not been sent. They are kept, and go when their author signs in here.",
		"signIn.limitHelp": "This account is already on three devices. Sign one out to continue here.",
		"signOut.here": "Sign out",
		"signOut.here.effect": "This account's saved data will be erased from this phone.",
		"signOut.everywhere": "Sign out all",
		"signOut.here.whom": "Whose saved data should be erased from this phone?",
		"signOut.everywhere.whom":
			"Each child has their own account. Whose password should every device, this one too, ask for again?",
		"signOut.only": "Only {{name}}",
		"signOut.together": "{{others}} and {{name}}",
		"signOut.everywhere.effect": "Every device, this one too, will need the password again.",
		"signOut.unsent_one":
			"{{count}} item has not been sent. It stays on this phone until you sign in here again.",
		"signOut.unsent_other":
			"{{count}} items have not been sent. They stay on this phone until you sign in here again.",
		"children.switch": "Switch child",
		"children.switchTo": "Switch to {{name}}",
		"children.add": "Add a child",

		"passcode.enter": "Enter your passcode",
		"passcode.choose": "Choose a passcode",
		"passcode.repeat": "Repeat the passcode",
		"passcode.shared": "All the children on this phone share one passcode.",
		"passcode.help": "4 to 6 digits. It opens the app on this phone only.",
		"passcode.mismatch": "The two did not match. Choose it again.",
		"passcode.wrong_one": "Wrong passcode. {{count}} try left before you are signed out.",
		"passcode.wrong_other": "Wrong passcode. {{count}} tries left before you are signed out.",
		"passcode.change": "Change the passcode",
		"passcode.forgot": "Forgot it?",
		"passcode.forgotHelp":
			"Sign out, then sign in with the school's password and choose a new passcode. Unsent work is kept.",
		"passcode.biometrics": "Fingerprint or face",
		"passcode.biometricsHelp": "The phone checks it. The app never sees it.",
		"passcode.unlock": "Unlock School Diary",
		"passcode.usePasscode": "Use the passcode",

		"settings.title": "Settings",
		"settings.language": "Language",
		"settings.theme": "Theme",
		"settings.theme.system": "System",
		"settings.theme.light": "Light",
		"settings.theme.dark": "Dark",
		"settings.textSize": "Text size",
		"settings.textAtLargest":
			"Together with this device’s own text size, that is as large as the diary goes.",
		"settings.smaller": "Smaller text",
		"settings.larger": "Larger text",
		"settings.bannersDenied": "Notifications are turned off for this app. News still arrives under the bell.",
		"settings.openSystem": "Open the phone's settings",
	},
	ru: {
		"signIn.username": "Логин",
		"signIn.password": "Пароль",
		"signIn.showPassword": "Показать пароль",
		"signIn.hidePassword": "Скрыть пароль",
		"signIn.submit": "Войти",
		"signIn.help": "Логин и пароль выдаёт администрация школы. Родители входят с данными ребёнка.",
		"signIn.again": "Войти снова",
		"signIn.readSaved": "Открыть сохранённые данные",
		"signIn.revoked": "{{name}}: это устройство отключено от аккаунта. Чтобы продолжить, войдите снова.",
		"signIn.someoneElse":
			"Если войдёт другой человек, сохранённые данные будут удалены, а он задаст свой код-пароль.",
		"signIn.afterWrongPasscodes":
			"Код-пароль введён неверно пять раз, поэтому выполнен выход. Войдите со школьным паролем и задайте новый код.",
		"signIn.unsent_one":
			"{{count}} запись не отправлена. Всё сохранено и отправится, когда автор войдёт здесь.",
		"signIn.unsent_few":
			"{{count}} записи не отправлены. Всё сохранено и отправится, когда автор войдёт здесь.",
		"signIn.unsent_many":
			"{{count}} записей не отправлено. Всё сохранено и отправится, когда автор войдёт здесь.",
		"signIn.unsent_other":
			"{{count}} записи не отправлены. Всё сохранено и отправится, когда автор войдёт здесь.",
		"signIn.limitHelp": "Аккаунт уже открыт на трёх устройствах. Отключите одно, чтобы войти здесь.",
		"signOut.here": "Выйти",
		"signOut.here.effect": "Сохранённые данные аккаунта будут удалены с этого телефона.",
		"signOut.everywhere": "Выйти на всех устройствах",
		"signOut.here.whom": "Чьи сохранённые данные удалить с этого телефона?",
		"signOut.everywhere.whom":
			"У каждого ребёнка свой аккаунт. Из какого выйти на всех устройствах, включая это?",
		"signOut.only": "Только {{name}}",
		"signOut.together": "{{others}} и {{name}}",
		"signOut.everywhere.effect": "На каждом устройстве, включая это, нужно будет снова ввести пароль.",
		"signOut.unsent_one":
			"{{count}} запись не отправлена. Всё останется на телефоне, пока вы не войдёте здесь снова.",
		"signOut.unsent_few":
			"{{count}} записи не отправлены. Всё останется на телефоне, пока вы не войдёте здесь снова.",
		"signOut.unsent_many":
			"{{count}} записей не отправлено. Всё останется на телефоне, пока вы не войдёте здесь снова.",
		"signOut.unsent_other":
			"{{count}} записи не отправлены. Всё останется на телефоне, пока вы не войдёте здесь снова.",
		"children.switch": "Выбрать ребёнка",
		"children.switchTo": "Открыть: {{name}}",
		"children.add": "Добавить ребёнка",

		"passcode.enter": "Введите код-пароль",
		"passcode.choose": "Придумайте код-пароль",
		"passcode.repeat": "Повторите код-пароль",
		"passcode.shared": "У всех детей на этом телефоне один код-пароль.",
		"passcode.help": "От 4 до 6 цифр. Он открывает приложение только на этом телефоне.",
		"passcode.mismatch": "Коды не совпали. Введите заново.",
		"passcode.wrong_one": "Неверный код. До выхода из аккаунта осталась {{count}} попытка.",
		"passcode.wrong_few": "Неверный код. До выхода из аккаунта осталось {{count}} попытки.",
		"passcode.wrong_many": "Неверный код. До выхода из аккаунта осталось {{count}} попыток.",
		"passcode.wrong_other": "Неверный код. До выхода из аккаунта осталось {{count}} попытки.",
		"passcode.change": "Сменить код-пароль",
		"passcode.forgot": "Забыли код?",
		"passcode.forgotHelp":
			"Выйдите, войдите со школьным паролем и задайте новый код. Неотправленное сохранится.",
		"passcode.biometrics": "Отпечаток или лицо",
		"passcode.biometricsHelp": "Проверяет телефон. Приложение их не видит.",
		"passcode.unlock": "Открыть Школьный дневник",
		"passcode.usePasscode": "Ввести код-пароль",

		"settings.title": "Настройки",
		"settings.language": "Язык",
		"settings.theme": "Оформление",
		"settings.theme.system": "Как в системе",
		"settings.theme.light": "Светлое",
		"settings.theme.dark": "Тёмное",
		"settings.textSize": "Размер текста",
		"settings.textAtLargest": "С учётом размера шрифта на устройстве это самый крупный текст в дневнике.",
		"settings.smaller": "Уменьшить текст",
		"settings.larger": "Увеличить текст",
		"settings.bannersDenied":
			"Уведомления для приложения отключены. Новости по-прежнему видны под колокольчиком.",
		"settings.openSystem": "Открыть настройки телефона",
	},
	uz: {
		"signIn.username": "Login",
		"signIn.password": "Parol",
		"signIn.showPassword": "Parolni ko‘rsatish",
		"signIn.hidePassword": "Parolni yashirish",
		"signIn.submit": "Kirish",
		"signIn.help": "Login va parolni maktab ma’muriyati beradi. Ota-onalar farzandining logini bilan kiradi.",
		"signIn.again": "Qayta kirish",
		"signIn.readSaved": "Saqlangan ma’lumotlarni ochish",
		"signIn.revoked": "{{name}}: bu qurilma akkauntdan uzilgan. Davom etish uchun qayta kiring.",
		"signIn.someoneElse":
			"Boshqa kishi kirsa, saqlangan ma’lumotlar o‘chiriladi va u o‘z kirish kodini o‘rnatadi.",
		"signIn.afterWrongPasscodes":
			"Kirish kodi besh marta noto‘g‘ri kiritilgani uchun akkauntdan chiqildi. Maktab paroli bilan kiring va yangi kod o‘rnating.",
		"signIn.unsent_one":
			"{{count}} ta yozuv yuborilmagan. Hammasi saqlangan va muallifi shu yerda kirganda yuboriladi.",
		"signIn.unsent_other":
			"{{count}} ta yozuv yuborilmagan. Hammasi saqlangan va muallifi shu yerda kirganda yuboriladi.",
		"signIn.limitHelp": "Akkaunt uchta qurilmada ochiq. Bu yerda kirish uchun bittasini uzing.",
		"signOut.here": "Chiqish",
		"signOut.here.effect": "Akkauntning saqlangan ma’lumotlari bu telefondan o‘chiriladi.",
		"signOut.everywhere": "Barcha qurilmalardan chiqish",
		"signOut.here.whom": "Kimning saqlangan ma’lumotlari bu telefondan o‘chirilsin?",
		"signOut.everywhere.whom":
			"Har bir farzandning o‘z akkaunti bor. Barcha qurilmalarda, shu jumladan bunisida ham, qaysi biridan chiqilsin?",
		"signOut.only": "Faqat {{name}}",
		"signOut.together": "{{others}} va {{name}}",
		"signOut.everywhere.effect":
			"Har bir qurilmada, shu jumladan bunisida ham, parolni qayta kiritish kerak bo‘ladi.",
		"signOut.unsent_one":
			"{{count}} ta yozuv yuborilmagan. Shu yerda qayta kirguningizcha telefonda saqlanadi.",
		"signOut.unsent_other":
			"{{count}} ta yozuv yuborilmagan. Shu yerda qayta kirguningizcha telefonda saqlanadi.",
		"children.switch": "Farzandni tanlash",
		"children.switchTo": "Ochish: {{name}}",
		"children.add": "Farzand qo‘shish",

		"passcode.enter": "Kirish kodini kiriting",
		"passcode.choose": "Kirish kodini o‘ylab toping",
		"passcode.repeat": "Kirish kodini takrorlang",
		"passcode.shared": "Bu telefondagi barcha farzandlar uchun kirish kodi bitta.",
		"passcode.help": "4 tadan 6 tagacha raqam. U ilovani faqat shu telefonda ochadi.",
		"passcode.mismatch": "Kodlar mos kelmadi. Qaytadan kiriting.",
		"passcode.wrong_one": "Kod noto‘g‘ri. Akkauntdan chiqishgacha {{count}} ta urinish qoldi.",
		"passcode.wrong_other": "Kod noto‘g‘ri. Akkauntdan chiqishgacha {{count}} ta urinish qoldi.",
		"passcode.change": "Kirish kodini almashtirish",
		"passcode.forgot": "Kodni unutdingizmi?",
		"passcode.forgotHelp":
			"Chiqing, maktab paroli bilan kiring va yangi kod o‘rnating. Yuborilmaganlar saqlanadi.",
		"passcode.biometrics": "Barmoq izi yoki yuz",
		"passcode.biometricsHelp": "Telefon tekshiradi. Ilova ularni ko‘rmaydi.",
		"passcode.unlock": "Maktab kundaligini ochish",
		"passcode.usePasscode": "Kodni kiritish",

		"settings.title": "Sozlamalar",
		"settings.language": "Til",
		"settings.theme": "Ko‘rinish",
		"settings.theme.system": "Tizimdagidek",
		"settings.theme.light": "Yorug‘",
		"settings.theme.dark": "Qorong‘i",
		"settings.textSize": "Matn o‘lchami",
		"settings.textAtLargest": "Qurilmadagi shrift o‘lchami bilan birga bu kundalikdagi eng katta matn.",
		"settings.smaller": "Matnni kichraytirish",
		"settings.larger": "Matnni kattalashtirish",
		"settings.bannersDenied":
			"Ilova uchun bildirishnomalar o‘chirilgan. Yangiliklar qo‘ng‘iroqcha ostida ko‘rinaveradi.",
		"settings.openSystem": "Telefon sozlamalarini ochish",
	},
})
