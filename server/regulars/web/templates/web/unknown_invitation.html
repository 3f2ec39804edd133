{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, introduction %}
{% block title %}Invitation not found{% endblock %}
{% block content %}
  {{ introduction("alert", "This invitation doesn’t work", "The group may have a new code. Ask your organiser to send it again.") }}
  {{ app_offer("join", "Open it and enter a code") }}
{% endblock %}
