name: Havana
aka: [La Habana, Habana]
depth: short
country: CU
region: latin-america
timeZone: America/Havana
at: [23.1380, -82.3560]
categories: [city]
tagline: Sea walls, son and worn grandeur
expect: >-
  Restored colonial squares stand a street away from collapsing tenements, and there is a band in most doorways.
  Cuba has severe shortages of fuel, power and medicine, and several governments advise against all but essential travel. Hours are unreliable, so confirm each day.
  Bring all the cash you need. US law bars tourism, and a visit can cost you the US visa waiver.
highlights: [The four squares of Old Havana, Dusk on the Malecón, The nine o'clock cannon]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [3, 4]
climate:
  highC: [26, 26, 28, 29, 30, 31, 31, 32, 31, 29, 28, 27]
  lowC: [19, 19, 20, 21, 22, 23, 24, 24, 24, 23, 21, 20]
  rainDays: [5, 5, 3, 3, 6, 10, 7, 9, 10, 11, 6, 5]
closingDays: Jan 1,May 1 off
transport:
  mode: taxi
  kmh: 26
  accessMinutes: 12
  advice: "Walk the old town and have your host book taxis, which grow scarce when fuel does. Agree the fare and the currency first, and carry a torch."
  links: [[Old Havana, The Forts, taxi, 20], [Centro Habana, The Forts, taxi, 20], [Vedado, The Forts, taxi, 25]]
areas:
  - { name: Old Havana, aka: [Habana Vieja], at: [23.1380, -82.3520], stay: true, about: "The once-walled port, partly restored." }
  - { name: Centro Habana, at: [23.1390, -82.3680], about: "Crowded, crumbling streets behind the sea wall." }
  - { name: Vedado, at: [23.1330, -82.3920], stay: true, about: "Villas and 1950s hotels on a leafy grid." }
  - { name: The Forts, at: [23.1480, -82.3520], about: "Spanish defences across the harbour tunnel." }
hubs:
  - { name: José Martí Airport, is: airport, code: HAV, at: [22.9980, -82.4080], by: taxi, minutes: 35, how: "Arrange a pick-up ahead and pay in euros or dollars." }
dishes:
  - { name: ropa vieja, for: meal, about: "Shredded beef stewed with peppers, beside rice and black beans." }
  - { name: tostones, for: snack, about: "Green plantain, flattened and fried twice." }
  - { name: a daiquiri, for: drink, about: "White rum, lime and sugar blended with ice." }
sights:
  - { name: Plaza de la Catedral, is: square, area: Old Havana, at: [23.1410, -82.3517], fame: 5, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Baroque carved from coral rock", about: "The cathedral's unequal towers face three sides of 18th-century mansions." }
  - { name: The Malecón, is: viewpoint, area: Centro Habana, at: [23.1425, -82.3650], fame: 5, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Eight kilometres of public sofa", about: "Anglers, couples and trumpeters line the wall until winter waves drive them off." }
  - { name: El Capitolio, is: landmark, area: Old Havana, at: [23.1353, -82.3593], fame: 5, minutes: 60, tags: [architecture, history], setting: indoor, price: 2, hours: "Tu-Sa 10:00-15:30; We 10:00-12:30",
      why: "Marble halls under a gilded dome", about: "Guided visits pass a colossal bronze of the Republic and the point from which Cuba's roads are measured." }
  - { name: Plaza Vieja, is: square, area: Old Havana, at: [23.1361, -82.3501], fame: 4, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Arcades and stained-glass fanlights", about: "Schoolchildren hold games lessons on the most thoroughly repaired of the squares." }
  - { name: Classic car ride, is: ride, area: Old Havana, at: [23.1376, -82.3587], fame: 4, minutes: 60, tags: [history, views], setting: outdoor, price: 3, hours: "09:00-18:00", kids: great, everyDay: true,
      why: "An hour in a 1950s convertible", about: "Drivers wait at Parque Central when they have petrol, and charge by the car." }
  - { name: La Cabaña cannon ceremony, aka: [La Cabaña], is: castle, area: The Forts, at: [23.1472, -82.3500], fame: 4, minutes: 75, tags: [history, views], setting: outdoor, price: 1, hours: "20:00-21:45", best: evening, kids: great,
      why: "A gun fired nightly at nine", about: "Soldiers in wigs repeat the signal that once closed the city gates." }
  - { name: Plaza de Armas, is: square, area: Old Havana, at: [23.1403, -82.3496], fame: 4, minutes: 40, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Royal palms where the city began", about: "A moated fort stands on one side, and the street by the governor's palace is paved in wood." }
  - { name: Plaza de la Revolución, is: square, area: Vedado, at: [23.1240, -82.3863], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Che's face on a ministry wall", about: "Castro addressed his rallies from beneath the Martí tower on this bare parade ground." }
  - { name: Hotel Nacional, aka: [Hotel Nacional de Cuba], is: landmark, area: Vedado, at: [23.1432, -82.3806], fame: 3, minutes: 50, tags: [history, views], setting: mixed, price: 0, hours: "10:00-22:00", everyDay: true,
      why: "Peacocks on the mobsters' lawn", about: "The clifftop garden keeps trenches dug during the missile crisis." }
  - { name: Colón Cemetery, is: landmark, area: Vedado, at: [23.1260, -82.3968], fame: 3, minutes: 70, tags: [history, art], setting: outdoor, price: 1, hours: "08:00-16:00", kids: dull,
      why: "Avenues of marble angels", about: "Petitioners knock on the tomb of La Milagrosa and leave walking backwards." }
  - { name: Callejón de Hamel, is: quarter, area: Centro Habana, at: [23.1393, -82.3757], fame: 3, minutes: 35, tags: [art, music, religion], setting: outdoor, price: 0, hours: "10:00-18:00",
      why: "Santería murals and bathtub art", about: "Rumba drummers take over the alley around noon on Sundays." }
  - { name: Paseo del Prado, is: quarter, area: Old Havana, at: [23.1415, -82.3587], fame: 3, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Bronze lions and marble benches", about: "A raised, tree-lined promenade runs from Parque Central down to the sea." }
eateries:
  - { name: La Guarida, area: Centro Habana, at: [23.1395, -82.3680], cuisine: [cuban], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,18:00-23:00", book: advised, why: "Dinner atop a decaying palace" }
  - { name: Doña Eutimia, area: Old Havana, at: [23.1407, -82.3522], cuisine: [cuban], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", book: advised, why: "Ropa vieja in a cul-de-sac" }
  - { name: El Café, area: Old Havana, at: [23.1363, -82.3545], cuisine: [cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "09:00-16:00", why: "Sourdough sandwiches on Amargura" }
  - { name: El Floridita, area: Old Havana, at: [23.1373, -82.3573], cuisine: [cuban], price: 3, serves: [drinks], hours: "12:00-22:00", kids: dull, why: "Daiquiris with a bronze Hemingway" }
