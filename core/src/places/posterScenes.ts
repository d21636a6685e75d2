/** Each scene is drawn in `generic-<scene>.svg`. */
export const POSTER_SCENES = [
  'beach',
  'city',
  'desert',
  'east-asia',
  'latin-america',
  'medina',
  'mediterranean',
  'mountains',
  'north',
  'old-town',
  'savannah',
  'south-asia',
  'southeast-asia',
  'town',
  'tropics',
] as const;

export type PosterScene = (typeof POSTER_SCENES)[number];

/** The typical scene of each country, by ISO code. Model-written. */
export const SCENES_BY_COUNTRY = indexScenes({
  beach: `AG AI AS AW BB BL BM BQ BS BZ CK CV CW DO FJ FM GD GP GU JM KI KM KN KY LC MF MH MP MQ MU
    MV NC PF PH PW SC SX TC TO TT TV VC VG VI VU WS`,
  desert: 'DJ EG EH JO LY ML MR NA NE OM SA SD TD TM',
  'east-asia': 'CN JP KP KR TW',
  'latin-america': 'BO CO CU EC GT HN MX NI PE PR PY SV UY VE',
  medina: 'AE AF AZ BH DZ IQ IR KW MA QA SY TN TR UZ YE',
  mediterranean: 'CY GI GR HR IL LB MC ME MT',
  mountains: 'AD AM AT BT CH CL GE KG LI NP NZ TJ',
  'old-town': 'BE BG BY CZ DE DK EE FR GB HU IE LT LU LV MD NL PL RO RS SI SK UA',
  savannah: 'BW ET KE MW SZ TZ UG ZA ZM ZW',
  'south-asia': 'BD IN PK',
  'southeast-asia': 'KH LA LK MM TH',
  town: 'AL BA ES IT MK PS PT SM XK',
});

/** The short guides that the scene of their country or latitude does not suit. Model-written. */
export const SCENES_BY_GUIDE_ID = indexScenes({
  beach: `da-nang dar-es-salaam durban florianopolis galapagos goa gold-coast gran-canaria hurghada
    key-west koh-samui lanzarote langkawi los-cabos mombasa naha pattaya puerto-vallarta san-diego
    sharm-el-sheikh`,
  city: `abu-dhabi addis-ababa ankara auckland baku bengaluru brasilia doha frankfurt guangzhou
    ho-chi-minh-city jakarta johannesburg johor-bahru kuwait-city lagos macau manama manchester manila
    panama-city riyadh rotterdam santiago shenzhen tel-aviv wellington`,
  desert: 'cappadocia grand-canyon moab phoenix santa-fe sedona',
  'east-asia': 'hue',
  'latin-america': 'salvador san-antonio santo-domingo valparaiso',
  medina: 'alexandria amman jeddah mecca',
  mediterranean: `antalya bari bodrum cagliari catania cinque-terre genoa izmir lake-como malaga
    marseille palermo san-sebastian trieste`,
  mountains: `almaty anchorage annecy bariloche chamonix denver mendoza salt-lake-city ushuaia
    yosemite`,
  north: 'rotorua victoria',
  'old-town': `basel bern bilbao charleston geneva gothenburg graz halifax helsinki moscow ottawa pisa
    quebec-city saint-petersburg salzburg savannah turin verona zagreb zurich`,
  town: 'jerusalem nicosia',
  tropics: 'kochi puerto-iguazu',
});

/** Inverts `keysByScene`, whose values are whitespace-separated keys. */
function indexScenes(
  keysByScene: Partial<Record<PosterScene, string>>,
): ReadonlyMap<string, PosterScene> {
  return new Map(
    POSTER_SCENES.flatMap((scene) => {
      const keys = keysByScene[scene]?.split(/\s+/) ?? [];
      return keys.map((key) => [key, scene] as const);
    }),
  );
}
