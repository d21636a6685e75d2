name: Phoenix
aka: [Scottsdale, Valley of the Sun]
depth: short
country: US
region: north-america
timeZone: America/Phoenix
at: [33.4530, -112.0740]
categories: [city]
tagline: Saguaros at the end of the street
expect: "Phoenix and its neighbours form one huge low grid with desert peaks poking through. Winter is warm and clear, and rooms cost most in February and March. From June to September it passes 40 degrees daily, trails close and the heat kills unprepared walkers."
highlights: [Cactus at the Desert Botanical Garden, Frank Lloyd Wright's winter camp, Katsina dolls at the Heard]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [2, 4]
climate:
  highC: [20, 22, 26, 30, 35, 40, 41, 41, 38, 32, 25, 19]
  lowC: [8, 9, 12, 16, 21, 26, 29, 29, 26, 19, 12, 7]
  rainDays: [3, 3, 2, 1, 0, 0, 3, 3, 2, 2, 2, 3]
closingDays: Dec 25 off
transport: { mode: car, kmh: 40, accessMinutes: 7, advice: "Hire a car, or use ride apps and driverless Waymo taxis. Light rail links downtown with the Central Avenue museums." }
areas:
  - { name: Downtown, at: [33.4590, -112.0730], stay: true, about: "Arenas, murals and museums." }
  - { name: Papago, at: [33.4580, -111.9470], about: "Red buttes between three cities." }
  - { name: Scottsdale, at: [33.5060, -111.9470], stay: true, about: "Resorts and galleries under Camelback." }
  - { name: McDowell foothills, at: [33.6065, -111.8455], about: "The north-eastern edge of town." }
  - { name: Desert Ridge, at: [33.6675, -111.9785], about: "New suburbs on the northern loop." }
  - { name: South Mountain, at: [33.3455, -112.0585], about: "A whole range kept as a city park." }
hubs:
  - { name: Sky Harbor Airport, is: airport, code: PHX, at: [33.4355, -112.0000], by: taxi, minutes: 15, how: "The free Sky Train also connects to light rail and car hire." }
dishes:
  - { name: a Sonoran hot dog, for: meal, about: "Wrapped in bacon and buried in beans and salsa." }
  - { name: fry bread, for: meal, about: "Puffed dough topped with chilli or honey." }
  - { name: a chimichanga, for: meal, about: "The deep-fried burrito that Arizona claims." }
sights:
  - { name: Desert Botanical Garden, is: garden, area: Papago, at: [33.4620, -111.9445], fame: 5, minutes: 130, tags: [nature], setting: outdoor, price: 3, hours: "08:00-16:00", best: morning,
      why: "Giant cacti with hummingbirds", about: "Five loop trails flower in March and April." }
  - { name: Taliesin West, is: landmark, area: McDowell foothills, at: [33.6065, -111.8455], fame: 5, minutes: 90, tags: [architecture], setting: mixed, price: 3, hours: "09:00-16:00; Jun-Sep Th-Su 09:00-12:00; Jul off", book: required, kids: dull,
      why: "Built by apprentices from desert rock", about: "Wright wintered and taught here from 1937." }
  - { name: Musical Instrument Museum, is: museum, area: Desert Ridge, at: [33.6675, -111.9785], fame: 5, minutes: 190, tags: [music], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Hear every country as you walk by", about: "There is a room of gongs and drums to hit." }
  - { name: Heard Museum, is: museum, area: Downtown, at: [33.4726, -112.0722], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00",
      why: "The Southwest's Native nations", about: "An upstairs gallery confronts the government boarding schools." }
  - { name: Camelback Mountain, aka: [Echo Canyon Trail], is: hike, area: Scottsdale, at: [33.5213, -111.9735], fame: 4, minutes: 170, tags: [adventure, views], setting: outdoor, price: 0, hours: "Oct-Apr 07:30-17:00", best: morning, effort: hard, kids: no,
      why: "A scramble with handrails", about: "The trail gains about 400 metres with no shade." }
  - { name: Hole-in-the-Rock, is: viewpoint, area: Papago, at: [33.4565, -111.9453], fame: 4, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, daylight: true, hours: "06:00-19:00", best: sunset, kids: great,
      why: "A natural window facing west", about: "The path round the back takes ten minutes." }
  - { name: Old Town Scottsdale, is: quarter, area: Scottsdale, at: [33.4935, -111.9260], fame: 4, minutes: 80, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "Turquoise shops and a swing-door saloon", about: "Galleries stay open on Thursday evenings." }
  - { name: Phoenix Art Museum, is: gallery, area: Downtown, at: [33.4670, -112.0728], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 3, hours: "We-Su 10:00-17:00",
      why: "Kusama's room of fireflies", about: "Western landscapes and couture fill other wings." }
  - { name: Dobbins Lookout, is: viewpoint, area: South Mountain, at: [33.3455, -112.0585], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "06:00-19:00; Su 10:00-19:00", best: sunset,
      why: "Drive up to see the whole valley", about: "On one Sunday a month the road is kept for cyclists." }
  - { name: Phoenix Zoo, is: zoo, area: Papago, at: [33.4510, -111.9480], fame: 3, minutes: 170, tags: [animals], setting: outdoor, price: 3, hours: "09:00-16:00; Jun-Aug 07:00-13:00", kids: great,
      why: "Bighorn sheep on a real butte", about: "The Arizona Trail shows what lives beyond the suburbs." }
  - { name: Arizona Science Center, is: museum, area: Downtown, at: [33.4485, -112.0662], fame: 2, minutes: 130, tags: [science], setting: indoor, price: 2, hours: "10:30-16:00", kids: great,
      why: "A cool refuge with a planetarium", about: "One stage simulates a monsoon storm." }
  - { name: Roosevelt Row, is: quarter, area: Downtown, at: [33.4587, -112.0690], fame: 2, minutes: 50, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Murals and bungalow bars", about: "Crowds come on the first Friday of the month." }
eateries:
  - { name: Pizzeria Bianco, area: Downtown, at: [33.4492, -112.0656], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:00-21:00",
      why: "Pistachio and red onion pizza" }
  - { name: Matt's Big Breakfast, area: Downtown, at: [33.4568, -112.0723], cuisine: [diner], price: 1, serves: [breakfast, lunch], hours: "07:00-14:00",
      why: "Thick bacon and griddle cakes" }
  - { name: The Mission, area: Scottsdale, at: [33.4920, -111.9243], cuisine: [latin-american], price: 3, serves: [lunch, dinner], hours: "11:00-15:00,17:00-22:00",
      why: "Pork shoulder tacos by candlelight" }
  - { name: Sugar Bowl, area: Scottsdale, at: [33.4942, -111.9260], cuisine: [diner, ice-cream], price: 1, serves: [lunch, dinner, snack], hours: "11:00-21:00", kids: great,
      why: "A pink soda fountain of 1958" }
