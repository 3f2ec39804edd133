{% extends "web/base.html" %}
{% from "web/components.html" import introduction, occurrence_header %}
{% from "web/forms.html" import csrf_field, hidden_field %}
{% set heading = "Give up a guest’s spot?" if rsvp_input.answer == "in" else "Give up your place in line?" if rsvp.waitlist_position else "Give up your spot?" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  {% if is_read_only %}
    {{ introduction(none, heading, "You can’t answer In again without Premium.") }}
  {% else %}
    {{ introduction(none, heading, ("Someone is" if waitlist_count == 1 else waitlist_count ~ " others are") ~ " waiting for a spot, so you may not get it back.") }}
  {% endif %}
  {{ occurrence_header(card) }}
  <form method="post">
    {{ csrf_field() }}
    {{ hidden_field("shownDigest", shown_digest) }}
    {{ hidden_field("answer", rsvp_input.answer) }}
    {% if rsvp_input.guests is not none %}{{ hidden_field("guests", rsvp_input.guests) }}{% endif %}
    <button class="button danger" name="isConfirmed" value="true">Give it up</button>
  </form>
  <a class="button" href="{{ request.path }}">Keep it</a>
{% endblock %}
