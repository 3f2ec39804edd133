{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, list_row, notice %}
{% from "web/forms.html" import csrf_field %}
{% block title %}{{ message.poll.question }}{% endblock %}
{% block content %}
  {% set poll = message.poll %}
  {% set result = poll.result %}
  {% set own_indexes = poll.my_vote.option_indexes if poll.my_vote else [] %}
  {% set can_vote = not (result.is_closed or access.is_read_only) %}
  {% if refusal %}{{ notice("Not saved. " ~ refusal.message, "danger") }}{% endif %}
  <section class="card inverse">
    <div><p class="overline">{{ access.group.name }}</p><h1 dir="auto">{{ poll.question }}</h1></div>
    <p class="secondary">
      <bdi>{{ message.sender.display_name }}</bdi> · {{ result.voter_count }} voted
      {% if result.is_closed %}· closed
      {% elif result.closes_at %}· closes {{ result.closes_at | format_date(style) }}, {{ result.closes_at | format_time(style) }}{% endif %}
    </p>
  </section>
  <h2 id="options" class="list-heading overline">{{ "Result" if result.is_closed else "Pick any" if poll.is_multiple_choice else "Pick one" }}</h2>
  <form method="post">
    {{ csrf_field() }}
    <div class="card list" role="group" aria-labelledby="options">
      {% for label in labels %}
        {% set vote_count = result.vote_counts[loop.index0] %}
        {% set voters = voter_pages[loop.index0].items if voter_pages else [] %}
        <label class="list-row">
          <input class="choice-mark" type="{{ 'checkbox' if poll.is_multiple_choice else 'radio' }}" name="option" value="{{ loop.index0 }}"
            {{ "checked" if loop.index0 in own_indexes }} {{ "disabled" if not can_vote }}>
          <span class="grow spaced">
            <span class="row"><bdi>{{ label }}</bdi><strong class="total">{{ vote_count }}</strong></span>
            <progress max="{{ result.voter_count or 1 }}" value="{{ vote_count }}" aria-hidden="true"></progress>
            {% if voters %}
              <span class="caption">
                {%- for voter in voters %}<bdi>{{ voter.display_name }}</bdi>{{ ", " if not loop.last }}{% endfor -%}
                {% if vote_count > voters | length %} and {{ vote_count - voters | length }} more{% endif -%}
              </span>
            {% endif %}
          </span>
        </label>
      {% endfor %}
    </div>
    {% if can_vote %}
      <button class="button primary">{{ "Change my vote" if own_indexes else "Vote" }}</button>
      {% if own_indexes %}<button class="button" name="withdraw" value="true">Withdraw my vote</button>{% endif %}
      <p class="caption centered">You’re voting as <bdi>{{ access.user.display_name }}</bdi>. The group sees your name.</p>
    {% elif not result.is_closed %}
      {{ notice("This group is read-only without Premium") }}
    {% endif %}
  </form>
  {% if not user %}
    <section class="card list">{{ list_row("users", "See who voted", "Sign in to see the names", url_for(".show_message", message_id=message.id)) }}</section>
  {% endif %}
  {{ app_offer("groups/" ~ access.group.id ~ "?tab=chat", "Open the chat there") }}
{% endblock %}
