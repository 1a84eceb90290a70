"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "phone_consents",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("is_opted_out", sa.Boolean(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_phone_consents")),
    )
    op.create_table(
        "received_replies",
        sa.Column("provider_message_id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider_message_id", name=op.f("pk_received_replies")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(op.f("ix_sign_in_failures_email"), "sign_in_failures", ["email"], unique=False)
    op.create_table(
        "sync_epochs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epochs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "capped_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("requested_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_capped_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "kind", "key", "requested_updated_at", name=op.f("pk_capped_mutations")
        ),
    )
    op.create_table(
        "plan_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_plan_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_plan_subscriptions")),
    )
    op.create_table(
        "planner_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "data", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_planner_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "key", name=op.f("pk_planner_records")),
        sa.UniqueConstraint(
            "user_id", "revision", name=op.f("uq_planner_records_user_id_revision")
        ),
    )
    op.create_index(op.f("ix_planner_records_kind"), "planner_records", ["kind"], unique=False)
    op.create_table(
        "sent_ticket_reminders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_key", sa.Text(), nullable=False),
        sa.Column("reminder_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_sent_ticket_reminders_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "ticket_key", "reminder_date", name=op.f("pk_sent_ticket_reminders")
        ),
    )
    op.create_table(
        "share_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_share_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_settings")),
        sa.UniqueConstraint("token", name=op.f("uq_share_settings_token")),
        sa.UniqueConstraint("user_id", name=op.f("uq_share_settings_user_id")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("holiday_region", sa.Text(), nullable=True),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("fatigue_limit_days", sa.Integer(), nullable=False),
        sa.Column("attendance_mode", sa.Text(), nullable=False),
        sa.Column("auto_send_offers", sa.Boolean(), nullable=False),
        sa.Column("same_role_only", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_sites_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(op.f("ix_sites_owner_user_id"), "sites", ["owner_user_id"], unique=False)
    op.create_table(
        "ticket_photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("unreferenced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ticket_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_ticket_photos")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "attendance_runs",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_attendance_runs_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("date", "site_id", name=op.f("pk_attendance_runs")),
    )
    op.create_index(
        op.f("ix_attendance_runs_site_id"), "attendance_runs", ["site_id"], unique=False
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_audit_events_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_actor_id"), "audit_events", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_member_ids"),
        "audit_events",
        ["member_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_audit_events_site_id_at_id"), "audit_events", ["site_id", "at", "id"], unique=False
    )
    op.create_table(
        "crew_imports",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("updated_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("rostered_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_crew_imports_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("site_id", "id", name=op.f("pk_crew_imports")),
    )
    op.create_table(
        "crew_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("crew_name", sa.Text(), nullable=False),
        sa.Column("access_level", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["crew_members.id"],
            name=op.f("fk_crew_members_parent_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_crew_members_site_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_crew_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crew_members")),
        sa.UniqueConstraint("site_id", "user_id", name=op.f("uq_crew_members_site_id_user_id")),
    )
    op.create_index(op.f("ix_crew_members_parent_id"), "crew_members", ["parent_id"], unique=False)
    op.create_index(op.f("ix_crew_members_phone"), "crew_members", ["phone"], unique=False)
    op.create_index(
        op.f("ix_crew_members_site_id_phone"),
        "crew_members",
        ["site_id", "phone"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_index(op.f("ix_crew_members_user_id"), "crew_members", ["user_id"], unique=False)
    op.create_table(
        "headcount_minimums",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=True),
        sa.Column("shift_type", sa.Text(), nullable=True),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_headcount_minimums_site_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_headcount_minimums")),
    )
    op.create_index(
        op.f("ix_headcount_minimums_site_id"), "headcount_minimums", ["site_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_notifications_site_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"), "notifications", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_notifications_site_id"), "notifications", ["site_id"], unique=False)
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("template_name", sa.Text(), nullable=True),
        sa.Column("template_parameters", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_message_id", sa.Text(), nullable=True),
        sa.Column("failure_cause", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_outbox_messages_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_expires_at"), "outbox_messages", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="status = 'queued'",
    )
    op.create_index(op.f("ix_outbox_messages_phone"), "outbox_messages", ["phone"], unique=False)
    op.create_index(
        op.f("ix_outbox_messages_provider_message_id"),
        "outbox_messages",
        ["provider_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_question_id"), "outbox_messages", ["question_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_site_id"), "outbox_messages", ["site_id"], unique=False
    )
    op.create_table(
        "push_devices",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("schedules_local_reminders", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("device_token", name=op.f("uq_push_devices_device_token")),
    )
    op.create_table(
        "roster_end_reminders",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("quarter_start", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_roster_end_reminders_site_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("site_id", "quarter_start", name=op.f("pk_roster_end_reminders")),
    )
    op.create_table(
        "roster_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("quarter_start", sa.Date(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("published_by_name", sa.Text(), nullable=True),
        sa.Column("changed_cell_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_roster_versions_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_versions")),
        sa.UniqueConstraint(
            "site_id",
            "quarter_start",
            "number",
            name=op.f("uq_roster_versions_site_id_quarter_start_number"),
        ),
    )
    op.create_index(
        op.f("ix_roster_versions_site_id_quarter_start"),
        "roster_versions",
        ["site_id", "quarter_start"],
        unique=True,
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_socket_connections_site_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_socket_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_site_id"), "socket_connections", ["site_id"], unique=False
    )
    op.create_table(
        "ticket_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_ticket_types_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_types")),
        sa.UniqueConstraint("site_id", "name_key", name=op.f("uq_ticket_types_site_id_name_key")),
    )
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_by_name", sa.Text(), nullable=True),
        sa.Column("recommendation", sa.Text(), nullable=True),
        sa.Column("recommended_by_name", sa.Text(), nullable=True),
        sa.Column("recommendation_note", sa.Text(), nullable=False),
        sa.Column("decided_by_name", sa.Text(), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_absences_date_order")),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_absences_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_absences_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(op.f("ix_absences_member_id"), "absences", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_absences_site_id_end_date"), "absences", ["site_id", "end_date"], unique=False
    )
    op.create_table(
        "attendance_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("shift_type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("send_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("reply_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("answer_source", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_attendance_requests_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_attendance_requests_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["site_id"],
            ["sites.id"],
            name=op.f("fk_attendance_requests_site_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_requests")),
        sa.UniqueConstraint(
            "member_id", "date", name=op.f("uq_attendance_requests_member_id_date")
        ),
    )
    op.create_index(
        op.f("ix_attendance_requests_message_id"),
        "attendance_requests",
        ["message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_requests_reply_due_at"),
        "attendance_requests",
        ["reply_due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_attendance_requests_site_id_date"),
        "attendance_requests",
        ["site_id", "date"],
        unique=False,
    )
    op.create_table(
        "crew_tickets",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_type_id", sa.Uuid(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_crew_tickets_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ticket_type_id"],
            ["ticket_types.id"],
            name=op.f("fk_crew_tickets_ticket_type_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "ticket_type_id", name=op.f("pk_crew_tickets")),
    )
    op.create_index(
        op.f("ix_crew_tickets_ticket_type_id"), "crew_tickets", ["ticket_type_id"], unique=False
    )
    op.create_table(
        "gaps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("shift_type", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("filled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cover_member_id", sa.Uuid(), nullable=True),
        sa.Column("is_member_returning", sa.Boolean(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("offering_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offers_close_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("skipped_member_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_member_id"],
            ["crew_members.id"],
            name=op.f("fk_gaps_cover_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["crew_members.id"], name=op.f("fk_gaps_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_gaps_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gaps")),
        sa.UniqueConstraint("cover_member_id", "date", name=op.f("uq_gaps_cover_member_id_date")),
    )
    op.create_index(op.f("ix_gaps_member_id"), "gaps", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_gaps_member_id_date"),
        "gaps",
        ["member_id", "date"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'filled')"),
    )
    op.create_index(
        op.f("ix_gaps_offering_since"),
        "gaps",
        ["offering_since"],
        unique=False,
        postgresql_where=sa.text("offering_since IS NOT NULL"),
    )
    op.create_index(op.f("ix_gaps_site_id_date"), "gaps", ["site_id", "date"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("issuer_user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issuer_user_id"],
            ["users.id"],
            name=op.f("fk_invitations_issuer_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_invitations_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_invitations")),
    )
    op.create_index(
        op.f("ix_invitations_issuer_user_id"), "invitations", ["issuer_user_id"], unique=False
    )
    op.create_index(op.f("ix_invitations_member_id"), "invitations", ["member_id"], unique=False)
    op.create_table(
        "required_tickets",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_type_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_required_tickets_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["ticket_type_id"],
            ["ticket_types.id"],
            name=op.f("fk_required_tickets_ticket_type_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "ticket_type_id", name=op.f("pk_required_tickets")),
    )
    op.create_index(
        op.f("ix_required_tickets_ticket_type_id"),
        "required_tickets",
        ["ticket_type_id"],
        unique=False,
    )
    op.create_table(
        "roster_overrides",
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("day_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_roster_overrides_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_roster_overrides_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source_id", "date", name=op.f("pk_roster_overrides")),
    )
    op.create_index(
        op.f("ix_roster_overrides_member_id"), "roster_overrides", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_roster_overrides_site_id_date"),
        "roster_overrides",
        ["site_id", "date"],
        unique=False,
    )
    op.create_table(
        "roster_rows",
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("day_codes", sa.Text(), nullable=False),
        sa.Column("anchor_date", sa.Date(), nullable=True),
        sa.Column("cycle_day_codes", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), server_default="", nullable=False),
        sa.Column("role", sa.Text(), server_default="", nullable=False),
        sa.Column("crew_name", sa.Text(), server_default="", nullable=False),
        sa.Column("overridden_day_codes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_roster_rows_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["version_id"],
            ["roster_versions.id"],
            name=op.f("fk_roster_rows_version_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("version_id", "member_id", name=op.f("pk_roster_rows")),
    )
    op.create_index(op.f("ix_roster_rows_member_id"), "roster_rows", ["member_id"], unique=False)
    op.create_table(
        "cover_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gap_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["gap_id"], ["gaps.id"], name=op.f("fk_cover_offers_gap_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["crew_members.id"],
            name=op.f("fk_cover_offers_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_cover_offers_message_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_offers")),
    )
    op.create_index(
        "ix_cover_offers_accepted_gap_id",
        "cover_offers",
        ["gap_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(op.f("ix_cover_offers_gap_id"), "cover_offers", ["gap_id"], unique=False)
    op.create_index(op.f("ix_cover_offers_member_id"), "cover_offers", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_cover_offers_message_id"), "cover_offers", ["message_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_cover_offers_message_id"), table_name="cover_offers")
    op.drop_index(op.f("ix_cover_offers_member_id"), table_name="cover_offers")
    op.drop_index(op.f("ix_cover_offers_gap_id"), table_name="cover_offers")
    op.drop_index(
        "ix_cover_offers_accepted_gap_id",
        table_name="cover_offers",
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.drop_table("cover_offers")
    op.drop_index(op.f("ix_roster_rows_member_id"), table_name="roster_rows")
    op.drop_table("roster_rows")
    op.drop_index(op.f("ix_roster_overrides_site_id_date"), table_name="roster_overrides")
    op.drop_index(op.f("ix_roster_overrides_member_id"), table_name="roster_overrides")
    op.drop_table("roster_overrides")
    op.drop_index(op.f("ix_required_tickets_ticket_type_id"), table_name="required_tickets")
    op.drop_table("required_tickets")
    op.drop_index(op.f("ix_invitations_member_id"), table_name="invitations")
    op.drop_index(op.f("ix_invitations_issuer_user_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_gaps_site_id_date"), table_name="gaps")
    op.drop_index(
        op.f("ix_gaps_offering_since"),
        table_name="gaps",
        postgresql_where=sa.text("offering_since IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_gaps_member_id_date"),
        table_name="gaps",
        postgresql_where=sa.text("status IN ('open', 'filled')"),
    )
    op.drop_index(op.f("ix_gaps_member_id"), table_name="gaps")
    op.drop_table("gaps")
    op.drop_index(op.f("ix_crew_tickets_ticket_type_id"), table_name="crew_tickets")
    op.drop_table("crew_tickets")
    op.drop_index(op.f("ix_attendance_requests_site_id_date"), table_name="attendance_requests")
    op.drop_index(
        op.f("ix_attendance_requests_reply_due_at"),
        table_name="attendance_requests",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_attendance_requests_message_id"), table_name="attendance_requests")
    op.drop_table("attendance_requests")
    op.drop_index(op.f("ix_absences_site_id_end_date"), table_name="absences")
    op.drop_index(op.f("ix_absences_member_id"), table_name="absences")
    op.drop_table("absences")
    op.drop_table("ticket_types")
    op.drop_index(op.f("ix_socket_connections_site_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(
        op.f("ix_roster_versions_site_id_quarter_start"),
        table_name="roster_versions",
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.drop_table("roster_versions")
    op.drop_table("roster_end_reminders")
    op.drop_table("push_devices")
    op.drop_index(op.f("ix_outbox_messages_site_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_question_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_provider_message_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_phone"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        table_name="outbox_messages",
        postgresql_where="status = 'queued'",
    )
    op.drop_index(op.f("ix_outbox_messages_expires_at"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_site_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_next_attempt_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_headcount_minimums_site_id"), table_name="headcount_minimums")
    op.drop_table("headcount_minimums")
    op.drop_index(op.f("ix_crew_members_user_id"), table_name="crew_members")
    op.drop_index(
        op.f("ix_crew_members_site_id_phone"),
        table_name="crew_members",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_crew_members_phone"), table_name="crew_members")
    op.drop_index(op.f("ix_crew_members_parent_id"), table_name="crew_members")
    op.drop_table("crew_members")
    op.drop_table("crew_imports")
    op.drop_index(op.f("ix_audit_events_site_id_at_id"), table_name="audit_events")
    op.drop_index(
        op.f("ix_audit_events_member_ids"), table_name="audit_events", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_audit_events_actor_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_attendance_runs_site_id"), table_name="attendance_runs")
    op.drop_table("attendance_runs")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("ticket_photos")
    op.drop_index(op.f("ix_sites_owner_user_id"), table_name="sites")
    op.drop_table("sites")
    op.drop_table("share_settings")
    op.drop_table("sent_ticket_reminders")
    op.drop_index(op.f("ix_planner_records_kind"), table_name="planner_records")
    op.drop_table("planner_records")
    op.drop_table("plan_subscriptions")
    op.drop_table("capped_mutations")
    op.drop_table("users")
    op.drop_table("sync_epochs")
    op.drop_index(op.f("ix_sign_in_failures_email"), table_name="sign_in_failures")
    op.drop_table("sign_in_failures")
    op.drop_table("sign_in_codes")
    op.drop_table("received_replies")
    op.drop_table("phone_consents")
