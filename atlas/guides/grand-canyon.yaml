name: Grand Canyon
aka: [Grand Canyon South Rim, Grand Canyon Village]
depth: short
country: US
region: north-america
timeZone: America/Phoenix
at: [36.0565, -112.1390]
categories: [adventure]
rhythm: nature
tagline: A mile down and two billion years back
expect: "This guide covers the South Rim, which is open all year and at 2,100 metres gets snow. Walking even a little way down changes the view entirely, but the climb back takes twice as long and summer heat below is deadly. There is an entry fee, with a large surcharge for visitors from abroad. Lodges fill a year ahead."
highlights: [First sight from Mather Point, Down the ridge to Ooh Aah Point, Sunset at Hopi Point]
bestMonths: [4, 5, 9, 10]
nights: [1, 3]
climate:
  highC: [7, 8, 12, 16, 21, 28, 29, 28, 24, 18, 12, 6]
  lowC: [-7, -6, -4, -1, 2, 6, 10, 10, 6, 1, -4, -8]
  rainDays: [5, 5, 5, 3, 2, 1, 6, 8, 5, 4, 3, 5]
transport: { mode: car, kmh: 42, accessMinutes: 10, advice: "Park early and use the free shuttles. Hermit Road is shuttle-only from March to November, as is the Kaibab trailhead all year; Desert View needs a car.", links: [[Village, Hermit Road, bus, 35], [Village, Yaki Point, bus, 40], [Hermit Road, Yaki Point, bus, 75], [Hermit Road, Desert View Drive, car, 75], [Yaki Point, Desert View Drive, car, 55]] }
areas:
  - { name: Village, at: [36.0580, -112.1280], stay: true, about: "Lodges, the station and the visitor centre." }
  - { name: Hermit Road, at: [36.0700, -112.1750], about: "Overlooks to the west." }
  - { name: Yaki Point, at: [36.0540, -112.0840], about: "A promontory closed to private cars." }
  - { name: Desert View Drive, at: [36.0250, -111.8800], about: "Forty kilometres of rim to the east." }
hubs:
  - { name: Flagstaff Airport, is: airport, code: FLG, at: [35.1400, -111.6720], by: car, minutes: 105, how: "Hire a car and take Highway 180 north." }
  - { name: Phoenix Sky Harbor Airport, is: airport, code: PHX, at: [33.4355, -112.0000], by: car, minutes: 225, how: "Add time for the queue at the park gate after mid-morning." }
dishes:
  - { name: a Navajo taco, for: meal, about: "Fry bread loaded with chilli, cheese and lettuce." }
  - { name: elk chilli, for: meal, about: "A lodge standby made with farmed meat." }
  - { name: prickly pear lemonade, for: drink, diets: [vegetarian, vegan], about: "Turned bright pink by cactus fruit." }
sights:
  - { name: Mather Point, is: viewpoint, area: Village, at: [36.0617, -112.1078], fame: 5, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "Where the ground suddenly stops", about: "The railed outcrop is five minutes from the main car park." }
  - { name: Bright Angel Trail, is: hike, area: Village, at: [36.0573, -112.1436], fame: 5, minutes: 170, tags: [nature, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard, best: morning,
      why: "Switchbacks to the first resthouse", about: "The return trip is five kilometres with a 340-metre climb.", tip: "Never try for the river and back in a day. The top is icy in winter." }
  - { name: Hopi Point, is: viewpoint, area: Hermit Road, at: [36.0745, -112.1550], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Buttes glowing in both directions", about: "It juts further north than its neighbours." }
  - { name: South Kaibab Trail, aka: [Ooh Aah Point], is: hike, area: Yaki Point, at: [36.0530, -112.0838], fame: 4, minutes: 110, tags: [views, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "The most view for the least descent", about: "There is no water on the way to Ooh Aah Point, and mules have priority." }
  - { name: Desert View Watchtower, is: landmark, area: Desert View Drive, at: [36.0441, -111.8262], fame: 4, minutes: 60, tags: [architecture, art, views], setting: mixed, price: 0, hours: "09:00-16:00",
      why: "Hopi murals in a stone tower", about: "Mary Colter modelled it on Puebloan ruins in 1932." }
  - { name: Trail of Time, is: hike, area: Village, at: [36.0650, -112.1200], fame: 4, minutes: 70, tags: [science, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Each long step is a million years", about: "Rocks from the depths stand along a level stretch of rim." }
  - { name: Yavapai Geology Museum, is: museum, area: Village, at: [36.0660, -112.1176], fame: 3, minutes: 40, tags: [science], setting: indoor, price: 0, hours: "09:00-17:00", kids: great,
      why: "Name the layers through the window", about: "Geologists chose the site for its clear view of them." }
  - { name: Hermits Rest, is: landmark, area: Hermit Road, at: [36.0620, -112.2110], fame: 3, minutes: 40, tags: [architecture], setting: mixed, price: 0, hours: "09:00-16:30",
      why: "A huge fireplace at the road's end", about: "The soot was rubbed on to make it look old." }
  - { name: Lipan Point, is: viewpoint, area: Desert View Drive, at: [36.0328, -111.8532], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The best look at the river", about: "The Colorado bends round a delta once farmed by Puebloans." }
  - { name: Kolb Studio, is: gallery, area: Village, at: [36.0580, -112.1425], fame: 2, minutes: 30, tags: [art, history], setting: indoor, price: 0, hours: "09:00-16:00",
      why: "Two daredevil photographers' house", about: "It clings to the edge above the trail." }
  - { name: Hopi House, is: shop, area: Village, at: [36.0577, -112.1367], fame: 2, minutes: 30, tags: [shopping, art], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Native crafts sold here since 1905", about: "The better rugs and pots are upstairs." }
  - { name: Stargazing at the visitor centre, is: activity, area: Village, at: [36.0590, -112.1093], fame: 3, minutes: 45, tags: [science, nature], setting: outdoor, price: 0, hours: "20:30-23:30; May-Aug 15 21:15-23:30", best: evening, kids: great,
      why: "The Milky Way, unaided", about: "Bring a torch and a coat, and keep to paved paths." }
eateries:
  - { name: El Tovar Dining Room, area: Village, at: [36.0574, -112.1377], cuisine: [american], price: 4, serves: [breakfast, lunch, dinner], hours: "07:00-10:00,11:30-14:00,17:00-21:00", book: required,
      why: "Dark timber and linen, from 1905" }
  - { name: Fred Harvey Burger, area: Village, at: [36.0570, -112.1408], cuisine: [american], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", kids: great,
      why: "Simple plates in Bright Angel Lodge" }
  - { name: Maswik Food Court, area: Village, at: [36.0530, -112.1445], cuisine: [american], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-20:00",
      why: "Quick trays near the trailhead" }
  - { name: Yavapai Tavern, area: Village, at: [36.0535, -112.1190], cuisine: [pub], price: 2, serves: [dinner, drinks], hours: "16:00-21:30",
      why: "Arizona beers among the pines" }
