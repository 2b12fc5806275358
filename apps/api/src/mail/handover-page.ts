import { formatCode } from '@mohur/contract';

interface HandoverWording {
  language: string;
  title: string;
  button: string;
  instruction: string;
}

const style = `
body { margin: 0; padding: 32px 18px; background: #FCFAF6; color: #050D1E; text-align: center;
  font: 16px/1.5 "Plus Jakarta Sans", system-ui, sans-serif }
header { font-weight: 800; font-size: 20px }
section { max-width: 340px; margin: 18px auto; padding: 24px 18px; background: #FFFFFF;
  border: 1px solid #E8E2D8; border-radius: 22px }
h1 { margin: 0 0 18px; font-size: 22px }
a { display: block; padding: 14px; border-radius: 999px; background: #050D1E; color: #FFFFFF;
  font-weight: 700; text-decoration: none }
p { color: #5B6474 }
code { display: block; padding: 12px 0; border-radius: 14px; background: #F5EFE4; font-size: 20px;
  font-weight: 700; user-select: all }`;

/** The page behind a mailed link. `code` has been checked against the code alphabet, so it holds no markup. */
export function handoverPage(appPath: string, code: string, wordings: HandoverWording[]): string {
  const sections = wordings.map(
    (wording) => `<section lang="${wording.language}">
<h1>${wording.title}</h1>
<a href="mohur://${appPath}?code=${code}">${wording.button}</a>
<p>${wording.instruction}</p>
<code>${formatCode(code)}</code>
</section>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Mohur Business</title>
<style>${style}</style>
<header>Mohur Business</header>
${sections.join('\n')}
</html>`;
}
