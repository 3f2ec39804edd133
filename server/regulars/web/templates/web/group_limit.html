<section class="card">
  <h2>The free plan includes one group</h2>
  <p class="secondary">
    You haven’t joined yet, because you’re already in {{ joined_groups | map(attribute="name") | join(", ") }}.
    Leave {{ "it" if joined_groups | length == 1 else "them" }} and open this invitation again, or get Premium in the app to be in as many groups as you like.
  </p>
  <a class="button" href="{{ url_for('web.account.show_account', _anchor='groups') }}">See your groups</a>
</section>
