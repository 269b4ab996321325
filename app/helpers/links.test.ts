import { splitAtLinks } from "./links"

test.each([
	["См. (Https://a.uz/x_(1)?q=1), «http://пример.рф/я».", ["Https://a.uz/x_(1)?q=1", "http://пример.рф/я"]],
	["o‘qing:https://a.uz/1\r\n😀 https://a.uz/2!", ["https://a.uz/1", "https://a.uz/2"]],
	["стр.uz www.a.uz a@b.uz ftp://a.uz javascript://x file:///a tel:+998 <a href=x>", []],
])("only http and https addresses are links, and no character is lost: %j", (text, links) => {
	const runs = splitAtLinks(text)
	expect(runs.filter((run) => run.isLink).map((run) => run.text)).toEqual(links)
	expect(runs.map((run) => run.text).join("")).toBe(text)
})
