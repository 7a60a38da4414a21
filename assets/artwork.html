<!doctype html>
<!-- The source of assets/images. `npm run generate:artwork` writes each svg with an id to <id>.png. -->
<meta charset="utf-8" />
<style>
  @font-face {
    font-family: Caveat;
    src: url("../node_modules/@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf");
  }
  body {
    margin: 0;
  }
  svg {
    display: block;
  }
  text {
    font: 27px Caveat;
    fill: #2b1d17;
    text-anchor: middle;
  }
  .ink {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
</style>
<svg width="0" height="0">
  <defs>
    <linearGradient id="day" x2="0" y2="1">
      <stop stop-color="#3d9bf0" />
      <stop offset="0.8" stop-color="#c4ecff" />
    </linearGradient>
    <linearGradient id="dusk" x2="0" y2="1">
      <stop stop-color="#5b3fd0" />
      <stop offset="0.38" stop-color="#ff7aae" />
      <stop offset="0.62" stop-color="#ffcf7a" />
    </linearGradient>
    <linearGradient id="sea" x2="0" y2="1">
      <stop stop-color="#2f7fc4" />
      <stop offset="1" stop-color="#17407c" />
    </linearGradient>
    <radialGradient id="lawn" cy="0.45" r="0.75">
      <stop stop-color="#5fc79a" />
      <stop offset="1" stop-color="#1e7a63" />
    </radialGradient>
    <linearGradient id="violet" x2="1" y2="1">
      <stop stop-color="#2d1d6b" />
      <stop offset="1" stop-color="#82308a" />
    </linearGradient>
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dy="5" stdDeviation="7" flood-opacity="0.4" />
    </filter>
    <clipPath id="square"><rect width="200" height="200" /></clipPath>
    <path id="sparkle" d="M0-10Q1.6-1.6 10 0 1.6 1.6 0 10-1.6 1.6-10 0-1.6-1.6 0-10Z" />
    <path id="heart" d="M0 11C-8 5-13 0-12.5-5-12-12-3-13 0-5.5 3-13 12-12.5 12.5-5.5 13 0 7 5.5 0 11Z" />
    <rect id="print" x="-110" y="-110" width="220" height="256" rx="3" fill="#fffdf8" filter="url(#shadow)" />
    <path id="tape" d="M-40-124h80l-3 6 3 6-3 6 3 6h-80l3-6-3-6 3-6Z" opacity="0.85" />
    <g id="cloud">
      <path d="M-20 12C-33 12-32-5-21-5-21-18-3-21 2-11 9-18 22-13 20-3 32-2 31 12 19 12Z" fill="#fff" />
      <g fill="#2b1d17">
        <circle cx="-6" cy="0" r="1.7" />
        <circle cx="6" cy="0" r="1.7" />
      </g>
      <g fill="#ffb3cf">
        <circle cx="-12" cy="4" r="2.6" />
        <circle cx="12" cy="4" r="2.6" />
      </g>
      <path class="ink" d="M-3 4q3 3.5 6 0" stroke="#2b1d17" stroke-width="1.4" />
    </g>
    <g id="mountains" clip-path="url(#square)" transform="translate(-100 -100)">
      <rect width="200" height="200" fill="url(#day)" />
      <path d="M-10 160 38 104l40 46 82-36 50 50v40H-10Z" fill="#8fb2e3" />
      <path d="M28 172 102 76l78 96Z" fill="#5573b8" />
      <path d="m102 76 78 96h-66l-14-40 9-22Z" fill="#425c9e" />
      <path d="m102 76 25 31-12-4-7 10-8-10-10 7-11-4Z" fill="#fff" />
      <path d="M0 160q50-16 105 4t95-8v44H0Z" fill="#4fb37f" />
      <path d="M0 186q60-18 120-2t80-4v20H0Z" fill="#2f9168" />
      <path d="m22 138 11 24h-5l9 18H7l9-18h-5Zm152 2 10 22h-4l8 16h-28l8-16h-4Z" fill="#1c6650" />
      <g class="ink" stroke-width="6.5">
        <path d="M26 82C36 4 160 0 174 80" stroke="#ff7aae" />
        <path d="M33 83C44 14 153 10 167 81" stroke="#ffd60a" />
        <path d="M40 84C52 24 146 20 160 82" stroke="#63e6a0" />
        <path d="M47 85C60 34 139 30 153 83" stroke="#bf8cff" />
      </g>
      <use href="#cloud" transform="translate(36 86) scale(0.9)" />
      <use href="#cloud" transform="translate(164 84) scale(0.9)" />
      <g fill="#fff">
        <use href="#sparkle" transform="translate(22 24) scale(0.9)" />
        <use href="#sparkle" transform="translate(180 22) scale(0.6)" />
      </g>
    </g>
    <g id="sunset" clip-path="url(#square)" transform="translate(-100 -100)">
      <rect width="200" height="200" fill="url(#dusk)" />
      <circle cx="124" cy="110" r="34" fill="#fff3c4" />
      <rect y="124" width="200" height="76" fill="url(#sea)" />
      <path class="ink" d="M98 132h54m-44 9h36m-28 9h18" stroke="#ffdf9e" stroke-width="3" />
      <path d="M46 128V76l27 52Zm-4 0V90l-17 38Z" fill="#fff8ec" />
      <path d="M20 132h58l-10 11H29Z" fill="#2b1d3f" />
      <g class="ink" stroke="#2b1d17" stroke-width="2.6"><path d="M108 101q4-5 8 0m16 0q4-5 8 0m-23 8q7 8 14 0" /></g>
      <path class="ink" d="m124 66-1-13m25 21 8-11m8 32 13-5m-77-16-8-10" stroke="#ffd60a" stroke-width="5" />
      <path class="ink" d="M84 178q9-14 18-2t18 0 18 0 18 0 18 0 12-3" stroke="#fff" stroke-width="4.5" />
      <g fill="#fff">
        <use href="#sparkle" transform="translate(170 26)" />
        <use href="#sparkle" transform="translate(60 30) scale(0.6)" />
      </g>
    </g>
    <g id="dog" clip-path="url(#square)" transform="translate(-100 -100)">
      <rect width="200" height="200" fill="url(#lawn)" />
      <path d="M44 204c2-34 22-54 56-54s54 20 56 54Z" fill="#e39a4c" />
      <path d="M76 204c0-22 8-38 24-38s24 16 24 38Z" fill="#fff1dc" />
      <path d="M62 162q38 22 76 0l5 10q-43 24-86 0Z" fill="#ff6961" />
      <circle cx="100" cy="186" r="7" fill="#ffd60a" />
      <path d="M54 112c0-32 18-50 46-50s46 18 46 50c0 34-20 54-46 54s-46-20-46-54Z" fill="#f4b365" />
      <path
        d="M72 68C48 62 30 92 32 124c1 18 20 20 25 4 5-18 4-40 15-60Zm56 0c24-6 42 24 40 56-1 18-20 20-25 4-5-18-4-40-15-60Z"
        fill="#b96a2c"
      />
      <path d="M94 84q6-10 12 0c1 18 4 26 14 34 14 14 6 44-20 44s-34-30-20-44c10-8 13-16 14-34Z" fill="#fff1dc" />
      <g fill="#2b1d17">
        <circle cx="79" cy="104" r="6" />
        <circle cx="121" cy="104" r="6" />
        <path d="M89 122q11-7 22 0 1 9-11 13-12-4-11-13Z" />
      </g>
      <g fill="#fff">
        <circle cx="81" cy="102" r="2" />
        <circle cx="123" cy="102" r="2" />
      </g>
      <path d="M91 144q9-4 18 0v11c0 13-18 13-18 0Z" fill="#ff7aae" />
      <path class="ink" d="M100 134v4q-8 12-18 1m18-1q8 12 18 1" stroke="#2b1d17" stroke-width="2.6" />
      <path
        class="ink"
        d="m76 58-8-32 19 14 13-25 14 24 19-15-6 33q-25-6-51 1Z"
        stroke="#ffd60a"
        stroke-width="5.5"
        transform="rotate(7 100 40)"
      />
      <g class="ink" stroke="#ff9cc3">
        <use href="#heart" stroke-width="3.4" transform="translate(28 38) rotate(-16) scale(1.2)" />
        <use href="#heart" stroke-width="4.6" transform="translate(178 164) rotate(14) scale(0.8)" />
      </g>
      <g fill="#fff">
        <use href="#sparkle" transform="translate(170 38)" />
        <use href="#sparkle" transform="translate(22 166) scale(0.7)" />
      </g>
    </g>
    <g id="tiles">
      <rect
        x="-212"
        y="-212"
        width="200"
        height="200"
        rx="48"
        transform="rotate(-5 -112 -112)"
        fill="var(--first, #ff7aae)"
      />
      <rect
        x="12"
        y="-212"
        width="200"
        height="200"
        rx="48"
        transform="rotate(3 112 -112)"
        fill="var(--second, #64d2ff)"
      />
      <rect
        x="-212"
        y="12"
        width="200"
        height="200"
        rx="48"
        transform="rotate(2 -112 112)"
        fill="var(--third, #bf8cff)"
      />
      <rect
        x="12"
        y="12"
        width="200"
        height="200"
        rx="48"
        transform="rotate(-5 112 112)"
        fill="var(--fourth, #ffd60a)"
      />
    </g>
    <g id="tile-doodles" class="ink" stroke-width="15">
      <use href="#heart" stroke-width="3.4" transform="translate(-112 -108) rotate(-10) scale(4.4)" />
      <use href="#sparkle" stroke-width="2.7" transform="translate(112 -112) rotate(8) scale(5.6)" />
      <path d="M-174 140c16-56 44-76 46-52s-24 62 0 60 30-66 48-62-2 56 28 44" />
      <path d="M84 80v14m50-18v14m-68 38q50 56 94-8" />
    </g>
    <g id="mark">
      <use href="#tiles" />
      <use href="#tile-doodles" stroke="#24060f" />
    </g>
    <mask
      id="mark-mask"
      maskUnits="userSpaceOnUse"
      x="-512"
      y="-512"
      width="1024"
      height="1024"
      style="--first: #fff; --second: #fff; --third: #fff; --fourth: #fff"
    >
      <use href="#tiles" />
      <use href="#tile-doodles" stroke="#000" />
    </mask>
  </defs>
</svg>

<svg id="icon" width="1024" height="1024" viewBox="-300 -300 600 600">
  <rect x="-300" y="-300" width="600" height="600" fill="#141216" />
  <use href="#mark" />
</svg>
<svg id="logo" width="1024" height="1024" viewBox="-470 -470 940 940"><use href="#mark" /></svg>
<svg id="logo-monochrome" width="512" height="512" viewBox="-470 -470 940 940">
  <rect x="-470" y="-470" width="940" height="940" fill="#fff" mask="url(#mark-mask)" />
</svg>

<svg id="sign-in" width="1170" height="1170" viewBox="0 0 480 480">
  <g transform="translate(130 146) rotate(-9) scale(0.92)">
    <use href="#print" />
    <use href="#mountains" />
    <use href="#tape" fill="#ffd60a" />
    <text x="-60" y="131">the top!</text>
  </g>
  <g transform="translate(352 160) rotate(8) scale(0.9)">
    <use href="#print" />
    <use href="#sunset" />
    <use href="#tape" fill="#64d2ff" />
    <text x="58" y="131">8 pm</text>
  </g>
  <g transform="translate(244 322) rotate(-2) scale(0.96)">
    <use href="#print" />
    <use href="#dog" />
    <use href="#tape" fill="#ff7aae" />
    <text y="131">good boy</text>
  </g>
  <use href="#sparkle" fill="#ffd60a" transform="translate(410 372) scale(1.6)" />
  <use href="#sparkle" fill="#bf8cff" transform="translate(440 338) scale(0.8)" />
  <use
    href="#heart"
    class="ink"
    stroke="#ff7aae"
    stroke-width="3"
    transform="translate(72 372) rotate(-14) scale(1.5)"
  />
</svg>

<svg id="premium" width="1080" height="540" viewBox="0 0 640 320">
  <rect width="640" height="320" fill="url(#violet)" />
  <g transform="translate(172 152) rotate(-8) scale(0.96)">
    <use href="#print" />
    <use href="#mountains" />
    <use href="#tape" fill="#ffd60a" />
  </g>
  <g transform="translate(468 152) rotate(7) scale(0.96)">
    <use href="#print" />
    <use href="#dog" />
    <use href="#tape" fill="#64d2ff" />
  </g>
  <use href="#sparkle" fill="#ffe58a" transform="translate(320 96) scale(2.6)" />
  <use href="#sparkle" fill="#fff" transform="translate(322 224) scale(1.3)" />
</svg>

<svg id="empty-albums" width="540" height="540" viewBox="-230 -230 460 460" style="--second: #242227; --third: #242227">
  <use href="#tiles" />
  <g class="ink" stroke-width="13" stroke="#24060f">
    <use href="#heart" stroke-width="3.2" transform="translate(-112 -108) rotate(-10) scale(4)" />
    <path d="M84 80v14m50-18v14m-68 38q50 56 94-8" />
  </g>
  <path class="ink" d="M88-112h48m-24-24v48M-136 112h48m-24-24v48" stroke="#98989f" stroke-width="7" />
</svg>
