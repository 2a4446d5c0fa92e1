const STYLE_SHEET = `
  :root { color-scheme: light dark; accent-color: light-dark(#2e6b00, #67e638); }
  body { font: 1.0625rem/1.55 system-ui, sans-serif; max-width: 38rem; margin: 0 auto; padding: 1.5rem; }
  header, a { color: light-dark(#2e6b00, #67e638); font-weight: 600; }
  h1 { line-height: 1.2; }
  h2 { font-size: 1.15rem; margin: 2rem 0 0; }
  label { display: block; margin: 1rem 0; }
  input:not([type=checkbox]), button { box-sizing: border-box; width: 100%; min-height: 3rem;
    padding: 0 0.75rem; font: inherit; border: 1px solid gray; border-radius: 0.75rem; }
  input[type=checkbox] { width: 1.5rem; height: 1.5rem; vertical-align: bottom; }
  button { background: #b3261e; border: 0; color: white; font-weight: 600; cursor: pointer; }
  [role=alert] { border-left: 4px solid light-dark(#b3261e, #f2b8b5); padding: 0.5rem 1rem; }`;

export function escapeHtml(text: string): string {
  return text.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderEmailLink(email: string): string {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Plumtally</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>Plumtally</header>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
  </body>
</html>`;
}
