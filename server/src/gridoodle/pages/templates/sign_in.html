{% extends "base.html" %}
{% block title %}Finish signing in{% endblock %}
{% block content %}
<p>Go back to the app on your phone to continue.</p>
{% if app_url %}<a class="button primary" href="{{ app_url }}">Open in Gridoodle</a>{% endif %}
{% endblock %}
