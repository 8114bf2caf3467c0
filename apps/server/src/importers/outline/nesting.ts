import { NUMBERED, type Count, type Marker } from './markers.ts';

/** A list that is open, at its latest marker. */
export type Level = Readonly<{
  style: string;
  value: number;
  marker: Pick<Marker, 'label' | 'isDotted'>;
  length: number;
  indent: number | undefined;
  /** Part of a definition, so its markers repeat and cannot be cited. */
  isLocal: boolean;
}>;

export type MarkedLine = Readonly<{
  markers: readonly Marker[];
  /** How far the file itself indents it, if it says. */
  indent?: number;
  /** What stands between it and the marked line before. */
  after: 'marker' | 'text' | 'definition';
}>;

/** The lists that are open after a line, and the first of them that the line itself marks. */
export type Nesting = Readonly<{ levels: readonly Level[]; from: number | null }>;

type Guess = Nesting & Readonly<{ cost: number; before: Guess | null }>;

/** How unlikely each turn is in a well-drafted text. */
const COST = {
  listOfOne: 1,
  insertion: 0.5,
  againstIndent: 1.5,
  styleNestedInItself: 2,
  gap: 3,
  restartAfterText: 1.5,
  restart: 4,
  lateStart: 5,
  outOfOrder: 7,
};
const GUESSES_KEPT = 8;
const DEEPEST = 12;
const HIGHEST_START = 20;

/** The small addend makes the innermost list win a tie. */
function closingCost(levels: readonly Level[], from: number): number {
  return levels
    .slice(from)
    .reduce((sum, { length }) => sum + (length > 1 ? 0.01 : COST.listOfOne), 0);
}

function moved(guess: Guess, at: number, added: readonly Level[], cost: number): Guess {
  return {
    levels: [...guess.levels.slice(0, at), ...added],
    from: guess.from ?? at + added.length - 1,
    cost: guess.cost + cost + closingCost(guess.levels, at + added.length),
    before: guess.before,
  };
}

function siblingCost(level: Level, { value, isInserted }: Count, line: MarkedLine): number {
  if (isInserted) return value === level.value ? COST.insertion : COST.outOfOrder;
  if (value === level.value + 1) return 0;
  if (value > level.value) return COST.gap + Math.min((value - level.value) / 20, 3);
  if (value !== 1) return COST.outOfOrder;
  return line.after === 'marker' ? COST.restart : COST.restartAfterText;
}

function countedMoves(guess: Guess, marker: Marker, count: Count, line: MarkedLine): Guess[] {
  const { levels, from } = guess;
  const { style, value } = count;
  const { indent } = line;
  const isFirst = from === null;
  const moves: Guess[] = [];
  for (const [at, level] of levels.entries()) {
    if (level.style !== style || (!isFirst && at <= from)) continue;
    // "(a)(2)" after "(a)(1)" names its parent again.
    if (value === level.value && !count.isInserted && marker !== line.markers.at(-1)) {
      moves.push({ ...guess, from: from ?? at, cost: guess.cost + 0.6 });
    }
    const isAskew = isFirst && indent !== undefined && (level.indent ?? indent) !== indent;
    const cost = siblingCost(level, count, line) + (isAskew ? COST.againstIndent : 0);
    const length = value < level.value ? 1 : level.length + 1;
    moves.push(moved(guess, at, [{ ...level, value, marker, length, indent }], cost));
  }
  const parent = levels.at(-1);
  const step = isFirst ? Math.sign((indent ?? NaN) - (parent?.indent ?? NaN)) : NaN;
  const isLocal = (isFirst && line.after === 'definition') || (parent?.isLocal ?? false);
  const repeatsStyle = levels.some((level) => level.style === style);
  const startCost = value === 1 && !count.isInserted ? 0 : COST.lateStart + value / 100;
  const opened = { style, value, marker, length: 1, indent: isFirst ? indent : undefined, isLocal };
  if (levels.length < DEEPEST) {
    const nestingCost =
      (repeatsStyle && step !== 1 && line.after !== 'definition' ? COST.styleNestedInItself : 0) +
      (parent?.style === style && step !== 1 && !isLocal ? COST.styleNestedInItself : 0) +
      (step < 0 ? COST.againstIndent : 0);
    moves.push(moved(guess, levels.length, [opened], startCost + nestingCost));
  }
  // Fresh text can also be followed by a list that has nothing to do with the last one.
  if (isFirst && parent && line.after === 'text' && levels[0]?.style !== style) {
    moves.push(moved(guess, 0, [opened], startCost + (indent === 0 ? 0 : COST.restartAfterText)));
  }
  return moves;
}

/** A marker such as 2.1.6 replaces every numbered level. */
function spelledMove(guess: Guess, numbers: readonly number[], line: MarkedLine): Guess {
  const first = guess.levels.findIndex((level) => level.style === NUMBERED);
  const at = first < 0 ? guess.levels.length : first;
  const old = guess.levels.slice(at).filter((level) => level.style === NUMBERED);
  const turn = numbers.findIndex((value, index) => value !== old[index]?.value);
  const follows =
    turn >= 0 &&
    numbers[turn] === (old[turn]?.value ?? 0) + 1 &&
    numbers.slice(turn + 1).every((value) => value === 1);
  const added = numbers.map((value, index) => ({
    style: NUMBERED,
    value,
    marker: { label: String(value), isDotted: true },
    length: index < old.length || index < numbers.length - 1 ? 2 : 1,
    indent: line.indent,
    isLocal: false,
  }));
  // A list of "23.66 Climb" and "23.67 Descent" quotes other rules' numbers.
  const isFarOff = (numbers.at(-1) ?? 0) > HIGHEST_START;
  return moved(guess, at, added, follows ? 0 : COST.gap * (isFarOff ? 5 : 1));
}

function movesOf(guess: Guess, marker: Marker, line: MarkedLine): Guess[] {
  const moves = marker.numbers
    ? [spelledMove(guess, marker.numbers, line)]
    : marker.counts.flatMap((count) => countedMoves(guess, marker, count, line));
  const doubt = moves.length > 0 ? marker.doubt : COST.outOfOrder;
  return doubt === undefined ? moves : [...moves, { ...guess, cost: guess.cost + doubt }];
}

function likeliest(guesses: Guess[]): Guess[] {
  const kept = new Map<string, Guess>();
  for (const guess of guesses.sort((a, b) => a.cost - b.cost)) {
    const key = guess.levels.map((level) => level.style + level.value).join() + guess.from;
    if (!kept.has(key)) kept.set(key, guess);
    if (kept.size === GUESSES_KEPT) break;
  }
  return [...kept.values()];
}

/**
 * Markers alone often leave the nesting open until later lines settle it, as with "(i)" after
 * "(h)(2)". So the few likeliest nestings are carried along, and the best at the end is taken.
 */
export function nest(lines: readonly MarkedLine[]): Nesting[] {
  let guesses: Guess[] = [{ levels: [], from: null, cost: 0, before: null }];
  for (const line of lines) {
    guesses = guesses.map((before) => ({
      levels: before.levels.filter((level) => !level.isLocal || line.after !== 'definition'),
      from: null,
      cost: before.cost,
      before,
    }));
    for (const marker of line.markers) {
      guesses = likeliest(guesses.flatMap((guess) => movesOf(guess, marker, line)));
    }
  }
  const total = (guess: Guess): number => guess.cost + closingCost(guess.levels, 0);
  const nestings: Nesting[] = [];
  let best: Guess | null = guesses.reduce((a, b) => (total(b) < total(a) ? b : a));
  for (; best?.before; best = best.before) nestings.push(best);
  return nestings.reverse();
}
