{% extends "web/base.html" %}
{% from "web/components.html" import app_button, introduction, occurrence_card %}
{% block title %}Answer saved{% endblock %}
{% block content %}
  {% if rsvp.waitlist_position %}
    {{ introduction("clock", "You’re on the waitlist", "You’re number " ~ rsvp.waitlist_position ~ ". We’ll tell you when you get a spot.") }}
  {% elif rsvp.answer == "in" %}
    {{ introduction("check", "You’re in", "Your answer is saved. Add guests or change it in the app.") }}
  {% else %}
    {{ introduction("x", "You’re out", "Thanks for letting the group know. You can change your answer in the app.") }}
  {% endif %}
  {{ occurrence_card(card) }}
  {{ app_button("events/" ~ rsvp.occurrence_id, "Open in the app", is_primary=false) }}
{% endblock %}
