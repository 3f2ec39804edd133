{% extends "web/base.html" %}
{% from "web/components.html" import icon, list_row, notice %}
{% from "web/forms.html" import csrf_field, text_field %}
{% block title %}My usual answer{% endblock %}

{% macro format_occurrences(items) -%}
  {% for item in items %}{% set day = item.local_starts_at.date() %}{{ item.title }}, {{ format_dates(day, day) }}{{ " (waitlist)" if item.waitlist_position }}{{ "; " if not loop.last }}{% endfor %}
{%- endmacro %}

{% macro describe_period(period) -%}
  {% if period.occurrence_title %}Can’t make {{ period.occurrence_title }}
  {% elif period.in_occurrences %}Still in for {{ period.in_occurrences | length }} {{ "event" if period.in_occurrences | length == 1 else "events" }}
  {% elif period.out_count %}Out for {{ period.out_count }} {{ "event" if period.out_count == 1 else "events" }}
  {% else %}Applied when those dates open{% endif %}
  {% if period.is_entered_by_admin %}· Added by an admin, for {{ period.group_name }} only{% endif %}
{%- endmacro %}

{% block content %}
  <div><p class="overline">{{ group.name }}</p><h1>My usual answer</h1></div>
  {% for period in settings.away_periods if period.in_occurrences %}
    <form class="card" method="post" action="{{ url_for('.record_out_answers', group_id=group.id, period_id=period.id) }}">
      {{ csrf_field() }}
      <h2>You’re in while you’re away</h2>
      <p class="secondary">{{ format_occurrences(period.in_occurrences) }}</p>
      <button class="button {{ 'primary' if loop.first }}">Change to Out</button>
    </form>
  {% endfor %}
  {% if settings.is_read_only and settings.items %}
    {{ notice("This group is read-only without Premium, so we can’t answer In for you here. Away dates still work.") }}
  {% endif %}

  {% for item in settings.items %}
    <div class="list-heading"><h2 class="overline">{{ item.title }}</h2><p class="caption">{{ label_by_series_id[item.series_id] }}</p></div>
    <form class="card list" method="post" action="{{ url_for('.set_standing_answer', series_id=item.series_id) }}" aria-label="{{ item.title }}">
      {% for value, label, hint in [
        ("ask", "Ask me", "Each time answers open"),
        ("in", "Always in", "You can still drop out of any date"),
        ("if_needed", "Only if needed", "Ask me when the event is short"),
      ] %}
        <button class="list-row choice" name="answer" value="{{ value }}" aria-pressed="{{ (item.answer == value) | string | lower }}" {{ "disabled" if settings.is_read_only and value != "ask" }}>
          <span class="grow">{{ label }}<span class="caption">{{ hint }}</span></span>
          <span class="choice-mark">{{ icon("check") }}</span>
        </button>
      {% endfor %}
      {{ csrf_field() }}
    </form>
    {% if item.in_occurrences %}
      <p class="caption">{{ "Answered In for you" if item.answer == "in" else "Your answer is still In" }}: {{ format_occurrences(item.in_occurrences) }}</p>
    {% endif %}
  {% endfor %}

  <div class="list-heading"><h2 class="overline">Away</h2><p class="caption">In all your groups</p></div>
  {% if settings.away_periods %}
    <ul class="card list">
      {% for period in settings.away_periods %}
        {% set dates = format_dates(period.start_date, period.end_date) %}
        <li class="list-row">
          <span class="icon-circle small">{{ icon("sun") }}</span>
          <span class="grow">{{ dates }}<span class="caption">{{ describe_period(period) }}</span></span>
          <form method="post" action="{{ url_for('.delete_away_period', group_id=group.id, period_id=period.id) }}">
            {{ csrf_field() }}
            <button class="button icon-only" aria-label="Remove {{ dates }}">{{ icon("x") }}</button>
          </form>
        </li>
      {% endfor %}
    </ul>
  {% endif %}
  <form class="card" method="post" action="{{ url_for('.add_away_period', group_id=group.id) }}">
    {{ csrf_field() }}
    <p class="secondary">We answer Out for you as those dates open, and don’t invite you.</p>
    {{ text_field("startDate", "First day away", request.form.get("startDate", ""), errors.startDate, type="date") }}
    {{ text_field("endDate", "Last day away", request.form.get("endDate", ""), errors.endDate, type="date", min=today) }}
    <button class="button">Add away dates</button>
  </form>
  <section class="card list">{{ list_row("calendar", "Next event", group.name, url_for("web.occurrences.show_group", group_id=group.id)) }}</section>
{% endblock %}
