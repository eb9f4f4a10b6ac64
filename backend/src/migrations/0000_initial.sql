CREATE TABLE "media_sizes" (
	"space_id" integer NOT NULL,
	"photo_id" text COLLATE "C" NOT NULL,
	"byte_count" integer NOT NULL,
	CONSTRAINT "media_sizes_space_id_photo_id_pk" PRIMARY KEY("space_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"space_id" integer NOT NULL,
	"type" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"updated_at" text COLLATE "C" NOT NULL,
	"change_id" text COLLATE "C" NOT NULL,
	"stored_at_ms" bigint NOT NULL,
	"json" text NOT NULL,
	"replaced_bytes" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "records_space_id_type_id_pk" PRIMARY KEY("space_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "spaces" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "spaces_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"token_hash" text COLLATE "C" NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"last_stored_at_ms" bigint DEFAULT 0 NOT NULL,
	"used_bytes" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "spaces_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE INDEX "records_by_stored_at" ON "records" USING btree ("space_id","stored_at_ms");