{% extends "web/base.html" %}
{% from "web/components.html" import app_button, introduction, store_links %}
{% block title %}Open the chat{% endblock %}
{% block content %}
  {{ introduction("smartphone", "This chat is in the app", "No app yet? Install Regulars and sign in with the same email. Your groups and answers are already there.") }}
  {{ app_button("groups/" ~ group_id ~ "?tab=chat") }}
  {{ store_links() }}
{% endblock %}
