import { inThreeLanguages } from "../area"

export const install = inThreeLanguages({
	en: {
		"install.title": "Install the app",
		"install.gain": "It opens from the home screen, even with no network.",
		"install.beforeSignIn": "Do this before you sign in.",
		"install.needsHttps":
			"To install the app and start it with no network, you need the school’s address that begins with https://. Ask at the school office.",
		"install.menu.1": "Open this address in Chrome, not inside another app.",
		"install.menu.2": "In the browser’s menu, choose “Install app” or “Add to Home screen”.",
		"install.menu.3": "Open the diary from its new icon.",
		"install.share.1": "Open this address in Safari, and tap Share.",
		"install.share.2": "Choose “Add to Home Screen”.",
		"install.share.3": "Open the diary from its new icon, and sign in there.",
		"install.ownStorage":
			"The installed app keeps its own data. A sign-in or unsent work in this browser does not move to it.",
		"install.startsOffline": "The app is saved on this device, and starts with no network.",
	},
	ru: {
		"install.title": "Установить приложение",
		"install.gain": "Оно открывается с главного экрана, даже без сети.",
		"install.beforeSignIn": "Сделайте это до входа.",
		"install.needsHttps":
			"Чтобы установить приложение и запускать его без сети, нужен адрес школы, который начинается с https://. Спросите его в администрации школы.",
		"install.menu.1": "Откройте этот адрес в Chrome, а не внутри другого приложения.",
		"install.menu.2": "В меню браузера выберите «Установить приложение» или «Добавить на главный экран».",
		"install.menu.3": "Откройте дневник с нового значка.",
		"install.share.1": "Откройте этот адрес в Safari и нажмите «Поделиться».",
		"install.share.2": "Выберите «На экран „Домой“».",
		"install.share.3": "Откройте дневник с нового значка и войдите там.",
		"install.ownStorage":
			"Установленное приложение хранит данные отдельно. Вход и неотправленное из этого браузера в него не перейдут.",
		"install.startsOffline": "Приложение сохранено на этом устройстве и запускается без сети.",
	},
	uz: {
		"install.title": "Ilovani o‘rnatish",
		"install.gain": "U bosh ekrandan, hatto internetsiz ham ochiladi.",
		"install.beforeSignIn": "Buni kirishdan oldin bajaring.",
		"install.needsHttps":
			"Ilovani o‘rnatish va internetsiz ochish uchun maktabning https:// bilan boshlanadigan manzili kerak. Uni maktab ma’muriyatidan so‘rang.",
		"install.menu.1": "Bu manzilni boshqa ilova ichida emas, Chrome brauzerida oching.",
		"install.menu.2": "Brauzer menyusida «Ilovani o‘rnatish» yoki «Bosh ekranga qo‘shish» bandini tanlang.",
		"install.menu.3": "Kundalikni yangi belgi orqali oching.",
		"install.share.1": "Bu manzilni Safari brauzerida oching va «Share» («Поделиться») tugmasini bosing.",
		"install.share.2": "«Add to Home Screen» («На экран „Домой“») bandini tanlang.",
		"install.share.3": "Kundalikni yangi belgi orqali oching va o‘sha yerda kiring.",
		"install.ownStorage":
			"O‘rnatilgan ilova ma’lumotlarni alohida saqlaydi. Bu brauzerdagi kirish va yuborilmagan ishlar unga o‘tmaydi.",
		"install.startsOffline": "Ilova shu qurilmada saqlangan va internetsiz ham ochiladi.",
	},
})
