{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, introduction, notice %}
{% from "web/forms.html" import csrf_field %}
{% block title %}Leave {{ group.name }}{% endblock %}
{% block content %}
  {% if is_last_admin %}
    {{ introduction("alert", "You can’t leave yet", "No other admin can manage " ~ group.name ~ ". In the app, make someone else an admin or delete the group.") }}
    {{ app_offer("groups/" ~ group.id, "Open this group there") }}
  {% else %}
    {{ introduction(none, "Leave " ~ group.name ~ "?", "Your answers for its coming events are withdrawn and its emails stop. You’ll need an invitation to come back.") }}
    {% if owed_minor %}
      {{ notice(owed_minor | describe_balance(group.currency) ~ ". That stays in the group’s book, where its admins still see it.") }}
    {% endif %}
    <form method="post">{{ csrf_field() }}<button class="button danger">Leave the group</button></form>
  {% endif %}
  <a class="button" href="{{ url_for('.show_account') }}">Stay in the group</a>
{% endblock %}
