@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fef7ed, #0f172a);
  --card: light-dark(#ffffff, #1e293b);
  --raised: light-dark(#f6ecdc, #334155);
  --border: light-dark(#e7d9c2, #3d4b61);
  --text: light-dark(#1c1917, #f1f5f9);
  --muted: light-dark(#655e58, #a3b1c6);
  --accent: light-dark(#b45309, #f97316);
  --on-accent: light-dark(#ffffff, #0f172a);
  --accent-text: light-dark(#9a4508, #fb923c);
  --neutral: light-dark(#3f4a5a, #b6c2d0);
  --blue: light-dark(#1e40af, #7cb6fb);
  --amber: light-dark(#7a3d04, #fbbf24);
  --green: light-dark(#03603f, #34d399);
  --purple: light-dark(#5b21b6, #dcaaff);
  --red: light-dark(#a31515, #ff8f8f);
  --bezel: light-dark(#1c1917, #020617);
}

[data-tone='blue'] {
  --tone: var(--blue);
}
[data-tone='amber'] {
  --tone: var(--amber);
}
[data-tone='green'] {
  --tone: var(--green);
}
[data-tone='purple'] {
  --tone: var(--purple);
}
[data-tone='red'] {
  --tone: var(--red);
}
