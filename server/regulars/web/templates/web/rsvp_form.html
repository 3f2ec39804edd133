{% extends "web/base.html" %}
{% from "web/components.html" import introduction, occurrence_card %}
{% block title %}{{ card.title }}{% endblock %}
{% block head %}
  {% if submits_itself %}<script defer src="{{ url_for('web.static', filename='submit-answer.js') }}"></script>{% endif %}
{% endblock %}
{% block content %}
  {% set identity = "You’re answering as " ~ display_name ~ "." %}
  {% if forfeits_spot and is_read_only %}
    {% set label = "I’m out" %}
    {{ introduction(none, "Can’t make it?", "You can’t answer In again without Premium. " ~ identity) }}
  {% elif forfeits_spot %}
    {% set label = "Give up my spot" %}
    {{ introduction(none, "Give up your spot?", "Others are waiting for it, so you may not get it back. " ~ identity) }}
  {% elif answer == "out" %}
    {% set label = "I’m out" %}
    {{ introduction(none, "Can’t make it?", identity) }}
  {% elif card.is_full and not is_on_roster %}
    {% set label = "Join the waitlist" %}
    {{ introduction(none, "This event is full", "We’ll tell you if you get a spot. " ~ identity) }}
  {% else %}
    {% set label = "I’m in" %}
    {{ introduction(none, "Count you in?", identity) }}
  {% endif %}
  {% call occurrence_card(card) %}
    <form method="post">
      <input type="hidden" name="clientMutationId" value="{{ client_mutation_id }}">
      <button class="button primary large">{{ label }}</button>
    </form>
    {% if not forfeits_spot %}
      <p class="caption centered">Next time, the button in the email is all it takes in this browser.</p>
    {% endif %}
  {% endcall %}
{% endblock %}
