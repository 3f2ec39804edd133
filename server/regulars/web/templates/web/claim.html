{% extends "web/base.html" %}
{% from "web/components.html" import invitation_card %}
{% from "web/forms.html" import csrf_field, email_field, legal_links, name_field %}
{% block title %}Your place in {{ invitation.group_name }}{% endblock %}
{% block content %}
  {{ invitation_card(invitation, "Your place in") }}
  {% if refusal %}
    {% include "web/group_limit.html" %}
  {% else %}
    <form class="card" method="post">
      {{ csrf_field() }}
      <h2>Are you <bdi>{{ display_name }}</bdi>?</h2>
      <p class="secondary">Your organiser has been answering for you. Take over to answer for yourself and get reminders. Your answers and attendance so far come with you.</p>
      {% if user %}
        <button class="button primary">Yes, that’s me</button>
        <p class="caption centered">They move to your account: {{ user.display_name }}, {{ user.email }}. This can’t be undone.</p>
      {% else %}
        {{ name_field(form.get("displayName", display_name), errors.displayName) }}
        {{ email_field(form.email, errors.email) }}
        <button class="button primary">Email me a link</button>
        <p class="caption centered">Already on Regulars? Use the same email. By continuing you accept {{ legal_links() }}.</p>
      {% endif %}
    </form>
  {% endif %}
{% endblock %}
