{% extends "web/landing.html" %}
{% from "web/components.html" import app_button, introduction %}
{% block title %}Sign in{% endblock %}
{% block destination %}
  {{ introduction("log-in", "Finish signing in", "Open this page on the phone that has Regulars, and the app takes it from here.") }}
  {{ app_button("sign-in-link/" ~ token | urlencode) }}
{% endblock %}
