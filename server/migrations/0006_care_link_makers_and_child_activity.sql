ALTER TABLE "children" ADD COLUMN "locationClearedAt" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "care_links" ADD COLUMN "createdBy" uuid;--> statement-breakpoint
CREATE INDEX "activities_of_one_child_index" ON "activities" USING btree (("childIds"[1]),"seq") WHERE cardinality("activities"."childIds") = 1;--> statement-breakpoint
CREATE INDEX "activities_of_several_children_index" ON "activities" USING btree ("familyId","seq") WHERE cardinality("activities"."childIds") > 1;