{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<section class="card prose">
  <h2>In the app</h2>
  <ol>
    <li>Open Gridoodle and sign in.</li>
    <li>Go to Settings.</li>
    <li>Tap Delete account, and confirm.</li>
  </ol>
</section>
{% if settings.support_email %}
<section class="card prose">
  <h2>Without the app</h2>
  <p>
    Write to <a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a> from the Google account that
    you sign in with, and we'll delete it for you.
  </p>
</section>
{% endif %}
<section class="card prose">
  <h2>What is deleted</h2>
  <p>Your profile, photos, doodles, posters and exports. This can't be undone.</p>
  <p>Shared albums stay with your friends, and pass to the member who joined first. Abuse reports are kept.</p>
</section>
{% endblock %}
