import path from 'node:path';

import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  COLORS,
  CONTROL_HEIGHT,
  FONT_SIZES,
  GUTTER,
  RADII,
  TOUCH_TARGET_SIZE,
  type ThemeColors,
} from './src/config/theme';

/** Converts camel-case tokens into Tailwind's kebab-case theme entries. */
function mapTokens<Token, Entry>(
  tokens: Record<string, Token>,
  convertToken: (token: Token, name: string) => Entry,
  prefix = '',
): Record<string, Entry> {
  return Object.fromEntries(
    Object.entries(tokens).map(([key, token]) => {
      const name = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return [prefix + name, convertToken(token, name)];
    }),
  );
}

function createColorVariables(colors: ThemeColors): Record<string, string> {
  const formatChannels = (hex: string): string =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
  return mapTokens(colors, formatChannels, '--color-');
}

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no type declarations.
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's browser reset colors placeholders with gray.400.
      gray: { 400: 'rgb(var(--color-inactive))' },
      ...mapTokens(COLORS.light, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapTokens(FONT_SIZES, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      spacing: {
        gutter: `${GUTTER}px`,
        control: `${CONTROL_HEIGHT}px`,
        touch: `${TOUCH_TARGET_SIZE}px`,
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
