import pytest


@pytest.mark.parametrize(
    ("path", "expected_heading"), [("/terms", "Terms of use"), ("/privacy", "Privacy policy")]
)
def test_page_needs_no_session(app, path, expected_heading):
    assert f"<h1>{expected_heading}</h1>" in app.test_client().get(path).text


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
def test_page_names_the_operator_from_the_settings(app, settings, path):
    operator = {"operator_name": "Example & Co", "operator_email": "help@example.com"}
    app.extensions["settings"] = settings.model_copy(update=operator)

    page = app.test_client().get(path).text

    assert "Example &amp; Co" in page
    assert "mailto:help@example.com" in page
