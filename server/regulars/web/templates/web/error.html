{% extends "web/base.html" %}
{% from "web/components.html" import app_button, introduction %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  {{ introduction("alert", heading, message) }}
  {{ app_button("") }}
{% endblock %}
