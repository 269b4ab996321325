/** Stands in for the browser's own notifications, which a headless one does not show. */
export const recordBanners = (permission) => (page) =>
	page.addInitScript((permission) => {
		window.banners = []
		window.Notification = Object.assign(
			function (title, { body }) {
				window.banners.push(Object.assign(this, { text: `${title}: ${body}` }))
			},
			{ permission },
		)
	}, permission)
export const bannersOn = (phone) => phone.page.evaluate(() => window.banners.map((banner) => banner.text))
