<a class="button primary" href="{{ app_url }}">Open in Gridoodle</a>
<p class="note">No app yet? Install Gridoodle, then open this link again.</p>
<div class="stores">
  {% if settings.app_store_url %}<a class="button" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
  {% if settings.play_store_url %}<a class="button" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
</div>
