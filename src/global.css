@import "tailwindcss";
@import "uniwind";

@theme {
  --color-background: #000000;
  --color-card: #1c1c1e;
  --color-raised: #2c2c2e;
  --color-border: #3a3a3c;
  --color-foreground: #ffffff;
  --color-secondary: #cfcfd4;
  --color-muted: #98989f;
  --color-primary: #ff7aae;
  --color-on-primary: #24060f;
  --color-premium: #bf8cff;
  --color-warning: #ffb340;
  --color-destructive: #ff6961;
  --color-success: #63e6a0;
  --color-info: #64d2ff;
  --color-highlight: #ffd60a;
  --color-paper: #f6eddf;
  --color-print: #fffdf8;
  --color-paper-ink: #2b1d17;

  --text-large-title: 34px;
  --text-title: 28px;
  --text-heading: 22px;
  --text-body: 17px;
  --text-detail: 15px;
  --text-caption: 13px;

  --font-display: "Fraunces";
}
