name: Gran Canaria
aka: [Las Palmas, Las Palmas de Gran Canaria, Maspalomas]
depth: short
country: ES
region: europe
timeZone: Atlantic/Canary
at: [28.1390, -15.4340]
categories: [beach, adventure]
rhythm: beach
tagline: Dunes, ravines and a city beach
expect: "This round island has a real city in the often cloudy north, purpose-built resorts in the sunny south and pine-clad crags in between. It is warm all winter. The coast motorway is quick, but mountain roads are slow and twisting, and the summit can be fifteen degrees colder."
highlights: [The dunes at Maspalomas, The walk to Roque Nublo, An evening on Las Canteras]
bestMonths: [1, 2, 3, 4, 5, 10, 11, 12]
nights: [5, 7]
climate:
  highC: [21, 21, 22, 23, 24, 25, 27, 28, 27, 26, 24, 22]
  lowC: [15, 15, 16, 16, 18, 19, 21, 22, 21, 20, 18, 16]
  rainDays: [3, 3, 2, 1, 0, 0, 0, 0, 1, 2, 4, 5]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 36, accessMinutes: 10, advice: "Blue Global buses serve the coast well and the villages a few times a day. Hire a small car for the interior.", links: [[Mountains, Las Palmas, car, 70], [Mountains, South coast, car, 75], [Mountains, North, car, 60]] }
areas:
  - { name: Las Palmas, at: [28.1200, -15.4280], stay: true, about: "A long port city with its old town at one end and its beach at the other." }
  - { name: South coast, at: [27.7600, -15.5900], stay: true, about: "Hotels from Maspalomas to Mogán." }
  - { name: Mountains, at: [27.9850, -15.6050], about: "A collapsed volcano ringed with almond villages." }
  - { name: North, at: [28.1100, -15.6200], about: "Banana terraces and old market towns." }
hubs:
  - { name: Gran Canaria Airport, is: airport, code: LPA, at: [27.9375, -15.3895], by: bus, minutes: 45, how: "Bus 60 goes to Las Palmas and bus 66 to Maspalomas." }
dishes:
  - { name: papas arrugadas, for: snack, diets: [vegetarian, vegan], about: "Salt-crusted potatoes with red mojo sauce." }
  - { name: ropa vieja, for: meal, about: "Chickpeas fried with shredded meat." }
  - { name: bienmesabe, for: snack, diets: [vegetarian], about: "A sweet almond and egg-yolk paste." }
sights:
  - { name: Maspalomas Dunes, is: beach, area: South coast, at: [27.7440, -15.5770], fame: 5, minutes: 160, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A small Sahara ending in the sea", about: "Walkers must keep to the marked paths across the reserve." }
  - { name: Roque Nublo, is: hike, area: Mountains, at: [27.9655, -15.6015], fame: 5, minutes: 110, tags: [nature, views], setting: outdoor, price: 0, hours: "09:00-17:00", effort: moderate, book: required,
      why: "An 80-metre monolith above the clouds", about: "The short, rocky trail needs a timed permit, and is reached by bus as parking is banned." }
  - { name: Las Canteras Beach, is: beach, area: Las Palmas, at: [28.1400, -15.4365], fame: 5, minutes: 150, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "City sand behind a natural reef", about: "Low tide leaves a lagoon full of fish." }
  - { name: Vegueta, is: quarter, area: Las Palmas, at: [28.1005, -15.4155], fame: 4, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Pine balconies and bronze dogs", about: "The quarter founded in 1478 surrounds a dark stone cathedral." }
  - { name: Casa de Colón, is: museum, area: Las Palmas, at: [28.1015, -15.4142], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00; Su 10:00-15:00",
      why: "Columbus's stop for repairs", about: "The governor's house has charts and a mock ship's cabin." }
  - { name: Puerto de Mogán, is: quarter, area: South coast, at: [27.8170, -15.7640], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A low-rise marina draped in flowers", about: "A sheltered beach lies next to it." }
  - { name: Tejeda, is: quarter, area: Mountains, at: [27.9950, -15.6155], fame: 4, minutes: 60, tags: [views, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A white village on the crater wall", about: "Its almond trees blossom around the start of February." }
  - { name: Painted Cave, aka: [Cueva Pintada], is: museum, area: North, at: [28.1443, -15.6550], fame: 3, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 10:30-18:00; Su 11:00-17:00", book: advised,
      why: "Geometric murals from before Spain", about: "A whole native village is roofed over in the middle of Gáldar." }
  - { name: Teror, is: quarter, area: North, at: [28.0592, -15.5477], fame: 3, minutes: 65, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "The island's pilgrimage town", about: "Sunday stalls behind the basilica sell spreadable chorizo." }
  - { name: Canarian Botanical Garden, aka: [Jardín Botánico Canario Viera y Clavijo], is: garden, area: Las Palmas, at: [28.0650, -15.4620], fame: 3, minutes: 85, tags: [nature], setting: outdoor, price: 0, hours: "10:00-18:00", effort: moderate,
      why: "Dragon trees down a ravine", about: "Hundreds of its plants grow wild only in these islands." }
  - { name: Puerto de las Nieves, is: quarter, area: North, at: [28.1005, -15.7105], fame: 3, minutes: 80, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Rock pools under huge sea cliffs", about: "Agaete's blue and white harbour faces Tenerife." }
  - { name: Vegueta Market, is: market, area: Las Palmas, at: [28.1030, -15.4130], fame: 2, minutes: 30, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 07:00-14:00", best: morning,
      why: "Papayas and thistle-set cheese", about: "The hall has traded since the 1850s." }
eateries:
  - { name: La Marinera, area: Las Palmas, at: [28.1490, -15.4325], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:30-23:00",
      why: "Local fish at the tip of Las Canteras" }
  - { name: El Herreño, area: Las Palmas, at: [28.1027, -15.4137], cuisine: [canarian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Roast pork and gofio by the market" }
  - { name: Dulcería Nublo, area: Mountains, at: [27.9953, -15.6152], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "10:00-18:00",
      why: "Almond cakes since 1946" }
  - { name: La Cofradía de Mogán, area: South coast, at: [27.8160, -15.7665], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "The fishermen's guild restaurant" }
