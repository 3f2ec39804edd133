{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, list_row, notice %}
{% from "web/forms.html" import csrf_field, hidden_field, text_field %}
{% block title %}Your balance in {{ group.name }}{% endblock %}

{% macro amount(amount_minor) %}{{ amount_minor | abs | format_amount(group.currency) }}{% endmacro %}

{% macro entry_row(entry) %}
  {% set details = [
    entry.local_occurred_at.date() | format_day(get_local_today(group.time_zone), build_page_date_style(group.time_zone, user)),
    "No-show" if entry.is_no_show,
    entry.guests | format_count("guest") if entry.guests,
    "by " ~ entry.recorded_by_name if entry.recorded_by_name,
    "corrected to " ~ amount(entry.paid_minor) if entry.paid_minor not in (none, -entry.amount_minor),
  ] %}
  <li class="list-row">
    <span class="grow">
      {{ entry.title or entry.kind | capitalize }}
      <span class="caption">{{ details | select | join(" · ") }}</span>
      {% if entry.note %}<span class="caption" dir="auto">{{ entry.note }}</span>{% endif %}
    </span>
    <span class="amount {{ 'credit' if entry.amount_minor < 0 }}">{{ "−" if entry.amount_minor < 0 }}{{ amount(entry.amount_minor) }}</span>
  </li>
{% endmacro %}

{% block content %}
  {% set claim, owed_minor = balance.claim, balance.owed_minor %}
  <section class="card inverse">
    <div>
      <p class="overline">{{ group.name }}</p>
      <h1>{{ owed_minor | describe_balance(group.currency) }}</h1>
      {% if owed_minor < 0 %}<p class="secondary">It counts towards your next events.</p>{% endif %}
    </div>
  </section>
  {% if claim and claim.is_rejected %}
    {{ notice("An admin couldn’t find your payment of " ~ amount(claim.amount_minor) ~ ". Please check with them.") }}
  {% endif %}
  {% if balance.payment_instructions %}
    <section class="card list">{{ list_row("credit-card", "How to pay", balance.payment_instructions | urlize(rel="noreferrer")) }}</section>
  {% elif owed_minor > 0 %}
    <section class="card list">{{ list_row("credit-card", "How to pay", "Ask an admin of the group.") }}</section>
  {% endif %}
  {% if claim and not claim.is_rejected %}
    <form class="card" method="post" action="{{ url_for('.withdraw_claim', group_id=group.id) }}">
      {{ csrf_field() }}
      <div role="status">
        <h2>You said you paid {{ amount(claim.amount_minor) }}</h2>
        <p class="secondary">It comes off your balance when an admin confirms it.</p>
      </div>
      <button class="button">Undo</button>
    </form>
  {% elif balance.can_claim %}
    <form class="card" method="post">
      {{ csrf_field() }}{{ hidden_field("baseOwedMinor", owed_minor) }}
      {{ text_field("amount", "Amount you paid, in " ~ group.currency_code, amount_text, amount_error, inputmode="decimal", autocomplete="off") }}
      <button class="button {{ 'primary' if owed_minor > 0 }}">I’ve paid</button>
      <p class="caption">No money moves here. This tells the admins to look for your payment.</p>
    </form>
  {% endif %}

  <h2 class="list-heading overline">History</h2>
  {% if balance.items %}
    <ul class="card list">{% for entry in balance.items %}{{ entry_row(entry) }}{% endfor %}</ul>
  {% else %}
    <section class="card list">{{ list_row("clock", "Nothing yet", "Your share of an event appears once its attendance is saved.") }}</section>
  {% endif %}
  {% if balance.next_cursor %}
    <a class="button" href="{{ url_for('.show_balance', group_id=group.id, cursor=balance.next_cursor) }}">Earlier entries</a>
  {% endif %}
  {{ app_offer("groups/" ~ group.id ~ "/balance", "Open your balance there") }}
{% endblock %}
