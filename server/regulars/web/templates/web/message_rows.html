{# The pinned announcements and open polls of `accesses`. Without any, this renders nothing. #}
{% from "web/components.html" import list_row %}
{% macro format_group(group_id) -%}
  {% for access in accesses if accesses | length > 1 and access.group.id == group_id %} · {{ access.group.name }}{% endfor %}
{%- endmacro %}
{% set announcements = list_announcements(accesses) %}
{% set polls = list_open_polls(user, accesses) %}
{% if announcements or polls %}
  <section class="card list" aria-label="Announcements and polls">
    {% for group_id, announcement in announcements.items() %}
      {% set hint = ("Announcement from " if announcement.is_seen else "New announcement from ") ~ announcement.sender_name ~ format_group(group_id) %}
      {{ list_row("volume", announcement.text | truncate(90, end="…"), hint, url_for("web.messages.show_message", message_id=announcement.id)) }}
    {% endfor %}
    {% for poll in polls %}
      {{ list_row("bar-chart", poll.question, "Open poll" ~ format_group(poll.group_id), url_for("web.messages.show_message", message_id=poll.id)) }}
    {% endfor %}
  </section>
{% endif %}
