import pytest
from django.core.management import CommandError, call_command
from django.test import Client

from accounts.models import Organization, User

pytestmark = pytest.mark.django_db


def run_command(**overrides):
    options = {
        "name": "Larkspur Air",
        "code": "LARKSPUR",
        "admin_username": "admin",
        "admin_name": "Ines Costa",
        "admin_email": "ines@example.com",
    }
    call_command("create_organization", **options | overrides)


def test_creates_an_administrator_without_a_password():
    run_command()

    administrator = User.objects.get(organization__code="LARKSPUR")
    assert administrator.is_staff
    assert not administrator.has_usable_password()


def test_first_administrator_can_publish_but_not_read_reports():
    run_command()

    assert User.objects.get().roles == ["administrator", "publisher", "line_manager"]


def test_first_administrator_is_verified():
    run_command()

    assert User.objects.get().is_operator_verified


def test_prints_a_working_password_link(capsys):
    run_command()

    url = capsys.readouterr().out.split()[-1]
    assert "Choose your password" in Client().get(url, follow=True).text


def test_refuses_a_code_that_differs_only_in_case():
    run_command()

    with pytest.raises(CommandError, match="An organization with this code already exists"):
        run_command(code="larkspur")


def test_invalid_administrator_creates_nothing():
    with pytest.raises(CommandError, match="email: Enter a valid email address"):
        run_command(admin_email="ines")

    assert not Organization.objects.exists()
