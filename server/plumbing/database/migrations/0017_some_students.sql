DROP INDEX `changes_by_scope`;--> statement-breakpoint
ALTER TABLE `changes` ADD `seq_by_user` text;--> statement-breakpoint
CREATE INDEX `changes_by_scope` ON `changes` (`scope`,`seq`);