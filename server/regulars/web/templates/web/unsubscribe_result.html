{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, introduction %}
{% block title %}Unsubscribed{% endblock %}
{% block content %}
  {{ introduction("check", "You’re unsubscribed", "You’ll no longer get " ~ label ~ " by email. You can switch them back on in your email settings.") }}
  <a class="button" href="{{ url_for('web.account.show_account', _anchor='emails') }}">Email settings</a>
  {{ app_offer("settings", "Open its Settings") }}
{% endblock %}
