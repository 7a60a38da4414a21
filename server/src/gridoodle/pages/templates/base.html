<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#000000" />
    <meta property="og:site_name" content="Gridoodle" />
    <meta property="og:title" content="{{ self.title() }}" />
    <meta property="og:description" content="Fill one grid with your friends, then draw all over it." />
    <title>{{ self.title() }} · Gridoodle</title>
    <style>
      * { box-sizing: border-box; }
      body {
        display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 32px 16px;
        background: #000; color: #cfcfd4; font: 17px/1.45 system-ui, sans-serif; text-align: center;
      }
      main { display: grid; gap: 16px; width: 100%; max-width: 380px; }
      svg { justify-self: center; width: 168px; }
      h1, h2, p, ol { margin: 0; }
      h1 { color: #fff; font-size: 28px; line-height: 1.15; text-wrap: balance; }
      h2 { color: #fff; font-size: 17px; }
      a { color: #ff7aae; }
      ol { padding-left: 22px; }
      .wordmark { color: #ff7aae; font: 700 22px ui-serif, Georgia, serif; }
      .card { display: grid; gap: 6px; padding: 16px; border-radius: 16px; background: #1c1c1e; }
      .prose { text-align: left; }
      .code {
        color: #fff; font: 700 32px ui-monospace, monospace; letter-spacing: 0.12em; word-spacing: -0.3em; user-select: all;
      }
      .note { color: #98989f; font-size: 15px; }
      .stores { display: flex; gap: 12px; }
      .button {
        display: grid; flex: 1; place-items: center; min-height: 50px; padding: 0 12px; border-radius: 16px;
        background: #2c2c2e; color: #fff; font-weight: 600; text-decoration: none;
      }
      .button.primary { background: #ff7aae; color: #24060f; }
      .button:active { transform: scale(0.97); }
      @media (max-height: 700px) {
        body { padding: 16px; font-size: 15px; }
        main { gap: 10px; }
        svg { width: 88px; }
        h1 { font-size: 22px; }
        .card { gap: 2px; padding: 10px 16px; }
        .code { font-size: 28px; }
        .note { font-size: 13px; }
        .button { font-size: 17px; }
      }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 200 200" aria-hidden="true" fill="none" stroke-linecap="round" stroke-linejoin="round">
        <g transform="rotate(-5 100 100)">
          <rect x="22" y="18" width="156" height="172" rx="8" fill="#fffdf8" />
          <rect x="32" y="28" width="66" height="66" rx="5" fill="#ff7aae" />
          <rect x="102" y="28" width="66" height="66" rx="5" fill="#64d2ff" />
          <rect x="32" y="98" width="66" height="66" rx="5" fill="#ffd60a" />
          <rect x="102" y="98" width="66" height="66" rx="5" fill="#f6eddf" />
          <g stroke-width="4.5">
            <path d="M65 79C38 62 47 38 65 53 83 37 93 61 65 79Z" stroke="#fff" />
            <path d="m119 75-3-25 12 11 7-15 8 15 11-12-2 26q-16-3-33 0Z" stroke="#fff" />
            <path d="M56 121v5m18-5v5m-25 10q16 19 32 0" stroke="#2b1d17" />
            <path d="M135 120v22m-11-11h22" stroke="#c9b89f" />
            <path d="M70 177q8-7 15 0t15 0 15 0 15 0" stroke="#2b1d17" stroke-width="3" />
          </g>
          <rect x="72" y="7" width="56" height="18" fill="#bf8cff" opacity="0.85" transform="rotate(4 100 16)" />
        </g>
      </svg>
      <p class="wordmark">Gridoodle</p>
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
