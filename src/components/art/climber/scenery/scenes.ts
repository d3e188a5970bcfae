/** Drawn in daylight. The climber stands in the middle, with the feet near y = 395. */
import type { Terrain } from '@/domain/terrain';
import { several } from '../../motifs';
import {
  disc,
  fill,
  oval,
  roundedBox,
  type Scene,
  type Shape,
  softFill,
  type Spot,
  stroke,
} from '../../shapes';
import { at } from '../layout';
import { CHALK, GOLD, STEEL, tone, WHITE } from '../palette';
import { birds, boulder, bunting, cactus, cloud, pines, tufts } from './props';

export const SCENERY_SIZE = { width: 430, height: 440 };

interface Landscape {
  sky: Scene['sky'];
  sun: Spot;
  land: Shape[];
  /** Keeps its colour at night. */
  lamps?: Shape[];
}

const FAR_PINES = tone('#8FB39C', '#80A68F', WHITE);
const PINES = tone('#3F8072', '#2F675E', WHITE);
const GRIT = tone('#B3ACA2', '#918A82', '#D3CDC3');
const SANDSTONE = tone('#CF7F52', '#AE623E', '#E6A274');
const SLATE = tone('#7E8798', '#626A7C', '#A4ACBA');

const boulders: Landscape = {
  sky: ['#F9E2C3', '#F6F1E2'],
  sun: [84, 174],
  land: [
    cloud(356, 176, 1),
    cloud(122, 202, 0.6),
    fill('M0 262Q60 214 130 246T280 232T430 226V440H0Z', '#D3DDCE'),
    fill('M0 284Q90 262 190 292T430 270V440H0Z', '#B5CCB4'),
    ...pines(FAR_PINES, [52, 322, 66], [118, 322, 76], [300, 322, 55], [330, 322, 66], [404, 322, 84]),
    fill('M0 318Q200 300 430 320V440H0Z', '#97BB95'),
    ...pines(PINES, [18, 346, 117]),
    ...boulder(82, 350, 0.72, GRIT),
    ...boulder(378, 362, 1.5, GRIT),
    stroke('M326 326l6-1M318 304l5-3M352 300l7 1M340 280l6-1', WHITE, 3.5, 0.85),
    fill('M0 362Q120 342 230 354T430 360V440H0Z', '#7DA97F'),
    softFill('M322 374H398V381H322Z', '#B8482F', 4),
    softFill('M332 361H392L398 373H322Z', '#E2704B', 4),
    stroke('M362 360l-2 14', '#B8482F', 1.5),
    ...boulder(34, 400, 0.42, GRIT),
    ...boulder(70, 404, 0.18, GRIT),
    tufts('#5F8F66', [108, 384], [312, 406], [404, 404]),
    fill(several(disc, [96, 398, 2.2], [120, 406, 2], [350, 402, 2.2], [366, 408, 1.8]), CHALK),
  ],
};

const crag: Landscape = {
  sky: ['#C6E2E8', '#F6F0DC'],
  sun: [78, 174],
  land: [
    cloud(118, 202, 0.8),
    birds(296, 150, '#7C9A9B'),
    fill('M0 262L58 208L104 246L170 190L260 262L430 220V440H0Z', '#C0D4CE'),
    fill('M0 290L46 262L120 296L220 256L430 310V440H0Z', '#A1C0AE'),
    fill('M0 314H300V370H0Z', '#A9D3DE'),
    stroke('M84 324h30M104 334h38', WHITE, 2, 0.7),
    ...pines(PINES, [398, 112, 43]),
    ...pines(PINES, [422, 106, 55]),
    softFill('M430 102L372 114L338 146L346 196L322 236L330 290L304 370H430Z', '#D9A877'),
    fill('M432 101L402 108L388 168L400 224L380 282L386 370H432Z', '#BC8859'),
    fill('M337 146L368 158L345 198ZM321 236L354 246L329 292Z', '#C8945F'),
    stroke('M352 204l26-5M340 300l24-5M404 180l22-4M392 300l30-6', '#A6744A', 1.6),
    stroke('M374 134L368 182L372 226L358 270L360 314Q360 346 346 366', '#2F8F8B', 2),
    fill(
      several(disc, [374, 134, 3], [368, 182, 2.4], [372, 226, 2.4], [358, 270, 2.4], [360, 314, 2.4]),
      STEEL.light,
    ),
    fill('M0 346Q110 336 220 352T430 358V440H0Z', '#76A583'),
    ...pines(PINES, [22, 366, 105]),
    ...pines(PINES, [66, 358, 70]),
    stroke(`M346 364q-6 8 6 12${oval(356, 384, 20, 6)}${oval(358, 380, 15, 4.5)}`, '#2A7C79', 2.4),
    ...boulder(412, 398, 0.36, GRIT),
    tufts('#588868', [50, 400], [104, 384], [316, 406]),
  ],
};

const towers: Landscape = {
  sky: ['#92C9D2', '#EEF3E2'],
  sun: [332, 196],
  land: [
    cloud(372, 214, 0.8, 0.5),
    birds(330, 130, '#B5775B'),
    fill('M0 290L20 262H120L132 286H268L284 250H322L328 270H346L352 240H410L430 280V440H0Z', '#C3B0C2'),
    fill('M300 330L350 296L356 232L366 226L372 262L378 244H398L404 296L430 312V360H300Z', '#C08E8C'),
    fill('M0 322Q200 308 430 326V440H0Z', '#EBBD8B'),
    softFill(
      'M0 316L26 290L32 196L42 184L40 140L34 130L42 116H74L82 130L76 142L82 210L92 222L96 292L156 350H0Z',
      SANDSTONE.base,
    ),
    fill('M64 115H75L84 130L78 142L84 210L94 222L98 292L158 351H92L72 292L68 200L62 142Z', SANDSTONE.shade),
    stroke('M40 141H64M50 160L48 214L53 240L50 284M28 291H72M10 318H80', SANDSTONE.shade, 1.6),
    fill('M0 350Q120 340 230 354T430 350V440H0Z', '#DEA46F'),
    stroke('M84 384q20-5 40 0M300 406q24-5 48 0', '#C98D59', 2),
    ...cactus(378, 384, 1.1),
    ...boulder(36, 398, 0.4, SANDSTONE),
    ...boulder(408, 396, 0.2, SANDSTONE),
    tufts('#9C9656', [80, 406], [334, 376]),
  ],
};

const wall: Landscape = {
  sky: ['#9FCBE6', '#EAF2EC'],
  sun: [346, 146],
  land: [
    fill('M110 300L160 226L230 260L290 210L340 300V440H110Z', '#BCCEDB'),
    fill('M296 350L314 206L306 196Q372 150 430 196V350Z', '#A5B7C8'),
    fill('M384 176Q410 180 430 196V350H396Q404 250 384 176Z', '#8FA2B6'),
    stroke('M352 212Q356 270 354 330', '#EDF7FC', 7),
    stroke('M352 224v26M356 268v34', '#BFE0F0', 1.5),
    cloud(356, 334, 0.8, 0.9),
    softFill('M0 70L62 92Q98 108 102 150L114 260L140 360H0Z', '#D5CFC6'),
    fill('M62 91Q100 107 104 150L116 260L142 360H96L84 250L80 150Z', '#B4AEA8'),
    stroke('M22 110L26 150L18 190M30 270L38 304L34 340M60 262l4 44', '#A39D98', 1.5),
    stroke('M58 120L54 178M54 218v22', '#DB4B45', 1.3),
    stroke('M29 216H79', '#383A43', 3),
    fill(roundedBox(48, 236, 12, 19, 4), '#3C8FC4'),
    ...[8, 40, 74, 108, 140, 290, 318, 388, 418].flatMap((x, index) =>
      pines(PINES, [x, 376, 47 + (index % 3) * 8]),
    ),
    fill('M110 350Q215 326 430 346V380H110Z', PINES.shade),
    softFill('M0 372L90 360L320 358L430 374V440H0Z', '#B9B3AB'),
    stroke('M30 400L74 388L110 392M322 378L350 392L400 390', '#99938C', 1.6),
    ...boulder(400, 412, 0.26, GRIT),
  ],
  lamps: [softFill('M54 180L76 214H32Z', '#F0A23A', 2), fill('M54 180L77 215H60Z', '#C97C22')],
};

const glacier: Landscape = {
  sky: ['#7DB2DF', '#DDEEF6'],
  sun: [104, 176],
  land: [
    fill('M60 320L190 170L260 240L300 206L400 320Z', '#B4CBE2'),
    fill('M0 222L52 156L170 330H0ZM250 330L366 122L430 210V330Z', '#8EA3BF'),
    fill('M52 156L170 330H84L60 250L68 214ZM366 122L430 210V330H384L362 250L376 196Z', '#7388A8'),
    softFill(
      'M52 156L88 209L68 202L58 222L42 200L14 205ZM366 122L410 183L390 178L378 204L360 180L344 200L328 191Z',
      WHITE,
      2,
    ),
    fill('M52 155L90 211L68 203L60 216ZM366 121L412 185L390 179L378 205Z', '#D5E4F3'),
    cloud(408, 262, 0.9),
    fill('M0 306L30 292L48 304L84 296L130 316L290 312L330 298L356 308L400 294L430 304V440H0Z', '#B5DEEC'),
    stroke('M30 298l4 24M84 302l-4 22M330 304l4 20M400 300l-4 24', '#7FBCD6', 2),
    fill('M0 334Q200 316 430 334V440H0Z', '#DCEAF5'),
    fill('M0 384Q140 358 260 376T430 378V440H0Z', '#C5D9EB'),
    ...at(
      368,
      384,
      [stroke('M0 0V-52', '#3C6FA8', 4), softFill('M-20-48Q-8-58 12-55V-50Q-6-53-20-48Z', SLATE.shade, 2)],
      { turn: 10 },
    ),
    fill(oval(368, 385, 13, 4), WHITE),
    ...boulder(410, 404, 0.26, SLATE),
  ],
  lamps: [
    fill('M14 368Q24 316 64 316T114 368Z', '#F08A3C'),
    fill('M64 316Q104 316 114 368H88Q86 330 64 316Z', '#CF6A24'),
    fill('M36 368Q40 338 54 334Q68 340 70 368Z', '#FFE08A'),
  ],
};

const summit: Landscape = {
  sky: ['#8C9AD8', '#FFD9A8'],
  sun: [84, 262],
  land: [
    cloud(350, 140, 0.9, 0.4),
    cloud(70, 170, 0.6, 0.4),
    fill('M-10 320L26 258L76 320ZM90 320L134 268L190 320ZM290 320L392 236L450 310Z', '#A99FCB'),
    fill(
      'M26 258L42 278L28 274L16 276ZM134 268L150 283L134 281L122 282ZM392 236L412 262L394 256L384 264L368 256Z',
      '#FFEFE6',
    ),
    fill(
      `${several(disc, [10, 326, 30], [62, 322, 28], [116, 328, 32], [300, 326, 30], [356, 324, 28], [412, 322, 32])}M0 320H430V440H0Z`,
      '#F6D5CF',
    ),
    fill(
      `${several(disc, [-4, 366, 32], [48, 362, 28], [100, 368, 30], [384, 366, 28], [430, 358, 30])}M0 366H430V440H0Z`,
      '#FFF1E8',
    ),
    softFill('M14 440L72 384L130 356L300 348L368 366L424 440Z', SLATE.base),
    fill('M369 365L426 440H330L346 400Z', SLATE.shade),
    softFill(
      'M72 384L130 356L300 348L368 366L384 388L350 384L326 412L284 406L240 424L180 410L132 416L112 392Z',
      '#E4E8F7',
      4,
    ),
    stroke('M340 340V206', '#7A5B45', 3.5),
    ...bunting(341, 210, 100, 84),
    fill(disc(340, 204, 4.5), GOLD.base),
    ...boulder(340, 372, 0.42, SLATE),
    ...boulder(339, 345, 0.28, SLATE),
    ...boulder(341, 326, 0.17, SLATE),
  ],
};

export const LANDSCAPES: Record<Terrain['id'], Landscape> = { boulders, crag, towers, wall, glacier, summit };
