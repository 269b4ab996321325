import type { SyncPage } from "@school-diary/core"
import { z } from "zod"
import { announcementWrite } from "./school/announcements"
import { upgradeDraft } from "./school/logs/format1"
import { dropSavedEdits } from "./school/logs/logBook"
import { draftSchema, type Draft, type LogEngine } from "./school/logs/logEngine"
import { logNoticeSchema, type LogNotice } from "./school/logs/logNotices"
import { logViewRules } from "./school/logs/logView"
import { logWrite } from "./school/logs/logWrite"
import { applyRestored } from "./school/logs/restore"
import { homeroomThreadWrite, messageWrite, studentThreadWrite } from "./school/messages"
import { readingSchema, settleReading, type Reading } from "./school/reading"
import { ledgerSchema, upgradeSeenGrades, type Ledger, type MarksEngine } from "./school/newMarks"
import type { SessionEnd } from "./sync/connection"
import { checkedBy, type PersistedMap } from "./sync/persistedMap"
import type { Ports } from "./sync/ports"
import { SyncEngine, UNSENT_WORK, type EngineSetup } from "./sync/syncEngine"

const SETUP: EngineSetup = {
	writes: [logWrite, messageWrite, homeroomThreadWrite, studentThreadWrite, announcementWrite],
	rules: { log: logViewRules },
	evictFirst: ["log", "day"],
}

/** The sync engine, wired to the school's subjects. */
export class SchoolEngine extends SyncEngine implements LogEngine, MarksEngine {
	readonly drafts: PersistedMap<Draft> = this.addMap(
		"draft",
		checkedBy(z.preprocess(upgradeDraft, draftSchema)),
		UNSENT_WORK,
	)
	readonly notices: PersistedMap<LogNotice> = this.addMap("notice", checkedBy(logNoticeSchema), {
		hasPriority: true,
		isDispensable: true,
	})
	readonly ledgers: PersistedMap<Ledger> = this.addMap("ledger", checkedBy(ledgerSchema), {
		hasPriority: true,
	})
	readonly reading: PersistedMap<Reading> = this.addMap("read", checkedBy(readingSchema), {
		isDispensable: true,
	})

	constructor(userId: string, ports: Ports, onSessionEnd: (reason: SessionEnd) => void) {
		super(userId, ports, onSessionEnd, SETUP)
		this.onSynced(() => settleReading(this))
	}

	/** The app may have been killed between storing a save and clearing its draft. */
	protected async afterLoad(): Promise<void> {
		for (const item of this.outbox.itemsOf(logWrite)) await dropSavedEdits(this, item.payload)
		await upgradeSeenGrades(this)
	}

	protected applyRestored(whole: SyncPage): Promise<void> {
		return applyRestored(this, whole)
	}
}
