{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Link expired{% endblock %}
{% block content %}
  {{ introduction("clock", "Link expired", "This link is too old, was replaced by a newer one, or was already used.") }}
  <a class="button primary" href="{{ url_for('.show_request_form') }}">Get a new link</a>
{% endblock %}
