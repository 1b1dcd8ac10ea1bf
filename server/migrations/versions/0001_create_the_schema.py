"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "school",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "features",
            postgresql.ARRAY(
                sa.Enum("chat", "certificates", "map", name="feature", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column(
            "default_role",
            sa.Enum(
                "attendee", "student", "parent", "staff", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("allowed_domains", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sso_org_claim", sa.Text(), nullable=False),
        sa.Column("sso_org_id", sa.Text(), nullable=False),
        sa.Column("oidc_issuer", sa.Text(), nullable=False),
        sa.Column("oidc_client_id", sa.Text(), nullable=False),
        sa.Column("encrypted_oidc_client_secret", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_ticket_private_key", sa.LargeBinary(), nullable=False),
        sa.Column("ticket_public_key", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "default_role IN ('student', 'attendee')", name=op.f("ck_school_default_role")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school")),
        sa.UniqueConstraint("name", name=op.f("uq_school_name")),
    )
    op.create_table(
        "category",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "megaphone",
                "trophy",
                "flask",
                "confetti",
                "users",
                "run",
                "puzzle",
                "music",
                "palette",
                "theatre",
                "book",
                "globe",
                "code",
                "heart",
                "leaf",
                "graduation",
                name="categoryicon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_category_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_category_id_school_id")),
    )
    op.create_index(
        "uq_category_name", "category", ["school_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "stored_image",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_stored_image_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_image")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_stored_image_id_school_id")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "attendee", "student", "parent", "staff", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sso_subject", sa.Text(), nullable=True),
        sa.Column(
            "muted_notification_kinds",
            postgresql.ARRAY(
                sa.Enum(
                    "promotion",
                    "announcement",
                    "event_change",
                    "cancellation",
                    "certificate",
                    "message_report",
                    "deletion_request",
                    name="notificationkind",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "role = 'staff' OR NOT is_admin", name=op.f("ck_user_account_admin_is_staff")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_user_account_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_user_account_id_school_id")),
        sa.UniqueConstraint("school_id", "email", name=op.f("uq_user_account_school_id_email")),
        sa.UniqueConstraint(
            "school_id", "sso_subject", name=op.f("uq_user_account_school_id_sso_subject")
        ),
    )
    op.create_index(
        "ix_user_account_pending_deletion",
        "user_account",
        ["school_id", "deletion_requested_at", "id"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_user_account_school_id_name_id"),
        "user_account",
        ["school_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_user_account_undeleted",
        "user_account",
        ["school_id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "venue",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("building", sa.Text(), nullable=False),
        sa.Column("floor", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_venue_coordinate_range"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_venue_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_venue_id_school_id")),
    )
    op.create_index(
        op.f("ix_venue_school_id_name_id"), "venue", ["school_id", "name", "id"], unique=False
    )
    op.create_index(
        "uq_venue_name_building_floor",
        "venue",
        [
            "school_id",
            sa.literal_column("lower(name)"),
            sa.literal_column("lower(building)"),
            sa.literal_column("lower(floor)"),
        ],
        unique=True,
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_auth_session_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_auth_session_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "authorization_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_authorization_code_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_authorization_code_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_code")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_authorization_code_code_hash")),
    )
    op.create_table(
        "campus_plan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("north", sa.Double(), nullable=True),
        sa.Column("south", sa.Double(), nullable=True),
        sa.Column("east", sa.Double(), nullable=True),
        sa.Column("west", sa.Double(), nullable=True),
        sa.CheckConstraint(
            "north > south AND east > west", name=op.f("ck_campus_plan_ordered_bounds")
        ),
        sa.CheckConstraint(
            "num_nulls(north, south, east, west) IN (0, 4)",
            name=op.f("ck_campus_plan_complete_bounds"),
        ),
        sa.ForeignKeyConstraint(
            ["image_id", "school_id"],
            ["stored_image.id", "stored_image.school_id"],
            name=op.f("fk_campus_plan_image_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_campus_plan_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campus_plan")),
        sa.UniqueConstraint("school_id", name=op.f("uq_campus_plan_school_id")),
    )
    op.create_table(
        "cover_upload",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id", "school_id"],
            ["stored_image.id", "stored_image.school_id"],
            name=op.f("fk_cover_upload_image_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_cover_upload_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_upload")),
        sa.UniqueConstraint("image_id", name=op.f("uq_cover_upload_image_id")),
    )
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("cover_image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "audience_roles",
            postgresql.ARRAY(
                sa.Enum(
                    "attendee",
                    "student",
                    "parent",
                    "staff",
                    name="role",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "cancelled",
                "completed",
                name="eventstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("taken_seat_count", sa.Integer(), nullable=False),
        sa.Column("waitlisted_count", sa.Integer(), nullable=False),
        sa.Column("registration_opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("registration_closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "certificate_type",
            sa.Enum(
                "none",
                "participation",
                "completion",
                name="certificatetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "certificate_template",
            sa.Enum(
                "classic",
                "modern",
                "festive",
                name="certificatetemplate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("capacity BETWEEN 1 AND 5000", name=op.f("ck_event_capacity_range")),
        sa.CheckConstraint(
            "taken_seat_count BETWEEN 0 AND capacity", name=op.f("ck_event_seats_within_capacity")
        ),
        sa.CheckConstraint("waitlisted_count >= 0", name=op.f("ck_event_waitlisted_count_range")),
        sa.ForeignKeyConstraint(
            ["category_id", "school_id"],
            ["category.id", "category.school_id"],
            name=op.f("fk_event_category_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["cover_image_id", "school_id"],
            ["stored_image.id", "stored_image.school_id"],
            name=op.f("fk_event_cover_image_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_event_created_by_school_id"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_event_school_id")),
        sa.ForeignKeyConstraint(
            ["venue_id", "school_id"],
            ["venue.id", "venue.school_id"],
            name=op.f("fk_event_venue_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_event_id_school_id")),
    )
    op.create_index(op.f("ix_event_category_id"), "event", ["category_id"], unique=False)
    op.create_index(op.f("ix_event_cover_image_id"), "event", ["cover_image_id"], unique=False)
    op.create_index(op.f("ix_event_created_by"), "event", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_event_school_id_start_at_id"),
        "event",
        ["school_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_event_school_id_status_start_at_id"),
        "event",
        ["school_id", "status", "start_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_event_series_id"), "event", ["series_id"], unique=False)
    op.create_index(op.f("ix_event_venue_id"), "event", ["venue_id"], unique=False)
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_sign_in_code_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_sign_in_code_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_code")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sign_in_code_code_hash")),
        sa.UniqueConstraint("user_id", name=op.f("uq_sign_in_code_user_id")),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "attendees_exported",
                "tickets_exported",
                "schedule_exported",
                "personal_data_exported",
                "user_created",
                "user_edited",
                "users_imported",
                "venues_imported",
                "role_changed",
                "admin_granted",
                "admin_revoked",
                "user_deactivated",
                "user_reactivated",
                "sign_in_codes_issued",
                "features_changed",
                "message_hidden",
                "report_dismissed",
                "user_muted",
                "user_unmuted",
                "deletion_confirmed",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_audit_entry_actor_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "school_id"],
            ["event.id", "event.school_id"],
            name=op.f("fk_audit_entry_event_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_audit_entry_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_audit_entry_subject_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(
        op.f("ix_audit_entry_school_id_created_at_id"),
        "audit_entry",
        ["school_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "channel",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["id", "school_id"],
            ["event.id", "event.school_id"],
            name=op.f("fk_channel_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_channel_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_channel_id_school_id")),
    )
    op.create_index(
        op.f("ix_channel_school_id_last_activity_at_id"),
        "channel",
        ["school_id", "last_activity_at", "id"],
        unique=False,
    )
    op.create_table(
        "event_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("host_name", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("taken_seat_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("capacity >= 1", name=op.f("ck_event_session_capacity_range")),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_event_session_ends_after_start")),
        sa.CheckConstraint(
            "taken_seat_count BETWEEN 0 AND capacity",
            name=op.f("ck_event_session_seats_within_capacity"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "school_id"],
            ["event.id", "event.school_id"],
            name=op.f("fk_event_session_event_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_event_session_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id", "school_id"],
            ["venue.id", "venue.school_id"],
            name=op.f("fk_event_session_venue_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_session")),
    )
    op.create_index(op.f("ix_event_session_event_id"), "event_session", ["event_id"], unique=False)
    op.create_index(op.f("ix_event_session_venue_id"), "event_session", ["venue_id"], unique=False)
    op.create_table(
        "push_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_session.id"],
            name=op.f("fk_push_token_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_push_token_school_id")),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_push_token_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_token")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_push_token_auth_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_push_token_token")),
    )
    op.create_index(op.f("ix_push_token_user_id"), "push_token", ["user_id"], unique=False)
    op.create_table(
        "registration",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "registered",
                "waitlisted",
                "cancelled",
                "checked_in",
                "no_show",
                name="registrationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("queue_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("needs_session_choice", sa.Boolean(), nullable=False),
        sa.Column("is_marked_complete", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("qr_signature", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "school_id"],
            ["event.id", "event.school_id"],
            name=op.f("fk_registration_event_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_registration_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_registration_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registration")),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_registration_id_school_id")),
    )
    op.create_index(
        op.f("ix_registration_event_id_status_queue_number"),
        "registration",
        ["event_id", "status", "queue_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registration_user_id_queue_number"),
        "registration",
        ["user_id", "queue_number"],
        unique=False,
    )
    op.create_index(
        "uq_registration_active",
        "registration",
        ["user_id", "event_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_table(
        "certificate",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "none",
                "participation",
                "completion",
                name="certificatetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verify_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["registration_id", "school_id"],
            ["registration.id", "registration.school_id"],
            name=op.f("fk_certificate_registration_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_certificate_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certificate")),
        sa.UniqueConstraint("registration_id", name=op.f("uq_certificate_registration_id")),
        sa.UniqueConstraint("verify_code", name=op.f("uq_certificate_verify_code")),
    )
    op.create_table(
        "channel_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("has_posted", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id", "school_id"],
            ["channel.id", "channel.school_id"],
            name=op.f("fk_channel_member_channel_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_channel_member_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_channel_member_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel_member")),
        sa.UniqueConstraint(
            "channel_id", "user_id", name=op.f("uq_channel_member_channel_id_user_id")
        ),
    )
    op.create_index(op.f("ix_channel_member_user_id"), "channel_member", ["user_id"], unique=False)
    op.create_table(
        "chat_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("client_message_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_announcement", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "visible", "hidden", "removed", name="messagestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("posted_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_chat_message_author_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["channel_id", "school_id"],
            ["channel.id", "channel.school_id"],
            name=op.f("fk_chat_message_channel_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_chat_message_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_message")),
        sa.UniqueConstraint(
            "author_id",
            "client_message_id",
            name=op.f("uq_chat_message_author_id_client_message_id"),
        ),
        sa.UniqueConstraint(
            "channel_id", "posted_sequence", name=op.f("uq_chat_message_channel_id_posted_sequence")
        ),
        sa.UniqueConstraint(
            "channel_id", "sequence", name=op.f("uq_chat_message_channel_id_sequence")
        ),
        sa.UniqueConstraint("id", "school_id", name=op.f("uq_chat_message_id_school_id")),
    )
    op.create_index(
        "ix_chat_message_announcement",
        "chat_message",
        ["channel_id", "posted_sequence"],
        unique=False,
        postgresql_where=sa.text("is_announcement"),
    )
    op.create_table(
        "checkin_scan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=True),
        sa.Column("scanned_by", sa.Uuid(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "checked_in",
                "already_checked_in",
                "undone",
                "voided",
                "invalid_ticket",
                "not_registered",
                "outside_checkin_window",
                name="scanoutcome",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_open_conflict", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["registration_id", "school_id"],
            ["registration.id", "registration.school_id"],
            name=op.f("fk_checkin_scan_registration_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["scanned_by", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_checkin_scan_scanned_by_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_checkin_scan_school_id")
        ),
        sa.PrimaryKeyConstraint("id", "school_id", name=op.f("pk_checkin_scan")),
    )
    op.create_index(
        "ix_checkin_scan_conflict",
        "checkin_scan",
        ["school_id"],
        unique=False,
        postgresql_where=sa.text("is_open_conflict"),
    )
    op.create_index(
        op.f("ix_checkin_scan_registration_id"), "checkin_scan", ["registration_id"], unique=False
    )
    op.create_table(
        "message_report",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "bullying",
                "inappropriate",
                "safety",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_about_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["message_id", "school_id"],
            ["chat_message.id", "chat_message.school_id"],
            name=op.f("fk_message_report_message_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_message_report_reporter_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_message_report_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_report")),
        sa.UniqueConstraint(
            "message_id", "reporter_id", name=op.f("uq_message_report_message_id_reporter_id")
        ),
    )
    op.create_index(
        op.f("ix_message_report_reporter_id"), "message_report", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_message_report_school_id_created_at_id"),
        "message_report",
        ["school_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "promotion",
                "announcement",
                "event_change",
                "cancellation",
                "certificate",
                "message_report",
                "deletion_request",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("chat_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["chat_message_id", "school_id"],
            ["chat_message.id", "chat_message.school_id"],
            name=op.f("fk_notification_chat_message_id_school_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "school_id"],
            ["event.id", "event.school_id"],
            name=op.f("fk_notification_event_id_school_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "school_id"],
            ["user_account.id", "user_account.school_id"],
            name=op.f("fk_notification_user_id_school_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
    )
    op.create_index(
        op.f("ix_notification_chat_message_id"), "notification", ["chat_message_id"], unique=False
    )
    op.create_index(op.f("ix_notification_event_id"), "notification", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_notification_user_id_created_at_id"),
        "notification",
        ["user_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_notification_user_id_created_at_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_event_id"), table_name="notification")
    op.drop_index(op.f("ix_notification_chat_message_id"), table_name="notification")
    op.drop_table("notification")
    op.drop_index(
        op.f("ix_message_report_school_id_created_at_id"),
        table_name="message_report",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_message_report_reporter_id"), table_name="message_report")
    op.drop_table("message_report")
    op.drop_index(op.f("ix_checkin_scan_registration_id"), table_name="checkin_scan")
    op.drop_index(
        "ix_checkin_scan_conflict",
        table_name="checkin_scan",
        postgresql_where=sa.text("is_open_conflict"),
    )
    op.drop_table("checkin_scan")
    op.drop_index(
        "ix_chat_message_announcement",
        table_name="chat_message",
        postgresql_where=sa.text("is_announcement"),
    )
    op.drop_table("chat_message")
    op.drop_index(op.f("ix_channel_member_user_id"), table_name="channel_member")
    op.drop_table("channel_member")
    op.drop_table("certificate")
    op.drop_index(
        "uq_registration_active",
        table_name="registration",
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_registration_user_id_queue_number"), table_name="registration")
    op.drop_index(op.f("ix_registration_event_id_status_queue_number"), table_name="registration")
    op.drop_table("registration")
    op.drop_index(op.f("ix_push_token_user_id"), table_name="push_token")
    op.drop_table("push_token")
    op.drop_index(op.f("ix_event_session_venue_id"), table_name="event_session")
    op.drop_index(op.f("ix_event_session_event_id"), table_name="event_session")
    op.drop_table("event_session")
    op.drop_index(op.f("ix_channel_school_id_last_activity_at_id"), table_name="channel")
    op.drop_table("channel")
    op.drop_index(op.f("ix_audit_entry_school_id_created_at_id"), table_name="audit_entry")
    op.drop_table("audit_entry")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_event_venue_id"), table_name="event")
    op.drop_index(op.f("ix_event_series_id"), table_name="event")
    op.drop_index(op.f("ix_event_school_id_status_start_at_id"), table_name="event")
    op.drop_index(op.f("ix_event_school_id_start_at_id"), table_name="event")
    op.drop_index(op.f("ix_event_created_by"), table_name="event")
    op.drop_index(op.f("ix_event_cover_image_id"), table_name="event")
    op.drop_index(op.f("ix_event_category_id"), table_name="event")
    op.drop_table("event")
    op.drop_table("cover_upload")
    op.drop_table("campus_plan")
    op.drop_table("authorization_code")
    op.drop_index(op.f("ix_auth_session_user_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_index("uq_venue_name_building_floor", table_name="venue")
    op.drop_index(op.f("ix_venue_school_id_name_id"), table_name="venue")
    op.drop_table("venue")
    op.drop_index(
        "ix_user_account_undeleted",
        table_name="user_account",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(op.f("ix_user_account_school_id_name_id"), table_name="user_account")
    op.drop_index(
        "ix_user_account_pending_deletion",
        table_name="user_account",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND deleted_at IS NULL"),
    )
    op.drop_table("user_account")
    op.drop_table("stored_image")
    op.drop_index("uq_category_name", table_name="category")
    op.drop_table("category")
    op.drop_table("school")
    op.drop_table("rate_limit_counter")
