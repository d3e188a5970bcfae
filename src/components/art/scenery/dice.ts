export interface Dice {
  between(low: number, high: number): number;
  pick<Choice>(choices: readonly Choice[]): Choice;
}

/** Chance that repeats: the same seed always rolls the same numbers. */
export function diceFor(seed: string): Dice {
  let state = [...seed].reduce(
    (hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );

  function between(low: number, high: number) {
    state = (state + 0x9e3779b9) | 0;
    const stirred = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const mixed = Math.imul(stirred ^ (stirred >>> 13), 0xc2b2ae35);
    return low + ((mixed >>> 0) / 2 ** 32) * (high - low);
  }

  return {
    between,
    pick(choices) {
      const choice = choices[Math.floor(between(0, choices.length))];
      if (choice === undefined) throw new RangeError('There is nothing to pick from.');
      return choice;
    },
  };
}
