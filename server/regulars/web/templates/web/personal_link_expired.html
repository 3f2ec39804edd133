{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
  {{ introduction("clock", "This link no longer works", message) }}
  <a class="button primary" href="{{ url_for('web.account.show_account') }}">Already joined? See your events</a>
{% endblock %}
