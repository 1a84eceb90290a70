"""Track deleted accounts and devices without a push token"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deleted_accounts")),
    )
    op.alter_column("push_devices", "device_token", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM push_devices WHERE device_token IS NULL")
    op.alter_column("push_devices", "device_token", nullable=False)
    op.drop_table("deleted_accounts")
