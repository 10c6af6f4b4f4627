import { THEMES } from '../constants/tokens';

const { brand, learning, points, card } = THEMES.light;

const HOUSE = 'M50 24 L76 45 V74 H24 V45 Z';
const BIG_STAR =
  'M50 22 L59.5 39.5 L79 43 L65.5 57.5 L68 77 L50 68.5 L32 77 L34.5 57.5 L21 43 L40.5 39.5 Z';

/** Both logos on a 100 by 100 tile. The Logo component and the app icons are drawn from these. */
export const LOGOS = {
  parent: {
    ground: brand.bright,
    shape: HOUSE,
    shapeColor: card,
    tick: 'M38 56 L47 65 L63 47',
    tickColor: brand.text,
    sparkColor: points.bright,
  },
  child: {
    ground: learning.bright,
    shape: BIG_STAR,
    shapeColor: points.bright,
    tick: 'M41 53 L48 60 L60 47',
    tickColor: points.on,
    sparkColor: card,
  },
};

export const SPARK = 'M77 11 Q78.5 20.5 88 22 Q78.5 23.5 77 33 Q75.5 23.5 66 22 Q75.5 20.5 77 11 Z';
export const SHAPE_STROKE = 10;
export const TICK_STROKE = 8;
export const TILE_RADIUS = 26;
