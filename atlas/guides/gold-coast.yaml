name: Gold Coast
aka: [Surfers Paradise]
depth: short
country: AU
region: oceania
timeZone: Australia/Brisbane
at: [-28.0020, 153.4290]
categories: [beach]
rhythm: beach
tagline: Surf, towers and roller coasters
expect: >-
  A wall of high-rises follows some 50 kilometres of surf beach, with theme parks to the north and rainforest on the ranges behind.
  Surfers Paradise is brash, and things get calmer as you go south. Swim only between the flags, and avoid late November, when school leavers take over.
highlights: [Watching surfers from Burleigh Head, Lorikeets landing on your arm, A waterfall through a cave roof]
bestMonths: [4, 5, 6, 8, 9, 10]
nights: [3, 5]
climate:
  highC: [29, 29, 28, 26, 24, 21, 21, 22, 24, 25, 27, 28]
  lowC: [22, 22, 21, 18, 15, 13, 12, 13, 15, 17, 19, 21]
  rainDays: [9, 11, 11, 9, 8, 7, 5, 4, 5, 7, 8, 9]
closingDays: Apr 25,Dec 25 off
transport: { mode: car, kmh: 32, accessMinutes: 10, advice: "The G:link tram and buses run along the coast for 50 cents a ride. The hinterland needs a car.", links: [[Surfers Paradise, Springbrook, car, 60], [Burleigh, Springbrook, car, 55]] }
areas:
  - { name: Surfers Paradise, at: [-28.0020, 153.4290], stay: true, about: "The tallest towers and loudest nights." }
  - { name: Burleigh, at: [-28.0900, 153.4520], stay: true, about: "Pines, creeks and cafés on the southern coast." }
  - { name: Oxenford, at: [-27.8900, 153.3150], about: "The theme-park strip on the motorway." }
  - { name: Springbrook, at: [-28.2100, 153.2600], about: "The wet rim of an ancient volcano." }
hubs:
  - { name: Gold Coast Airport, aka: [Coolangatta], is: airport, code: OOL, at: [-28.1665, 153.5130], by: bus, minutes: 60, how: "Bus 777 connects with the tram." }
dishes:
  - { name: king prawns, for: meal, about: "Bought cooked from the trawlers and peeled on the grass." }
  - { name: a burger with the lot, for: meal, about: "That means beetroot, pineapple and a fried egg." }
  - { name: smashed avocado, for: meal, diets: [vegetarian], about: "On toast with feta, after the morning surf." }
sights:
  - { name: Surfers Paradise Beach, is: beach, area: Surfers Paradise, at: [-28.0015, 153.4315], fame: 5, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: morning, kids: great,
      why: "Breakers at the foot of skyscrapers", about: "The towers shade the sand by mid-afternoon." }
  - { name: Burleigh Head, aka: [Burleigh Head National Park], is: hike, area: Burleigh, at: [-28.0915, 153.4585], fame: 5, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Rainforest above a famous point break", about: "Humpbacks pass offshore from June to October." }
  - { name: Currumbin Wildlife Sanctuary, is: zoo, area: Burleigh, at: [-28.1358, 153.4885], fame: 4, minutes: 210, tags: [animals], setting: outdoor, price: 3, hours: "09:00-16:00", kids: great,
      why: "Wild parrots fed from tin plates", about: "A little railway circles the koalas and kangaroo paddock." }
  - { name: SkyPoint, aka: [Q1], is: viewpoint, area: Surfers Paradise, at: [-28.0063, 153.4297], fame: 4, minutes: 55, tags: [views], setting: indoor, price: 2, hours: "08:00-20:00", best: sunset,
      why: "Canals and coast from level 77", about: "The brave can pay more to climb outside." }
  - { name: Warner Bros. Movie World, is: theme-park, area: Oxenford, at: [-27.9075, 153.3125], fame: 4, minutes: 360, tags: [adventure], setting: outdoor, price: 4, hours: "10:00-17:00", kids: great, book: advised,
      why: "Australia's biggest roller coaster", about: "Superhero rides, with a gentler cartoon zone." }
  - { name: Dreamworld, is: theme-park, area: Oxenford, at: [-27.8635, 153.3155], fame: 3, minutes: 330, tags: [adventure, animals], setting: outdoor, price: 4, hours: "10:00-17:00", kids: great,
      why: "Rides for every height, and tigers", about: "The most varied park for families with mixed ages." }
  - { name: Natural Bridge, is: nature, area: Springbrook, at: [-28.2305, 153.2425], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A creek pouring into a basalt cave", about: "Glow-worms light the ceiling after dark." }
  - { name: Tallebudgera Creek, is: beach, area: Burleigh, at: [-28.0975, 153.4590], fame: 4, minutes: 110, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Blue water without the waves", about: "It is clearest on a rising tide." }
  - { name: HOTA Gallery, aka: [Home of the Arts], is: gallery, area: Surfers Paradise, at: [-28.0005, 153.4165], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 0, hours: "10:00-16:00",
      why: "Australian art in a harlequin tower", about: "There is a children's gallery below and a bar on top." }
  - { name: Point Danger, aka: [Snapper Rocks], is: viewpoint, area: Burleigh, at: [-28.1650, 153.5505], fame: 3, minutes: 50, tags: [views, sport], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Stand in two states and watch the surfers", about: "The New South Wales border runs through the lighthouse." }
  - { name: Miami Marketta, is: market, area: Burleigh, at: [-28.0705, 153.4375], fame: 3, minutes: 90, tags: [food, music], setting: mixed, price: 0, hours: "Fr,Sa 17:00-22:00", best: evening,
      why: "Street food and bands in a warehouse lane", about: "Families come early and share long tables." }
  - { name: The Spit, is: nature, area: Surfers Paradise, at: [-27.9380, 153.4280], fame: 2, minutes: 60, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Dunes with the skyline far behind", about: "A sea wall leads out along the harbour entrance." }
eateries:
  - { name: Rick Shores, area: Burleigh, at: [-28.0890, 153.4555], cuisine: [asian], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: required, why: "Bug rolls with waves at the window" }
  - { name: Peter's Fish Market, area: Surfers Paradise, at: [-27.9640, 153.4265], cuisine: [seafood], price: 2, serves: [lunch], hours: "10:00-19:00", why: "Pick a fillet and have it fried" }
  - { name: Bumbles Café, area: Surfers Paradise, at: [-27.9935, 153.4250], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:30-14:30", why: "Cakes by the river at Budds Beach" }
  - { name: BMD Northcliffe Surf Club, area: Surfers Paradise, at: [-28.0100, 153.4318], cuisine: [australian], price: 2, serves: [breakfast, lunch, dinner], hours: "07:30-20:30", kids: great, why: "Steaks that pay for the lifesavers" }
