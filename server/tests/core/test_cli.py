import json

import pytest
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from twosay import cli

ENVIRONMENT = {
    "TWOSAY_DATABASE_URL": "postgresql:///unused",
    "TWOSAY_TOKEN_SECRET": "test-secret-of-at-least-32-characters",
    "TWOSAY_PUBLIC_URL": "https://twosay.example.com",
    "TWOSAY_SMTP_HOST": "127.0.0.1",
    "TWOSAY_SMTP_SENDER": "hello@example.com",
}


def run_command(*arguments, **variables):
    return CliRunner(env=ENVIRONMENT | variables).invoke(cli.app, arguments)


@pytest.mark.parametrize("variable", ENVIRONMENT)
def test_serve_names_a_missing_setting(variable):
    result = run_command("serve", **{variable: None})

    assert (result.exit_code, result.stderr) == (2, f"{variable}: Field required\n")


def test_serve_refuses_a_short_token_secret():
    result = run_command("serve", TWOSAY_TOKEN_SECRET="short")

    assert result.exit_code == 2
    assert "TWOSAY_TOKEN_SECRET" in result.stderr


def test_serve_refuses_several_workers_without_redis():
    result = run_command("serve", "--workers", "2", TWOSAY_REDIS_URL=None)

    assert result.exit_code == 2
    assert "TWOSAY_REDIS_URL" in result.stderr


def test_serve_names_an_invalid_list_setting():
    result = run_command("serve", TWOSAY_TRUSTED_PROXIES="10.0.0.0/8, nginx")

    assert result.exit_code == 2
    assert result.stderr.startswith("TWOSAY_TRUSTED_PROXIES: ")


@pytest.mark.parametrize(
    ("key_variable", "app_id_variable"),
    [
        ("TWOSAY_APP_STORE_ROOT_CERTIFICATE_PATH", "TWOSAY_IOS_BUNDLE_ID"),
        ("TWOSAY_PLAY_SERVICE_ACCOUNT_PATH", "TWOSAY_ANDROID_PACKAGE_NAME"),
    ],
)
def test_serve_names_the_app_id_that_a_store_key_requires(key_variable, app_id_variable):
    result = run_command("serve", **{key_variable: __file__, app_id_variable: None})

    assert result.exit_code == 2
    assert app_id_variable in result.stderr


@pytest.mark.parametrize("command", ["serve", "import-content", "list-reports"])
def test_command_refuses_an_unmigrated_database(command):
    with create_temporary_database() as database_url:
        result = run_command(command, TWOSAY_DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert "twosay migrate" in result.output


@pytest.mark.parametrize("command", ["serve", "migrate", "import-content"])
def test_command_names_the_cause_of_a_failed_connection(command):
    with create_temporary_database() as dropped_database_url:
        pass

    result = run_command(command, TWOSAY_DATABASE_URL=dropped_database_url)

    assert result.exit_code == 1
    assert "twosay_test_" in result.output


def test_migrate_and_import_content_fill_an_empty_database():
    with create_temporary_database() as database_url:
        run_command("migrate", TWOSAY_DATABASE_URL=database_url)
        result = run_command("import-content", TWOSAY_DATABASE_URL=database_url)

    assert result.stdout.endswith(" added\n")


def test_export_openapi_needs_no_settings(tmp_path):
    output_path = tmp_path / "openapi.json"

    run_command("export-openapi", str(output_path), **dict.fromkeys(ENVIRONMENT))

    document = json.loads(output_path.read_bytes())
    assert document["paths"]["/home"]["get"]["operationId"] == "get_home"
