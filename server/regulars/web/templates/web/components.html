{# The icons are from Feather (MIT licence). #}
{% macro icon(name) %}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    {% if name == "check" %}<path d="M20 6 9 17l-5-5"/>
    {% elif name == "x" %}<path d="M18 6 6 18M6 6l12 12"/>
    {% elif name == "clock" %}<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
    {% elif name == "alert" %}<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
    {% elif name == "mail" %}<rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 6-10 7L2 6"/>
    {% elif name == "calendar" %}<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M16 2v4M8 2v4M3 10h18"/>
    {% elif name == "log-in" %}<path d="M15 3h4a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-4M10 17l5-5-5-5M15 12H3"/>
    {% elif name == "map-pin" %}<path d="M21 10c0 7-9 13-9 13s-9-6-9-13a9 9 0 0 1 18 0z"/><circle cx="12" cy="10" r="3"/>
    {% elif name == "repeat" %}<path d="m17 1 4 4-4 4M3 11V9a4 4 0 0 1 4-4h14M7 23l-4-4 4-4M21 13v2a4 4 0 0 1-4 4H3"/>
    {% elif name == "users" %}<circle cx="9" cy="7" r="4"/><path d="M17 21v-2a4 4 0 0 0-4-4H5a4 4 0 0 0-4 4v2M23 21v-2a4 4 0 0 0-3-3.87M16 3.13a4 4 0 0 1 0 7.75"/>
    {% elif name == "smartphone" %}<rect x="5" y="2" width="14" height="20" rx="2"/><path d="M12 18h.01"/>
    {% elif name == "navigation" %}<path d="m3 11 19-9-9 19-2-8z"/>
    {% elif name == "credit-card" %}<rect x="1" y="4" width="22" height="16" rx="2"/><path d="M1 10h22"/>
    {% elif name == "volume" %}<path d="M11 5 6 9H2v6h4l5 4zM19.07 4.93a10 10 0 0 1 0 14.14M15.54 8.46a5 5 0 0 1 0 7.07"/>
    {% elif name == "bar-chart" %}<path d="M18 20V10M12 20V4M6 20v-6"/>
    {% elif name == "download" %}<path d="M21 15v4a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-4M7 10l5 5 5-5M12 15V3"/>
    {% elif name == "trash" %}<path d="M3 6h18M19 6v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V6m3 0V4a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v2"/>
    {% elif name == "chevron-right" %}<path d="m9 18 6-6-6-6"/>
    {% elif name == "sun" %}<circle cx="12" cy="12" r="5"/><path d="M12 1v2M12 21v2M4.22 4.22l1.42 1.42M18.36 18.36l1.42 1.42M1 12h2M21 12h2M4.22 19.78l1.42-1.42M18.36 5.64l1.42-1.42"/>
    {% elif name == "plus" %}<path d="M12 5v14M5 12h14"/>
    {% elif name == "minus" %}<path d="M5 12h14"/>
    {% endif %}
  </svg>
{% endmacro %}

{% macro introduction(icon_name, heading, text) %}
  <div class="introduction">
    {% if icon_name %}<span class="icon-circle">{{ icon(icon_name) }}</span>{% endif %}
    <h1>{{ heading }}</h1>
    <p class="secondary">{{ text }}</p>
  </div>
{% endmacro %}

{% macro notice(text, tone="warning") %}
  <p class="notice {{ tone }}" role="{{ 'status' if tone == 'success' else 'alert' }}">{{ icon("check" if tone == "success" else "alert") }}<span>{{ text }}</span></p>
{% endmacro %}

{% macro avatar(person_name, url) %}
  {% if url %}<img class="avatar" src="{{ url }}" alt="" loading="lazy">
  {% else %}<span class="avatar" aria-hidden="true">{{ person_name | format_initials }}</span>{% endif %}
{% endmacro %}

{% macro group_picture(picture, size="") %}
  <span class="group-picture {{ size }}" aria-hidden="true">{% if picture.photo %}<img src="{{ picture.photo.url }}" alt="">{% else %}{{ picture.emoji }}{% endif %}</span>
{% endmacro %}

{# A row of a "card list". Without `url` it only informs. #}
{% macro list_row(icon_name, title, hint, url=none) %}
  <{{ "a" if url else "div" }} class="list-row"{{ {"href": url} | xmlattr }}>
    <span class="icon-circle small">{{ icon(icon_name) }}</span>
    <span class="grow">{{ title }}<span class="caption multiline" dir="auto">{{ hint }}</span></span>
    {% if url %}{{ icon("chevron-right") }}{% endif %}
  </{{ "a" if url else "div" }}>
{% endmacro %}

{% macro app_button(path, label="Open the app", is_primary=true) %}
  <a class="button {{ 'primary' if is_primary }}" href="regulars://{{ path }}">{{ label }}</a>
{% endmacro %}

{% macro store_links() %}
  {% if get_store_urls() %}
    <div class="stores">
      {% for name, url in get_store_urls().items() %}<a class="button" href="{{ url }}">{{ name }}</a>{% endfor %}
    </div>
  {% endif %}
{% endmacro %}

{% macro app_offer(path, hint) %}
  <section class="card list">{{ list_row("smartphone", "Have the app?", hint, "regulars://" ~ path) }}</section>
  {{ store_links() }}
{% endmacro %}

{% macro invitation_card(invitation, overline) %}
  <section class="card inverse">
    {{ group_picture(invitation.picture, "large") }}
    <div>
      <p class="overline">{{ overline }}</p>
      <h1>{{ invitation.group_name }}</h1>
    </div>
    {% if invitation.description %}<p class="multiline" dir="auto">{{ invitation.description }}</p>{% endif %}
    <div class="facts secondary">
      {% for label in invitation.schedule_labels %}<p>{{ icon("repeat") }}{{ label }}</p>{% endfor %}
      <p>{{ icon("users") }}{{ invitation.member_count }} {{ "member" if invitation.member_count == 1 else "members" }}</p>
    </div>
  </section>
{% endmacro %}

{% macro occurrence_header(card, heading_tag="h2") %}
  <section class="card inverse">
    <div class="row top">
      <div>
        <p class="overline">{{ card.group_name }}</p>
        <{{ heading_tag }}>{{ card.title }}</{{ heading_tag }}>
      </div>
      <p class="date-tile{{ ' inactive' if card.status in ('cancelled', 'completed') }}" aria-hidden="true">{{ card.month }}<strong>{{ card.day }}</strong></p>
    </div>
    <p class="secondary schedule">{{ card.date_label }} · {{ card.time_range_label }}</p>
    <div class="row">
      <p class="venue">{{ icon("map-pin") }}{{ card.venue_name }}</p>
      {% if card.is_not_held %}<p class="chip completed">Not held</p>
      {% else %}<p class="chip {{ card.status }}">{% if card.status == "confirmed" %}{{ icon("check") }}{% endif %}{{ card.status | capitalize }}</p>{% endif %}
    </div>
    {% if card.note and card.status != "cancelled" %}<p class="multiline" dir="auto">{{ card.note }}</p>{% endif %}
  </section>
{% endmacro %}

{% macro roster_count(card) %}
  <p><strong class="count">{{ card.roster_label }}</strong> <span class="caption">{{ card.roster_hint }}</span></p>
  {% set max_segment_count = 16 %}
  {% if 0 < card.threshold <= max_segment_count %}
    <div class="segments" aria-hidden="true">
      {% for index in range(card.threshold) %}<span class="{{ 'filled' if index < card.roster_count }}"></span>{% endfor %}
    </div>
  {% elif card.progress_percent is not none %}
    <progress max="100" value="{{ card.progress_percent }}" aria-hidden="true"></progress>
  {% endif %}
{% endmacro %}

{% macro occurrence_details(card) %}
  {% set hint = [card.venue_address, card.arrival_notes] | select | join("\n") %}
  {% if card.status != "cancelled" and (card.directions_url or hint or card.price or card.decision_label) %}
    <section class="card list">
      {% if card.decision_label %}{{ list_row("clock", "Decides " ~ card.decision_label, "Cancelled then if it’s still short", none) }}{% endif %}
      {% if card.directions_url or hint %}{{ list_row("navigation", "Directions" if card.directions_url else "Getting there", hint or card.venue_name, card.directions_url) }}{% endif %}
      {% if card.price %}{{ list_row("credit-card", card.price.title, card.price.hint, url_for("web.balances.show_balance", group_id=card.group_id)) }}{% endif %}
    </section>
  {% endif %}
{% endmacro %}

{# The caller's content, such as a form, follows the count. #}
{% macro occurrence_card(card) %}
  {{ occurrence_header(card) }}
  {% if card.status != "cancelled" %}
    <section class="card">{{ roster_count(card) }}{{ caller() if caller }}</section>
  {% endif %}
  {{ occurrence_details(card) }}
{% endmacro %}
