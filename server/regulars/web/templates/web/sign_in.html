{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, introduction %}
{% from "web/forms.html" import csrf_field, email_field %}
{% block title %}Sign in{% endblock %}
{% block content %}
  {% set is_account = next_path == url_for("web.account.show_account") %}
  {% set noun = "balance" if next_path.endswith("/balance") else "event" if next_path.startswith("/events/") else "group" %}
  {% if is_account %}
    {{ introduction("log-in", "Sign in", "We’ll email you a link. No app or password needed.") }}
  {% elif user %}
    {{ introduction("alert", "This " ~ noun ~ " isn’t available", "It was removed, or " ~ user.email ~ " isn’t a member. Ask the organiser for an invitation, or sign in with another address.") }}
  {% else %}
    {{ introduction("calendar", "Sign in to see this " ~ noun, ("Only you and the admins" if noun == "balance" else "Only members") ~ " can see it. We’ll email you a link: no app or password needed.") }}
  {% endif %}
  <form class="card" method="post" action="{{ url_for('web.sign_in.request_link') }}">
    {{ csrf_field() }}
    <input type="hidden" name="nextPath" value="{{ next_path }}">
    {{ email_field(form.email, errors.email) }}
    <button class="button primary">Email me a link</button>
    {% if not user %}<p class="caption centered">Not in the group yet? Ask the organiser for an invitation.</p>{% endif %}
  </form>
  {% if next_path.startswith(("/events/", "/groups/")) %}
    {{ app_offer(next_path[1:], "Open this " ~ noun ~ " there") }}
  {% else %}
    {{ app_offer("", "Open it") }}
  {% endif %}
{% endblock %}
