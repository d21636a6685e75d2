name: Avignon
aka: [Aviñón, Avignone]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [43.9490, 4.8060]
categories: [city]
tagline: The popes' walled town on the Rhône
expect: "For most of the 14th century the popes ruled from here, leaving a huge bare palace inside four kilometres of wall. The town takes a day or two and makes a good rail base for Provence. The theatre festival fills every bed in July, and the mistral can blow bitterly at any season."
highlights: [The halls of the Popes' Palace, The bridge that stops midstream, Provençal stalls at Les Halles]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [11, 12, 17, 20, 24, 29, 32, 31, 26, 21, 15, 11]
  lowC: [2, 2, 5, 8, 12, 16, 18, 18, 14, 11, 6, 3]
  rainDays: [5, 5, 5, 7, 6, 4, 2, 4, 5, 7, 8, 6]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 17, accessMinutes: 13, advice: "Everything inside the walls is a short walk. Bus 5 crosses to Villeneuve, and cars are best left in the park-and-ride.", links: [[Villeneuve, Walled town, bus, 30], [Barthelasse, Walled town, walk, 20]] }
areas:
  - { name: Walled town, aka: [Intra-muros], at: [43.9480, 4.8080], stay: true, about: "Cardinals' houses and plane-shaded squares within the ramparts." }
  - { name: Villeneuve, aka: [Villeneuve-lès-Avignon], at: [43.9655, 4.7970], about: "The quiet town on what was the French king's bank." }
  - { name: Barthelasse, at: [43.9555, 4.8030], about: "A river island of orchards and campsites." }
hubs:
  - { name: Avignon TGV, is: station, at: [43.9217, 4.7860], by: train, minutes: 30, how: "A shuttle train takes five minutes to Avignon Centre, just outside the walls." }
  - { name: Marseille Provence Airport, is: airport, code: MRS, at: [43.4410, 5.2220], by: train, minutes: 100, how: "Ride the shuttle bus to Vitrolles station for a regional train." }
dishes:
  - { name: daube avignonnaise, for: meal, about: "Lamb stewed in white wine with orange peel." }
  - { name: tapenade, for: snack, about: "Olives pounded with capers and anchovy." }
  - { name: Châteauneuf-du-Pape, for: drink, about: "A strong red from the popes' summer vineyards." }
sights:
  - { name: Palace of the Popes, aka: [Palais des Papes], is: palace, area: Walled town, at: [43.9508, 4.8070], fame: 5, minutes: 120, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-17:00; Mar-Oct 09:00-19:00", effort: moderate, everyDay: true,
      why: "The largest Gothic palace in Europe", about: "The furniture is long gone, but hunting frescoes survive in Clement VI's study." }
  - { name: Pont d'Avignon, aka: [Pont Saint-Bénézet], is: landmark, area: Walled town, at: [43.9535, 4.8050], fame: 5, minutes: 40, tags: [history, views], setting: outdoor, price: 1, hours: "10:00-17:00; Mar-Oct 09:00-19:00", kids: great, everyDay: true,
      why: "The bridge in the song", about: "Floods have left four of its twenty-two arches." }
  - { name: Calvet Museum, aka: [Musée Calvet], is: gallery, area: Walled town, at: [43.9470, 4.8034], fame: 2, minutes: 60, tags: [art, history], setting: indoor, price: 0, hours: "We-Mo 10:00-13:00,14:00-18:00; May 1 off", kids: dull,
      why: "Vernet's seas in a grand town house", about: "A doctor's bequest of paintings and Egyptian finds fills an 18th-century mansion." }
  - { name: Avignon Cathedral, aka: [Notre-Dame des Doms], is: church, area: Walled town, at: [43.9516, 4.8075], fame: 3, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-12:00,14:30-17:30; Su 14:30-17:30",
      why: "A papal throne under a gilt Virgin", about: "The Romanesque church is two centuries older than its giant neighbour." }
  - { name: Petit Palais, aka: [Musée du Petit Palais], is: gallery, area: Walled town, at: [43.9527, 4.8063], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 0, hours: "We-Mo 10:00-13:00,14:00-18:00; May 1 off", kids: dull,
      why: "Rooms of Italian gold-ground saints", about: "An early Botticelli is among some 300 panels lent by the Louvre." }
  - { name: Les Halles, is: market, area: Walled town, at: [43.9478, 4.8100], fame: 4, minutes: 40, tags: [food], setting: indoor, price: 0, hours: "Tu-Su 07:00-13:30", best: morning,
      why: "Olives and melons behind a plant wall", about: "Forty stalls supply the town's kitchens." }
  - { name: Rue des Teinturiers, is: quarter, area: Walled town, at: [43.9450, 4.8130], fame: 3, minutes: 35, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Waterwheels and wine bars", about: "The calico printers' street follows a shaded canal." }
  - { name: Angladon Museum, aka: [Musée Angladon], is: gallery, area: Walled town, at: [43.9460, 4.8073], fame: 3, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 13:00-18:00; Jan off",
      why: "A Van Gogh that stayed in Provence", about: "A couturier's heirs left his Modigliani, Degas and Cézanne in their house." }
  - { name: Collection Lambert, is: gallery, area: Walled town, at: [43.9450, 4.8040], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "We-Su 14:00-18:00",
      why: "Minimalists in two mansions", about: "A Paris dealer gave his LeWitts, Twomblys and Basquiats to the state." }
  - { name: Chartreuse du Val de Bénédiction, is: church, area: Villeneuve, at: [43.9660, 4.7968], fame: 3, minutes: 75, tags: [history, religion], setting: mixed, price: 1, hours: "10:00-17:00; Jan 2-Jan 16 off",
      why: "Three silent cloisters", about: "Playwrights now lodge in the cells of the charterhouse founded by Innocent VI." }
  - { name: Fort Saint-André, is: castle, area: Villeneuve, at: [43.9660, 4.8005], fame: 3, minutes: 55, tags: [history, views], setting: outdoor, price: 1, hours: "10:00-13:00,14:00-17:00; May 1 off", kids: great, effort: moderate,
      why: "The king's eye on the pope", about: "Twin gate towers stare across the river at the palace." }
  - { name: Barthelasse towpath, is: viewpoint, area: Barthelasse, at: [43.9555, 4.8035], fame: 3, minutes: 40, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Bridge, walls and palace together", about: "Cross Pont Daladier and turn right along the grassy bank." }
eateries:
  - { name: La Fourchette, area: Walled town, at: [43.9497, 4.8047], cuisine: [provencal], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 12:15-13:45,19:15-21:30; Aug off", book: advised,
      why: "Daube from the Hiély family" }
  - { name: L'Épicerie, area: Walled town, at: [43.9492, 4.8082], cuisine: [provencal], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mar-Oct Th-Mo 12:00-14:15,19:00-22:00",
      why: "Mixed plates on Place Saint-Pierre" }
  - { name: La Mirande, area: Walled town, at: [43.9500, 4.8083], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Th-Su 19:30-21:30", book: required, kids: dull,
      why: "Dinner in a cardinal's residence" }
  - { name: Le Carré du Palais, area: Walled town, at: [43.9498, 4.8062], cuisine: [french], price: 3, serves: [lunch, dinner, drinks], hours: "Tu-Sa 12:00-14:00,19:00-21:30",
      why: "Rhône wines in the old Banque de France" }
