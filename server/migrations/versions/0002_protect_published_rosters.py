"""Protect published rosters and add the draft revision sequence"""

from alembic import op

revision = "0002"
down_revision = "0001"

# In both functions, the site's row is already gone during the cascade from its deletion.
PROTECT_VERSIONS = """
CREATE FUNCTION protect_published_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' OR EXISTS (SELECT FROM sites WHERE id = OLD.site_id) THEN
        RAISE restrict_violation USING MESSAGE = format('roster version %s is published', OLD.id);
    END IF;
    RETURN OLD;
END $$;

CREATE TRIGGER protect_published_version BEFORE UPDATE OR DELETE ON roster_versions
FOR EACH ROW WHEN (OLD.status = 'published') EXECUTE FUNCTION protect_published_version();
"""

# Statement triggers check a whole crew with one query.
PROTECT_ROWS = """
CREATE FUNCTION protect_published_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    published_id uuid;
BEGIN
    SELECT roster_versions.id INTO published_id
    FROM roster_versions JOIN sites ON sites.id = site_id
    WHERE status = 'published' AND roster_versions.id IN (SELECT version_id FROM changed_rows);
    IF FOUND THEN
        RAISE restrict_violation
        USING MESSAGE = format('roster version %s is published', published_id);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER protect_on_insert AFTER INSERT ON roster_rows
REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION protect_published_rows();

CREATE TRIGGER protect_on_update_from AFTER UPDATE ON roster_rows
REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION protect_published_rows();

CREATE TRIGGER protect_on_update_to AFTER UPDATE ON roster_rows
REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION protect_published_rows();

CREATE TRIGGER protect_on_delete AFTER DELETE ON roster_rows
REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION protect_published_rows();
"""


def upgrade() -> None:
    op.execute("CREATE SEQUENCE roster_revisions")
    op.execute(PROTECT_VERSIONS)
    op.execute(PROTECT_ROWS)


def downgrade() -> None:
    op.execute("DROP FUNCTION protect_published_rows, protect_published_version CASCADE")
    op.execute("DROP SEQUENCE roster_revisions")
