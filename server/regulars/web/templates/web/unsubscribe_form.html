{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Unsubscribe{% endblock %}
{% block content %}
  {{ introduction("mail", "Stop these emails?", "You’ll no longer get " ~ label ~ " by email, from any of your groups. Other notifications stay as they are.") }}
  <form method="post"><button class="button primary">Unsubscribe</button></form>
{% endblock %}
