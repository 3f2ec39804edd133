{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, list_row, notice %}
{% from "web/forms.html" import csrf_field %}
{% block title %}Announcement{% endblock %}
{% block content %}
  <div><p class="overline">{{ access.group.name }}</p><h1>Announcement</h1></div>
  <section class="card soft">
    <p class="multiline" dir="auto">{{ message.text }}</p>
    <p class="caption"><bdi>{{ message.sender.display_name }}</bdi> · {{ message.created_at | format_date(style) }}, {{ message.created_at | format_time(style) }}</p>
  </section>
  {% if not is_pinned %}
    {{ notice("This announcement has been replaced or removed.") }}
    {% if pinned %}<section class="card list">{{ list_row("volume", "Latest announcement", "Read what’s pinned now", url_for(".show_message", message_id=pinned.id)) }}</section>{% endif %}
  {% elif pinned.is_seen %}
    {{ notice("The admins know that you’ve seen this.", "success") }}
  {% else %}
    <form method="post">
      {{ csrf_field() }}
      <button class="button primary large">I’ve seen this</button>
      <p class="caption centered">This tells the admins that <bdi>{{ access.user.display_name }}</bdi> has seen it.</p>
    </form>
  {% endif %}
  {{ app_offer("groups/" ~ access.group.id ~ "?tab=chat", "Open the chat there") }}
{% endblock %}
