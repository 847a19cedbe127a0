CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`field_id` text NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`mime` text NOT NULL,
	`bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`file_name` text,
	`caption` text,
	`taken_at` text,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`source` text,
	`location_source` text,
	`width` integer,
	`height` integer,
	`local_path` text,
	`thumbnail_path` text,
	`remote_url` text,
	`upload_state` text NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_survey_index` ON `attachments` (`survey_id`,`position`);--> statement-breakpoint
CREATE TABLE `form_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`base_form` text,
	`content` text NOT NULL,
	`unconfirmed_body` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `form_versions` (
	`form_id` text NOT NULL,
	`version` integer NOT NULL,
	`name` text NOT NULL,
	`steps` text NOT NULL,
	PRIMARY KEY(`form_id`, `version`)
);
--> statement-breakpoint
CREATE TABLE `forms` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`version` integer NOT NULL,
	`layer_ids` text NOT NULL,
	`published` integer NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `layers` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`metadata` text NOT NULL,
	`copy` text,
	`is_visible` integer DEFAULT true NOT NULL,
	`opacity` real DEFAULT 0.7 NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`ref_id` text NOT NULL,
	`survey_id` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text NOT NULL,
	`is_received` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_items_ref_index` ON `outbox_items` (`ref_id`);--> statement-breakpoint
CREATE INDEX `outbox_items_survey_index` ON `outbox_items` (`survey_id`);--> statement-breakpoint
CREATE TABLE `capture_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`field_id` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text NOT NULL,
	`start_fix` text,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `queued_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`field_id` text NOT NULL,
	`source` text NOT NULL,
	`picked_uri` text NOT NULL,
	`capture_time` text,
	`location` text,
	`attempt_count` integer NOT NULL,
	`error_code` text,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`extent` text NOT NULL,
	`role` text NOT NULL,
	`is_member` integer NOT NULL,
	`pull_cursor` text
);
--> statement-breakpoint
CREATE TABLE `submissions` (
	`id` text PRIMARY KEY NOT NULL,
	`survey_id` text NOT NULL,
	`delivery_number` integer,
	FOREIGN KEY (`survey_id`) REFERENCES `surveys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `submissions_survey_index` ON `submissions` (`survey_id`);--> statement-breakpoint
CREATE TABLE `surveys` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`form_id` text NOT NULL,
	`form_version` integer NOT NULL,
	`author_id` text NOT NULL,
	`author_name` text NOT NULL,
	`status` text NOT NULL,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`submission_id` text,
	`site_label` text NOT NULL,
	`search_text` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`is_accuracy_confirmed` integer NOT NULL,
	`step_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`submitted_at` text,
	`rejection` text,
	`answers` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`form_id`,`form_version`) REFERENCES `form_versions`(`form_id`,`version`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `surveys_list_index` ON `surveys` (`project_id`,`updated_at`,`status`,`author_id`,`form_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `surveys_sync_state_index` ON `surveys` (`sync_state`);