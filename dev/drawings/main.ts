// Renders the drawings to dev/public/pictures/. Run with `npm run drawings`.
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';
import { drawAquilegia, drawCampanula, drawLilium } from './noddingFlowers';
import {
  drawEchinacea,
  drawErigeron,
  drawEschscholzia,
  drawRosa,
  drawRudbeckia,
  drawTrillium,
  drawViola,
} from './openFlowers';
import { drawScene } from './scene';
import {
  drawCamassia,
  drawCastilleja,
  drawChamaenerion,
  drawDigitalis,
  drawLupinus,
} from './spikeFlowers';

const OUTPUT_DIRECTORY = 'dev/public/pictures';

const MEADOW = ['#b5c96e', '#557f35', '#16331a'] as const;
const FOREST = ['#4f7d42', '#1f4226', '#0a170f'] as const;
const ALPINE = ['#a9cfdb', '#54896a', '#183524'] as const;

const SUBJECTS = [
  { name: 'aquilegia-formosa', drawPlant: drawAquilegia, backdrop: FOREST },
  { name: 'camassia-quamash', drawPlant: drawCamassia, backdrop: MEADOW },
  { name: 'campanula-rotundifolia', drawPlant: drawCampanula, backdrop: MEADOW },
  { name: 'castilleja-miniata', drawPlant: drawCastilleja, backdrop: ALPINE },
  { name: 'chamaenerion-angustifolium', drawPlant: drawChamaenerion, backdrop: ALPINE },
  { name: 'digitalis-purpurea', drawPlant: drawDigitalis, backdrop: FOREST },
  { name: 'echinacea-purpurea', drawPlant: drawEchinacea, backdrop: MEADOW },
  { name: 'erigeron-glacialis', drawPlant: drawErigeron, backdrop: FOREST },
  { name: 'eschscholzia-californica', drawPlant: drawEschscholzia, backdrop: ALPINE },
  { name: 'lilium-columbianum', drawPlant: drawLilium, backdrop: FOREST },
  { name: 'lupinus-latifolius', drawPlant: drawLupinus, backdrop: MEADOW },
  { name: 'rosa-nutkana', drawPlant: drawRosa, backdrop: FOREST },
  { name: 'rudbeckia-hirta', drawPlant: drawRudbeckia, backdrop: FOREST },
  { name: 'trillium-ovatum', drawPlant: drawTrillium, backdrop: FOREST },
  { name: 'viola-glabella', drawPlant: drawViola, backdrop: FOREST },
];

const FRAMES = [
  { width: 1000, height: 1000, isCloseUp: false },
  { width: 1200, height: 900, isCloseUp: true },
];

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1300, height: 1100 } });
  let seed = 1;
  for (const subject of SUBJECTS) {
    for (const [index, frame] of FRAMES.entries()) {
      await page.setContent(drawScene({ ...subject, ...frame, seed: seed++ }));
      const path = `${OUTPUT_DIRECTORY}/${subject.name}-${index + 1}.jpg`;
      await page.locator('svg').screenshot({ path, quality: 82 });
    }
  }
  await browser.close();
}

main();
