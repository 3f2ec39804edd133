{% from "web/components.html" import avatar, icon %}

{% macro format_guests(count) %}{{ count }} {{ "guest" if count == 1 else "guests" }}{% endmacro %}

{% macro format_total(entries) -%}
  {% set guest_count = entries | sum(attribute="guests") %}
  {{ entries | length }}{% if guest_count %} + {{ format_guests(guest_count) }}{% endif %}
{%- endmacro %}

{% macro entry_list(entries, own_id) %}
  <ul class="card list">
    {% for entry in entries %}
      <li class="list-row">
        {{ avatar(entry.display_name, entry.avatar_url) }}
        <span class="grow">
          <span><bdi>{{ entry.display_name }}</bdi>{{ " (you)" if entry.user_id == own_id }}</span>
          {% if entry.note %}<span class="caption" dir="auto">{{ entry.note }}</span>{% endif %}
          {% if entry.is_automatic %}<span class="caption">{{ "Answered automatically" if entry.answer == "in" else "Away" }}</span>{% endif %}
        </span>
        {% if entry.guests %}<span class="chip">+{{ format_guests(entry.guests) }}</span>{% endif %}
        {% if entry.waitlist_position %}<span class="chip waitlist">#{{ entry.waitlist_position }}</span>{% endif %}
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% macro roster_lists(roster, own_id) %}
  {% set in_entries = roster | selectattr("answer", "eq", "in") | list %}
  {% for title, entries in [
    ("In", in_entries | rejectattr("waitlist_position") | list),
    ("Waitlist", in_entries | selectattr("waitlist_position") | sort(attribute="waitlist_position")),
  ] if entries %}
    <div class="list-heading"><h2 class="overline">{{ title }}</h2><p class="caption">{{ format_total(entries) }}</p></div>
    {{ entry_list(entries, own_id) }}
  {% endfor %}
  {% for title, entries in [
    ("Out", roster | selectattr("answer", "eq", "out") | list),
    ("No reply", roster | rejectattr("answer") | list),
  ] if entries %}
    <details>
      <summary class="list-row"><span class="grow">{{ title }}</span><span class="caption">{{ entries | length }}</span>{{ icon("chevron-right") }}</summary>
      {{ entry_list(entries, own_id) }}
    </details>
  {% endfor %}
{% endmacro %}
