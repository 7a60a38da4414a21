{% extends "base.html" %}
{% block title %}This link looks incomplete{% endblock %}
{% block content %}
<p>Part of it may have been cut off. Ask your friend to send it again.</p>
{% endblock %}
