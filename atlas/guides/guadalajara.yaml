name: Guadalajara
aka: [GDL]
depth: short
country: MX
region: latin-america
timeZone: America/Mexico_City
at: [20.6750, -103.3550]
categories: [city]
tagline: Mariachi, murals and tequila
expect: >-
  Jalisco's capital has a chain of stone plazas at its heart, Orozco's fiercest murals and two old towns, Tlaquepaque and Zapopan, swallowed by its suburbs.
  Traffic is heavy and the centre empties after dark. Cartel violence flares in the state and governments advise against travel to parts of it, so read the current advice.
highlights: [Orozco's Man of Fire overhead, Mariachi bands in Tlaquepaque, A sandwich drowned in chilli sauce]
bestMonths: [1, 2, 3, 10, 11, 12]
nights: [2, 4]
climate:
  highC: [25, 27, 29, 31, 33, 31, 27, 27, 27, 27, 26, 25]
  lowC: [9, 10, 12, 14, 16, 17, 17, 16, 16, 15, 12, 10]
  rainDays: [2, 1, 1, 1, 3, 14, 21, 19, 15, 6, 2, 2]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 26, accessMinutes: 14, advice: "Line 3 joins Zapopan, the cathedral and Tlaquepaque; pay with a Mi Movilidad card. Call a car by app at night." }
areas:
  - { name: Centro, at: [20.6768, -103.3450], stay: true, about: "Plazas, arcades and markets around the cathedral." }
  - { name: Colonia Americana, at: [20.6740, -103.3660], stay: true, about: "Old mansions turned into cafés and bars." }
  - { name: Tlaquepaque, at: [20.6400, -103.3120], about: "A potters' town of courtyards and traffic-free streets." }
  - { name: Zapopan, at: [20.7210, -103.3910], about: "A pilgrimage centre in the north-west." }
  - { name: Huentitán, at: [20.7290, -103.3090], about: "Where the city stops at the edge of a canyon." }
hubs:
  - { name: Guadalajara Airport, is: airport, code: GDL, at: [20.5260, -103.3080], by: taxi, minutes: 40, how: "Pay for a fixed-fare taxi at the booth in arrivals." }
  - { name: Nueva Central Camionera, is: coach, at: [20.6210, -103.2860], by: metro, minutes: 35, how: "Take line 3 from Central de Autobuses." }
dishes:
  - { name: a torta ahogada, for: meal, about: "Pork in a hard sourdough roll, soaked in tomato and chilli sauces." }
  - { name: birria, for: meal, about: "Goat cooked slowly with dried chillies and served in its broth." }
  - { name: tejuino, for: drink, about: "Lightly fermented maize with lime sorbet and salt." }
sights:
  - { name: Hospicio Cabañas, aka: [Museo Cabañas], is: gallery, area: Centro, at: [20.6769, -103.3380], fame: 5, minutes: 90, tags: [art, architecture, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Orozco's burning man in the dome", about: "A former orphanage of 23 courtyards whose chapel was frescoed in the late 1930s.", tip: "The benches are there so that you can lie back and look up." }
  - { name: Guadalajara Cathedral, aka: [Catedral de Guadalajara], is: church, area: Centro, at: [20.6771, -103.3472], fame: 5, minutes: 40, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-19:00", everyDay: true,
      why: "Yellow spires among four plazas", about: "The tiled towers replaced a pair that fell in the earthquake of 1818." }
  - { name: Tlaquepaque old town, aka: [Andador Independencia], is: quarter, area: Tlaquepaque, at: [20.6402, -103.3135], fame: 5, minutes: 120, tags: [shopping, art, music], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Pottery, blown glass and trumpets", about: "Craft showrooms fill the summer houses along Calle Independencia, and bands gather near El Parián." }
  - { name: Mercado San Juan de Dios, aka: [Mercado Libertad], is: market, area: Centro, at: [20.6755, -103.3400], fame: 4, minutes: 60, tags: [food, shopping, local-life], setting: indoor, price: 0, hours: "09:00-18:00", best: morning,
      why: "Three floors of saddles and tacos", about: "Nearly 3,000 stalls share one roof, with the kitchens on the middle level.", tip: "Keep your phone in a front pocket." }
  - { name: Government Palace, aka: [Palacio de Gobierno de Jalisco], is: palace, area: Centro, at: [20.6761, -103.3464], fame: 4, minutes: 35, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00",
      why: "Hidalgo looming over the stairs", about: "Orozco painted the rebel priest with a torch in his fist for these working state offices." }
  - { name: Templo Expiatorio, is: church, area: Colonia Americana, at: [20.6735, -103.3590], fame: 4, minutes: 30, tags: [architecture, religion], setting: indoor, price: 0, hours: "08:00-20:00", everyDay: true,
      why: "A spire made of stained glass", about: "This neo-Gothic church took 75 years to finish and has a clock with parading apostles." }
  - { name: Guadalajara Zoo, aka: [Zoológico Guadalajara], is: zoo, area: Huentitán, at: [20.7275, -103.3085], fame: 3, minutes: 210, tags: [animals, views], setting: outdoor, price: 2, hours: "We-Su 10:00-17:00", kids: great, effort: moderate,
      why: "Giraffes on the rim of a gorge", about: "The grounds are big enough to need their own train and chairlift." }
  - { name: Basilica of Zapopan, aka: [Basilica of Our Lady of Zapopan], is: church, area: Zapopan, at: [20.7213, -103.3922], fame: 3, minutes: 45, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-19:00", everyDay: true,
      why: "Home of a tiny travelling Virgin", about: "More than a million people walk the maize-paste figure back here each 12 October." }
  - { name: MUSA, aka: [Museo de las Artes], is: gallery, area: Colonia Americana, at: [20.6746, -103.3590], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 10:00-18:00; Su 10:00-15:00", kids: dull,
      why: "Two angry murals in a lecture hall", about: "The university's museum pairs its Orozcos with changing modern shows." }
  - { name: Plaza de la Liberación, is: square, area: Centro, at: [20.6771, -103.3455], fame: 3, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Dusk behind the cathedral towers", about: "The columns of the Degollado Theatre close its eastern end." }
  - { name: Avenida Chapultepec, is: nightlife, area: Colonia Americana, at: [20.6735, -103.3686], fame: 3, minutes: 90, tags: [nightlife, local-life], setting: mixed, price: 0, hours: "18:00-24:00", best: evening,
      why: "Terraces, skaters and street dancing", about: "A wide central promenade runs between two rows of bars." }
  - { name: Bosque Los Colomos, is: park, area: Zapopan, at: [20.7055, -103.3900], fame: 2, minutes: 75, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great,
      why: "Bold squirrels and a Japanese garden", about: "Pines and eucalyptus shade the springs that once supplied the city." }
eateries:
  - { name: Birriería Las 9 Esquinas, area: Centro, at: [20.6708, -103.3487], cuisine: [mexican], price: 2, serves: [breakfast, lunch], hours: "09:00-19:00", why: "Goat stew on a small old square" }
  - { name: La Chata, area: Centro, at: [20.6747, -103.3465], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", why: "Pozole and a queue since 1942" }
  - { name: Karne Garibaldi, area: Colonia Americana, at: [20.6808, -103.3668], cuisine: [mexican], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", kids: great, why: "Beef in its broth, served in seconds" }
  - { name: Casa Luna, area: Tlaquepaque, at: [20.6403, -103.3140], cuisine: [mexican], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-22:00; Su 12:30-19:00", why: "Mole under a lantern-hung tree" }
