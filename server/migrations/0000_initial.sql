CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"type" text NOT NULL,
	"childId" uuid,
	"refId" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"undecided" boolean NOT NULL,
	"readBy" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pushes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"childId" uuid,
	"alertId" uuid,
	"audience" text NOT NULL,
	"actorId" uuid,
	"push" json NOT NULL,
	"alarm" boolean NOT NULL,
	"sendAt" timestamp(3) with time zone NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "days_off" (
	"childId" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "days_off_childId_date_pk" PRIMARY KEY("childId","date")
);
--> statement-breakpoint
CREATE TABLE "instances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"familyId" uuid NOT NULL,
	"taskId" uuid NOT NULL,
	"childId" uuid NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"points" integer NOT NULL,
	"dueTime" text,
	"reminderTime" text,
	"needsApproval" boolean NOT NULL,
	"oneTime" boolean NOT NULL,
	"openUntil" date NOT NULL,
	"doneAt" timestamp(3) with time zone,
	"approvedBy" uuid,
	"rejectReason" text,
	"excusedFor" text,
	"excusedBy" uuid,
	"decisionId" uuid,
	"attempts" json NOT NULL,
	"currentUntil" date NOT NULL,
	"remindAt" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tasks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"points" integer NOT NULL,
	"type" text NOT NULL,
	"childIds" uuid[] NOT NULL,
	"dueDate" date,
	"weekdays" smallint[] NOT NULL,
	"dueTime" text,
	"reminderTime" text,
	"needsApproval" boolean NOT NULL,
	"takeTurns" boolean NOT NULL,
	"nextChildId" uuid,
	"active" boolean NOT NULL,
	"archived" boolean NOT NULL,
	"createdBy" uuid NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"editedBy" uuid,
	"editedAt" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"passwordHash" text NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"familyId" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activities_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"actorId" uuid,
	"childIds" uuid[] NOT NULL,
	"kind" text NOT NULL,
	"summary" text NOT NULL,
	CONSTRAINT "activities_familyId_seq_pk" PRIMARY KEY("familyId","seq")
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"familyId" uuid NOT NULL,
	"requestHash" text NOT NULL,
	"status" smallint NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "caregivers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "caregivers_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"accountId" uuid,
	"displayName" text NOT NULL,
	"role" text NOT NULL,
	"joinedAt" timestamp(3) with time zone NOT NULL,
	"notifications" jsonb NOT NULL,
	"receiptStatus" text,
	CONSTRAINT "caregivers_accountId_unique" UNIQUE("accountId")
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "children_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"name" text NOT NULL,
	"birthYear" integer NOT NULL,
	"color" text NOT NULL,
	"pairedDeviceId" uuid,
	"points" integer NOT NULL,
	"streakDays" integer NOT NULL,
	"lastFullDay" date,
	"approvedCount" integer NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "balance_not_negative" CHECK ("children"."points" >= 0)
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"ownerId" uuid NOT NULL,
	"timeZone" text NOT NULL,
	"firstDay" date NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"trialEndsAt" timestamp(3) with time zone NOT NULL,
	"subStatus" text NOT NULL,
	"version" integer NOT NULL,
	"today" date NOT NULL,
	"cutShortUntil" date,
	"trialWarned" boolean NOT NULL,
	"nextWorkAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guesses" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resetAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"familyId" uuid NOT NULL,
	"childId" uuid,
	"createdBy" uuid NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "pairing_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tokenHash" text NOT NULL,
	"accountId" uuid,
	"childId" uuid,
	"deviceName" text,
	"pushToken" text,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"lastSeenAt" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("tokenHash"),
	CONSTRAINT "sessions_childId_unique" UNIQUE("childId")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"childId" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"subject" text NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sos_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sos_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"childId" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"positionAt" timestamp(3) with time zone,
	"at" timestamp(3) with time zone NOT NULL,
	"ackBy" uuid,
	"ackAt" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "zones_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"childId" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radiusM" integer NOT NULL,
	"notifyEnter" boolean NOT NULL,
	"notifyExit" boolean NOT NULL,
	"inside" boolean
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"childId" uuid NOT NULL,
	"type" text NOT NULL,
	"earnedAt" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "badges_childId_type_pk" PRIMARY KEY("childId","type")
);
--> statement-breakpoint
CREATE TABLE "child_days" (
	"childId" uuid NOT NULL,
	"date" date NOT NULL,
	"done" integer NOT NULL,
	"waiting" integer NOT NULL,
	"missed" integer NOT NULL,
	"open" integer NOT NULL,
	"excused" integer NOT NULL,
	"earned" integer NOT NULL,
	"adjusted" integer NOT NULL,
	"spent" integer NOT NULL,
	"saved" integer NOT NULL,
	"streakDays" integer NOT NULL,
	"lastFullDay" date,
	"closing" integer NOT NULL,
	CONSTRAINT "child_days_childId_date_pk" PRIMARY KEY("childId","date")
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "point_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"childId" uuid NOT NULL,
	"delta" integer NOT NULL,
	"balance" integer NOT NULL,
	"reason" text NOT NULL,
	"refId" uuid NOT NULL,
	"label" text,
	"note" text,
	"authorId" uuid,
	"date" date NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "running_balance_not_negative" CHECK ("point_entries"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "piggy_banks" (
	"childId" uuid PRIMARY KEY NOT NULL,
	"goalName" text,
	"target" integer,
	"saved" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "proposals_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"childId" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"decidedBy" uuid,
	"text" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "redemptions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"childId" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"decidedBy" uuid,
	"rewardId" uuid,
	"name" text NOT NULL,
	"cost" integer NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rewards_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"familyId" uuid NOT NULL,
	"name" text NOT NULL,
	"cost" integer NOT NULL,
	"stock" integer,
	"active" boolean NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK ("rewards"."stock" >= 0)
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_alertId_alerts_id_fk" FOREIGN KEY ("alertId") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days_off" ADD CONSTRAINT "days_off_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instances" ADD CONSTRAINT "instances_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregivers" ADD CONSTRAINT "caregivers_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregivers" ADD CONSTRAINT "caregivers_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_accountId_accounts_id_fk" FOREIGN KEY ("accountId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_events" ADD CONSTRAINT "sos_events_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_days" ADD CONSTRAINT "child_days_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "piggy_banks" ADD CONSTRAINT "piggy_banks_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_familyId_undecided_seq_index" ON "alerts" USING btree ("familyId","undecided","seq");--> statement-breakpoint
CREATE INDEX "alerts_childId_index" ON "alerts" USING btree ("childId") WHERE "alerts"."childId" is not null;--> statement-breakpoint
CREATE INDEX "pushes_sendAt_index" ON "pushes" USING btree ("sendAt");--> statement-breakpoint
CREATE INDEX "pushes_alertId_index" ON "pushes" USING btree ("alertId");--> statement-breakpoint
CREATE INDEX "instances_familyId_currentUntil_index" ON "instances" USING btree ("familyId","currentUntil");--> statement-breakpoint
CREATE INDEX "instances_childId_date_index" ON "instances" USING btree ("childId","date");--> statement-breakpoint
CREATE INDEX "instances_taskId_index" ON "instances" USING btree ("taskId") WHERE "instances"."oneTime";--> statement-breakpoint
CREATE INDEX "instances_remindAt_index" ON "instances" USING btree ("remindAt") WHERE "instances"."remindAt" is not null;--> statement-breakpoint
CREATE INDEX "tasks_familyId_seq_index" ON "tasks" USING btree ("familyId","seq");--> statement-breakpoint
CREATE INDEX "tasks_familyId_dueDate_index" ON "tasks" USING btree ("familyId","dueDate") WHERE not "tasks"."archived";--> statement-breakpoint
CREATE INDEX "answers_familyId_index" ON "answers" USING btree ("familyId");--> statement-breakpoint
CREATE INDEX "caregivers_familyId_index" ON "caregivers" USING btree ("familyId");--> statement-breakpoint
CREATE INDEX "children_familyId_index" ON "children" USING btree ("familyId");--> statement-breakpoint
CREATE INDEX "families_nextWorkAt_index" ON "families" USING btree ("nextWorkAt");--> statement-breakpoint
CREATE INDEX "pairing_codes_familyId_index" ON "pairing_codes" USING btree ("familyId");--> statement-breakpoint
CREATE INDEX "sessions_accountId_index" ON "sessions" USING btree ("accountId");--> statement-breakpoint
CREATE INDEX "lessons_childId_index" ON "lessons" USING btree ("childId");--> statement-breakpoint
CREATE INDEX "sos_events_familyId_seq_index" ON "sos_events" USING btree ("familyId","seq");--> statement-breakpoint
CREATE INDEX "sos_events_familyId_index" ON "sos_events" USING btree ("familyId") WHERE "sos_events"."ackAt" is null;--> statement-breakpoint
CREATE INDEX "sos_events_childId_index" ON "sos_events" USING btree ("childId");--> statement-breakpoint
CREATE INDEX "zones_childId_index" ON "zones" USING btree ("childId");--> statement-breakpoint
CREATE INDEX "point_entries_childId_seq_index" ON "point_entries" USING btree ("childId","seq");--> statement-breakpoint
CREATE INDEX "point_entries_childId_date_index" ON "point_entries" USING btree ("childId","date") WHERE "point_entries"."reason" not in ('task', 'undo');--> statement-breakpoint
CREATE INDEX "proposals_familyId_seq_index" ON "proposals" USING btree ("familyId","seq");--> statement-breakpoint
CREATE INDEX "proposals_familyId_index" ON "proposals" USING btree ("familyId") WHERE "proposals"."status" = 'new';--> statement-breakpoint
CREATE INDEX "proposals_childId_index" ON "proposals" USING btree ("childId");--> statement-breakpoint
CREATE INDEX "redemptions_familyId_seq_index" ON "redemptions" USING btree ("familyId","seq");--> statement-breakpoint
CREATE INDEX "redemptions_familyId_index" ON "redemptions" USING btree ("familyId") WHERE "redemptions"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "redemptions_childId_index" ON "redemptions" USING btree ("childId");--> statement-breakpoint
CREATE INDEX "rewards_familyId_index" ON "rewards" USING btree ("familyId");