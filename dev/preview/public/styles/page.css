:root {
  color-scheme: light dark;
  --preview-background: light-dark(#f5f5f2, #0c0d10);
  --preview-surface: light-dark(#ffffff, #22252c);
  --preview-control: light-dark(#e9e9e4, #343842);
  --preview-text: light-dark(#111317, #f5f6f8);
  --preview-text-secondary: light-dark(#5b616e, #a3a8b3);
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--preview-background);
}

#root {
  display: flex;
}

#root:empty::before {
  content: 'Starting… The first load bundles the app.';
  margin: auto;
  color: var(--preview-text-secondary);
  font: 15px system-ui;
}
