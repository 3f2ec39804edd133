{% extends "web/base.html" %}
{% from "web/components.html" import app_button, introduction %}
{% block title %}Unsubscribed{% endblock %}
{% block content %}
  {{ introduction("check", "You’re unsubscribed", "You’ll no longer get " ~ label ~ " by email. You can switch them back on in the app’s Settings.") }}
  {{ app_button("settings", "Open Settings", is_primary=false) }}
{% endblock %}
