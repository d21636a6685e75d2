name: Tulum
depth: short
country: MX
region: latin-america
timeZone: America/Cancun
at: [20.2115, -87.4630]
categories: [beach]
rhythm: beach
tagline: Clifftop ruins and flooded caves
expect: >-
  Tulum is a highway town, a costly strip of beach hotels several kilometres away and a walled Maya port, with freshwater sinkholes in the forest behind.
  Sargassum weed can bury the sand from April to October. Taxis and entry fees are steep, and many cenotes take only cash.
highlights: [A Maya temple above the Caribbean, Snorkelling among stalactites, Floating down a canal in Sian Ka'an]
bestMonths: [1, 2, 3, 11, 12]
nights: [3, 5]
climate:
  highC: [28, 29, 30, 31, 32, 32, 32, 32, 32, 31, 30, 28]
  lowC: [19, 19, 21, 22, 23, 24, 23, 23, 23, 22, 21, 20]
  rainDays: [7, 4, 3, 3, 6, 10, 8, 9, 13, 13, 9, 7]
transport: { mode: car, kmh: 32, accessMinutes: 8, advice: "Hire a car for the cenotes or flag a shared van on the highway. Taxis have no meters, so settle the fare first. The one beach road jams in the evening." }
areas:
  - { name: Tulum Pueblo, at: [20.2115, -87.4630], stay: true, about: "The town proper, with the cheaper beds and the taco stands." }
  - { name: Tulum Beach, at: [20.1600, -87.4530], stay: true, about: "Thatched hotels on one narrow road." }
  - { name: Jaguar Park, at: [20.2120, -87.4320], about: "The ticketed reserve around the ruins and northern beaches." }
  - { name: Cobá road, at: [20.2470, -87.4640], about: "Sinkholes and forest on the way inland." }
  - { name: Akumal coast, at: [20.3250, -87.3700], about: "Bays and cave systems along the highway north." }
  - { name: Sian Ka'an, at: [20.0780, -87.6130], about: "Protected lagoons and marsh to the south." }
hubs:
  - { name: Tulum Airport, is: airport, code: TQO, at: [20.1720, -87.6600], by: bus, minutes: 55, how: "ADO coaches cost a fraction of the taxi fare." }
  - { name: Cancún Airport, is: airport, code: CUN, at: [21.0400, -86.8740], by: car, minutes: 120, how: "Follow highway 307 south, or book a shuttle." }
  - { name: Tulum ADO station, is: coach, at: [20.2105, -87.4650], by: walk, minutes: 5, how: "Coaches stop on the main avenue." }
dishes:
  - { name: tikin xic, for: meal, about: "Fish rubbed with achiote and grilled in a banana leaf." }
  - { name: panuchos, for: snack, about: "Fried tortillas stuffed with black beans and topped with turkey." }
  - { name: agua de chaya, for: drink, diets: [vegan, vegetarian], about: "A cold green drink of tree spinach and pineapple." }
sights:
  - { name: Tulum ruins, aka: [Zona Arqueológica de Tulum], is: ruins, area: Jaguar Park, at: [20.2149, -87.4297], fame: 5, minutes: 150, tags: [history, views], setting: outdoor, price: 3, hours: "08:00-16:00", best: morning, effort: moderate,
      why: "A walled port on a sea cliff", about: "The town was still trading when Spanish ships passed in 1518.", tip: "Leave disposable plastic bottles behind; they are refused at the gate." }
  - { name: Gran Cenote, is: nature, area: Cobá road, at: [20.2466, -87.4641], fame: 5, minutes: 90, tags: [nature, animals], setting: outdoor, price: 3, hours: "08:00-16:30", best: morning, kids: great,
      why: "Swim through a cave with terrapins", about: "Two clear pools are joined by a cavern where swallows and bats roost." }
  - { name: Playa Paraíso, is: beach, area: Jaguar Park, at: [20.2010, -87.4335], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great,
      why: "The widest stretch of white sand", about: "Fishermen nearby run short trips to the reef; charges for the surrounding park change often." }
  - { name: Cenote Dos Ojos, is: nature, area: Akumal coast, at: [20.3246, -87.3910], fame: 4, minutes: 120, tags: [nature, adventure], setting: mixed, price: 2, hours: "08:00-17:00",
      why: "Divers' torches glowing beneath you", about: "Twin openings lead into one of the longest flooded cave systems known." }
  - { name: Cobá, is: ruins, area: Cobá road, at: [20.4910, -87.7330], fame: 4, minutes: 160, tags: [history, nature], setting: outdoor, price: 2, hours: "08:00-16:00", kids: great, effort: moderate,
      why: "Cycle between pyramids in the forest", about: "Raised white roads link the groups of temples, and bikes are hired inside." }
  - { name: Muyil lagoon float, is: boat, area: Sian Ka'an, at: [20.0710, -87.6050], fame: 4, minutes: 150, tags: [nature, adventure], setting: outdoor, price: 3, hours: "08:00-16:00", kids: great,
      why: "Drift down a Maya trading channel", about: "Village boatmen cross two lagoons and leave you to the current in a life jacket." }
  - { name: Akumal Bay, is: beach, area: Akumal coast, at: [20.3955, -87.3145], fame: 4, minutes: 150, tags: [beach, animals], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Green turtles grazing near the shore", about: "The seagrass beds can be snorkelled only with a licensed guide.", tip: "Turtle tours pause on Mondays and in February and September." }
  - { name: Muyil ruins, aka: [Muyil], is: ruins, area: Sian Ka'an, at: [20.0788, -87.6135], fame: 3, minutes: 60, tags: [history, nature], setting: outdoor, price: 1, hours: "08:00-16:30",
      why: "A steep temple with nobody about", about: "Behind the pyramid a boardwalk crosses the swamp to the lagoon." }
  - { name: Cenote Calavera, is: nature, area: Cobá road, at: [20.2292, -87.4575], fame: 3, minutes: 60, tags: [adventure, nature], setting: outdoor, price: 2, hours: "09:00-16:30", effort: moderate,
      why: "Jump through the eye of a skull", about: "Three holes drop into deep water, and a ladder is the only way out." }
  - { name: Laguna Kaan Luum, is: nature, area: Sian Ka'an, at: [20.1640, -87.5510], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 2, hours: "09:00-16:00", kids: great,
      why: "Waist-deep water round a dark pit", about: "A warm, pale lagoon encircles a roped-off sinkhole some 80 metres deep." }
  - { name: Ven a la Luz, is: landmark, area: Tulum Beach, at: [20.1495, -87.4590], fame: 2, minutes: 20, tags: [art], setting: outdoor, price: 1, hours: "09:00-18:00",
      why: "A wooden giant opening her chest", about: "Daniel Popper's ten-metre figure stands in a small sculpture garden at the Ahau hotel." }
  - { name: Calle Centauro, is: nightlife, area: Tulum Pueblo, at: [20.2112, -87.4605], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "19:00-01:00", best: evening, kids: no,
      why: "Mojitos and bands at town prices", about: "Open-fronted bars crowd the block south of the main avenue." }
eateries:
  - { name: Taquería Honorio, area: Tulum Pueblo, at: [20.2118, -87.4590], cuisine: [yucatecan], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 06:30-13:30", why: "Roast pork tacos until they run out" }
  - { name: El Camello Jr, area: Tulum Pueblo, at: [20.2075, -87.4720], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mo,Tu,Th-Sa 11:00-20:30; Su 11:00-18:00", why: "Heaped ceviche by the highway" }
  - { name: Burrito Amor, area: Tulum Pueblo, at: [20.2095, -87.4685], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00", why: "Burritos wrapped in banana leaf" }
  - { name: Hartwood, area: Tulum Beach, at: [20.1480, -87.4600], cuisine: [mexican, grill], price: 4, serves: [dinner], hours: "We-Su 17:30-22:00; Sep-Oct off", book: required, why: "The day's catch over a wood fire" }
