{% extends "base.html" %}
{% block title %}A friend sent you a photo to doodle on{% endblock %}
{% block content %}
<p>Open it to see what they drew, and add your own.</p>
{% include "open_app.html" %}
{% endblock %}
