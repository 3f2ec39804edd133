{% from "web/components.html" import avatar, list_row %}

{% macro own_team(lineup, is_completed) %}
  {% if lineup and lineup.is_published %}
    {% set prefix = "Your team was " if is_completed else "You’re in " %}
    {% set title = prefix ~ lineup.my_team_name if lineup.my_team_name else "Teams are out" %}
    <section class="card list">{{ list_row("users", title, "See the teams", "#teams") }}</section>
  {% endif %}
{% endmacro %}

{% macro team_lists(teams, own_id) %}
  {% for team in teams %}
    <div class="list-heading"{{ {"id": "teams" if loop.first else none} | xmlattr }}>
      <h2 class="overline" dir="auto">{{ team.name }}</h2><p class="caption">{{ team.player_count }}</p>
    </div>
    <ul class="card list">
      {% for player in team.positions %}
        <li class="list-row">
          {{ avatar(player.display_name, player.avatar_url) }}
          <span class="grow">
            <span>
              {% if player.guest_number %}Guest (<bdi>{{ player.display_name }}</bdi>)
              {% else %}<bdi>{{ player.display_name }}</bdi>{{ " (you)" if player.user_id == own_id }}{% endif %}
            </span>
          </span>
        </li>
      {% else %}
        <li class="list-row secondary">Nobody yet</li>
      {% endfor %}
    </ul>
  {% endfor %}
{% endmacro %}
