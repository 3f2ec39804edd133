{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Delete for good?{% endblock %}
{% block content %}
  {{ introduction("alert", "Delete for good?", "This deletes the Regulars account of " ~ email ~ ". To keep it, close this page.") }}
  {% include "web/deletion_effects.html" %}
  <form method="post">
    <button class="button danger">Delete my account</button>
  </form>
{% endblock %}
