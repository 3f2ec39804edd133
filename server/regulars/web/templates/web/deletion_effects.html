<section class="card">
  <p><strong>Your data is erased.</strong> <span class="secondary">Your profile, answers, attendance, messages and photos go at once and can’t be brought back. Shares and payments stay in a group’s book without your name. If a message of yours was reported, we keep a copy for a time, as the <a href="{{ url_for('web.legal.show_privacy_policy') }}">privacy policy</a> explains.</span></p>
  <p><strong>You leave every group.</strong> <span class="secondary">Where you’re the only admin, a long-standing member takes over. A group with nobody left, or only name-only members, is deleted.</span></p>
  <p><strong>A subscription keeps renewing.</strong> <span class="secondary">If you pay for Premium, cancel it in your store account.</span></p>
</section>
