import { phrases } from "../../office/phrases"

export const desk = phrases({
	takePayment: {
		en: "Take a payment at the desk",
		ru: "Принять оплату в школе",
		uz: "Maktabda to‘lov qabul qilish",
	},
	which: {
		en: "Invoices paid in full",
		ru: "Какие счета оплачены полностью",
		uz: "To‘liq to‘langan hisoblar",
	},
	choice: {
		en: "{title}: {amount}, due {due}",
		ru: "{title}: {amount}, срок {due}",
		uz: "{title}: {amount}, muddati {due}",
	},
	paidOn: { en: "Date of payment", ru: "Дата оплаты", uz: "To‘lov sanasi" },
	settle: { en: "Record the payment", ru: "Записать оплату", uz: "To‘lovni qayd etish" },
	tickOne: {
		en: "Tick the invoices that were paid.",
		ru: "Отметьте оплаченные счета.",
		uz: "To‘langan hisoblarni belgilang.",
	},
	settled: {
		en: "Payment recorded: {amount}, {name}, {date}, invoice {numbers}.",
		ru: "Оплата записана: {amount}, {name}, {date}, счёт {numbers}.",
		uz: "To‘lov qayd etildi: {amount}, {name}, {date}, hisob {numbers}.",
	},
	hasChanged: {
		en: "Invoice {number} has changed since this page was opened. Its status now: {state}.",
		ru: "Счёт {number} изменился, пока страница была открыта. Сейчас его статус: {state}.",
		uz: "Sahifa ochiq turganida {number}-hisob o‘zgardi. Hozirgi holati: {state}.",
	},
	allInvoices: { en: "All invoices", ru: "Все счета", uz: "Barcha hisoblar" },
	noInvoices: {
		en: "There are no invoices yet. Press “New invoice” to issue the first.",
		ru: "Счетов пока нет. Чтобы создать первый, нажмите «Выставить счёт».",
		uz: "Hali hisoblar yo‘q. Birinchisini yaratish uchun “Hisob chiqarish”ni bosing.",
	},
	unsettle: { en: "Take the payment back", ru: "Отменить оплату", uz: "To‘lovni bekor qilish" },
	unsettled: {
		en: "The payment is taken back, and is owed again: {amount}, {name}, invoice {number}.",
		ru: "Оплата отменена, долг вернулся: {amount}, {name}, счёт {number}.",
		uz: "To‘lov bekor qilindi, qarz tiklandi: {amount}, {name}, {number}-hisob.",
	},
	withdraw: { en: "Withdraw", ru: "Отозвать", uz: "Qaytarib olish" },
	withdrew: {
		en: "Invoice {number} is withdrawn: {amount}, {name}.",
		ru: "Счёт {number} отозван: {amount}, {name}.",
		uz: "{number}-hisob qaytarib olindi: {amount}, {name}.",
	},
	reissue: { en: "Issue again", ru: "Выставить снова", uz: "Qayta chiqarish" },
	reissued: {
		en: "Invoice {number} is issued again: {amount}, {name}.",
		ru: "Счёт {number} выставлен снова: {amount}, {name}.",
		uz: "{number}-hisob qayta chiqarildi: {amount}, {name}.",
	},
})

export const billing = phrases({
	bills: { en: "Invoices", ru: "Счета", uz: "Hisoblar" },
	newBill: { en: "New invoice", ru: "Выставить счёт", uz: "Hisob chiqarish" },
	to: { en: "To", ru: "Кому", uz: "Kimga" },
	nobodyToBill: {
		en: "There is no class to bill yet. Load the classes and students under Sheets first.",
		ru: "Выставить счёт пока некому. Сначала загрузите классы и учеников в разделе «Таблицы».",
		uz: "Hisob chiqarish uchun hozircha sinflar yo‘q. Avval «Jadvallar» bo‘limida sinflar va o‘quvchilarni yuklang.",
	},
	toHelp: {
		en: "Everyone who is in the class on the due date gets an invoice with its own number.",
		ru: "Каждый, кто числится в классе на дату срока оплаты, получит счёт со своим номером.",
		uz: "To‘lov muddati kuni sinfda bo‘lgan har bir o‘quvchi o‘z raqamli hisobini oladi.",
	},
	tickSome: {
		en: "Tick the classes, or the whole school.",
		ru: "Отметьте классы или всю школу.",
		uz: "Sinflarni yoki butun maktabni belgilang.",
	},
	wholeSchool: { en: "The whole school", ru: "Вся школа", uz: "Butun maktab" },
	purposeHelp: {
		en: "The family sees this, such as “Tuition for February”.",
		ru: "Это увидит семья, например: «Обучение за февраль».",
		uz: "Buni oila ko‘radi, masalan: “Fevral uchun to‘lov”.",
	},
	amountEach: {
		en: "Amount for one student, UZS",
		ru: "Сумма за одного ученика, сум",
		uz: "Bir o‘quvchi uchun summa, so‘m",
	},
	preview: {
		en: "Check before issuing",
		ru: "Проверить перед отправкой",
		uz: "Yuborishdan oldin tekshirish",
	},
	nobodyThere: {
		en: "These classes have no students on that date.",
		ru: "На эту дату в выбранных классах нет учеников.",
		uz: "Bu sanada tanlangan sinflarda o‘quvchi yo‘q.",
	},
	allBilled: {
		en: "“{title}” has been issued to them for that month already. Withdraw it if it was wrong, or give this invoice another name.",
		ru: "Счёт «{title}» на этот месяц им уже выставлен. Отзовите его, если он ошибочный, или назовите новый счёт иначе.",
		uz: "Ularga shu oy uchun “{title}” hisobi chiqarilgan. U xato bo‘lsa, qaytarib oling yoki yangisiga boshqa nom bering.",
	},
	toIssue: {
		en: "“{title}”, {amount} each, due {due}. To: {whom}. Invoices: {count}, for {total}.",
		ru: "«{title}», срок {due}, по {amount}. Кому: {whom}. Счетов: {count}, на {total}.",
		uz: "“{title}”, har biri {amount}, muddati {due}. Kimga: {whom}. {count} ta hisob, jami {total}.",
	},
	issued: {
		en: "“{title}” is issued. To: {whom}. Invoices: {count}, for {total}.",
		ru: "Счёт «{title}» выставлен. Кому: {whom}. Счетов: {count}, на {total}.",
		uz: "“{title}” hisobi chiqarildi. Kimga: {whom}. {count} ta hisob, jami {total}.",
	},
	withLeftOut: {
		en: "{said} Students left out, as they have it already: {count}.",
		ru: "{said} Пропущено учеников, у которых он уже есть: {count}.",
		uz: "{said} Bu hisobi bor {count} nafar o‘quvchi o‘tkazib yuborildi.",
	},
	countIssued: { en: "Issued", ru: "Выставлено", uz: "Chiqarilgan" },
	countPaid: { en: "Paid", ru: "Оплачено", uz: "To‘langan" },
	countOwed: { en: "Unpaid", ru: "Не оплачено", uz: "To‘lanmagan" },
	countWithdrawn: { en: "Withdrawn", ru: "Отозвано", uz: "Qaytarib olingan" },
	withdrawHelp: {
		en: "To correct a mistake, withdraw the invoices and issue new ones. Those that are paid, or being paid, stay.",
		ru: "Чтобы исправить ошибку, отзовите счета и выставьте новые. Оплаченные и те, что сейчас оплачивают, останутся.",
		uz: "Xatoni tuzatish uchun hisoblarni qaytarib oling va yangisini chiqaring. To‘langan va to‘lanayotganlari qoladi.",
	},
	withdrawAll: {
		en: "Withdraw all unpaid",
		ru: "Отозвать все неоплаченные",
		uz: "Barcha to‘lanmaganlarini qaytarib olish",
	},
	reissueAll: {
		en: "Issue all withdrawn again",
		ru: "Выставить снова все отозванные",
		uz: "Qaytarib olinganlarini qayta chiqarish",
	},
	noneLeft: {
		en: "There is no such invoice left: they have changed since this page was opened.",
		ru: "Таких счетов не осталось: они изменились, пока страница была открыта.",
		uz: "Bunday hisob qolmadi: sahifa ochiq turganida ular o‘zgardi.",
	},
	withdrew: {
		en: "“{title}” is withdrawn. Invoices: {count}, for {total}.",
		ru: "Счёт «{title}» отозван. Счетов: {count}, на {total}.",
		uz: "“{title}” qaytarib olindi. {count} ta hisob, jami {total}.",
	},
	reissued: {
		en: "“{title}” is issued again. Invoices: {count}, for {total}.",
		ru: "Счёт «{title}» выставлен снова. Счетов: {count}, на {total}.",
		uz: "“{title}” qayta chiqarildi. {count} ta hisob, jami {total}.",
	},
})
