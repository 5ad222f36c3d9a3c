/** Wraps `bodyHtml`, which the caller has escaped, in the plain page that the stand-ins share. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title><link rel="icon" href="data:,">
<style>body{font-family:sans-serif;max-width:40rem;margin:auto;padding:1rem;overflow-wrap:anywhere}
pre{white-space:pre-wrap}button,input{font:inherit;padding:.6rem}form{margin:.5rem 0}</style>
<h1>${title}</h1>${bodyHtml}</html>`;
}
