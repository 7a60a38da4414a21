{% extends "base.html" %}
{% block title %}You're invited to an album{% endblock %}
{% block content %}
<p>Add your photos to the grid, and doodle on them together.</p>
<div class="card">
  <p class="note">Invite code</p>
  <p class="code">{{ invite_code[:4] }} {{ invite_code[4:] }}</p>
</div>
{% include "open_app.html" %}
{% endblock %}
