/** vPIC's make names that differ from the badge. */
const BRAND_NAMES: Record<string, string> = {
  APRILIA: 'Aprilia',
  'CAN-AM': 'Can-Am',
  HMC: 'Hyundai',
  'Indian Motorcycle': 'Indian',
  KARMA: 'Karma',
  KYMCO: 'Kymco',
  MERKUR: 'Merkur',
  'MV Agusta Motor': 'MV Agusta',
  PIAGGIO: 'Piaggio',
  'Piaggio and Vespa': 'Piaggio',
  RIVIAN: 'Rivian',
  SAAB: 'Saab',
  VESPA: 'Vespa',
  YUGO: 'Yugo',
};

/** vPIC's model names that differ from the badge. */
const MODEL_NAMES: Record<string, string> = {
  'Geo Prizm': 'Prizm',
  'GMT-400': 'C/K',
  'Town and Country': 'Town & Country',
};

/** vPIC files these brands under their parent company, as the first word of the model name. */
const SUB_BRANDS = ['Scion', 'Vespa'];

export function getBrandName(make: string): string {
  return BRAND_NAMES[make] ?? make.trim();
}

/** Returns the names on the vehicle: `Scion` and `tC` for vPIC's Toyota `Scion tC`. */
export function getBadgeNames(vpicMake: string, vpicModel: string): { make: string; model: string } {
  const make = SUB_BRANDS.find((brand) => vpicModel.startsWith(`${brand} `)) ?? getBrandName(vpicMake);
  const model = vpicModel.startsWith(`${make} `) ? vpicModel.slice(make.length + 1) : vpicModel;
  // Mercedes-Benz adds "Class" only to a single letter: C-Class, but GLC.
  return { make, model: MODEL_NAMES[model] ?? model.replace(/^(\w{2,3})-Class/, '$1') };
}
