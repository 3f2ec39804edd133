{% extends "web/base.html" %}
{% from "web/components.html" import introduction, occurrence_card %}
{% block title %}{{ card.title }}{% endblock %}
{% block head %}
  {% if submits_itself %}<script defer src="{{ url_for('web.static', filename='submit-answer.js') }}"></script>{% endif %}
{% endblock %}
{% block content %}
  {{ introduction(none, "Count you in?" if answer == "in" else "Can’t make it?", "You’re answering as " ~ display_name ~ ".") }}
  {{ occurrence_card(card) }}
  <form method="post">
    <input type="hidden" name="clientMutationId" value="{{ client_mutation_id }}">
    <button class="button primary large">{{ "I’m in" if answer == "in" else "I’m out" }}</button>
  </form>
  <p class="caption centered">Next time, the button in the email is all it takes in this browser.</p>
{% endblock %}
