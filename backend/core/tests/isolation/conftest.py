import pytest


@pytest.fixture(autouse=True)
def skip_template_recording(monkeypatch):
    """The test client copies the context of every included template, which no test here reads."""
    monkeypatch.setattr("django.test.client.store_rendered_templates", lambda *args, **kwargs: None)
