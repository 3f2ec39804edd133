{% extends "web/base.html" %}
{% from "web/components.html" import invitation_card, notice %}
{% from "web/forms.html" import csrf_field, legal_links, name_field %}
{% block title %}Join {{ invitation.group_name }}{% endblock %}
{% block content %}
  {{ invitation_card(invitation, "You’re invited to") }}
  {% if refusal %}
    {% include "web/group_limit.html" %}
  {% else %}
    <form class="card" method="post">
      {{ csrf_field() }}
      {% if placeholder %}
        <p class="secondary">Your organiser added you as <bdi>{{ placeholder.display_name }}</bdi>. Any answers and attendance so far come with you.</p>
      {% endif %}
      {% if user %}
        <button class="button primary">Join the group</button>
        <p class="caption centered">You’re joining as {{ user.display_name }}, {{ email }}.</p>
      {% elif has_account %}
        <p><strong>{{ email }}</strong> already has an account. <span class="secondary">Sign in, and you come back here to join.</span></p>
        <button class="button primary">Email me a sign-in link</button>
      {% else %}
        {% if visitor %}{{ notice("This signs " ~ visitor.email ~ " out of this browser.") }}{% endif %}
        {{ name_field(form.get("displayName", display_name), errors.displayName) }}
        <button class="button primary">Join the group</button>
        <p class="caption centered">You’re joining with {{ email }}. No app or password needed. By joining you accept {{ legal_links() }}.</p>
      {% endif %}
    </form>
  {% endif %}
{% endblock %}
