{% extends "web/base.html" %}
{% from "web/breaks.html" import break_row %}
{% from "web/components.html" import group_picture, app_offer, icon, list_row %}
{% from "web/forms.html" import csrf_field, name_field %}
{% block title %}Your account{% endblock %}

{% macro state_chip(occurrence) %}
  {% set rsvp = occurrence.my_rsvp %}
  {% if occurrence.status == "cancelled" %}<span class="chip cancelled">Cancelled</span>
  {% elif rsvp and rsvp.waitlist_position %}<span class="chip waitlist">Waitlist #{{ rsvp.waitlist_position }}</span>
  {% elif occurrence.away_scope or (rsvp and rsvp.is_automatic and rsvp.answer == "out") %}<span class="chip out">Away</span>
  {% elif rsvp %}<span class="chip {{ rsvp.answer }}">{{ rsvp.answer | capitalize }}</span>
  {% elif occurrence.can_rsvp %}<span class="chip unanswered">Answer</span>{% endif %}
{% endmacro %}

{% macro occurrence_row(occurrence) %}
  <a class="list-row" href="{{ url_for('web.occurrences.show_occurrence', occurrence_id=occurrence.id) }}">
    <span class="grow">
      {{ occurrence.title }}
      <span class="caption">
        {% set style = build_page_date_style(occurrence.time_zone, user) %}
        {{ occurrence.starts_at | format_date(style) }} · {{ occurrence.starts_at | format_time(style) }}
        {% if accesses | length > 1 %}· {{ occurrence.group_name }}{% endif %}
      </span>
    </span>
    {{ state_chip(occurrence) }}{{ icon("chevron-right") }}
  </a>
{% endmacro %}

{% macro occurrence_list(items) %}
  <div class="card list">
    {% for item in items %}
      {{ occurrence_row(item) if item.starts_at is defined else break_row(item, user, accesses | length > 1) }}
    {% else %}
      {{ list_row("calendar", "Nothing coming up", "New dates appear here once an organiser adds them." if accesses else "Open an organiser’s invite link to join a group.") }}
    {% endfor %}
  </div>
{% endmacro %}

{% block content %}
  {% set visible_count = 4 %}
  <div><h1>Your account</h1><p class="secondary">{{ user.email }}</p></div>

  {% if invitation_links %}
    <section class="card list" aria-label="Invitations">
      {% for group_name, url in invitation_links %}
        {{ list_row("mail", group_name, "You’re invited to join", url) }}
      {% endfor %}
    </section>
  {% endif %}

  {% include "web/message_rows.html" %}

  <h2 class="list-heading overline">Upcoming</h2>
  {{ occurrence_list(upcoming_items[:visible_count]) }}
  {% if upcoming_items[visible_count:] %}
    <details>
      <summary class="list-row"><span class="grow">Later dates</span>{{ icon("chevron-right") }}</summary>
      {{ occurrence_list(upcoming_items[visible_count:]) }}
    </details>
  {% endif %}

  {% if accesses | selectattr("group.has_ledger") | list %}
    <h2 class="list-heading overline">Balances</h2>
    <section class="card list">
      {% for group in accesses | map(attribute="group") if group.has_ledger %}
        {{ list_row("credit-card", owed_by_group_id.get(group.id, 0) | describe_balance(group.currency), group.name, url_for("web.balances.show_balance", group_id=group.id)) }}
      {% endfor %}
    </section>
  {% endif %}

  <h2 id="emails" class="list-heading overline">Email me about</h2>
  <form method="post" action="{{ url_for('.update_email_settings') }}">
    {{ csrf_field() }}
    <div class="card list">
      {% for preference in preferences %}
        {% set label = label_by_type[preference.type] %}
        <label class="list-row">
          <span class="grow">{{ label[0] | upper }}{{ label[1:] }}</span>
          <input class="switch" type="checkbox" role="switch" name="type" value="{{ preference.type }}" {{ "checked" if preference.email }}>
        </label>
      {% endfor %}
    </div>
    <button class="button">Save email settings</button>
  </form>

  {% if accesses %}
    <h2 id="groups" class="list-heading overline">Groups</h2>
    <ul class="card list">
      {% for access in accesses %}
        <li class="list-row">
          {{ group_picture(build_group_picture(access.group)) }}
          <span class="grow">{{ access.group.name }}<span class="caption">{{ access.role | capitalize }}{{ " · Read-only without Premium" if access.is_read_only }}</span></span>
          <a class="button compact" href="{{ url_for('.show_leave_form', group_id=access.group.id) }}" aria-label="Leave {{ access.group.name }}">Leave</a>
        </li>
      {% endfor %}
    </ul>
  {% endif %}

  <h2 class="list-heading overline">Profile and data</h2>
  <form class="card" method="post">
    {{ csrf_field() }}
    {{ name_field(form.get("displayName", user.display_name), errors.displayName) }}
    <button class="button">Save name</button>
  </form>
  <section class="card list">
    {{ list_row("download", "Export my data", "A copy of what we store", url_for(".export_account")) }}
    {{ list_row("trash", "Delete my account", "Asks you first", url_for(".show_deletion_form")) }}
  </section>
  {{ app_offer("", "Sign in there with the same email, and everything comes along") }}
  <form method="post" action="{{ url_for('web.sign_in.sign_out') }}">{{ csrf_field() }}<button class="button">Sign out</button></form>
  <p class="caption centered"><a href="{{ url_for('web.legal.show_terms') }}">Terms</a> · <a href="{{ url_for('web.legal.show_privacy_policy') }}">Privacy policy</a></p>
{% endblock %}
