CREATE TABLE "differences" (
	"familyId" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"version" bigint NOT NULL,
	"changes" json NOT NULL,
	CONSTRAINT "differences_familyId_slot_pk" PRIMARY KEY("familyId","slot")
);
--> statement-breakpoint
DROP INDEX "pushes_sendAt_index";--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "seq" DROP IDENTITY;--> statement-breakpoint
ALTER TABLE "families" ALTER COLUMN "version" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "what" json;--> statement-breakpoint
ALTER TABLE "instances" ADD COLUMN "excusedAt" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "passedOver" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "doneBy" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "earlier" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "arrivedAt" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "what" json;--> statement-breakpoint
ALTER TABLE "families" ADD COLUMN "lastAlertSeq" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "families" ADD COLUMN "zoneChangedOn" date;--> statement-breakpoint
ALTER TABLE "families" ADD COLUMN "validFrom" timestamp(3) with time zone DEFAULT '1970-01-01T00:00:00.000Z' NOT NULL;--> statement-breakpoint
ALTER TABLE "child_days" ADD COLUMN "removed" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "differences" ADD CONSTRAINT "differences_familyId_families_id_fk" FOREIGN KEY ("familyId") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pushes_expiresAt_index" ON "pushes" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "families_validFrom_index" ON "families" USING btree ("validFrom");--> statement-breakpoint
-- Every family is looked at again, which repairs one that a wrong clock left in the future.
UPDATE families SET
	version = version + 1 + floor(random() * 2 ^ 40)::bigint,
	"nextWorkAt" = '1970-01-01T00:00:00Z',
	"lastAlertSeq" = coalesce((SELECT max(seq) FROM alerts WHERE "familyId" = families.id), 0);--> statement-breakpoint
UPDATE families SET "zoneChangedOn" = today WHERE id IN (
	SELECT "familyId" FROM activities
	WHERE kind = 'family' AND summary LIKE 'changed the time zone to %' AND at > families.today - 3);--> statement-breakpoint
UPDATE tasks SET "doneBy" = done."childIds" FROM (
	SELECT "taskId", array_agg(DISTINCT "childId") AS "childIds" FROM instances
	WHERE "oneTime" AND status IN ('done_pending', 'approved') GROUP BY "taskId") done
WHERE id = done."taskId";--> statement-breakpoint
-- The points of tasks, each with the family's day on which they moved. That may be a day out where
-- the family has changed its zone, or the database does not know it.
CREATE TEMPORARY TABLE task_points AS
	WITH known_zones AS MATERIALIZED (SELECT DISTINCT ON (lower(name)) name FROM pg_timezone_names)
	SELECT e.id, e."childId", e.reason, (e.at AT TIME ZONE coalesce(z.name, 'UTC'))::date AS made,
		(z.name IS NULL OR f.id IN (
			SELECT "familyId" FROM activities WHERE kind = 'family' AND summary LIKE 'changed the time zone to %'))::int AS slack
	FROM point_entries e JOIN children c ON c.id = e."childId" JOIN families f ON f.id = c."familyId"
		LEFT JOIN known_zones z ON lower(z.name) = lower(f."timeZone")
	WHERE e.reason = 'undo' OR (e.reason = 'task' AND e.date >= (e.at AT TIME ZONE 'UTC')::date);--> statement-breakpoint
-- No entry is dated after the day on which it was made.
CREATE TEMPORARY TABLE redated ("childId" uuid);--> statement-breakpoint
WITH moved AS (
	UPDATE point_entries e SET date = p.made FROM task_points p
	WHERE p.id = e.id AND e.date > p.made + p.slack RETURNING e."childId")
INSERT INTO redated SELECT * FROM moved;--> statement-breakpoint
-- An undo that made a day close below zero counts for the day on which it was made.
WITH closings AS MATERIALIZED (
	SELECT "childId", date, sum(sum(delta)) OVER (PARTITION BY "childId" ORDER BY date) AS closing
	FROM point_entries WHERE "childId" IN (SELECT "childId" FROM task_points WHERE reason = 'undo')
	GROUP BY "childId", date),
below_zero AS MATERIALIZED (SELECT * FROM closings WHERE closing < 0),
moved AS (
	UPDATE point_entries e SET date = p.made FROM task_points p
	WHERE p.id = e.id AND p.reason = 'undo' AND EXISTS (
		SELECT FROM below_zero b WHERE b."childId" = e."childId" AND b.date >= e.date AND b.date < p.made)
	RETURNING e."childId")
INSERT INTO redated SELECT * FROM moved;--> statement-breakpoint
INSERT INTO child_days ("childId", date, done, waiting, missed, open, excused, earned, adjusted, spent, saved, "streakDays", "lastFullDay", closing)
	SELECT d."childId", d.date, 0, 0, 0, 0, 0, 0, 0, 0, 0, coalesce(before."streakDays", 0), before."lastFullDay", 0
	FROM (SELECT DISTINCT "childId", date FROM point_entries WHERE "childId" IN (SELECT * FROM redated)) d
		LEFT JOIN LATERAL (
			SELECT * FROM child_days WHERE "childId" = d."childId" AND date < d.date ORDER BY date DESC LIMIT 1) before ON true
	ON CONFLICT DO NOTHING;--> statement-breakpoint
UPDATE child_days d SET earned = sums.earned, closing = sums.closing FROM (
	SELECT "childId", date,
		coalesce(sum(delta) FILTER (WHERE reason IN ('task', 'undo')), 0) AS earned,
		sum(coalesce(sum(delta), 0)) OVER (PARTITION BY "childId" ORDER BY date) AS closing
	FROM child_days LEFT JOIN point_entries USING ("childId", date)
	WHERE "childId" IN (SELECT * FROM redated) GROUP BY "childId", date) sums
WHERE d."childId" = sums."childId" AND d.date = sums.date;--> statement-breakpoint
DROP TABLE task_points, redated;
