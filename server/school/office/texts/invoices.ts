import { phrases } from "../phrases"

export const say = phrases({
	bill: {
		en: '"{title}", {amount} so‘m, due {due}',
		ru: "«{title}», {amount} сум, срок {due}",
		uz: "“{title}”, {amount} so‘m, muddati {due}",
	},
	withdrawn: { en: "yes", ru: "да", uz: "ha" },
	anothersInvoice: {
		en: "Invoice {number} is another student's: {name}, {bill}. Give this one a new number, and withdraw that one if it was a mistake.",
		ru: "Счёт {number} выставлен другому ученику: {name}, {bill}. Дайте этому счёту новый номер, а тот отзовите, если он ошибочный.",
		uz: "{number}-hisob boshqa o‘quvchiniki: {name}, {bill}. Bunga yangi raqam bering, u xato bo‘lsa, qaytarib oling.",
	},
	invoicePaid: {
		en: "Invoice {number} is paid, so it cannot be changed or withdrawn.",
		ru: "Счёт {number} оплачен, поэтому его нельзя изменить или отозвать.",
		uz: "{number}-hisob to‘langan, shuning uchun uni o‘zgartirib yoki qaytarib bo‘lmaydi.",
	},
	invoiceBeingPaid: {
		en: "Invoice {number} is being paid now, so it cannot be changed or withdrawn.",
		ru: "Счёт {number} сейчас оплачивают, поэтому его нельзя изменить или отозвать.",
		uz: "{number}-hisob hozir to‘lanmoqda, shuning uchun uni o‘zgartirib yoki qaytarib bo‘lmaydi.",
	},
	invoiceSettled: {
		en: "Invoice {number} is settled at the school office. To change or withdraw it, take that payment back first.",
		ru: "Счёт {number} оплачен в школе. Чтобы изменить или отозвать его, сначала отмените эту оплату.",
		uz: "{number}-hisob maktabda to‘langan. Uni o‘zgartirish yoki qaytarib olish uchun avval shu to‘lovni bekor qiling.",
	},
	settledAndWithdrawn: {
		en: "Invoice {number} cannot be both withdrawn and settled.",
		ru: "Счёт {number} не может быть одновременно отозван и оплачен.",
		uz: "{number}-hisob bir vaqtda ham qaytarib olingan, ham to‘langan bo‘la olmaydi.",
	},
	settledAhead: {
		en: "This day has not come yet. Give the day on which the school took the money.",
		ru: "Этот день ещё не наступил. Укажите день, когда школа приняла деньги.",
		uz: "Bu kun hali kelmagan. Maktab pulni qabul qilgan kunni ko‘rsating.",
	},
	unsettlesInvoice: {
		en: "Invoice {number} of {name} was settled at the school office on {date}. This takes that back, and the family will owe it again.",
		ru: "Счёт {number} ({name}) оплачен в школе {date}. Эта оплата будет отменена, и у семьи снова появится долг.",
		uz: "{number}-hisob ({name}) {date} kuni maktabda to‘langan. Bu to‘lov bekor qilinadi va oila yana qarzdor bo‘ladi.",
	},
	replacesInvoice: {
		en: "Invoice {number} of {name} is {old}. This would replace it with {now}. A new invoice needs a new number.",
		ru: "Счёт {number} ({name}) сейчас такой: {old}. Его заменит: {now}. Новому счёту нужен новый номер.",
		uz: "{number}-hisob ({name}) hozir: {old}. Uning o‘rniga yoziladi: {now}. Yangi hisobga yangi raqam kerak.",
	},
})
