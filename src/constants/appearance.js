/** Keys are translation keys under `colors`. */
export const NAMED_COLORS = {
  blue: '#12469F',
  teal: '#0F6E5C',
  green: '#3B7A2A',
  yellow: '#F2C230',
  orange: '#C2540A',
  brown: '#8A5A12',
  red: '#B3261E',
  pink: '#B02A67',
  purple: '#5E35A1',
  grey: '#5B6472',
  black: '#000000',
  white: '#FFFFFF',
};

export const DEFAULT_ACCENT = NAMED_COLORS.blue;
export const DEFAULT_ICON = 'albums';

/** Ionicons names without the `-outline` suffix. Each is also a translation key under `icons`. */
export const COLLECTION_ICONS = [
  'albums',
  'book',
  'cash',
  'mail',
  'musical-notes',
  'disc',
  'film',
  'game-controller',
  'id-card',
  'happy',
  'leaf',
  'paw',
  'car-sport',
  'train',
  'restaurant',
  'wine',
  'hourglass',
  'diamond',
  'watch',
  'camera',
  'shirt',
  'color-palette',
  'hammer',
  'football',
];

export const getCollectionIconName = ({ icon }) => `${icon ?? DEFAULT_ICON}-outline`;
