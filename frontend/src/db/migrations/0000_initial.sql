CREATE TABLE `localValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `partDrafts` (
	`key` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`partId` text,
	`initialPart` text,
	`formValues` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `boxes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`location` text
);
--> statement-breakpoint
CREATE INDEX `boxesByProject` ON `boxes` (`projectId`,`deletedAt`,`sortKey`);--> statement-breakpoint
CREATE TABLE `canvasNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`diagramId` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `canvasNotesByDiagram` ON `canvasNotes` (`diagramId`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL,
	`sortOrder` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categoriesByProject` ON `categories` (`projectId`);--> statement-breakpoint
CREATE TABLE `clearanceChecks` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`pointA` text NOT NULL,
	`pointB` text NOT NULL,
	`valueMm` real NOT NULL,
	`minMm` real,
	`result` text NOT NULL,
	`isResultOverridden` integer NOT NULL,
	`partIds` text NOT NULL,
	`measuredAt` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clearanceChecksByProject` ON `clearanceChecks` (`projectId`,`deletedAt`,`measuredAt`);--> statement-breakpoint
CREATE TABLE `diagramComponents` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`diagramId` text NOT NULL,
	`label` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`pinCount` integer NOT NULL,
	`pinLabels` text NOT NULL,
	`partId` text
);
--> statement-breakpoint
CREATE INDEX `diagramComponentsByDiagram` ON `diagramComponents` (`diagramId`);--> statement-breakpoint
CREATE INDEX `diagramComponentsByPart` ON `diagramComponents` (`partId`);--> statement-breakpoint
CREATE TABLE `diagrams` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `diagramsByProject` ON `diagrams` (`projectId`);--> statement-breakpoint
CREATE TABLE `donors` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer,
	`vin` text,
	`chassisNumber` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `donorsByProject` ON `donors` (`projectId`);--> statement-breakpoint
CREATE TABLE `modifications` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`partId` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`description` text NOT NULL,
	`fieldChanges` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `modificationsByPart` ON `modifications` (`partId`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `modificationsByProject` ON `modifications` (`projectId`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `modificationsForSearch` ON `modifications` (`searchText`) WHERE searchText > '';--> statement-breakpoint
CREATE INDEX `modificationsInTrash` ON `modifications` (`deletedAt`) WHERE deletedAt IS NOT NULL;--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`categoryId` text,
	`donorId` text,
	`boxId` text,
	`name` text NOT NULL,
	`status` text NOT NULL,
	`partNumber` text,
	`supplier` text,
	`quantity` real NOT NULL,
	`priceCents` integer,
	`currency` text NOT NULL,
	`weightGrams` integer,
	`installDate` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `partsForTotals` ON `parts` (`projectId`,`deletedAt`,`categoryId`,`currency`,`status`,`priceCents`,`weightGrams`,`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `partsByDonor` ON `parts` (`donorId`,`deletedAt`,`projectId`,`sortKey`);--> statement-breakpoint
CREATE INDEX `partsByBox` ON `parts` (`boxId`,`deletedAt`,`projectId`,`sortKey`);--> statement-breakpoint
CREATE INDEX `partsBySupplier` ON `parts` (`supplier`,`deletedAt`,`projectId`);--> statement-breakpoint
CREATE INDEX `partsInTrash` ON `parts` (`deletedAt`) WHERE deletedAt IS NOT NULL;--> statement-breakpoint
CREATE TABLE `photoFolders` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`refId` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photoFoldersByProject` ON `photoFolders` (`projectId`);--> statement-breakpoint
CREATE INDEX `photoFoldersByOwner` ON `photoFolders` (`refId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`folderId` text NOT NULL,
	`takenAt` text NOT NULL,
	`caption` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photosByProject` ON `photos` (`projectId`,`deletedAt`,`takenAt`,`id`,`folderId`);--> statement-breakpoint
CREATE INDEX `photosByFolder` ON `photos` (`folderId`,`deletedAt`,`takenAt`,`id`);--> statement-breakpoint
CREATE INDEX `photosForSearch` ON `photos` (`searchText`) WHERE searchText > '';--> statement-breakpoint
CREATE INDEX `photosInTrash` ON `photos` (`deletedAt`) WHERE deletedAt IS NOT NULL;--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`make` text,
	`model` text,
	`coverPhotoId` text,
	`year` integer,
	`vin` text,
	`chassisNumber` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`fireAt` text NOT NULL,
	`partId` text,
	`taskId` text
);
--> statement-breakpoint
CREATE INDEX `remindersByProject` ON `reminders` (`projectId`);--> statement-breakpoint
CREATE INDEX `remindersByPart` ON `reminders` (`partId`);--> statement-breakpoint
CREATE INDEX `remindersByFireAt` ON `reminders` (`fireAt`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`milestoneDate` text,
	`partIds` text NOT NULL,
	`neededItems` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasksByProject` ON `tasks` (`projectId`,`deletedAt`,`priority`,`status`);--> statement-breakpoint
CREATE TABLE `wires` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`changeId` text NOT NULL,
	`deletedAt` text,
	`sortKey` text NOT NULL,
	`searchTitle` text NOT NULL,
	`searchText` text NOT NULL,
	`projectId` text NOT NULL,
	`diagramId` text NOT NULL,
	`fromComponentId` text NOT NULL,
	`fromPin` integer NOT NULL,
	`toComponentId` text NOT NULL,
	`toPin` integer NOT NULL,
	`color` text NOT NULL,
	`stripeColor` text,
	`gauge` text,
	`label` text
);
--> statement-breakpoint
CREATE INDEX `wiresByDiagram` ON `wires` (`diagramId`);--> statement-breakpoint
CREATE INDEX `wiresByFromComponent` ON `wires` (`fromComponentId`);--> statement-breakpoint
CREATE INDEX `wiresByToComponent` ON `wires` (`toComponentId`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`changeId` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `photoQueue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`photoId` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photoQueue_photoId_unique` ON `photoQueue` (`photoId`);--> statement-breakpoint
CREATE TABLE `rejectedRecords` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`direction` text NOT NULL,
	`reason` text NOT NULL,
	PRIMARY KEY(`type`, `id`, `direction`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`changeId` text NOT NULL,
	`updatedAt` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
