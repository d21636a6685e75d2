name: Puerto Iguazú
aka: [Puerto Iguazu, Iguazu Falls, Iguazú, Iguaçu Falls]
depth: short
country: AR
region: latin-america
timeZone: America/Argentina/Cordoba
at: [-25.5975, -54.5735]
categories: [adventure]
rhythm: nature
tagline: A river falling off the edge of a forest
expect: >-
  A small red-earth town that exists for the 275 waterfalls twenty minutes away. Give the Argentine walkways a whole day and the Brazilian panorama half of another.
  Crossing needs a passport and, for some nationalities, a Brazilian visa. Floods occasionally close the catwalks, and the coatis bite.
highlights: [Standing over the Devil's Throat, A boat into the spray, The full sweep from Brazil]
bestMonths: [3, 4, 5, 8, 9]
nights: [2, 3]
climate:
  highC: [32, 32, 31, 28, 24, 22, 23, 25, 27, 29, 30, 31]
  lowC: [21, 21, 20, 17, 13, 12, 11, 12, 14, 17, 18, 20]
  rainDays: [10, 9, 8, 8, 8, 8, 7, 7, 9, 11, 9, 10]
transport:
  mode: taxi
  kmh: 40
  accessMinutes: 8
  advice: "Buses run from the terminal to the falls about every twenty minutes. A taxi is quicker over the border. Inside the Argentine park you walk or take the little train."
  links: [[Town, Brazilian side, taxi, 60], [Argentine falls, Brazilian side, taxi, 90], [Town, Argentine falls, taxi, 50], [Argentine falls, Upper river, train, 35], [Town, Upper river, taxi, 75], [Upper river, Brazilian side, taxi, 115]]
areas:
  - { name: Town, at: [-25.5990, -54.5730], stay: true, about: "Hotels and grills near the meeting of two rivers." }
  - { name: Argentine falls, at: [-25.6850, -54.4450], about: "Forest trails above and below the water." }
  - { name: Upper river, at: [-25.7000, -54.4420], about: "The far end of the park railway." }
  - { name: Brazilian side, at: [-25.6140, -54.4800], about: "The park gate outside Foz do Iguaçu." }
hubs:
  - { name: Cataratas del Iguazú Airport, is: airport, code: IGR, at: [-25.7320, -54.4760], by: taxi, minutes: 25, how: "Shared vans and taxis meet each flight." }
  - { name: Puerto Iguazú bus terminal, is: coach, at: [-25.5980, -54.5720], by: walk, minutes: 5, how: "It stands in the middle of town." }
dishes:
  - { name: grilled surubí, for: meal, about: "Firm steaks of a huge river catfish." }
  - { name: chipa, for: snack, about: "Chewy rolls of cassava starch and cheese." }
  - { name: tereré, for: drink, about: "Yerba mate made with iced water or juice." }
sights:
  - { name: Devil's Throat, aka: [Garganta del Diablo], is: nature, area: Upper river, at: [-25.7010, -54.4450], fame: 5, minutes: 90, tags: [nature, views], setting: outdoor, price: 3, hours: "08:30-16:30", kids: great,
      why: "Half the river drops at your feet", about: "A level catwalk runs a kilometre from the train to the lip.", tip: "Collect a timed train ticket as soon as you enter; one park fee covers every trail." }
  - { name: Upper Circuit, is: hike, area: Argentine falls, at: [-25.6865, -54.4455], fame: 5, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-17:00", kids: great,
      why: "Rainbows seen from the brink", about: "The step-free walkway crosses the tops of a long curtain of falls." }
  - { name: Brazilian falls trail, is: nature, area: Brazilian side, at: [-25.6150, -54.4790], fame: 5, minutes: 200, tags: [nature, views], setting: outdoor, price: 2, hours: "09:00-16:30", book: required, effort: moderate, kids: great,
      why: "All of it in one view", about: "A park bus takes you to a cliff path that ends on a drenched platform." }
  - { name: Lower Circuit, is: hike, area: Argentine falls, at: [-25.6840, -54.4440], fame: 4, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate,
      why: "Stairs to the foot of Salto Bossetti", about: "Capuchin monkeys often cross the path on the way down." }
  - { name: Gran Aventura boat, is: boat, area: Argentine falls, at: [-25.6820, -54.4500], fame: 4, minutes: 135, tags: [adventure], setting: outdoor, price: 4, hours: "09:00-16:30", book: advised, effort: moderate, kids: no,
      why: "Driven straight into a waterfall", about: "Dry bags are provided, and under-twelves are not taken." }
  - { name: Parque das Aves, is: zoo, area: Brazilian side, at: [-25.6138, -54.4825], fame: 4, minutes: 110, tags: [animals], setting: outdoor, price: 2, hours: "09:00-16:30", kids: great,
      why: "Macaws skimming your head", about: "Walk-through aviaries opposite the park gate shelter rescued Atlantic Forest birds." }
  - { name: Three Borders Landmark, aka: [Hito Tres Fronteras], is: viewpoint, area: Town, at: [-25.5947, -54.5905], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The sun going down on Paraguay", about: "Each country has painted an obelisk on its own bank." }
  - { name: Güirá Oga, is: zoo, area: Town, at: [-25.6215, -54.5470], fame: 3, minutes: 100, tags: [animals, nature], setting: outdoor, price: 2, hours: "Tu-Su 09:30-16:00", kids: great,
      why: "A hospital for forest animals", about: "Guides show the toucans and cats too badly hurt to be released." }
  - { name: Hummingbird Garden, aka: [Jardín de los Picaflores], is: garden, area: Town, at: [-25.5985, -54.5690], fame: 3, minutes: 40, tags: [animals], setting: outdoor, price: 1, hours: "Mo-Sa 15:00-17:30",
      why: "A back yard humming with wings", about: "One family has hung out feeders for decades; it shuts in rain." }
  - { name: Macuco Trail, is: hike, area: Argentine falls, at: [-25.6785, -54.4490], fame: 2, minutes: 160, tags: [nature, animals], setting: outdoor, price: 0, hours: "08:00-15:00", effort: moderate,
      why: "Jungle without the crowds", about: "An earth track leads 3.5 km to the slender Arrechea fall." }
  - { name: La Feirinha, is: market, area: Town, at: [-25.5945, -54.5715], fame: 2, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "16:00-22:30", best: evening,
      why: "Stuffed olives, salami and cold beer", about: "Brazilians cross over to snack and stock up at these stalls." }
eateries:
  - { name: La Rueda 1975, area: Town, at: [-25.5988, -54.5712], cuisine: [argentine], price: 3, serves: [lunch, dinner], hours: "Mo-Tu 18:30-23:00; We-Su 12:30-23:00", why: "River fish and home-made pasta" }
  - { name: Aqva, area: Town, at: [-25.5993, -54.5708], cuisine: [argentine], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Pacú with cassava and palm hearts" }
  - { name: El Quincho del Tío Querido, area: Town, at: [-25.6005, -54.5735], cuisine: [steak], price: 3, serves: [dinner], hours: "18:30-23:30", why: "Big steaks with live guitar" }
  - { name: La Selva, area: Argentine falls, at: [-25.6825, -54.4530], cuisine: [grill], price: 3, serves: [lunch], hours: "11:30-15:30", why: "A cool buffet inside the park" }
