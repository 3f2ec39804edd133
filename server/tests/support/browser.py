"""A client for the web pages, which keeps cookies and submits forms as a browser does."""

from urllib.parse import urljoin

from bs4 import BeautifulSoup
from flask.testing import FlaskClient

from regulars.models import User, db
from regulars.services.accounts.sessions import create_session


class Browser(FlaskClient):
    """`response` and `page` are those of the latest navigation. `page` omits aria-hidden parts."""

    def sign_in(self, user):
        with self.application.app_context():
            session_id = create_session(db.session.get_one(User, user.id)).id
            db.session.commit()
        with self.session_transaction() as cookie:
            cookie["session_id"] = session_id

    def fetch_csrf_token(self):
        return self.visit("/sign-in").page.select_one("[name=csrf_token]")["value"]

    def visit(self, url, **options):
        self.response = self.open(url, follow_redirects=True, **options)
        self.page = BeautifulSoup(self.response.text, "html.parser")
        for decoration in self.page.select("[aria-hidden=true]"):
            decoration.extract()
        return self

    @property
    def path(self):
        return self.response.request.path

    @property
    def text(self):
        return " ".join(self.page.body.get_text(" ").split())

    @property
    def heading(self):
        return self.page.h1.get_text()

    def list_controls(self):
        """Return the enabled buttons and the links, by accessible name."""
        return {
            element.get("aria-label") or " ".join(element.get_text(" ").split()): element
            for element in self.page.select("button:not([disabled]), a")
        }

    def press(self, name, **field_values):
        """Follow a link or submit a button's form. A value of None omits the field."""
        control = self.list_controls()[name]
        if control.name == "a":
            return self.visit(urljoin(self.response.request.url, control["href"]))
        form = control.find_parent("form")
        values = {
            field["name"]: field.get("value", "")
            for field in [*form.select("input:not([type=checkbox]), input[checked]"), control]
            if field.has_attr("name")
        } | field_values
        return self.visit(
            urljoin(self.response.request.url, form.get("action", "")),
            method="POST",
            data={name: value for name, value in values.items() if value is not None},
        )
