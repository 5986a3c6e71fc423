import { inviteAppLink } from '@driving-tracker/contract';

const WORDS = {
  en: {
    title: 'A friend invited you to Driving Tracker',
    pitch: 'Compare distance, Drive Score and streaks. Routes stay on your phone.',
    open: 'Open the app',
    preview: 'Open in the browser preview',
    help: 'Or choose “Enter code” on the Friends tab. An invite works once, for 7 days.',
  },
  ja: {
    title: 'Driving Tracker への招待が届いています',
    pitch: '走行距離やドライブスコア、連続記録を友だちと比べましょう。ルートは端末の外に出ません。',
    open: 'アプリで開く',
    preview: 'ブラウザ版で開く',
    help: 'アプリでコードを直接入力することもできます。招待は7日間、1回だけ使えます。',
  },
};

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --text: #1a1b2e; --second: #4b5563; --accent: #4f46e5; --line: #e5e7eb }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0a0b14; --text: #e2e8f0; --second: #94a3b8; --accent: #818cf8; --line: #1e2038 }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 'Noto Sans', system-ui, sans-serif }
  main { max-width: 400px; margin: 0 auto; padding: 48px 24px; text-align: center }
  h1 { font-size: min(1.625rem, 40px); line-height: 1.3 }
  p { color: var(--second) }
  code { display: block; margin: 24px 0; padding: 24px 0; border: 1px solid var(--line); border-radius: 12px;
    color: var(--accent); font: 700 36px ui-monospace, monospace; letter-spacing: 4px; user-select: all }
  a { display: block; margin: 8px 0; padding: 12px; border-radius: 8px; color: var(--accent); font-weight: 600 }
  a:first-of-type { background: #4f46e5; color: #fff; text-decoration: none }`;

/** `code` must have passed its schema. The page is the same for any code, so it cannot be used to test guesses. */
export function invitePage(code: string, language: keyof typeof WORDS, hasPreview: boolean): string {
  const words = WORDS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${words.title}</title>
<style>${STYLE}</style>
<main>
  <h1>${words.title}</h1>
  <p>${words.pitch}</p>
  <code>${code}</code>
  <a href="${inviteAppLink(code)}">${words.open}</a>
  ${hasPreview ? `<a href="/app/invite/${code}">${words.preview}</a>` : ''}
  <p>${words.help}</p>
</main>
</html>`;
}
