/** A kind of thing to do that any town offers in some form. */
export type Idea = {
  /** `{town}` stands for the place's name. */
  title: string;
  /** How it reads in a day's title. */
  theme: string;
  hint: string;
  minutes: number;
  needsDaylight?: boolean;
  needsShops?: boolean;
  bestTime?: 'sunset';
};

function idea(minutes: number, title: string, theme: string, hint: string): Idea {
  return { title, theme, hint, minutes };
}

function outdoors(...fields: Parameters<typeof idea>): Idea {
  return { ...idea(...fields), needsDaylight: true };
}

function inShops(...fields: Parameters<typeof idea>): Idea {
  return { ...idea(...fields), needsShops: true };
}

function atSunset(...fields: Parameters<typeof idea>): Idea {
  return { ...idea(...fields), bestTime: 'sunset' };
}

// The two lists differ in length, so that they pair up differently each time round.
export const MORNINGS = [
  idea(120, 'Walk the centre of {town}', 'the centre on foot', 'Get your bearings, and a map'),
  inShops(105, 'Look for a market or food shops', 'local food', 'Ask which day the market is held'),
  outdoors(120, 'A longer walk out of town', 'open country', 'Ask for a marked path'),
  idea(105, 'Seek out the oldest buildings', 'old buildings', 'Start at the main square or street'),
  outdoors(120, 'See {town} by bike or on foot', 'a wider circuit', 'Ask where to hire a bike'),
  idea(105, 'Breakfast out, then a new district', 'a new district', 'Go where the locals queue'),
  idea(120, 'Find a guided walk or a local guide', 'local stories', 'Ask a day ahead'),
  outdoors(105, 'A morning with your camera', 'morning light', 'Side streets are quietest early'),
];

export const AFTERNOONS = [
  idea(105, 'A museum or some local history', 'local history', 'Check what is open today'),
  outdoors(105, 'An afternoon in a park or green space', 'green space', 'Bring something to eat'),
  idea(90, 'Look for local art or crafts', 'art and crafts', 'Try galleries and workshops'),
  inShops(90, 'Browse the independent shops', 'small shops', 'Ask what is made nearby'),
  idea(105, 'A swim, a spa or some sport', 'a swim', 'Ask where the locals go'),
  idea(105, 'See what is on in {town}', 'what is on', 'Look for a match, a fair or a concert'),
  idea(120, 'Try a class or a tasting', 'something new', 'These usually need booking'),
];

/** For guides whose rhythm is `beach` or `nature`, where there may be no town. */
export const RURAL_MORNINGS = [
  outdoors(120, 'A walk on a marked trail', 'a local trail', 'Ask which paths are open today'),
  idea(120, 'Go back to a favourite spot', 'a second look', 'It looks different at another hour'),
  idea(
    150,
    'An outing with a local guide',
    'a guided outing',
    'Ask a day ahead what runs this season',
  ),
  outdoors(105, 'Look for birds and wildlife', 'wildlife', 'They are most active early'),
];

export const RURAL_AFTERNOONS = [
  idea(105, 'A swim, a sauna or a massage', 'a rest for the legs', 'Ask at your hotel'),
  outdoors(90, 'Find a view and stay a while', 'a quiet view', 'Bring a book and a drink'),
  idea(90, 'Look for local produce or crafts', 'local makers', 'Ask what is made nearby'),
];

export const EXTRAS = [
  idea(60, 'Try a local speciality', 'a local treat', 'Ask a baker or a stallholder'),
  idea(60, 'Explore the side streets', 'side streets', 'Leave the map in your pocket'),
  inShops(60, 'Find a bookshop or the library', 'books', 'Good for local maps and notices'),
];

export const QUIET_DAY = idea(
  90,
  'See how {town} spends a day off',
  'a day off',
  'Shops may be shut today',
);

export const SKIES = {
  sunsets: [
    atSunset(45, 'Sunset from an open spot', 'sunset', 'Ask for a view to the west'),
    atSunset(45, 'A walk at sunset', 'sunset', 'The best light of the day'),
  ],
  polarNight: idea(
    45,
    'Catch the midday twilight',
    'polar twilight',
    'The sun does not rise today',
  ),
  aurora: atSunset(60, 'Watch for the aurora', 'the night sky', 'It needs a clear sky, and luck'),
  midnightSun: atSunset(
    45,
    'A walk in the midnight sun',
    'midnight sun',
    'The sun does not set today',
  ),
};

export const AWAY = {
  centre: idea(120, 'Walk the centre of {town}', 'the centre on foot', 'Pick up a map first'),
  bestKnown: idea(120, 'See what {town} is known for', 'its sights', 'Ask what is open today'),
};

export function formatIdeaTitle({ title }: Idea, townName: string): string {
  return title.replace('{town}', townName);
}

/** The idea that an item's title came from, if it came from one. */
export function findIdea(title: string, town: string): Idea | undefined {
  return [
    MORNINGS,
    AFTERNOONS,
    RURAL_MORNINGS,
    RURAL_AFTERNOONS,
    EXTRAS,
    QUIET_DAY,
    ...Object.values(SKIES),
  ]
    .flat()
    .find((each) => formatIdeaTitle(each, town) === title);
}
