name: Quebec City
aka: [Québec, Ville de Québec]
depth: short
country: CA
region: north-america
timeZone: America/Toronto
at: [46.8130, -71.2080]
categories: [city]
tagline: A walled French town on a cliff
expect: "The capital of New France keeps its ramparts, convents and tin roofs above the St Lawrence. The old town is small, steep and crowded when cruise ships are in. Winter is severe, but the city makes more of snow than almost anywhere."
highlights: [The boardwalk below the Château, Petit-Champlain in the snow, The bridge over Montmorency Falls]
bestMonths: [2, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [-7, -5, 0, 8, 17, 22, 25, 24, 19, 11, 4, -3]
  lowC: [-17, -16, -9, -1, 5, 11, 14, 13, 8, 2, -4, -12]
  rainDays: [12, 10, 10, 10, 11, 11, 12, 10, 10, 11, 11, 13]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 20, accessMinutes: 11, advice: "Walk, using the funicular between the lower and upper towns. Bus 800 goes to the top of the falls.", links: [[Upper Town, Lower Town, walk, 12]] }
areas:
  - { name: Upper Town, at: [46.8125, -71.2085], stay: true, about: "Everything inside the walls." }
  - { name: Lower Town, at: [46.8135, -71.2025], stay: true, about: "The first settlement, under the cliff." }
  - { name: Montcalm, at: [46.8030, -71.2230], about: "Avenues beside the battlefield." }
  - { name: Montmorency, at: [46.8880, -71.1480], about: "The shore facing the Île d'Orléans." }
  - { name: Sainte-Foy, at: [46.7520, -71.2890], about: "Suburbs by the bridges." }
hubs:
  - { name: Jean Lesage Airport, is: airport, code: YQB, at: [46.7925, -71.3845], by: taxi, minutes: 25, how: "Cabs charge a fixed fare to the centre." }
  - { name: Gare du Palais, is: station, at: [46.8175, -71.2140], by: taxi, minutes: 8, how: "It is close, but steeply below most hotels." }
dishes:
  - { name: tourtière, for: meal, about: "A meat pie seasoned with clove and cinnamon." }
  - { name: pouding chômeur, for: snack, diets: [vegetarian], about: "Sponge baked in a pool of maple syrup." }
  - { name: maple taffy, for: snack, diets: [vegetarian, vegan], about: "Hot syrup poured on snow and rolled onto a stick." }
sights:
  - { name: Château Frontenac and Dufferin Terrace, aka: [Château Frontenac], is: landmark, area: Upper Town, at: [46.8119, -71.2045], fame: 5, minutes: 55, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A railway hotel dressed as a castle", about: "A toboggan run opens on the boardwalk each winter." }
  - { name: Petit-Champlain, aka: [Quartier Petit Champlain], is: quarter, area: Lower Town, at: [46.8120, -71.2035], fame: 5, minutes: 55, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "One narrow lane at the cliff's foot", about: "The Breakneck Stairs descend to its craft shops." }
  - { name: Montmorency Falls, is: nature, area: Montmorency, at: [46.8905, -71.1475], fame: 5, minutes: 120, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-16:30", effort: moderate, kids: great,
      why: "Thirty metres higher than Niagara", about: "Its spray freezes into a cone called the Sugarloaf." }
  - { name: Place Royale, is: square, area: Lower Town, at: [46.8131, -71.2027], fame: 4, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Where Champlain began in 1608", about: "A five-storey mural round the corner gathers the city's famous figures." }
  - { name: The Citadelle, aka: [Citadelle of Quebec], is: castle, area: Upper Town, at: [46.8078, -71.2075], fame: 4, minutes: 90, tags: [history], setting: mixed, price: 2, hours: "10:00-16:30",
      why: "A star fort with a goat for a mascot", about: "It is still a barracks, so visits are guided." }
  - { name: Plains of Abraham, is: park, area: Montcalm, at: [46.8020, -71.2180], fame: 4, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "France lost Canada here in an hour", about: "Both generals died of the battle in 1759." }
  - { name: Musée de la civilisation, is: museum, area: Lower Town, at: [46.8152, -71.2023], fame: 4, minutes: 120, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Quebec explains itself", about: "The province's eleven Indigenous nations have a say in the displays." }
  - { name: Notre-Dame de Québec, is: church, area: Upper Town, at: [46.8138, -71.2062], fame: 3, minutes: 30, tags: [religion], setting: indoor, price: 0, hours: "09:00-16:00; Su 12:30-16:00",
      why: "A gilded canopy over Canada's first see", about: "It has been rebuilt after both siege and fire." }
  - { name: City ramparts, aka: [Porte Saint-Louis], is: landmark, area: Upper Town, at: [46.8095, -71.2115], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 0, daylight: true, hours: "May-Oct 07:00-20:00", effort: moderate,
      why: "Walk over the gates, past the cannon", about: "The parliament building stands just outside." }
  - { name: Musée national des beaux-arts, is: gallery, area: Montcalm, at: [46.8005, -71.2250], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Quebec painters in a glass cantilever", about: "The collection of Inuit carving is especially good." }
  - { name: Terrasse Pierre-Dugua-de Mons, is: viewpoint, area: Upper Town, at: [46.8095, -71.2058], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The angle on all the postcards", about: "A grassy slope lines up the Château with the river." }
  - { name: Rue Saint-Jean, is: quarter, area: Upper Town, at: [46.8135, -71.2115], fame: 3, minutes: 60, tags: [nightlife, music], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Pubs where everyone knows the songs", about: "It becomes more local outside the gate." }
  - { name: Aquarium du Québec, is: aquarium, area: Sainte-Foy, at: [46.7520, -71.2890], fame: 2, minutes: 130, tags: [animals], setting: mixed, price: 2, hours: "10:00-16:00", kids: great,
      why: "Seals in suitable weather", about: "Indoor tanks follow the St Lawrence to the sea." }
eateries:
  - { name: Aux Anciens Canadiens, area: Upper Town, at: [46.8115, -71.2075], cuisine: [quebecois], price: 3, serves: [lunch, dinner], hours: "12:00-20:30",
      why: "Game pie in a house of 1675" }
  - { name: Le Lapin Sauté, area: Lower Town, at: [46.8118, -71.2035], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Rabbit several ways, by the fire" }
  - { name: Paillard, area: Upper Town, at: [46.8135, -71.2112], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:30-17:00", kids: great,
      why: "Croissants at long shared tables" }
  - { name: Le Continental, area: Upper Town, at: [46.8118, -71.2070], cuisine: [french], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised,
      why: "White jackets and flaming pans" }
