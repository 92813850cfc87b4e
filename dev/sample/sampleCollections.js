import { NAMED_COLORS } from '../../src/constants/appearance';
import { drawBook, drawCoin, drawPlant } from './samplePictures';

// Each row holds its values in field order. The value of an image field is the picture's SVG shapes.

const METALS = { silver: '#bcc1c9', gold: '#d9b13b', copper: '#c9834f' };

// prettier-ignore
const COINS = [
  ['Morgan dollar', 1921, 'Denver', 5, 68, '2024-03-14', true, 'silver', '$1', 'https://example.org/morgan', 'Light toning on the rim. Last year of the original series.'],
  ['Peace dollar', 1922, 'Denver', 4, 42.5, '2023-11-02', false, 'silver', '$1'],
  ['Buffalo nickel', 1936, 'Denver', 2, 3.2, '2019-06-21', false],
  ['Washington quarter', 1964, 'Denver', 3, 7.5, '2021-01-30'],
  ['Maria Theresa thaler', 1780, 'Vienna', 4, 34, '2020-10-07', false, 'silver', 'MT'],
  ['Semeuse 5 francs', 1960, 'Paris', 3, 11, '2022-08-19', false, 'silver', '5F'],
  ['Half sovereign', 1911, 'London', 4, 295, '2025-02-08', true, 'gold', '½'],
  ['Wheat cent', 1955, 'San Francisco', 3, 0.35, '2018-04-02', false, 'copper', '1¢'],
  ['Mercury dime', 1942, 'Denver', 4, 6, '2022-05-15', null, 'silver', '10¢'],
  ['Vreneli 20 francs', 1935, 'Bern', 5, 480, '2024-09-28', true, 'gold', '20'],
  ['Victoria penny', 1889, 'London', 3, 14, '2021-07-23', false, 'copper', '1d'],
  ['Vereinsthaler', 1866, 'Berlin', 4, 120, '2025-06-01', true, 'silver', '1'],
];

// prettier-ignore
const BOOKS = [
  ['Middlemarch', 'George Eliot', 'Study', 1871, 5, '#35534a'],
  ['Persuasion', 'Jane Austen', 'Hallway', 1817, 4, '#8c3b4a'],
  ['Emma', 'Jane Austen', 'Hallway', 1815, 4, '#b0762a'],
  ['Moby-Dick', 'Herman Melville', 'Study', 1851, 3, '#23466e'],
  ['Les Misérables', 'Victor Hugo', 'Study', 1862, 5, '#5a2d2d'],
  ['The Time Machine', 'H. G. Wells', 'Bedroom', 1895, null, '#4b3f72'],
  ['The Hobbit', 'J. R. R. Tolkien', 'Bedroom', 1937, 5, '#2f6140'],
];

// prettier-ignore
const PLANTS = [
  ['Snake plant', 'Hallway', '2025-03', '#5F8A3A', '#e8dfcf', 5, 9],
  ['Peace lily', 'Study', '2026-04', '#25683C', '#d7e3ee', 5, 20],
  ['Jade plant', 'Balcony', null, '#5F8A3A', '#f1e3c2', 4, 28],
  ['Calathea', 'Study', '2026-05', '#25683C', '#ead9e2', 6, 22],
  ['Boston fern', 'Bathroom', '2025-09', '#3F8F4F', '#d5e9e4', 13, 8],
  ['Aloe', 'Kitchen', '2024-06', '#3F8F4F', '#f3ddd0', 7, 11],
];

export const SAMPLE_COLLECTIONS = [
  {
    name: 'Coins',
    description: 'Silver, gold and copper, 1780–1964',
    color: NAMED_COLORS.brown,
    icon: 'disc',
    fields: [
      { label: 'Name', type: 'text', required: true },
      { label: 'Year', type: 'year', showInList: true },
      { label: 'Mint', type: 'smartChoice', showInList: true },
      { label: 'Grade', type: 'rating', showInList: true },
      { label: 'Value', type: 'number', options: { decimals: 2, unit: '€' } },
      { label: 'Acquired', type: 'date' },
      { label: 'Certified', type: 'boolean' },
      { label: 'Front', type: 'image' },
      { label: 'Back', type: 'image' },
      { label: 'Listing', type: 'url' },
      { label: 'Notes', type: 'multiline' },
    ],
    rows: COINS.map(([name, year, mint, grade, value, acquired, certified, metal, inscription, listing, notes]) => {
      const pictures = [inscription, year].map((text) => metal && drawCoin(METALS[metal], text));
      return [name, year, mint, grade, value, acquired, certified, ...pictures, listing, notes];
    }),
  },
  {
    name: 'Books',
    description: 'Study and hallway shelves',
    color: NAMED_COLORS.blue,
    icon: 'book',
    fields: [
      { label: 'Title', type: 'text', required: true },
      { label: 'Author', type: 'smartChoice', showInList: true },
      { label: 'Shelf', type: 'smartChoice', showInList: true },
      { label: 'Year', type: 'year' },
      { label: 'Rating', type: 'rating' },
      { label: 'Cover', type: 'image' },
    ],
    rows: BOOKS.map((row) => [...row.slice(0, -1), drawBook(row.at(-1), row[0])]),
  },
  {
    name: 'Plants',
    color: NAMED_COLORS.teal,
    icon: 'leaf',
    fields: [
      { label: 'Name', type: 'text', required: true },
      { label: 'Location', type: 'smartChoice', showInList: true },
      { label: 'Last repotted', type: 'month' },
      { label: 'Leaf colour', type: 'color' },
      { label: 'Photo', type: 'image' },
      { label: 'Nursery', type: 'email' },
    ],
    rows: PLANTS.map((row) => [...row.slice(0, 4), drawPlant(...row.slice(4)), 'nursery@example.org']),
  },
];
