ALTER TABLE `devices` ADD `is_name_chosen` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `devices` ADD `signed_in_at` integer;--> statement-breakpoint
ALTER TABLE `saves` ADD `device_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE saves SET device_name = (SELECT name FROM devices WHERE id = device_id);
