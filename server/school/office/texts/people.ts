import { phrases } from "../phrases"

export const say = phrases({
	usernameOfStudent: {
		en: 'The username "{username}" belongs to a student, {holder}, so {name} needs another.',
		ru: "Логин «{username}» занят учеником: {holder}. Нужен другой логин для: {name}.",
		uz: "«{username}» logini o‘quvchi {holder}ga tegishli. {name} uchun boshqa login kerak.",
	},
	usernameOfTeacher: {
		en: 'The username "{username}" belongs to a teacher, {holder}, so {name} needs another.',
		ru: "Логин «{username}» занят учителем: {holder}. Нужен другой логин для: {name}.",
		uz: "«{username}» logini o‘qituvchi {holder}ga tegishli. {name} uchun boshqa login kerak.",
	},
	usernameOfLeaver: {
		en: 'The username "{username}" belongs to {holder}, who left on {until}, so {name} needs another.',
		ru: "Логин «{username}» остаётся за выбывшим: {holder}, последний день — {until}. Нужен другой логин для: {name}.",
		uz: "«{username}» logini {until} kuni ketgan {holder}ga tegishli. {name} uchun boshqa login kerak.",
	},
	usernameGivenTwice: {
		en: 'Row {row} gives the username "{username}" to {holder}, and this one to {name}.',
		ru: "У логина «{username}» разные имена: в строке {row} — {holder}, а в этой — {name}.",
		uz: "«{username}» logini {row}-qatorda {holder}ga, bu qatorda esa {name}ga berilgan.",
	},
	nameCorrected: {
		en: '"{username}" would change name from {old} to {name}. Confirm it only if this is the same person.',
		ru: "У логина «{username}» изменится имя: было {old}, станет {name}. Подтверждайте, только если это тот же человек.",
		uz: "«{username}» loginining ismi o‘zgaradi: {old} o‘rniga {name}. Faqat bu o‘sha odam bo‘lsa, tasdiqlang.",
	},
	leaverMadeActive: {
		en: "The last day of {person} is {until}, and this row makes them active again.",
		ru: "{person}: последний день — {until}, а эта строка отменяет выбытие.",
		uz: "{person} uchun oxirgi kun — {until}, bu qator esa uni yana faol qiladi.",
	},
	identicalRows: {
		en: "{name} is also in row {row} of {source}. Remove one of the rows, or give each a username.",
		ru: "{name} есть и в строке {row} ({source}). Удалите одну из строк или укажите логин в каждой.",
		uz: "{name} {row}-qatorda ham bor ({source}). Qatorlardan birini o‘chiring yoki har biriga login yozing.",
	},
	usernameSpeltTwice: {
		en: "Row {row} of {source} gives {name} this username with another apostrophe. Write both the same way, or choose another username.",
		ru: "В строке {row} ({source}) тот же логин с другим апострофом: {name}. Напишите их одинаково или выберите другой логин.",
		uz: "{row}-qatorda ({source}) shu login boshqa apostrof bilan yozilgan: {name}. Ikkalasini bir xil yozing yoki boshqa login tanlang.",
	},
	likeName: {
		en: "{name} may be {others}. Give this row a username: theirs if it is the same person, or else a new one.",
		ru: "{name} — возможно, это {others}. Укажите в строке логин: прежний, если это тот же человек, иначе новый.",
		uz: "{name} — bu {others} bo‘lishi mumkin. Qatorga login yozing: o‘sha odam bo‘lsa, avvalgisini, aks holda yangisini.",
	},
	personInRow: {
		en: "{name} (row {row} of {source})",
		ru: "{name} ({source}, строка {row})",
		uz: "{name} ({source}, {row}-qator)",
	},
	personWhoLeft: {
		en: "{name} ({username}, left on {until})",
		ru: "{name} ({username}, выбытие {until})",
		uz: "{name} ({username}, {until} kuni ketgan)",
	},
})
