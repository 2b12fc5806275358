const cover = (ground: string, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="660"><rect width="1200" height="660" fill="${ground}"/>${shapes}</svg>`;

const cup = (x: number, y: number, fill: string) => `<g transform="translate(${x} ${y})">
  <path d="M0 0h190v50a95 95 0 0 1-190 0z" fill="${fill}"/>
  <path d="M185 25h18a34 34 0 0 1 0 68h-30M-10 168h210M65-30q-22-22 0-44t0-44M125-30q-22-22 0-44t0-44"
    fill="none" stroke="${fill}" stroke-width="16" stroke-linecap="round"/>
</g>`;

const pakhlava = (x: number, y: number) => `<g transform="translate(${x} ${y})">
  <path d="M0-120l85 120L0 120-85 0z" fill="#E9A94F"/><path d="M0-84l58 84L0 84-58 0z" fill="#C9772E"/>
  <circle r="20" fill="#FBE9C6"/>
</g>`;

export const campaignCovers = {
  twoCups: cover(
    '#2C7A82',
    `<circle cx="900" cy="250" r="330" fill="#3C929A"/>${cup(660, 210, '#FBF1DC')}${cup(930, 210, '#F5C877')}`,
  ),
  afternoon: cover(
    '#E98A55',
    `<circle cx="920" cy="250" r="340" fill="#F0A368"/><circle cx="920" cy="250" r="240" fill="#F6C183"/>
     <circle cx="920" cy="250" r="140" fill="#FFF1CF"/>
     <path d="M0 390q150-50 300 0t300 0 300 0 300 0v270H0z" fill="#1F5C63"/>`,
  ),
  pakhlava: cover(
    '#8C3B3B',
    pakhlava(760, 280) + pakhlava(860, 150) + pakhlava(960, 280) + pakhlava(1060, 150),
  ),
  armudu: cover(
    '#4C7156',
    `<circle cx="600" cy="330" r="290" fill="#62896B"/>
     <path d="M510 130h180c0 90-40 110-40 160s70 90 30 190H520c-40-100 30-140 30-190s-40-70-40-160z" fill="#FBF1DC"/>
     <path d="M532 185h136c-12 45-32 62-32 105 0 55 66 92 34 174H530c-32-82 34-119 34-174 0-43-20-60-32-105z" fill="#B5451F"/>
     <path d="M440 505h320" stroke="#FBF1DC" stroke-width="22" stroke-linecap="round"/>`,
  ),
};
