CREATE TABLE "care_links" (
	"childId" uuid PRIMARY KEY NOT NULL,
	"secretHash" text NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"firstPointAt" timestamp(3) with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "care_links_secretHash_unique" UNIQUE("secretHash")
);
--> statement-breakpoint
CREATE TABLE "location_points" (
	"childId" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracyM" double precision,
	CONSTRAINT "location_points_childId_at_pk" PRIMARY KEY("childId","at")
);
--> statement-breakpoint
ALTER TABLE "care_links" ADD CONSTRAINT "care_links_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_points" ADD CONSTRAINT "location_points_childId_children_id_fk" FOREIGN KEY ("childId") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;