{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Check your email{% endblock %}
{% block content %}
  {{ introduction("mail", "Check your email", "If " ~ email ~ " has an account, a link is on its way. It works for " ~ lifetime_minutes ~ " minutes. Nothing is deleted until you confirm.") }}
  <a class="button" href="{{ url_for('.show_request_form') }}">Use another address</a>
{% endblock %}
