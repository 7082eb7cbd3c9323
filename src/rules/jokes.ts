import type { ThemeName } from './types';

// Dry lines about the game, never about the person.
const JOKES = {
  gameOver: {
    onyx: [
      'There is no cheat code. We checked.',
      'The house always wins.',
      'Even cats only get nine.',
    ],
    arcade: [
      'Blowing on the cartridge won’t help.',
      'This machine does not take coins.',
      'Up, up, down, down. No, nothing.',
    ],
  },
  lastChance: { onyx: ['Plot twist.'], arcade: ['Continue? You said yes.'] },
  emptyArchive: {
    onyx: ['The groundskeeper is bored.'],
    arcade: ['No high scores. Good.'],
  },
} satisfies Record<string, Record<ThemeName, string[]>>;

export type JokeOccasion = keyof typeof JOKES;

/** The same seed always gets the same line. */
export const jokeFor = (
  occasion: JokeOccasion,
  theme: ThemeName,
  seed = ''
): string | undefined => {
  const lines = JOKES[occasion][theme];
  return lines[
    [...seed].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
      lines.length
  ];
};
