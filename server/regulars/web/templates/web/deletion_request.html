{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  {{ introduction(none, "Delete your account", "We’ll email you a link to confirm. You don’t need the app or your password.") }}
  {% include "web/deletion_effects.html" %}
  <form method="post">
    <label class="field">
      Email
      <input name="email" inputmode="email" autocapitalize="none" autocomplete="email" value="{{ email }}" required
        {% if error %}aria-invalid="true" aria-describedby="email-error"{% endif %}>
    </label>
    {% if error %}<p id="email-error" class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button primary">Email me the link</button>
  </form>
{% endblock %}
