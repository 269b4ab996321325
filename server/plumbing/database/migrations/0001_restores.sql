ALTER TABLE `sync_epoch` ADD `restored_at` integer;--> statement-breakpoint
ALTER TABLE `sync_epoch` ADD `restored_to` integer;