"""Triggers that publish and protect edits of the question bank"""

from alembic import op

revision = "0002"
down_revision = "0001"

# The key column is null in the rows of custom quizzes, which are not part of the bank.
KEY_COLUMNS = {"traits": "tag", "quizzes": "slug", "questions": "key"}


def upgrade() -> None:
    op.execute("INSERT INTO bank_revision VALUES (gen_random_uuid())")
    op.execute("""
        CREATE FUNCTION replace_bank_revision() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE bank_revision SET revision = gen_random_uuid();
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION refuse_bank_row_removal() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE =
                'A row of ' || TG_TABLE_NAME || ' cannot be deleted or change its ' || TG_ARGV[0]
                || '; set is_retired = true instead';
        END $$
    """)
    for table, key in KEY_COLUMNS.items():
        op.execute(f"""
            CREATE TRIGGER replace_revision AFTER INSERT OR UPDATE ON {table} FOR EACH ROW
            WHEN (NEW.{key} IS NOT NULL) EXECUTE FUNCTION replace_bank_revision()
        """)
        op.execute(f"""
            CREATE TRIGGER refuse_deletion BEFORE DELETE ON {table} FOR EACH ROW
            WHEN (OLD.{key} IS NOT NULL) EXECUTE FUNCTION refuse_bank_row_removal('{key}')
        """)
        op.execute(f"""
            CREATE TRIGGER refuse_key_change BEFORE UPDATE ON {table} FOR EACH ROW
            WHEN (OLD.{key} IS DISTINCT FROM NEW.{key})
            EXECUTE FUNCTION refuse_bank_row_removal('{key}')
        """)
    # An attempt that was played offline names the quiz that each question had at the time.
    op.execute("""
        CREATE TRIGGER refuse_quiz_change BEFORE UPDATE ON questions FOR EACH ROW
        WHEN (OLD.quiz_id <> NEW.quiz_id) EXECUTE FUNCTION refuse_bank_row_removal('quiz_id')
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION replace_bank_revision, refuse_bank_row_removal CASCADE")
    op.execute("DELETE FROM bank_revision")
