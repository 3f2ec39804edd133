{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, introduction %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  {{ introduction("alert", heading, message) }}
  <a class="button primary" href="{{ url_for('web.account.show_account') }}">Go to your events</a>
  {{ app_offer("", "Open it") }}
{% endblock %}
