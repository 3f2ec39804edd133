{% extends "web/base.html" %}
{% from "web/components.html" import introduction, occurrence_card %}
{% from "web/standing_offer.html" import standing_offer %}
{% block title %}Answer saved{% endblock %}
{% block content %}
  {% if rsvp.waitlist_position %}
    {{ introduction("clock", "You’re on the waitlist", "You’re number " ~ rsvp.waitlist_position ~ ". We’ll tell you when you get a spot.") }}
  {% elif rsvp.answer == "in" %}
    {{ introduction("check", "You’re in", "Your answer is saved.") }}
  {% else %}
    {{ introduction("x", "You’re out", "Thanks for letting the group know.") }}
  {% endif %}
  {% if offered_occurrence %}{{ standing_offer(offered_occurrence, is_signed_in=false) }}{% endif %}
  {{ occurrence_card(card) }}
  {% include "web/change_offer.html" %}
{% endblock %}
