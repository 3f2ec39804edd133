{% from "web/forms.html" import csrf_field %}
{% if occurrence.away_scope %}<p><strong>You’re away.</strong> We’ll answer Out for you when it opens.</p>{% endif %}
{% if occurrence.will_answer_in %}<p><strong>You’re always in.</strong> We’ll answer In for you when it opens.</p>{% endif %}
{% if occurrence.away_scope != "period" %}
  <form method="post" action="{{ url_for('web.standing_answers.set_away_for_occurrence', occurrence_id=occurrence.id) }}">
    {{ csrf_field() }}
    {% if occurrence.away_scope %}<button class="button">I can make it after all</button>
    {% else %}<button class="button" name="isAway" value="true">Can’t make it</button>{% endif %}
  </form>
{% endif %}
