name: Trieste
aka: [Trst, Triest]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [45.6500, 13.7685]
categories: [city, hidden-gems]
tagline: Vienna's old port, fuelled by coffee
expect: >-
  The Habsburgs' harbour is now Italy's far corner, with imperial facades, literary cafés and sauerkraut on the menu.
  Bathing is from concrete and pebbles. In winter the bora wind can make it hard to stand, and an espresso here is ordered as a nero.
highlights: [A great square open to the sea, Maximilian's white castle, An afternoon at Caffè San Marco]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [9, 10, 13, 17, 22, 26, 29, 29, 24, 19, 14, 10]
  lowC: [4, 4, 7, 11, 15, 19, 21, 21, 17, 13, 9, 5]
  rainDays: [7, 6, 7, 8, 9, 8, 6, 7, 8, 8, 10, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 19, accessMinutes: 11, advice: "Buy bus tickets at tobacconists or in the TPL FVG app. Number 6 follows the coast to Miramare, and 42 climbs to the cave." }
areas:
  - { name: Città Vecchia, at: [45.6480, 13.7680], stay: true, about: "Lanes between the waterfront and San Giusto hill." }
  - { name: Borgo Teresiano, at: [45.6535, 13.7745], stay: true, about: "Maria Theresa's grid on former salt pans." }
  - { name: Miramare, at: [45.6980, 13.7220], about: "The bathing shore to the north-west." }
  - { name: The Karst, at: [45.7095, 13.7645], about: "The limestone plateau behind the city." }
  - { name: San Sabba, at: [45.6210, 13.7890], about: "An industrial district by the stadium." }
hubs:
  - { name: Trieste Centrale, is: station, at: [45.6575, 13.7720], by: walk, minutes: 15, how: "Follow Corso Cavour to the waterfront." }
  - { name: Trieste Airport, is: airport, code: TRS, at: [45.8205, 13.4865], by: train, minutes: 55, how: "A walkway leads to the airport's station, half an hour from Centrale." }
dishes:
  - { name: jota, for: meal, about: "Bean, potato and sauerkraut soup with smoked pork." }
  - { name: presnitz, for: snack, diets: [vegetarian], about: "A pastry coil packed with nuts and raisins." }
  - { name: a capo in b, for: drink, about: "A miniature cappuccino in a glass." }
sights:
  - { name: Piazza Unità d'Italia, is: square, area: Città Vecchia, at: [45.6501, 13.7677], fame: 5, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Three sides of palaces, one of water", about: "Shipping and insurance firms built much of it." }
  - { name: Miramare Castle, aka: [Castello di Miramare], is: palace, area: Miramare, at: [45.7025, 13.7124], fame: 5, minutes: 150, tags: [history, nature, views], setting: mixed, price: 2, hours: "09:00-18:30; Nov-Feb 09:00-16:00",
      why: "A doomed emperor's seaside home", about: "Maximilian planted the park, then sailed for Mexico before the rooms were finished." }
  - { name: San Giusto Cathedral, aka: [Trieste Cathedral], is: church, area: Città Vecchia, at: [45.6465, 13.7724], fame: 4, minutes: 35, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 12:00-17:00", effort: moderate,
      why: "Two churches joined, with gold apses", about: "A Roman tombstone was sawn in half to make the doorposts." }
  - { name: San Giusto Castle, is: castle, area: Città Vecchia, at: [45.6473, 13.7735], fame: 4, minutes: 55, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00", effort: moderate,
      why: "Rampart walks over the gulf", about: "The town hall's original bell-strikers stand at the entrance." }
  - { name: Molo Audace, is: viewpoint, area: Città Vecchia, at: [45.6525, 13.7670], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A stone pier for the evening stroll", about: "It has no railings, so stay off when the bora blows." }
  - { name: Canal Grande, is: quarter, area: Borgo Teresiano, at: [45.6527, 13.7725], fame: 4, minutes: 40, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7",
      why: "James Joyce crossing a bridge", about: "The blue domes of the Serbian church rise near its inner end." }
  - { name: Revoltella Museum, is: gallery, area: Città Vecchia, at: [45.6470, 13.7630], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "A baron's rooms, extended by Scarpa", about: "The Suez Canal financier left his house and a fund for buying modern art." }
  - { name: Grotta Gigante, is: nature, area: The Karst, at: [45.7098, 13.7646], fame: 4, minutes: 75, tags: [nature, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00", book: advised, kids: great, effort: hard,
      why: "One chamber nearly 100 metres high", about: "There are 500 steps down and as many up, at a steady 11°C." }
  - { name: Risiera di San Sabba, is: museum, area: San Sabba, at: [45.6209, 13.7893], fame: 3, minutes: 65, tags: [history], setting: mixed, price: 0, hours: "09:00-17:00", kids: no,
      why: "A rice mill made into a Nazi camp", about: "The cells remain, and steel plates mark where the crematorium stood." }
  - { name: Roman Theatre, is: ruins, area: Città Vecchia, at: [45.6492, 13.7717], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Tergeste's seats, seen from the street", about: "Slum clearance uncovered them in 1938." }
  - { name: Barcola promenade, is: beach, area: Miramare, at: [45.6850, 13.7470], fame: 3, minutes: 70, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Sunbathing on the pavement", about: "Ladders drop into deep water beside a pine grove with playgrounds." }
  - { name: Via Torino, is: nightlife, area: Città Vecchia, at: [45.6466, 13.7642], fame: 2, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-24:00", best: evening, kids: dull,
      why: "Spritz the Austrian way", about: "Unless you ask for Aperol, you will get white wine and soda." }
eateries:
  - { name: Buffet da Pepi, area: Borgo Teresiano, at: [45.6510, 13.7712], cuisine: [triestine], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 10:00-21:00", why: "Boiled pork and horseradish since 1897" }
  - { name: Caffè San Marco, area: Borgo Teresiano, at: [45.6533, 13.7803], cuisine: [cafe, italian], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Tu-Su 09:00-20:00", why: "Marble tables and a bookshop" }
  - { name: Siora Rosa, area: Città Vecchia, at: [45.6467, 13.7657], cuisine: [triestine], price: 2, serves: [lunch], hours: "Tu-Sa 10:00-16:00", why: "Bread gnocchi with goulash" }
  - { name: Caffè degli Specchi, area: Città Vecchia, at: [45.6504, 13.7683], cuisine: [cafe], price: 3, serves: [breakfast, lunch, drinks], hours: "08:00-21:00", why: "A front-row seat on the square" }
  - { name: Eataly Trieste, area: Città Vecchia, at: [45.6475, 13.7608], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00", why: "Pasta in the old wine warehouse" }
