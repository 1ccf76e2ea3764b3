CREATE TABLE "marking_keys" (
	"module_id" text NOT NULL,
	"version" integer NOT NULL,
	"quiz_id" text NOT NULL,
	"questions" jsonb NOT NULL,
	CONSTRAINT "marking_keys_quiz_id_version_pk" PRIMARY KEY("quiz_id","version")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"module_id" text NOT NULL,
	"key" text NOT NULL,
	"mime" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "media_module_id_key_pk" PRIMARY KEY("module_id","key")
);
--> statement-breakpoint
CREATE TABLE "modules" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"credit_cost" integer NOT NULL,
	"listing" jsonb NOT NULL,
	"outline" jsonb NOT NULL,
	"fingerprint" text NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"module_id" text NOT NULL,
	"version" integer NOT NULL,
	"gzip" "bytea" NOT NULL,
	"brotli" "bytea" NOT NULL,
	CONSTRAINT "packs_module_id_version_pk" PRIMARY KEY("module_id","version")
);
--> statement-breakpoint
ALTER TABLE "marking_keys" ADD CONSTRAINT "marking_keys_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE no action ON UPDATE no action;