name: San Sebastián
aka: [Donostia, San Sebastian, Saint-Sébastien]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [43.3210, -1.9835]
categories: [city, beach]
tagline: A shell-shaped bay and loaded bar tops
expect: "A royal bathing resort wrapped round a sheltered bay, San Sebastián is mostly about eating and walking it off. It is one of Spain's dearest towns, and its famous restaurants book up months ahead. Rain is frequent even in summer, and many bars close on Sunday night and Monday."
highlights: [A swim off La Concha, One pintxo in each of five bars, The old funicular up Igueldo]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [12, 13, 15, 16, 19, 22, 24, 24, 23, 20, 15, 13]
  lowC: [6, 6, 8, 9, 12, 15, 17, 17, 15, 13, 9, 7]
  rainDays: [13, 12, 12, 13, 12, 11, 10, 10, 10, 12, 14, 12]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 17, accessMinutes: 10, advice: "The seafront is an hour's walk from end to end. Buses take bank cards, and number 16 goes to the funicular.", links: [[Ondarreta, Parte Vieja, bus, 28], [Ondarreta, Gros, bus, 32]] }
areas:
  - { name: Parte Vieja, aka: [Old Town], at: [43.3238, -1.9855], about: "A noisy grid of bars under Monte Urgull." }
  - { name: Centro, at: [43.3175, -1.9830], stay: true, about: "Sandstone avenues behind the main beach." }
  - { name: Gros, at: [43.3240, -1.9740], stay: true, about: "The surfers' side of the river." }
  - { name: Ondarreta, at: [43.3175, -2.0050], about: "Villas at the west end of the bay." }
hubs:
  - { name: San Sebastián bus station, is: coach, at: [43.3175, -1.9775], by: walk, minutes: 12, how: "It lies under the railway station, across the María Cristina bridge." }
  - { name: Bilbao Airport, is: airport, code: BIO, at: [43.3050, -2.9060], by: bus, minutes: 95, how: "Direct coaches leave about hourly." }
  - { name: San Sebastián Airport, is: airport, code: EAS, at: [43.3565, -1.7935], by: bus, minutes: 40, how: "Bus E21 runs from Hondarribia to Plaza Gipuzkoa." }
dishes:
  - { name: pintxos, for: snack, about: "Bar snacks, of which the best are ordered hot from the board." }
  - { name: txuleta, for: meal, diets: [gluten-free], about: "A thick rib chop from an old cow, served rare." }
  - { name: burnt cheesecake, for: snack, diets: [vegetarian], about: "Dark on top and barely set inside." }
sights:
  - { name: La Concha Beach, is: beach, area: Centro, at: [43.3170, -1.9880], fame: 5, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Calm water behind a white railing", about: "The sand almost disappears at high tide." }
  - { name: Old Town pintxo bars, aka: [Parte Vieja, Calle 31 de Agosto], is: nightlife, area: Parte Vieja, at: [43.3240, -1.9850], fame: 5, minutes: 90, tags: [food, nightlife], setting: mixed, price: 0, hours: "19:00-23:30", best: evening,
      why: "A bite, a small glass, then move on", about: "The densest run is along the one street that survived the fire of 1813." }
  - { name: Monte Igueldo, is: viewpoint, area: Ondarreta, at: [43.3195, -2.0060], fame: 4, minutes: 75, tags: [views], setting: outdoor, price: 1, hours: "Th-Tu 11:00-18:00; Apr-Sep 11:00-20:00", kids: great,
      why: "The whole bay from a 1912 funicular", about: "An antique funfair at the top runs at weekends and in summer." }
  - { name: Comb of the Wind, aka: [Peine del Viento], is: landmark, area: Ondarreta, at: [43.3217, -2.0055], fame: 4, minutes: 30, tags: [art, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Steel claws gripping the rocks", about: "Waves force air through vents in the terrace beside Chillida's sculptures." }
  - { name: Monte Urgull, is: hike, area: Parte Vieja, at: [43.3248, -1.9885], fame: 4, minutes: 75, tags: [views, history], setting: outdoor, price: 0, hours: "08:00-19:00", effort: moderate,
      why: "Cannon and a Christ over the harbour", about: "Wooded ramps climb to La Mota castle." }
  - { name: San Telmo Museum, is: museum, area: Parte Vieja, at: [43.3251, -1.9847], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-19:00",
      why: "Who the Basques are", about: "A friary church is lined with Sert's golden canvases of whalers and smiths." }
  - { name: Aquarium, is: aquarium, area: Parte Vieja, at: [43.3226, -1.9925], fame: 3, minutes: 85, tags: [animals], setting: indoor, price: 2, hours: "10:00-19:00", kids: great,
      why: "Sharks and a right whale's bones", about: "Seafaring history leads down to a glass tunnel." }
  - { name: Zurriola Beach, is: beach, area: Gros, at: [43.3265, -1.9750], fame: 3, minutes: 60, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Surf beside the Kursaal's glass cubes", about: "The Sagüés wall at the far end fills up at dusk." }
  - { name: Miramar Palace gardens, aka: [Miramar Palace], is: garden, area: Ondarreta, at: [43.3147, -1.9985], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "08:00-19:00",
      why: "A queen's lawn between two beaches", about: "María Cristina summered in the English-style house above." }
  - { name: Basilica of Santa María, is: church, area: Parte Vieja, at: [43.3240, -1.9867], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 1, hours: "Mo-Sa 10:30-13:00,16:30-19:00",
      why: "St Sebastian over a rococo door", about: "Traders with Caracas paid for it." }
  - { name: San Martín Market, is: market, area: Centro, at: [43.3183, -1.9822], fame: 2, minutes: 30, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 08:00-14:00", best: morning,
      why: "Farm stalls and Idiazabal cheese", about: "Fishmongers occupy the floor below." }
  - { name: Tabakalera, is: gallery, area: Centro, at: [43.3170, -1.9760], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 12:00-14:00,16:00-20:00",
      why: "New art in a cigarette factory", about: "It has a roof terrace and adjoins the peacocks of Cristina Enea park." }
eateries:
  - { name: La Viña, area: Parte Vieja, at: [43.3245, -1.9845], cuisine: [pintxos], price: 2, serves: [lunch, dinner, snack], hours: "Tu-Su 11:00-15:30,19:00-22:30; Nov off",
      why: "Where the cheesecake began" }
  - { name: Bar Nestor, area: Parte Vieja, at: [43.3238, -1.9835], cuisine: [basque], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 13:00-15:00,20:00-22:30",
      why: "Only tomatoes, peppers and steak" }
  - { name: Gandarias, area: Parte Vieja, at: [43.3241, -1.9858], cuisine: [pintxos, basque], price: 2, serves: [lunch, dinner], diets: [gluten-free], hours: "11:00-23:30",
      why: "Sirloin on toast, every day" }
  - { name: Bergara, area: Gros, at: [43.3237, -1.9728], cuisine: [pintxos], price: 2, serves: [lunch, dinner], hours: "We-Su 12:00-15:30,19:00-22:30",
      why: "A pioneer of the miniature dish" }
  - { name: Arzak, area: Gros, at: [43.3215, -1.9493], cuisine: [fine-dining], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 13:15-16:00,20:45-23:30; Jun 15-Jul 5,Nov off", book: required, kids: no,
      why: "The family that remade Basque cooking" }
