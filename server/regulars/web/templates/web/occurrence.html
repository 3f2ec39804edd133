{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, list_row, notice, occurrence_details, occurrence_header, roster_count %}
{% from "web/breaks.html" import break_dates %}
{% from "web/roster.html" import roster_lists %}
{% from "web/standing_offer.html" import standing_offer %}
{% from "web/teams.html" import own_team, team_lists %}
{% block title %}{{ card.title }}, {{ card.date_label }}{% endblock %}
{% block content %}
  {% if refusal %}{{ notice("Not saved. " ~ refusal.field_errors.get("answer", refusal.message), "danger") }}{% endif %}
  {{ occurrence_header(card, "h1") }}
  {% if card.status == "cancelled" %}
    <section class="card">
      <h2>This event is cancelled</h2>
      {% if occurrence.cancel_reason %}<p class="secondary multiline" dir="auto">{{ occurrence.cancel_reason }}</p>{% endif %}
      {% if break_view %}<p class="caption">{{ break_dates(break_view, user) }}</p>{% endif %}
    </section>
  {% elif card.is_not_held %}
    <section class="card">
      <h2>This event wasn’t held</h2>
      <p class="secondary">It doesn’t count towards anyone’s attendance.</p>
    </section>
  {% elif card.status == "scheduled" %}
    <section class="card">
      <h2>Not open yet</h2>
      {% set style = build_page_date_style(occurrence.time_zone, user) %}
      <p class="secondary">RSVP opens {{ occurrence.rsvp_opens_at | format_date(style) }} at {{ occurrence.rsvp_opens_at | format_time(style) }}.</p>
      {% include "web/away_form.html" %}
    </section>
  {% else %}
    <section class="card">
      {{ roster_count(card) }}
      {% include "web/answer_form.html" %}
    </section>
  {% endif %}
  {% if "offer" in request.args and occurrence.series_id %}{{ standing_offer(occurrence, is_signed_in=true) }}{% endif %}
  {% if occurrence.my_attendance %}
    {% set share_minor = occurrence.my_attendance.share_minor %}
    <section class="card">
      <h2>{{ "You were marked as there" if occurrence.my_attendance.attended else "You were marked as a no-show" }}</h2>
      {% if card.price %}<p class="secondary">{{ "Your share is " ~ share_minor | format_amount(occurrence.currency) if share_minor else "You weren’t charged" }}</p>{% endif %}
    </section>
  {% endif %}
  {{ occurrence_details(card) }}
  {% with accesses = [access] %}{% include "web/message_rows.html" %}{% endwith %}
  {{ own_team(occurrence.lineup, card.status == "completed") }}
  {{ team_lists(teams, user.id) }}
  {% if card.status not in ("cancelled", "scheduled") %}{{ roster_lists(occurrence.roster, user.id) }}{% endif %}
  <h2 class="list-heading overline">More</h2>
  <section class="card list">
    {{ list_row("sun", "Away or always in?", "Answer once, not every time", url_for("web.standing_answers.show_settings", group_id=occurrence.group_id)) }}
    {{ list_row("calendar", "Other dates", "And your email settings", url_for("web.account.show_account")) }}
  </section>
  {{ app_offer("events/" ~ occurrence.id, "Open this event there") }}
{% endblock %}
