name: Valencia
aka: [València, Valence]
depth: short
country: ES
region: europe
timeZone: Europe/Madrid
at: [39.4735, -0.3760]
categories: [city, beach]
tagline: Paella and a river turned into a park
expect: "Spain's third city has a Gothic centre, a broad beach and nine kilometres of gardens in a drained riverbed. It is flat and best by bicycle. Paella is eaten at lunch, not dinner; August is sticky, and the Fallas bring crowds and firecrackers for the first nineteen days of March."
highlights: [Calatrava's white shells, The stalls of the Central Market, Rice by the sea]
bestMonths: [3, 4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [17, 17, 20, 21, 24, 28, 30, 31, 28, 25, 20, 17]
  lowC: [7, 8, 10, 12, 15, 19, 22, 22, 19, 15, 11, 8]
  rainDays: [4, 4, 4, 5, 4, 3, 1, 2, 5, 5, 4, 5]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "Walk the old town, and use red EMT buses or a hired bicycle for the park and the beach." }
areas:
  - { name: Ciutat Vella, aka: [Old Town, El Carmen], at: [39.4750, -0.3770], stay: true, about: "The old town inside the bend of the Turia." }
  - { name: Ruzafa, at: [39.4620, -0.3730], stay: true, about: "A grid of bars south of the station." }
  - { name: Arts district, at: [39.4550, -0.3520], about: "The seaward end of the riverbed." }
  - { name: Cabanyal, at: [39.4720, -0.3260], about: "Tiled fishermen's houses behind the beach." }
  - { name: Campanar, at: [39.4780, -0.4070], about: "The western head of the park." }
hubs:
  - { name: Valencia Airport, is: airport, code: VLC, at: [39.4915, -0.4735], by: metro, minutes: 40, how: "Lines 3 and 5 run to Xàtiva and Colón." }
  - { name: Joaquín Sorolla station, is: station, at: [39.4595, -0.3813], by: taxi, minutes: 12, how: "High-speed trains stop ten minutes' walk south of the old Estació del Nord." }
dishes:
  - { name: paella valenciana, for: meal, diets: [gluten-free], about: "A thin layer of rice with chicken, rabbit and beans." }
  - { name: horchata with fartons, for: snack, diets: [vegetarian], about: "Iced tiger-nut milk with long buns for dipping." }
  - { name: agua de Valencia, for: drink, about: "Orange juice, cava and spirits by the jug." }
sights:
  - { name: City of Arts and Sciences, is: landmark, area: Arts district, at: [39.4565, -0.3535], fame: 5, minutes: 75, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "White ribs over shallow blue pools", about: "Walking round Calatrava's opera house, cinema and science museum costs nothing." }
  - { name: Central Market, aka: [Mercat Central], is: market, area: Ciutat Vella, at: [39.4736, -0.3790], fame: 5, minutes: 50, tags: [food, architecture], setting: indoor, price: 0, hours: "Mo-Sa 07:30-15:00", best: morning,
      why: "Oranges and eels under a tiled dome", about: "Hundreds of stalls fill a modernista hall of 1928." }
  - { name: Silk Exchange, aka: [La Lonja de la Seda], is: landmark, area: Ciutat Vella, at: [39.4744, -0.3784], fame: 4, minutes: 40, tags: [architecture, history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-19:00; Su 10:00-14:00",
      why: "Columns twisted like skeins", about: "Merchants built this Gothic trading floor in the city's richest century." }
  - { name: Valencia Cathedral, is: church, area: Ciutat Vella, at: [39.4753, -0.3753], fame: 4, minutes: 70, tags: [religion, art], setting: indoor, price: 2, hours: "Mo-Sa 10:30-17:30; Su 14:00-17:30",
      why: "An agate cup claimed as the Grail", about: "It also has two Goyas and the octagonal Miguelete tower." }
  - { name: Oceanogràfic, is: aquarium, area: Arts district, at: [39.4530, -0.3475], fame: 4, minutes: 210, tags: [animals], setting: mixed, price: 3, hours: "10:00-18:00", kids: great, everyDay: true,
      why: "Europe's largest aquarium", about: "Sunken pavilions hold belugas and a long shark tunnel." }
  - { name: Turia Gardens, aka: [Gulliver Park], is: park, area: Arts district, at: [39.4627, -0.3595], fame: 4, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A riverbed with a giant to slide down", about: "The river was diverted after the flood of 1957, leaving its bridges over lawns." }
  - { name: San Nicolás Church, is: church, area: Ciutat Vella, at: [39.4762, -0.3790], fame: 4, minutes: 45, tags: [art, religion], setting: indoor, price: 2, hours: "Tu-Sa 10:30-18:30; Su 13:30-19:00",
      why: "Gothic vaults lost under fresco", about: "Nearly 2,000 square metres of baroque painting were cleaned in 2016." }
  - { name: Serranos Towers, aka: [Torres de Serranos], is: viewpoint, area: Ciutat Vella, at: [39.4792, -0.3760], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 1, hours: "Mo-Sa 10:00-19:00; Su 10:00-14:00", effort: moderate,
      why: "Climb the great north gate", about: "It outlived the walls by serving as a prison for nobles." }
  - { name: Malvarrosa Beach, is: beach, area: Cabanyal, at: [39.4760, -0.3235], fame: 4, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The wide sands that Sorolla painted", about: "A palm promenade links rice restaurants at either end." }
  - { name: Museum of Fine Arts, aka: [Museu de Belles Arts de València], is: gallery, area: Ciutat Vella, at: [39.4792, -0.3710], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-20:00", kids: dull,
      why: "Gold altarpieces and Sorolla's light", about: "A Velázquez self-portrait hangs in this blue-domed former seminary." }
  - { name: National Ceramics Museum, aka: [Palace of the Marqués de Dos Aguas], is: museum, area: Ciutat Vella, at: [39.4726, -0.3746], fame: 3, minutes: 60, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Sa 10:00-14:00,16:00-20:00; Su 10:00-14:00",
      why: "A doorway of melting alabaster", about: "Coaches and ballrooms lead up to a fully tiled kitchen." }
  - { name: Ruzafa bars, is: nightlife, area: Ruzafa, at: [39.4620, -0.3735], fame: 3, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "19:00-01:00", best: evening, kids: dull,
      why: "A terrace on every cut-off corner", about: "Cádiz and Sueca streets are the busiest." }
eateries:
  - { name: Casa Carmela, area: Cabanyal, at: [39.4822, -0.3262], cuisine: [paella], price: 3, serves: [lunch], hours: "Tu-Sa 13:00-16:00", book: required,
      why: "Paella over orange-wood fires" }
  - { name: Casa Montaña, area: Cabanyal, at: [39.4655, -0.3308], cuisine: [tapas], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 13:00-15:30,20:00-23:00; Su 13:00-15:30", book: advised,
      why: "Broad beans among barrels since 1836" }
  - { name: Central Bar, area: Ciutat Vella, at: [39.4734, -0.3792], cuisine: [tapas], price: 2, serves: [breakfast, lunch], hours: "Mo-Sa 09:00-15:00",
      why: "Ricard Camarena's market counter" }
  - { name: Horchatería Santa Catalina, area: Ciutat Vella, at: [39.4739, -0.3762], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:30-21:00", kids: great,
      why: "Horchata at marble tables" }
