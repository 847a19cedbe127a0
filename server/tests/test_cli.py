import pytest

from app.cli import main
from tests.support.factories import PASSWORD, build_headers, build_registration, log_in

CREATE_PROJECT = ["create-project", "--name", "Ridge fire", "--extent=150,-36,151,-35"]


@pytest.fixture
def run_cli(monkeypatch, capsys, settings, session):
    """Run a command, and return the last line that it printed."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    def run_command(*arguments):
        main(list(arguments))
        return capsys.readouterr().out.splitlines()[-1]

    return run_command


def test_create_project_prints_an_admin_invite(client, run_cli):
    code = run_cli(*CREATE_PROJECT)

    token = client.post("/auth/register", json=build_registration(code)).json()["token"]

    [project] = client.get("/projects", headers=build_headers(token)).json()
    assert (project["name"], project["extent"], project["role"]) == (
        "Ridge fire",
        [150, -36, 151, -35],
        "admin",
    )


def test_first_admin_invite_has_one_use(client, run_cli):
    code = run_cli(*CREATE_PROJECT)

    client.post("/auth/register", json=build_registration(code))

    assert client.get(f"/invites/{code}/check").json()["status"] == "used_up"


def test_create_project_explains_an_inverted_extent(run_cli):
    with pytest.raises(SystemExit, match="south < north"):
        run_cli("create-project", "--name", "Fire", "--extent=150,-35,151,-36")


def test_create_project_explains_a_malformed_extent(run_cli, capsys):
    with pytest.raises(SystemExit):
        run_cli("create-project", "--name", "Fire", "--extent=150,-35")

    assert "expected four numbers" in capsys.readouterr().err


def test_reset_password_prints_the_new_password(client, run_cli, surveyor):
    password = run_cli("reset-password", surveyor.email.upper())

    assert log_in(client, surveyor.email, password).status_code == 200
    assert log_in(client, surveyor.email, PASSWORD).status_code == 401


def test_reset_password_revokes_sessions(client, run_cli, surveyor):
    run_cli("reset-password", surveyor.email)

    assert client.get("/auth/me", headers=surveyor.headers).status_code == 401


def test_reset_password_clears_failed_attempts(client, run_cli, surveyor):
    for _ in range(10):
        log_in(client, surveyor.email, "forgotten")

    password = run_cli("reset-password", surveyor.email)

    assert log_in(client, surveyor.email, password).status_code == 200


def test_reset_password_names_an_unknown_email(run_cli):
    with pytest.raises(SystemExit, match="no user has email=nobody@example"):
        run_cli("reset-password", "nobody@example.com")
