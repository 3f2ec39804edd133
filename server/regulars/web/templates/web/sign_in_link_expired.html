{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Link expired{% endblock %}
{% block content %}
  {{ introduction("clock", "Link expired", "This link is too old or was already used. " ~ ("You’re signed in as " ~ user.email ~ "." if user else "If you haven’t joined yet, open your invitation again.")) }}
  <a class="button primary" href="{{ url_for('web.account.show_account') }}">{{ "Go to your events" if user else "Get a new sign-in link" }}</a>
{% endblock %}
