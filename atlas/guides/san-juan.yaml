name: San Juan
aka: [San Juan Puerto Rico, Puerto Rico]
depth: short
country: PR
region: latin-america
timeZone: America/Puerto_Rico
at: [18.4655, -66.1165]
categories: [city, beach]
tagline: Blue cobbles between two fortresses
expect: >-
  Puerto Rico's capital has a walled Spanish town on an islet, with high-rise beaches and the bars of Santurce to the east.
  US entry rules and prices apply. Cruise crowds fill the old streets at midday, Condado's surf has dangerous currents, and hurricane season peaks in September.
highlights: [Kites on the lawn at El Morro, Salsa at La Placita, Fritters by the sea at Piñones]
bestMonths: [1, 2, 3, 4, 12]
nights: [3, 4]
climate:
  highC: [28, 29, 29, 30, 31, 32, 32, 32, 32, 31, 30, 29]
  lowC: [22, 22, 23, 24, 25, 26, 26, 26, 26, 25, 24, 23]
  rainDays: [14, 10, 9, 10, 12, 10, 14, 14, 13, 13, 15, 15]
closingDays: Jan 1,Dec 25 off; Nov 22-Nov 28 Th off
transport: { mode: taxi, kmh: 26, accessMinutes: 8, advice: "Old San Juan is walked, with a few hills. Uber and white fixed-fare taxis cover the rest far faster than the buses." }
areas:
  - { name: Old San Juan, aka: [Viejo San Juan], at: [18.4660, -66.1160], stay: true, about: "Seven blocks of balconied houses inside the walls." }
  - { name: Santurce, aka: [Condado], at: [18.4510, -66.0690], stay: true, about: "Museums, murals and bars behind the beach hotels." }
  - { name: Isla Verde, at: [18.4450, -66.0050], about: "The long beach by the airport, and the mangroves past it." }
hubs:
  - { name: Luis Muñoz Marín Airport, is: airport, code: SJU, at: [18.4385, -66.0040], by: taxi, minutes: 25, how: "The dispatcher writes the zone fare on a slip." }
  - { name: San Juan cruise piers, is: port, at: [18.4625, -66.1130], by: walk, minutes: 10, how: "The old town starts across the road." }
dishes:
  - { name: mofongo, for: meal, about: "Fried green plantain pounded with garlic and crackling." }
  - { name: alcapurrias, for: snack, about: "Root-vegetable fritters filled with beef or crab." }
  - { name: a piña colada, for: drink, about: "Rum, pineapple and coconut cream, claimed by two bars here." }
sights:
  - { name: El Morro, aka: [Castillo San Felipe del Morro], is: castle, area: Old San Juan, at: [18.4708, -66.1238], fame: 5, minutes: 110, tags: [history, views], setting: mixed, price: 1, hours: "09:30-16:30", kids: great, effort: moderate,
      why: "Six levels of guns facing the ocean", about: "The fort that beat off Drake stands beyond a great windy lawn.", tip: "Keep the ticket, which also admits you to San Cristóbal." }
  - { name: Old San Juan streets, aka: [Calle del Cristo], is: quarter, area: Old San Juan, at: [18.4650, -66.1177], fame: 5, minutes: 80, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Painted fronts and slag-blue setts", about: "Follow Calle del Cristo up from its tiny chapel, then turn along Sol or Luna." }
  - { name: Castillo San Cristóbal, is: castle, area: Old San Juan, at: [18.4672, -66.1110], fame: 4, minutes: 80, tags: [history, views], setting: mixed, price: 1, hours: "09:30-16:30", kids: great, effort: moderate,
      why: "Tunnels and a prisoner's drawings", about: "The larger of the two forts guarded the approach by land." }
  - { name: Paseo de la Princesa, is: viewpoint, area: Old San Juan, at: [18.4630, -66.1180], fame: 4, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Under the walls to the red gate", about: "The promenade passes the Raíces fountain and curls round the bay." }
  - { name: San Juan Cathedral, is: church, area: Old San Juan, at: [18.4658, -66.1180], fame: 3, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-16:00; Su 12:30-15:00", everyDay: true,
      why: "The tomb of Ponce de León", about: "Sailors walked straight up from the sea gate to give thanks here." }
  - { name: La Placita de Santurce, is: nightlife, area: Santurce, at: [18.4513, -66.0705], fame: 4, minutes: 120, tags: [nightlife, music], setting: outdoor, price: 0, hours: "Th-Su 18:00-01:00", best: evening, kids: no,
      why: "A market square turned street party", about: "Dancing spills from the bars once the fruit stalls shut." }
  - { name: Museo de Arte de Puerto Rico, is: gallery, area: Santurce, at: [18.4483, -66.0662], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Th-Su 11:00-17:00",
      why: "Island painting from Campeche on", about: "A former hospital holds the galleries, with a sculpture garden behind." }
  - { name: Isla Verde Beach, is: beach, area: Isla Verde, at: [18.4440, -66.0170], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The city's broadest sand", about: "Chairs are for hire, and the water is usually kinder than at Condado." }
  - { name: Escambrón Beach, is: beach, area: Old San Juan, at: [18.4665, -66.0900], fame: 3, minutes: 100, tags: [beach, animals], setting: outdoor, price: 0, hours: "08:30-17:00", kids: great,
      why: "Snorkelling inside a reef", about: "Turtles sometimes feed in this palm-backed cove near the old town." }
  - { name: Piñones, is: nature, area: Isla Verde, at: [18.4580, -65.9870], fame: 3, minutes: 120, tags: [food, nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Wood-fire kiosks and mangroves", about: "An Afro-Puerto Rican shore community with a cycle path, liveliest on Sundays." }
  - { name: Museo de las Américas, is: museum, area: Old San Juan, at: [18.4682, -66.1200], fame: 2, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Th-Su 13:00-16:00",
      why: "Carved saints in the Ballajá barracks", about: "Its rooms cover folk art and the island's Taíno and African inheritance." }
  - { name: La Factoría, is: nightlife, area: Old San Juan, at: [18.4675, -66.1170], fame: 3, minutes: 90, tags: [nightlife, music], setting: indoor, price: 2, hours: "18:00-01:00", best: evening, kids: no,
      why: "One bar hidden behind another", about: "Unmarked doors lead from cocktails to a salsa floor." }
eateries:
  - { name: Café Manolín, area: Old San Juan, at: [18.4650, -66.1150], cuisine: [puerto-rican], price: 1, serves: [breakfast, lunch], hours: "Mo-Sa 07:00-15:00", why: "Rice and beans at a diner counter" }
  - { name: El Jibarito, area: Old San Juan, at: [18.4671, -66.1148], cuisine: [puerto-rican], price: 2, serves: [lunch, dinner], hours: "11:00-20:30", why: "Country cooking on Calle Sol" }
  - { name: Barrachina, area: Old San Juan, at: [18.4645, -66.1172], cuisine: [puerto-rican], price: 3, serves: [lunch, dinner], hours: "We-Su 11:30-21:00", why: "Mofongo and a disputed piña colada" }
  - { name: Marmalade, area: Old San Juan, at: [18.4654, -66.1135], cuisine: [international], price: 4, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 17:30-22:00", book: required, kids: dull, why: "Five courses and a white bean soup" }
  - { name: La Casita Blanca, area: Santurce, at: [18.4420, -66.0535], cuisine: [puerto-rican], price: 2, serves: [lunch], hours: "11:30-16:00", why: "Stews from a chalkboard" }
