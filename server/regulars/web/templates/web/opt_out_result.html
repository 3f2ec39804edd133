{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}No more invitations{% endblock %}
{% block content %}
  {{ introduction("check", "No more invitations", "We won’t email you another one. If you want to join a group later, ask its organiser for the link.") }}
{% endblock %}
