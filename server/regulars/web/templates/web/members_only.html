{% extends "web/landing.html" %}
{% from "web/components.html" import app_button, introduction %}
{% block title %}Open the {{ noun }}{% endblock %}
{% block destination %}
  {{ introduction("calendar" if noun == "event" else "log-in", "This " ~ noun ~ " is in the app", "Only members can see it. If you’re not in the group yet, ask the organiser for an invitation.") }}
  {{ app_button(path) }}
{% endblock %}
