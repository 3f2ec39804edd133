{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Stop invitations{% endblock %}
{% block content %}
  {{ introduction("mail", "Stop invitations?", "No group on Regulars will be able to email you an invitation again, and nobody is told. Emails from groups that you’re in stay as they are.") }}
  <form method="post"><button class="button primary">Stop invitations</button></form>
{% endblock %}
