name: Medellín
aka: [Medellin]
depth: short
country: CO
region: latin-america
timeZone: America/Bogota
at: [6.2095, -75.5690]
categories: [city]
tagline: Cable cars over a warm brick valley
expect: >-
  Medellín fills a steep valley where it feels like early summer all year, and is proud of the metro and cable cars that reach its poorest slopes.
  The centre is for daytime only. Visitors are drugged and robbed through bars and dating apps, and residents dislike Escobar tourism.
highlights: [Escalators and murals in Comuna 13, Botero's bronzes in the open air, A cable car into the forest]
bestMonths: [1, 2, 3, 7, 8, 12]
nights: [3, 4]
climate:
  highC: [28, 28, 28, 28, 28, 28, 29, 29, 28, 27, 27, 27]
  lowC: [17, 17, 18, 18, 18, 17, 17, 17, 17, 17, 17, 17]
  rainDays: [8, 9, 12, 16, 18, 13, 12, 14, 16, 19, 17, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 24, accessMinutes: 16, advice: "A Cívica card covers the metro, tram and cable cars. El Poblado's hotels are well uphill from the station, so use app taxis at night." }
areas:
  - { name: El Poblado, at: [6.2110, -75.5700], stay: true, about: "Leafy slopes of hotels and bars." }
  - { name: Centro, at: [6.2500, -75.5680], about: "The crowded commercial heart." }
  - { name: Zona Norte, at: [6.2760, -75.5640], about: "Gardens and museums by the university." }
  - { name: Laureles, at: [6.2480, -75.5900], stay: true, about: "Flat, shady avenues near the stadium." }
  - { name: San Javier, at: [6.2520, -75.6190], about: "Self-built hillsides in the west." }
hubs:
  - { name: José María Córdova Airport, is: airport, code: MDE, at: [6.1710, -75.4280], by: taxi, minutes: 40, how: "White fixed-fare taxis come through the tunnel from Rionegro." }
  - { name: Terminal del Norte, is: coach, at: [6.2785, -75.5710], by: metro, minutes: 35, how: "A footbridge leads to Caribe station on line A." }
dishes:
  - { name: bandeja paisa, for: meal, about: "Beans, rice, pork belly, sausage, egg, plantain and avocado on one platter." }
  - { name: buñuelos, for: snack, diets: [vegetarian], about: "Hot round fritters of cheese dough." }
  - { name: aguardiente, for: drink, about: "Aniseed cane spirit, bought by the bottle for the table." }
sights:
  - { name: Comuna 13 escalators, is: quarter, area: San Javier, at: [6.2490, -75.6220], fame: 5, minutes: 150, tags: [art, history, music], setting: outdoor, price: 0, hours: "09:00-18:00", effort: moderate, best: morning, everyDay: true,
      why: "Hip-hop and paint after the fighting", about: "Outdoor escalators climb a district that the army stormed in 2002.", tip: "A guide who lives here can explain what the souvenir stalls now hide." }
  - { name: Plaza Botero, is: square, area: Centro, at: [6.2522, -75.5685], fame: 5, minutes: 35, tags: [art], setting: outdoor, price: 0, hours: "08:00-18:00", everyDay: true,
      why: "Twenty-three plump bronzes", about: "The artist's gift to his home town stands by the chequered Palace of Culture." }
  - { name: Metrocable to Parque Arví, is: ride, area: Zona Norte, at: [6.3000, -75.5585], fame: 5, minutes: 210, tags: [views, nature], setting: outdoor, price: 2, hours: "Tu-Su 09:00-17:30", kids: great,
      why: "Over rooftops, then over treetops", about: "Board at Acevedo and change at Santo Domingo for woodland walks and a farm market.", tip: "After a holiday Monday the upper line rests on Tuesday." }
  - { name: Museum of Antioquia, aka: [Museo de Antioquia], is: gallery, area: Centro, at: [6.2525, -75.5692], fame: 4, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00",
      why: "A whole floor of Botero canvases", about: "The art deco former city hall also keeps its Pedro Nel Gómez frescoes." }
  - { name: Casa de la Memoria, is: museum, area: Centro, at: [6.2460, -75.5567], fame: 4, minutes: 75, tags: [history], setting: indoor, price: 0, hours: "Tu-Fr 09:00-17:30; Sa-Su 10:00-15:30", kids: dull,
      why: "The conflict in its victims' words", about: "Recorded testimony leads to a dark room of family photographs." }
  - { name: Parque Explora, is: museum, area: Zona Norte, at: [6.2705, -75.5655], fame: 3, minutes: 160, tags: [science, animals], setting: mixed, price: 2, hours: "We-Su 10:00-17:00", kids: great,
      why: "Experiments and giant Amazon fish", about: "Four red boxes house a science centre above a freshwater aquarium." }
  - { name: Botanical Garden, aka: [Jardín Botánico de Medellín], is: garden, area: Zona Norte, at: [6.2700, -75.5640], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Iguanas under a wooden honeycomb", about: "The orchid canopy and a small lake lie beside Universidad station." }
  - { name: Pueblito Paisa, is: viewpoint, area: Centro, at: [6.2362, -75.5802], fame: 3, minutes: 55, tags: [views], setting: outdoor, price: 0, hours: "07:00-21:00", best: sunset, effort: moderate, everyDay: true,
      why: "The valley lighting up all round", about: "A mock village square tops Nutibara hill." }
  - { name: Museum of Modern Art, aka: [MAMM], is: gallery, area: El Poblado, at: [6.2238, -75.5740], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 1, hours: "We-Su 11:00-17:00",
      why: "Débora Arango in a steelworks", about: "Her once-banned satires are the core of the collection." }
  - { name: La 70, is: nightlife, area: Laureles, at: [6.2495, -75.5888], fame: 3, minutes: 110, tags: [nightlife, music], setting: mixed, price: 0, hours: "19:00-02:00", best: evening, kids: no,
      why: "Salsa and vallenato, door after door", about: "Locals go out on this avenue south of Estadio station." }
  - { name: Provenza, is: quarter, area: El Poblado, at: [6.2082, -75.5650], fame: 3, minutes: 70, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Terraces beside a bamboo-lined stream", about: "Boutiques give way to loud bars as the night goes on." }
  - { name: Plaza Minorista, is: market, area: Centro, at: [6.2575, -75.5735], fame: 2, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 06:00-16:00; Su 06:00-13:00", best: morning,
      why: "Taste granadilla and tree tomato", about: "Come to the door by taxi, since the surrounding blocks are unsafe." }
eateries:
  - { name: Mondongo's, area: El Poblado, at: [6.2100, -75.5668], cuisine: [colombian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:00; Su 11:30-19:00", why: "Tripe soup with all its side plates" }
  - { name: Salón Versalles, area: Centro, at: [6.2517, -75.5652], cuisine: [cafe, argentine], price: 1, serves: [breakfast, lunch, snack], hours: "08:00-18:00", why: "Empanadas on Junín since 1961" }
  - { name: Carmen, area: El Poblado, at: [6.2108, -75.5655], cuisine: [colombian], price: 4, serves: [dinner], hours: "Mo-Sa 18:30-22:00", book: advised, why: "Tasting menus in a sunken garden" }
  - { name: Hacienda Junín, area: Centro, at: [6.2512, -75.5655], cuisine: [colombian], price: 2, serves: [lunch], hours: "12:00-18:00", why: "Bandeja paisa on a wooden balcony" }
