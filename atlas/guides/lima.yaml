name: Lima
depth: short
country: PE
region: latin-america
timeZone: America/Lima
at: [-12.1220, -77.0305]
categories: [city]
tagline: Long lunches on a desert cliff
expect: >-
  Ten million people live where the desert drops into the Pacific, among adobe pyramids and some of the world's most admired restaurants.
  It hardly ever rains, but grey mist sits overhead from May to November. Traffic is exhausting, and protests sometimes close the main square.
highlights: [Ceviche at midday, Moche portrait pots at the Larco, Sunset from the Miraflores cliffs]
bestMonths: [1, 2, 3, 4, 12]
nights: [2, 3]
climate:
  highC: [26, 27, 27, 25, 22, 20, 19, 19, 19, 20, 22, 24]
  lowC: [20, 21, 20, 19, 17, 16, 16, 15, 15, 16, 17, 19]
  rainDays: [0, 0, 0, 0, 0, 1, 1, 1, 1, 0, 0, 0]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 17, accessMinutes: 7, advice: "Use Cabify or Uber, and keep bags out of sight in traffic. The Metropolitano busway links Barranco, Miraflores and the centre with a prepaid card." }
areas:
  - { name: Miraflores, at: [-12.1220, -77.0305], stay: true, about: "Hotels and clifftop parks." }
  - { name: Barranco, at: [-12.1490, -77.0215], stay: true, about: "An old bathing resort taken over by artists." }
  - { name: Centro, at: [-12.0500, -77.0320], about: "The viceroys' city of wooden balconies." }
  - { name: Pueblo Libre, at: [-12.0740, -77.0670], about: "A low residential district with old taverns." }
hubs:
  - { name: Jorge Chávez Airport, is: airport, code: LIM, at: [-12.0300, -77.1170], by: taxi, minutes: 60, how: "Book at a taxi counter inside, or take the Airport Express bus to Miraflores." }
dishes:
  - { name: ceviche, for: meal, about: "Raw fish tossed in lime and chilli, with sweet potato and corn." }
  - { name: lomo saltado, for: meal, about: "Beef stir-fried with soy sauce, tomato and chips." }
  - { name: picarones, for: snack, diets: [vegetarian], about: "Squash doughnuts in fig-leaf syrup." }
  - { name: a pisco sour, for: drink, about: "Grape spirit shaken with lime and egg white." }
sights:
  - { name: Larco Museum, aka: [Museo Larco], is: museum, area: Pueblo Libre, at: [-12.0725, -77.0708], fame: 5, minutes: 120, tags: [history, art], setting: indoor, price: 2, hours: "10:00-18:00", everyDay: true,
      why: "Five thousand years of Peru in clay", about: "You can walk through the storerooms; the erotic pots have a separate gallery by the garden." }
  - { name: Plaza Mayor, aka: [Plaza de Armas], is: square, area: Centro, at: [-12.0460, -77.0305], fame: 5, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Where Pizarro marked out his capital", about: "Yellow arcades and the presidential palace surround a bronze fountain of 1651." }
  - { name: Miraflores Malecón, aka: [Parque del Amor], is: viewpoint, area: Miraflores, at: [-12.1270, -77.0365], fame: 5, minutes: 70, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Paragliders level with the lawns", about: "A chain of parks runs past a mosaic bench and a lighthouse, high above the surfers." }
  - { name: San Francisco catacombs, aka: [Basilica and Convent of San Francisco], is: church, area: Centro, at: [-12.0454, -77.0274], fame: 4, minutes: 65, tags: [history, religion], setting: indoor, price: 1, hours: "09:00-17:30",
      why: "Skulls arranged in circles", about: "The guided route takes in a skylit library before the low burial vaults." }
  - { name: Huaca Pucllana, is: ruins, area: Miraflores, at: [-12.1110, -77.0335], fame: 4, minutes: 75, tags: [history], setting: outdoor, price: 1, hours: "We-Mo 09:00-16:30", book: advised,
      why: "A mud pyramid among the flats", about: "Its bricks were stood on end like books some 1,500 years ago to ride out earthquakes." }
  - { name: Bridge of Sighs, aka: [Puente de los Suspiros], is: quarter, area: Barranco, at: [-12.1492, -77.0225], fame: 4, minutes: 75, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon, effort: moderate,
      why: "Murals down a gully to the sea", about: "Custom says to hold your breath on the first crossing and make a wish." }
  - { name: Magic Water Circuit, aka: [Parque de la Reserva], is: show, area: Centro, at: [-12.0705, -77.0335], fame: 4, minutes: 75, tags: [local-life, music], setting: outdoor, price: 1, hours: "Tu-Su 18:00-22:00", best: evening, kids: great,
      why: "Thirteen lit fountains, some to run in", about: "Children will need dry clothes after the water maze." }
  - { name: Lima Cathedral, is: church, area: Centro, at: [-12.0465, -77.0298], fame: 3, minutes: 45, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa 10:00-13:00; Su 13:00-17:00",
      why: "The conqueror's mosaic chapel", about: "The vaults are wood and plaster, a lesson learnt in 1746." }
  - { name: Lima Art Museum, aka: [MALI], is: gallery, area: Centro, at: [-12.0604, -77.0370], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:30-18:00",
      why: "From Paracas cloth to Chambi's photos", about: "An exhibition palace of 1872 surveys Peruvian art on one floor." }
  - { name: Surquillo Market, is: market, area: Miraflores, at: [-12.1178, -77.0255], fame: 3, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "07:30-16:00", best: morning,
      why: "Lúcuma and dozens of potatoes", about: "Cooks shop in this round hall just across the expressway." }
  - { name: Parque Kennedy, is: park, area: Miraflores, at: [-12.1215, -77.0303], fame: 3, minutes: 30, tags: [local-life, animals], setting: outdoor, price: 0, hours: "24/7", daylight: false, kids: great,
      why: "Cats asleep in the flower beds", about: "Red carts sell picarones and rice pudding from late afternoon." }
  - { name: Pedro de Osma Museum, is: gallery, area: Barranco, at: [-12.1552, -77.0228], fame: 2, minutes: 60, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30", kids: dull,
      why: "Archangels carrying muskets", about: "Cusco-school paintings and silver fill a white summer mansion." }
eateries:
  - { name: La Mar, area: Miraflores, at: [-12.1133, -77.0453], cuisine: [seafood, peruvian], price: 3, serves: [lunch], hours: "12:00-17:00", why: "Gastón Acurio's ceviche hall" }
  - { name: Isolina, area: Barranco, at: [-12.1475, -77.0222], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00; Su 12:00-17:00", why: "Tavern stews big enough for three" }
  - { name: Bar Cordano, area: Centro, at: [-12.0447, -77.0287], cuisine: [peruvian], price: 2, serves: [lunch, snack], hours: "09:00-18:00", why: "Ham rolls by the palace since 1905" }
  - { name: Antigua Taberna Queirolo, area: Pueblo Libre, at: [-12.0768, -77.0640], cuisine: [peruvian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-22:30; Su 11:00-16:00", why: "House pisco and stuffed potatoes" }
  - { name: Panchita, area: Miraflores, at: [-12.1175, -77.0315], cuisine: [peruvian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:30; Su 12:00-17:00", book: advised, why: "Beef-heart skewers and ají de gallina" }
