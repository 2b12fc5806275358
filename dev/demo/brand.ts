export const logoDrawing = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
<rect width="512" height="512" fill="#1F5C63"/>
<g fill="none" stroke="#FBF1DC" stroke-width="20" stroke-linecap="round">
  <path d="M130 160h160a32 32 0 1 0-30-44M170 208h190a28 28 0 1 0-26-40M350 282h18a34 34 0 0 1 0 68h-34M150 424h190"/>
</g>
<path d="M135 256h220v40a100 100 0 0 1-100 100h-20a100 100 0 0 1-100-100z" fill="#FBF1DC"/>
</svg>`;

/** Baku from the bay at dusk. */
export const coverDrawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="640">
<linearGradient id="sky" x2="0" y2="1">
  <stop stop-color="#5FA3AE"/><stop offset=".55" stop-color="#F8D9A6"/><stop offset="1" stop-color="#EE9A68"/>
</linearGradient>
<rect width="1400" height="460" fill="url(#sky)"/>
<circle cx="300" cy="230" r="84" fill="#FFF4D9"/>
<g fill="#3B7480">
  <path d="M900 440C860 290 900 170 985 90c-8 120 50 210 25 350z"/>
  <path d="M1030 440c-25-160 30-290 105-385 0 140 50 240 15 385z"/>
  <path d="M1170 440c-15-120 30-220 100-290-5 100 35 180 10 290z"/>
</g>
<g fill="#8A5A44">
  <path d="M560 460l8-250h104l6 60h36l8 190z"/>
  <path d="M0 460V380h90v-30h110v40h130v-20a55 55 0 0 1 110 0v10h30V270l14-30 14 30v120h260v-40h100v45h160v-20h140v25h242v60z"/>
</g>
<path d="M568 250h106M567 285h110M566 320h112" stroke="#6E4433" stroke-width="8"/>
<rect y="460" width="1400" height="180" fill="#1F5C63"/>
<g fill="none" stroke="#FFF4D9" stroke-width="6" stroke-linecap="round">
  <path d="M690 110q20-22 40 0q20-22 40 0M600 70q14-16 28 0q14-16 28 0M220 500h170M260 535h100M820 520h140"/>
</g>
</svg>`;
