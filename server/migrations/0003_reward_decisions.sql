ALTER TABLE "proposals" ADD COLUMN "decidedAt" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "redemptions" ADD COLUMN "decidedAt" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "redemptions" ADD COLUMN "tookStock" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "piggy_banks" ADD CONSTRAINT "saved_within_target" CHECK ("piggy_banks"."saved" between 0 and coalesce("piggy_banks"."target", 0));