{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% from "web/forms.html" import csrf_field %}
{% block title %}Delete for good?{% endblock %}
{% block content %}
  {{ introduction("alert", "Delete for good?", "This deletes the Regulars account of " ~ email ~ ". To keep it, close this page.") }}
  {% include "web/deletion_effects.html" %}
  <form method="post">
    {% if user %}{{ csrf_field() }}{% endif %}
    <button class="button danger">Delete my account</button>
  </form>
  {% if user %}<a class="button" href="{{ url_for('web.account.show_account') }}">Keep my account</a>{% endif %}
{% endblock %}
