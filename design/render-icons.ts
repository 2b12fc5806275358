import sharp from 'sharp';

const navy = '#050D1E';
const transparent = '#00000000';

async function render(name: string, sealSize: number, background: string) {
  const seal = await sharp('design/seal.svg', { density: 400 }).resize(sealSize).toBuffer();
  const canvas = sharp({ create: { width: 1024, height: 1024, channels: 4, background } });
  await canvas
    .composite([{ input: seal }])
    .png({ palette: true })
    .toFile(`apps/mobile/assets/${name}.png`);
}

await render('icon', 700, navy);
await render('adaptive-icon', 540, transparent);
await render('seal', 1000, transparent);
