/**
 * Two Kalman filters, one for "the weight is holding" and one for "the weight is moving", mixed by
 * how well each has predicted the readings: an interacting multiple model filter. A reading is the
 * level plus water, and water lingers for a day or two.
 */

/** Standard deviations in kg, and chances for one day. */
const MODEL = {
  water: 0.5,
  waterKept: 0.45,
  scaleError: 0.05,
  levelDrift: 0.02,
  /** In kg a day: most diets and gains lie within twice this. */
  newPace: 0.08,
  paceDrift: 0.006,
  startsMoving: 1 / 50,
  stopsMoving: 1 / 100,
};

/** A reading further than this many deviations from the prediction counts as if it were this far. */
const MOST_SURPRISE = 4;

/** One filter. `ll` to `ww` are the covariances of level, pace and water. */
type Track = Record<
  | 'chance'
  | 'level'
  | 'pace'
  | 'water'
  | 'll'
  | 'lp'
  | 'lw'
  | 'pp'
  | 'pw'
  | 'ww',
  number
>;

export type FilterState = { holding: Track; moving: Track };

/** The same level and water, with a pace that owes nothing to the past. */
function withFreshPace(track: Track, deviation: number): Track {
  return { ...track, pace: 0, lp: 0, pw: 0, pp: deviation ** 2 };
}

/** The track with the mean and covariance of some of `a` and some of `b`. */
function blend(a: Track, ofA: number, b: Track, ofB: number): Track {
  const chance = a.chance * ofA + b.chance * ofB;
  const y = (b.chance * ofB) / chance;
  const x = 1 - y;
  const l = b.level - a.level;
  const p = b.pace - a.pace;
  const w = b.water - a.water;
  return {
    chance,
    level: a.level + y * l,
    pace: a.pace + y * p,
    water: a.water + y * w,
    ll: x * a.ll + y * (b.ll + x * l * l),
    lp: x * a.lp + y * (b.lp + x * l * p),
    lw: x * a.lw + y * (b.lw + x * l * w),
    pp: x * a.pp + y * (b.pp + x * p * p),
    pw: x * a.pw + y * (b.pw + x * p * w),
    ww: x * a.ww + y * (b.ww + x * w * w),
  };
}

function predict(track: Track, paceDrift: number): Track {
  const kept = MODEL.waterKept;
  return {
    chance: track.chance,
    level: track.level + track.pace,
    pace: track.pace,
    water: kept * track.water,
    ll: track.ll + 2 * track.lp + track.pp + MODEL.levelDrift ** 2,
    lp: track.lp + track.pp,
    lw: kept * (track.lw + track.pw),
    pp: track.pp + paceDrift ** 2,
    pw: kept * track.pw,
    ww: kept ** 2 * track.ww + (1 - kept ** 2) * MODEL.water ** 2,
  };
}

function correct(track: Track, kg: number): Track {
  const l = track.ll + track.lw;
  const p = track.lp + track.pw;
  const w = track.lw + track.ww;
  const variance = l + w + MODEL.scaleError ** 2;
  const deviation = Math.sqrt(variance);
  const surprise = Math.max(
    -MOST_SURPRISE,
    Math.min(MOST_SURPRISE, (kg - track.level - track.water) / deviation),
  );
  const gain = surprise / deviation;
  return {
    chance: (track.chance * Math.exp(-(surprise ** 2) / 2)) / deviation,
    level: track.level + l * gain,
    pace: track.pace + p * gain,
    water: track.water + w * gain,
    ll: track.ll - (l * l) / variance,
    lp: track.lp - (l * p) / variance,
    lw: track.lw - (l * w) / variance,
    pp: track.pp - (p * p) / variance,
    pw: track.pw - (p * w) / variance,
    ww: track.ww - (w * w) / variance,
  };
}

export function startAt(kg: number): FilterState {
  const water = MODEL.water ** 2;
  const holding = {
    chance: 0.5,
    level: kg,
    pace: 0,
    water: 0,
    ll: water + MODEL.scaleError ** 2,
    lp: 0,
    lw: -water,
    pp: 0,
    pw: 0,
    ww: water,
  };
  return { holding, moving: withFreshPace(holding, MODEL.newPace) };
}

export function advanceDay({ holding, moving }: FilterState): FilterState {
  const { startsMoving, stopsMoving } = MODEL;
  const stopped = withFreshPace(moving, 0);
  const started = withFreshPace(holding, MODEL.newPace);
  return {
    holding: predict(blend(holding, 1 - startsMoving, stopped, stopsMoving), 0),
    moving: predict(
      blend(moving, 1 - stopsMoving, started, startsMoving),
      MODEL.paceDrift,
    ),
  };
}

export function observe(belief: FilterState, kg: number): FilterState {
  const holding = correct(belief.holding, kg);
  const moving = correct(belief.moving, kg);
  const total = holding.chance + moving.chance;
  holding.chance /= total;
  moving.chance /= total;
  return { holding, moving };
}

export function estimateOf({ holding, moving }: FilterState): {
  kg: number;
  kgPerDay: number;
} {
  return {
    kg: holding.level + moving.chance * (moving.level - holding.level),
    kgPerDay: moving.chance * moving.pace,
  };
}
