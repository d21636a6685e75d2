name: Santiago
aka: [Santiago de Chile]
depth: short
country: CL
region: latin-america
timeZone: America/Santiago
at: [-33.4378, -70.6405]
categories: [city]
tagline: Hill parks beneath a wall of Andes
expect: >-
  Chile's capital is an orderly city of distinct barrios, with vineyards at the end of the metro and mountains that appear after rain.
  Winter brings smog, and nearly every museum shuts on Monday. Phones are snatched often, and the centre is best left by nightfall.
highlights: [The funicular up San Cristóbal, Neruda's eccentric house, Carménère in an old cellar]
bestMonths: [3, 4, 9, 10, 11, 12]
nights: [2, 4]
climate:
  highC: [30, 30, 28, 23, 19, 16, 15, 17, 20, 23, 26, 29]
  lowC: [13, 13, 12, 8, 6, 4, 4, 5, 6, 8, 10, 12]
  rainDays: [0, 0, 1, 2, 4, 5, 5, 4, 3, 2, 1, 0]
closingDays: Jan 1,May 1,Sep 18,Sep 19,Dec 25 off
transport: { mode: metro, kmh: 28, accessMinutes: 12, advice: "One Bip! card can be shared on the metro and buses. Use an app for cars, as street taxis are known for card and banknote tricks." }
areas:
  - { name: Lastarria, at: [-33.4378, -70.6410], stay: true, about: "Bookshops and wine bars between two parks." }
  - { name: Centro, at: [-33.4390, -70.6520], about: "Ministries, arcades and markets." }
  - { name: Bellavista, at: [-33.4320, -70.6350], about: "Painted houses at the foot of the big hill." }
  - { name: Providencia, at: [-33.4220, -70.6110], stay: true, about: "Comfortable streets along metro line 1." }
  - { name: Yungay, at: [-33.4405, -70.6780], about: "A 19th-century quarter beside Quinta Normal." }
  - { name: Peñalolén, at: [-33.4960, -70.5680], about: "Suburbs where the last city vines grow." }
hubs:
  - { name: Arturo Merino Benítez Airport, is: airport, code: SCL, at: [-33.3970, -70.7940], by: taxi, minutes: 35, how: "Prepay at an official counter and ignore anyone who approaches you, even with a badge." }
  - { name: Terminal Alameda, is: coach, at: [-33.4535, -70.6865], by: metro, minutes: 25, how: "It connects to Universidad de Santiago on line 1." }
dishes:
  - { name: pastel de choclo, for: meal, about: "Beef, chicken and olives baked under sweetcorn purée." }
  - { name: a completo, for: snack, about: "A hot dog lost beneath avocado, tomato and mayonnaise." }
  - { name: mote con huesillo, for: drink, diets: [vegetarian, vegan], about: "Cold peach syrup with husked wheat and a spoon." }
sights:
  - { name: San Cristóbal funicular, is: viewpoint, area: Bellavista, at: [-33.4303, -70.6362], fame: 5, minutes: 130, tags: [views, nature], setting: outdoor, price: 1, hours: "Tu-Su 10:00-18:30; Mo 13:00-18:30", kids: great,
      why: "A 1925 railway to the white Virgin", about: "A cable car continues along the ridge towards Providencia.", tip: "Maintenance stops it on the first Monday of the month." }
  - { name: Museum of Pre-Columbian Art, aka: [Museo Chileno de Arte Precolombino], is: museum, area: Centro, at: [-33.4389, -70.6522], fame: 5, minutes: 100, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Mapuche grave figures in a black hall", about: "The old customs house also keeps an Inca quipu and Andean textiles." }
  - { name: Museum of Memory and Human Rights, is: museum, area: Yungay, at: [-33.4398, -70.6794], fame: 5, minutes: 120, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "The coup of 1973 and what followed", about: "Letters, broadcasts and a wall of faces document the Pinochet years." }
  - { name: Plaza de Armas, is: square, area: Centro, at: [-33.4378, -70.6505], fame: 4, minutes: 40, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Chess players by the cathedral", about: "Preachers and painters work under the palms, as do pickpockets." }
  - { name: La Chascona, is: museum, area: Bellavista, at: [-33.4311, -70.6345], fame: 4, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "We-Su 10:00-18:00", effort: moderate,
      why: "Neruda's hideaway for Matilde", about: "Ship-like rooms and a secret door are scattered up a garden." }
  - { name: Santa Lucía Hill, aka: [Cerro Santa Lucía], is: park, area: Lastarria, at: [-33.4405, -70.6435], fame: 4, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "Tu-Su 09:00-18:30", effort: moderate,
      why: "Follies piled on a rock", about: "Uneven steps wind from Neptune's fountain to a turret." }
  - { name: La Moneda, aka: [La Moneda Palace], is: landmark, area: Centro, at: [-33.4425, -70.6540], fame: 4, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The palace where Allende died", about: "Seen from the square, where the guard changes on alternate mornings." }
  - { name: Barrio Lastarria, is: quarter, area: Lastarria, at: [-33.4380, -70.6400], fame: 4, minutes: 60, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Wine by the glass and buskers", about: "Pavement sellers spread prints and books between the terraces." }
  - { name: Sky Costanera, is: viewpoint, area: Providencia, at: [-33.4170, -70.6067], fame: 4, minutes: 60, tags: [views], setting: indoor, price: 2, hours: "10:00-21:30", best: sunset, everyDay: true,
      why: "Pink snow from the 62nd floor", about: "Go only if you can see the mountains from the street." }
  - { name: La Vega Central, is: market, area: Centro, at: [-33.4285, -70.6495], fame: 3, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:00-17:00; Su 07:00-14:00", best: morning,
      why: "Custard apples and giant corn", about: "Porters charge through the produce sheds north of the river." }
  - { name: National Museum of Fine Arts, is: gallery, area: Lastarria, at: [-33.4353, -70.6435], fame: 3, minutes: 60, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "Sculpture under a Belgian glass roof", about: "It was built in Parque Forestal for the centenary of 1910." }
  - { name: Natural History Museum, is: museum, area: Yungay, at: [-33.4421, -70.6820], fame: 2, minutes: 70, tags: [science, animals], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00", kids: great,
      why: "Chile's length and a whale skeleton", about: "Pedal boats wait on the park lake outside." }
  - { name: Cousiño Macul winery, is: activity, area: Peñalolén, at: [-33.4965, -70.5650], fame: 3, minutes: 90, tags: [food, history], setting: mixed, price: 3, hours: "Mo-Sa 10:45-12:30", book: required, kids: dull,
      why: "Cellars mortared with egg white", about: "The same family has made wine here since 1856." }
eateries:
  - { name: Bocanáriz, area: Lastarria, at: [-33.4377, -70.6408], cuisine: [chilean], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-23:00", book: advised, why: "Flights from hundreds of local wines" }
  - { name: Galindo, area: Bellavista, at: [-33.4328, -70.6345], cuisine: [chilean], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00", why: "Corn pie in a clay bowl" }
  - { name: Antigua Fuente, aka: [Fuente Alemana], area: Lastarria, at: [-33.4372, -70.6362], cuisine: [sandwiches], price: 2, serves: [lunch], hours: "Mo-Sa 11:00-20:00", why: "Pork sandwiches that need a fork" }
  - { name: El Huerto, area: Providencia, at: [-33.4232, -70.6120], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:30-21:30; Su 12:30-16:00", why: "Meat-free since 1980" }
  - { name: Chipe Libre, area: Lastarria, at: [-33.4376, -70.6409], cuisine: [chilean, peruvian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-23:30", why: "Ceviche and piscos from both rivals" }
