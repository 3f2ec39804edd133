{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% from "web/forms.html" import email_field %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  {{ introduction(none, "Delete your account", "We’ll email you a link to confirm. You don’t need the app or your password.") }}
  {% include "web/deletion_effects.html" %}
  <form class="card" method="post">
    {{ email_field(email, error) }}
    <button class="button primary">Email me the link</button>
  </form>
{% endblock %}
