{# The pinned announcements and open polls of `accesses`. Without any, this renders nothing. #}
{% from "web/components.html" import list_row %}
{% set announcements = list_announcements(accesses) %}
{% set polls = list_open_polls(user, accesses) %}
{% if announcements or polls %}
  <section class="card list" aria-label="Announcements and polls">
    {% for announcement in announcements %}
      {% set hint = ("Announcement from " if announcement.is_seen else "New announcement from ") ~ announcement.sender_name %}
      {{ list_row("volume", announcement.text | truncate(90, end="…"), hint, url_for("web.messages.show_message", message_id=announcement.id)) }}
    {% endfor %}
    {% for poll in polls %}
      {{ list_row("bar-chart", poll.question, "Open poll", url_for("web.messages.show_message", message_id=poll.id)) }}
    {% endfor %}
  </section>
{% endif %}
