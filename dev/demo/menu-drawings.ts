const porcelain = '#FFFDF8';
const rim = '#EDE4D3';

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const around = (count: number, shape: string) =>
  repeat(count, (index) => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`);

const dot = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const stroke = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

const leaf = (x: number, y: number, angle: number) =>
  `<path d="M0 0Q7-6 14 0Q7 6 0 0" fill="#4F8A4B" transform="translate(${x} ${y}) rotate(${angle})"/>`;

const plate = `<circle cx="2" cy="3" r="41" opacity=".14"/>${dot(0, 0, 41, porcelain)}<circle r="34" fill="none" stroke="${rim}"/>`;

const saucer = `<ellipse cy="36" rx="36" ry="7" opacity=".14"/><ellipse cy="33" rx="35" ry="7" fill="${porcelain}"/>`;

/** Drawings are made around the origin of a square 100 units wide. */
export const onTable = (color: string, drawing: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${color}"/>${drawing}
  </svg>`;

export const foams = {
  heart: shape('M0 15C-24-2-12-19 0-7C12-19 24-2 0 15', porcelain),
  fern:
    repeat(5, (row) =>
      stroke(
        `M${row * 2.6 - 15} ${6 - row * 5}Q0 ${22 - row * 7.4} ${15 - row * 2.6} ${6 - row * 5}`,
        porcelain,
        3,
      ),
    ) + stroke('M0-17V18', porcelain, 1.4),
  crema: stroke('M-12 4A12 12 0 1 1 6 11A8 8 0 1 1 4-4', '#E0AE6E', 3),
  shine: stroke('M-15-6A16 16 0 0 1-4-16', '#8A6248', 2.5),
};

export const cup = (drink: string, foam: string, scale = 1) => `${plate}<g transform="scale(${scale})">
  <circle cx="2" cy="3" r="29" opacity=".13"/>
  <rect x="22" y="-5" width="22" height="10" rx="5" fill="${porcelain}" stroke="${rim}" transform="rotate(30)"/>
  <circle r="29" fill="${porcelain}" stroke="${rim}"/>${dot(0, 0, 24.5, '#7A4521')}${dot(0, 0, 23, drink)}${foam}</g>`;

const iceCube = (x: number, y: number, angle: number) =>
  `<rect width="11" height="11" rx="2.5" fill="#fff" opacity=".45" transform="translate(${x} ${y}) rotate(${angle})"/>`;

export const tumbler = (
  top: string,
  bottom: string,
  garnish = '',
) => `<ellipse cy="39" rx="24" ry="4" opacity=".14"/>
  ${stroke('M3 20L11-36L22-41', '#16233D', 3)}
  <path d="M-22-28H22L17 35Q17 39 13 39H-13Q-17 39-17 35Z" fill="#fff" opacity=".6"/>
  ${shape('M-19-20H19L15 34H-15Z', top)}${shape('M-17 4Q-8-2 0 4T17 3L15 34H-15Z', bottom)}
  ${iceCube(-13, -18, 12)}${iceCube(2, -12, -14)}${iceCube(-6, -1, 24)}${garnish}`;

export const lemonAndHerb = `<g transform="translate(-21 -27)">${dot(0, 0, 11, '#F2C94C')}${dot(0, 0, 9, '#FCEFB4')}
  ${around(6, stroke('M0 1V8', '#F2C94C', 1))}</g>${leaf(-4, -24, -70)}${leaf(-4, -24, -20)}`;

export const armudu = (tea: string) => `${saucer}
  <path d="M-16-24H16C14-8 8-5 9 2C10 9 18 13 17 22Q16 33 0 33T-17 22C-18 13-10 9-9 2C-8-5-14-8-16-24" fill="#fff" opacity=".7"/>
  ${shape('M-12.5-17H12.5C10-7 6-5 7 2C8 10 16 14 15 22Q14 30 0 30T-15 22C-16 14-8 10-7 2C-6-5-10-7-12.5-17', tea)}
  ${stroke('M-16-24H16', '#D7A35D', 2)}${stroke('M-9 15Q-12 20-9 25', '#FFFFFF88', 2)}
  ${stroke('M-5-30q-4-4 0-7t0-7M5-30q-4-4 0-7t0-7', '#FFFFFFAA', 2)}${leaf(19, 32, -25)}`;

export const pakhlava = `${plate}${around(
  6,
  `${shape('M0-2L9-17L0-32L-9-17Z', '#A9561F')}${shape('M0-5L7-17L0-29L-7-17Z', '#D4873A')}${dot(0, -17, 2.8, '#F6DFB2')}`,
)}`;

export const shekerbura = `${plate}<g transform="rotate(-20)">${shape('M-30 12A30 30 0 0 1 30 12Q0 20-30 12', '#EBCB94')}
  ${repeat(4, (row) => stroke(`M${row * 3 - 21} ${9 - row * 6}${repeat(7 - row, () => 'l3-3l3 3')}`, '#C79A58', 1.2))}</g>`;

const croissantFold = (angle: number, width: number, height: number, fill: string) =>
  repeat(
    2,
    (side) =>
      `<ellipse cy="-24" rx="${width}" ry="${height}" fill="${fill}" stroke="#A8611F" transform="translate(0 17) rotate(${side ? angle : -angle})"/>`,
  );

export const croissant = `${plate}${croissantFold(78, 8, 5, '#C47A2C')}${croissantFold(54, 8, 9.5, '#D38C38')}
  ${croissantFold(28, 9, 13, '#DF9F48')}${croissantFold(0, 10, 16, '#EAB25C')}`;

export const cakeSlice = (sponge: string, cream: string, topping: string) => `${saucer}
  ${repeat(7, (layer) => shape(`M-29 ${layer * 5 - 2}L29 ${layer * 5 - 6}v5.2L-29 ${layer * 5 + 3.2}Z`, layer % 2 ? cream : sponge))}
  ${shape('M-29-2L12-24Q26-18 29-6Z', topping)}${dot(11, -17, 5, '#B3263A')}${leaf(12, -21, -50)}`;

const pomegranateSeeds = repeat(5, (seed) => dot(seed * 5 - 10, 26 + (seed % 2) * 3, 1.9, '#B3263A'));

const qutabHalf = (y: number) => `<g transform="translate(0 ${y}) rotate(-12)">
  <path d="M-28 0A28 26 0 0 1 28 0Z" fill="#F0D9A6" stroke="#D2AE6A"/>${stroke('M-25 0H25', '#5E8F4A', 2)}
  ${repeat(6, (spot) => dot(spot * 7 - 17, -7 - ((spot * 5) % 12), 1.6 + (spot % 2), '#B9803C'))}</g>`;

export const qutab = `${plate}${qutabHalf(0)}${qutabHalf(15)}${pomegranateSeeds}`;

export const eggsInPan = `${stroke('M22 22L44 44', '#2B2F3A', 9)}${dot(0, 0, 38, '#2B2F3A')}${dot(0, 0, 33, '#D2502F')}
  ${around(3, `${dot(0, -15, 12, porcelain)}${dot(1, -15, 5.5, '#F5B52E')}${leaf(12, -10, -20)}`)}`;

export const soup = `${plate}${dot(0, 0, 31, '#E3A23B')}${stroke('M-14 4A14 14 0 1 1 8 12A9 9 0 1 1 4-5', '#FBE9C4', 2.5)}
  ${around(7, dot(0, -24, 1.2, '#B5401F'))}${leaf(-2, 2, -40)}${leaf(-2, 2, -130)}`;

const sandwichHalf = `${stroke('M-25 18L18-25', '#5E9B4A', 6)}${stroke('M-19 14L14-19', '#D2502F', 3)}
  <path d="M-23-23H15L-23 15Z" fill="#EDC784" stroke="#B9803C" stroke-width="3" stroke-linejoin="round"/>
  ${stroke('M-18-8L-8-18M-18 1L1-18', '#B9803C', 2)}`;

export const sandwich = `${plate}${around(2, sandwichHalf)}`;
