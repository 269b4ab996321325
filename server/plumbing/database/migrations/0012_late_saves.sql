ALTER TABLE `saves` ADD `is_after_lock` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `late_saves` ON `saves` (`arrived_at`) WHERE (is_after_lock or is_from_former_teacher);--> statement-breakpoint
UPDATE `saves` SET `is_after_lock` = true WHERE `arrived_at` >= (
	SELECT unixepoch(`quarters`.`end`, '+1 day', '-5 hours') * 1000
	FROM `lessons` JOIN `quarters` ON `quarters`.`start` <= `lessons`.`date`
	WHERE `lessons`.`no` = `saves`.`lesson_no` ORDER BY `quarters`.`start` DESC LIMIT 1
);
