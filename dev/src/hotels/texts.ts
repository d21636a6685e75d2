// prettier-ignore
export const NAME_STEMS = [
  'Alder', 'Amberline', 'Aster', 'Bellwether', 'Blue Heron', 'Bramble', 'Calloway', 'Cinnabar',
  'Copper Finch', 'Dovecote', 'Driftwood', 'Eastlight', 'Fable', 'Fernhill', 'Foxglove', 'Halcyon',
  'Hazelmere', 'Ivory Gate', 'Juniper', 'Kestrel', 'Lantern', 'Larkspur', 'Linden', 'Little Wren',
  'Marigold', 'Moonflower', 'Nightjar', 'Oleander', 'Orchard', 'Paper Crane', 'Quill', 'Red Maple',
  'Saffron', 'Sandpiper', 'Silver Birch', 'Sundial', 'Tamarind', 'Thistledown', 'Verbena', 'Wayfarer',
  'Willowmere',
];

/** Its length and that of NAME_STEMS are coprime, so the first 533 names at a place are distinct. */
// prettier-ignore
export const NAME_PATTERNS = [
  'The #', 'Hotel #', '# House', 'The # Rooms', '# Court', '# Suites', 'The # Inn', '# Residence',
  'Maison #', '# Lodge', '# Terrace', 'The # Hotel', '# Gardens',
];

export const STREET_NAMES = [
  'Market Street',
  'Garden Lane',
  'Station Road',
  'Fountain Square',
  'Old Mill Way',
  'Park Avenue',
];

export const BUILDING_DESCRIPTIONS = {
  townhouse: [
    'A restored merchant’s house with tall windows and a quiet inner courtyard.',
    'Three old townhouses joined by a library, a bar and a winding stair.',
    'A family-run house where no two rooms are alike.',
  ],
  tower: [
    'A bright modern hotel whose upper floors look across the rooftops.',
    'Calm, well-planned rooms above a lobby that doubles as the local café.',
  ],
  villa: [
    'A low villa set back from the street behind its own garden.',
    'Shaded arcades, tiled floors and a terrace made for long breakfasts.',
  ],
};

// prettier-ignore
export const REVIEW_AUTHORS = [
  'Amara', 'Ben', 'Chiara', 'Daniel', 'Elif', 'Farid', 'Greta', 'Hana', 'Ines', 'Jonas', 'Kenji',
  'Lucía', 'Mateo', 'Nadia', 'Oliver', 'Priya', 'Rui',
];

/** `#` stands for the neighbourhood. */
export const POSITIVE_REVIEWS = [
  'A perfect base in #. We walked almost everywhere and slept soundly.',
  'The staff drew us a map of where they eat, and every place was a hit.',
  'Spotless room, a proper shower and the best bed of our trip.',
  'We arrived early and they kept our bags and made us coffee. Lovely people.',
  'Quiet at night, even with the window open. # is a joy in the morning.',
  'Breakfast alone is worth it. We would come back tomorrow.',
  'They had a cot ready before we asked. Very easy with children.',
];

export const MIXED_REVIEWS = [
  'Good value for #, though the room was smaller than we expected.',
  'Clean and friendly. Ask for a room at the back if you sleep lightly.',
  'Does the job. The lift is slow and breakfast gets busy after nine.',
  'A handy spot, but the bathroom could do with an update.',
  'Comfortable beds. Check-in took a while on a Friday evening.',
];
