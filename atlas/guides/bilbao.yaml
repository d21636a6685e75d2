name: Bilbao
aka: [Bilbo]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [43.2615, -2.9285]
categories: [city]
tagline: Titanium curves on an iron river
expect: "Bilbao swapped its shipyards for the Guggenheim and a riverside of new architecture, and remains a working Basque city in a tight green valley. Eating means moving from bar to bar. Drizzle is common all year, and much is shut on Sunday evenings and Mondays."
highlights: [Inside Serra's steel spirals, Pintxos round Plaza Nueva, The hanging ferry at Portugalete]
bestMonths: [5, 6, 7, 9, 10]
nights: [2, 3]
climate:
  highC: [13, 14, 17, 18, 21, 24, 26, 26, 25, 21, 17, 14]
  lowC: [5, 5, 6, 8, 11, 14, 16, 16, 14, 11, 8, 6]
  rainDays: [13, 11, 11, 13, 11, 7, 7, 8, 8, 11, 13, 12]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 28, accessMinutes: 12, advice: "Walk the river or take the tram beside it. One Barik card can be shared on the metro, tram and funicular.", links: [[Artxanda, Abando, cable-car, 25], [Artxanda, Casco Viejo, cable-car, 30]] }
areas:
  - { name: Abando, aka: [Ensanche], at: [43.2640, -2.9360], stay: true, about: "The bankers' grid on the left bank." }
  - { name: Casco Viejo, at: [43.2575, -2.9235], stay: true, about: "The original seven streets." }
  - { name: Artxanda, at: [43.2740, -2.9205], about: "The ridge on the north side." }
  - { name: Getxo, at: [43.3350, -3.0130], about: "Mansions at the mouth of the estuary." }
hubs:
  - { name: Bilbao Airport, is: airport, code: BIO, at: [43.3050, -2.9060], by: bus, minutes: 35, how: "Bus A3247 stops on Gran Vía and at the coach station." }
  - { name: Bilbao Intermodal, is: coach, at: [43.2612, -2.9500], by: metro, minutes: 15, how: "The terminal connects with San Mamés metro." }
dishes:
  - { name: bacalao al pil-pil, for: meal, diets: [gluten-free], about: "Salt cod in an emulsion of its own juices and oil." }
  - { name: a gilda, for: snack, about: "Olive, anchovy and pickled pepper on a stick." }
  - { name: txakoli, for: drink, about: "A sharp young white from the coast." }
sights:
  - { name: Guggenheim Museum, aka: [Guggenheim Museum Bilbao], is: gallery, area: Abando, at: [43.2686, -2.9340], fame: 5, minutes: 150, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-19:00; Jul-Aug 10:00-19:00", book: advised,
      why: "Gehry's ship of titanium scales", about: "Richard Serra's walk-through sculptures are permanent, and the rest changes." }
  - { name: Seven Streets, aka: [Casco Viejo, Siete Calles], is: quarter, area: Casco Viejo, at: [43.2568, -2.9238], fame: 5, minutes: 60, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Glazed balconies and beret shops", about: "Parallel lanes run from the small Gothic cathedral to the river." }
  - { name: Plaza Nueva, is: nightlife, area: Casco Viejo, at: [43.2591, -2.9227], fame: 4, minutes: 60, tags: [food, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A bar under nearly every arch", about: "Children play football in the middle while their parents graze." }
  - { name: Riverside walk, aka: [Zubizuri], is: quarter, area: Abando, at: [43.2663, -2.9280], fame: 4, minutes: 45, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "To the giant spider and the flower dog", about: "The quay leads from Calatrava's white bridge round the outside of the museum." }
  - { name: Fine Arts Museum, aka: [Bilbao Fine Arts Museum], is: gallery, area: Abando, at: [43.2660, -2.9380], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Sa 10:00-20:00; Su 10:00-15:00",
      why: "El Greco to Chillida", about: "The city's own collection stands in Doña Casilda park." }
  - { name: La Ribera Market, is: market, area: Casco Viejo, at: [43.2553, -2.9243], fame: 3, minutes: 35, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 08:00-14:30", best: morning,
      why: "An art deco hall moored by the river", about: "Hake and beans are sold beyond a bay of pintxo counters." }
  - { name: Artxanda viewpoint, aka: [Artxanda Funicular], is: viewpoint, area: Artxanda, at: [43.2738, -2.9207], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 1, hours: "08:15-22:00", best: sunset, kids: great,
      why: "Why locals call the city the Hole", about: "A red funicular climbs to the park in three minutes." }
  - { name: Vizcaya Bridge, aka: [Puente Colgante], is: landmark, area: Getxo, at: [43.3232, -3.0170], fame: 4, minutes: 60, tags: [architecture, views], setting: outdoor, price: 2, hours: "10:00-14:00,16:00-19:00", kids: great,
      why: "The first transporter bridge", about: "Cross on the high walkway and return in the gondola slung beneath." }
  - { name: Algorta old port, is: quarter, area: Getxo, at: [43.3490, -3.0150], fame: 2, minutes: 55, tags: [views, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "White cottages above Ereaga beach", about: "People take their drinks out on to the steps." }
  - { name: Azkuna Zentroa, is: landmark, area: Abando, at: [43.2598, -2.9370], fame: 3, minutes: 30, tags: [architecture], setting: indoor, price: 0, hours: "09:00-21:00",
      why: "Forty-three columns, no two alike", about: "Philippe Starck remade a wine warehouse, with swimmers visible overhead." }
  - { name: San Mamés Stadium, is: stadium, area: Abando, at: [43.2642, -2.9494], fame: 3, minutes: 90, tags: [sport], setting: mixed, price: 2, hours: "Tu-Su 10:00-19:00", kids: great,
      why: "The club that fields only Basques", about: "Athletic's museum and tour pause on match days." }
  - { name: Itsasmuseum, is: museum, area: Abando, at: [43.2665, -2.9460], fame: 2, minutes: 65, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 11:00-18:00",
      why: "What the river used to do", about: "The maritime museum keeps dry docks and a red crane called Carola." }
eateries:
  - { name: Café Iruña, area: Abando, at: [43.2625, -2.9282], cuisine: [basque, cafe], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-23:00",
      why: "Lamb skewers amid tiles of 1903" }
  - { name: Gure Toki, area: Casco Viejo, at: [43.2594, -2.9224], cuisine: [pintxos], price: 2, serves: [lunch, dinner], hours: "Mo,Tu,Th-Sa 11:00-23:00; Su 11:00-16:00",
      why: "The inventive corner of Plaza Nueva" }
  - { name: La Viña del Ensanche, area: Abando, at: [43.2615, -2.9328], cuisine: [pintxos], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-22:30",
      why: "Acorn-fed ham since 1927" }
  - { name: Víctor Montes, area: Casco Viejo, at: [43.2588, -2.9223], cuisine: [basque], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 13:30-15:30,20:00-22:30",
      why: "Cod two ways behind a gilt front" }
