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

{% macro app_button(path, label="Open the app", is_primary=true) %}
  <a class="button {{ 'primary' if is_primary }}" href="regulars://{{ path }}">{{ label }}</a>
{% endmacro %}

{% macro occurrence_card(card) %}
  <section class="card inverse">
    <div class="row top">
      <div>
        <p class="overline">{{ card.group_name }}</p>
        <h2>{{ card.title }}</h2>
        <p class="secondary">{{ card.date_label }} · {{ card.time_range_label }}</p>
      </div>
      <p class="date-tile" aria-hidden="true">{{ card.month }}<strong>{{ card.day }}</strong></p>
    </div>
    <div class="row">
      <p class="venue">{{ icon("map-pin") }}{{ card.venue_name }}</p>
      <p class="chip {{ card.status }}">{{ card.status | capitalize }}</p>
    </div>
    {% if card.status != "cancelled" %}
      {% for line in [card.venue_address, card.arrival_notes] if line %}
        <p class="caption multiline" dir="auto">{{ line }}</p>
      {% endfor %}
      {% if card.directions_url %}<p><a href="{{ card.directions_url }}" rel="noreferrer">Get directions</a></p>{% endif %}
    {% endif %}
  </section>
  {% if card.status != "cancelled" %}
    <section class="card">
      <p><strong class="count">{{ card.roster_label }}</strong> <span class="caption">{{ card.roster_hint }}</span></p>
      {% if card.progress_percent is not none %}
        <progress max="100" value="{{ card.progress_percent }}" aria-hidden="true"></progress>
      {% endif %}
      {% if card.note %}<p class="multiline" dir="auto">{{ card.note }}</p>{% endif %}
    </section>
  {% endif %}
{% endmacro %}
